import type { ConditionTerm } from './condition-term';

export const AESTHETIC_TERMS: ConditionTerm[] = [
  { label: 'Cellulite' },
  { label: 'Facial lipoatrophy' },
  {
    label: 'Facial wrinkles',
    synonyms: [
      'fine wrinkling',
      'fine wrinkles',
      'fine facial wrinkles',
      'facial lines',
      'facial rhytids',
    ],
  },
  { label: 'Forehead lines' },
  {
    label: 'Glabellar lines',
    synonyms: ['frown lines', 'vertical lines between the eyebrows', 'lines between the eyebrows'],
  },
  { label: 'Lateral canthal lines', synonyms: ["crow's feet"] },
  { label: 'Nasolabial folds', synonyms: ['nasolabial fold wrinkles'] },
  {
    label: 'Photodamaged skin',
    synonyms: ['photodamage', 'photoageing', 'photoaging', 'sun-damaged skin'],
  },
  { label: 'Platysma bands', synonyms: ['platysma prominence'] },
  { label: 'Submental fat', synonyms: ['submental fullness'] },
];
