import type { Span } from '@/models/label/passage';
import { collapseWhitespace } from '@/models/text-folding';

import { findAgeLimits } from '../../ages/age-limits';
import type { AgeRange } from '../../ages/age-range';
import { findWeightMentions } from '../../ages/weight-mentions';
import { compilePattern, HYPHEN, matchEvery } from '../../text/patterns';
import { getMatchSpan, mergeSpans, overlapsAny, sortSpans } from '../../text/spans';
import { splitTokens, type Token } from '../../text/tokens';
import type { TermKind } from '../../vocabulary';
import { findBiomarkerMentions, type BiomarkerMention } from './biomarker-mentions';
import { findTerms } from './terms';

export type Kind = TermKind | 'biomarker' | 'weight' | 'exclusion' | 'useVerb' | 'item';

/** A wording, with what it means. An unknown word has the kind `word` and an empty label. */
export interface Keyword extends Span {
  kind: Kind;
  label: string;
  biomarker?: BiomarkerMention;
  ageLimit?: AgeRange;
  /** The members of "unresectable or metastatic". */
  alternatives?: Keyword[];
  isBracketed: boolean;
  /** True for a condition before an unknown noun: "asthma monitoring". */
  isModifier: boolean;
}

const STAGE_NUMBER = '(?:IV|I{1,3}|[1-5])(?:[a-c]| ?[A-C])?\\b';
const STAGE_SEPARATOR = `(?: (?:\\([^()]{1,30}\\)|bulky|with \\w+ \\w+))?(?:,? (?:or|and|to) |, | ?${HYPHEN} ?|/)`;
const NUMBERED_STAGE_PATTERN = compilePattern(
  `\\b[Ss]tages? ${STAGE_NUMBER}(?:${STAGE_SEPARATOR}(?:[Ss]tage )?${STAGE_NUMBER}){0,4}(?!\\+)`,
  'g',
);

/** Sets every field, because keywords of one shape keep the engine from recompiling their readers. */
export function createKeyword(
  kind: Kind,
  { start, end }: Span,
  label = '',
  details: Partial<Keyword> = {},
): Keyword {
  const { biomarker, ageLimit, alternatives } = details;
  return {
    start,
    end,
    kind,
    label,
    biomarker,
    ageLimit,
    alternatives,
    isBracketed: false,
    isModifier: false,
  };
}

export function isKind(keyword: { kind: string } | undefined, ...kinds: Kind[]): boolean {
  return kinds.includes(keyword?.kind as Kind);
}

/** The wordings that have a grammar of their own. */
function parseKeywords(text: string, tokens: Token[]): Keyword[] {
  const keywords: Keyword[] = [];
  for (const biomarker of findBiomarkerMentions(text, tokens)) {
    const kind = biomarker.sign ? 'biomarker' : 'word';
    keywords.push(createKeyword(kind, biomarker, biomarker.label, { biomarker }));
  }
  for (const age of findAgeLimits(text))
    keywords.push(createKeyword('age', age, age.label, { ageLimit: age }));
  for (const weight of findWeightMentions(text))
    keywords.push(createKeyword('weight', weight, weight.label));
  for (const match of matchEvery(NUMBERED_STAGE_PATTERN, text)) {
    const numbers = collapseWhitespace(match[0]).replace(/ \(.*?\)|stages? /gi, '');
    keywords.push(createKeyword('stage', getMatchSpan(match), `Stage ${numbers}`));
  }
  return keywords;
}

/** Keeps the first of `known` keywords that overlap, and makes each other token an unknown word. */
function coverTokens(tokens: Token[], known: Keyword[]): Keyword[] {
  const keywords: Keyword[] = [];
  let index = 0;
  let end = 0;
  for (const token of tokens) {
    if (token.start < end) continue;
    while ((known[index]?.start ?? end) < end) index += 1;
    const next = known[index];
    const keyword = next && next.start < token.end ? next : createKeyword('word', token);
    if (keyword.kind !== 'filler') keywords.push(keyword);
    end = keyword.end;
  }
  return keywords;
}

/** All of `text` but its fillers as keywords, in order, before exclusions are applied. */
export function splitKeywords(text: string): Keyword[] {
  const tokens = splitTokens(text);
  const known = parseKeywords(text, tokens);
  // "From birth to 5 years" and "HIV-negative" hide the terms inside them.
  const claimedSpans = mergeSpans(known);
  for (const match of findTerms(text, tokens)) {
    const { kind, label, meaning = label } = match.term;
    if (!overlapsAny(match, claimedSpans)) known.push(createKeyword(kind, match, meaning));
  }
  return coverTokens(tokens, sortSpans(known));
}
