import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { DosingBlock } from '@/models/label/label';

import { AppText } from '../components/app-text';
import { createStyleHook, useColumnWidth } from '../theme';
import { sizes, spacing } from '../tokens';

export function DosingTable({
  rows,
}: Pick<Extract<DosingBlock, { kind: 'table' }>, 'rows'>): ReactNode {
  const styles = useStyles();
  const columnWidth = useColumnWidth(
    sumBy(rows[0], 'columnSpan'),
    spacing.xl + spacing.lg + sizes.border,
  );
  return (
    <ScrollView horizontal tabIndex={0}>
      <View role="table" style={styles.table}>
        {rows.map((cells, rowIndex) => (
          <View key={rowIndex} role="row" style={styles.row}>
            {cells.map(({ text, columnSpan, isHeader }, cellIndex) => (
              <View
                key={cellIndex}
                role="cell"
                style={[
                  styles.cell,
                  isHeader && styles.headerCell,
                  { width: columnWidth * columnSpan },
                ]}
              >
                <AppText variant="smallQuotation">{text}</AppText>
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  table: {
    borderTopWidth: sizes.border,
    borderLeftWidth: sizes.border,
    borderColor: colors.border,
  },
  row: { flexDirection: 'row' },
  cell: {
    padding: spacing.sm,
    borderRightWidth: sizes.border,
    borderBottomWidth: sizes.border,
    borderColor: colors.border,
  },
  headerCell: { backgroundColor: colors.subtle },
}));
