import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { createStyles } from '../../../theme/create-styles';
import { sizes, spacing } from '../../../theme/metrics';
import { maxFontScales, typography } from '../../../theme/typography';
import type { TaskFields } from '../../../types/tasks';
import { FieldMessage } from '../../../ui/text-field';
import { TextInput } from '../../../ui/text-input';

interface TaskTextFieldsProps {
  control: Control<TaskFields>;
  canWrite: boolean;
  autoFocus: boolean;
}

/** The title and description, which read as a document and are edited in place. */
export function TaskTextFields({ control, canWrite, autoFocus }: TaskTextFieldsProps): ReactNode {
  const styles = useStyles();
  const title = useController({ control, name: 'title' });
  const description = useController({ control, name: 'description' });

  return (
    <View style={styles.fields}>
      <TextInput
        multiline
        autoFocus={autoFocus}
        readOnly={!canWrite}
        scrollEnabled={false}
        aria-label="Title"
        placeholder="What needs doing?"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        maxFontSizeMultiplier={maxFontScales.heading}
        value={title.field.value}
        onChangeText={title.field.onChange}
        style={[styles.input, styles.title]}
      />
      <FieldMessage error={title.fieldState.error?.message} />
      <TextInput
        multiline
        readOnly={!canWrite}
        scrollEnabled={false}
        aria-label="Description"
        placeholder={canWrite ? 'Add a description' : 'No description'}
        value={description.field.value}
        onChangeText={description.field.onChange}
        style={[styles.input, styles.description]}
      />
      <FieldMessage error={description.fieldState.error?.message} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fields: { gap: spacing.xxs, paddingHorizontal: spacing.xs },
  input: { minHeight: sizes.touchTarget, marginHorizontal: spacing.xs, textAlignVertical: 'top' },
  title: { ...typography.title, paddingTop: spacing.sm, paddingBottom: spacing.sm },
  description: { ...typography.body, paddingTop: 0, color: colors.textSecondary },
}));
