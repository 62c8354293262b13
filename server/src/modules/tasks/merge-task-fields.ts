import { isDeepStrictEqual } from 'node:util';

import { TASK_FIELDS, type TaskField, type TaskRow } from '../../db/schema/tasks.js';
import type { TaskFields } from './schemas.js';

interface MergeResult {
  /** The submitted values that win and differ from the stored ones. */
  changes: Partial<TaskFields>;
  fieldTimestamps: TaskRow['fieldTimestamps'];
  rejectedFields: TaskField[];
}

/** Returns a change's time in epoch milliseconds. The limit keeps a device with a fast clock from locking a field. */
export function clampChangeTime(updatedAt: string | undefined, currentTime: Date): number {
  return Math.min(updatedAt ? Date.parse(updatedAt) : Infinity, currentTime.getTime());
}

/** On equal times, the change that arrives last wins. */
export function isStaleChange(row: TaskRow, field: TaskField, changeTime: number): boolean {
  return changeTime < (row.fieldTimestamps[field] ?? 0);
}

/** Resolves each submitted field separately: the value with the later time wins. */
export function mergeTaskFields(row: TaskRow, fields: Partial<TaskFields>, changeTime: number): MergeResult {
  const result: MergeResult = { changes: {}, fieldTimestamps: { ...row.fieldTimestamps }, rejectedFields: [] };
  for (const field of TASK_FIELDS) {
    const value = fields[field];
    if (value === undefined) continue;

    const isStale = isStaleChange(row, field, changeTime);
    if (!isStale) result.fieldTimestamps[field] = changeTime;
    if (isDeepStrictEqual(value, row[field])) continue;
    if (isStale) result.rejectedFields.push(field);
    else result.changes = { ...result.changes, [field]: value };
  }
  return result;
}
