import { useMutation, useQueryClient } from '@tanstack/react-query';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { addRoomMembers } from '../../../api/rooms/room-requests';
import { getRoomPermissions } from '../../../components/room-permissions';
import { showErrorToast } from '../../../components/show-error-toast';
import { formatNames } from '../../../lib/format-names';
import { floatingShadow, spacing } from '../../../theme/metrics';
import { maxFontScales } from '../../../theme/typography';
import type { Message } from '../../../types/messages';
import type { Room } from '../../../types/rooms';
import { useAnnouncement } from '../../../ui/announce';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { IconButton } from '../../../ui/icon-button';
import { Text } from '../../../ui/text';
import { useInviteOffer } from './use-invite-offer';

function describeOffer(room: Room, canAddMembers: boolean): string {
  if (room.type === 'direct') return "They can't see this conversation.";
  if (!canAddMembers) return 'Only an owner can invite them.';
  return room.type === 'channel' ? "They weren't notified." : "If invited, they'll see its history.";
}

/** Offers to add the people whom the user has just mentioned and who are not in the room. */
export function InviteOffer({ room, messages }: { room: Room; messages: Message[] }): ReactNode {
  const queryClient = useQueryClient();
  const { invitees, dismissOffer } = useInviteOffer(room, messages);
  const inviteMutation = useMutation({
    mutationFn: () =>
      addRoomMembers(
        queryClient,
        room.id,
        invitees.map((user) => user.id),
      ),
    onError: showErrorToast,
  });
  const names = formatNames(invitees.map((user) => user.displayName));
  const title = `${names} ${invitees.length === 1 ? "isn't" : "aren't"} in this room`;
  useAnnouncement(invitees.length > 0 ? title : undefined);
  if (invitees.length === 0) return null;

  const { canAddMembers } = getRoomPermissions(room);
  return (
    <Card style={styles.card}>
      <View style={styles.labels}>
        <Text variant="label" numberOfLines={3} maxFontSizeMultiplier={maxFontScales.compact}>
          {title}
        </Text>
        <Text variant="caption" color="textTertiary" maxFontSizeMultiplier={maxFontScales.compact}>
          {describeOffer(room, canAddMembers)}
        </Text>
      </View>
      {canAddMembers && (
        <Button
          label="Invite"
          variant="tonal"
          size="small"
          loading={inviteMutation.isPending}
          onPress={inviteMutation.mutate}
        />
      )}
      <IconButton icon={X} iconSize={18} color="textTertiary" label="Don't invite" onPress={dismissOffer} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.xl,
    paddingRight: spacing.xs,
    boxShadow: floatingShadow,
  },
  labels: { flex: 1, paddingRight: spacing.sm },
});
