import { createAccountStore } from './account-store';

export interface AlertHistory {
  /** The alerts that this device has handled, newest first. None of them is shown again. */
  handledIds: string[];
  /** The alerts that were shown as system notifications and not withdrawn since. */
  shownIds: string[];
}

export const useAlertsStore = createAccountStore<AlertHistory>({
  name: 'alerts',
  version: 1,
  initialState: { handledIds: [], shownIds: [] },
});
