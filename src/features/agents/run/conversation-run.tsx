import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isActiveRun } from '../../../api/agents/run-queries';
import { floatingShadow, radii } from '../../../theme/metrics';
import { ActiveRunCard } from './active-run-card';
import { FailedRunCard } from './failed-run-card';
import { useLatestRun } from './use-latest-run';

interface ConversationRunProps {
  roomId: string;
  threadParentId: string | null;
  /** Called when a run that was shown here has posted its answer. */
  onAnswer: () => void;
}

/** The progress or failure of the user's run in this room or thread, above its composer. */
export function ConversationRun({ roomId, threadParentId, onAnswer }: ConversationRunProps): ReactNode {
  const latestRun = useLatestRun(roomId);
  const run = latestRun?.threadParentId === threadParentId ? latestRun : undefined;
  const isActive = isActiveRun(run);
  const isDone = run?.status === 'done';

  const wasActiveRef = useRef(false);
  useEffect(() => {
    if (wasActiveRef.current && isDone) onAnswer();
    wasActiveRef.current = isActive;
  }, [isActive, isDone, onAnswer]);

  if (!run || !(isActive || run.status === 'failed')) return null;
  return (
    <View style={styles.floatingCard}>
      {isActive ? <ActiveRunCard run={run} lineCount={3} /> : <FailedRunCard run={run} />}
    </View>
  );
}

const styles = StyleSheet.create({
  floatingCard: { borderRadius: radii.card, boxShadow: floatingShadow },
});
