import type { TaskFields } from '../../../types/tasks';

export function getChangedFields(savedFields: TaskFields, fields: TaskFields): Partial<TaskFields> {
  const savedValues = new Map<string, unknown>(Object.entries(savedFields));
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(savedValues.get(name))),
  );
}
