import type { LucideIcon } from 'lucide-react-native';
import Hash from 'lucide-react-native/icons/hash';
import Lock from 'lucide-react-native/icons/lock';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Users from 'lucide-react-native/icons/users';

import type { Tone } from '../theme/tones';
import type { RoomType } from '../types/rooms';

export const ROOM_TYPES: Record<RoomType, { label: string; icon: LucideIcon; tone: Tone }> = {
  channel: { label: 'Public channel', icon: Hash, tone: 'primary' },
  group: { label: 'Private group', icon: Lock, tone: 'warning' },
  direct: { label: 'Direct message', icon: MessagesSquare, tone: 'pink' },
  crossTeam: { label: 'Cross-team room', icon: Users, tone: 'info' },
};
