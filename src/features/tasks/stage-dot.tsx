import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDoneStage, getFirstStage } from '../../lib/task-stages';
import type { ColorName } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import type { TaskList } from '../../types/tasks';

const MIDDLE_STAGE_COLORS: ColorName[] = ['info', 'warning', 'pink'];

function getStageColor(list: TaskList, stage: string): ColorName {
  if (stage === getDoneStage(list)) return 'success';
  if (stage === getFirstStage(list)) return 'textTertiary';
  return MIDDLE_STAGE_COLORS[(list.stages.indexOf(stage) - 1) % MIDDLE_STAGE_COLORS.length] ?? 'textTertiary';
}

export function StageDot({ list, stage }: { list: TaskList; stage: string }): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: colors[getStageColor(list, stage)] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 9, height: 9, borderRadius: radii.capsule },
});
