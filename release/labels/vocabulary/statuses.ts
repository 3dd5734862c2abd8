import {
  BIOMARKER_NAME_TERMS,
  BIOMARKER_RESULT_TERMS,
  type BiomarkerResultTerm,
} from './biomarkers';
import { defineMeanings, defineTerm, type Term } from './term';

export interface BiomarkerTerm extends Term {
  result?: BiomarkerResultTerm['result'];
  /** For a word that gives a name its result. `suffix` follows the name in a badge. */
  status?: { suffix: string; sign: 'positive' | 'negative' | null };
  /** True for a name whose result is a number: "PD-L1 ≥ 1%". */
  hasCutOff?: boolean;
}

function defineStatuses(
  sign: 'positive' | 'negative' | null,
  wordingsBySuffix: Record<string, string>,
): BiomarkerTerm[] {
  return defineMeanings(wordingsBySuffix).map((term) => ({
    ...term,
    status: { suffix: term.meaning ?? '', sign },
  }));
}

export const NEGATIVE: BiomarkerTerm = {
  ...defineTerm('negative', 'seronegative, non-carrier, noncarrier, non-amplified, non-expressing'),
  status: { suffix: '-negative', sign: 'negative' },
};

/** In order of precedence: "mutation-negative" is negative, and "mutation status" is no result. */
export const STATUSES: BiomarkerTerm[] = [
  ...defineStatuses(null, {
    '': 'positive or negative, positive and negative, negative or positive, negative and positive',
  }),
  ...defineStatuses('negative', {
    ' non-carrier or heterozygote': 'non-carriers or heterozygotes, heterozygotes or non-carriers',
    ' wild-type': 'wild-type, wildtype, unmutated, non-mutated, nonmutated',
  }),
  NEGATIVE,
  ...defineStatuses(null, { '': 'status, test, testing' }),
  ...defineStatuses('positive', {
    '-ultralow': 'ultralow',
    '-low': 'low',
    ' mutation': 'mutation, mutated, mutant, variant',
    ' fusion or rearrangement': 'fusion or rearrangement, fusion or other rearrangement',
    ' fusion': 'fusion',
    ' rearrangement': 'rearrangement, rearranged, re-arrangement, translocation',
    ' overexpression or amplification': `overexpressed/amplified, overexpression/amplification,
      overexpressed or amplified, overexpression or amplification`,
    ' amplification': 'amplification, amplified',
    ' alteration': 'alteration, altered, aberration',
    '-deficient': 'deficient',
    ' overexpression': `overexpression, overexpressing, overexpressed, overexpress, over-expression,
      over-expressing, over-express`,
    ' expression': 'expression, expressing, express',
    '-seropositive': 'seropositive',
    '-positive': 'positive, allele, +, positive status, positive test',
  }),
];

export const BIOMARKER_TERMS: BiomarkerTerm[] = [
  ...BIOMARKER_NAME_TERMS,
  ...BIOMARKER_RESULT_TERMS,
  ...STATUSES,
];
