import type { Schemas } from './api';

export type Room = Schemas['Room'];
export type RoomType = Room['type'];
export type JoinedRoom = Room & Pick<RoomListEntry, 'role' | 'muted'>;
/** A joined room with the user's counts, read marker and the last message. */
export type RoomListEntry = Schemas['RoomListEntry'];
export type RoomMember = Schemas['RoomMember'];
export type RoomRole = RoomMember['role'];
export type Channel = Schemas['Channel'];
