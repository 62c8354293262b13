import { buildNotification } from '../../../test/fixtures/notifications';
import { buildActivityItems } from './activity-items';

it('puts what needs action in a section of its own, and the rest under their day', () => {
  const notifications = [
    buildNotification({ createdAt: '2027-01-04T09:00', needsAction: true }),
    buildNotification({ createdAt: '2027-01-09T09:00' }),
    buildNotification({ createdAt: '2027-01-09T00:00' }),
    buildNotification({ createdAt: '2027-01-08T23:59' }),
  ];

  expect(buildActivityItems(notifications, new Date('2027-01-09T10:00'))).toMatchObject([
    { sectionTitle: 'Needs you', isFirst: true, isLast: true },
    { sectionTitle: 'Today', isFirst: true, isLast: false },
    { sectionTitle: 'Today', isFirst: false, isLast: true },
    { sectionTitle: 'Yesterday', isFirst: true, isLast: true },
  ]);
});
