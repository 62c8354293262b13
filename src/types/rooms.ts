import type { Schemas } from './api';

export type Room = Schemas['Room'];
export type RoomType = Room['type'];
/** A joined room, with the user's role, counts and read marker. */
export type RoomListEntry = Schemas['RoomListEntry'];
export type RoomMember = Schemas['RoomMember'];
export type RoomRole = RoomMember['role'];
export type Channel = Schemas['Channel'];
