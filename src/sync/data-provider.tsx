import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { createQueryClient } from '../api/query-client';
import { useServices } from '../services/services';
import { restoreData, watchSession } from './data-lifecycle';

function subscribeToAppState(setFocused: (isFocused: boolean) => void) {
  // Android can remount the app in a running process, whose focusManager last heard `background`.
  setFocused(AppState.currentState !== 'background');
  // iOS is `inactive` under a system dialog or the app switcher, where the socket stays open.
  const subscription = AppState.addEventListener('change', (state) => setFocused(state !== 'background'));
  return () => subscription.remove();
}

/** Provides the query cache and keeps it in sync. Renders `children` once the stored data is loaded. */
export function DataProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [queryClient] = useState(createQueryClient);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    onlineManager.setEventListener((setOnline) => services.connectivity.subscribe(setOnline));
    focusManager.setEventListener(subscribeToAppState);
    void restoreData(queryClient, services).finally(() => setIsRestored(true));
  }, [queryClient, services]);

  useEffect(() => (isRestored ? watchSession(queryClient, services) : undefined), [isRestored, queryClient, services]);

  return <QueryClientProvider client={queryClient}>{isRestored && children}</QueryClientProvider>;
}
