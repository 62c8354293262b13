import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { isInaccessibleError } from '../api/api-error';
import { NotFoundState, QueryState, type QuerySnapshot } from './query-state';
import { radii, sizes, spacing } from '../theme/metrics';
import { Header } from '../ui/header';
import { ScrollScreen } from '../ui/screen';
import { Skeleton, SkeletonBlock } from '../ui/skeleton';

interface FormLoaderProps<Data> {
  title: string;
  query: QuerySnapshot<Data>;
  notFoundTitle?: string;
  children: (data: Data) => ReactNode;
}

/** Shows a query's state on a screen of its own, until the form that `children` renders can replace it. */
export function FormLoader<Data>({ title, query, notFoundTitle, children }: FormLoaderProps<Data>): ReactNode {
  if (query.data !== undefined && !isInaccessibleError(query.error)) return children(query.data);

  const skeleton = (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="70%" height={24} />
      <SkeletonBlock width="90%" />
      <SkeletonBlock height={4 * sizes.row} radius={radii.card} />
    </Skeleton>
  );
  return (
    <ScrollScreen header={<Header leading="close" title={title} />}>
      <QueryState query={query} skeleton={skeleton} notFoundTitle={notFoundTitle}>
        {children}
      </QueryState>
    </ScrollScreen>
  );
}

/** Takes the place of a form whose entity is missing from a list that has loaded. */
export function FormNotFoundScreen({ title, notFoundTitle }: { title: string; notFoundTitle: string }): ReactNode {
  return (
    <ScrollScreen header={<Header leading="close" title={title} />}>
      <NotFoundState title={notFoundTitle} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xl, paddingTop: spacing.sm },
});
