import type { StagesFormValues } from '../task-schemas';

type StageEdit = StagesFormValues['stages'][number];

export function getRenamedStages(edits: StageEdit[]): Record<string, string> {
  return Object.fromEntries(
    edits.flatMap(({ name, savedName }) => (savedName === undefined || savedName === name ? [] : [[savedName, name]])),
  );
}

/** Applies the additions, renames and deletions that `edits` makes to `previousStages` to `currentStages` instead. */
export function mergeStageEdits(edits: StageEdit[], previousStages: string[], currentStages: string[]): StageEdit[] {
  const mergedEdits = currentStages.flatMap((stage) =>
    previousStages.includes(stage)
      ? edits.filter(({ savedName }) => savedName === stage)
      : [{ name: stage, savedName: stage }],
  );

  edits.forEach(({ name, savedName }, index) => {
    if (name === savedName || mergedEdits.some((edit) => edit.name === name)) return;
    // The last stage means done, so only a stage that the user put last goes there.
    const isLast = index === edits.length - 1;
    mergedEdits.splice(isLast ? mergedEdits.length : Math.min(index, mergedEdits.length - 1), 0, { name });
  });
  return mergedEdits;
}
