import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createStyleHook, useIsLargeText } from '../theme';
import { radii, sizes, spacing } from '../tokens';
import { Heading } from './app-text';
import { IconButton } from './button';
import { Overlay } from './overlay';
import { Column, Row } from './stacks';
import { Backdrop } from './touchable';

const SLIDE_TIMING = { duration: 180 };
/** In points, and points a second. A drag beyond either one closes the sheet. */
const CLOSING_DISTANCE = 96;
const CLOSING_VELOCITY = 800;

interface SheetProps {
  title: string;
  /** Called by a drag, the backdrop, Close and Android's back. The caller may keep the sheet open. */
  onClose: () => void;
  /** Stays above the keyboard while `children` scroll, unless large text needs the room. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is mounted. Its top bar drags it down. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const isMotionReduced = useReducedMotion();
  const offset = useSharedValue(isMotionReduced ? 0 : CLOSING_DISTANCE);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => {
      'worklet';
      offset.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      'worklet';
      offset.set(withTiming(0, SLIDE_TIMING));
      if (isCompleted && (translationY > CLOSING_DISTANCE || velocityY > CLOSING_VELOCITY))
        scheduleOnRN(onClose);
    });

  return (
    <Overlay
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.backdrop, { paddingTop: insets.top + spacing.lg }]}
        >
          <Backdrop onPress={onClose} />
          <Animated.View
            style={[styles.sheet, { paddingBottom: spacing.lg + insets.bottom }, offsetStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.topBar}>
                <View style={styles.grabber} />
                <Row style={styles.titleRow}>
                  <Heading variant={isLargeText ? 'headline' : 'title'} numberOfLines={2}>
                    {title}
                  </Heading>
                  <IconButton label="Close" icon="close" color="secondary" onPress={onClose} />
                </Row>
              </View>
            </GestureDetector>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
              {isLargeText && footer}
            </ScrollView>
            {footer && !isLargeText ? (
              <Column gap="sm" style={styles.footer}>
                {footer}
              </Column>
            ) : null}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Overlay>
  );
}

const useStyles = createStyleHook((colors) => ({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.backdrop,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  topBar: { paddingVertical: spacing.sm, paddingLeft: spacing.xl, paddingRight: spacing.sm },
  grabber: {
    alignSelf: 'center',
    width: sizes.grabberWidth,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  titleRow: { justifyContent: 'space-between' },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.xs },
  footer: { paddingTop: spacing.sm, paddingHorizontal: spacing.xl },
}));
