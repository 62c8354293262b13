import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Siren from 'lucide-react-native/icons/siren';

import type { Tone } from '../../../theme/tones';
import type { BotDefinition } from '../../../types/bots';
import { formatPattern } from './patterns';
import { TRIGGER_KINDS } from './trigger-kinds';

interface BotPreset {
  id: string;
  name: string;
  description: string;
  icon: LucideIcon;
  tone: Tone;
  /** `userId` becomes the first approver, so that the bot works as it is. */
  createDefinition(userId: string): BotDefinition;
}

export const BOT_PRESETS: BotPreset[] = [
  {
    id: 'stand-up',
    name: 'Stand-up reminder',
    description: 'Asks for updates every weekday',
    icon: CalendarClock,
    tone: 'primary',
    createDefinition: () => ({
      trigger: TRIGGER_KINDS.schedule.createTrigger(),
      actions: [
        {
          kind: 'postMessage',
          text: "**Stand-up for {{date}}**\nReply in the thread: what you did, what's next, and anything in your way.",
        },
      ],
    }),
  },
  {
    id: 'purchase',
    name: 'Purchase approval',
    description: 'Asks for approval, then adds a task',
    icon: BadgeCheck,
    tone: 'warning',
    createDefinition: (userId) => ({
      trigger: {
        kind: 'messageMatched',
        pattern: formatPattern({ mode: 'command', text: '/purchase', requiresArgument: true }),
      },
      actions: [
        { kind: 'requestApproval', text: '{{match.1}}', approverIds: [userId] },
        { kind: 'createTask', title: 'Order {{match.1}}' },
      ],
    }),
  },
  {
    id: 'alert',
    name: 'Alert escalation',
    description: 'Escalates alerts that no one takes',
    icon: Siren,
    tone: 'danger',
    createDefinition: (userId) => ({
      trigger: { kind: 'webhookReceived', pattern: 'Firing' },
      actions: [
        {
          kind: 'requestApproval',
          text: 'Take this alert? {{message.text}}',
          approverIds: [userId],
          escalation: { afterMinutes: 15, approverIds: [userId] },
        },
        { kind: 'createTask', title: '{{message.text}}', priority: 'urgent' },
        { kind: 'postMessage', text: '{{approver.name}} is on it.', inThread: true },
      ],
    }),
  },
];
