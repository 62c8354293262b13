export { AdminConsoleScreen as default } from '../../../features/admin/admin-console-screen';
