import type { Span } from '@/models/label/passage';
import { buildAlternation, compilePattern, HYPHEN, matchEvery } from '../text/patterns';
import { getMatchSpan } from '../text/spans';
import { COMPARATOR_PREFIX, COMPARATOR_SUFFIX, parseComparator } from './comparators';

interface WeightMention extends Span {
  label: string;
}

type WeightParts = Partial<Record<'prefix' | 'from' | 'connector' | 'count' | 'suffix', string>>;

const NUMBER = '\\d{1,3}(?:[.,]\\d)?';
const CONNECTOR = `${buildAlternation('to', 'and', HYPHEN)} ?(?:${COMPARATOR_PREFIX} ?)?`;
// "kg/m²" is a body mass index.
const KILOGRAMS = '(?:kg|kilograms)\\b(?! ?/)';
const WEIGHT_PATTERN = compilePattern(
  `(?<![\\w.])(?:(?<prefix>${COMPARATOR_PREFIX}) ?)?` +
    `(?:(?<from>${NUMBER}) ?(?:kg ?)?(?<connector>${CONNECTOR}))?` +
    `(?<count>${NUMBER}) ?${KILOGRAMS}(?: (?<suffix>${COMPARATOR_SUFFIX}))?`,
  'gi',
);

function formatWeight({ prefix, from, connector, count, suffix }: WeightParts): string | null {
  if (from) return `${from} to ${parseComparator(connector) === '<' ? '<' : ''}${count} kg`;
  const comparator = parseComparator(prefix, suffix);
  return comparator && `${comparator}${count} kg`;
}

/** Body weight limits: "weighing at least 40 kg" is labelled `≥40 kg`. */
export function findWeightMentions(text: string): WeightMention[] {
  if (!/kg|kilogram/i.test(text)) return [];
  return matchEvery(WEIGHT_PATTERN, text).flatMap((match) => {
    const label = formatWeight(match.groups ?? {});
    return label ? [{ ...getMatchSpan(match), label }] : [];
  });
}
