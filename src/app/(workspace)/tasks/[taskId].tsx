export { TaskScreen as default } from '../../../features/tasks/detail/task-screen';
