import { sendTestMessage } from '../../support/messages.js';
import type { RouteCases } from '../route-cases.js';

export const cases: RouteCases = {
  searchMessages: {
    access: 'filtered',
    async createRequest({ owner, room }) {
      await sendTestMessage(owner, room, 'Quarterly budget');
      return { query: { query: 'budget' } };
    },
  },
};
