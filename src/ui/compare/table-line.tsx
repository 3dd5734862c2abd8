import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useIsLargeText } from '../theme';
import { spacing } from '../tokens';

export const MAX_CELLS_BESIDE_TITLE = 2;

/** The title moves above three cells. With large text, the cells stack too. */
export function TableLine({ title, cells }: { title: ReactNode; cells: ReactNode[] }): ReactNode {
  const isLargeText = useIsLargeText();
  if (isLargeText || cells.length > MAX_CELLS_BESIDE_TITLE) {
    return (
      <View style={[styles.line, styles.stack]}>
        {title}
        {isLargeText ? cells : <View style={styles.row}>{cells}</View>}
      </View>
    );
  }
  return (
    <View style={[styles.line, styles.row]}>
      <View style={styles.title}>{title}</View>
      {cells}
    </View>
  );
}

export function TableCell(viewProps: ViewProps): ReactNode {
  return <View {...viewProps} style={[styles.cell, !useIsLargeText() && styles.cellInRow]} />;
}

const styles = StyleSheet.create({
  line: { padding: spacing.md },
  stack: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1.5 },
  cell: { alignItems: 'flex-start', gap: spacing.xxs },
  cellInRow: { flex: 1 },
});
