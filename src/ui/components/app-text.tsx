import mapValues from 'lodash/mapValues';
import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { useColorStyles } from '../theme';
import { typography, type ColorName, type TextVariant } from '../tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({ variant = 'body', color = 'text', ...props }: AppTextProps): ReactNode {
  return <Text {...props} style={[useTextStyle(variant, color), props.style]} />;
}

export function Caption({
  variant = 'caption',
  color = 'secondary',
  ...props
}: AppTextProps): ReactNode {
  return <Text {...props} style={[useTextStyle(variant, color), props.style]} />;
}

export function Heading(props: AppTextProps): ReactNode {
  return <AppText role="heading" variant="headline" {...props} />;
}

/** For a text that lists repeat, where wrapping `AppText` would add a component to each. */
export function useTextStyle(variant: TextVariant, color: ColorName): TextStyle[] {
  return [variantStyles[variant], useColorStyles()[color]];
}

// Text wraps instead of pushing its row off the screen.
const variantStyles = StyleSheet.create(
  mapValues(typography, (font): TextStyle => ({ ...font, flexShrink: 1, maxWidth: '100%' })),
);
