export { NewTaskScreen as default } from '../../../features/tasks/detail/new-task-screen';
