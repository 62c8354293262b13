import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';

import { NotificationPermissionBanner } from '../../../components/notification-permission';
import { QueryState } from '../../../components/query-state';
import { SettingsHeader } from '../../../components/settings-header';
import { ListSection } from '../../../ui/list-section';
import { ScrollScreen } from '../../../ui/screen';
import { SelectableRow } from '../../../ui/selectable-row';
import { SwitchRow } from '../../../ui/switch';
import { NOTIFICATION_LEVELS } from './notification-levels';
import { QuietHoursSection } from './quiet-hours-section';
import { useNotificationPreferences } from './use-notification-preferences';

export function NotificationSettingsScreen(): ReactNode {
  const { query, savePreferences } = useNotificationPreferences();
  return (
    <ScrollScreen header={<SettingsHeader title="Notifications" />}>
      <NotificationPermissionBanner />
      <QueryState query={query}>
        {({ level, quietHours, mailEnabled, isMailAvailable }) => (
          <>
            <ListSection
              title="Notify me about"
              footer="While the app is closed, your phone decides how often it checks for new messages."
            >
              {NOTIFICATION_LEVELS.map(({ value, label, description, ...rowProps }) => (
                <SelectableRow
                  key={value}
                  title={label}
                  subtitle={description}
                  selected={value === level}
                  onPress={() => savePreferences({ level: value })}
                  {...rowProps}
                />
              ))}
            </ListSection>
            <QuietHoursSection quietHours={quietHours} onChange={(value) => savePreferences({ quietHours: value })} />
            {isMailAvailable && (
              <ListSection footer="Sent when something addressed to you is still unread after 10 minutes.">
                <SwitchRow
                  icon={Mail}
                  tone="warning"
                  title="Email me what I miss"
                  value={mailEnabled}
                  onValueChange={(value) => savePreferences({ mailEnabled: value })}
                />
              </ListSection>
            )}
          </>
        )}
      </QueryState>
    </ScrollScreen>
  );
}
