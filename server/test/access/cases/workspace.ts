import type { RouteCases, RouteFixture } from '../route-cases.js';

async function createTeamPath({ owner }: RouteFixture) {
  return { id: (await owner.post('/teams', { name: 'Design' })).json().id };
}

export const cases: RouteCases = {
  getHealth: { access: 'public' },
  getReadiness: { access: 'public' },
  getWorkspace: { access: 'user' },
  updateWorkspace: { access: 'admin', createRequest: () => ({ body: { name: 'Fernhill Studio' } }) },
  listAuditEvents: { access: 'admin' },

  getCurrentUser: { access: 'user' },
  updateProfile: { access: 'user', createRequest: () => ({ body: { displayName: 'Kit' } }) },
  listUsers: { access: 'user' },
  updateUser: {
    access: 'admin',
    createRequest: ({ member }) => ({ path: { id: member.id }, body: { role: 'admin' } }),
  },
  revokeUserSessions: { access: 'admin', createRequest: ({ member }) => ({ path: { id: member.id } }) },

  listTeams: { access: 'user' },
  createTeam: { access: 'admin', createRequest: () => ({ body: { name: 'Design' } }) },
  updateTeam: {
    access: 'admin',
    createRequest: async (fixture) => ({ path: await createTeamPath(fixture), body: { name: 'Brand' } }),
  },
  deleteTeam: { access: 'admin', createRequest: async (fixture) => ({ path: await createTeamPath(fixture) }) },
};
