import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../../theme/metrics';
import { Skeleton, SkeletonBlock } from '../../../ui/skeleton';
import { AVATAR_SIZE } from '../message/bubble';

const PLACEHOLDERS = [
  { isOwn: false, width: '85%', height: 62 },
  { isOwn: true, width: '55%', height: 40 },
  { isOwn: false, width: '60%', height: 40 },
  { isOwn: false, width: '80%', height: 84 },
  { isOwn: true, width: '70%', height: 62 },
  { isOwn: false, width: '50%', height: 40 },
] as const;

export function FeedSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.feed}>
      {PLACEHOLDERS.map(({ isOwn, width, height }, index) => (
        <View key={index} style={styles.row}>
          {!isOwn && <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.capsule} />}
          <View style={[styles.column, isOwn && styles.ownColumn]}>
            {!isOwn && <SkeletonBlock width={96} />}
            <SkeletonBlock width={width} height={height} radius={radii.bubble} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  feed: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', gap: spacing.lg, padding: spacing.page },
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, gap: spacing.sm },
  ownColumn: { alignItems: 'flex-end' },
});
