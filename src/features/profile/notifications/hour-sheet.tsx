import { Chip } from '../../../ui/chip';
import { ChipGrid } from '../../../ui/chip-grid';
import { showSheet } from '../../../ui/show-sheet';

const HOURS = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:00`);

interface HourSheetOptions {
  title: string;
  selectedTime: string;
  disabledTime: string;
}

/** Turns "08:00" into "8:00". */
export function formatTimeOfDay(time: string): string {
  return time.replace(/^0/, '');
}

/** Resolves with the chosen hour as HH:MM, or undefined if the user dismissed the sheet. */
export function showHourSheet({ title, selectedTime, disabledTime }: HourSheetOptions): Promise<string | undefined> {
  return showSheet<string>({
    title,
    renderContent: (selectTime) => (
      <ChipGrid labelWidth={48}>
        {HOURS.map((time) => (
          <Chip
            key={time}
            role="radio"
            label={formatTimeOfDay(time)}
            selected={time === selectedTime}
            disabled={time === disabledTime}
            onPress={() => selectTime(time)}
          />
        ))}
      </ChipGrid>
    ),
  });
}
