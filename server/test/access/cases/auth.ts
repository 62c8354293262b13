import { createInvitationFixture, PASSWORD, requestMagicLink } from '../../support/accounts.js';
import type { RouteCases, RouteFixture } from '../route-cases.js';

async function createInvitationIdRequest({ server }: RouteFixture) {
  const { invitation } = await createInvitationFixture(server);
  return { path: { id: invitation.id } };
}

async function createInvitationCodeRequest({ server }: RouteFixture) {
  const { invitation } = await createInvitationFixture(server);
  return { body: { code: invitation.code, displayName: 'Kit', password: PASSWORD } };
}

export const cases: RouteCases = {
  logIn: { access: 'public', createRequest: ({ owner }) => ({ body: { email: owner.email, password: PASSWORD } }) },
  requestMagicLink: { access: 'public', createRequest: ({ owner }) => ({ body: { email: owner.email } }) },
  verifyMagicCode: {
    access: 'public',
    async createRequest({ server, owner }) {
      const { code } = await requestMagicLink(server, owner.email);
      return { body: { email: owner.email, code } };
    },
  },
  previewInvitation: { access: 'public', createRequest: createInvitationCodeRequest },
  acceptInvitation: { access: 'public', createRequest: createInvitationCodeRequest },

  refreshSession: { access: 'user' },
  logOut: { access: 'user' },
  listSessions: { access: 'user' },
  revokeSession: { access: 'user', createRequest: ({ owner }) => ({ path: { id: owner.sessionId } }) },
  changePassword: {
    access: 'user',
    createRequest: () => ({ body: { currentPassword: PASSWORD, newPassword: PASSWORD } }),
  },

  listInvitations: { access: 'admin' },
  createInvitation: { access: 'admin', createRequest: () => ({ body: { email: 'kit@work.test' } }) },
  resendInvitation: { access: 'admin', createRequest: createInvitationIdRequest },
  revokeInvitation: { access: 'admin', createRequest: createInvitationIdRequest },
};
