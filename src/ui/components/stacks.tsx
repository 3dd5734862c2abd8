import mapValues from 'lodash/mapValues';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../tokens';

export interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the space that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap = 'md', fill, style, ...viewProps }: StackProps): ReactNode {
  return <View {...viewProps} style={[gapStyles[gap], fill && styles.fill, style]} />;
}

export function Row({
  gap = 'sm',
  fill,
  wrap,
  style,
  ...viewProps
}: StackProps & { wrap?: boolean }): ReactNode {
  return (
    <View
      {...viewProps}
      style={[styles.row, gapStyles[gap], fill && styles.fill, wrap && styles.wrap, style]}
    />
  );
}

const gapStyles = StyleSheet.create(mapValues(spacing, (gap) => ({ gap })));
const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap', alignItems: 'stretch' },
});
