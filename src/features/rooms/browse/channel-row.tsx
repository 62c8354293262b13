import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { joinChannel } from '../../../api/rooms/room-requests';
import { RoomIcon } from '../../../components/room-icon';
import { showErrorToast } from '../../../components/show-error-toast';
import { formatCount } from '../../../lib/format-count';
import type { Channel } from '../../../types/rooms';
import { Badge } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { ListRow } from '../../../ui/list-row';

export function ChannelRow({ channel }: { channel: Channel }): ReactNode {
  const queryClient = useQueryClient();
  const joinMutation = useMutation({
    mutationFn: (roomId: string) => joinChannel(queryClient, roomId),
    onError: showErrorToast,
  });

  return (
    <ListRow
      title={channel.name ?? ''}
      subtitle={[formatCount(channel.memberCount, 'member'), channel.topic].filter(Boolean).join(' · ')}
      leading={<RoomIcon room={channel} />}
      trailing={channel.isMember && <Badge label="Joined" icon={Check} />}
      control={
        !channel.isMember && (
          <Button
            label="Join"
            aria-label={`Join ${channel.name}`}
            variant="tonal"
            size="small"
            // The list recycles rows, so the pending request may be another channel's.
            loading={joinMutation.isPending && joinMutation.variables === channel.id}
            onPress={() => joinMutation.mutate(channel.id)}
          />
        )
      }
      onPress={() => router.navigate(`/rooms/${channel.id}`)}
    />
  );
}
