import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { canWriteInRoom } from '../../../components/room-permissions';
import { useFormSubmission } from '../../../components/use-form-submission';
import { useRoomTitle } from '../../../components/use-room-title';
import { useRoom } from '../../../sync/rooms/use-rooms';
import { maxFontScales } from '../../../theme/typography';
import type { TaskFields, TaskList } from '../../../types/tasks';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Header } from '../../../ui/header';
import { FormScreen } from '../../../ui/screen';
import { useUnsavedChangesGuard } from '../../../ui/use-unsaved-changes-guard';
import { openList } from '../selected-list';
import { taskFormSchema } from '../task-schemas';
import { TaskStatusBanner } from '../task-status-banner';
import { getChangedFields } from './get-changed-fields';
import { LinkedMessage } from './linked-message';
import { TaskPropertyRows } from './task-property-rows';
import { TaskTextFields } from './task-text-fields';

interface TaskFormProps {
  list: TaskList;
  /** When these change, every field that the user has not touched follows. */
  savedFields: TaskFields;
  sourceMessageId: string | null;
  isNew: boolean;
  /** Receives only the fields that differ from `savedFields`. */
  onSave: (changes: Partial<TaskFields>) => Promise<unknown>;
  onDelete?: (leaveScreen: () => void) => void;
}

export function TaskForm({ list, savedFields, sourceMessageId, isNew, onSave, onDelete }: TaskFormProps): ReactNode {
  const { data: room } = useRoom(list.roomId);
  const roomTitle = useRoomTitle(room);
  const canWrite = canWriteInRoom(room);

  const form = useForm({
    resolver: zodResolver(taskFormSchema),
    values: savedFields,
    resetOptions: { keepDirtyValues: true },
  });
  const { leaveScreen } = useUnsavedChangesGuard(Object.keys(form.formState.dirtyFields).length > 0);
  const { submitForm, isSubmitting, errorMessage } = useFormSubmission(form, {
    async onSubmit(fields) {
      await onSave(getChangedFields(savedFields, fields));
      leaveScreen();
    },
  });

  const header = (
    <>
      <Header
        leading="close"
        title={isNew ? 'New task' : 'Task'}
        subtitle={`${roomTitle} · ${list.name}`}
        titleAction={isNew ? undefined : { label: 'Open list', onPress: () => openList(list) }}
        actions={
          canWrite && onDelete ? [{ icon: Trash, label: 'Delete task', onPress: () => onDelete(leaveScreen) }] : []
        }
      />
      <TaskStatusBanner room={room} />
    </>
  );
  const footer = canWrite && (
    <>
      {errorMessage ? (
        <Banner tone="danger" message={errorMessage} maxFontSizeMultiplier={maxFontScales.compact} />
      ) : null}
      <Button label="Save" loading={isSubmitting} onPress={submitForm} />
    </>
  );

  return (
    <FormScreen header={header} footer={footer}>
      <TaskTextFields control={form.control} canWrite={canWrite} autoFocus={savedFields.title === ''} />
      <TaskPropertyRows control={form.control} list={list} canWrite={canWrite} />
      {sourceMessageId !== null && <LinkedMessage messageId={sourceMessageId} />}
    </FormScreen>
  );
}
