import { createTaskFields } from './create-task-fields';

const list = { id: 'list', roomId: 'room', name: 'Tasks', stages: ['Ideas', 'Done'], updatedSequence: 0 };

it('makes the first line the title and the rest the description', () => {
  const fields = createTaskFields(list, '\n Book the venue \n\nFor 40 people');

  expect(fields).toMatchObject({ title: 'Book the venue', description: 'For 40 people', stage: 'Ideas' });
});

it('cuts a long first line to 200 code points and keeps the whole text as the description', () => {
  const text = '🎉'.repeat(201);

  expect(createTaskFields(list, text)).toMatchObject({ title: `${'🎉'.repeat(199)}…`, description: text });
});
