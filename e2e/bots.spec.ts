import { createBotRoom } from '../test/fixtures/bots';
import { getCard } from './support/board';
import { closeSheet, getSheet } from './support/sheets';
import { expect, test } from './support/test';

test('an approval bot built in the app creates a task once its request is approved', async ({ server, openApp }) => {
  const { ada, ben, route } = await createBotRoom(server);
  const page = await openApp({ user: ada });
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });

  await test.step('Ada builds the bot', async () => {
    await getButton(/^Open menu/).tap();
    await getButton('Bots').tap();
    await getButton('Build a bot').tap();
    await page.getByLabel('Name').fill('Purchases');

    await getButton(/^A message matches/).tap();
    await page.getByRole('radio', { name: 'Command' }).tap();
    await page.getByRole('textbox', { name: 'Command' }).fill('/purchase');
    await closeSheet(page, 'When');

    await getButton(/^Choose rooms/).tap();
    await page.getByRole('checkbox', { name: 'design' }).tap();
    await closeSheet(page, 'Rooms');

    await getButton(/^Add action/).tap();
    await closeSheet(page, 'Add action', 'Request approval');
    await getButton('Insert Matched text').tap();
    await getButton(/^Approvers/).tap();
    await page.getByRole('checkbox', { name: 'Ada Byron' }).tap();
    await closeSheet(page, 'Approvers', 'Choose');
    await closeSheet(page, 'Request approval');

    await getButton('Add action').tap();
    await closeSheet(page, 'Add action', 'Create task');
    await getSheet(page, 'Create task').getByLabel('Title').pressSequentially('Order ');
    await getButton('Insert Matched text').tap();
    await closeSheet(page, 'Create task');

    await getButton('Test run').tap();
    await expect(page.getByText('Would create “Order Monitor, €310”')).toBeInViewport();
    await getButton('Save').tap();
    await expect(getButton(/^Purchases.*Active/)).toBeVisible();
  });

  const benPage = await openApp({ user: ben, route });
  await test.step('Ben uses its command', async () => {
    await benPage.getByLabel('Message #design').fill('/pu');
    await benPage.getByRole('button', { name: '/purchase' }).tap();
    await benPage.getByLabel('Message #design').pressSequentially('Icon set');
    await benPage.getByRole('button', { name: 'Send' }).tap();
    await expect(benPage.getByText('Waiting for Ada Byron')).toBeInViewport();
  });

  await test.step('Ada approves it from Activity', async () => {
    await getButton(/^Open menu/).tap();
    await getButton(/^Activity/).tap();
    await getButton(/Icon set, Ben Okri asks for approval/).tap();
    await getButton('Approve').tap();
  });

  await expect(benPage.getByTestId('message-feed').getByText('Approved by Ada Byron')).toBeVisible();
  await benPage.getByRole('tab', { name: 'Lists' }).tap();
  await expect(getCard(benPage, 'Order Icon set', 'To do')).toBeVisible();
});
