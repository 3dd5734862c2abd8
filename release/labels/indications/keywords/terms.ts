import flatMap from 'lodash/flatMap';
import memoize from 'lodash/memoize';

import { NON_PREFIX } from '../../text/grammar';
import { compilePattern, HYPHEN, matchBefore, matchEvery, matchFrom } from '../../text/patterns';
import { createTermMatcher, type TermMatch } from '../../text/term-matcher';
import type { Token } from '../../text/tokens';
import { VOCABULARY, type VocabularyTerm } from '../../vocabulary';

type Match = TermMatch<VocabularyTerm>;

const matchVocabulary = createTermMatcher(VOCABULARY);
const matchWording = memoize((wording: string) =>
  matchVocabulary(wording).find(({ start, end }) => end - start === wording.length),
);
const compileContext = memoize((source: string) => compilePattern(source, 'iy'));

// "Non-metastatic", "HIV-negative" and "influenza-like" do not mean the term inside them.
const PREFIX_PATTERN = compilePattern(
  `(?<=\\b(?:${NON_PREFIX}|(?:anti|pre|post|re)${HYPHEN}\\n?))`,
  'iy',
);
const SUFFIX_PATTERN = compilePattern(
  `(?:(?: ?\\(\\w{1,9})?\\))?(?:${HYPHEN} ?(?:like|free|ineligible|onset|independent)` +
    `|(?:${HYPHEN}|\\s){1,3}(?:(?:sero)?negative|uninfected|excluded|excepted|ineligible(?! for))` +
    '| \\((?:excluded|contraindicated|not (?:studied|recommended|indicated|established))\\))(?!\\w)',
  'iy',
);
// "WHO" is not "who", and the "of" in "end-of-dose" opens no phrase.
const NON_CONNECTIVE_PATTERN = /(?:WHO|WAS|AS|A|(?<=\w-)(?:of|to|on|in|and|\w+ing))\b|[oi]n-|at-/y;
const DEFINITION_PATTERN = /\s{0,3}\(\s?(?:\w{2,5}\+\s)?([a-z]{0,2}[A-Z][a-z]?[A-Z]\w{0,5})\s?\)/y;
const LAST_SEPARATOR_PATTERN = compilePattern(`(?<=(${HYPHEN}?,? (?:and/or|and|or) ))`, 'y');
const COMMA_PATTERN = compilePattern(`(?<=(${HYPHEN}?, ))`, 'y');
const MEMBER_PATTERN = compilePattern('(?<![\\w-])(?:[\\w-]+ ){0,2}[\\w-]+$');

function isMeant(text: string, { term, start, end }: Match): boolean {
  if (term.requiredContext && !matchFrom(compileContext(term.requiredContext), text, end))
    return false;
  if (!term.isMedical) return !matchFrom(NON_CONNECTIVE_PATTERN, text, start);
  return !matchFrom(PREFIX_PATTERN, text, start) && !matchFrom(SUFFIX_PATTERN, text, end);
}

/** "Small intestine cancer" gives itself, "intestine cancer" and "cancer". */
function listEndings(wording = ''): string[] {
  return matchEvery(/\S+/g, wording).map(({ index }) => wording.slice(index));
}

/** The members before `start` that share the last words of `last`: "breast, lung or ovarian cancer". */
function findListedTerms(text: string, last: Match, start: number, minimumStart: number): Match[] {
  const separator = matchFrom(
    start === last.start ? LAST_SEPARATOR_PATTERN : COMMA_PATTERN,
    text,
    start,
  );
  const end = start - (separator?.[1]?.length ?? Infinity);
  if (end <= minimumStart) return [];
  const sharedEndings = listEndings(text.slice(last.start, last.end)).slice(1);
  for (const member of listEndings(matchBefore(MEMBER_PATTERN, text, end)?.[0])) {
    for (const sharedEnding of sharedEndings) {
      const match = matchWording(`${member} ${sharedEnding}`);
      if (match?.term.kind !== last.term.kind || end - member.length < minimumStart) continue;
      const listed = { term: match.term, start: end - member.length, end, isAbbreviation: false };
      return [...findListedTerms(text, last, listed.start, minimumStart), listed];
    }
  }
  return [];
}

/** An abbreviation means what `text` defines it as: "ulcerative colitis (UC)". */
function resolveAbbreviations(text: string, tokens: Token[], matches: Match[]): Match[] {
  const spelledOut = matches.filter(({ isAbbreviation }) => !isAbbreviation);
  const definitions = new Map<string, VocabularyTerm | null>();
  for (const { term, start, end, isAbbreviation } of matches) {
    if (term.kind !== 'condition') continue;
    const short = isAbbreviation
      ? text.slice(start, end)
      : matchFrom(DEFINITION_PATTERN, text, end)?.[1];
    if (!short) continue;
    if (!isAbbreviation && short.toLowerCase().includes(text.charAt(start).toLowerCase())) {
      definitions.set(short, term);
    } else if (text[start - 1] === '(' && !spelledOut.some((other) => other.term === term)) {
      // Other words with these initials define it: "continuous airway pressure (CAP)".
      const longForm = `\\b${short.replace(/[^A-Z]/g, '').replace(/./g, '$&\\w+\\W+')}$`;
      if (matchBefore(compilePattern(longForm), text, start)) definitions.set(short, null);
    }
  }
  if (definitions.size === 0) return matches;
  const resolved = matches.filter(({ start, end }) => !definitions.has(text.slice(start, end)));
  for (const { start, end, keys } of tokens) {
    const term = definitions.get(keys.abbreviationKey);
    if (term) resolved.push({ term, start, end, isAbbreviation: true });
  }
  return resolved;
}

/** The vocabulary's terms that `text` means, in no order. */
export function findTerms(text: string, tokens: Token[]): Match[] {
  const matches = matchVocabulary(text, tokens);
  const medical = matches.filter(({ term }) => term.isMedical);
  const listed = flatMap(medical, (match, index) =>
    findListedTerms(text, match, match.start, (index > 0 && medical[index - 1]?.end) || 0),
  );
  // A listed member comes first, and so hides the shorter term that it starts with.
  return resolveAbbreviations(text, tokens, listed.concat(matches)).filter((match) =>
    isMeant(text, match),
  );
}
