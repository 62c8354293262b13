import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FormLoader } from '../../../components/form-loader';
import { useMessage } from '../../../sync/messages/use-messages';
import type { Message } from '../../../types/messages';
import { createTaskFields } from '../create-task-fields';
import { useSelectedList } from '../selected-list';
import { addTask } from '../task-actions';
import type { NewTaskParams } from '../task-routes';
import { TaskForm } from './task-form';

const TITLE = 'New task';

export function NewTaskScreen(): ReactNode {
  const { messageId, ...params } = useLocalSearchParams<NewTaskParams>();
  return messageId ? <MessageTaskForm messageId={messageId} /> : <NewTaskForm {...params} />;
}

function MessageTaskForm({ messageId }: { messageId: string }): ReactNode {
  return (
    <FormLoader title={TITLE} query={useMessage(messageId)}>
      {(message) => <NewTaskForm roomId={message.roomId} message={message} />}
    </FormLoader>
  );
}

function NewTaskForm({ roomId, stage, message }: NewTaskParams & { message?: Message }): ReactNode {
  const sourceMessageId = message?.id ?? null;
  return (
    <FormLoader title={TITLE} query={useSelectedList(roomId)}>
      {(list) => {
        const initialFields = { ...createTaskFields(list, message?.plainText), ...(stage && { stage }) };
        return (
          <TaskForm
            isNew
            list={list}
            savedFields={initialFields}
            sourceMessageId={sourceMessageId}
            onSave={(changes) => addTask(list, { ...initialFields, ...changes }, sourceMessageId)}
          />
        );
      }}
    </FormLoader>
  );
}
