import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useColors } from '../theme';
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
  return (
    <Text
      {...textProps}
      style={[variantStyles[variant], styles.text, { color: useColors()[color] }, style]}
    />
  );
}

export function Caption(props: AppTextProps): ReactNode {
  return <AppText variant="caption" color="secondary" {...props} />;
}

export function Heading(props: AppTextProps): ReactNode {
  return <AppText role="heading" variant="headline" {...props} />;
}

const variantStyles = StyleSheet.create(typography);
// Text wraps instead of pushing its row off the screen.
const styles = StyleSheet.create({ text: { flexShrink: 1, maxWidth: '100%' } });
