import { hashKey } from '@tanstack/react-query';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme/metrics';
import type { BotAction } from '../../../types/bots';
import { Button, TextButton } from '../../../ui/button';
import { showSheet } from '../../../ui/show-sheet';
import { showUndoToast } from '../../../ui/toast';
import { ACTION_KINDS } from '../definition/action-kinds';
import { ActionFields } from './action-fields';
import type { BotFormApi } from './bot-form-schema';
import { useFormErrors } from './form-errors';

type EditorResult = 'done' | 'moveUp' | 'moveDown' | 'remove';

export function setActions(form: BotFormApi, actions: BotAction[]): void {
  form.setValue('actions', actions, { shouldDirty: true });
  form.clearErrors('actions');
}

function insertAction(form: BotFormApi, action: BotAction, index: number): void {
  const actions = form.getValues('actions');
  setActions(form, [...actions.slice(0, index), action, ...actions.slice(index)]);
}

/** The sheet edits the form directly, so dismissing it loses nothing. An action that is left empty is removed. */
export async function showActionEditor(form: BotFormApi, index: number): Promise<void> {
  const { label, emptyAction } = ACTION_KINDS[form.getValues(`actions.${index}.kind`)];
  const result = await showSheet<EditorResult>({
    title: label,
    renderContent: (close) => <ActionEditor form={form} index={index} onClose={close} />,
  });

  const action = form.getValues(`actions.${index}`);
  const isEmpty = hashKey([action]) === hashKey([emptyAction]);
  if (result === 'done' || (result === undefined && !isEmpty)) return;
  const otherActions = form.getValues('actions').filter((_action, otherIndex) => otherIndex !== index);
  setActions(form, otherActions);
  if (result === 'moveUp') insertAction(form, action, index - 1);
  if (result === 'moveDown') insertAction(form, action, index + 1);
  if (result === 'remove' && !isEmpty) showUndoToast('Action removed', () => insertAction(form, action, index));
}

interface ActionEditorProps {
  form: BotFormApi;
  index: number;
  onClose: (result: EditorResult) => void;
}

function ActionEditor({ form, index, onClose }: ActionEditorProps): ReactNode {
  const [trigger, actions, roomIds] = useWatch({ control: form.control, name: ['trigger', 'actions', 'roomIds'] });
  const getError = useFormErrors(form);
  const action = actions[index];
  if (!action) return null;

  function replaceAction(nextAction: BotAction): void {
    const nextActions = actions.map((otherAction, otherIndex) => (otherIndex === index ? nextAction : otherAction));
    setActions(form, nextActions);
  }

  async function finishEditing(): Promise<void> {
    if (await form.trigger(`actions.${index}`)) onClose('done');
  }

  return (
    <>
      <ActionFields
        action={action}
        precedingSteps={{ trigger, actions: actions.slice(0, index) }}
        getError={(field) => getError(`actions.${index}.${field}`)}
        onChange={replaceAction}
        roomIds={roomIds}
        onChangeRooms={(nextRoomIds) => form.setValue('roomIds', nextRoomIds, { shouldDirty: true })}
      />
      <Button label="Done" onPress={finishEditing} />
      <View style={styles.secondaryButtons}>
        {index > 0 && <TextButton label="Move up" icon={ArrowUp} onPress={() => onClose('moveUp')} />}
        {index < actions.length - 1 && (
          <TextButton label="Move down" icon={ArrowDown} onPress={() => onClose('moveDown')} />
        )}
        <TextButton label="Remove" icon={Trash} color="danger" onPress={() => onClose('remove')} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  secondaryButtons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', columnGap: spacing.sm },
});
