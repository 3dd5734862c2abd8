import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, View } from 'react-native';

import { dismissToast, useToastStore, type Toast } from '@/hooks/toast-store';

import { createStyleHook } from '../theme';
import { radii, shadows, sizes, spacing } from '../tokens';
import { Caption } from './app-text';
import { IconButton, TextButton } from './button';

const FADE_IN = { toValue: 1, duration: 180, useNativeDriver: true };

export function ToastHost({ bottomInset }: { bottomInset: number }): ReactNode {
  const toast = useToastStore((state) => state.toast);
  return toast && <ToastView toast={toast} bottomInset={bottomInset} />;
}

/** Every screen of the stack has a host, and only the top one draws the toast. */
function ToastView({ toast, bottomInset }: { toast: Toast; bottomInset: number }): ReactNode {
  const styles = useStyles();
  // An entering animation of Reanimated would load all of its presets during the tap.
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => Animated.timing(opacity, FADE_IN).start(), [opacity]);
  if (!useIsFocused()) return null;
  const { message, action } = toast;

  function runAction(): void {
    dismissToast();
    action?.onPress();
  }

  return (
    <View style={[styles.host, { bottom: bottomInset + spacing.lg }]}>
      <Animated.View role="alert" style={[styles.toast, { opacity }]}>
        <Caption color="background" style={styles.message}>
          {message}
        </Caption>
        {action && <TextButton label={action.label} color="brandTint" onPress={runAction} />}
        <IconButton
          label="Dismiss message"
          icon="close"
          color="background"
          onPress={dismissToast}
        />
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingVertical: spacing.xs,
    paddingRight: spacing.xs,
    borderRadius: radii.xl,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
