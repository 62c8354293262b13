import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { getErrorStatus } from '../api/api-error';
import { getErrorMessage } from '../api/error-messages';
import { ErrorState } from '../ui/error-state';
import { navigateBack } from '../ui/navigate-back';
import { ListSkeleton } from '../ui/skeleton';

/** The part of a query result that decides what to show. A hook that derives its data can return one too. */
export interface QuerySnapshot<Data> extends Pick<UseQueryResult, 'error' | 'isPaused'> {
  data: Data | undefined;
  refetch: () => unknown;
}

interface QueryStateProps<Data> {
  query: QuerySnapshot<Data>;
  /** The first-load placeholder, in the shape of the content. A list card by default. */
  skeleton?: ReactNode;
  /** The title for a 404, such as "This room was deleted". */
  notFoundTitle?: string;
  children: (data: Data) => ReactNode;
}

const BACK_ACTION = { label: 'Go back', onPress: navigateBack };

/** Renders `children` with a query's data, or else its state: loading, failed, refused, deleted or offline. */
export function QueryState<Data>({
  query,
  skeleton = <ListSkeleton />,
  notFoundTitle,
  children,
}: QueryStateProps<Data>): ReactNode {
  const { data, error, isPaused } = query;
  const message = getErrorMessage(error);

  // These two come before `data`, which may be a cached copy that the user must no longer see.
  if (getErrorStatus(error) === 403) {
    return (
      <ErrorState
        icon={Lock}
        title={message}
        description="It's private, or your access has changed."
        action={BACK_ACTION}
      />
    );
  }
  if (getErrorStatus(error) === 404) return <NotFoundState title={notFoundTitle ?? message} />;
  if (data !== undefined) return children(data);
  if (isPaused) {
    return (
      <ErrorState icon={CloudOff} title="Not available offline" description="This will load when you're back online." />
    );
  }
  if (error) return <ErrorState title="Couldn't load this" description={message} onRetry={() => query.refetch()} />;
  return skeleton;
}

export function NotFoundState({ title }: { title: string }): ReactNode {
  return <ErrorState icon={SearchX} tone="neutral" title={title} action={BACK_ACTION} />;
}
