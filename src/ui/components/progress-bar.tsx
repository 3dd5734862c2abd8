import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme';
import { radii, sizes, tones, type Tone } from '../tokens';

interface ProgressBarProps {
  label: string;
  value: number;
  maxValue: number;
  tone: Tone;
}

export function ProgressBar({ label, value, maxValue, tone }: ProgressBarProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maxValue}
      aria-valuenow={value}
      style={[styles.bar, { backgroundColor: colors[background] }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${100 * clamp(value / maxValue, 0, 1)}%`, backgroundColor: colors[foreground] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', height: sizes.progressBar, borderRadius: radii.pill },
});
