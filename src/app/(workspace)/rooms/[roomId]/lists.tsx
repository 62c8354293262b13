export { ListsScreen as default } from '../../../../features/tasks/lists/lists-screen';
