import { useNavigation } from 'expo-router';
import { DrawerActions } from 'expo-router/react-navigation';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Menu from 'lucide-react-native/icons/menu';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme/metrics';
import { maxFontScales } from '../theme/typography';
import { IconButtonGroup, type IconButtonProps } from './icon-button';
import { navigateBack } from './navigate-back';
import { Pressable } from './pressable';
import { Text } from './text';
import { useHasLargeText } from './use-has-large-text';

interface HeaderTitleProps {
  title?: string;
  subtitle?: string;
  largeTitle?: boolean;
  /** Makes the title a button; `label` tells screen readers what it opens. */
  titleAction?: { label: string; onPress: () => void };
}

interface HeaderProps extends HeaderTitleProps {
  /** `back` for a pushed screen, `close` for a form, `menu` for a drawer screen. */
  leading?: 'back' | 'close' | 'menu';
  actions?: IconButtonProps[];
  /** A badge or a button, shown before `actions`. */
  trailing?: ReactNode;
  /** Replaces the title, for example with a search field. */
  children?: ReactNode;
}

export function Header({ leading = 'back', actions = [], trailing, children, ...titleProps }: HeaderProps): ReactNode {
  const navigation = useNavigation();

  function openDrawer(): void {
    Keyboard.dismiss();
    navigation.dispatch(DrawerActions.openDrawer());
  }

  const leadingActions = {
    back: { icon: ChevronLeft, label: 'Back', onPress: navigateBack },
    close: { icon: X, label: 'Close', onPress: navigateBack },
    menu: { icon: Menu, label: 'Open menu', onPress: openDrawer },
  };
  return (
    <View style={styles.header}>
      <IconButtonGroup actions={[leadingActions[leading]]} />
      <View style={styles.content}>{children ?? <HeaderTitle {...titleProps} />}</View>
      {trailing && <View>{trailing}</View>}
      {actions.length > 0 && <IconButtonGroup actions={actions} />}
    </View>
  );
}

function HeaderTitle({ title, subtitle, largeTitle, titleAction }: HeaderTitleProps): ReactNode {
  const hasLargeText = useHasLargeText();
  if (!title) return null;
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: maxFontScales.compact };
  const content = (
    <>
      <Text role="heading" variant={largeTitle && !hasLargeText ? 'title' : 'headline'} {...textProps}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="textTertiary" {...textProps}>
          {subtitle}
        </Text>
      ) : null}
    </>
  );
  if (!titleAction) return content;
  return (
    <Pressable aria-label={`${title}, ${titleAction.label}`} onPress={titleAction.onPress} style={styles.titleButton}>
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // zIndex keeps the buttons' shadows above the content that scrolls below, and above its ScrollEdgeFade.
  header: {
    zIndex: 2,
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.page,
  },
  content: { flex: 1 },
  titleButton: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
