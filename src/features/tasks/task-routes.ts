import { router } from 'expo-router';

export type NewTaskParams = {
  roomId: string;
  stage?: string;
  /** The message that the task is made from. */
  messageId?: string;
};

export function openTask(taskId: string): void {
  router.navigate(`/tasks/${taskId}`);
}

export function openNewTask(params: NewTaskParams): void {
  router.navigate({ pathname: '/tasks/new', params });
}

export function openStageEditor(roomId: string): void {
  router.navigate(`/rooms/${roomId}/stages`);
}
