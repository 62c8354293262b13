import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { getMessageForErrorCode } from '../../../api/error-messages';
import { formatCount } from '../../../lib/format-count';
import { createStyles } from '../../../theme/create-styles';
import { sizes, spacing } from '../../../theme/metrics';
import { IconButton } from '../../../ui/icon-button';
import { TextField } from '../../../ui/text-field';
import { showToast } from '../../../ui/toast';
import { useHasLargeText } from '../../../ui/use-has-large-text';
import type { StagesFormValues } from '../task-schemas';

interface StageRowProps {
  control: Control<StagesFormValues>;
  index: number;
  stageCount: number;
  taskCount: number;
  onMove: (newIndex: number) => void;
  onRemove: () => void;
}

export function StageRow({ control, index, stageCount, taskCount, onMove, onRemove }: StageRowProps): ReactNode {
  const styles = useStyles();
  const isStacked = useHasLargeText();
  const { field, fieldState } = useController({ control, name: `stages.${index}.name` });
  const name = field.value || 'new stage';
  const isLast = index === stageCount - 1;
  const count = formatCount(taskCount, 'task');

  return (
    <View style={[styles.row, isStacked ? styles.stackedRow : styles.inlineRow]}>
      <View style={isStacked ? styles.stackedField : styles.inlineField}>
        <TextField
          hideLabel
          onSurface
          autoFocus={field.value === ''}
          label={`Stage ${index + 1}`}
          placeholder="Stage name"
          returnKeyType="done"
          hint={isLast ? `${count} · done` : count}
          error={fieldState.error?.message}
          value={field.value}
          onChangeText={field.onChange}
        />
      </View>
      <View style={styles.buttons}>
        <IconButton
          icon={ChevronUp}
          label={`Move ${name} up`}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon={ChevronDown}
          label={`Move ${name} down`}
          disabled={isLast}
          onPress={() => onMove(index + 1)}
        />
        <IconButton
          icon={Trash}
          iconSize={20}
          label={`Delete ${name}`}
          color={taskCount === 0 ? 'danger' : 'textTertiary'}
          disabled={stageCount === 1}
          onPress={taskCount === 0 ? onRemove : () => showToast(getMessageForErrorCode('stage_not_empty'))}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    marginLeft: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: sizes.divider,
    borderBottomColor: colors.border,
  },
  inlineRow: { flexDirection: 'row', alignItems: 'flex-start' },
  stackedRow: { paddingBottom: 0 },
  inlineField: { flex: 1 },
  stackedField: { marginRight: spacing.md },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', padding: spacing.xs },
}));
