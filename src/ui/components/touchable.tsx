import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { playHaptic, type Haptic } from '../haptics';
import { opacities, sizes } from '../tokens';
import { useSingleTap } from './double-tap';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  ref?: Ref<View>;
  /** Played with each accepted press. */
  haptic?: Haptic;
  /** Every tap acts, as on a stepper. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a 44-point target that shows a press, and acts once on a double tap. */
export function Touchable({
  haptic,
  isRepeatable,
  onPress,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  function handlePress(event: GestureResponderEvent): void {
    if (haptic) playHaptic(haptic);
    onPress?.(event);
  }
  const handleSingleTap = useSingleTap(handlePress);
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={isRepeatable ? handlePress : handleSingleTap}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

/** Fills a modal behind its content, and closes it when tapped. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactNode {
  return <Touchable aria-label="Dismiss" onPress={onPress} style={StyleSheet.absoluteFill} />;
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, maxWidth: '100%' },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
