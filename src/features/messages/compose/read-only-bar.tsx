import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { joinChannel, updateRoom } from '../../../api/rooms/room-requests';
import { getRoomPermissions } from '../../../components/room-permissions';
import { showErrorToast } from '../../../components/show-error-toast';
import { floatingShadow, spacing } from '../../../theme/metrics';
import { maxFontScales } from '../../../theme/typography';
import type { Room } from '../../../types/rooms';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Text } from '../../../ui/text';

/** Replaces the composer in an archived room, and in a channel that the user has not joined. */
export function ReadOnlyBar({ room }: { room: Room }): ReactNode {
  const queryClient = useQueryClient();
  const joinMutation = useMutation({ mutationFn: () => joinChannel(queryClient, room.id), onError: showErrorToast });
  const restoreMutation = useMutation({
    mutationFn: () => updateRoom(queryClient, room.id, { archived: false }),
    onError: showErrorToast,
  });

  return (
    <Card style={styles.bar}>
      <Text variant="subhead" color="textSecondary" align="center" maxFontSizeMultiplier={maxFontScales.compact}>
        {room.archived
          ? 'This room is archived. You can still read it.'
          : "You're previewing this channel. Join to write."}
      </Text>
      {!room.archived && (
        <Button label="Join channel" size="small" loading={joinMutation.isPending} onPress={joinMutation.mutate} />
      )}
      {room.archived && getRoomPermissions(room).canManage && (
        <Button
          label="Restore room"
          variant="tonal"
          size="small"
          loading={restoreMutation.isPending}
          onPress={restoreMutation.mutate}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.md, boxShadow: floatingShadow },
});
