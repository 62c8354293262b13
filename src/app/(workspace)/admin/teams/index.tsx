export { TeamsScreen as default } from '../../../../features/admin/teams/teams-screen';
