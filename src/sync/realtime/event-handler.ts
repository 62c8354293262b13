import type { QueryClient } from '@tanstack/react-query';

import type { Services } from '../../services/services';
import type { EventOfType, EventType } from '../../types/events';

export interface EventContext {
  queryClient: QueryClient;
  services: Services;
  userId: string;
  /** Refetches a room's cached content, for a change that the event does not describe. */
  resyncRoom(roomId: string, sequence: number): Promise<void>;
}

/** A domain's handlers by event type. Register them in `event-handlers.ts`. */
export type EventHandlers = { [Type in EventType]?: (event: EventOfType<Type>, context: EventContext) => void };

/** Calls every handler of the event's type. A type that has none, such as one from a newer server, is ignored. */
export function dispatchEvent<Type extends EventType>(
  registry: EventHandlers[],
  event: EventOfType<Type>,
  context: EventContext,
): void {
  const type: Type = event.type;
  for (const handlers of registry) handlers[type]?.(event, context);
}
