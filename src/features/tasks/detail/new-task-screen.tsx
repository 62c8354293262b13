import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useMessage } from '../../../sync/messages/use-messages';
import type { Message } from '../../../types/messages';
import { createTaskFields } from '../create-task-fields';
import { useSelectedList } from '../selected-list';
import { addTask } from '../task-actions';
import type { NewTaskParams } from '../task-routes';
import { TaskForm } from './task-form';
import { TaskFormLoader } from './task-form-loader';

const TITLE = 'New task';

export function NewTaskScreen(): ReactNode {
  const { messageId, ...params } = useLocalSearchParams<NewTaskParams>();
  return messageId ? <MessageTaskForm messageId={messageId} /> : <NewTaskForm {...params} />;
}

function MessageTaskForm({ messageId }: { messageId: string }): ReactNode {
  return (
    <TaskFormLoader title={TITLE} query={useMessage(messageId)} notFoundTitle="This message no longer exists">
      {(message) => <NewTaskForm roomId={message.roomId} message={message} />}
    </TaskFormLoader>
  );
}

function NewTaskForm({ roomId, stage, message }: NewTaskParams & { message?: Message }): ReactNode {
  const sourceMessageId = message?.id ?? null;
  return (
    <TaskFormLoader title={TITLE} query={useSelectedList(roomId)} notFoundTitle="This room was deleted">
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
    </TaskFormLoader>
  );
}
