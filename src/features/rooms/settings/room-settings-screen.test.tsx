import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createRoom, listRooms } from '../../../../test/fixtures/rooms';
import { createSharedRoom } from '../../../../test/fixtures/shared-room';
import { createTeam } from '../../../../test/fixtures/teams';
import { createAdmin, createUser } from '../../../../test/fixtures/users';
import {
  fillField,
  findHeading,
  pressButton,
  pressDialogButton,
  waitUntilTextIsGone,
} from '../../../../test/jest/interactions';
import { renderApp } from '../../../../test/jest/render-app';
import { setUpServer } from '../../../../test/jest/set-up-server';
import type { RoomType } from '../../../types/rooms';

const OWNER_CONTROLS = /Edit name and topic|Add people|Archive room|Delete room/;

const server = setUpServer();

async function openSettings(username: 'ada' | 'ben' = 'ada', type: RoomType = 'group') {
  const fixture = await createSharedRoom(server, { type });
  return { ...fixture, app: await renderApp({ user: fixture[username], route: `/rooms/${fixture.room.id}/settings` }) };
}

describe('as an owner', () => {
  it('changes the name and the topic', async () => {
    await openSettings();
    await pressButton('Edit name and topic');
    await fillField('Name', 'Brand');
    await fillField('Topic (optional)', 'Spring launch');

    await pressButton('Save');

    expect(await findHeading('Brand')).toBeVisible();
    expect(screen.getByText('Private group · Spring launch')).toBeVisible();
  });

  it('adds a person after warning that they will see the history', async () => {
    await createUser(server, 'Kit Moss');
    await openSettings();
    await pressButton('Add people');
    fireEvent.press(await screen.findByText('Kit Moss'));
    expect(screen.getByText("People you add will see this room's history.")).toBeVisible();

    await pressButton('Add to room');

    expect(await findHeading('3 members')).toBeVisible();
  });

  it('makes a member an owner', async () => {
    const { ben } = await openSettings();
    await pressButton(/Ben Okri/);

    await pressButton('Make owner');

    await screen.findByText('Ben Okri is now an owner');
    expect(await listRooms(ben)).toMatchObject([{ role: 'owner' }]);
  });

  it('undoes the removal of a member', async () => {
    await openSettings();
    await pressButton(/Ben Okri/);
    await pressButton('Remove from room');
    await findHeading('1 member');

    await pressButton('Undo');

    expect(await findHeading('2 members')).toBeVisible();
  });

  it('names a successor before leaving', async () => {
    const { ben } = await openSettings();
    await screen.findByText('Ben Okri');
    await pressButton('Leave room');
    fireEvent.press(await screen.findByRole('radio', { name: /Ben Okri/ }));

    await pressDialogButton('Leave “design”?', 'Leave');

    expect(await findHeading('Create your first room')).toBeVisible();
    expect(await listRooms(ben)).toMatchObject([{ role: 'owner', memberCount: 1 }]);
  });

  it('explains why the only member cannot leave', async () => {
    const kit = await createUser(server, 'Kit Moss');
    const room = await createRoom(kit);

    await renderApp({ user: kit, route: `/rooms/${room.id}/settings` });

    expect(await screen.findByText(/can't leave while you're the only member/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Leave room' })).toBeDisabled();
  });

  it('archives the room', async () => {
    await openSettings();

    await pressButton('Archive room');

    expect(await screen.findByRole('button', { name: 'Restore room' })).toBeVisible();
  });

  it.each([
    ['desing', "That isn't the room's name", 1],
    [' Design ', 'Create your first room', 0],
  ])('answers the deletion confirmation %j with "%s"', async (typedName, expectedText, expectedRoomCount) => {
    const { ben } = await openSettings();
    await pressButton('Delete room');
    await fillField("Type the room's name to confirm", typedName);

    await pressDialogButton('Delete “design”?', 'Delete');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(await listRooms(ben)).toHaveLength(expectedRoomCount);
  });

  it.each([
    ['Add Kit Moss', 1],
    ["Don't add Kit Moss", 0],
  ])('answers the offer to add a new team member with "%s"', async (label, expectedRoomCount) => {
    const ada = await createAdmin(server, 'Ada Byron');
    const kit = await createUser(server, 'Kit Moss');
    const teamIds = [(await createTeam(ada, 'Design', [ada])).id, (await createTeam(ada, 'Support', [])).id];
    const room = await createRoom(ada, { type: 'crossTeam', teamIds });
    await ada.api.patch(`/teams/${teamIds[1]}`, { memberIds: [kit.id] });
    await renderApp({ user: ada, route: `/rooms/${room.id}/settings` });

    await pressButton(label);

    await waitUntilTextIsGone("New in this room's teams");
    expect(await listRooms(kit)).toHaveLength(expectedRoomCount);
  });
});

describe('as a member', () => {
  it.each(['group', 'direct'] as const)("shows none of the owner's controls in a %s room", async (type) => {
    await openSettings('ben', type);

    expect(await findHeading('2 members')).toBeVisible();
    expect(screen.queryAllByRole('button', { name: OWNER_CONTROLS })).toHaveLength(0);
  });

  it('mutes the room', async () => {
    const { ben } = await openSettings('ben');

    fireEvent.press(await screen.findByRole('switch'));

    await waitFor(async () => expect(await listRooms(ben)).toMatchObject([{ muted: true }]));
  });

  it('turns the switch back when muting fails', async () => {
    const { app } = await openSettings('ben');
    await app.network.setOnline(false);

    fireEvent.press(await screen.findByRole('switch'));

    await screen.findByText("You're offline. Connect and try again.");
    await waitFor(() => expect(screen.getByRole('switch')).toBeChecked());
  });

  it("opens a direct room from another member's card", async () => {
    await openSettings('ben');
    await pressButton(/Ada Byron/);

    await pressButton('Message');

    expect(await screen.findByLabelText('Message Ada Byron')).toBeVisible();
  });

  it('shows the refusal after being removed', async () => {
    const { ada, ben, room } = await openSettings('ben');

    await ada.api.delete(`/rooms/${room.id}/members/${ben.id}`);

    expect(await findHeading("You don't have access")).toBeVisible();
  });

  it('says that the room was deleted', async () => {
    const { ada, room } = await openSettings('ben');

    await ada.api.delete(`/rooms/${room.id}`);

    expect(await findHeading('This room was deleted')).toBeVisible();
  });
});
