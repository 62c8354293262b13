import type { Schemas } from './api';

/** Named `RoomFile` because `File` is a global. */
export type RoomFile = Schemas['File'];
/** A `RoomFile`, or the name of one that the user may not open. */
export type FileEntry = Schemas['FileEntry'];
export type FileAccess = Schemas['FileAccess'];
export type FilePurpose = Schemas['FilePurpose'];
export type FileSearchResult = Schemas['FileSearchResult'];
export type FileVersion = Schemas['FileVersion'];
export type Folder = Schemas['Folder'];
export type FolderList = Schemas['FolderList'];
export type ImageSize = NonNullable<RoomFile['imageSize']>;

/** A file on the device, as a picker returns it. */
export interface LocalFile {
  uri: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

/** A URL on the server, with the headers that authorize it. */
export interface RemoteSource {
  uri: string;
  headers: Record<string, string>;
}
