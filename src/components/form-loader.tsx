import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isInaccessibleError } from '../api/api-error';
import { NotFoundState, QueryState, type QuerySnapshot } from './query-state';
import { radii, sizes, spacing } from '../theme/metrics';
import { Header } from '../ui/header';
import { ScrollScreen } from '../ui/screen';
import { Skeleton, SkeletonBlock } from '../ui/skeleton';

const SKELETON_FIELD_COUNT = 3;

export interface FormLoaderProps<Data> {
  title: string;
  query: QuerySnapshot<Data>;
  /** Text fields by default. */
  skeleton?: ReactNode;
  notFoundTitle?: string;
  children: (data: Data) => ReactNode;
}

/** Shows a query's state on a screen of its own, until the form that `children` renders can replace it. */
export function FormLoader<Data>({
  title,
  query,
  skeleton = <FieldsSkeleton />,
  notFoundTitle,
  children,
}: FormLoaderProps<Data>): ReactNode {
  if (query.data !== undefined && !isInaccessibleError(query.error)) return children(query.data);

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

function FieldsSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: SKELETON_FIELD_COUNT }, (_, index) => (
        <View key={index} style={styles.field}>
          <SkeletonBlock width="30%" />
          <SkeletonBlock height={sizes.row} radius={radii.field} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xl, paddingTop: spacing.sm },
  field: { gap: spacing.sm },
});
