import Constants from 'expo-constants';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { Footnote } from '../../ui/footnote';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';
import { confirmAndSignOut } from './confirm-and-sign-out';

export function SignOutSection(): ReactNode {
  return (
    <View style={styles.section}>
      <ListSection>
        <ListRow icon={LogOut} title="Sign out" destructive onPress={confirmAndSignOut} />
      </ListSection>
      <Footnote text={`Roomstead ${Constants.expoConfig?.version}`} />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.lg, marginTop: spacing.md } });
