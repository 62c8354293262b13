import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactNode } from 'react';

import { isPermanentError } from '../../api/api-error';
import { getInvitationPreviewQuery } from '../../api/auth/auth-queries';
import { getErrorMessage } from '../../api/error-messages';
import type { Server } from '../../store/server-store';
import { AuthErrorScreen, AuthLoadingScreen } from './auth-status-screens';
import { InvitationCodeForm } from './invitation-code-form';
import { LinkServerLoader } from './link-server-loader';
import { NewAccountForm } from './new-account-form';

/** Opened by an invitation link with `server` and `code`, or from Sign In, when it asks for the code first. */
export function InvitationScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code?: string }>();
  return (
    <LinkServerLoader>
      {(server) => (code ? <InvitationLoader server={server} code={code} /> : <InvitationCodeForm server={server} />)}
    </LinkServerLoader>
  );
}

function InvitationLoader({ server, code }: { server: Server; code: string }): ReactNode {
  const { data: invitation, error, refetch } = useQuery(getInvitationPreviewQuery(server.url, code));
  if (invitation) return <NewAccountForm server={server} code={code} invitation={invitation} />;
  if (!error) return <AuthLoadingScreen />;
  if (!isPermanentError(error)) {
    return (
      <AuthErrorScreen title="Couldn't open the invitation" description={getErrorMessage(error)} onRetry={refetch} />
    );
  }
  return (
    <AuthErrorScreen
      icon={MailX}
      title="This invitation no longer works"
      description="It has expired, was withdrawn or has been used. Ask your admin for a new one."
      action={{ label: 'Go to sign in', onPress: () => router.dismissTo('/sign-in') }}
    />
  );
}
