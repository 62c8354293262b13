import ServerIcon from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';

import { formatServerUrl } from '../../lib/server-address';
import type { Server } from '../../store/server-store';
import { TextButton } from '../../ui/button';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';

export function ServerCard({ server, onChange }: { server: Server; onChange?: () => void }): ReactNode {
  return (
    <ListSection>
      <ListRow
        leading={<IconTile icon={ServerIcon} />}
        title={server.name}
        subtitle={formatServerUrl(server.url)}
        numberOfLines={1}
        emphasized
        control={onChange && <TextButton label="Change" aria-label="Change server" onPress={onChange} />}
      />
    </ListSection>
  );
}
