export { InviteScreen as default } from '../../../features/admin/invitations/invite-screen';
