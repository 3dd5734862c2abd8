import type { ConditionTerm } from './condition-term';

export const ALLERGY_TERMS: ConditionTerm[] = [
  {
    label: 'Allergic conditions',
    synonyms: ['allergic states', 'allergic diseases', 'allergic disorders', 'allergy'],
    isGeneral: true,
  },
  {
    label: 'Allergic reactions',
    parents: ['Allergic conditions'],
    synonyms: ['hypersensitivity reactions'],
  },
  { label: 'Anaphylaxis', parents: ['Allergic reactions'], synonyms: ['anaphylactic reactions'] },
  { label: 'Anaphylactic shock', parents: ['Anaphylaxis'] },
  {
    label: 'Drug hypersensitivity',
    parents: ['Allergic reactions'],
    synonyms: ['drug hypersensitivity reactions', 'drug allergy', 'allergic drug reactions'],
  },
  {
    label: 'Penicillin allergy',
    parents: ['Drug hypersensitivity'],
    synonyms: ['penicillin hypersensitivity'],
  },
  { label: 'Serum sickness', parents: ['Allergic reactions'] },
  { label: 'Food allergy', parents: ['Allergic conditions'] },
  { label: "Cow's milk allergy", parents: ['Food allergy'], synonyms: ['milk allergy'] },
  { label: 'Egg allergy', parents: ['Food allergy'] },
  { label: 'Peanut allergy', parents: ['Food allergy'] },
  { label: 'House dust mite allergy', parents: ['Allergic conditions'] },
  {
    label: 'Insect venom allergy',
    parents: ['Allergic conditions'],
    synonyms: ['Hymenoptera venom allergy', 'insect sting allergy', 'venom hypersensitivity'],
  },
  { label: 'Latex allergy', parents: ['Allergic conditions'] },
  { label: 'Pollen allergy', parents: ['Allergic conditions'] },
  { label: 'Grass pollen allergy', parents: ['Pollen allergy'] },
  { label: 'Ragweed allergy', parents: ['Pollen allergy'], synonyms: ['ragweed pollen allergy'] },
  { label: 'Anaphylactoid reactions' },
  { label: 'Angioedema', synonyms: ['angioneurotic oedema', 'angio-oedema', "Quincke's oedema"] },
  { label: 'Infusion reactions', synonyms: ['infusion-related reactions'] },
  { label: 'Transfusion reactions' },
  {
    label: 'Urticarial transfusion reactions',
    parents: ['Transfusion reactions', 'Allergic reactions'],
  },
];
