import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, type ReactNode } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme/create-styles';
import { radii, spacing } from '../theme/metrics';
import { Text } from './text';
import { hideToast } from './toast';

export const IsInSheetContext = createContext(false);

const SPRING_CONFIG = { stiffness: 500, damping: 42, mass: 1, overshootClamping: true };
// On Android, a sheet that follows movement in any direction takes the touch from a horizontal list inside it.
const DRAG_ACTIVATION_RANGE: [number, number] = [-12, 12];

interface SheetProps {
  visible: boolean;
  /** Called after the sheet has left the screen, whether the user dismissed it or `visible` became false. */
  onClose: () => void;
  title?: string;
  /** Rendered in a portal, so it has the app's providers but not the screen's route hooks. */
  children: ReactNode;
}

/** A bottom sheet as tall as its content, which scrolls when it exceeds the screen. */
export function Sheet({ visible, onClose, title, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  // BottomSheetModal calls the onDismiss of the render before dismiss(), which would see stale state.
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  });

  useEffect(() => {
    if (!visible) {
      // Dismissing a modal that is not presented makes it ignore the next present().
      if (isPresentedRef.current) modalRef.current?.dismiss();
      return;
    }
    Keyboard.dismiss();
    // An earlier toast would cover the sheet's buttons.
    hideToast();
    modalRef.current?.present();
    isPresentedRef.current = true;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modalRef.current?.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [visible]);

  function handleDismiss(): void {
    isPresentedRef.current = false;
    onCloseRef.current();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would group all of its children into one element for screen readers.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.xxl}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      activeOffsetY={DRAG_ACTIVATION_RANGE}
      animationConfigs={SPRING_CONFIG}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title ?? 'Options'}
          onAccessibilityEscape={() => modalRef.current?.dismiss()}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {title ? (
            <Text role="heading" variant="headline" align="center" numberOfLines={2}>
              {title}
            </Text>
          ) : null}
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackdrop({ style, ...backdropProps }: BottomSheetBackdropProps): ReactNode {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessibilityLabel="Dismiss"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, styles.backdrop]}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactNode {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderCurve: 'continuous',
    backgroundColor: colors.background,
    // In the dark theme, the sheet's color alone does not set it apart from the scrim.
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    borderRadius: radii.capsule,
    backgroundColor: colors.control,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.page },
}));
