import flatMap from 'lodash/flatMap';
import memoize from 'lodash/memoize';

import { foldText } from '@/models/text-folding';
import { NON_PREFIX } from '@/models/glance/grammar';
import type { Badge } from '@/models/label/passage';
import {
  buildAlternation,
  compilePattern,
  HYPHEN,
  matchBefore,
  matchFrom,
} from '@/models/glance/patterns';
import { createTermMatcher, type TermMatch } from '@/models/glance/term-matcher';
import type { Token } from '@/models/glance/tokens';
import { VOCABULARY, type VocabularyTerm } from '../../vocabulary';
import { SEVERITY_TERMS } from '../../vocabulary/stages';
import { resolveAbbreviations } from './abbreviations';
import { addListedTerms } from './shared-endings';

type Match = TermMatch<VocabularyTerm>;

const matchVocabulary = createTermMatcher(VOCABULARY);

const SEVERITY_LABELS = new Set(SEVERITY_TERMS.map(({ label }) => label));
const ADJECTIVES_PATTERN = compilePattern(
  '^,?(?: (?!(?:of|in|with|to|due|for|risk)\\b)\\S+){0,4} $',
);

const ALTERING_PREFIX_PATTERN = compilePattern(
  `\\b(?:${NON_PREFIX}|(?:anti|pre|post|re)${HYPHEN}\\n?)$`,
);
const ALTERING_SUFFIX_PATTERN = compilePattern(
  `(?:(?: ?\\(\\w{1,9})?\\))?${buildAlternation(
    `${HYPHEN} ?(?:like|free|ineligible|onset|independent)`,
    `(?:${HYPHEN}|\\s){1,3}(?:(?:sero)?negative|uninfected|excluded|excepted|ineligible(?! for))`,
    ` \\(${buildAlternation('excluded', 'contraindicated', 'not (?:studied|recommended|indicated|established)')}\\)`,
  )}(?!\\w)`,
  'iy',
);

const compileContext = memoize((source: string) => compilePattern(source, 'iy'));
const foldWording = memoize((wording: string) => foldText(wording).replace(/s$/, ''));

/** "Non-metastatic", "HIV-negative" and "influenza-like" do not mean the term inside them. */
function isAltered(text: string, { start, end }: Match): boolean {
  return (
    matchBefore(ALTERING_PREFIX_PATTERN, text, start, 12) !== null ||
    matchFrom(ALTERING_SUFFIX_PATTERN, text, end) !== null
  );
}

function hasRequiredContext(text: string, { term, start, end }: Match): boolean {
  if (!term.labelFollowedBy) return true;
  const isLabel = foldWording(text.slice(start, end)) === foldWording(term.label);
  return !isLabel || matchFrom(compileContext(term.labelFollowedBy), text, end) !== null;
}

function qualifiesCondition(text: string, match: Match, following: Match[]): boolean {
  const condition = following.find(({ term }) => term.category === 'condition');
  return condition !== undefined && ADJECTIVES_PATTERN.test(text.slice(match.end, condition.start));
}

export function findTermKeywords(text: string, tokens: Token[]): Badge[] {
  const isUsable = (match: Match): boolean =>
    !isAltered(text, match) && hasRequiredContext(text, match);
  const wordings = addListedTerms(text, matchVocabulary(text, tokens), matchVocabulary);
  const matches = resolveAbbreviations(text, wordings.filter(isUsable));
  return flatMap(matches, (match, index) => {
    const { label, category } = match.term;
    if (category === null || (match.isAbbreviation && isAltered(text, match))) return [];
    if (
      SEVERITY_LABELS.has(label) &&
      !qualifiesCondition(text, match, matches.slice(index + 1, index + 4))
    ) {
      return [];
    }
    return [{ start: match.start, end: match.end, label, category }];
  });
}
