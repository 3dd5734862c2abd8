import { foldText } from './text-folding';

// Every pattern is matched against `foldText` output.

/** Companies that the sources write with different first words. The first match applies. */
const NAME_VARIANTS: [RegExp, string][] = [
  [/^astra zeneca/, 'astrazeneca'],
  [/^(?:aaa|advanced accelerator)\b/, 'aaa'],
  [/^bms\b/, 'bristol'],
  [/^(?:dr )?reddy/, 'reddy'],
  [/^eli lilly/, 'lilly'],
  [/gedeon richter/, 'gedeon'],
  [/^grue?nenthal/, 'grunenthal'],
  [/^(?:gsk\b|glaxo|smithkline)/, 'gsk'],
  [/^hoffmann? la roche|^f hoffmann/, 'roche'],
  [/^j (?:and )?j\b/, 'johnson'],
  // Two unrelated companies are named Merck. The German one is EMD in the US.
  [/^(?:emd|merck (?:europe|healthcare|kgaa|serono))\b/, 'merck kgaa'],
  [/^msd\b/, 'merck'],
  [/^modernatx/, 'moderna'],
  [/^gd searle/, 'searle'],
  [/^(?:swedish orphan|biovitrum)/, 'sobi'],
];

/** An article, a kind of business or a founder's initial before the name itself. */
const LEADING_WORDS =
  /^(?:(?:the|les|labs?|laboratoires?|laboratorios|in?stituto|farm\w+|[a-z]) )+/;
const SPACED_INITIALS = /\b[a-z](?: [a-z]\b)+/g;

/** First words that unrelated companies share. */
const AMBIGUOUS_WORDS = new Set(
  `advanced air alpha am american and bio blue ca cancer central continental dr gen general global
  hong human international intl jiangsu la meridian nanjing national new nippon nova of on pharm
  pharma rare sage shandong shanghai sk st united univ university us viridian zhejiang`.split(
    /\s+/,
  ),
);

/** FDA truncates and contracts later words: "Therap", "Medcl". */
const STABLE_PREFIX_LENGTH = 3;

/**
 * Equal for one company across spellings, legal forms, national subsidiaries and FDA's truncations:
 * "Novo" and "Novo Nordisk A/S". It ignores ownership, so Genentech differs from Roche. Empty when
 * `company` names nothing; an empty key must not be matched.
 */
export function getCompanyKey(company: string | null): string {
  const name = foldText(company ?? '');
  const variant = NAME_VARIANTS.find(([pattern]) => pattern.test(name));
  if (variant) return variant[1];

  const words = name
    .replace(SPACED_INITIALS, (initials) => initials.replaceAll(' ', ''))
    .replace(LEADING_WORDS, '')
    .split(' ');
  const distinctiveIndex = words.findIndex((word) => !AMBIGUOUS_WORDS.has(word));
  return (distinctiveIndex === -1 ? words : words.slice(0, distinctiveIndex + 1))
    .map((word, index) => (index === 0 ? word : word.slice(0, STABLE_PREFIX_LENGTH)))
    .join(' ');
}
