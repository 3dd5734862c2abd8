import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyleHook, useColors } from '../theme';
import { radii, spacing, tones, type Tone } from '../tokens';
import { Column, type StackProps } from './stacks';

export function Card({ tone, style, ...stackProps }: StackProps & { tone?: Tone }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const surface = tone ? { backgroundColor: colors[tones[tone].background] } : styles.plain;
  return <Column {...stackProps} style={[styles.card, surface, style]} />;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyleHook((colors) => ({
  card: { padding: spacing.lg, borderRadius: radii.lg },
  plain: {
    backgroundColor: colors.surface,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
}));
