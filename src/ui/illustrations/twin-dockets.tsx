import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '../theme';
import { sizes } from '../tokens';
import { Docket } from './docket';

export function TwinDockets(): ReactNode {
  const colors = useColors();
  return (
    <Svg aria-hidden width="100%" height={sizes.illustration} viewBox="0 0 160 112">
      <Circle cx={80} cy={56} r={55} fill={colors.brandTint} />
      <Docket tone="US" transform="translate(20 22) rotate(-9)" />
      <Docket tone="EU" transform="translate(78 14) rotate(7)" />
      <Circle cx={126} cy={88} r={15} fill={colors.brand} />
      <Path
        d="M119 88l5 5 9-10"
        fill="none"
        stroke={colors.onBrand}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
