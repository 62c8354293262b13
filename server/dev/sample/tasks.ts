import { addMilliseconds, DAY_MS, HOUR_MS } from '../../src/lib/clock.js';
import type { Room } from '../../src/modules/rooms/schemas.js';
import { createTask } from '../../src/modules/tasks/create-task.js';
import { createTaskList, updateTaskList } from '../../src/modules/tasks/manage-task-lists.js';
import { listTaskLists } from '../../src/modules/tasks/read-task-lists.js';
import { getSingleRow } from '../../src/db/rows.js';
import type { CreateTaskInput, CreateTaskListInput, TaskList } from '../../src/modules/tasks/schemas.js';
import type { User } from '../../src/modules/users/schemas.js';
import type { DesignMessages } from './channel-messages.js';
import type { SampleContext } from './context.js';
import type { SampleUsers } from './people.js';
import type { SampleRooms } from './rooms.js';

interface SampleTask extends CreateTaskInput {
  /** The first one also creates the task, unless `creator` is set. */
  assignees: [User, ...User[]];
  creator?: User;
  dueInDays?: number;
}

function listLaunchTasks(
  { maya, jonas, priya, tom, amara, lena }: SampleUsers,
  messages: DesignMessages,
): SampleTask[] {
  return [
    {
      title: 'Rewrite the welcome text',
      description: 'Keep it under 40 words and drop the mention of the tour.',
      priority: 'urgent',
      dueInDays: -1,
      assignees: [tom],
      sourceMessageId: messages.welcomeTextReply.id,
    },
    { title: 'Check contrast on buttons', priority: 'high', dueInDays: 0, assignees: [amara] },
    { title: 'Prepare store screenshots in both themes', dueInDays: 12, assignees: [maya, jonas], creator: jonas },
    { title: 'Remove the product tour', priority: 'low', assignees: [priya] },
    { title: 'Icon review', stage: 'In progress', priority: 'high', dueInDays: 0, assignees: [maya] },
    { title: 'Press kit', stage: 'In progress', priority: 'low', dueInDays: 5, assignees: [lena] },
    { title: 'Interview six new customers', stage: 'Done', priority: 'high', dueInDays: -8, assignees: [amara] },
    { title: 'Choose the icon style', stage: 'Done', dueInDays: -4, assignees: [maya] },
    { title: 'Move the brand guide', stage: 'Done', priority: 'low', assignees: [lena] },
    { title: 'Build the onboarding flow', stage: 'Done', priority: 'high', dueInDays: -1, assignees: [jonas] },
    { title: 'Merge the colour tokens', stage: 'Done', assignees: [maya] },
    { title: 'Draw the empty states', stage: 'Done', assignees: [priya] },
    { title: 'Collect support questions', stage: 'Done', priority: 'low', assignees: [tom] },
  ];
}

export async function seedTasks(
  context: SampleContext,
  users: SampleUsers,
  rooms: SampleRooms,
  messages: DesignMessages,
  seedTime: Date,
): Promise<void> {
  const { maya, jonas, priya, amara, kenji } = users;
  context.clock.setTime(addMilliseconds(seedTime, -HOUR_MS / 2));

  async function updateFirstList(room: Room, input: CreateTaskListInput): Promise<TaskList> {
    const { items } = await listTaskLists(context, maya, room.id);
    return updateTaskList(context, maya, { ...input, listId: getSingleRow(items).id });
  }

  async function addTasks(list: TaskList, sampleTasks: SampleTask[]): Promise<void> {
    for (const { assignees, creator = assignees[0], dueInDays, ...fields } of sampleTasks) {
      // The Swedish locale writes the local date as YYYY-MM-DD.
      const dueAt =
        dueInDays === undefined ? null : addMilliseconds(seedTime, dueInDays * DAY_MS).toLocaleDateString('sv');
      const assigneeIds = assignees.map((user) => user.id);
      await createTask(context, creator, { ...fields, listId: list.id, assigneeIds, dueAt });
    }
  }

  await addTasks(await updateFirstList(rooms.design, { name: 'Launch' }), listLaunchTasks(users, messages));
  await addTasks(await createTaskList(context, maya, { roomId: rooms.design.id, name: 'Design system' }), [
    { title: 'Document the spacing scale', dueInDays: 20, assignees: [priya] },
    { title: 'Audit the form fields', priority: 'low', assignees: [maya] },
  ]);

  const releaseStages = ['Backlog', 'Building', 'In review', 'Shipped'];
  await addTasks(await updateFirstList(rooms.engineering, { name: 'Version 3.0', stages: releaseStages }), [
    { title: 'Retry failed uploads', priority: 'high', dueInDays: 3, assignees: [kenji] },
    { title: 'Speed up the first launch', stage: 'Building', dueInDays: 6, assignees: [jonas] },
    { title: 'Approve the release notes', stage: 'In review', priority: 'urgent', dueInDays: -2, assignees: [maya] },
    { title: 'Fix the sign-in loop on Android', stage: 'Shipped', priority: 'urgent', assignees: [kenji] },
  ]);
  await addTasks(await updateFirstList(rooms.hiringPanel, { name: 'Interviews' }), [
    { title: 'Review the three portfolios', priority: 'high', dueInDays: 2, assignees: [maya] },
    { title: 'Write the design exercise', stage: 'In progress', dueInDays: 1, assignees: [amara] },
  ]);
}
