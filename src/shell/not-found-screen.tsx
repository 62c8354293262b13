import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';

import { EmptyState } from '../ui/empty-state';
import { ScrollScreen } from '../ui/screen';

export function NotFoundScreen(): ReactNode {
  return (
    <ScrollScreen>
      <EmptyState
        icon={Unlink}
        title="This link doesn't open anything"
        description="It may be incomplete, or made for a newer version of Roomstead."
        action={{ label: 'Go to your rooms', onPress: () => router.dismissTo('/') }}
      />
    </ScrollScreen>
  );
}
