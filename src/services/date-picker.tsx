import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '../theme/theme';

export type PickerMode = 'date' | 'time';

export interface CalendarProps {
  mode: PickerMode;
  value: Date;
  onChange: (date: Date) => void;
}

/** The system's picker: a dialog on Android and a view on iOS. Screens use `useDatePicker` and `useTimePicker`. */
export type DatePicker =
  | { kind: 'dialog'; openDialog(initialDate: Date, mode: PickerMode): Promise<Date | undefined> }
  | { kind: 'inline'; Calendar: ComponentType<CalendarProps> };

function openDialog(initialDate: Date, mode: PickerMode): Promise<Date | undefined> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value: initialDate,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(undefined),
      onError: reject,
    });
  });
}

function Calendar({ mode, value, onChange }: CalendarProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  return (
    <DateTimePicker
      testID="calendar"
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      accentColor={colors.primary}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

export const deviceDatePicker: DatePicker =
  Platform.OS === 'android' ? { kind: 'dialog', openDialog } : { kind: 'inline', Calendar };
