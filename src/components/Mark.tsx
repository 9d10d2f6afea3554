import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { brandColors } from '../theme/colors';

/** The shapes of assets/brand/mark.svg. */
export function Mark({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={18} fill={brandColors.green} />
      <Path
        d="M32 13l6.3 11.8 13.2 2.4-9.3 9.6 1.8 13.3-12-5.9-12 5.9 1.8-13.3-9.3-9.6 13.2-2.4z"
        fill={brandColors.amber}
        stroke={brandColors.amber}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Path
        d="M26 33.5l4.5 4.5 8-8.5"
        fill="none"
        stroke={brandColors.green}
        strokeWidth={3.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
