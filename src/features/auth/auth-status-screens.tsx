import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '../../theme/metrics';
import { ErrorState } from '../../ui/error-state';
import { Header } from '../../ui/header';
import { ScrollScreen } from '../../ui/screen';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';

export function AuthLoadingScreen(): ReactNode {
  return (
    <ScrollScreen header={<Header />}>
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock width="70%" height={32} />
        <SkeletonBlock width="90%" height={16} />
        <SkeletonBlock height={60} radius={radii.card} />
        <SkeletonBlock height={sizes.button} radius={radii.field} />
      </Skeleton>
    </ScrollScreen>
  );
}

export function AuthErrorScreen(stateProps: ComponentProps<typeof ErrorState>): ReactNode {
  return (
    <ScrollScreen header={<Header />}>
      <ErrorState {...stateProps} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.xl } });
