import { addTypingUser, removeTypingUser } from '../../store/typing-store';
import type { EventHandlers } from '../realtime/event-handler';

export const typingEventHandlers: EventHandlers = {
  'typing.started': ({ roomId, data }, { userId }) => {
    if (data.userId !== userId) addTypingUser({ ...data, roomId });
  },
  'message.created': ({ data }) => removeTypingUser(data.senderId),
};
