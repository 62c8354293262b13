import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { replaceRange } from '../../../components/composer/text-edit';
import { useEditor } from '../../../components/composer/use-editor';
import { spacing } from '../../../theme/metrics';
import type { BotDefinition } from '../../../types/bots';
import { Chip, ChipRow } from '../../../ui/chip';
import { TextField } from '../../../ui/text-field';
import {
  formatEditableText,
  getValueLabel,
  listAvailableValues,
  parseEditableText,
  PAYLOAD_LABEL_PREFIX,
} from '../definition/template-values';

interface TemplateFieldProps {
  label: string;
  /** Read once: the field then keeps the text as it is typed. */
  template: string;
  precedingSteps: BotDefinition;
  multiline?: boolean;
  error?: string;
  onChangeTemplate: (template: string) => void;
}

/** A text field with chips that insert, at the caret, values that the bot fills in when it runs. */
export function TemplateField({
  template,
  precedingSteps,
  onChangeTemplate,
  ...fieldProps
}: TemplateFieldProps): ReactNode {
  const { trigger, actions } = precedingSteps;
  const [text, setText] = useState(() => formatEditableText(template));
  const { state, applyEdit, inputProps } = useEditor(text, (nextText) => {
    setText(nextText);
    onChangeTemplate(parseEditableText(nextText));
  });

  const insertions = listAvailableValues(trigger, actions).map((name) => ({
    label: getValueLabel(name),
    edit: replaceRange(text, state.selection, formatEditableText(`{{${name}}}`)),
  }));
  if (trigger.kind === 'webhookReceived') {
    const edit = replaceRange(text, state.selection, `{${PAYLOAD_LABEL_PREFIX}`, 'status', '}');
    insertions.push({ label: 'Payload field', edit });
  }

  return (
    <View style={styles.field}>
      <TextField placeholder="Type, or insert a value from below" {...fieldProps} {...inputProps} />
      <View style={styles.chips}>
        <ChipRow>
          {insertions.map(({ label, edit }) => (
            <Chip
              key={label}
              selected
              label={label}
              aria-label={`Insert ${label}`}
              trailingIcon={Plus}
              onPress={() => applyEdit(edit)}
            />
          ))}
        </ChipRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  // ChipRow brings its own page margin, so that the chips scroll to the screen's edges.
  chips: { marginHorizontal: -spacing.page },
});
