import { fireEvent, screen } from '@testing-library/react-native';

import { createAdminRoom, getFakeTargetUrl } from '../../../../test/fixtures/integrations';
import { fillField, pressButton } from '../../../../test/jest/interactions';
import { renderApp } from '../../../../test/jest/render-app';
import { setUpServer } from '../../../../test/jest/set-up-server';
import { WEBHOOK_FORM_SCHEMAS } from './webhook-form-schema';

const server = setUpServer({ environment: { WEBHOOK_ALLOWED_HOSTS: '' } });

async function renderOutgoingForm() {
  const { ada } = await createAdminRoom(server);
  await renderApp({ user: ada, route: '/integrations/webhooks/new?direction=out' });
}

it('names each missing field', async () => {
  await renderOutgoingForm();

  await pressButton('Create webhook');

  for (const message of ['Choose a room', /^Enter a full address/, 'Choose at least one event']) {
    expect(await screen.findByText(message)).toBeOnTheScreen();
  }
});

it('explains a private target and keeps what was typed', async () => {
  await renderOutgoingForm();
  await fillField('Name', 'Archive');
  await fillField('Target URL', getFakeTargetUrl(server));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Message sent' }));
  await pressButton('Choose');
  fireEvent.press(await screen.findByRole('radio', { name: 'design' }));
  await screen.findByRole('button', { name: 'design' });

  await pressButton('Create webhook');

  expect(await screen.findByText(/^That address is on a private network/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(getFakeTargetUrl(server))).toBeOnTheScreen();
});

it('assumes https for a target without a scheme', () => {
  expect(WEBHOOK_FORM_SCHEMAS.out.shape.targetUrl.parse(' books.test/hook ')).toBe('https://books.test/hook');
});
