import { findAgeMentions, type AgeMention } from '../age/age-mentions';
import { formatAgeRange } from '../age/age-range';
import type { Passage } from '../glance/passage';
import { mergeSpans, overlapsAny } from '../glance/spans';

export function findPopulationAges(text: string, passages: Passage[]): AgeMention[] {
  const ruledOutSpans = mergeSpans(passages.flatMap((passage) => passage.ruledOut));
  return findAgeMentions(text).filter(
    (mention) => !mention.isRiskFactor && !overlapsAny(mention, ruledOutSpans),
  );
}
export interface TextAges {
  text: string;
  mentions: AgeMention[];
}
export function readAges(text: string, passages: Passage[]): TextAges {
  return { text, mentions: findPopulationAges(text, passages) };
}

export function formatAgeLimit(texts: TextAges[]): string | null {
  const mentions = texts.flatMap((text) => text.mentions);
  if (mentions.length === 0 || mentions.some(({ minimumDays }) => minimumDays === null))
    return null;
  const maximumDays = Math.max(...mentions.map((mention) => mention.maximumDays ?? Infinity));
  return formatAgeRange({
    minimumDays: Math.min(...mentions.map((mention) => mention.minimumDays ?? 0)),
    maximumDays: Number.isFinite(maximumDays) ? maximumDays : null,
  });
}
