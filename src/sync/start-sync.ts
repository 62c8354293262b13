import { noop, type QueryClient } from '@tanstack/react-query';

import { api } from '../api/client';
import { refreshSession } from '../api/session/session-requests';
import type { Services } from '../services/services';
import { recordServerTime } from '../store/server-clock-store';
import type { Session } from '../types/session';
import { EVENT_HANDLERS } from './event-handlers';
import { OUTBOX_HANDLERS } from './outbox-handlers';
import { flushOutbox, startOutboxProcessor } from './outbox/outbox-processor';
import { startConnection } from './realtime/connection';
import { dispatchEvent, type EventContext } from './realtime/event-handler';
import { resyncWorkspace } from './realtime/resync-workspace';
import { createRoomSequencer } from './realtime/room-sequencer';

/** Receives the session's events and sends its queued writes. Returns the function that stops both. */
export function startSync(queryClient: QueryClient, services: Services, session: Session): () => void {
  const sequencer = createRoomSequencer(queryClient);
  const context: EventContext = { queryClient, services, userId: session.userId, resyncRoom: sequencer.resyncRoom };

  const stopOutboxProcessor = startOutboxProcessor(queryClient, OUTBOX_HANDLERS);
  const stopConnection = startConnection({
    createSocket: services.createSocket,
    session,
    onReady({ data }) {
      recordServerTime(data.serverTime);
      flushOutbox();
      refreshSession().catch(noop);
      return resyncWorkspace(queryClient, sequencer);
    },
    onEvent(event) {
      if ('sequence' in event) sequencer.recordEvent(event.roomId, event.sequence);
      dispatchEvent(EVENT_HANDLERS, event, context);
    },
    // A refused handshake looks like any other drop on a phone. Over REST, a 401 ends the session.
    onDrop: () => void api.get('/me').catch(noop),
  });

  return () => {
    stopOutboxProcessor();
    stopConnection();
  };
}
