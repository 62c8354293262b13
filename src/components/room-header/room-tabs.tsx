import { router } from 'expo-router';
import Folder from 'lucide-react-native/icons/folder';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/metrics';
import { SegmentedControl } from '../../ui/segmented-control';

/** Every value but `chat` is also a route under `rooms/[roomId]/`. */
const ROOM_TABS = [
  { value: 'chat', label: 'Chat', icon: MessageCircle },
  { value: 'lists', label: 'Lists', icon: SquareKanban },
  { value: 'files', label: 'Files', icon: Folder },
] as const;

export type RoomTab = (typeof ROOM_TABS)[number]['value'];

/** A tab replaces the current screen, so that Back leaves the room from any of them. */
export function RoomTabs({ roomId, tab }: { roomId: string; tab: RoomTab }): ReactNode {
  function openTab(nextTab: RoomTab): void {
    const path = nextTab === 'chat' ? `/rooms/${roomId}` : `/rooms/${roomId}/${nextTab}`;
    router.replace(`${path}?transition=fade`);
  }

  return <SegmentedControl segments={ROOM_TABS} value={tab} onChange={openTab} style={styles.tabs} />;
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.page, marginVertical: spacing.xs },
});
