import { z } from 'zod';

type EventSchema<Type extends string, Data extends z.ZodType, Envelope extends z.ZodRawShape> = z.ZodObject<
  { type: z.ZodLiteral<Type>; data: Data } & Envelope
>;

/** An event in a room's log. Every member receives it, once, in `sequence` order. */
export function defineRoomEvent<Type extends string, Data extends z.ZodType>(
  type: Type,
  data: Data,
): EventSchema<Type, Data, { roomId: z.ZodUUID; sequence: z.ZodInt }> {
  return z.object({ type: z.literal(type), roomId: z.uuid(), sequence: z.int(), data });
}

/** An event that skips the log. It travels in a NOTIFY payload of under 8,000 bytes, so `data` holds ids, not content. */
export function defineTransientEvent<Type extends string, Data extends z.ZodType>(
  type: Type,
  data: Data,
): EventSchema<Type, Data, Record<never, never>> {
  return z.object({ type: z.literal(type), data });
}

/** A transient event that concerns one room. */
export function defineTransientRoomEvent<Type extends string, Data extends z.ZodType>(
  type: Type,
  data: Data,
): EventSchema<Type, Data, { roomId: z.ZodUUID }> {
  return z.object({ type: z.literal(type), roomId: z.uuid(), data });
}

export const connectionEventSchemas = [
  defineTransientEvent('connection.ready', z.object({ serverTime: z.iso.datetime() })),
  defineTransientEvent('heartbeat', z.object({})),
  // The socket's own user gained or lost a room. Deleting a room also causes `room.left`.
  defineTransientRoomEvent('room.joined', z.object({})),
  defineTransientRoomEvent('room.left', z.object({})),
] as const;
