import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { SecureStorage } from '../services/secure-storage';
import type { Session } from '../types/session';
import { eraseAccountStorage, loadAccountStores } from './account-store';
import { nullStorage } from './null-storage';
import { useServerStore } from './server-store';

interface SessionState {
  session: Session | null;
  /** Whether the server, rather than the user, ended the last session. */
  isExpired: boolean;
}

const SIGNED_OUT: SessionState = { session: null, isExpired: false };

export const useSessionStore = create<SessionState>()(
  persist(() => SIGNED_OUT, {
    name: 'session',
    version: 1,
    storage: createJSONStorage(() => nullStorage),
    skipHydration: true,
    merge: (storedState) => Object.assign({}, SIGNED_OUT, storedState),
  }),
);

/** Returns the signed-in user's id, or an empty string while the signed-in screens unmount. */
export function useCurrentUserId(): string {
  return useSessionStore((state) => state.session?.userId ?? '');
}

/** Loads the server, the session and its account's stores. A failed read leaves the stored session in place. */
export async function restoreSession(secureStorage: SecureStorage): Promise<void> {
  useSessionStore.persist.setOptions({ storage: createJSONStorage(() => secureStorage) });
  await Promise.all([useServerStore.persist.rehydrate(), useSessionStore.persist.rehydrate()]);

  // The iOS keychain survives a reinstall and AsyncStorage does not, so the stored server is the install marker.
  const isNewInstall = useServerStore.persist.hasHydrated() && !useServerStore.getState().server;
  if (isNewInstall && useSessionStore.getState().session) await useSessionStore.setState(SIGNED_OUT);

  await loadAccountStores(useSessionStore.getState().session);
}

/** Signs in with the response of a login, a magic link or an accepted invitation. Call `saveServer` first. */
export async function startSession(
  serverUrl: string,
  { token, user }: { token: string; user: { id: string } },
): Promise<void> {
  const session: Session = { serverUrl, userId: user.id, token, refreshedAt: Date.now() };
  await loadAccountStores(session);
  await useSessionStore.setState({ session, isExpired: false });
}

export async function recordSessionRefresh(token: string): Promise<void> {
  const { session } = useSessionStore.getState();
  if (session?.token === token) await useSessionStore.setState({ session: { ...session, refreshedAt: Date.now() } });
}

/** Ends the session if `token` is still its token. Drafts and the outbox stay in storage for the same account. */
export async function expireSession(token: string): Promise<void> {
  if (useSessionStore.getState().session?.token !== token) return;
  await Promise.all([useSessionStore.setState({ session: null, isExpired: true }), loadAccountStores(null)]);
}

/** Ends `session` on this device and erases everything stored for its account. */
export async function eraseSession(session: Session): Promise<void> {
  await Promise.all([useSessionStore.setState(SIGNED_OUT), loadAccountStores(null)]);
  await eraseAccountStorage(session);
}
