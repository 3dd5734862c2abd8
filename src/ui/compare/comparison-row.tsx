import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ComparisonColumn } from '@/models/compare/comparison';
import type { TextComparison } from '@/models/compare/text-differences';
import type { Span } from '@/models/label/passage';
import { OMITTED_TABLE_TEXT } from '@/models/label/label';

import { Caption, Heading } from '../components/app-text';
import { TextButton } from '../components/button';
import { Column, Row } from '../components/stacks';
import { Tag } from '../components/tag';
import { joinDetails } from '../formatting';
import { MarkedText, type Mark } from '../label/marked-text';
import { createStyleHook } from '../theme';
import { radii, sizes, spacing, tones, type TextVariant } from '../tokens';

const FOLDED_CHARACTER_COUNT = 420;

interface ComparisonRowProps {
  title: string;
  caption?: string;
  /** One for each column; null where there is nothing to compare. Keep the array stable. */
  texts: (string | null)[];
  columns: ComparisonColumn[];
  compare: (texts: (string | null)[]) => TextComparison;
  variant: TextVariant;
  /** Shown for a label that has no such text. */
  emptyText: string;
}

export function ComparisonRow({
  title,
  caption,
  texts,
  columns,
  compare,
  variant,
  emptyText,
}: ComparisonRowProps): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const { isSame, differences } = useMemo(() => compare(texts), [compare, texts]);
  const isFullyCompared = texts.every((text) => text && !text.includes(OMITTED_TABLE_TEXT));
  const isLong = texts.some((text) => text !== null && getFoldOffset(text) < text.length);

  return (
    <Column role="group" aria-label={title} gap="sm">
      <Row style={styles.heading}>
        <Heading>{title}</Heading>
        {(isFullyCompared || !isSame) && (
          <Tag label={isSame ? 'Same' : 'Differs'} tone={isSame ? 'neutral' : 'notice'} />
        )}
      </Row>
      {caption !== undefined && <Caption style={styles.heading}>{caption}</Caption>}
      <View style={styles.cells}>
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
      {isLong && (
        <View style={styles.heading}>
          <TextButton
            label={isExpanded ? 'Show less' : `Show all of the ${title.toLowerCase()}`}
            icon={isExpanded ? 'collapse' : 'expand'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
    </Column>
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
  heading: { paddingHorizontal: spacing.md },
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
