import { findAgeLimits } from '@/models/age/age-limits';
import { findWeightMentions } from '../../ages/weight-mentions';
import { collapseWhitespace } from '@/models/text-folding';
import { findBiomarkerMentions } from '../biomarker-mentions';
import type { Badge, BadgeCategory, Span } from '@/models/label/passage';
import { buildAlternation, compilePattern, HYPHEN, matchEvery } from '@/models/glance/patterns';
import { getMatchSpan, mergeSpans, overlapsAny, sortSpans } from '@/models/label/spans';
import { splitTokens } from '@/models/glance/tokens';
import { findTermKeywords } from './term-keywords';

/** A longer highlight would no longer point at the badge's words. */
const MAX_EVIDENCE_LENGTH = 120;

const STAGE_NUMBER = '(?:IV|I{1,3}|[1-5])(?:[a-c]| ?[A-C])?\\b';
const STAGE_DETAIL = buildAlternation('\\([^()]{1,30}\\)', 'bulky', 'with \\w+ \\w+');
const NUMBERED_STAGE_PATTERN = compilePattern(
  `\\b[Ss]tages? (${STAGE_NUMBER}(?:(?: ${STAGE_DETAIL})?(?:,? (?:or|and|to) |, | ?${HYPHEN} ?|/)(?:[Ss]tage )?${STAGE_NUMBER}){0,4})(?!\\+)`,
  'g',
);

function findNumberedStages(text: string): (Span & { label: string })[] {
  return matchEvery(NUMBERED_STAGE_PATTERN, text).map((match) => ({
    ...getMatchSpan(match),
    label: `Stage ${collapseWhitespace(match[1] ?? '').replace(/ \(.*?\)|stage /gi, '')}`,
  }));
}

function createKeywords(category: BadgeCategory, mentions: (Span & { label: string })[]): Badge[] {
  return mentions.map(({ start, end, label }) => ({
    start: Math.max(start, end - MAX_EVIDENCE_LENGTH),
    end,
    label,
    category,
  }));
}

/** Every wording in `text` that could be a badge, in order, before exclusions are applied. */
export function findKeywords(text: string): Badge[] {
  const tokens = splitTokens(text);
  const biomarkers = findBiomarkerMentions(text, tokens);
  const limits = [...findAgeLimits(text), ...findWeightMentions(text)];
  // "From birth to 5 years" and "HIV-negative" hide the terms inside them.
  const claimedSpans = mergeSpans([...biomarkers, ...limits]);
  return sortSpans([
    ...createKeywords(
      'biomarker',
      biomarkers.filter(({ sign }) => sign !== null),
    ),
    ...createKeywords('population', limits),
    ...createKeywords('stage', findNumberedStages(text)),
    ...findTermKeywords(text, tokens).filter((keyword) => !overlapsAny(keyword, claimedSpans)),
  ]);
}
