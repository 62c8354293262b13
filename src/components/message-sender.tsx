import Bot from 'lucide-react-native/icons/bot';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { useUser } from '../api/users/user-queries';
import type { Message } from '../types/messages';
import { Badge } from '../ui/badge';
import { IconTile } from '../ui/icon-tile';
import { UserAvatar } from './user-avatar';

type Sender = Pick<Message, 'senderKind' | 'senderId' | 'senderName'>;

const AUTOMATED_SENDERS = {
  agent: { label: 'Agent', icon: Sparkles, tone: 'agent' },
  bot: { label: 'Bot', icon: Bot, tone: 'info' },
} as const;

export function isAutomatedSender(senderKind: Sender['senderKind']): senderKind is keyof typeof AUTOMATED_SENDERS {
  return senderKind in AUTOMATED_SENDERS;
}

export function useSenderName({ senderId, senderName }: Sender): string {
  const user = useUser(senderId);
  return senderName ?? user?.displayName ?? 'Someone';
}

export function SenderAvatar({ sender: { senderKind, senderId }, size }: { sender: Sender; size: number }): ReactNode {
  if (!isAutomatedSender(senderKind)) return <UserAvatar userId={senderId} size={size} />;
  const { icon, tone } = AUTOMATED_SENDERS[senderKind];
  return <IconTile icon={icon} tone={tone} size={size} />;
}

/** Labels an agent or a bot, so that its name cannot pass for a person's. */
export function SenderBadge({ sender: { senderKind } }: { sender: Sender }): ReactNode {
  if (!isAutomatedSender(senderKind)) return null;
  const { label, tone } = AUTOMATED_SENDERS[senderKind];
  return <Badge label={label} tone={tone} />;
}
