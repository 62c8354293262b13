import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';

import { getDeviceTimeZone } from '../lib/time-zone';
import { TextButton } from '../ui/button';
import { ListRow } from '../ui/list-row';

interface TimeZoneRowProps {
  timeZone: string;
  onChange: (timeZone: string) => void;
}

/** Appears only when a setting's time zone is not the device's, and offers to change it. */
export function TimeZoneRow({ timeZone, onChange }: TimeZoneRowProps): ReactNode {
  const deviceTimeZone = getDeviceTimeZone();
  if (timeZone === deviceTimeZone) return null;
  return (
    <ListRow
      icon={Globe}
      tone="neutral"
      title="Time zone"
      subtitle={timeZone.replaceAll('_', ' ')}
      control={<TextButton label="Use local time" onPress={() => onChange(deviceTimeZone)} />}
    />
  );
}
