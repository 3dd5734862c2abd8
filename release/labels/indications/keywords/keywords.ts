import type { Span } from '@/models/label/passage';
import { collapseWhitespace } from '@/models/text-folding';

import { findAgeLimits } from '../../ages/age-limits';
import type { AgeRange } from '../../ages/age-range';
import { findWeightMentions } from '../../ages/weight-mentions';
import { compilePattern, HYPHEN } from '../../text/patterns';
import { findSpans, mergeSpans, overlapsAny, sortSpans } from '../../text/spans';
import { splitTokens } from '../../text/tokens';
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
  isBracketed?: boolean;
}

const STAGE_NUMBER = '(?:IV|I{1,3}|[1-5])(?:[a-c]| ?[A-C])?\\b';
const STAGE_SEPARATOR = `(?: (?:\\([^()]{1,30}\\)|bulky|with \\w+ \\w+))?(?:,? (?:or|and|to) |, | ?${HYPHEN} ?|/)`;
const NUMBERED_STAGE_PATTERN = compilePattern(
  `\\b[Ss]tages? ${STAGE_NUMBER}(?:${STAGE_SEPARATOR}(?:[Ss]tage )?${STAGE_NUMBER}){0,4}(?!\\+)`,
  'g',
);

export function createKeyword(kind: Kind, { start, end }: Span, label = ''): Keyword {
  return { start, end, kind, label };
}

export function isKind(keyword: { kind: string } | undefined, ...kinds: Kind[]): boolean {
  return kinds.includes(keyword?.kind as Kind);
}

/** All of `text` as keywords that do not overlap, in order, before exclusions are applied. */
export function splitKeywords(text: string): Keyword[] {
  const tokens = splitTokens(text);
  const parsed: Keyword[] = [
    ...findBiomarkerMentions(text, tokens).map((biomarker) => ({
      ...createKeyword(biomarker.sign ? 'biomarker' : 'word', biomarker, biomarker.label),
      biomarker,
    })),
    ...findAgeLimits(text).map((age) => ({ ...age, kind: 'age' as const, ageLimit: age })),
    ...findWeightMentions(text).map((weight) => createKeyword('weight', weight, weight.label)),
    ...findSpans(NUMBERED_STAGE_PATTERN, text).map((span) => {
      const wording = collapseWhitespace(text.slice(span.start, span.end));
      return createKeyword('stage', span, `Stage ${wording.replace(/ \(.*?\)|stages? /gi, '')}`);
    }),
  ];
  // "From birth to 5 years" and "HIV-negative" hide the terms inside them.
  const claimedSpans = mergeSpans(parsed);
  const terms = findTerms(text, tokens)
    .filter((match) => !overlapsAny(match, claimedSpans))
    .map((match) => createKeyword(match.term.kind, match, match.term.meaning ?? match.term.label));
  const pending = sortSpans([...parsed, ...terms]).reverse();
  const keywords: Keyword[] = [];
  let end = 0;
  for (const token of tokens) {
    if (token.start < end) continue;
    while ((pending.at(-1)?.start ?? Infinity) < end) pending.pop();
    const known = pending.at(-1);
    const keyword = known && known.start < token.end ? known : createKeyword('word', token);
    keywords.push(keyword);
    end = keyword.end;
  }
  return keywords;
}
