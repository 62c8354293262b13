import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileUp from 'lucide-react-native/icons/file-up';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import Webhook from 'lucide-react-native/icons/webhook';

import { getDeviceTimeZone } from '../../../lib/time-zone';
import type { Tone } from '../../../theme/tones';
import type { BotTrigger } from '../../../types/bots';
import { parsePattern, type PatternRule } from './patterns';
import { describeCron } from './schedules';

interface TriggerKind {
  label: string;
  description: string;
  icon: LucideIcon;
  tone: Tone;
  createTrigger(): BotTrigger;
}

export const TRIGGER_KINDS: Record<BotTrigger['kind'], TriggerKind> = {
  messageMatched: {
    label: 'A message matches',
    description: 'Certain words, or a /command',
    icon: MessageCircle,
    tone: 'info',
    createTrigger: () => ({ kind: 'messageMatched', pattern: '' }),
  },
  taskStageChanged: {
    label: 'A task changes stage',
    description: 'A card moves to another column',
    icon: SquareKanban,
    tone: 'success',
    createTrigger: () => ({ kind: 'taskStageChanged' }),
  },
  fileUploaded: {
    label: 'A file is uploaded',
    description: 'In Files or in the chat',
    icon: FileUp,
    tone: 'primary',
    createTrigger: () => ({ kind: 'fileUploaded' }),
  },
  webhookReceived: {
    label: 'A webhook arrives',
    description: 'An outside tool posts in the room',
    icon: Webhook,
    tone: 'pink',
    createTrigger: () => ({ kind: 'webhookReceived' }),
  },
  schedule: {
    label: 'On a schedule',
    description: 'Hourly, on certain days, or monthly',
    icon: CalendarClock,
    tone: 'warning',
    createTrigger: () => ({ kind: 'schedule', cron: '30 9 * * 1-5', timeZone: getDeviceTimeZone() }),
  },
};

export const PATTERN_MODE_LABELS: Record<PatternRule['mode'], string> = {
  contains: 'Contains',
  startsWith: 'Starts with',
  command: 'Command',
  expression: 'Pattern',
};

/** Words the trigger's condition. `literal` is the user's own text, which follows `text`. */
export function describeCondition(trigger: BotTrigger): { text: string; literal?: string } {
  if (trigger.kind === 'taskStageChanged') return { text: trigger.stage ? `Moves to ${trigger.stage}` : 'Any stage' };
  if (trigger.kind === 'schedule') {
    const zoneSuffix = trigger.timeZone === getDeviceTimeZone() ? '' : ` (${trigger.timeZone.replaceAll('_', ' ')})`;
    return { text: describeCron(trigger.cron) + zoneSuffix };
  }
  if (!trigger.pattern) {
    const texts = {
      messageMatched: 'Set it up, or choose another trigger',
      fileUploaded: 'Any file',
      webhookReceived: 'Any webhook',
    };
    return { text: texts[trigger.kind] };
  }
  const { mode, text } = parsePattern(trigger.pattern);
  return { text: PATTERN_MODE_LABELS[mode], literal: text };
}

/** One line for a list of bots: "Command /purchase", "Every weekday at 9:30", "A file is uploaded". */
export function summarizeTrigger(trigger: BotTrigger): string {
  const { text, literal } = describeCondition(trigger);
  if (trigger.kind === 'schedule') return text;
  if (trigger.kind !== 'messageMatched') return TRIGGER_KINDS[trigger.kind].label;
  return literal?.startsWith('/') ? `${text} ${literal}` : `${text} “${literal}”`;
}
