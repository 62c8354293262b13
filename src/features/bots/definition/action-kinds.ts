import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import Forward from 'lucide-react-native/icons/forward';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Sparkles from 'lucide-react-native/icons/sparkles';

import type { Tone } from '../../../theme/tones';
import type { BotAction } from '../../../types/bots';

interface ActionKind {
  label: string;
  description: string;
  icon: LucideIcon;
  tone: Tone;
  emptyAction: BotAction;
}

export const ACTION_KINDS: Record<BotAction['kind'], ActionKind> = {
  postMessage: {
    label: 'Post message',
    description: 'Say something in the room',
    icon: MessageSquareText,
    tone: 'info',
    emptyAction: { kind: 'postMessage', text: '' },
  },
  routeToRoom: {
    label: 'Route to room',
    description: 'Copy what happened to another room',
    icon: Forward,
    tone: 'primary',
    emptyAction: { kind: 'routeToRoom', roomId: '' },
  },
  createTask: {
    label: 'Create task',
    description: "Add a card to the room's first list",
    icon: CircleCheckBig,
    tone: 'success',
    emptyAction: { kind: 'createTask', title: '' },
  },
  requestApproval: {
    label: 'Request approval',
    description: 'Later actions wait until someone approves',
    icon: BadgeCheck,
    tone: 'warning',
    emptyAction: { kind: 'requestApproval', text: '', approverIds: [] },
  },
  runAgent: {
    label: 'Ask an agent',
    description: 'Its answer is posted in the room',
    icon: Sparkles,
    tone: 'agent',
    emptyAction: { kind: 'runAgent', agentId: '', prompt: '' },
  },
};
