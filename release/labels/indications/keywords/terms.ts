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
const PREFIX = `${NON_PREFIX}|(?:anti|pre|post|re)${HYPHEN}\\n?`;
const PREFIX_PATTERN = compilePattern(`(?<=\\b(?:${PREFIX}))`, 'iy');
const SUFFIX =
  `${HYPHEN} ?(?:like|free|ineligible|onset|independent)` +
  `|(?:${HYPHEN}|\\s){1,3}(?:(?:sero)?negative|uninfected|excluded|excepted|ineligible(?! for))` +
  '| \\((?:excluded|contraindicated|not (?:studied|recommended|indicated|established))\\)';
const SUFFIX_PATTERN = compilePattern(`(?:(?: ?\\(\\w{1,9})?\\))?(?:${SUFFIX})(?!\\w)`, 'iy');
// "WHO" is not "who", and the "of" in "end-of-dose" opens no phrase.
const NON_CONNECTIVE_PATTERN = /WHO|W?AS|(?<=\w\s)A\b|(?<=\w-)(?:of|to|on|in|and)|(?:on|in|at)-/y;
const DEFINITION_PATTERN = /\s{0,3}\(\s?(?:\w{2,5}\+\s)?([a-z]{0,2}[A-Z][a-z]?[A-Z]\w{0,5})\s?\)/y;
const LAST_SEPARATOR_PATTERN = compilePattern(`(?<=(${HYPHEN}?,? (?:and/or|and|or) ))`, 'y');
const COMMA_PATTERN = compilePattern(`(?<=(${HYPHEN}?, ))`, 'y');
const MEMBER_PATTERN = compilePattern('(?<![\\w-])(?:[\\w-]+ ){0,2}[\\w-]+$');

function isMeant(text: string, { term, start, end }: Match): boolean {
  const { requiredContext, isMedical } = term;
  if (requiredContext && !matchFrom(compileContext(requiredContext), text, end)) return false;
  if (!isMedical) return end - start > 3 || !matchFrom(NON_CONNECTIVE_PATTERN, text, start);
  return !matchFrom(PREFIX_PATTERN, text, start) && !matchFrom(SUFFIX_PATTERN, text, end);
}

/** "Small intestine cancer" gives itself, "intestine cancer" and "cancer". */
function listEndings(wording = ''): string[] {
  return matchEvery(/\S+/g, wording).map(({ index }) => wording.slice(index));
}

/** The members before `start` that share the last words of `last`: "breast, lung or ovarian cancer". */
function findListedTerms(text: string, last: Match, start: number, minimumStart: number): Match[] {
  const pattern = start === last.start ? LAST_SEPARATOR_PATTERN : COMMA_PATTERN;
  const end = start - (matchFrom(pattern, text, start)?.[1]?.length ?? start);
  if (end <= minimumStart) return [];
  for (const member of listEndings(matchBefore(MEMBER_PATTERN, text, end)?.[0])) {
    for (const sharedEnding of listEndings(text.slice(last.start, last.end)).slice(1)) {
      const match = matchWording(`${member} ${sharedEnding}`);
      if (match?.term.kind !== last.term.kind || end - member.length < minimumStart) continue;
      const listed = { term: match.term, start: end - member.length, end, isAbbreviation: false };
      return [...findListedTerms(text, last, listed.start, minimumStart), listed];
    }
  }
  return [];
}

/** The vocabulary's terms that `text` means. Of two with one span, the first counts. */
export function findTerms(text: string, tokens: Token[]): Match[] {
  const derived: Match[] = [];
  const matches: Match[] = [];
  // An abbreviation means what `text` defines it as: "ulcerative colitis (UC)". Null has no term.
  const definitions = new Map<string, VocabularyTerm | null>();
  let medicalEnd = 0;
  for (const match of matchVocabulary(text, tokens)) {
    const { term, start, end, isAbbreviation } = match;
    const word = isAbbreviation && term.kind === 'condition' ? text.slice(start, end) : '';
    if (word && text[start - 1] === '(' && !definitions.has(word)) definitions.set(word, null);
    if ((word && definitions.has(word)) || !isMeant(text, match)) continue;
    matches.push(match);
    if (!term.isMedical) continue;
    derived.push(...findListedTerms(text, match, start, medicalEnd));
    medicalEnd = end;
    const short = term.kind === 'condition' && matchFrom(DEFINITION_PATTERN, text, end)?.[1];
    const hasInitial = short && short.toLowerCase().includes(text.charAt(start).toLowerCase());
    if (hasInitial) definitions.set(short, term);
  }
  for (const { start, end, word } of definitions.size > 0 ? tokens : []) {
    const term = definitions.get(word);
    if (term) derived.push({ term, start, end, isAbbreviation: true });
  }
  return derived.filter((match) => isMeant(text, match)).concat(matches);
}
