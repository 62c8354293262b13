import { AccessibilityInfo, Appearance, TextInput } from 'react-native';

const LONG_PRESS_DURATION_MS = 350;

const NATIVE_DEFAULTS_CSS = `
  /* A multiline input grows with its text. */
  textarea { field-sizing: content; }
  /* Yoga lets a Text with a line limit shrink below its longest word. */
  :where([style*='line-clamp']) { min-width: 0; }
  /* No text font supplies a monochrome emoji. */
  * { font-variant-emoji: unicode !important; }
`;

/** A browser clicks whatever is under the finger when a long press ends, such as the sheet that it opened. */
function suppressClickAfterLongPress(): void {
  let touchStartTime = 0;
  document.addEventListener('touchstart', (event) => (touchStartTime = event.timeStamp));
  document.addEventListener('touchend', (event) => {
    if (event.cancelable && event.timeStamp - touchStartTime >= LONG_PRESS_DURATION_MS) event.preventDefault();
  });
}

/** A browser reads `touch-action` when a touch starts. On a phone, `scrollEnabled={false}` also applies mid-touch. */
function applyScrollEnabledDuringTouch(): void {
  function blockDisabledScroll(event: TouchEvent): void {
    const decidingStyle = event
      .composedPath()
      .flatMap((node) => (node instanceof Element ? getComputedStyle(node) : []))
      .find((style) => style.touchAction === 'none' || /auto|scroll/.test(style.overflow));
    if (event.cancelable && decidingStyle?.touchAction === 'none') event.preventDefault();
  }
  document.addEventListener('touchmove', blockDisabledScroll, { passive: false });
}

/** Adds the React Native APIs that the app's libraries call and react-native-web lacks. */
export function installPolyfills(): void {
  // BottomSheetTextInput calls currentlyFocusedInput on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  // A browser's screen reader announces the `alert` and `status` roles by itself.
  AccessibilityInfo.announceForAccessibilityWithOptions = () => {};
  // A browser has no native views to restyle.
  Appearance.setColorScheme = () => {};

  const style = document.createElement('style');
  style.textContent = NATIVE_DEFAULTS_CSS;
  document.head.append(style);

  suppressClickAfterLongPress();
  applyScrollEnabledDuringTouch();
}
