import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Play from 'lucide-react-native/icons/play';
import TimerOff from 'lucide-react-native/icons/timer-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';

import type { Tone } from '../../../theme/tones';
import type { BotRun } from '../../../types/bots';

interface Status {
  label: string;
  tone: Tone;
}

export const RUN_STATUSES: Record<BotRun['status'], Status & { icon: LucideIcon }> = {
  running: { label: 'Running', icon: Play, tone: 'info' },
  waiting: { label: 'Waiting', icon: Hourglass, tone: 'warning' },
  succeeded: { label: 'Done', icon: Check, tone: 'success' },
  failed: { label: 'Failed', icon: TriangleAlert, tone: 'danger' },
  rejected: { label: 'Rejected', icon: X, tone: 'neutral' },
  expired: { label: 'Expired', icon: TimerOff, tone: 'neutral' },
  cancelled: { label: 'Cancelled', icon: Ban, tone: 'neutral' },
};

/** A run with one of these has performed an approval request last, whose state the status is. */
const APPROVAL_STATUSES: BotRun['status'][] = ['waiting', 'rejected', 'expired'];

const FAILURE_REASONS: Record<string, string> = {
  bot_not_in_destination: "The bot isn't in the other room",
  no_approver_in_room: 'None of the approvers is in this room',
  requester_is_only_approver: 'The only approver made the request',
  agent_not_in_room: "The agent isn't in this room",
  model_not_configured: 'No model is connected for agents',
  room_archived: 'The room is archived',
  not_found: 'Something that the action uses was deleted',
  empty_text: 'The text came out empty',
  task_list_full: 'The task list is full',
};

export function describeFailure({ errorCode }: BotRun): string | undefined {
  return errorCode ? (FAILURE_REASONS[errorCode] ?? 'The server had a problem') : undefined;
}

export function getActionStatus({ status, completedActionCount }: BotRun, index: number): Status {
  const currentIndex = APPROVAL_STATUSES.includes(status) ? completedActionCount - 1 : completedActionCount;
  if (index > currentIndex) return { label: 'Not run', tone: 'neutral' };
  const { label, tone } = RUN_STATUSES[index === currentIndex ? status : 'succeeded'];
  return { label, tone };
}
