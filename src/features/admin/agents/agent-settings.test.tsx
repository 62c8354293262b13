import { fireEvent, screen } from '@testing-library/react-native';

import { createAgent, getModelUrl, listAgents, setModelBehavior, stopModel } from '../../../../test/fixtures/agents';
import { createAdmin } from '../../../../test/fixtures/users';
import { fillField, pressButton, pressDialogButton } from '../../../../test/jest/interactions';
import { renderApp } from '../../../../test/jest/render-app';
import { setUpServer } from '../../../../test/jest/set-up-server';

const server = setUpServer();

async function renderAgents() {
  const ada = await createAdmin(server, 'Ada Byron');
  await createAgent(ada);
  await renderApp({ user: ada, route: '/admin/agents' });
  return ada;
}

describe('the model settings', () => {
  async function renderWithSavedKey() {
    const ada = await createAdmin(server, 'Ada Byron');
    await setModelBehavior(server, { apiKey: 'secret' });
    await ada.api.put('/workspace/model-provider', { baseUrl: await getModelUrl(server), apiKey: 'secret' });
    await renderApp({ user: ada, route: '/admin/model' });
  }

  it('create an Assistant when the first model is saved', async () => {
    await renderApp({ user: await createAdmin(server, 'Ada Byron'), route: '/admin/agents' });
    await pressButton('Connect a model');
    await fillField('Address', await getModelUrl(server));

    await pressButton('Save');

    expect(await screen.findByText('Assistant')).toBeOnTheScreen();
  });

  it('test the connection with the saved key', async () => {
    await renderWithSavedKey();

    await pressButton('Test connection');

    expect(await screen.findByText('It works: fake-model answered.')).toBeOnTheScreen();
  });

  it('report a replaced key that the model server refuses', async () => {
    await renderWithSavedKey();
    await pressButton('Replace');
    await fillField('API key', 'wrong');

    await pressButton('Test connection');

    expect(await screen.findByText('The model server refused the API key.')).toBeOnTheScreen();
  });
});

describe('the agent form', () => {
  it('creates an agent on the first listed model', async () => {
    const ada = await renderAgents();
    await pressButton('New agent');
    await screen.findByText('fake-model');
    await fillField('Name', 'Copywriter');
    fireEvent.press(screen.getByRole('switch', { name: /Suggests tasks/ }));

    await pressButton('Create agent');

    await screen.findByText(/^Agent created/);
    expect((await listAgents(ada))[1]).toMatchObject({
      model: 'fake-model',
      capabilities: ['summarise', 'answer', 'generate'],
    });
  });

  it('needs at least one capability', async () => {
    await renderAgents();
    await pressButton(/Assistant/);
    for (const capabilitySwitch of await screen.findAllByRole('switch')) fireEvent.press(capabilitySwitch);

    await pressButton('Save');

    expect(await screen.findByText('Turn on at least one')).toBeOnTheScreen();
  });

  it('takes a typed model name while the model server is stopped', async () => {
    await renderAgents();
    await stopModel(server);

    await pressButton(/Assistant/);

    expect(await screen.findByLabelText('Model')).toHaveDisplayValue('fake-model');
  });

  it('deletes an agent after asking', async () => {
    const ada = await renderAgents();
    await pressButton(/Assistant/);

    await pressButton('Delete agent');
    await pressDialogButton('Delete “Assistant”?', 'Delete');

    await screen.findByText('No agents yet');
    expect(await listAgents(ada)).toEqual([]);
  });
});
