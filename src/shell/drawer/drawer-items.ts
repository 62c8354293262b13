import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Compass from 'lucide-react-native/icons/compass';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ComponentType } from 'react';

import { UnreadMessagesBadge } from './unread-messages-badge';

export interface DrawerItem {
  label: string;
  icon: LucideIcon;
  href: string;
  Badge?: ComponentType;
}

export const MEMBER_DRAWER_ITEMS: DrawerItem[] = [
  { label: 'Rooms', icon: MessagesSquare, href: '/', Badge: UnreadMessagesBadge },
  { label: 'Saved', icon: Bookmark, href: '/saved' },
  { label: 'Browse channels', icon: Compass, href: '/channels' },
];

export const ADMIN_DRAWER_ITEMS: DrawerItem[] = [{ label: 'Admin Console', icon: Settings2, href: '/admin' }];
