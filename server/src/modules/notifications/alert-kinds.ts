import type { Workspace } from '../workspace/schemas.js';
import type { Alert } from './schemas.js';

interface AlertKindRules {
  /** Replaces the content while `pushPreviews` is off, so it must name no sender, room or text. */
  privateBody: string;
  /** Whether it is mailed when it stays unread. A mailed kind has a message, to which the mail links. */
  isMailed: boolean;
}

export const ALERT_KINDS: Record<Alert['kind'], AlertKindRules> = {
  message: { privateBody: 'You have a new message', isMailed: true },
  mention: { privateBody: 'Someone mentioned you', isMailed: true },
  threadReply: { privateBody: 'There’s a new reply in a thread', isMailed: false },
  taskAssigned: { privateBody: 'A task was assigned to you', isMailed: false },
  automationDetached: { privateBody: 'Something was removed from a room that you own', isMailed: false },
  approval: { privateBody: 'There’s an update on a request for approval', isMailed: true },
  botStopped: { privateBody: 'A bot has stopped', isMailed: false },
};

/** Returns `alert` as it may appear outside the app. */
export function applyPreviewSetting(alert: Alert, workspace: Workspace): Alert {
  return workspace.pushPreviews
    ? alert
    : { ...alert, title: workspace.name, body: ALERT_KINDS[alert.kind].privateBody };
}
