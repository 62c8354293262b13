import { createContext, use, type RefObject } from 'react';

/** Holds the target of a link that was opened while signed out, until sign-in completes. */
export const PendingLinkContext = createContext<RefObject<string | null>>({ current: null });

export function usePendingLinkRef(): RefObject<string | null> {
  return use(PendingLinkContext);
}
