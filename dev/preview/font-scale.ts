import type { ReactNode } from 'react';
import { Dimensions, Text, TextInput, type TextProps } from 'react-native';

import { FONT_SCALE_KEY } from './storage-keys';

/** The result of `forwardRef`, which is what react-native-web exports as Text and TextInput. */
interface WebText {
  render: (props: Omit<TextProps, 'style'> & { style: unknown }, ref: unknown) => ReactNode;
}

/** Adds `allowFontScaling` and `maxFontSizeMultiplier`, which react-native-web ignores. */
function applyFontScaleLimits(component: typeof Text | typeof TextInput, fontScale: number): void {
  // React Native's types declare `component` as a class.
  const webText = component as unknown as WebText;
  const { render } = webText;
  webText.render = (props, ref) => {
    const maxFontScale = props.allowFontScaling === false ? 1 : (props.maxFontSizeMultiplier ?? fontScale);
    const textSizeAdjust = `${Math.min(fontScale, maxFontScale) * 100}%`;
    return render({ ...props, style: [props.style, { textSizeAdjust }] }, ref);
  };
}

/** Emulates the system text size, which a browser lacks. */
export function applyFontScale(): void {
  const fontScale = Number(localStorage.getItem(FONT_SCALE_KEY) ?? 1);
  if (fontScale === 1) return;
  document.body.style.setProperty('text-size-adjust', `${fontScale * 100}%`);
  applyFontScaleLimits(Text, fontScale);
  applyFontScaleLimits(TextInput, fontScale);
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = fontScale));
}
