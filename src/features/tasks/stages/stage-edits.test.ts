import { mergeStageEdits } from './stage-edits';

const PREVIOUS_STAGES = ['A', 'B', 'C'];
const keepStage = (name: string) => ({ name, savedName: name });

describe('mergeStageEdits', () => {
  it('keeps the stages that both users added', () => {
    const edits = [{ name: 'Local' }, ...PREVIOUS_STAGES.map(keepStage)];

    expect(mergeStageEdits(edits, PREVIOUS_STAGES, ['A', 'B', 'Remote', 'C'])).toEqual([
      { name: 'Local' },
      ...['A', 'B', 'Remote', 'C'].map(keepStage),
    ]);
  });

  it('omits the stages that either user deleted', () => {
    expect(mergeStageEdits(['B', 'C'].map(keepStage), PREVIOUS_STAGES, ['A', 'C'])).toEqual([keepStage('C')]);
  });

  it('lists a stage that both users added once', () => {
    const edits = [{ name: 'New' }, keepStage('C')];

    expect(mergeStageEdits(edits, ['C'], ['New', 'C'])).toEqual(['New', 'C'].map(keepStage));
  });

  it('turns the rename of a stage that no longer exists into an addition before the last stage', () => {
    const edits = [keepStage('A'), { name: 'Local', savedName: 'B' }, keepStage('C')];

    expect(mergeStageEdits(edits, PREVIOUS_STAGES, ['C'])).toEqual([{ name: 'Local' }, keepStage('C')]);
  });
});
