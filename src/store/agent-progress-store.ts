import { create } from 'zustand';

import type { EventOfType } from '../types/events';

interface RunProgress {
  text: string;
  /** In code points. */
  nextOffset: number;
}

const useProgressStore = create<Record<string, RunProgress | undefined>>(() => ({}));

/** Text that was streamed while the socket was closed shows as an ellipsis. */
export function appendRunProgress({ runId, offset, delta }: EventOfType<'agent.run.progress'>['data']): void {
  const { text = '', nextOffset = 0 } = useProgressStore.getState()[runId] ?? {};
  const gapMarker = offset > nextOffset ? ' … ' : '';
  useProgressStore.setState({ [runId]: { text: text + gapMarker + delta, nextOffset: offset + [...delta].length } });
}

export function clearRunProgress(runId: string): void {
  useProgressStore.setState({ [runId]: undefined });
}

export function useStreamedText(runId: string): string {
  return useProgressStore((progressByRunId) => progressByRunId[runId]?.text ?? '');
}
