import { focusManager } from '@tanstack/react-query';

import type { ConvergenceDomain, Simulation } from './simulation';

/** Ends every fault. A working socket is left open, so that a resync cannot hide a wrong event handler. */
export async function restoreConnection({ app }: Simulation): Promise<void> {
  await app.network.setOnline(true);
  if (!app.isDroppingEvents) return;
  app.isDroppingEvents = false;
  focusManager.setFocused(false);
  focusManager.setFocused(true);
}

export const deviceDomain: ConvergenceDomain = {
  actions: {
    restoreConnection,
    loseNetwork: ({ app }) => app.network.setOnline(false),
    dropEvents: ({ app }) => (app.isDroppingEvents = true),
    restartApp: ({ app }) => app.restart(),
    closeScreens: ({ subscriptions }) => subscriptions.splice(0).forEach((unsubscribe) => unsubscribe()),
  },
};
