import type { AlertHistory } from '../../../store/alerts-store';
import type { Alert } from '../../../types/notifications';

// More than the server lists for a user in a few hundred rooms.
const MAX_HANDLED_ID_COUNT = 1000;
/** A check after hours without one shows only the newest alerts, not the whole backlog. */
const MAX_SHOWN_PER_CHECK = 5;

interface AlertChanges {
  /** Oldest first, so that the newest ends up on top. */
  alertsToShow: Alert[];
  idsToDismiss: string[];
  history: AlertHistory;
}

/** Compares the server's `alerts`, which are newest first, with what this device has already handled. */
export function planAlertChanges(
  alerts: Alert[],
  { handledIds, shownIds }: AlertHistory,
  shouldShow: (alert: Alert) => boolean,
): AlertChanges {
  const currentIds = alerts.map((alert) => alert.id);
  const alertsToShow = alerts
    .filter((alert) => !handledIds.includes(alert.id) && shouldShow(alert))
    .slice(0, MAX_SHOWN_PER_CHECK)
    .reverse();
  return {
    alertsToShow,
    idsToDismiss: shownIds.filter((id) => !currentIds.includes(id)),
    history: {
      handledIds: [...new Set([...currentIds, ...handledIds])].slice(0, MAX_HANDLED_ID_COUNT),
      shownIds: [...shownIds.filter((id) => currentIds.includes(id)), ...alertsToShow.map((alert) => alert.id)],
    },
  };
}
