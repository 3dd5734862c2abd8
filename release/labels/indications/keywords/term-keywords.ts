import memoize from 'lodash/memoize';
import partition from 'lodash/partition';

import { foldText } from '@/models/text-folding';

import { NON_PREFIX } from '../../text/grammar';
import {
  buildAlternation,
  compilePattern,
  HYPHEN,
  matchBefore,
  matchFrom,
} from '../../text/patterns';
import { createTermMatcher, type TermMatch } from '../../text/term-matcher';
import type { Token } from '../../text/tokens';
import { VOCABULARY, type VocabularyTerm } from '../../vocabulary';
import { resolveAbbreviations } from './abbreviations';
import type { Keyword } from './keyword';
import { addListedTerms } from './shared-endings';

type Match = TermMatch<VocabularyTerm>;

const matchVocabulary = createTermMatcher(VOCABULARY);

const MEDICAL_KINDS = new Set(['condition', 'age', 'population', 'line', 'stage', 'severity']);
// "WHO" is not "who", and the "of" in "end-of-dose" opens no phrase.
const NON_CONNECTIVE_PATTERN =
  /(?:WHO|WAS|AS|A|(?<=\w-)(?:of|to|on|in|and|or|a|the))\b|(?:on|in|at|as)-/y;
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

export function findTermKeywords(text: string, tokens: Token[]): Keyword[] {
  const [medicalTerms, otherTerms] = partition(
    matchVocabulary(text, tokens).filter((match) => hasRequiredContext(text, match)),
    ({ term }) => MEDICAL_KINDS.has(term.kind),
  );
  const wordings = resolveAbbreviations(text, addListedTerms(text, medicalTerms, matchVocabulary));
  return [
    ...wordings.filter((match) => !isAltered(text, match)),
    ...otherTerms.filter(({ start }) => !matchFrom(NON_CONNECTIVE_PATTERN, text, start)),
  ].map(({ start, end, term: { kind, label, meaning, isGeneral } }) => {
    return { start, end, kind, label: meaning ?? label, isGeneral };
  });
}
