export { InvitationsScreen as default } from '../../../features/admin/invitations/invitations-screen';
