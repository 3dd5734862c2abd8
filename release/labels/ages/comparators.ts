import { buildAlternation, compilePattern } from '../text/patterns';

export type Comparator = '≥' | '>' | '≤' | '<';

// Inclusive wordings come first, because "less than or equal to" contains "less than".
const PREFIXES: [Comparator, string][] = [
  // EMA's table writes a lost ≥ as "?". U+F0B3 is ≥ in the Symbol font of a PDF.
  [
    '≥',
    '≥|>=|\\?|\uf0b3|at least|(?:greater|more) (?:than )?or equal to|from|minimum(?: (?:body )?weight of)?',
  ],
  ['≤', '≤|<=|less than or equal to|up to(?: and including)?'],
  ['>', '>|over|above|(?:older|more|greater) than'],
  ['<', '<|under|below|(?:younger|less) than'],
];

const LOWER_BOUND_SUFFIX = buildAlternation(
  'older',
  'above',
  'over',
  'more',
  'greater',
  'higher',
  'upwards?',
);
const UPPER_BOUND_SUFFIX = buildAlternation('younger', 'below', 'under', 'less');

export const COMPARATOR_PREFIX = buildAlternation(...PREFIXES.map(([, source]) => source));
// The lookahead leaves "and over 30 kg" to the limit that it opens.
export const COMPARATOR_SUFFIX = `(?:and|or) ${buildAlternation(LOWER_BOUND_SUFFIX, UPPER_BOUND_SUFFIX)}\\b(?! than| \\d+ ?(?:kg|year|month))`;

const PREFIX_PATTERNS = PREFIXES.map(([comparator, source]) => ({
  comparator,
  pattern: compilePattern(source),
}));
const UPPER_BOUND_SUFFIX_PATTERN = compilePattern(UPPER_BOUND_SUFFIX);

/** Reads the words before a number ("at least") and after its unit ("or more"). */
export function parseComparator(prefix = '', suffix = ''): Comparator | null {
  if (suffix) return UPPER_BOUND_SUFFIX_PATTERN.test(suffix) ? '≤' : '≥';
  return PREFIX_PATTERNS.find(({ pattern }) => pattern.test(prefix))?.comparator ?? null;
}
