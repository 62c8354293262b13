import { createAgentFixture, createThreadFixture, getModelUrl, stopModel } from '../test/fixtures/agents';
import { tapButton } from './support/device';
import { expect, test } from './support/test';

test('Acceptance check 9: Agent summary', async ({ server, openApp }) => {
  const { ada, ben, threadRoute } = await createAgentFixture(server);
  const adaPage = await openApp({ user: ada, route: threadRoute });
  const benPage = await openApp({ user: ben, route: threadRoute });

  await benPage.getByRole('button', { name: 'Summarise' }).tap();

  for (const page of [benPage, adaPage]) {
    await expect(page.getByText('Asked by Ben Okri · based on 11 messages')).toBeInViewport();
    await expect(page.getByText('Agent', { exact: true })).toBeVisible();
  }
});

test.describe('with a short run timeout', () => {
  test.use({ workspaceOptions: { environment: { AGENT_RUN_TIMEOUT_SECONDS: '3' } } });

  test('Acceptance check 9: Agent summary, with the model stopped', async ({ server, openApp }) => {
    const { ben, threadRoute } = await createAgentFixture(server);
    const page = await openApp({ user: ben, route: threadRoute });
    await stopModel(server);

    await page.getByRole('button', { name: 'Summarise' }).tap();

    await expect(page.getByText("Agent didn't respond")).toBeVisible();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  });
});

test('An admin goes from no model to a task that links to its source message', async ({ server, openApp }) => {
  const { ada, threadRoute } = await createThreadFixture(server);
  const page = await openApp({ user: ada, route: threadRoute });

  await tapButton(page, 'Summarise');
  await tapButton(page, 'Connect a model');
  await page.getByLabel('Address').fill(await getModelUrl(server));
  await tapButton(page, 'Test connection');
  await expect(page.getByText('It works: fake-model answered.')).toBeVisible();
  await tapButton(page, 'Save');
  await expect.poll(() => ada.api.get('/agents')).toMatchObject({ items: [{ name: 'Assistant' }] });
  await tapButton(page, 'Summarise');
  await tapButton(page, 'Add Assistant');
  await page.getByRole('checkbox', { name: /Book the venue/ }).tap();
  await tapButton(page, 'Add 1 task to Tasks');
  await tapButton(page, /^Rewrite the welcome text/);

  await expect(page.getByText('Linked message')).toBeVisible();
  await expect(page.getByText("I'll rewrite the welcome text by Thursday.").last()).toBeVisible();
});
