import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '../components/stacks';
import { useIsLargeText } from '../theme';
import { spacing } from '../tokens';

export const MAX_CELLS_BESIDE_TITLE = 2;

/** The title moves above three cells. With large text, the cells stack too. */
export function TableLine({ title, cells }: { title: ReactNode; cells: ReactNode[] }): ReactNode {
  const isLargeText = useIsLargeText();
  const isTitleAbove = isLargeText || cells.length > MAX_CELLS_BESIDE_TITLE;
  return (
    <Column gap="xs" style={styles.line}>
      {isTitleAbove && title}
      {isLargeText ? (
        cells
      ) : (
        <Row style={styles.cells}>
          {!isTitleAbove && <View style={styles.title}>{title}</View>}
          {cells.map((cell, index) => (
            <Column key={index} fill>
              {cell}
            </Column>
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { padding: spacing.md },
  cells: { alignItems: 'flex-start' },
  title: { flex: 1.5 },
});
