import { useInfiniteQuery } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogIn from 'lucide-react-native/icons/log-in';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';

import { getAuditEventsQuery } from '../../../api/audit/audit-queries';
import { useUser } from '../../../api/users/user-queries';
import { getPagingProps } from '../../../components/paging-props';
import { QueryState } from '../../../components/query-state';
import { SettingsHeader } from '../../../components/settings-header';
import { formatDateTime } from '../../../lib/format-date';
import type { AuditEvent } from '../../../types/accounts';
import { CardList, CardListSkeleton } from '../../../ui/card-list';
import { EmptyState } from '../../../ui/empty-state';
import { IconTile } from '../../../ui/icon-tile';
import { ListRow } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { describeAuditEvent } from './audit-descriptions';

export function AuditLogScreen(): ReactNode {
  const eventsQuery = useInfiniteQuery(getAuditEventsQuery());
  return (
    <Screen header={<SettingsHeader title="Audit log" subtitle="Sign-ins, access and settings" />}>
      <QueryState query={eventsQuery} skeleton={<CardListSkeleton />}>
        {({ pages }) => (
          <CardList
            items={pages.flatMap((page) => page.items)}
            renderRow={(event) => <AuditEventRow event={event} />}
            emptyState={
              <EmptyState
                icon={ScrollText}
                sideIcons={[LogIn, KeyRound]}
                title="Nothing recorded yet"
                description="Sign-ins and changes to access and settings will be listed here."
              />
            }
            {...getPagingProps(eventsQuery)}
          />
        )}
      </QueryState>
    </Screen>
  );
}

function AuditEventRow({ event }: { event: AuditEvent }): ReactNode {
  const actor = useUser(event.actorId);
  const actorName = event.actorId ? (actor?.displayName ?? 'Someone') : "The server's operator";
  const { icon, tone, sentence } = describeAuditEvent(event, actorName);
  const subtitle = [formatDateTime(event.createdAt), event.details.deviceName, event.ipAddress]
    .filter(Boolean)
    .join(' · ');
  return (
    <ListRow leading={<IconTile icon={icon} tone={tone} />} title={sentence} subtitle={subtitle} numberOfLines={0} />
  );
}
