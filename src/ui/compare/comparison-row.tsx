import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { ComparisonColumn } from '@/models/compare/comparison';
import { compareTexts, type TextComparison } from '@/models/compare/text-differences';
import type { Span } from '@/models/label/passage';

import { Caption } from '../components/app-text';
import { TextButton } from '../components/button';
import { Column } from '../components/stacks';
import { joinDetails } from '../formatting';
import { MarkedText, type Mark } from '../label/marked-text';
import { createStyleHook, useColumnWidth } from '../theme';
import { radii, sizes, spacing, tones, type TextVariant } from '../tokens';
import { listBrandNames } from './column-texts';
import { VerdictSection } from './verdict-section';

const FOLDED_CHARACTER_COUNT = 420;

interface LabelTextRowProps {
  title: string;
  columns: ComparisonColumn[];
  /** One for each column; null where there is nothing to compare. */
  texts: (string | null)[];
}

/** A section of each label, side by side. */
export function LabelTextRow({ title, columns, texts }: LabelTextRowProps): ReactNode {
  return (
    <ComparisonRow
      {...compareTexts(texts, listBrandNames(columns))}
      title={title}
      columns={columns}
      texts={texts}
      variant="smallQuotation"
      emptyText="Not available here: open the label"
    />
  );
}

interface ComparisonRowProps extends LabelTextRowProps, TextComparison {
  variant: TextVariant;
  /** Shown for a label that has no such text. */
  emptyText: string;
}

export function ComparisonRow({
  title,
  texts,
  columns,
  verdict,
  differences,
  variant,
  emptyText,
}: ComparisonRowProps): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const width = useColumnWidth(columns.length, sizes.screenMargin) * columns.length;
  const isLong = texts.some((text) => text !== null && getFoldOffset(text) < text.length);

  return (
    <VerdictSection title={title} verdict={verdict}>
      <ScrollView
        horizontal
        tabIndex={0}
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        <View style={[styles.cells, { width }]}>
          {columns.map(({ region, regional, absence }, index) => (
            <View key={index} style={[styles.cell, index > 0 && styles.laterCell]}>
              <Caption variant="tag" color={tones[region].foreground}>
                {joinDetails(region, regional?.record.name)}
              </Caption>
              {texts[index] ? (
                <CellText
                  text={texts[index]}
                  differences={differences[index] ?? []}
                  isExpanded={isExpanded}
                  variant={variant}
                />
              ) : (
                <Caption>{absence ? '—' : emptyText}</Caption>
              )}
            </View>
          ))}
        </View>
      </ScrollView>
      {isLong && (
        <TextButton
          label={isExpanded ? 'Show less' : `Show all of the ${title.toLowerCase()}`}
          icon={isExpanded ? 'collapse' : 'expand'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </VerdictSection>
  );
}

interface CellTextProps {
  text: string;
  differences: Span[];
  isExpanded: boolean;
  variant: TextVariant;
}

function CellText({ text, differences, isExpanded, variant }: CellTextProps): ReactNode {
  const end = isExpanded ? text.length : getFoldOffset(text);
  const marks = differences.map((span): Mark => ({ ...span, kind: 'difference' }));
  return (
    <Column gap="xs">
      <MarkedText text={text.slice(0, end)} marks={marks} variant={variant} />
      {end < text.length && <Caption>… continues</Caption>}
    </Column>
  );
}

/** The first word boundary at or after `FOLDED_CHARACTER_COUNT`. */
function getFoldOffset(text: string): number {
  const spaceIndex = text.indexOf(' ', FOLDED_CHARACTER_COUNT);
  return spaceIndex === -1 ? text.length : spaceIndex;
}

const useStyles = createStyleHook((colors) => ({
  scroller: { marginHorizontal: -sizes.screenMargin },
  content: { paddingHorizontal: sizes.screenMargin },
  cells: {
    flexDirection: 'row',
    borderRadius: radii.md,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  cell: { flex: 1, padding: spacing.sm },
  laterCell: { borderLeftWidth: sizes.border, borderColor: colors.border },
}));
