import { useHasLargeText } from './use-has-large-text';

// A 320-point screen is below it at the default text size, and a 390-point screen from 115%.
const MIN_REGULAR_WIDTH = 340;

/** Returns whether a badge or a labelled button beside a title would leave the title too little width. */
export function useIsNarrow(): boolean {
  return useHasLargeText(MIN_REGULAR_WIDTH);
}
