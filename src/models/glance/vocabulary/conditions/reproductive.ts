import type { Term } from '../term';

export const REPRODUCTIVE_TERMS: Term[] = [
  { label: 'Contraception', synonyms: ['prevention of pregnancy', 'prevent pregnancy'] },
  { label: 'Emergency contraception', synonyms: ['emergency contraceptive'] },
  { label: 'Infertility' },
  { label: 'Anovulation' },
  { label: 'Ovulation induction', synonyms: ['induction of ovulation'] },
  { label: 'Controlled ovarian stimulation', synonyms: ['controlled ovarian hyperstimulation'] },
  {
    label: 'Assisted reproduction',
    synonyms: [
      'assisted reproductive technology',
      'assisted reproductive technologies',
      'assisted reproduction techniques',
      'assisted reproductive techniques',
    ],
  },
  {
    label: 'Polycystic ovary syndrome',
    synonyms: ['polycystic ovarian syndrome', 'polycystic ovarian disease'],
    abbreviations: ['PCOS'],
  },
  { label: 'Endometriosis' },
  { label: 'Uterine fibroids', synonyms: ['uterine leiomyoma'] },
  { label: 'Heavy menstrual bleeding', synonyms: ['menorrhagia'] },
  { label: 'Dysmenorrhoea' },
  { label: 'Amenorrhoea' },
  { label: 'Vasomotor symptoms', synonyms: ['hot flushes', 'hot flashes'], abbreviations: ['VMS'] },
  { label: 'Oestrogen deficiency', synonyms: ['hypoestrogenism'] },
  {
    label: 'Vulvovaginal atrophy',
    synonyms: ['vulvar and vaginal atrophy'],
    abbreviations: ['VVA'],
  },
  { label: 'Dyspareunia' },
  { label: 'Preterm birth', synonyms: ['pre-term birth'] },
  { label: 'Induction of labour', synonyms: ['labour induction'] },
  { label: 'Postpartum haemorrhage' },
  { label: 'Pre-eclampsia', synonyms: ['preeclampsia'] },
  { label: 'Erectile dysfunction' },
  { label: 'Premature ejaculation' },
  { label: "Peyronie's disease" },
];
