import type { Span } from '@/models/label/passage';
import { collapseWhitespace } from '@/models/text-folding';

import { findAgeLimits } from '../../ages/age-limits';
import type { AgeRange } from '../../ages/age-range';
import { findWeightMentions } from '../../ages/weight-mentions';
import { compilePattern, HYPHEN, matchEvery, matchFrom } from '../../text/patterns';
import { getMatchSpan, mergeSpans, findOverlap } from '../../text/spans';
import { splitTokens, type Token } from '../../text/tokens';
import type { TermKind } from '../../vocabulary';
import { joinLabels } from '../../vocabulary/running-text';
import { findBiomarkerMentions, type BiomarkerMention } from './biomarker-mentions';
import { findTerms } from './terms';

export type Kind = TermKind | 'biomarker' | 'weight' | 'exclusion' | 'item' | 'context';

/** A wording, with what it means. */
export interface Keyword extends Span {
  kind: Kind;
  label: string;
  biomarker: BiomarkerMention | null;
  ageLimit: AgeRange | null;
  /** The parts of "unresectable or metastatic", or the conditions in brackets after a noun. */
  members: Keyword[] | null;
}

/** A longer highlight would no longer point at the badge's words. */
export const MAX_EVIDENCE_LENGTH = 120;

const CLASS = '(?:[Ss]tage|[Gg]enotype|[Ss]ero(?:type|group)|[Gg]rade|[Gg]roup|[Tt]ype|[Cc]lass)s?';
const NUMERAL = '(?:(?:[IV]{1,3}|\\d{1,2})(?:[a-c]| ?[A-C])?|\\d{0,2}[A-Z](?: ?\\d)?)\\b(?!\\+)';
const SEPARATOR = `(?: (?:\\([^()]{1,30}\\)|bulky|with \\w+ \\w+))?(?:,? (?:or|and|to) |, | ?${HYPHEN} ?|/)`;
// Of "stage II or III", "genotype 1, 2 or 4" and bare numbers, only a stage gives a badge.
const NUMBERING = `(?:NYHA )?${CLASS} ${NUMERAL}(?:${SEPARATOR}(?:[Ss]tage )?${NUMERAL}){0,24}`;
const NUMBERING_PATTERN = compilePattern(`\\b(?:${NUMBERING}(?: infection)?|\\d+\\b)`, 'g');
// "Fluconazole-resistant" and "HIV-associated" restrict the name after them, whatever their first part.
const COMPOUND_PATTERN =
  /(?:-\w+)*[-‑ ](?:induced|associated|related|mediated|resistant|responsive|dependent)\s(?!by|on|to|with)/y;
const COMPOUND_KINDS: Kind[] = ['unknown', 'condition', 'therapy', 'purpose'];

/** Sets every field, because keywords of one shape keep the engine from recompiling their readers. */
export function createKeyword(kind: Kind, { start, end }: Span, label = ''): Keyword {
  return { start, end, kind, label, biomarker: null, ageLimit: null, members: null };
}

export function isKind(keyword: Keyword | undefined, kinds: Kind[]): boolean {
  return keyword !== undefined && kinds.includes(keyword.kind);
}

export function listMembers(keyword: Keyword): Keyword[] {
  return keyword.members ?? [keyword];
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
  // "From birth to 5 years" and "HIV-negative" hide the terms inside them.
  const claimedSpans = mergeSpans(keywords);
  for (const match of findTerms(text, tokens)) {
    const { kind, label, meaning = label } = match.term;
    if (!findOverlap(match, claimedSpans)) keywords.push(createKeyword(kind, match, meaning));
  }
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
    const next = known[index];
    const keyword = next && next.start < token.end ? next : createKeyword('unknown', token);
    if (isKind(keyword, COMPOUND_KINDS) && matchFrom(COMPOUND_PATTERN, text, keyword.end))
      keyword.kind = 'restrictor';
    if (keyword.kind !== 'filler') keywords.push(keyword);
    end = keyword.end;
  }
  return keywords;
}
