export { MyTasksScreen as default } from '../../../features/tasks/my-tasks/my-tasks-screen';
