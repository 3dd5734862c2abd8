import { Fragment, type ReactNode } from 'react';
import { Text } from 'react-native';

import type { WordingParagraph } from '@/models/label/label-change';

import { AppText } from '../components/app-text';
import { createStyleHook } from '../theme';
import type { TextVariant } from '../tokens';

interface WordingTextProps {
  segments: WordingParagraph;
  variant?: TextVariant;
}

/** Added words are underlined and deleted ones struck out, so neither depends on colour. */
export function WordingText({ segments, variant = 'quotation' }: WordingTextProps): ReactNode {
  const styles = useStyles();
  return (
    <AppText variant={variant} accessibilityLabel={segments.map(describeSegment).join('')}>
      {segments.map(({ kind, text }, index) =>
        kind === 'unchanged' ? (
          text
        ) : (
          // A struck-out space between two numbers would read as a hyphen.
          <Fragment key={index}>
            <Text style={styles[kind]}>{text.trimEnd()}</Text>
            {text.slice(text.trimEnd().length)}
          </Fragment>
        ),
      )}
    </AppText>
  );
}

/** A screen reader announces no text decoration. */
function describeSegment({ kind, text }: WordingParagraph[number]): string {
  if (kind === 'unchanged') return text;
  return ` (${kind === 'added' ? 'added' : 'deleted'}: ${text.trim()}) `;
}

const useStyles = createStyleHook((colors) => ({
  added: {
    color: colors.brandStrong,
    backgroundColor: colors.brandTint,
    textDecorationLine: 'underline',
  },
  removed: {
    color: colors.danger,
    backgroundColor: colors.dangerTint,
    textDecorationLine: 'line-through',
  },
}));
