import { useMutation } from '@tanstack/react-query';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { canWriteInRoom } from '../../components/room-permissions';
import { showErrorToast } from '../../components/show-error-toast';
import { useRoom } from '../../sync/rooms/use-rooms';
import type { Message } from '../../types/messages';
import { Button } from '../../ui/button';
import { IconButtonGroup } from '../../ui/icon-button';
import { useIsNarrow } from '../../ui/use-is-narrow';
import { useAskAgent } from './use-ask-agent';

export function SummariseButton({ threadParent: { id, roomId } }: { threadParent: Message }): ReactNode {
  const room = useRoom(roomId).data;
  const isNarrow = useIsNarrow();
  const askAgent = useAskAgent({ roomId, threadParentId: id });
  const { mutate, isPending } = useMutation({ mutationFn: () => askAgent('', 'summarise'), onError: showErrorToast });
  if (!canWriteInRoom(room)) return null;

  const buttonProps = { icon: Sparkles, label: 'Summarise', onPress: () => mutate() };
  // The label would leave no room for the header's title.
  if (isNarrow) return <IconButtonGroup actions={[{ ...buttonProps, color: 'agent', disabled: isPending }]} />;
  return <Button variant="agent" size="small" loading={isPending} {...buttonProps} />;
}
