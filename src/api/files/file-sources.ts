import { useMemo } from 'react';

import { useSessionStore } from '../../store/session-store';
import type { RemoteSource } from '../../types/files';
import type { Session } from '../../types/session';
import type { User } from '../../types/users';

export function createRemoteSource(
  { serverUrl, token }: Pick<Session, 'serverUrl' | 'token'>,
  path: string,
): RemoteSource {
  return { uri: `${serverUrl}${path}`, headers: { Authorization: `Bearer ${token}` } };
}

/** Memoized, because expo-image fetches again for each new source object. */
export function useRemoteSource(path: string | undefined): RemoteSource | undefined {
  const serverUrl = useSessionStore((state) => state.session?.serverUrl);
  const token = useSessionStore((state) => state.session?.token);
  return useMemo(
    () => (serverUrl && token && path ? createRemoteSource({ serverUrl, token }, path) : undefined),
    [serverUrl, token, path],
  );
}

// expo-image caches by URL, so each path names the version of its content.

export function getDownloadPath(fileId: string, version: number): string {
  return `/files/${fileId}/download?version=${version}`;
}

export function getThumbnailPath(fileId: string, version: number): string {
  return `/files/${fileId}/thumbnail?version=${version}`;
}

export function getAvatarPath(user: User | undefined): string | undefined {
  return user?.avatarFileId ? `/users/${user.id}/avatar?version=${user.avatarFileId}` : undefined;
}
