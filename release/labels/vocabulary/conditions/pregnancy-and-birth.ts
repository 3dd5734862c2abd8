import type { ConditionTerm } from './condition-term';

export const PREGNANCY_AND_BIRTH_TERMS: ConditionTerm[] = [
  { label: 'Antepartum haemorrhage', parents: ['Bleeding'] },
  {
    label: 'Augmentation of labour',
    synonyms: ['stimulation of labour', 'reinforcement of labour'],
  },
  { label: 'Breast engorgement' },
  {
    label: 'Cervical ripening',
    synonyms: [
      'ripening of the cervix',
      'ripening an unfavourable cervix',
      'ripening of an unfavourable cervix',
    ],
  },
  { label: 'Ectopic pregnancy' },
  {
    label: 'Fetomaternal haemorrhage',
    synonyms: [
      'transplacental haemorrhage',
      'fetal-maternal haemorrhage',
      'feto-maternal haemorrhage',
    ],
  },
  {
    label: 'Gestational hypertension',
    parents: ['Hypertension'],
    synonyms: ['pregnancy-induced hypertension'],
  },
  {
    label: 'Induction of labour',
    synonyms: ['labour induction', 'induce labour', 'initiation of labour'],
  },
  {
    label: 'Intrauterine fetal death',
    synonyms: ['fetal death in utero', 'intrauterine fetal demise'],
  },
  {
    label: 'Lactation suppression',
    synonyms: ['suppression of lactation', 'inhibition of lactation', 'lactation inhibition'],
  },
  { label: 'Mastitis' },
  { label: 'Miscarriage', synonyms: ['spontaneous abortion', 'early pregnancy loss'] },
  { label: 'Incomplete abortion', parents: ['Miscarriage'] },
  { label: 'Inevitable abortion', parents: ['Miscarriage'] },
  { label: 'Missed abortion', parents: ['Miscarriage'] },
  { label: 'Recurrent miscarriage', parents: ['Miscarriage'], synonyms: ['habitual abortion'] },
  { label: 'Placenta praevia' },
  { label: 'Placental abruption', synonyms: ['abruptio placentae'] },
  {
    label: 'Postpartum haemorrhage',
    parents: ['Bleeding'],
    synonyms: [
      'postpartum bleeding',
      'post-partum haemorrhage',
      'postpartum uterine bleeding',
      'postpartum uterine haemorrhage',
    ],
  },
  { label: 'Premature rupture of membranes', synonyms: ['premature rupture of the membranes'] },
  { label: 'Prematurity', isSettingOnly: true },
  {
    label: 'Preterm birth',
    synonyms: ['pre-term birth', 'premature birth', 'preterm delivery', 'premature delivery'],
  },
  { label: 'Preterm labour', synonyms: ['premature labour', 'pre-term labour'] },
  { label: 'Retained placenta' },
  {
    label: 'Termination of pregnancy',
    synonyms: [
      'termination of intrauterine pregnancy',
      'pregnancy termination',
      'induced abortion',
      'therapeutic abortion',
      'medical abortion',
      'elective abortion',
      'termination of an intrauterine pregnancy',
      'termination of intra-uterine pregnancy',
    ],
  },
  { label: 'Threatened miscarriage', synonyms: ['threatened abortion'] },
  { label: 'Toxaemia of pregnancy' },
  { label: 'Eclampsia', parents: ['Toxaemia of pregnancy'] },
  { label: 'Pre-eclampsia', parents: ['Toxaemia of pregnancy'], synonyms: ['preeclampsia'] },
  { label: 'Uterine atony', synonyms: ['atony of the uterus', 'postpartum atony'] },
  { label: 'Uterine inertia' },
  { label: 'Uterine subinvolution', synonyms: ['subinvolution of the uterus', 'subinvolution'] },
];
