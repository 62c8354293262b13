import type { ReactNode } from 'react';

import { SettingsHeader } from '../../components/settings-header';
import { ScrollScreen } from '../../ui/screen';
import { AccountSection } from './account-section';
import { AppearanceSection } from './appearance-section';
import { NotificationsSection } from './notifications/notifications-section';
import { ProfileHeading } from './profile-heading';
import { SignOutSection } from './sign-out-section';

export function ProfileScreen(): ReactNode {
  return (
    <ScrollScreen header={<SettingsHeader title="Profile" />}>
      <ProfileHeading />
      <AccountSection />
      <NotificationsSection />
      <AppearanceSection />
      <SignOutSection />
    </ScrollScreen>
  );
}
