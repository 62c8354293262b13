import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import { useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatIsoDate } from '../lib/format-date';
import type { CalendarProps, PickerMode } from '../services/date-picker';
import { useServices } from '../services/services';
import { Button } from './button';
import { Card } from './card';
import { showSheet } from './show-sheet';

interface DatePickerOptions {
  title: string;
  /** `YYYY-MM-DD`; today by default. */
  initialDate?: string | null;
}

interface TimeOfDay {
  hour: number;
  minute: number;
}

function useSystemPicker(mode: PickerMode): (title: string, initialValue: Date) => Promise<Date | undefined> {
  const { datePicker } = useServices();
  return (title, initialValue) =>
    datePicker.kind === 'dialog'
      ? datePicker.openDialog(initialValue, mode)
      : showSheet<Date>({
          title,
          renderContent: (close) => (
            <CalendarForm Calendar={datePicker.Calendar} mode={mode} initialValue={initialValue} onConfirm={close} />
          ),
        });
}

/** Returns a function that opens the date picker and resolves with `YYYY-MM-DD`, or undefined if it was dismissed. */
export function useDatePicker(): (options: DatePickerOptions) => Promise<string | undefined> {
  const pickValue = useSystemPicker('date');
  return async ({ title, initialDate }) => {
    const date = await pickValue(title, initialDate ? parseISO(initialDate) : new Date());
    return date && formatIsoDate(date);
  };
}

/** Like `useDatePicker`, for a time of day. */
export function useTimePicker(): (title: string, initialTime: TimeOfDay) => Promise<TimeOfDay | undefined> {
  const pickValue = useSystemPicker('time');
  return async (title, { hour, minute }) => {
    const time = await pickValue(title, set(new Date(), { hours: hour, minutes: minute }));
    return time && { hour: time.getHours(), minute: time.getMinutes() };
  };
}

interface CalendarFormProps {
  Calendar: ComponentType<CalendarProps>;
  mode: PickerMode;
  initialValue: Date;
  onConfirm: (date: Date) => void;
}

/** The iOS calendar also reports a change when its month wheel turns, so the choice needs a button. */
function CalendarForm({ Calendar, mode, initialValue, onConfirm }: CalendarFormProps): ReactNode {
  const [date, setDate] = useState(initialValue);
  return (
    <>
      <Card style={styles.card}>
        <Calendar mode={mode} value={date} onChange={setDate} />
      </Card>
      <Button label={`Set ${mode}`} onPress={() => onConfirm(date)} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingHorizontal: 0 },
});
