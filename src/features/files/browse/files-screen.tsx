import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { getFoldersQuery } from '../../../api/files/file-queries';
import { OfflineBanner } from '../../../components/offline-banner';
import { QueryState } from '../../../components/query-state';
import { RoomHeader } from '../../../components/room-header/room-header';
import { useRoom } from '../../../sync/rooms/use-rooms';
import { CardListSkeleton } from '../../../ui/card-list';
import { Screen } from '../../../ui/screen';
import { FileBrowser } from './file-browser';

export function FilesScreen(): ReactNode {
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  const roomQuery = useRoom(roomId);
  const foldersQuery = useQuery(getFoldersQuery(roomId));

  return (
    <Screen header={<RoomHeader room={roomQuery.data} tab="files" />}>
      <OfflineBanner consequence="Uploads need a connection." />
      <QueryState query={roomQuery} skeleton={<CardListSkeleton />} notFoundTitle="This room was deleted">
        {(room) => (
          <QueryState query={foldersQuery} skeleton={<CardListSkeleton />}>
            {(folderList) => <FileBrowser room={room} folderList={folderList} />}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}
