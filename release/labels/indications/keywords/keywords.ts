import { collapseWhitespace } from '@/models/text-folding';

import { findAgeLimits } from '../../ages/age-limits';
import type { AgeRange } from '../../ages/age-range';
import { findWeightMentions } from '../../ages/weight-mentions';
import { NON_PREFIX } from '../../text/grammar';
import { compilePattern, HYPHEN, matchEvery, matchFrom } from '../../text/patterns';
import { getMatchSpan, type Span } from '../../text/spans';
import { createTermMatcher, splitTokens, type Token } from '../../text/term-matcher';
import { VOCABULARY, type TermKind, type VocabularyTerm } from '../../vocabulary';
import { joinLabels } from '../../vocabulary/running-text';
import { findBiomarkerMentions, type BiomarkerMention } from './biomarker-mentions';

const matchVocabulary = createTermMatcher(VOCABULARY);
type Match = ReturnType<typeof matchVocabulary>[number];

// "Non-metastatic", "HIV-negative" and "influenza-like" do not mean the term inside them.
const PREFIX = `(?<=\\b(?:${NON_PREFIX}|(?:anti|pre|post|re)${HYPHEN}\\n?))`;
const PREFIX_PATTERN = compilePattern(PREFIX, 'iy');
const SUFFIX =
  `${HYPHEN} ?(?:like|free|risk|ineligible|onset|independent)` +
  `|(?:${HYPHEN}|\\s){1,3}(?:(?:sero)?negative|uninfected|excluded|excepted|ineligible(?! for))` +
  '| \\((?:excluded|contraindicated|not (?:studied|recommended|indicated|established))\\)';
const SUFFIX_PATTERN = compilePattern(`(?:(?: ?\\(\\w{1,9})?\\))?(?:${SUFFIX})(?!\\w)`, 'iy');
// "WHO" is not "who", and the "of" in "end-of-dose" opens no phrase.
const NON_CONNECTIVE_PATTERN = /WHO|W?AS|(?<=\w\s)A\b|(?<=\w-)(?:of|to|on|in|and)|(?:on|in|at)-/y;
const DEFINITION_PATTERN = /\s{0,3}\(\s?(?:\w{2,5}\+\s)?([a-z]{0,2}[A-Z][a-z]?[A-Z]\w{0,5})\s?\)/y;
const SEPARATORS = [',', 'and', 'or'];
const MAX_MEMBER_TOKEN_COUNT = 3;
const MAX_NAME_TOKEN_COUNT = 12;

function isMeant(text: string, { term, start, end }: Match): boolean {
  if (term.contextPattern && !matchFrom(term.contextPattern, text, end)) return false;
  if (!term.isMedical) return end - start > 3 || !matchFrom(NON_CONNECTIVE_PATTERN, text, start);
  return !matchFrom(PREFIX_PATTERN, text, start) && !matchFrom(SUFFIX_PATTERN, text, end);
}

/** The members before token `index` that share an ending of `last`: "breast, lung or ovarian cancer". */
function findListedTerms(
  tokens: Token[],
  last: Match,
  index: number,
  minimumStart: number,
): Match[] {
  let end = index;
  while (end > 0 && SEPARATORS.includes(tokens[end - 1]?.word ?? '')) end -= 1;
  if (end === index || (index === last.index && tokens[index - 1]?.word === ',')) return [];
  const name = tokens.slice(last.index, last.index + MAX_NAME_TOKEN_COUNT);
  for (let start = Math.max(0, end - MAX_MEMBER_TOKEN_COUNT); start < end; start += 1)
    for (let shared = 1; (name[shared]?.end ?? Infinity) <= last.end; shared += 1) {
      const [match] = matchVocabulary('', tokens.slice(start, end).concat(name.slice(shared)));
      const isWhole = match?.index === 0 && match.end === last.end && match.start >= minimumStart;
      if (!isWhole || match.term.kind !== last.term.kind || match.term === last.term) continue;
      match.end = tokens[end - 1]?.end ?? 0;
      return [...findListedTerms(tokens, last, start, minimumStart), match];
    }
  return [];
}

/** The vocabulary's terms that `text` means. Of two with one span, the first counts. */
function findTerms(text: string, tokens: Token[]): Match[] {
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
    derived.push(...findListedTerms(tokens, match, match.index, medicalEnd));
    medicalEnd = end;
    const short = term.kind === 'condition' && matchFrom(DEFINITION_PATTERN, text, end)?.[1];
    const initial = text.charAt(start).toLowerCase();
    if (short && short.slice(0, -1).toLowerCase().includes(initial)) definitions.set(short, term);
  }
  for (const { start, end, word } of definitions.size > 0 ? tokens : []) {
    const term = definitions.get(word);
    if (term) derived.push({ term, start, end, index: 0, isAbbreviation: true });
  }
  return derived.filter((match) => isMeant(text, match)).concat(matches);
}

export type Kind = TermKind | 'biomarker' | 'weight' | 'exclusion' | 'item' | 'context';

/** A wording, with what it means. */
export interface Keyword extends Span {
  kind: Kind;
  label: string;
  biomarker: BiomarkerMention | null;
  ageLimit: AgeRange | null;
  members: Keyword[] | null; // The parts of "mild or severe", or the names in brackets after a noun.
}

/** A longer highlight would no longer point at the badge's words. */
export const MAX_EVIDENCE_LENGTH = 120;

const CLASS = '(?:[Ss]tage|[Gg]enotype|[Ss]ero(?:type|group)|[Gg]rade|[Gg]roup|[Tt]ype|[Cc]lass)s?';
const NUMERAL = '(?:(?:[IV]{1,3}|\\d{1,2})(?:[a-c]| ?[A-C])?|\\d{0,2}[A-Z](?: ?\\d)?)\\b(?!\\+)';
const SEPARATOR = `(?: (?:\\([^()]{1,30}\\)|bulky|with \\w+ \\w+))?(?:,? (?:or|and|to) |, | ?${HYPHEN} ?|/)`;
// Of "stage II or III", "genotype 1, 2 or 4" and bare numbers, only a stage gives a badge.
const NUMBERING = `(?:NYHA |WHO [Ff]unctional )?${CLASS} (?:\\(FC\\) )?${NUMERAL}(?:${SEPARATOR}(?:[Ss]tage )?${NUMERAL}){0,24}`;
const NUMBERING_PATTERN = compilePattern(`\\b(?:${NUMBERING}(?: infection)?|\\d+\\b)`, 'g');
// "Fluconazole-resistant" and "HIV-associated" restrict the name after them, whatever their first part.
const COMPOUND_PATTERN =
  /(?:-\w+)*[-‑ ](?:induced|associated|related|mediated|resistant|responsive|dependent)\s(?!by|on|to|with)/y;
const COMPOUND_KINDS: Kind[] = ['unknown', 'condition', 'therapy', 'purpose'];

/** Sets every field, because keywords of one shape keep the engine from recompiling their readers. */
export function createKeyword(kind: Kind, { start, end }: Span, label = ''): Keyword {
  return { start, end, kind, label, biomarker: null, ageLimit: null, members: null };
}

export const listMembers = (keyword: Keyword): Keyword[] => keyword.members ?? [keyword];
export const isKind = (keyword: Keyword | undefined, kinds: Kind[]): boolean =>
  keyword !== undefined && kinds.includes(keyword.kind);

/** True when `word` is one of `keywords`, or a member of one. */
export function isAmong({ label }: Keyword, keywords: Keyword[]): boolean {
  return keywords.some((each) => listMembers(each).some((member) => member.label === label));
}

export function joinKeywords(first: Keyword, separator: string, second: Keyword): Keyword {
  const end = second.end - first.start <= MAX_EVIDENCE_LENGTH ? second.end : first.end;
  const label = joinLabels(first.label, separator, second.label);
  const members = listMembers(first).concat(listMembers(second));
  return Object.assign(createKeyword(first.kind, { start: first.start, end }, label), { members });
}

/** The known wordings of `text`. Of two that start together, the longer comes first. */
function findKeywords(text: string, tokens: Token[]): Keyword[] {
  const keywords: Keyword[] = [];
  for (const biomarker of findBiomarkerMentions(text, tokens)) {
    const kind = biomarker.sign ? 'biomarker' : 'unknown';
    keywords.push(Object.assign(createKeyword(kind, biomarker, biomarker.label), { biomarker }));
  }
  for (const age of findAgeLimits(text))
    keywords.push(Object.assign(createKeyword('age', age, age.label), { ageLimit: age }));
  for (const weight of findWeightMentions(text))
    keywords.push(createKeyword('weight', weight, weight.label));
  for (const match of findTerms(text, tokens))
    keywords.push(createKeyword(match.term.kind, match, match.term.meaning ?? match.term.label));
  for (const match of matchEvery(NUMBERING_PATTERN, text)) {
    const kind = /^stage/i.test(match[0]) ? 'stage' : 'filler';
    const numbers = collapseWhitespace(match[0]).replace(/ \(.*?\)|stages? /gi, '');
    keywords.push(createKeyword(kind, getMatchSpan(match), `Stage ${numbers}`));
  }
  return keywords.sort((first, second) => first.start - second.start || second.end - first.end);
}

/** All of `text` but its fillers as keywords, in order, before exclusions are applied. */
export function splitKeywords(text: string): Keyword[] {
  const tokens = splitTokens(text);
  const known = findKeywords(text, tokens);
  const keywords: Keyword[] = [];
  let index = 0;
  let end = 0;
  for (const token of tokens) {
    if (token.start < end) continue;
    while ((known[index]?.start ?? end) < end) index += 1;
    const isKnown = (known[index]?.start ?? token.end) < token.end;
    const keyword = (isKnown && known[index]) || createKeyword('unknown', token, token.word);
    if (COMPOUND_KINDS.includes(keyword.kind) && matchFrom(COMPOUND_PATTERN, text, keyword.end))
      keyword.kind = 'restrictor';
    if (keyword.kind !== 'filler') keywords.push(keyword);
    end = keyword.end;
  }
  return keywords;
}
