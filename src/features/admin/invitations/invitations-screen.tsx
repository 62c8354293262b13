import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';

import { getInvitationsQuery } from '../../../api/invitations/invitation-queries';
import { QueryState } from '../../../components/query-state';
import { SettingsHeader } from '../../../components/settings-header';
import { CardList, CardListSkeleton } from '../../../ui/card-list';
import { EmptyState } from '../../../ui/empty-state';
import { Screen } from '../../../ui/screen';
import { InvitationRow } from './invitation-row';

const INVITE_ACTION = { icon: Plus, label: 'Invite people', onPress: () => router.push('/admin/invite') };

export function InvitationsScreen(): ReactNode {
  const invitationsQuery = useQuery(getInvitationsQuery());
  return (
    <Screen header={<SettingsHeader title="Invitations" actions={[INVITE_ACTION]} />}>
      <QueryState query={invitationsQuery} skeleton={<CardListSkeleton />}>
        {(invitations) => (
          <CardList
            items={invitations}
            renderRow={(invitation) => <InvitationRow invitation={invitation} />}
            emptyState={
              <EmptyState
                icon={Mail}
                sideIcons={[UserPlus, Link]}
                title="No open invitations"
                description="People you invite are listed here until they join."
                action={INVITE_ACTION}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
