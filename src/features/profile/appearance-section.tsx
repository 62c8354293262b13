import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { saveThemePreference, usePreferencesStore, type ThemePreference } from '../../store/preferences-store';
import { SectionHeader } from '../../ui/list-section';
import { SegmentedControl, type Segment } from '../../ui/segmented-control';

const THEME_SEGMENTS: Segment<ThemePreference>[] = [
  { value: 'system', label: 'System', icon: SunMoon },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
];

export function AppearanceSection(): ReactNode {
  const theme = usePreferencesStore((state) => state.theme);
  return (
    <View>
      <SectionHeader title="Theme" />
      <SegmentedControl segments={THEME_SEGMENTS} value={theme} onChange={saveThemePreference} />
    </View>
  );
}
