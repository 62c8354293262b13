export { StagesScreen as default } from '../../../../features/tasks/stages/stages-screen';
