import type { Schemas } from './api';

export type RealtimeEvent = Schemas['RealtimeEvent'];
export type EventType = RealtimeEvent['type'];
export type EventOfType<Type extends EventType> = RealtimeEvent & { type: Type };
