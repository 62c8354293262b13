import { formatCount } from '../../../lib/format-count';
import { formatDateWithWeekday } from '../../../lib/format-date';
import type { ProposedChange } from '../../../types/agents';

export function isTaskCreation(change: ProposedChange): boolean {
  return change.kind === 'createTask';
}

export function describeChange(change: ProposedChange, assigneeName: string | undefined): string {
  if (change.kind === 'moveTask') return `Move to ${change.stage}`;
  if (change.kind === 'assignTask') return `Assign to ${assigneeName ?? 'a member'}`;
  const assignee = assigneeName ?? 'Unassigned';
  return change.dueAt ? `${assignee} · due ${formatDateWithWeekday(change.dueAt)}` : assignee;
}

export function formatApplyLabel(changes: ProposedChange[], listName: string): string {
  if (changes.length === 0) return 'Nothing selected';
  return changes.every(isTaskCreation)
    ? `Add ${formatCount(changes.length, 'task')} to ${listName}`
    : `Apply ${formatCount(changes.length, 'change')}`;
}

export function formatAppliedLabel(changes: ProposedChange[], listName: string): string {
  return changes.every(isTaskCreation)
    ? `Added ${formatCount(changes.length, 'task')} to ${listName}`
    : `Applied ${formatCount(changes.length, 'change')}`;
}
