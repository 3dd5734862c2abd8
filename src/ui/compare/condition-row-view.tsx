import compact from 'lodash/compact';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ComparisonColumn } from '@/models/compare/comparison';
import type { ConditionRow } from '@/models/compare/condition-rows';
import { listPassageTexts } from '@/models/compare/passage-texts';

import { AppText, Caption } from '../components/app-text';
import { Touchable } from '../components/touchable';
import { createStyleHook, useIsLargeText } from '../theme';
import { spacing } from '../tokens';
import { describeCell } from './cell-texts';
import { listColumnTitles } from './column-texts';
import { StackedPassages } from './stacked-passages';
import { MAX_CELLS_BESIDE_TITLE, TableCell, TableLine } from './table-line';

interface ConditionRowViewProps {
  row: ConditionRow;
  /** One for each cell. */
  columns: ComparisonColumn[];
}

/** A condition's ages in each label. Pressing it opens the passages. */
export function ConditionRowView({ row, columns }: ConditionRowViewProps): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  // Stacked cells have no header above them, and three columns are too many to remember.
  const areCellsTitled = useIsLargeText() || columns.length > MAX_CELLS_BESIDE_TITLE;
  const columnTitles = listColumnTitles(columns);
  const cells = row.cells.map((cell, index): CellProps => ({
    ...describeCell(cell),
    columnTitle: columnTitles[index] ?? '',
    isTitled: areCellsTitled,
    isHighlighted: cell.hasDifferentAge || cell.kind === 'notFound',
  }));
  const spokenParts = [
    row.title,
    ...cells.map(
      ({ columnTitle, lines, note }) => `${columnTitle}: ${compact([...lines, note]).join(', ')}.`,
    ),
    row.ageVerdict === 'differs' && 'The ages differ.',
  ];
  return (
    <View role="group" aria-label={row.title} style={styles.row}>
      <Touchable
        aria-label={compact(spokenParts).join(' ')}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      >
        <TableLine
          title={<AppText variant="control">{row.title}</AppText>}
          cells={cells.map((cell, index) => (
            <Cell key={index} {...cell} />
          ))}
        />
      </Touchable>
      {isOpen && (
        <View style={styles.passages}>
          <StackedPassages
            columns={columns}
            passageLists={row.cells.map(({ indications }, index) => {
              const label = columns[index]?.regional?.label;
              return label ? listPassageTexts(label, indications) : [];
            })}
          />
        </View>
      )}
    </View>
  );
}

interface CellProps extends ReturnType<typeof describeCell> {
  columnTitle: string;
  isTitled: boolean;
  isHighlighted: boolean;
}

function Cell({ columnTitle, lines, note, isTitled, isHighlighted }: CellProps): ReactNode {
  const styles = useStyles();
  return (
    <TableCell>
      {isTitled && <Caption variant="tag">{columnTitle}</Caption>}
      {lines.map((line) => (
        <Caption
          key={line}
          color={isHighlighted ? 'notice' : 'text'}
          style={isHighlighted && styles.highlight}
        >
          {line}
        </Caption>
      ))}
      {note !== null && <Caption>{note}</Caption>}
    </TableCell>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  passages: { padding: spacing.md, backgroundColor: colors.background },
  highlight: { backgroundColor: colors.noticeTint, textDecorationLine: 'underline' },
}));
