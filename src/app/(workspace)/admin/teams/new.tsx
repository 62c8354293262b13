export { NewTeamScreen as default } from '../../../../features/admin/teams/team-screen';
