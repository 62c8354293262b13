import { isUniqueViolation } from '../../db/errors.js';
import { CHANNEL_NAME_INDEX, type RoomRow, type RoomType } from '../../db/schema/rooms.js';
import { ConflictError, ValidationError } from '../../lib/errors.js';
import { foldCase } from '../../lib/text.js';

/** The app shows a `#` before a channel's name, so one that the user typed is dropped. */
export function createRoomNameColumns(type: RoomType, typedName = ''): Pick<RoomRow, 'name' | 'normalizedChannelName'> {
  const name = type === 'channel' ? typedName.replace(/^[# ]+/, '') : typedName;
  if (!name) throw new ValidationError('name', 'room_name_required', `name is required when type is "${type}"`);
  return { name, normalizedChannelName: type === 'channel' ? foldCase(name) : null };
}

export function rethrowChannelNameConflict(error: unknown): never {
  if (!isUniqueViolation(error, CHANNEL_NAME_INDEX)) throw error;
  throw new ConflictError('channel_name_taken', 'name matches an existing channel, ignoring case');
}
