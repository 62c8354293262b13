import { fireEvent, screen } from '@testing-library/react-native';

import { createAgentFixture } from '../../../../test/fixtures/agents';
import { getFirstTaskList, listTaskTitles } from '../../../../test/fixtures/tasks';
import { pressButton } from '../../../../test/jest/interactions';
import { renderApp } from '../../../../test/jest/render-app';
import { setUpServer } from '../../../../test/jest/set-up-server';

const server = setUpServer();

/** Ada's request is answered in the room, with a task for each of Ben's two commitments. */
async function renderAnswer(viewerName: 'ada' | 'ben' = 'ada') {
  const fixture = await createAgentFixture(server);
  const { ada, agent, room } = fixture;
  await ada.api.post(`/agents/${agent.id}/runs`, { roomId: room.id, prompt: 'Suggest tasks' });
  await renderApp({ user: fixture[viewerName], route: `/rooms/${room.id}` });
  await screen.findByText(/^Asked by Ada Byron/);
  return fixture;
}

describe('a proposal', () => {
  it('adds only the ticked tasks', async () => {
    const { ada, room } = await renderAnswer();

    fireEvent.press(screen.getByRole('checkbox', { name: /Book the venue/ }));
    await pressButton('Add 1 task to Tasks');

    await screen.findByText('Added 1 task to Tasks');
    expect(await listTaskTitles(ada, await getFirstTaskList(ada, room))).toEqual(['Rewrite the welcome text']);
  });

  it('adds the tasks to the chosen list', async () => {
    const { ada, room } = await renderAnswer();
    await ada.api.post(`/rooms/${room.id}/lists`, { name: 'Launch' });

    await pressButton('Choose a list');
    fireEvent.press(await screen.findByRole('radio', { name: 'Launch' }));
    await pressButton('Add 2 tasks to Launch');

    expect(await screen.findByText('Added 2 tasks to Launch')).toBeOnTheScreen();
  });

  it('marks a change that is no longer possible', async () => {
    const { ada, ben, room } = await renderAnswer();
    await ada.api.delete(`/rooms/${room.id}/members/${ben.id}`);

    await pressButton('Add 2 tasks to Tasks');

    expect(await screen.findByText('No longer possible')).toBeOnTheScreen();
  });

  it('is read-only for another member', async () => {
    await renderAnswer('ben');

    expect(screen.getByText('Suggested to Ada Byron')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });
});

describe('a citation', () => {
  it('opens its source message', async () => {
    await renderAnswer();

    fireEvent.press(screen.getByRole('link', { name: 'Source 1' }));

    expect(await screen.findByText("I'll book the venue.")).toBeOnTheScreen();
  });

  it('is listed as deleted once its source is', async () => {
    const { ben, replies } = await renderAnswer();
    await ben.api.delete(`/messages/${replies.at(-1)?.id}`);

    await pressButton('Sources');

    expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
  });
});
