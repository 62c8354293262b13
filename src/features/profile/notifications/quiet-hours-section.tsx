import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactNode } from 'react';

import { TimeZoneRow } from '../../../components/time-zone-row';
import { getDeviceTimeZone } from '../../../lib/time-zone';
import type { QuietHours } from '../../../types/notifications';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { SwitchRow } from '../../../ui/switch';
import { formatTimeOfDay, showHourSheet } from './hour-sheet';

interface QuietHoursProps<Value> {
  quietHours: Value;
  onChange: (quietHours: Value) => void;
}

const BOUNDARIES = [
  { field: 'start', otherField: 'end', title: 'From', icon: Sunset, sheetTitle: 'Quiet from' },
  { field: 'end', otherField: 'start', title: 'Until', icon: Sunrise, sheetTitle: 'Quiet until' },
] as const;

export function QuietHoursSection({ quietHours, onChange }: QuietHoursProps<QuietHours | null>): ReactNode {
  return (
    <ListSection footer="During quiet hours you get no notifications, and emails wait until they end.">
      <SwitchRow
        icon={Moon}
        tone="info"
        title="Quiet hours"
        value={quietHours !== null}
        onValueChange={(isEnabled) =>
          onChange(isEnabled ? { start: '22:00', end: '08:00', timeZone: getDeviceTimeZone() } : null)
        }
      />
      {quietHours && <ScheduleRows quietHours={quietHours} onChange={onChange} />}
    </ListSection>
  );
}

function ScheduleRows({ quietHours, onChange }: QuietHoursProps<QuietHours>): ReactNode {
  async function pickHour({ field, otherField, sheetTitle }: (typeof BOUNDARIES)[number]) {
    const time = await showHourSheet({
      title: sheetTitle,
      selectedTime: quietHours[field],
      disabledTime: quietHours[otherField],
    });
    if (time) onChange({ ...quietHours, [field]: time });
  }

  return (
    <>
      {BOUNDARIES.map((boundary) => (
        <ListRow
          key={boundary.field}
          icon={boundary.icon}
          tone="neutral"
          title={boundary.title}
          value={formatTimeOfDay(quietHours[boundary.field])}
          chevron
          onPress={() => pickHour(boundary)}
        />
      ))}
      <TimeZoneRow timeZone={quietHours.timeZone} onChange={(timeZone) => onChange({ ...quietHours, timeZone })} />
    </>
  );
}
