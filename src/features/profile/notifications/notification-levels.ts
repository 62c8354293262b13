import AtSign from 'lucide-react-native/icons/at-sign';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';

import type { NotificationPreferences } from '../../../types/notifications';
import type { SheetOption } from '../../../ui/option-sheet';

export const NOTIFICATION_LEVELS: SheetOption<NotificationPreferences['level']>[] = [
  { value: 'all', label: 'All messages', description: 'Except in rooms you have muted', icon: BellRing, tone: 'info' },
  {
    value: 'mentions',
    label: 'Mentions',
    description: 'Plus direct messages and Activity',
    icon: AtSign,
    tone: 'primary',
  },
  { value: 'none', label: 'None', description: 'Badges in the app still work', icon: BellOff, tone: 'neutral' },
];
