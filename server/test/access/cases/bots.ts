import { createTestBot, ECHO_BOT, fetchApprovals } from '../../support/bots.js';
import { runDueJobs } from '../../support/jobs.js';
import { sendTestMessage } from '../../support/messages.js';
import { createRoomCase } from '../room-case.js';
import type { RouteCase, RouteCases } from '../route-cases.js';

function createBotCase(body?: object): RouteCase {
  return {
    access: 'admin',
    createRequest: async ({ owner }) => ({ path: { id: (await createTestBot(owner, [])).id }, body }),
  };
}

const roomBotCase: RouteCase = {
  access: 'room',
  createRequest: async ({ owner, room }) => ({ path: { id: room.id, botId: (await createTestBot(owner, [room])).id } }),
};

function createApprovalCase(body?: object): RouteCase {
  return {
    access: 'room',
    async createRequest({ server, owner, member, room }) {
      await createTestBot(owner, [room], {
        actions: [{ kind: 'requestApproval', text: 'OK?', approverIds: [owner.id] }],
      });
      await sendTestMessage(member, room, '/echo Monitor');
      await runDueJobs(server);
      const [approval] = await fetchApprovals(owner, room);
      return { path: { id: approval.id }, body };
    },
  };
}

export const cases: RouteCases = {
  listBots: { access: 'admin' },
  createBot: { access: 'admin', createRequest: () => ({ body: ECHO_BOT }) },
  simulateBotRun: { access: 'admin', createRequest: () => ({ body: ECHO_BOT }) },
  previewBotTrigger: { access: 'admin', createRequest: () => ({ body: { trigger: ECHO_BOT.trigger } }) },
  getBot: createBotCase(),
  updateBot: createBotCase({ status: 'paused' }),
  deleteBot: createBotCase(),
  listBotRuns: createBotCase(),

  listRoomBots: createRoomCase(),
  addRoomBot: roomBotCase,
  removeRoomBot: roomBotCase,

  listApprovals: createRoomCase(),
  getApproval: createApprovalCase(),
  decideApproval: createApprovalCase({ state: 'approved' }),
};
