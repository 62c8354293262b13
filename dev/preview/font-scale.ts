import { Dimensions } from 'react-native';

import { FONT_SCALE_KEY } from './storage-keys';

/** Emulates the system text size, which a browser lacks. Unlike a phone, it ignores `maxFontSizeMultiplier`. */
export function applyFontScale(): void {
  const fontScale = Number(localStorage.getItem(FONT_SCALE_KEY) ?? 1);
  document.body.style.setProperty('text-size-adjust', `${fontScale * 100}%`);
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = fontScale));
}
