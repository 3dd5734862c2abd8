import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '../components/app-text';
import { IconButton } from '../components/button';
import { ListRow, type ListRowProps } from '../components/list-row';
import { Column } from '../components/stacks';
import { playHaptic } from '../haptics';
import { Icon } from '../icons';
import { createStyleHook } from '../theme';
import { spacing } from '../tokens';

const RETURN_TIMING = { duration: 180 };
// In points.
const ACTIVATION_DISTANCE = 12;
const DELETING_DISTANCE = 96;

interface DeletableRowProps extends ListRowProps {
  onPress: () => void;
  onDelete: () => void;
  trailing?: ReactNode;
}

/** Deleted by a left swipe, or by its button for users who cannot swipe. */
export function DeletableRow({
  onPress,
  onDelete,
  trailing,
  ...rowProps
}: DeletableRowProps): ReactNode {
  const styles = useStyles();
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  // The release that ends a swipe must not also count as a tap.
  function handlePress(): void {
    if (!isSwiping) onPress();
  }

  function deleteRow(): void {
    playHaptic('warning');
    onDelete();
  }

  function endSwipe(): void {
    'worklet';
    scheduleOnRN(setIsSwiping, false);
  }

  // A right swipe stays the system's back gesture, and a vertical one scrolls the list.
  const swipeGesture = Gesture.Pan()
    .withTestId(`swipe ${rowProps.title}`)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      'worklet';
      scheduleOnRN(setIsSwiping, true);
    })
    .onUpdate(({ translationX }) => {
      'worklet';
      offset.set(Math.min(0, translationX));
    })
    .onEnd(({ translationX }, isCompleted) => {
      'worklet';
      offset.set(withTiming(0, RETURN_TIMING, endSwipe));
      if (isCompleted && translationX < -DELETING_DISTANCE) scheduleOnRN(deleteRow);
    });

  return (
    <>
      {isSwiping && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.action]}>
          <Icon name="delete" color="danger" />
          <AppText variant="control" color="danger">
            Delete
          </AppText>
        </View>
      )}
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={[styles.content, offsetStyle]}>
          <Column fill style={styles.text}>
            <ListRow {...rowProps} onPress={handlePress} />
          </Column>
          <View>
            {trailing}
            <IconButton
              label={`Delete ${rowProps.title}`}
              icon="delete"
              color="secondary"
              onPress={deleteRow}
            />
          </View>
        </Animated.View>
      </GestureDetector>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    backgroundColor: colors.surface,
  },
  // The buttons' targets leave enough space beside the text.
  text: { marginRight: -spacing.lg },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.dangerTint,
  },
}));
