import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { useStore } from 'zustand';

import { lightColors } from '../../src/theme/colors';
import { floatingShadow, radii, spacing } from '../../src/theme/metrics';
import { typography } from '../../src/theme/typography';
import type { FakePushService } from './fake-push-service';

const BANNER_DURATION_MS = 4000;
const STATUS_BAR_HEIGHT = 48;

/** Draws the fake push service's newest notification over the app, as the system would. */
export function NotificationBanner({ pushService }: { pushService: FakePushService }): ReactNode {
  const notification = useStore(pushService.store, (state) => state.notifications.at(-1));

  useEffect(() => {
    if (!notification) return;
    const timer = setTimeout(() => pushService.store.setState({ notifications: [] }), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification, pushService]);

  if (!notification) return null;
  return (
    <Pressable
      role="button"
      aria-label="System notification"
      onPress={() => pushService.tapNotification(notification)}
      style={styles.banner}
    >
      <Text numberOfLines={1} style={[typography.label, styles.text]}>
        {notification.title}
      </Text>
      <Text numberOfLines={2} style={[typography.subhead, styles.text]}>
        {notification.body}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: STATUS_BAR_HEIGHT,
    left: spacing.sm,
    right: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.bubble,
    backgroundColor: lightColors.textSecondary,
    boxShadow: floatingShadow,
  },
  text: { color: lightColors.onInverseSurface },
});
