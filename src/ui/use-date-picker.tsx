import { parseISO } from 'date-fns/parseISO';
import { useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatIsoDate } from '../lib/format-date';
import type { CalendarProps } from '../services/date-picker';
import { useServices } from '../services/services';
import { Button } from './button';
import { Card } from './card';
import { showSheet } from './show-sheet';

interface DatePickerOptions {
  title: string;
  /** `YYYY-MM-DD`; today by default. */
  initialDate?: string | null;
}

/** Returns a function that opens the date picker and resolves with `YYYY-MM-DD`, or undefined if it was dismissed. */
export function useDatePicker(): (options: DatePickerOptions) => Promise<string | undefined> {
  const { datePicker } = useServices();

  return async ({ title, initialDate }) => {
    const initialValue = initialDate ? parseISO(initialDate) : new Date();
    const date = await (datePicker.kind === 'dialog'
      ? datePicker.openDialog(initialValue)
      : showSheet<Date>({
          title,
          renderContent: (close) => (
            <CalendarForm Calendar={datePicker.Calendar} initialValue={initialValue} onConfirm={close} />
          ),
        }));
    return date && formatIsoDate(date);
  };
}

interface CalendarFormProps {
  Calendar: ComponentType<CalendarProps>;
  initialValue: Date;
  onConfirm: (date: Date) => void;
}

/** The iOS calendar also reports a change when its month wheel turns, so the choice needs a button. */
function CalendarForm({ Calendar, initialValue, onConfirm }: CalendarFormProps): ReactNode {
  const [date, setDate] = useState(initialValue);
  return (
    <>
      <Card style={styles.card}>
        <Calendar value={date} onChange={setDate} />
      </Card>
      <Button label="Set date" onPress={() => onConfirm(date)} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingHorizontal: 0 },
});
