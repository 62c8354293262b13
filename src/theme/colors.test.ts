import type { ColorName } from './colors';
import { themes } from './theme';
import { tones } from './tones';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_COLORS: ColorName[] = ['textPrimary', 'textSecondary', 'textTertiary', 'primary', 'danger'];
const SURFACE_COLORS: ColorName[] = ['background', 'surface', 'surfaceMuted', 'drawer', 'primaryContainer'];

const COLOR_PAIRS: { foreground: ColorName; background: ColorName }[] = [
  ...TEXT_COLORS.flatMap((foreground) => SURFACE_COLORS.map((background) => ({ foreground, background }))),
  ...Object.values(tones),
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'onPrimary', background: 'danger' },
  { foreground: 'onInverseSurface', background: 'inverseSurface' },
  { foreground: 'inversePrimary', background: 'inverseSurface' },
];

/** WCAG 2 relative luminance of a `#RRGGBB` color. */
function calculateLuminance(color: string) {
  const readChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5);
}

function calculateContrastRatio(...colors: [string, string]) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(Object.values(themes))('keeps text readable on its surfaces in the $colorScheme theme', ({ colors }) => {
  const unreadablePairs = COLOR_PAIRS.filter(
    ({ foreground, background }) => calculateContrastRatio(colors[foreground], colors[background]) < MIN_CONTRAST_RATIO,
  );

  expect(unreadablePairs).toEqual([]);
});
