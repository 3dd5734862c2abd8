import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '../components/app-text';
import { IconButton } from '../components/button';
import { ListRow, type ListRowProps } from '../components/list-row';
import { Column } from '../components/stacks';
import { playHaptic } from '../haptics';
import { Icon } from '../icons';
import { createStyleHook } from '../theme';
import { spacing } from '../tokens';

// Wider than any screen, so that a right swipe stays the system's back gesture.
const RIGHT_SWIPE_THRESHOLD = 10_000;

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
  const isSwiping = useRef(false);

  // The release that ends a swipe must not also count as a tap.
  function handlePress(): void {
    if (!isSwiping.current) onPress();
  }

  function deleteRow(): void {
    playHaptic('warning');
    onDelete();
  }

  return (
    <ReanimatedSwipeable
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableOpen={deleteRow}
      dragOffsetFromLeftEdge={RIGHT_SWIPE_THRESHOLD}
      overshootRight={false}
      childrenContainerStyle={styles.content}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon name="delete" color="danger" />
          <AppText variant="control" color="danger">
            Delete
          </AppText>
        </View>
      )}
    >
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
    </ReanimatedSwipeable>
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
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    backgroundColor: colors.dangerTint,
  },
}));
