import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';

export interface Secret {
  label: string;
  value: string;
}

/** By route. It is never persisted. */
const useSecretsStore = create<Record<string, Secret[] | undefined>>(() => ({}));

/** Shows `secrets` on the SecretsScreen of `route`, until the user dismisses them or leaves that route and its sub-pages. */
export function revealSecrets(route: string, secrets: Secret[]): void {
  useSecretsStore.setState({ [route]: secrets });
}

export function discardSecrets(route: string): void {
  useSecretsStore.setState({ [route]: undefined });
}

export function useRevealedSecrets(route: string): Secret[] | undefined {
  const isWithinRoute = usePathname().startsWith(route);
  useEffect(() => (isWithinRoute ? () => discardSecrets(route) : undefined), [isWithinRoute, route]);
  return useSecretsStore((secretsByRoute) => secretsByRoute[route]);
}
