import { buildNotification } from '../../../test/fixtures/notifications';
import { groupNotifications } from './group-notifications';

it('puts what needs action in a group of its own, and the rest under their day', () => {
  const approval = buildNotification({ createdAt: '2027-01-04T09:00', needsAction: true });
  const morningMention = buildNotification({ createdAt: '2027-01-09T09:00' });
  const midnightMention = buildNotification({ createdAt: '2027-01-09T00:00' });
  const previousDayMention = buildNotification({ createdAt: '2027-01-08T23:59' });
  const notifications = [approval, morningMention, midnightMention, previousDayMention];

  expect(groupNotifications(notifications, new Date('2027-01-09T10:00'))).toEqual([
    { title: 'Needs you', entries: [approval] },
    { title: 'Today', entries: [morningMention, midnightMention] },
    { title: 'Yesterday', entries: [previousDayMention] },
  ]);
});
