import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { isInaccessibleError } from '../../api/api-error';
import { QueryState } from '../../components/query-state';
import type { OverlaidQuery } from '../../sync/tasks/use-tasks';
import { radii, sizes, spacing } from '../../theme/metrics';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';

interface FormLoaderProps<Data> {
  title: string;
  query: OverlaidQuery<Data>;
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
    <Screen header={<Header leading="close" title={title} />}>
      <QueryState query={query} skeleton={skeleton} notFoundTitle={notFoundTitle}>
        {children}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xl, padding: spacing.page },
});
