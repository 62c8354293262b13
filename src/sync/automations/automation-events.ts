import { refreshAutomations } from '../../api/automations/automation-cache';
import type { EventHandlers } from '../realtime/event-handler';

export const automationEventHandlers: EventHandlers = {
  'room.automation.attached': ({ data }, { queryClient }) => refreshAutomations(queryClient, data.kind),
  'room.automation.detached': ({ data }, { queryClient }) => refreshAutomations(queryClient, data.kind),
  'automation.changed': ({ data }, { queryClient }) => refreshAutomations(queryClient, data.kind),
};
