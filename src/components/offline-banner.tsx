import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ConnectionStatus, useConnectionStore } from '../store/connection-store';
import { spacing } from '../theme/metrics';
import { maxFontScales } from '../theme/typography';
import { Banner } from '../ui/banner';

const CAUSES: Partial<Record<ConnectionStatus, string>> = {
  offline: "You're offline.",
  unreachable: "Can't reach server.",
};

/** Goes below a screen's Header, and shows while there is no connection. `consequence` is what that means there. */
export function OfflineBanner({ consequence = 'Messages will send later.' }: { consequence?: string }): ReactNode {
  const cause = useConnectionStore(({ status }) => CAUSES[status]);
  if (!cause) return null;
  return (
    <Banner
      icon={CloudOff}
      message={`${cause} ${consequence}`}
      maxFontSizeMultiplier={maxFontScales.compact}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.page, marginVertical: spacing.xs },
});
