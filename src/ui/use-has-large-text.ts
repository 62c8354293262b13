import { useWindowDimensions } from 'react-native';

// In points at the default text size: a 390-point screen reaches it at 150%, a 320-point screen at 123%.
const MIN_INLINE_LAYOUT_WIDTH = 260;

/**
 * Returns whether the system text size is so large that text laid out side by side should be stacked. `minWidth` is the
 * screen width that the layout needs at the default text size.
 */
export function useHasLargeText(minWidth = MIN_INLINE_LAYOUT_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale <= minWidth;
}
