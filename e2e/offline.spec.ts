import { listMessages, sendMessage } from '../test/fixtures/messages';
import { createSharedRoom } from '../test/fixtures/shared-room';
import { restartApp, setOnline } from './support/device';
import { expect, test } from './support/test';

for (const { titleSuffix, shouldRestart } of [
  { titleSuffix: '', shouldRestart: false },
  { titleSuffix: ', with a restart while offline', shouldRestart: true },
]) {
  test(`Acceptance check 4: Offline send${titleSuffix}`, async ({ server, openApp }) => {
    const { ada, ben, room } = await createSharedRoom(server);
    await sendMessage(ben, room, 'Safe trip');
    const adaPage = await openApp({ user: ada, route: `/rooms/${room.id}` });
    const benPage = await openApp({ user: ben, route: `/rooms/${room.id}` });
    const clockIcon = adaPage.getByRole('img', { name: 'Waiting to send' });
    // Only a page of messages has a previousCursor.
    await adaPage.waitForFunction(() => JSON.stringify(localStorage).includes('previousCursor'));

    await setOnline(adaPage, false);
    await adaPage.getByRole('textbox', { name: 'Message #design' }).fill('On the train');
    await adaPage.getByRole('button', { name: 'Send' }).tap();
    await expect(clockIcon).toBeVisible();
    if (shouldRestart) await restartApp(adaPage);

    await expect(adaPage.getByRole('alert')).toHaveText("You're offline. Messages will send later.");
    await expect(adaPage.getByText('Safe trip', { exact: true })).toBeVisible();
    await expect(clockIcon).toBeVisible();

    await setOnline(adaPage, true);

    await expect(clockIcon).toBeHidden();
    await expect(adaPage.getByText('On the train', { exact: true })).toHaveCount(1);
    await expect(benPage.getByText('On the train', { exact: true })).toHaveCount(1);
    expect(await listMessages(ben, room)).toMatchObject([{ text: 'On the train' }, { text: 'Safe trip' }]);
  });
}
