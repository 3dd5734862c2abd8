import type { ConditionTerm } from './condition-term';

export const HAIR_AND_PIGMENT_TERMS: ConditionTerm[] = [
  { label: 'Alopecia', synonyms: ['hair loss', 'baldness'] },
  { label: 'Alopecia areata', parents: ['Alopecia'] },
  {
    label: 'Androgenetic alopecia',
    parents: ['Alopecia'],
    synonyms: ['androgenic alopecia', 'alopecia androgenetica'],
  },
  { label: 'Female pattern hair loss', parents: ['Androgenetic alopecia'] },
  {
    label: 'Male pattern hair loss',
    parents: ['Androgenetic alopecia'],
    synonyms: ['male pattern baldness'],
  },
  { label: 'Dandruff' },
  { label: 'Freckles', synonyms: ['ephelides'] },
  { label: 'Hirsutism' },
  { label: 'Unwanted facial hair', parents: ['Hirsutism'], synonyms: ['facial hirsutism'] },
  {
    label: 'Hyperpigmentation',
    synonyms: [
      'hyperpigmented skin',
      'melanin hyperpigmentation',
      'mottled hyperpigmentation',
      'hyperpigmented skin conditions',
    ],
  },
  { label: 'Melasma', parents: ['Hyperpigmentation'], synonyms: ['chloasma'] },
  {
    label: 'Post-inflammatory hyperpigmentation',
    parents: ['Hyperpigmentation'],
    synonyms: ['postinflammatory hyperpigmentation'],
  },
  { label: 'Hypopigmentation' },
  { label: 'Hypotrichosis' },
  {
    label: 'Eyelash hypotrichosis',
    parents: ['Hypotrichosis'],
    synonyms: ['hypotrichosis of the eyelashes'],
  },
  { label: 'Lentigines' },
  {
    label: 'Solar lentigines',
    parents: ['Lentigines'],
    synonyms: ['senile lentigines', 'solar lentigo', 'liver spots', 'age spots'],
  },
  { label: 'Pseudofolliculitis barbae' },
  { label: 'Vitiligo' },
  { label: 'Non-segmental vitiligo', parents: ['Vitiligo'], synonyms: ['nonsegmental vitiligo'] },
];
