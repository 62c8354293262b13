import Columns3 from 'lucide-react-native/icons/columns-3';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../../theme/create-styles';
import { radii, spacing } from '../../../theme/metrics';
import { maxFontScales } from '../../../theme/typography';
import type { TaskList } from '../../../types/tasks';
import { showActionSheet } from '../../../ui/action-sheet';
import { IconButton } from '../../../ui/icon-button';
import { Text } from '../../../ui/text';
import { StageDot } from '../stage-dot';
import { openNewTask, openStageEditor } from '../task-routes';
import { COLUMN_HEADER_HEIGHT } from './board-layout';
import type { BoardColumn } from './board-columns';

interface ColumnFrameProps {
  list: TaskList;
  column: BoardColumn;
  width: number;
  canWrite: boolean;
  children: ReactNode;
}

/** A stage's background and header. It is as tall as its cards, up to the height of the board. */
export function ColumnFrame({
  list,
  column: { stage, tasks },
  width,
  canWrite,
  children,
}: ColumnFrameProps): ReactNode {
  const styles = useStyles();
  const { roomId } = list;
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: maxFontScales.compact };
  const actions = [
    { label: 'Add task', icon: Plus, onPress: () => openNewTask({ roomId, stage }) },
    { label: 'Edit stages', icon: Columns3, onPress: () => openStageEditor(roomId) },
  ];

  return (
    <View style={{ width }}>
      <View role="group" aria-label={stage} style={styles.column}>
        <View style={styles.header}>
          <StageDot list={list} stage={stage} />
          <Text role="heading" variant="rowTitle" weight="bold" style={styles.name} {...textProps}>
            {stage}
          </Text>
          <Text variant="subhead" color="textTertiary" style={styles.count} {...textProps}>
            {tasks.length}
          </Text>
          {canWrite && (
            <IconButton
              icon={Ellipsis}
              label={`Options for ${stage}`}
              color="textTertiary"
              onPress={() => showActionSheet({ title: stage, groups: [actions] })}
            />
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  column: {
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.bubble,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceMuted,
  },
  header: {
    height: COLUMN_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  name: { flexShrink: 1 },
  count: { flexGrow: 1, flexShrink: 0, paddingRight: spacing.md },
}));
