import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';

import { TimeZoneRow } from '../../../components/time-zone-row';
import { preventLineBreaks } from '../../../lib/prevent-line-breaks';
import { toggleItem } from '../../../lib/toggle-item';
import type { BotTrigger, TriggerOfKind } from '../../../types/bots';
import { Chip } from '../../../ui/chip';
import { ChipGrid } from '../../../ui/chip-grid';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { showOptionSheet } from '../../../ui/option-sheet';
import { FieldMessage, TextField } from '../../../ui/text-field';
import { useTimePicker } from '../../../ui/use-date-picker';
import { formatRunTime } from '../definition/describe-activity';
import {
  formatCron,
  formatDayOfMonth,
  formatTimeOfDay,
  parseCron,
  WEEKDAYS,
  type ScheduleRule,
} from '../definition/schedules';

const FREQUENCIES = [
  { value: 'hourly', label: 'Hourly' },
  { value: 'daily', label: 'Days' },
  { value: 'monthly', label: 'Monthly' },
  { value: 'custom', label: 'Custom' },
] as const;

// Every month has these days.
const DAY_OPTIONS = [...Array.from({ length: 28 }, (_value, index) => String(index + 1)), 'L'].map((value) => ({
  value,
  label: formatDayOfMonth(value),
}));

interface ScheduleFieldsProps {
  trigger: TriggerOfKind<'schedule'>;
  nextRunTimes: string[];
  error?: string;
  onChange: (trigger: BotTrigger) => void;
}

export function ScheduleFields({ trigger, nextRunTimes, error, onChange }: ScheduleFieldsProps): ReactNode {
  const pickTime = useTimePicker();
  const [rule, setRule] = useState(() => parseCron(trigger.cron));
  const { frequency, weekdays, dayOfMonth } = rule;

  function changeRule(changes: Partial<ScheduleRule> = {}): void {
    const cron = formatCron({ ...rule, ...changes });
    setRule({ ...rule, ...changes, cron });
    onChange({ ...trigger, cron });
  }

  function toggleWeekday(weekday: number): void {
    const nextWeekdays = toggleItem(weekdays, weekday);
    if (nextWeekdays.length > 0) changeRule({ weekdays: nextWeekdays });
  }

  async function pickDayOfMonth(): Promise<void> {
    const day = await showOptionSheet({ title: 'Day of the month', options: DAY_OPTIONS, selectedValue: dayOfMonth });
    if (day) changeRule({ dayOfMonth: day });
  }

  return (
    <>
      <ChipGrid labelWidth={56}>
        {FREQUENCIES.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            selected={value === frequency}
            onPress={() => changeRule({ frequency: value })}
          />
        ))}
      </ChipGrid>
      {frequency === 'daily' && (
        <ChipGrid labelWidth={23}>
          {WEEKDAYS.map(({ name, value }) => (
            <Chip
              key={value}
              role="checkbox"
              label={name.slice(0, 2)}
              aria-label={name}
              selected={weekdays.includes(value)}
              onPress={() => toggleWeekday(value)}
            />
          ))}
        </ChipGrid>
      )}
      {frequency === 'custom' && (
        <TextField
          label="Cron expression"
          hint="Minute, hour, day, month and weekday."
          value={rule.cron}
          error={error}
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={(cron) => changeRule({ cron })}
        />
      )}
      <ListSection>
        {frequency === 'monthly' && (
          <ListRow
            icon={Calendar}
            tone="neutral"
            title="Day"
            value={formatDayOfMonth(dayOfMonth)}
            chevron
            onPress={pickDayOfMonth}
          />
        )}
        {(frequency === 'daily' || frequency === 'monthly') && (
          <ListRow
            icon={Clock}
            tone="neutral"
            title="Time"
            value={formatTimeOfDay(rule)}
            chevron
            onPress={async () => changeRule(await pickTime('Time', rule))}
          />
        )}
        <TimeZoneRow timeZone={trigger.timeZone} onChange={(timeZone) => onChange({ ...trigger, timeZone })} />
      </ListSection>
      {!error && nextRunTimes.length > 0 && (
        <FieldMessage hint={`Next: ${nextRunTimes.map(formatRunTime).map(preventLineBreaks).join(' · ')}`} />
      )}
    </>
  );
}
