import { fireEvent, screen } from '@testing-library/react-native';

import { createConversation } from '../../../../test/fixtures/conversations';
import { listMessages } from '../../../../test/fixtures/messages';
import { listRooms } from '../../../../test/fixtures/rooms';
import { createUser } from '../../../../test/fixtures/users';
import { pressButton, waitUntilTextIsGone } from '../../../../test/jest/interactions';
import { findComposer, sendFromComposer, typeInComposer } from '../../../../test/jest/message-interactions';
import { renderApp } from '../../../../test/jest/render-app';
import { setUpServer } from '../../../../test/jest/set-up-server';

const server = setUpServer();

describe('composer', () => {
  it('sends the text and clears the input', async () => {
    const { ada, room, route } = await createConversation(server);
    await renderApp({ user: ada, route });

    await sendFromComposer(' Hello ');

    await screen.findByRole('img', { name: 'Sent' });
    expect(await listMessages(ada, room)).toMatchObject([{ text: 'Hello' }]);
    expect(await findComposer()).toHaveDisplayValue('');
  });

  it('disables Send for whitespace', async () => {
    const { ada, route } = await createConversation(server);
    await renderApp({ user: ada, route });

    await typeInComposer(' \n');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('counts an emoji as one character near the limit', async () => {
    const { ada, route } = await createConversation(server);
    await renderApp({ user: ada, route });

    await typeInComposer('😀'.repeat(9990));

    expect(await screen.findByText('10 characters left')).toBeVisible();
  });

  it('disables Send past 10,000 characters and says by how many', async () => {
    const { ada, route } = await createConversation(server);
    await renderApp({ user: ada, route });

    await typeInComposer('a'.repeat(10_001));

    expect(await screen.findByText('1 character too many')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('formats the selection from the toolbar', async () => {
    const { ada, route } = await createConversation(server);
    await renderApp({ user: ada, route });
    await typeInComposer('ship it');
    fireEvent(await findComposer(), 'selectionChange', { nativeEvent: { selection: { start: 0, end: 4 } } });

    await pressButton('Show formatting');
    await pressButton('Bold');

    expect(await findComposer()).toHaveDisplayValue('**ship** it');
  });
});

describe('mentions', () => {
  it('completes a username from part of a surname', async () => {
    const { ada, route } = await createConversation(server);
    await renderApp({ user: ada, route });

    await typeInComposer('Ask @okr');
    await pressButton('Ben Okri, @ben');

    expect(await findComposer()).toHaveDisplayValue('Ask @ben ');
  });

  it('offers to invite a mentioned non-member', async () => {
    const { ada, room, route } = await createConversation(server);
    const cal = await createUser(server, 'Cal Reed');
    await renderApp({ user: ada, route });

    await sendFromComposer('Ask @cal and @ben');
    await screen.findByText("Cal Reed isn't in this room");
    await pressButton('Invite');

    await waitUntilTextIsGone("Cal Reed isn't in this room");
    expect(await listRooms(cal)).toMatchObject([{ id: room.id }]);
  });

  it('tells a member of a private room that only an owner can invite', async () => {
    const { ben, route } = await createConversation(server, 'group');
    await createUser(server, 'Cal Reed');
    await renderApp({ user: ben, route });

    await sendFromComposer('Ask @cal');

    await screen.findByText('Only an owner can invite them.');
    expect(screen.queryByRole('button', { name: 'Invite' })).toBeNull();
  });
});
