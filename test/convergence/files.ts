import { randomUUID } from 'node:crypto';

import { InfiniteQueryObserver, noop, QueryObserver, type QueryKey } from '@tanstack/react-query';

import { getAttachmentQuery, getFilesQuery, getFoldersQuery } from '../../src/api/files/file-queries';
import { createRoomKey } from '../../src/api/query-keys';
import type { FileEntry } from '../../src/types/files';
import { createFolder, listFiles, listFolders, uploadFile } from '../fixtures/files';
import type { ConvergenceDomain, Simulation } from './simulation';

/** Makes an action on a random top-level file. It does nothing in a room without one. */
function actOnFile(action: (file: FileEntry, simulation: Simulation) => unknown) {
  return async (simulation: Simulation) => {
    const files = await listFiles(simulation.teammate, simulation.pickOne(simulation.rooms));
    if (files.length > 0) await action(simulation.pickOne(files), simulation);
  };
}

/** A query that is off screen and invalidated is refetched before it is shown, so it may be out of date. */
function mustBeCurrent({ app }: Simulation, queryKey: QueryKey): boolean {
  const query = app.queryClient.getQueryCache().find({ queryKey });
  return query !== undefined && (query.isActive() || (query.state.data !== undefined && !query.state.isInvalidated));
}

async function assertLists(simulation: Simulation, room: { id: string }): Promise<void> {
  const { app, user } = simulation;
  const filesKey = getFilesQuery(room.id, {}).queryKey;
  const foldersKey = getFoldersQuery(room.id).queryKey;
  if (mustBeCurrent(simulation, filesKey))
    expect(app.queryClient.getQueryData(filesKey)?.pages[0]?.items).toEqual(await listFiles(user, room));
  if (mustBeCurrent(simulation, foldersKey))
    expect(app.queryClient.getQueryData(foldersKey)).toEqual(await listFolders(user, room));
}

async function assertAttachments(simulation: Simulation, room: { id: string }): Promise<void> {
  const { app, user } = simulation;
  const attachments = app.queryClient.getQueriesData({ queryKey: createRoomKey(room.id, 'attachment') });
  for (const [queryKey, attachment] of attachments.filter(([key]) => mustBeCurrent(simulation, key))) {
    const folderIds = [undefined, ...(await listFolders(user, room)).items.map(({ id }) => id)];
    const files = (await Promise.all(folderIds.map((folderId) => listFiles(user, room, folderId)))).flat();
    const file = files.find(({ id }) => id === queryKey.at(-1));
    expect(attachment).toEqual(file?.isLocked ? 'restricted' : (file ?? 'deleted'));
  }
}

export const filesDomain: ConvergenceDomain = {
  actions: {
    openFiles({ app: { queryClient }, rooms, subscriptions, pickOne }) {
      const { id } = pickOne(rooms);
      subscriptions.push(
        new InfiniteQueryObserver(queryClient, getFilesQuery(id, {})).subscribe(noop),
        new QueryObserver(queryClient, getFoldersQuery(id)).subscribe(noop),
      );
    },
    showAttachment: actOnFile(({ id, roomId }, { app, subscriptions }) =>
      subscriptions.push(new QueryObserver(app.queryClient, getAttachmentQuery(roomId, id)).subscribe(noop)),
    ),

    receiveUpload: ({ teammate, rooms, pickOne }) =>
      uploadFile(teammate, pickOne(rooms), pickOne(['plan.txt', 'notes.txt'])),
    receiveAccessChange: actOnFile(({ id, access }, { teammate }) =>
      teammate.api.patch(`/files/${id}`, { access: access === 'room' ? 'owners' : 'room' }),
    ),
    receiveFileMove: actOnFile(async ({ id, roomId }, { teammate }) => {
      const folder = await createFolder(teammate, { id: roomId }, randomUUID());
      await teammate.api.patch(`/files/${id}`, { folderId: folder.id });
    }),
    receiveFileDelete: actOnFile(({ id }, { teammate }) => teammate.api.delete(`/files/${id}`)),
  },
  async assertConverged(simulation, joinedRooms) {
    for (const room of joinedRooms) {
      await assertLists(simulation, room);
      await assertAttachments(simulation, room);
    }
  },
};
