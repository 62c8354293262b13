import { createJpeg, createTestFolder, encodeMultipart, putAvatar, uploadTestFile } from '../../support/files.js';
import { createRoomCase } from '../room-case.js';
import type { RouteCase, RouteCases } from '../route-cases.js';

function createFileCase(body?: object): RouteCase {
  return {
    access: 'room',
    async createRequest({ owner, room }) {
      const file = await uploadTestFile(owner, room, { content: await createJpeg() });
      return { path: { id: file.id }, body };
    },
  };
}

function createFolderCase(body?: object): RouteCase {
  return {
    access: 'room',
    createRequest: async ({ owner, room }) => ({ path: { id: (await createTestFolder(owner, room)).id }, body }),
  };
}

export const cases: RouteCases = {
  uploadFile: { access: 'room', createRequest: ({ room }) => encodeMultipart({ roomId: room.id, name: 'notes.txt' }) },
  listFiles: createRoomCase(),
  getFile: createFileCase(),
  updateFile: createFileCase({ name: 'renamed.jpg', access: 'members' }),
  deleteFile: createFileCase(),
  listFileVersions: createFileCase(),
  downloadFile: createFileCase(),
  getFileThumbnail: createFileCase(),

  listFolders: createRoomCase(),
  createFolder: createRoomCase({ name: 'Brand' }),
  updateFolder: createFolderCase({ name: 'Research' }),
  deleteFolder: createFolderCase(),

  searchFiles: {
    access: 'filtered',
    async createRequest({ owner, room }) {
      await uploadTestFile(owner, room, { name: 'budget.txt' });
      return { query: { query: 'budget' } };
    },
  },

  setAvatar: { access: 'user', createRequest: async () => encodeMultipart({ content: await createJpeg() }) },
  deleteAvatar: { access: 'user' },
  getAvatar: {
    access: 'user',
    async createRequest({ member }) {
      await putAvatar(member, await createJpeg());
      return { path: { id: member.id } };
    },
  },
};
