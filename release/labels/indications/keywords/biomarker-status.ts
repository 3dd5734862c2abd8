import { collapseWhitespace } from '@/models/text-folding';
import { NON_PREFIX } from '../../text/grammar';
import {
  buildAlternation,
  compilePattern,
  HYPHEN,
  matchBefore,
  matchFrom,
} from '../../text/patterns';

export type BiomarkerSign = 'positive' | 'negative' | null;

export interface BiomarkerStatus {
  /** Appended to the name in a badge. */
  suffix: string;
  sign: BiomarkerSign;
}

const NEGATIVE_STATUS: BiomarkerStatus = { suffix: '-negative', sign: 'negative' };

// In order of precedence: "mutation-negative" is negative, and "mutation status" is no result.
const STATUSES: (BiomarkerStatus & { source: string })[] = [
  {
    source: 'positive (?:or|and) negative|negative (?:or|and) positive|\\+/-',
    suffix: '',
    sign: null,
  },
  {
    source: `${NON_PREFIX}carriers or heterozygotes|heterozygotes or ${NON_PREFIX}carriers`,
    suffix: ' non-carrier or heterozygote',
    sign: 'negative',
  },
  {
    source: `wild${HYPHEN}? ?type|unmutated|non${HYPHEN}?mutated`,
    suffix: ' wild-type',
    sign: 'negative',
  },
  {
    source: `(?:sero)?negative|non${HYPHEN}?(?:carriers?|amplified|expressing)`,
    suffix: '-negative',
    sign: 'negative',
  },
  { source: '(?<!positive )(?:status|test(?:s|ing)?)', suffix: '', sign: null },
  { source: 'ultralow', suffix: '-ultralow', sign: 'positive' },
  { source: `low(?!${HYPHEN}? ?(?:grade|risk))`, suffix: '-low', sign: 'positive' },
  { source: 'mutations?|mutated|mutant|variants?', suffix: ' mutation', sign: 'positive' },
  {
    source: 'fusions? or (?:other )?rearrangements?',
    suffix: ' fusion or rearrangement',
    sign: 'positive',
  },
  { source: 'fusions?', suffix: ' fusion', sign: 'positive' },
  {
    source: 'rearrange(?:ments?|d)|re-arrangements?|translocations?',
    suffix: ' rearrangement',
    sign: 'positive',
  },
  {
    source: `over${HYPHEN}? ?express\\w+(?: ?/ ?| or )amplifi\\w+`,
    suffix: ' overexpression or amplification',
    sign: 'positive',
  },
  { source: 'amplifi(?:cations?|ed)', suffix: ' amplification', sign: 'positive' },
  { source: 'alterations?|altered|aberrations?', suffix: ' alteration', sign: 'positive' },
  { source: 'deficient', suffix: '-deficient', sign: 'positive' },
  {
    source: `over${HYPHEN}? ?express(?:ion|ing|e[sd])?`,
    suffix: ' overexpression',
    sign: 'positive',
  },
  { source: 'express(?:ion|ing|es)?', suffix: ' expression', sign: 'positive' },
  { source: '(?:sero)?positive|allele|\\+', suffix: '-positive', sign: 'positive' },
];
const STATUS_PATTERNS = STATUSES.map(({ source, suffix, sign }) => ({
  pattern: compilePattern(source),
  status: { suffix, sign },
}));
const STATUS_WORD = `${buildAlternation(...STATUSES.map(({ source }) => source))}(?![a-z])`;

const GAP = `(?:[\\s)\\]]|${HYPHEN}){0,40}`;
const FILLER = `(?:${GAP}${buildAlternation('genes?|genetic|genomic|tumou?r|protein|(?:auto)?antibody|IgG|IHC|substitution|activating|driver|tyrosine kinase domain(?: \\(TKD)?')}\\b){0,3}`;

const PROTEIN_CHANGE = '[A-Z]\\d{2,4}[A-Z]?\\b';
const EXON_CHANGE = `exon \\d{1,2}(?: \\(?${PROTEIN_CHANGE}\\)?)?(?: (?:deletion|insertion|skipping|substitution)s?)?`;
const ONE_VARIANT = buildAlternation(
  EXON_CHANGE,
  PROTEIN_CHANGE,
  'ITD',
  'internal tandem duplication(?: \\(ITD\\))?',
);
const VARIANT_PATTERN = compilePattern(
  `${FILLER}${GAP}(${ONE_VARIANT}(?:(?: or | and |/)${ONE_VARIANT}){0,3})`,
  'iy',
);
const STATUS_AFTER_PATTERN = compilePattern(`(?:${FILLER}${GAP}${STATUS_WORD}){1,3}`, 'iy');
// "HER2-" before a comma, slash or noun is a minus sign; before "and" it is a suspended hyphen.
const MINUS_PATTERN = compilePattern(
  `${HYPHEN}(?=[,/)\\]]| (?:advanced|metastatic|early|breast|locally|ALL|CML)\\b)`,
  'y',
);
const NON_PREFIX_PATTERN = compilePattern(`\\b${NON_PREFIX}$`);
const STATUS_BEFORE_PATTERN = compilePattern(
  `\\b${buildAlternation(
    `wild${HYPHEN}? ?type|(?:un|non${HYPHEN}?)?mutated|mutant|(?:over${HYPHEN}? ?)?express(?:ing|es)?`,
    `(?:mutations?(?:\\(s\\))?|variants?|alterations?|(?:over)?expression|amplification) (?:in|of)(?: the)?`,
    `(?:(?:sero)?(?:positive|negative)|wild${HYPHEN}? ?type) for(?: the| serum)?`,
  )} $`,
);

const THRESHOLD_PATTERN = compilePattern(
  `(?:(?!\\b(?:and|or|who|aged?|adults?|patients|negative)\\b)[^.;≥<>]){0,60}?(?<comparator>[≥<>]|greater than or equal to) ?(?<value>\\d+(?:\\.\\d+)?(?: ?%)?)`,
  'iy',
);
// Of "≥ 50% TC or ≥ 10% IC", the first cut-off alone would read as required.
const SECOND_THRESHOLD_PATTERN = compilePattern('[^.;,()]{0,40} or [^.;,()]{0,80}[≥>]', 'y');
const SCORE_NAME_PATTERN = compilePattern(
  '\\b(?:CPS|TPS|TAP|IC|combined positive score|tumou?r proportion score)\\b',
);

interface Parsed<T> {
  value: T;
  /** Characters of wording consumed. */
  length: number;
}

function parseStatus(wording: string | undefined): Parsed<BiomarkerStatus> | null {
  if (wording === undefined) return null;
  const entry = STATUS_PATTERNS.find(({ pattern }) => pattern.test(wording));
  return entry ? { value: entry.status, length: wording.length } : null;
}

export function parseStatusAfter(text: string, index: number): Parsed<BiomarkerStatus> | null {
  if (matchFrom(MINUS_PATTERN, text, index)) {
    return { value: NEGATIVE_STATUS, length: 1 };
  }
  return parseStatus(matchFrom(STATUS_AFTER_PATTERN, text, index)?.[0]);
}

export function parseStatusBefore(text: string, index: number): Parsed<BiomarkerStatus> | null {
  const prefix = matchBefore(NON_PREFIX_PATTERN, text, index);
  if (prefix) return { value: NEGATIVE_STATUS, length: prefix[0].length };
  return parseStatus(matchBefore(STATUS_BEFORE_PATTERN, text, index)?.[0]);
}

/** Reads "V600E or V600K" or "exon 20 insertion" at `index`. */
export function parseVariant(text: string, index: number): Parsed<string> | null {
  const match = matchFrom(VARIANT_PATTERN, text, index);
  if (!match?.[1]) return null;
  const value = collapseWhitespace(match[1])
    .replace(/internal tandem duplication.*/i, 'ITD')
    .replace(/exon \d+ \(?([A-Z]\d+[A-Z])\)?(?: substitutions?)?/gi, '$1')
    .replace(/\b([A-Z]?[a-z]+?)s?\b/g, (_, word: string) => word.toLowerCase());
  return { value, length: match[0].length };
}

/** Reads a cut-off such as "with a CPS ≥ 10" at `index`. */
export function parseThreshold(text: string, index: number): Parsed<string> | null {
  const match = matchFrom(THRESHOLD_PATTERN, text, index);
  if (!match || matchFrom(SECOND_THRESHOLD_PATTERN, text, index + match[0].length)) return null;
  const { comparator = '', value = '' } = match.groups ?? {};
  const score = SCORE_NAME_PATTERN.exec(match[0])?.[0] ?? '';
  const initials = /\s/.test(score) ? score.replace(/(\w)\w*\s*/g, '$1').toUpperCase() : score;
  const sign = comparator.length === 1 ? comparator : '≥';
  return {
    value: `${initials} ${sign}${value.replace(/\s/g, '')}`.trim(),
    length: match[0].length,
  };
}
