import { buildNotification } from '../../../../test/fixtures/notifications';
import { planAlertChanges } from './plan-alert-changes';

const EMPTY_HISTORY = { handledIds: [], shownIds: [] };
const alert = buildNotification();

it('shows the five newest alerts of a backlog, oldest first', () => {
  const alerts = [...'7654321'].map((id) => buildNotification({ id }));

  const { alertsToShow } = planAlertChanges(alerts, EMPTY_HISTORY, () => true);

  expect(alertsToShow.map(({ id }) => id).join('')).toBe('34567');
});

it('does not show an alert later that it suppressed when it was new', () => {
  const { history } = planAlertChanges([alert], EMPTY_HISTORY, () => false);

  expect(planAlertChanges([alert], history, () => true).alertsToShow).toEqual([]);
});

it('does not show an alert again after it is read and marked unread', () => {
  const afterShowing = planAlertChanges([alert], EMPTY_HISTORY, () => true);
  const afterReading = planAlertChanges([], afterShowing.history, () => true);

  expect(planAlertChanges([alert], afterReading.history, () => true).alertsToShow).toEqual([]);
});
