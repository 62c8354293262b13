import { createContext, use } from 'react';

import type { Message } from '../../types/messages';

/** Text that the composer shows in place of the draft until it is saved or cancelled. */
export interface EditTarget {
  text: string;
  saveText: (text: string) => Promise<void>;
}

export interface ConversationAccess {
  isMember: boolean;
  /** The user is a member and the room is not archived. */
  canWrite: boolean;
  /** The user may delete other people's messages. */
  canModerate: boolean;
}

interface ConversationContextValue extends ConversationAccess {
  isThread: boolean;
  startEditing: (target: EditTarget) => void;
  markUnread: (message: Message) => Promise<void>;
}

export const ConversationContext = createContext<ConversationContextValue | null>(null);

/** Returns what a message needs of the room or thread that shows it. */
export function useConversation(): ConversationContextValue {
  const conversation = use(ConversationContext);
  if (!conversation) throw new Error('useConversation was called outside ConversationContext');
  return conversation;
}
