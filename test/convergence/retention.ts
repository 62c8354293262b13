import { randomUUID } from 'node:crypto';

import { runRetention, sendOldMessages } from '../fixtures/retention';
import type { ConvergenceDomain } from './simulation';

const OLD_TEXT_PREFIX = 'old-message';

export const retentionDomain: ConvergenceDomain = {
  actions: {
    receiveOldMessage: ({ teammate, rooms, pickOne }) =>
      sendOldMessages(teammate, pickOne(rooms), [`${OLD_TEXT_PREFIX} ${randomUUID()}`]),

    async expireMessages({ app, teammate, rooms, assertions, pickOne }) {
      const room = pickOne(rooms);
      const text = `${OLD_TEXT_PREFIX} ${randomUUID()}`;
      await sendOldMessages(teammate, room, [text]);
      await teammate.api.patch(`/rooms/${room.id}`, { retentionDays: 1 });
      await runRetention(teammate.server);

      assertions.push(async () => expect(JSON.stringify(app.queryClient.getQueriesData({}))).not.toContain(text));
    },
  },
};
