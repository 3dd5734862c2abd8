import type { ReactNode } from 'react';
import { G, Line, Rect } from 'react-native-svg';

import { useColors } from '../theme';
import { tones, type Tone } from '../tokens';

const TEXT_LINES = [
  { y: 18, endX: 34 },
  { y: 32, endX: 48 },
  { y: 44, endX: 48 },
  { y: 56, endX: 38 },
];

/** A 60 by 76 unit sheet of paper, for use inside an `Svg`. */
export function Docket({ tone, transform }: { tone: Tone; transform: string }): ReactNode {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <G transform={transform} stroke={colors[foreground]} strokeLinecap="round">
      <Rect width={60} height={76} rx={12} fill={colors[background]} strokeWidth={1.5} />
      {TEXT_LINES.map(({ y, endX }, index) => (
        <Line
          key={y}
          x1={12}
          x2={endX}
          y1={y}
          y2={y}
          strokeWidth={index === 0 ? 5 : 3}
          opacity={index === 0 ? 1 : 0.35}
        />
      ))}
    </G>
  );
}
