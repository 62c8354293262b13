export { TeamScreen as default } from '../../../../features/admin/teams/team-screen';
