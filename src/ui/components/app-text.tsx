import mapValues from 'lodash/mapValues';
import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { createStyleHook } from '../theme';
import { typography, type ColorName, type TextVariant } from '../tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colorStyles = useColorStyles();
  return <Text {...textProps} style={[variantStyles[variant], colorStyles[color], style]} />;
}

export function Caption(props: AppTextProps): ReactNode {
  return <AppText variant="caption" color="secondary" {...props} />;
}

export function Heading(props: AppTextProps): ReactNode {
  return <AppText role="heading" variant="headline" {...props} />;
}

// Text wraps instead of pushing its row off the screen.
const variantStyles = StyleSheet.create(
  mapValues(typography, (font): TextStyle => ({ ...font, flexShrink: 1, maxWidth: '100%' })),
);
const useColorStyles = createStyleHook((colors) => mapValues(colors, (color) => ({ color })));
