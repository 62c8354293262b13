import { createRoom, getRoomByName } from '../../test/fixtures/rooms';
import { createSharedRoom } from '../../test/fixtures/shared-room';
import { createTeam } from '../../test/fixtures/teams';
import { captureScreen, captureWithText } from '../support/capture-screen';
import { longPress, setOnline, tapButton } from '../support/device';
import { expect, test } from '../support/test';

test('Room List with a draft, a failed message and no network', async ({ sampleUsers: { maya }, openApp }) => {
  const page = await openApp({ user: maya });
  await page.getByRole('button', { name: /^general/ }).tap();
  await page.getByRole('textbox').fill('Lunch on Friday is');
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await expect(page.getByText('Draft:')).toBeVisible();
  await captureScreen(page, 'room-list');

  await page.getByRole('button', { name: /^Hiring panel/ }).tap();
  await page.getByRole('textbox').fill('I can take the first one.');
  await page.route('**/messages', (route) =>
    route.fulfill({ status: 409, json: { code: 'room_archived', detail: '' } }),
  );
  await page.getByRole('button', { name: 'Send', exact: true }).tap();
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await expect(page.getByRole('button', { name: 'Open Hiring panel' })).toBeVisible();
  await setOnline(page, false);
  await captureWithText(page, 'Not sent', 'room-list-offline');
});

test("A room's actions", async ({ sampleUsers: { maya }, openApp }) => {
  const page = await openApp({ user: maya });
  await longPress(page.getByRole('button', { name: /^engineering/ }));
  await captureWithText(page, 'Room settings', 'room-list-actions');
});

test('No archived rooms', async ({ server, openApp }) => {
  const { ada } = await createSharedRoom(server);
  const page = await openApp({ user: ada, route: '/rooms/archived' });
  await captureWithText(page, 'No archived rooms', 'archived-rooms-empty');
});

test('New room and new direct message', async ({ sampleUsers: { noor }, openApp }) => {
  const page = await openApp({ user: noor });
  await expect(page.getByText('Create your first room')).toBeVisible();
  await captureScreen(page, 'room-list-empty');

  await page.getByRole('button', { name: 'Start a conversation' }).tap();
  await expect(page.getByRole('dialog')).toBeInViewport();
  await captureScreen(page, 'room-create-menu');

  await page.getByRole('button', { name: 'New direct message' }).tap();
  await page.getByRole('checkbox', { name: 'Jonas' }).tap();
  await page.getByRole('checkbox', { name: 'Maya' }).tap();
  await captureScreen(page, 'new-direct-message');
  await page.getByRole('searchbox').fill('Zebedee');
  await captureScreen(page, 'new-direct-message-no-matches');

  await page.getByRole('button', { name: 'Close' }).tap();
  await page.getByRole('button', { name: 'New room' }).tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('design');
  await page.getByRole('button', { name: 'Create room' }).tap();
  await expect(page.getByText('A channel already has that name')).toBeVisible();
  await captureScreen(page, 'new-room-invalid');

  await page.getByRole('textbox', { name: 'Name' }).fill('Autumn launch');
  await page.getByRole('radio', { name: 'Cross-team room' }).tap();
  await page.getByRole('checkbox', { name: 'Design' }).tap();
  await captureScreen(page, 'new-room-cross-team');

  await tapButton(page, 'Close');
  await captureWithText(page, 'Discard changes?', 'new-room-unsaved');
});

test('Browse channels', async ({ sampleUsers: { noor }, openApp }) => {
  const page = await openApp({ user: noor, route: '/channels' });
  await page.getByRole('button', { name: 'Join general' }).tap();
  await expect(page.getByText('Joined')).toBeVisible();
  await captureScreen(page, 'browse-channels');

  await page.getByRole('searchbox').fill('payroll');
  await captureWithText(page, 'No matches', 'browse-channels-no-matches');
});

test('Room Settings', async ({ sampleUsers: { maya }, openApp }) => {
  const room = await getRoomByName(maya, 'design');
  const page = await openApp({ user: maya, route: `/rooms/${room.id}/settings` });
  await expect(page.getByText('Owner', { exact: true })).toBeVisible();
  await captureScreen(page, 'room-settings');

  for (const [buttonName, screenshotName] of [
    ['Add people', 'room-add-people'],
    ['Leave room', 'room-successor'],
    ['Delete room', 'room-delete'],
    ['Jonas', 'room-member-actions'],
  ] as const) {
    await page.reload();
    await expect(page.getByText('Maya Lind (you)')).toBeVisible();
    await page.getByRole('button', { name: buttonName }).tap();
    await expect(page.getByRole('dialog').last()).toBeInViewport();
    await captureScreen(page, screenshotName);
  }

  await page.getByRole('button', { name: 'View profile' }).tap();
  await expect(page.getByRole('button', { name: 'Message', exact: true })).toBeInViewport();
  await captureScreen(page, 'person-card');

  await page.goto(`/rooms/${room.id}/edit`);
  await expect(page.getByRole('button', { name: 'Save' })).toBeVisible();
  await captureScreen(page, 'room-edit');
});

test('Room Settings of a cross-team room, then archived', async ({ sampleUsers: { maya, tom, noor }, openApp }) => {
  const teams = [await createTeam(maya, 'Research', [maya]), await createTeam(maya, 'Sales', [tom])] as const;
  const room = await createRoom(maya, { type: 'crossTeam', name: 'Pricing', teamIds: teams.map((team) => team.id) });
  await maya.api.patch(`/teams/${teams[1].id}`, { memberIds: [tom.id, noor.id] });
  const page = await openApp({ user: maya, route: `/rooms/${room.id}/settings` });
  await expect(page.getByText("New in this room's teams")).toBeVisible();
  await captureScreen(page, 'room-settings-cross-team');

  await tapButton(page, /^Archive room/);
  await captureWithText(page, 'Undo', 'room-settings-archived');

  await page.goto('/rooms/archived');
  await expect(page.getByRole('button', { name: 'Restore Pricing' })).toBeVisible();
  await captureScreen(page, 'archived-rooms');

  const outsiderPage = await openApp({ user: noor, route: `/rooms/${room.id}/settings` });
  await expect(outsiderPage.getByText("You don't have access")).toBeVisible();
  await captureScreen(outsiderPage, 'room-settings-refused');
});
