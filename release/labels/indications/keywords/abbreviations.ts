import { matchEvery, matchFrom } from '../../text/patterns';
import { getMatchSpan, overlapsAny, sortSpans } from '../../text/spans';
import type { TermMatch } from '../../text/term-matcher';
import { splitTokens } from '../../text/tokens';
import type { VocabularyTerm } from '../../vocabulary';

type Match = TermMatch<VocabularyTerm>;

const ABBREVIATION = '[a-z]{0,2}[A-Z][a-z]?[A-Z][A-Za-z]{0,5}';
const ABBREVIATION_PATTERN = new RegExp(`\\b${ABBREVIATION}\\b`, 'g');
const DEFINITION_PATTERN = new RegExp(
  `\\s{0,3}\\(\\s?(?:\\w{2,5}\\+\\s)?(${ABBREVIATION})\\s?\\)`,
  'y',
);
const MAX_LONG_FORM_LENGTH = 80;
const MIN_CONTENT_WORD_LENGTH = 4;

function listWords(text: string): string[] {
  return splitTokens(text).map(({ keys }) => keys.phraseKey);
}

/** True for "continuous airway pressure (CAP)", where the vocabulary has CAP as a pneumonia. */
function isDefinedOtherwise(text: string, { term, start, end }: Match): boolean {
  if (text[start - 1] !== '(' || text[end] !== ')') return false;
  const initials = text
    .slice(start, end)
    .replace(/[^A-Z]/g, '')
    .toLowerCase();
  const longForm = listWords(
    text.slice(Math.max(0, start - MAX_LONG_FORM_LENGTH), start - 1),
  ).slice(-initials.length);
  const termWords = new Set([term.label, ...(term.synonyms ?? [])].flatMap(listWords));
  const sharedWords = longForm.filter(
    (word) => word.length >= MIN_CONTENT_WORD_LENGTH && termWords.has(word),
  );
  return (
    longForm.some((word) => word[0] === initials[0]) && sharedWords.length * 2 < longForm.length
  );
}

/** Maps each abbreviation that `text` introduces after a condition to that condition. */
function findDefinitions(text: string, matches: Match[]): Map<string, VocabularyTerm> {
  const definitions = new Map<string, VocabularyTerm>();
  for (const { term, start, end, isAbbreviation } of matches) {
    if (isAbbreviation || term.kind !== 'condition') continue;
    const abbreviation = matchFrom(DEFINITION_PATTERN, text, end)?.[1];
    if (abbreviation?.toLowerCase().includes(text.charAt(start).toLowerCase())) {
      definitions.set(abbreviation, term);
    }
  }
  return definitions;
}

/** Gives each abbreviation the meaning that `text` defines, and drops those left ambiguous. */
export function resolveAbbreviations(text: string, matches: Match[]): Match[] {
  const getWording = ({ start, end }: Match): string => text.slice(start, end);
  const definitions = findDefinitions(text, matches);
  const spelledOutTerms = new Set(
    matches.filter((match) => !match.isAbbreviation).map(({ term }) => term),
  );
  const unconfirmed = matches.filter(({ term }) => !spelledOutTerms.has(term));
  const redefinedWordings = new Set(
    unconfirmed.filter((match) => isDefinedOtherwise(text, match)).map(getWording),
  );

  const kept = matches.filter((match, index) => {
    if (!match.isAbbreviation) return true;
    if (definitions.has(getWording(match))) return false;
    if (spelledOutTerms.has(match.term)) return true;
    const isShared = [matches[index - 1], matches[index + 1]].some(
      (other) => other?.start === match.start,
    );
    return !isShared && !redefinedWordings.has(getWording(match));
  });
  if (definitions.size === 0) return kept;
  const defined = matchEvery(ABBREVIATION_PATTERN, text).flatMap((match) => {
    const term = definitions.get(match[0]);
    const span = getMatchSpan(match);
    return term && !overlapsAny(span, kept) ? [{ ...span, term, isAbbreviation: true }] : [];
  });
  return sortSpans([...kept, ...defined]);
}
