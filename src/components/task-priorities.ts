import type { Tone } from '../theme/tones';
import type { TaskPriority } from '../types/tasks';

/** Highest first. */
export const PRIORITY_ORDER = ['urgent', 'high', 'medium', 'low'] as const satisfies TaskPriority[];

export const PRIORITY_BADGES: Record<TaskPriority, { label: string; tone: Tone }> = {
  urgent: { label: 'Urgent', tone: 'danger' },
  high: { label: 'High', tone: 'warning' },
  medium: { label: 'Medium', tone: 'info' },
  low: { label: 'Low', tone: 'neutral' },
};

/** A higher priority has a higher rank. */
export function getPriorityRank(priority: TaskPriority): number {
  return PRIORITY_ORDER.length - PRIORITY_ORDER.indexOf(priority);
}
