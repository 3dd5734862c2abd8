import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { memo, type ReactNode } from 'react';
import { Text } from 'react-native';

import { useIncrementalItems } from '@/hooks/use-incremental-items';
import type { Span } from '@/models/label/passage';
import { shiftSpan } from '@/models/label/spans';

import { AppText } from '../components/app-text';
import { Column } from '../components/stacks';
import { createStyleHook } from '../theme';
import type { TextVariant } from '../tokens';

const PARAGRAPH_BATCH_SIZE = 10;

export interface Mark extends Span {
  kind: 'evidence' | 'ruledOut' | 'difference';
}

interface MarkedTextProps {
  text: string;
  /** May overlap each other, or lie outside the text. */
  marks?: Mark[];
  variant?: TextVariant;
}

/** A label's own words, one paragraph a line. */
export function MarkedText({
  text,
  marks = [],
  variant = 'quotation',
}: MarkedTextProps): ReactNode {
  const lines = useIncrementalItems([...text.matchAll(/.+/g)], PARAGRAPH_BATCH_SIZE);
  return (
    <Column gap="sm">
      {lines.map(({ 0: line, index: offset }) => {
        const lineMarks = marks.filter(
          (mark) => mark.start < offset + line.length && mark.end > offset,
        );
        return (
          <Paragraph
            key={offset}
            text={line}
            marks={lineMarks.map((mark) => shiftSpan(mark, -offset))}
            variant={variant}
          />
        );
      })}
    </Column>
  );
}

const Paragraph = memo(function Paragraph({
  text,
  marks,
  variant,
}: Required<MarkedTextProps>): ReactNode {
  const styles = useStyles();
  const boundaries = marks
    .flatMap((mark) => [mark.start, mark.end])
    .filter((offset) => offset > 0 && offset < text.length);
  const runStarts = sortBy(uniq([0, ...boundaries]));
  return (
    <AppText selectable variant={variant}>
      {runStarts.map((start, index) => {
        const runText = text.slice(start, runStarts[index + 1]);
        const runMarks = marks.filter((mark) => mark.start <= start && start < mark.end);
        if (runMarks.length === 0) return runText;
        return (
          <Text key={start} style={runMarks.map((mark) => styles[mark.kind])}>
            {runText}
          </Text>
        );
      })}
    </AppText>
  );
}, isEqual);

const DOTTED_UNDERLINE = {
  textDecorationLine: 'underline',
  textDecorationStyle: 'dotted',
} as const;

const useStyles = createStyleHook((colors) => ({
  evidence: { backgroundColor: colors.brand, color: colors.onBrand },
  ruledOut: { ...DOTTED_UNDERLINE, color: colors.us },
  difference: { ...DOTTED_UNDERLINE, backgroundColor: colors.noticeTint },
}));
