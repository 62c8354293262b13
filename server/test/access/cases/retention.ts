import type { RouteCases } from '../route-cases.js';

export const cases: RouteCases = {
  getRetentionStatus: { access: 'admin' },
  startRetentionRun: { access: 'admin' },
  previewDefaultRetention: {
    access: 'admin',
    createRequest: () => ({ query: { roomType: 'group', retentionDays: '30' } }),
  },
  previewRoomRetention: {
    access: 'room',
    createRequest: ({ room }) => ({ path: { id: room.id }, query: { retentionDays: '30' } }),
  },
};
