import { noop } from '@tanstack/react-query';
import { useRef } from 'react';

import { announceTyping } from '../../../api/messages/typing-requests';
import { useIsOffline } from '../../../store/connection-store';
import type { DraftTarget } from '../../../store/drafts-store';
import { TYPING_INTERVAL_MS } from '../../../store/typing-store';

/** Returns the function to call on each keystroke. It is throttled, and ignores a failed request. */
export function useTypingAnnouncer({ roomId, threadParentId }: DraftTarget): () => void {
  const isOffline = useIsOffline();
  const announcedAtRef = useRef(0);

  return () => {
    if (isOffline || Date.now() - announcedAtRef.current < TYPING_INTERVAL_MS) return;
    announcedAtRef.current = Date.now();
    announceTyping(roomId, threadParentId).catch(noop);
  };
}
