import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Bot from 'lucide-react-native/icons/bot';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import Compass from 'lucide-react-native/icons/compass';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Plug from 'lucide-react-native/icons/plug';
import Search from 'lucide-react-native/icons/search';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ComponentType } from 'react';

import { ActivityBadge } from '../../features/notifications/activity-badge';
import { OpenTaskCount } from '../../features/tasks/my-tasks/open-task-count';
import { UnreadMessagesBadge } from './unread-messages-badge';

export interface DrawerItem {
  label: string;
  icon: LucideIcon;
  href: string;
  Badge?: ComponentType;
}

export const MEMBER_DRAWER_ITEMS: DrawerItem[] = [
  { label: 'Rooms', icon: MessagesSquare, href: '/', Badge: UnreadMessagesBadge },
  { label: 'Activity', icon: Bell, href: '/activity', Badge: ActivityBadge },
  { label: 'My tasks', icon: CircleCheckBig, href: '/my-tasks', Badge: OpenTaskCount },
  { label: 'Saved', icon: Bookmark, href: '/saved' },
  { label: 'Search', icon: Search, href: '/search' },
  { label: 'Browse channels', icon: Compass, href: '/channels' },
];

export const ADMIN_DRAWER_ITEMS: DrawerItem[] = [
  { label: 'Admin Console', icon: Settings2, href: '/admin' },
  { label: 'Bots', icon: Bot, href: '/bots' },
  { label: 'Integrations', icon: Plug, href: '/integrations' },
];
