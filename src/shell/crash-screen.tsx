import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { ErrorState } from '../ui/error-state';
import { Header } from '../ui/header';
import { ScrollScreen } from '../ui/screen';

/** Replaces a screen that threw while rendering. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <ScrollScreen header={<Header />}>
      <ErrorState
        title="Something went wrong"
        description="This screen couldn't be shown. Your drafts and unsent messages are safe."
        onRetry={retry}
      />
    </ScrollScreen>
  );
}
