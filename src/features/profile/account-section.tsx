import { router } from 'expo-router';
import Code from 'lucide-react-native/icons/code';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserIcon from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';

import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';

export function AccountSection(): ReactNode {
  return (
    <ListSection title="Account">
      <ListRow
        icon={UserIcon}
        tone="primary"
        title="Name and username"
        chevron
        onPress={() => router.push('/profile/edit')}
      />
      <ListRow
        icon={KeyRound}
        tone="warning"
        title="Password"
        chevron
        onPress={() => router.push('/profile/password')}
      />
      <ListRow icon={Smartphone} tone="info" title="Devices" chevron onPress={() => router.push('/profile/devices')} />
      <ListRow icon={Code} tone="pink" title="Personal tokens" chevron onPress={() => router.push('/profile/tokens')} />
    </ListSection>
  );
}
