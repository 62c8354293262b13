import { router } from 'expo-router';
import Hash from 'lucide-react-native/icons/hash';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { showActionSheet } from '../../../ui/action-sheet';

export function showCreateMenu(): Promise<void> {
  return showActionSheet({
    groups: [
      [
        {
          label: 'New room',
          description: 'Channel, private group or cross-team',
          icon: Hash,
          onPress: () => router.navigate('/rooms/new'),
        },
        {
          label: 'New direct message',
          description: 'With one person or a small group',
          icon: MessageCircle,
          onPress: () => router.navigate('/rooms/new-direct'),
        },
      ],
    ],
  });
}
