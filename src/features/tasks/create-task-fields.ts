import { getFirstStage } from '../../lib/task-stages';
import type { TaskFields, TaskList } from '../../types/tasks';
import { MAX_TITLE_LENGTH } from './task-schemas';

/** The first line is the title and the rest the description. A title that must be cut is kept whole in the description. */
function splitText(text: string): Pick<TaskFields, 'title' | 'description'> {
  const [firstLine = '', ...otherLines] = text.split('\n');
  const titleCharacters = [...firstLine.trim()];
  return titleCharacters.length > MAX_TITLE_LENGTH
    ? { title: `${titleCharacters.slice(0, MAX_TITLE_LENGTH - 1).join('')}…`, description: text }
    : { title: firstLine.trim(), description: otherLines.join('\n').trim() };
}

/** Returns the fields of a new task in `list`, made from a message's or a command's `text`. */
export function createTaskFields(list: TaskList, text = ''): TaskFields {
  return { ...splitText(text.trim()), assigneeIds: [], priority: 'medium', stage: getFirstStage(list), dueAt: null };
}
