import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { getErrorStatus } from '../../../api/api-error';
import { getTriggerPreviewQuery } from '../../../api/bots/bot-queries';
import { getErrorMessage } from '../../../api/error-messages';
import type { BotTrigger } from '../../../types/bots';
import { Button } from '../../../ui/button';
import { IconTile } from '../../../ui/icon-tile';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { showOptionSheet } from '../../../ui/option-sheet';
import { showSheet } from '../../../ui/show-sheet';
import { TextField } from '../../../ui/text-field';
import { TRIGGER_KINDS } from '../definition/trigger-kinds';
import { triggerSchema, type BotFormApi } from './bot-form-schema';
import { useFormErrors } from './form-errors';
import { PatternFields } from './pattern-fields';
import { ScheduleFields } from './schedule-fields';

/** The sheet edits the form directly, so dismissing it loses nothing. */
export function showTriggerEditor(form: BotFormApi): Promise<void> {
  return showSheet<void>({ title: 'When', renderContent: (close) => <TriggerEditor form={form} onDone={close} /> });
}

function TriggerEditor({ form, onDone }: { form: BotFormApi; onDone: () => void }): ReactNode {
  const trigger = useWatch({ control: form.control, name: 'trigger' });
  const formError = useFormErrors(form)('trigger');
  const previewQuery = useQuery({
    ...getTriggerPreviewQuery(trigger),
    enabled: triggerSchema.safeParse(trigger).success,
    placeholderData: keepPreviousData,
  });
  const previewError = getErrorStatus(previewQuery.error) === 400 ? getErrorMessage(previewQuery.error) : undefined;
  const kind = TRIGGER_KINDS[trigger.kind];
  const fieldProps = { error: formError ?? previewError, onChange: setTrigger };

  function setTrigger(nextTrigger: BotTrigger): void {
    form.setValue('trigger', nextTrigger, { shouldDirty: true });
    // Whether an action's values exist depends on the trigger.
    form.clearErrors(['trigger', 'actions']);
  }

  async function pickKind(): Promise<void> {
    const options = Object.values(TRIGGER_KINDS).map((value) => {
      const { label, description, icon, tone } = value;
      return { value, label, description, leading: <IconTile icon={icon} tone={tone} /> };
    });
    const selectedKind = await showOptionSheet({ title: 'What starts this bot?', options, selectedValue: kind });
    if (selectedKind && selectedKind !== kind) setTrigger(selectedKind.createTrigger());
  }

  async function finishEditing(): Promise<void> {
    if ((await form.trigger('trigger')) && !previewError) onDone();
  }

  return (
    <>
      <ListSection>
        <ListRow
          leading={<IconTile icon={kind.icon} tone={kind.tone} />}
          title={kind.label}
          value="Change"
          chevron
          onPress={pickKind}
        />
      </ListSection>
      {trigger.kind === 'schedule' && (
        <ScheduleFields trigger={trigger} nextRunTimes={previewQuery.data?.nextRunTimes ?? []} {...fieldProps} />
      )}
      {trigger.kind === 'taskStageChanged' && (
        <TextField
          label="Only when it moves to"
          placeholder="Any stage"
          hint="A stage's name, such as Done."
          defaultValue={trigger.stage}
          error={fieldProps.error}
          onChangeText={(text) => setTrigger({ ...trigger, stage: text.trim() || undefined })}
        />
      )}
      {trigger.kind !== 'schedule' && trigger.kind !== 'taskStageChanged' && (
        <PatternFields key={trigger.kind} trigger={trigger} {...fieldProps} />
      )}
      <Button label="Done" onPress={finishEditing} />
    </>
  );
}
