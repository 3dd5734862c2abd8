import { ADULT_AGE_DAYS, DAYS_PER_UNIT, type AgeRange } from '../ages/age-range';
import type { Term } from './term';

const YEAR = DAYS_PER_UNIT.year;

/** What is left of an age limit that was not understood. Beside it, no other age is shown. */
export const UNREAD_AGE_TERM: Term = {
  label: 'years of age',
  synonyms: [
    'months of age',
    'weeks of age',
    'years old',
    'months old',
    'birthday',
    'school',
    'preschool',
    'pre-school',
  ],
};

// Labels use "children" for any minor, so it has no lower bound and ends at adulthood.
export const AGE_GROUP_TERMS: (Term & AgeRange)[] = [
  {
    label: 'All ages',
    synonyms: ['all age groups', 'all age ranges', 'any age'],
    minimumDays: 0,
    maximumDays: null,
  },
  { label: 'From birth', synonyms: ['newborn and older'], minimumDays: 0, maximumDays: null },
  {
    label: 'Newborns',
    synonyms: [
      'neonates',
      'newborn infants',
      'neonatal patients',
      'term neonates',
      'term newborns',
    ],
    minimumDays: 0,
    maximumDays: 28,
  },
  {
    label: 'Preterm infants',
    synonyms: [
      'premature infants',
      'preterm neonates',
      'premature neonates',
      'preterm newborns',
      'premature newborns',
      'preterm newborn infants',
    ],
    minimumDays: 0,
    maximumDays: YEAR,
  },
  { label: 'Infants', minimumDays: null, maximumDays: 2 * YEAR },
  { label: 'Toddlers', minimumDays: YEAR, maximumDays: 3 * YEAR },
  { label: 'Children', synonyms: ['paediatric'], minimumDays: null, maximumDays: ADULT_AGE_DAYS },
  { label: 'Adolescents', minimumDays: 12 * YEAR, maximumDays: ADULT_AGE_DAYS },
  { label: 'Young adults', minimumDays: ADULT_AGE_DAYS, maximumDays: 26 * YEAR },
  { label: 'Adults', minimumDays: ADULT_AGE_DAYS, maximumDays: null },
  { label: 'Elderly', synonyms: ['geriatric'], minimumDays: 65 * YEAR, maximumDays: null },
];
