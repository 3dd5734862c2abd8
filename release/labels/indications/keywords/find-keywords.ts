import { collapseWhitespace } from '@/models/text-folding';

import { findAgeLimits } from '../../ages/age-limits';
import { findWeightMentions } from '../../ages/weight-mentions';
import { buildAlternation, compilePattern, HYPHEN, matchEvery } from '../../text/patterns';
import { getMatchSpan, mergeSpans, overlapsAny, sortSpans } from '../../text/spans';
import type { Token } from '../../text/tokens';
import { findBiomarkerMentions } from './biomarker-mentions';
import { createKeyword, type Keyword } from './keyword';
import { findTermKeywords } from './term-keywords';

const STAGE_NUMBER = '(?:IV|I{1,3}|[1-5])(?:[a-c]| ?[A-C])?\\b';
const STAGE_DETAIL = buildAlternation('\\([^()]{1,30}\\)', 'bulky', 'with \\w+ \\w+');
const NUMBERED_STAGE_PATTERN = compilePattern(
  `\\b[Ss]tages? (${STAGE_NUMBER}(?:(?: ${STAGE_DETAIL})?(?:,? (?:or|and|to) |, | ?${HYPHEN} ?|/)(?:[Ss]tage )?${STAGE_NUMBER}){0,4})(?!\\+)`,
  'g',
);

/** Every known wording in `text`, in order, before exclusions are applied. */
export function findKeywords(text: string, tokens: Token[]): Keyword[] {
  const parsedKeywords: Keyword[] = [
    ...findBiomarkerMentions(text, tokens).map((biomarker) => ({
      ...createKeyword(biomarker.sign ? 'biomarker' : 'word', biomarker, biomarker.label),
      biomarker,
    })),
    ...findAgeLimits(text).map((age) => ({
      ...createKeyword('age', age, age.label),
      ageLimit: age,
    })),
    ...findWeightMentions(text).map((weight) => createKeyword('weight', weight, weight.label)),
    ...matchEvery(NUMBERED_STAGE_PATTERN, text).map((match) => {
      const numbers = collapseWhitespace(match[1] ?? '').replace(/ \(.*?\)|stage /gi, '');
      return createKeyword('stage', getMatchSpan(match), `Stage ${numbers}`);
    }),
  ];
  // "From birth to 5 years" and "HIV-negative" hide the terms inside them.
  const claimedSpans = mergeSpans(parsedKeywords);
  const terms = findTermKeywords(text, tokens).filter((term) => !overlapsAny(term, claimedSpans));
  return sortSpans([...parsedKeywords, ...terms]);
}
