import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { getFontFamily, maxFontScales, typography, type FontWeight, type TextVariant } from '../theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  italic?: boolean;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  italic,
  align,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const fontFamily = weight || italic ? getFontFamily(weight ?? 'regular', italic) : typography[variant].fontFamily;
  return (
    <NativeText
      maxFontSizeMultiplier={
        variant === 'display' || variant === 'title' ? maxFontScales.heading : maxFontScales.content
      }
      style={[typography[variant], { color: colors[color], fontFamily, textAlign: align }, style]}
      {...textProps}
    />
  );
}
