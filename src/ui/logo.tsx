import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { logoColors } from '../theme/colors';

/** The same drawing as assets/logo.svg. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={26} fill={logoColors.background} />
      <Rect x={20} y={20} width={25} height={25} rx={7} fill={logoColors.white} />
      <Path d="M51 32.5a12.5 12.5 0 1 1 12.5 12.5H54a3 3 0 0 1-3-3z" fill={logoColors.amber} />
      <Rect x={20} y={51} width={25} height={25} rx={7} fill={logoColors.mint} />
      <Rect x={51} y={51} width={25} height={25} rx={7} fill={logoColors.white} />
    </Svg>
  );
}
