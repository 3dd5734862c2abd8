import type { ConditionTerm } from './condition-term';

export const MALE_REPRODUCTIVE_TERMS: ConditionTerm[] = [
  { label: 'Azoospermia' },
  { label: 'Balanitis' },
  {
    label: 'Cryptorchidism',
    synonyms: ['undescended testes', 'undescended testis', 'cryptorchism'],
  },
  { label: 'Prepubertal cryptorchidism', parents: ['Cryptorchidism'] },
  { label: 'Epididymitis' },
  { label: 'Epididymo-orchitis', parents: ['Epididymitis', 'Orchitis'] },
  {
    label: 'Erectile dysfunction',
    parents: ['Sexual dysfunction'],
    synonyms: ['impotence', 'erectile impotence'],
  },
  { label: 'Induction of spermatogenesis', synonyms: ['stimulation of spermatogenesis'] },
  { label: 'Male infertility', parents: ['Infertility'] },
  { label: 'Oligospermia', synonyms: ['oligozoospermia'] },
  { label: 'Orchitis' },
  { label: "Peyronie's disease" },
  { label: 'Phimosis' },
  { label: 'Premature ejaculation', parents: ['Sexual dysfunction'] },
  { label: 'Priapism' },
  { label: 'Testicular torsion', synonyms: ['bilateral torsion'] },
  { label: 'Vanishing testis syndrome', synonyms: ['anorchia'] },
];
