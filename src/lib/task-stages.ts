import type { TaskList } from '../types/tasks';

// The server keeps at least one stage in every list, so the fallbacks only satisfy the types.

export function getFirstStage({ stages }: TaskList): string {
  return stages[0] ?? '';
}

export function getDoneStage({ stages }: TaskList): string {
  return stages.at(-1) ?? '';
}
