import { useQuery } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useDrawerStatus } from 'expo-router/drawer';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCurrentUser } from '../../api/users/user-queries';
import { getWorkspaceQuery } from '../../api/workspace/workspace-queries';
import { formatServerUrl } from '../../lib/server-address';
import { useServerStore } from '../../store/server-store';
import { drawerEdgeShadow, spacing } from '../../theme/metrics';
import { maxFontScales } from '../../theme/typography';
import { Logo } from '../../ui/logo';
import { Text } from '../../ui/text';
import { ADMIN_DRAWER_ITEMS, MEMBER_DRAWER_ITEMS, type DrawerItem } from './drawer-items';
import { DrawerRow } from './drawer-row';
import { ProfileButton } from './profile-button';

export function DrawerContent({ onClose }: { onClose: () => void }): ReactNode {
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  const isOpen = useDrawerStatus() === 'open';
  const currentUser = useCurrentUser();

  function openRoute(href: string): void {
    onClose();
    router.navigate(href);
  }

  function renderItem(item: DrawerItem): ReactNode {
    return (
      <DrawerRow key={item.href} item={item} isActive={item.href === pathname} onPress={() => openRoute(item.href)} />
    );
  }

  return (
    <View
      role="navigation"
      aria-label="Menu"
      aria-hidden={!isOpen}
      style={[styles.drawer, { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.sm }]}
    >
      <ScrollView contentContainerStyle={styles.items}>
        <WorkspaceHeading />
        {MEMBER_DRAWER_ITEMS.map(renderItem)}
        {currentUser?.role === 'admin' && (
          <>
            <Text role="heading" variant="caption" color="textTertiary" style={styles.groupTitle}>
              Admin
            </Text>
            {ADMIN_DRAWER_ITEMS.map(renderItem)}
          </>
        )}
      </ScrollView>
      <ProfileButton onPress={() => openRoute('/profile')} />
    </View>
  );
}

function WorkspaceHeading(): ReactNode {
  const server = useServerStore((state) => state.server);
  const { data: workspace } = useQuery(getWorkspaceQuery());
  if (!server) return null;
  return (
    <View style={styles.heading}>
      <Logo size={46} />
      <View style={styles.headingText}>
        <Text variant="title" numberOfLines={2} maxFontSizeMultiplier={maxFontScales.compact}>
          {workspace?.name ?? server.name}
        </Text>
        <Text variant="caption" color="textTertiary" numberOfLines={1} maxFontSizeMultiplier={maxFontScales.compact}>
          {formatServerUrl(server.url)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawer: { flex: 1, paddingHorizontal: spacing.sm, boxShadow: drawerEdgeShadow },
  items: { gap: spacing.xxs, paddingBottom: spacing.sm },
  groupTitle: { paddingHorizontal: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingBottom: spacing.lg,
  },
  headingText: { flex: 1 },
});
