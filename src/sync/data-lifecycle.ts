import { focusManager, type QueryClient } from '@tanstack/react-query';

import type { Services } from '../services/services';
import { restoreSession, useSessionStore } from '../store/session-store';
import type { Session } from '../types/session';
import { abortAllUploads, discardAllUploads } from './files/uploader';
import { createCacheStorage } from './persistence/cache-storage';
import { startSync } from './start-sync';

/** Loads the stored session with its drafts, outbox and query cache. Makes no request. */
export async function restoreData(queryClient: QueryClient, services: Services): Promise<void> {
  await restoreSession(services.secureStorage);
  const { session } = useSessionStore.getState();
  if (session) await createCacheStorage(queryClient, session).restoreCache();
}

function startSessionTasks(queryClient: QueryClient, services: Services, session: Session) {
  const { startSaving, eraseCache } = createCacheStorage(queryClient, session);
  const stopSaving = startSaving();
  const stopSync = startSync(queryClient, services, session);
  return {
    eraseCache() {
      eraseCache();
      void services.fileTransfer.clearCache();
    },
    stopTasks() {
      stopSync();
      stopSaving();
      abortAllUploads();
    },
  };
}

/** Syncs and saves while there is a session, and erases its cache when it ends. Returns the function that stops it. */
export function watchSession(queryClient: QueryClient, services: Services): () => void {
  const startTasks = (session: Session | null) => session && startSessionTasks(queryClient, services, session);
  let tasks = startTasks(useSessionStore.getState().session);

  const unsubscribeFromSession = useSessionStore.subscribe(({ session, isExpired }, previousState) => {
    if (session?.token === previousState.session?.token) return;
    tasks?.stopTasks();
    tasks?.eraseCache();
    // Like drafts, uploads outlive an expired session but not a sign-out.
    if (!session && !isExpired) discardAllUploads(services.fileTransfer);
    tasks = startTasks(session);
  });

  // The keychain is unreadable if the system launched the app before the phone's first unlock.
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (isFocused && !useSessionStore.persist.hasHydrated()) void restoreData(queryClient, services);
  });

  return () => {
    unsubscribeFromSession();
    unsubscribeFromFocus();
    tasks?.stopTasks();
  };
}
