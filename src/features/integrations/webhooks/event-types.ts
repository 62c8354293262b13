import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MoveRight from 'lucide-react-native/icons/move-right';
import Pencil from 'lucide-react-native/icons/pencil';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';

import type { WebhookDelivery, WebhookEventType } from '../../../types/integrations';

export const EVENT_TYPES: Record<WebhookDelivery['eventType'], { title: string; icon: LucideIcon }> = {
  'message.created': { title: 'Message sent', icon: MessageCircle },
  'message.updated': { title: 'Message changed', icon: Pencil },
  'message.deleted': { title: 'Message deleted', icon: Trash },
  'reaction.changed': { title: 'Reaction changed', icon: ThumbsUp },
  'task.created': { title: 'Task created', icon: CirclePlus },
  'task.updated': { title: 'Task changed', icon: Pencil },
  'task.moved': { title: 'Task moved', icon: MoveRight },
  'task.deleted': { title: 'Task deleted', icon: Trash },
  'file.uploaded': { title: 'File uploaded', icon: Upload },
  'approval.changed': { title: 'Approval changed', icon: BadgeCheck },
  'room.member.added': { title: 'Member joined', icon: UserPlus },
  'room.member.removed': { title: 'Member left', icon: UserMinus },
  'webhook.test': { title: 'Test', icon: FlaskConical },
};

export const EVENT_GROUPS: { title: string; eventTypes: WebhookEventType[] }[] = [
  {
    title: 'Message events',
    eventTypes: ['message.created', 'message.updated', 'message.deleted', 'reaction.changed'],
  },
  { title: 'Task events', eventTypes: ['task.created', 'task.updated', 'task.moved', 'task.deleted'] },
  {
    title: 'Other events',
    eventTypes: ['file.uploaded', 'approval.changed', 'room.member.added', 'room.member.removed'],
  },
];
