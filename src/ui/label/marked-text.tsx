import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { memo, type ReactNode } from 'react';
import { Text } from 'react-native';

import type { Span } from '@/models/glance/passage';

import { AppText } from '../components/app-text';
import { createStyleHook } from '../theme';
import type { TextVariant } from '../tokens';

export interface Mark extends Span {
  kind: 'evidence' | 'ruledOut' | 'difference';
}

interface MarkedTextProps {
  text: string;
  /** The part of `text` to draw. */
  span: Span;
  /** May overlap each other, or lie outside `span`. */
  marks: Mark[];
  variant: TextVariant;
}

export const MarkedText = memo(function MarkedText({
  text,
  span,
  marks,
  variant,
}: MarkedTextProps): ReactNode {
  const styles = useStyles();
  const innerMarks = marks.filter((mark) => mark.start < span.end && mark.end > span.start);
  const cuts = innerMarks
    .flatMap((mark) => [mark.start, mark.end])
    .filter((offset) => offset > span.start && offset < span.end);
  const runStarts = sortBy(uniq([span.start, ...cuts]));
  return (
    <AppText selectable variant={variant}>
      {runStarts.map((start, index) => {
        const runText = text.slice(start, runStarts[index + 1] ?? span.end);
        const kinds = innerMarks
          .filter((mark) => mark.start <= start && start < mark.end)
          .map((mark) => mark.kind);
        if (kinds.length === 0) return runText;
        return (
          <Text key={start} style={kinds.map((kind) => styles[kind])}>
            {runText}
          </Text>
        );
      })}
    </AppText>
  );
});

const useStyles = createStyleHook((colors) => ({
  evidence: { backgroundColor: colors.brand, color: colors.onBrand },
  ruledOut: {
    color: colors.us,
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: colors.us,
  },
  difference: {
    backgroundColor: colors.noticeTint,
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: colors.notice,
  },
}));
