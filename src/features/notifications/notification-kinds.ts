import type { LucideIcon } from 'lucide-react-native';
import AtSign from 'lucide-react-native/icons/at-sign';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bell from 'lucide-react-native/icons/bell';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import Reply from 'lucide-react-native/icons/reply';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';

import { getMessageRoute } from '../../lib/message-links';
import type { Tone } from '../../theme/tones';
import type { Alert, NotificationKind } from '../../types/notifications';

interface KindDefinition {
  icon: LucideIcon;
  tone: Tone;
  /** By default a notification opens its message, or its room if it has none. */
  getRoute?(notification: Alert): string;
}

const getRoomSettingsRoute = ({ roomId }: Alert) => `/rooms/${roomId}/settings`;

const KIND_DEFINITIONS: Partial<Record<Alert['kind'], KindDefinition>> = {
  mention: { icon: AtSign, tone: 'primary' },
  threadReply: { icon: Reply, tone: 'info' },
  taskAssigned: { icon: CircleCheckBig, tone: 'success', getRoute: ({ subjectId }) => `/tasks/${subjectId}` },
  automationDetached: { icon: Unplug, tone: 'warning', getRoute: getRoomSettingsRoute },
  approval: { icon: BadgeCheck, tone: 'warning' },
  botStopped: { icon: TriangleAlert, tone: 'danger', getRoute: getRoomSettingsRoute },
} satisfies Record<NotificationKind, KindDefinition>;

/** The chips of the Activity screen. */
export const ACTIVITY_FILTERS: { label: string; kind?: NotificationKind }[] = [
  { label: 'All' },
  { label: 'Mentions', kind: 'mention' },
  { label: 'Threads', kind: 'threadReply' },
  { label: 'Approvals', kind: 'approval' },
];

/** Falls back to a bell for a kind that only a newer server knows. */
export function getKindDefinition(kind: Alert['kind']): KindDefinition {
  return KIND_DEFINITIONS[kind] ?? { icon: Bell, tone: 'neutral' };
}

/** Takes a `Notification` too, which has every field of an `Alert`. */
export function getNotificationRoute(notification: Alert): string {
  const { kind, roomId, messageId, threadParentId } = notification;
  const defaultRoute = messageId ? getMessageRoute({ id: messageId, roomId, threadParentId }) : `/rooms/${roomId}`;
  return getKindDefinition(kind).getRoute?.(notification) ?? defaultRoute;
}
