import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '../theme/theme';

export interface CalendarProps {
  value: Date;
  onChange: (date: Date) => void;
}

/** The system's date picker, which is a dialog on Android and a view on iOS. Screens use it through `useDatePicker`. */
export type DatePicker =
  | { kind: 'dialog'; openDialog(initialDate: Date): Promise<Date | undefined> }
  | { kind: 'inline'; Calendar: ComponentType<CalendarProps> };

function openDialog(initialDate: Date): Promise<Date | undefined> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      value: initialDate,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(undefined),
      onError: reject,
    });
  });
}

function Calendar({ value, onChange }: CalendarProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  return (
    <DateTimePicker
      testID="calendar"
      mode="date"
      display="inline"
      value={value}
      accentColor={colors.primary}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

export const deviceDatePicker: DatePicker =
  Platform.OS === 'android' ? { kind: 'dialog', openDialog } : { kind: 'inline', Calendar };
