import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '../components/app-text';
import { Icon } from '../icons';
import { createStyleHook } from '../theme';
import { spacing } from '../tokens';

interface SwipeToDeleteProps {
  onDelete: () => void;
  children: ReactNode;
}

/** `children` must also offer a delete button, for users who cannot swipe. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
  const styles = useStyles();
  const [isSwiping, setIsSwiping] = useState(false);
  return (
    <ReanimatedSwipeable
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={onDelete}
      overshootRight={false}
      childrenContainerStyle={[styles.content, isSwiping && styles.swipedContent]}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon name="delete" color="danger" />
          <AppText variant="control" color="danger">
            Delete
          </AppText>
        </View>
      )}
    >
      {children}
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
  // The release that ends a swipe must not also count as a tap on the row.
  swipedContent: { pointerEvents: 'box-only' },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    backgroundColor: colors.dangerTint,
  },
}));
