import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import sortedIndex from 'lodash/sortedIndex';
import uniq from 'lodash/uniq';
import { memo, useMemo, type ReactNode } from 'react';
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
export function MarkedText({ text, marks, variant = 'quotation' }: MarkedTextProps): ReactNode {
  const allParagraphs = useMemo(() => splitParagraphs(text, marks), [text, marks]);
  const paragraphs = useIncrementalItems(allParagraphs, PARAGRAPH_BATCH_SIZE);
  return (
    <Column gap="sm">
      {paragraphs.map((paragraph) => (
        <Paragraph
          key={paragraph.start}
          text={paragraph.text}
          marks={paragraph.marks}
          variant={variant}
        />
      ))}
    </Column>
  );
}

/** Each line with the marks that reach into it, shifted to the line's own offsets. */
function splitParagraphs(
  text: string,
  marks: Mark[] = [],
): (Span & { text: string; marks: Mark[] })[] {
  const paragraphs = Array.from(text.matchAll(/.+/g), ({ 0: line, index: start }) => ({
    start,
    end: start + line.length,
    text: line,
    marks: [] as Mark[],
  }));
  const starts = paragraphs.map(({ start }) => start);
  const ends = paragraphs.map(({ end }) => end);
  for (const mark of marks) {
    for (const paragraph of paragraphs.slice(
      sortedIndex(ends, mark.start + 1),
      sortedIndex(starts, mark.end),
    ))
      paragraph.marks.push(shiftSpan(mark, -paragraph.start));
  }
  return paragraphs;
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
