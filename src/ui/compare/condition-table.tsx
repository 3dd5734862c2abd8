import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIncrementalItems } from '@/hooks/use-incremental-items';
import { listLabelledColumns, type ComparisonColumn } from '@/models/compare/comparison';
import type { ConditionRow } from '@/models/compare/condition-rows';
import { isAuthorisedIn } from '@/models/counterparts';

import { AppText, Caption } from '../components/app-text';
import { Card } from '../components/card';
import { Tag } from '../components/tag';
import { spacing } from '../tokens';
import { describeRegionalStatus, getRegionalTone } from '../tracking/record-facts';
import { describeColumn, getColumnBrand, hasOneBrand } from './column-texts';
import { ConditionRowView } from './condition-row-view';
import { MAX_CELLS_BESIDE_TITLE, TableCell, TableLine } from './table-line';

const ROW_BATCH_SIZE = 8;

interface ConditionTableProps {
  columns: ComparisonColumn[];
  rows: ConditionRow[];
  emptyText: string;
}

/** Conditions against labels. A column without a label is left to `ColumnCards`. */
export function ConditionTable({ columns, rows, emptyText }: ConditionTableProps): ReactNode {
  const mountedRows = useIncrementalItems(rows, ROW_BATCH_SIZE);
  const labelledColumns = listLabelledColumns(columns);
  const hasCards = labelledColumns.length < columns.length;
  return (
    <Card style={styles.card}>
      <TableLine
        title={labelledColumns.length <= MAX_CELLS_BESIDE_TITLE && <Caption>Condition</Caption>}
        cells={labelledColumns.map((column, index) => (
          <TableCell
            key={index}
            {...(!hasCards && { role: 'group', 'aria-label': describeColumn(column) })}
          >
            <ColumnHeader column={column} showsBrand={!hasOneBrand(columns)} />
          </TableCell>
        ))}
      />
      {mountedRows.map((row) => (
        <ConditionRowView key={row.title} row={row} columns={labelledColumns} />
      ))}
      {rows.length === 0 && <Caption style={styles.emptyText}>{emptyText}</Caption>}
    </Card>
  );
}

function ColumnHeader({
  column,
  showsBrand,
}: {
  column: ComparisonColumn;
  showsBrand: boolean;
}): ReactNode {
  const { medicine, region, regional } = column;
  return (
    <>
      <Tag
        label={regional?.label?.origin === 'table' ? 'EMA table' : `${region} label`}
        tone={region}
      />
      {showsBrand && <AppText variant="control">{getColumnBrand(column)}</AppText>}
      {!isAuthorisedIn(medicine, region) && (
        <Tag
          label={describeRegionalStatus(medicine, region)}
          tone={getRegionalTone(medicine, region)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  emptyText: { padding: spacing.md },
});
