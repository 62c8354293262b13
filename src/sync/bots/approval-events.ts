import { updateCachedApproval } from '../../api/bots/approval-cache';
import type { EventHandlers } from '../realtime/event-handler';

export const approvalEventHandlers: EventHandlers = {
  'approval.changed': ({ data }, { queryClient }) => updateCachedApproval(queryClient, data),
};
