import { ApiError } from '../../api/api-error';
import { getErrorMessage } from '../../api/error-messages';
import type { ChangedTask, TaskField, TaskFields } from '../../types/tasks';
import { copyToClipboard } from '../../ui/copy-to-clipboard';
import { showToast } from '../../ui/toast';

const FIELD_NAMES: Record<TaskField, string> = {
  title: 'title',
  description: 'description',
  assigneeIds: 'assignees',
  priority: 'priority',
  stage: 'place on the board',
  dueAt: 'due date',
};

/** The codes of a field whose stage, member or message went away while the change was queued. */
const STALE_REFERENCE_CODES = ['unknown_stage', 'unknown_assignee', 'invalid_source_message'];

/** Tells the user which of `sentFields` lost to a later edit, and offers back the text that they typed. */
export function reportRejectedFields({ title, rejectedFields }: ChangedTask, sentFields: Partial<TaskFields>): void {
  const fieldNames = rejectedFields.map((field) => FIELD_NAMES[field]).join(' and ');
  const rejectedText = rejectedFields
    .flatMap((field) => (field === 'title' || field === 'description' ? sentFields[field] : []))
    .join('\n\n');
  showToast(
    `A later edit to “${title}” replaced your change to its ${fieldNames}`,
    rejectedText ? { label: 'Copy mine', onPress: () => copyToClipboard(rejectedText) } : undefined,
  );
}

/** Sends `body`, and again without any field that has become invalid, so that the rest of the change is not lost. */
export async function sendValidFields<Body extends object, Result>(
  body: Body,
  sendRequest: (body: Body) => Promise<Result>,
): Promise<Result> {
  try {
    return await sendRequest(body);
  } catch (error) {
    if (!(error instanceof ApiError && error.field && STALE_REFERENCE_CODES.includes(error.code))) throw error;
    const result = await sendValidFields({ ...body, [error.field]: undefined }, sendRequest);
    showToast(`Part of your task wasn't saved. ${getErrorMessage(error)}`);
    return result;
  }
}
