import { router } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';

import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';
import { PushPreviewsRow } from './push-previews-row';
import { UploadLimitRow } from './upload-limit-row';

export function PrivacySection(): ReactNode {
  return (
    <ListSection title="Privacy">
      <PushPreviewsRow />
      <UploadLimitRow />
      <ListRow
        icon={ScrollText}
        tone="neutral"
        title="Audit log"
        chevron
        onPress={() => router.push('/admin/audit-log')}
      />
    </ListSection>
  );
}
