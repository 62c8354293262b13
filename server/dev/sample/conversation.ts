import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../src/lib/clock.js';
import { addReaction } from '../../src/modules/messages/reactions.js';
import { advanceReadMarker } from '../../src/modules/messages/read-markers.js';
import type { Message, SendMessageInput } from '../../src/modules/messages/schemas.js';
import { sendMessage } from '../../src/modules/messages/send-message.js';
import { listRoomMembers } from '../../src/modules/rooms/read-rooms.js';
import type { Room } from '../../src/modules/rooms/schemas.js';
import type { User } from '../../src/modules/users/schemas.js';
import type { SampleContext } from './context.js';

const MESSAGE_INTERVAL_MS = 2 * MINUTE_MS;

/** Writes one room's sample history, advancing the clock after each message. */
export class SampleConversation {
  readonly #context: SampleContext;
  readonly #room: Room;
  readonly #seedTime: Date;

  constructor(context: SampleContext, room: Room, seedTime: Date) {
    this.#context = context;
    this.#room = room;
    this.#seedTime = seedTime;
  }

  setMinutesAgo(minuteCount: number): void {
    this.#context.clock.setTime(addMilliseconds(this.#seedTime, -minuteCount * MINUTE_MS));
  }

  /** `hour` and `minute` are local time, so that earlier days fall within working hours. */
  setDaysAgo(dayCount: number, hour: number, minute: number): void {
    const time = addMilliseconds(this.#seedTime, -dayCount * DAY_MS);
    time.setHours(hour, minute);
    this.#context.clock.setTime(time);
  }

  sendText(sender: User, text: string, threadParent?: Message): Promise<Message> {
    return this.#sendMessage(sender, { text, threadParentId: threadParent?.id });
  }

  sendFile(sender: User, text: string, file: { id: string }): Promise<Message> {
    return this.#sendMessage(sender, { text, attachmentIds: [file.id] });
  }

  async #sendMessage(sender: User, input: Omit<SendMessageInput, 'clientTempId'>): Promise<Message> {
    const feed = { roomId: this.#room.id, threadParentId: input.threadParentId };
    const { message } = await sendMessage(this.#context, sender, {
      ...feed,
      ...input,
      clientTempId: crypto.randomUUID(),
    });
    await advanceReadMarker(this.#context, sender, { ...feed, sequence: message.sequence });
    this.#context.clock.advanceTime(MESSAGE_INTERVAL_MS);
    return message;
  }

  async addReactions(message: Message, emoji: string, users: User[]): Promise<void> {
    for (const user of users) await addReaction(this.#context, user, { messageId: message.id, emoji });
  }

  async markReadForAllMembers(): Promise<void> {
    const { id: roomId, createdBy } = this.#room;
    const { items: members } = await listRoomMembers(this.#context, { id: createdBy }, roomId);
    for (const { userId } of members) {
      await advanceReadMarker(this.#context, { id: userId }, { roomId, sequence: Number.MAX_SAFE_INTEGER });
    }
  }
}
