import sum from 'lodash/sum';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useIncrementalItems } from '@/hooks/use-incremental-items';
import type { TableCell } from '@/models/label/dosing';

import { AppText } from '../components/app-text';
import { Column, Row } from '../components/stacks';
import { Icon } from '../icons';
import { createStyleHook, useColumnWidth, useTextScaledSize } from '../theme';
import { sizes, spacing } from '../tokens';
import { computeCellWidths, computeColumnWidths } from './column-widths';

/** Of the `smallQuotation` text variant. */
const AVERAGE_CHARACTER_WIDTH = 7;
const ROW_BATCH_SIZE = 8;
const SCROLL_EVENT_MILLISECONDS = 50;

export function DosingTable({ rows }: { rows: TableCell[][] }): ReactNode {
  const styles = useStyles();
  const [isAtEnd, setIsAtEnd] = useState(false);
  const availableWidth = useColumnWidth(1, sizes.screenMargin + spacing.lg + sizes.border);
  const columnWidths = computeColumnWidths(rows, {
    availableWidth,
    characterWidth: useTextScaledSize(AVERAGE_CHARACTER_WIDTH),
    cellInset: 2 * spacing.xs + sizes.border,
  });
  const hiddenWidth = sum(columnWidths) - availableWidth;
  const isScrollable = hiddenWidth > 0;
  const renderedRows = useIncrementalItems(rows, ROW_BATCH_SIZE);
  return (
    <Column gap="xs">
      {isScrollable && (
        <Row gap="xxs" style={styles.scrollHint}>
          <AppText variant="tag" color="brand">
            Scroll sideways for all {columnWidths.length} columns
          </AppText>
          <Icon name="next" color="brand" size="small" />
        </Row>
      )}
      <View>
        <ScrollView
          horizontal
          persistentScrollbar
          tabIndex={isScrollable ? 0 : undefined}
          scrollEventThrottle={SCROLL_EVENT_MILLISECONDS}
          onScroll={({ nativeEvent }) =>
            setIsAtEnd(nativeEvent.contentOffset.x >= hiddenWidth - spacing.xs)
          }
        >
          <View role="table" style={styles.table}>
            {renderedRows.map((cells, index) => (
              <TableRow key={index} cells={cells} columnWidths={columnWidths} />
            ))}
          </View>
        </ScrollView>
        {isScrollable && !isAtEnd && (
          <View testID="clipped-table-edge" style={styles.clippedEdge} />
        )}
      </View>
    </Column>
  );
}

function TableRow({
  cells,
  columnWidths,
}: {
  cells: TableCell[];
  columnWidths: number[];
}): ReactNode {
  const styles = useStyles();
  const cellWidths = computeCellWidths(cells, columnWidths);
  const isUnruledRow = cells.some((cell) => cell.isUnruled);
  return (
    <View role="row" style={styles.row}>
      {cells.map(({ text, isHeader, continuesRowSpan, isUnruled }, index) => (
        <View
          key={index}
          role="cell"
          // A spanning cell prints its text once, and a screen reader says it in each row.
          accessible={continuesRowSpan}
          aria-label={continuesRowSpan ? text : undefined}
          style={[
            styles.cell,
            !(continuesRowSpan || isUnruled || (isUnruledRow && text === '')) && styles.ruledCell,
            isHeader && styles.headerCell,
            { width: cellWidths[index] },
          ]}
        >
          {!continuesRowSpan && (
            <AppText selectable variant="smallQuotation">
              {text}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrollHint: { justifyContent: 'flex-end' },
  clippedEdge: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: spacing.xs,
    backgroundColor: colors.brand,
    pointerEvents: 'none',
  },
  table: {
    borderBottomWidth: sizes.border,
    borderLeftWidth: sizes.border,
    borderColor: colors.secondary,
  },
  row: { flexDirection: 'row' },
  cell: {
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRightWidth: sizes.border,
    borderColor: colors.secondary,
  },
  ruledCell: { borderTopWidth: sizes.border },
  headerCell: { backgroundColor: colors.subtle },
}));
