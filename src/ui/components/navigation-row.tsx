import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../icons';
import { spacing } from '../tokens';
import { AppText, Caption } from './app-text';
import { Column } from './stacks';
import { Touchable } from './touchable';

interface NavigationRowProps {
  label: string;
  caption?: string;
  onPress: () => void;
}

/** A row of a `RowCard` that opens another screen. */
export function NavigationRow({ label, caption, onPress }: NavigationRowProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Column fill gap="xxs">
        <AppText variant="control">{label}</AppText>
        {caption !== undefined && <Caption>{caption}</Caption>}
      </Column>
      <Icon name="next" color="secondary" size="small" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
