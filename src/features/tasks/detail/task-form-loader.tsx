import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FormLoader, type FormLoaderProps } from '../../../components/form-loader';
import { radii, sizes, spacing } from '../../../theme/metrics';
import { Skeleton, SkeletonBlock } from '../../../ui/skeleton';

/** A FormLoader whose skeleton has the shape of a task: a title, a description and four properties. */
export function TaskFormLoader<Data>(loaderProps: Omit<FormLoaderProps<Data>, 'skeleton'>): ReactNode {
  const skeleton = (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="70%" height={24} />
      <SkeletonBlock width="90%" />
      <SkeletonBlock height={4 * sizes.row} radius={radii.card} />
    </Skeleton>
  );
  return <FormLoader {...loaderProps} skeleton={skeleton} />;
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xl, paddingTop: spacing.sm },
});
