import { useQueryClient } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { joinChannel } from '../../api/rooms/room-requests';
import { OfflineBanner } from '../../components/offline-banner';
import { canWriteInRoom } from '../../components/room-permissions';
import { runAction } from '../../components/run-action';
import { spacing } from '../../theme/metrics';
import { maxFontScales } from '../../theme/typography';
import type { Room } from '../../types/rooms';
import { Banner } from '../../ui/banner';

/** Goes below a task screen's header, and says why changes are not possible or will not be sent at once. */
export function TaskStatusBanner({ room }: { room?: Room }): ReactNode {
  const queryClient = useQueryClient();
  if (!room || canWriteInRoom(room)) return <OfflineBanner consequence="Changes will sync later." />;
  if (room.archived) {
    return (
      <Banner
        tone="neutral"
        icon={Archive}
        message="This room is archived"
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.banner}
      />
    );
  }
  return (
    <Banner
      tone="primary"
      icon={Eye}
      message="Join this channel to change its tasks"
      action={{ label: 'Join', onPress: () => runAction(() => joinChannel(queryClient, room.id)) }}
      maxFontSizeMultiplier={maxFontScales.compact}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.page, marginVertical: spacing.xs },
});
