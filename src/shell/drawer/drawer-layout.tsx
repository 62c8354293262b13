import { Drawer } from 'expo-router/drawer';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useTheme } from '../../theme/theme';
import { guardAdminScreens } from '../admin-guard';
import { DrawerContent } from './drawer-content';

const MAX_DRAWER_WIDTH = 320;
const DRAWER_WIDTH_RATIO = 0.82;

export function DrawerLayout(): ReactNode {
  const { colors } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  return (
    <Drawer
      drawerContent={({ navigation }) => <DrawerContent onClose={() => navigation.closeDrawer()} />}
      screenLayout={guardAdminScreens}
      screenOptions={{
        headerShown: false,
        drawerType: 'slide',
        overlayColor: 'transparent',
        overlayAccessibilityLabel: 'Close menu',
        drawerStyle: {
          width: Math.min(MAX_DRAWER_WIDTH, windowWidth * DRAWER_WIDTH_RATIO),
          backgroundColor: colors.drawer,
        },
      }}
    />
  );
}
