import type { SampleMedicine } from '../sample-medicine';

export const GENERAL_MEDICINES: SampleMedicine[] = [
  {
    serialNumber: 601,
    name: 'Pediavon',
    ingredient: 'lorvaglutide',
    company: 'Larkhollow Pharma',
    form: '3 mg tablets',
    indications: [
      'Pediavon is indicated for the treatment of adults with type 2 diabetes mellitus alongside a meal and activity plan.',
    ],
    dosing: ['The recommended dose is 3 mg once daily, 30 minutes before breakfast.'],
    mechanism: 'Lorvaglutide is a GLP-1 receptor agonist.',
    eu: {
      authorisedDaysAgo: 480,
      tableIndication:
        'Pediavon is indicated for the treatment of patients aged 12 years and older with type 2 diabetes mellitus alongside a meal and activity plan.',
    },
  },
  {
    serialNumber: 602,
    name: 'Nystrava',
    ingredient: 'belmorexant',
    company: 'Elsworth Lane Laboratories',
    form: '20 mg film-coated tablets',
    indications: [
      'Nystrava is indicated for the treatment of adults with insomnia that has lasted three months or longer.',
    ],
    dosing: ['The recommended dose is 20 mg at bedtime.'],
    mechanism: 'Belmorexant is an orexin receptor antagonist.',
    eu: { authorisedDaysAgo: 150, isInRegister: false },
  },
  {
    serialNumber: 603,
    name: 'Thrombela',
    ingredient: 'velaroxaban',
    company: 'Corvale Pharma',
    form: '10 mg film-coated tablets',
    indications: [
      'Thrombela is indicated for the prevention of stroke in adults with non-valvular atrial fibrillation.',
    ],
    dosing: ['The recommended dose is 10 mg once daily.'],
    mechanism: 'Velaroxaban is a direct inhibitor of factor Xa.',
    eu: {
      authorisedDaysAgo: 4900,
      atcCode: 'B01AF91',
      revisions: [
        {
          section: 'dosing',
          daysAgo: 20,
          earlierWording: { dosing: ['The recommended dose is 5 mg twice daily.'] },
        },
      ],
    },
    us: { applicationType: 'NDA', approvedDaysAgo: 4700, category: 'novel' },
  },
  {
    serialNumber: 604,
    name: 'Velaroxaban Greyhaven',
    ingredient: 'velaroxaban',
    company: 'Greyhaven Generics',
    form: '10 mg film-coated tablets',
    indications: [
      'Velaroxaban Greyhaven is indicated for the prevention of stroke in adults with non-valvular atrial fibrillation.',
    ],
    dosing: ['The recommended dose is 10 mg once daily.'],
    mechanism: 'Velaroxaban is a direct inhibitor of factor Xa.',
    eu: { authorisedDaysAgo: 6, flags: ['generic'], atcCode: 'B01AF91' },
    us: { applicationType: 'ANDA', approvedDaysAgo: 90, name: 'Velaroxaban', isLabelMissing: true },
  },
  {
    serialNumber: 605,
    name: 'Velaroxaban Tarnwick',
    ingredient: 'velaroxaban',
    company: 'Tarnwick Medicines',
    form: '10 mg film-coated tablets',
    indications: [
      'Velaroxaban Tarnwick is indicated for the prevention of stroke in adults with non-valvular atrial fibrillation.',
    ],
    dosing: ['The recommended dose is 10 mg once daily.'],
    mechanism: 'Velaroxaban is a direct inhibitor of factor Xa.',
    eu: { authorisedDaysAgo: 68, flags: ['generic'], atcCode: 'B01AF91' },
  },
  {
    serialNumber: 606,
    name: 'Olvesartan/Trevadipine/Benzoclorthiazide Greyhaven Generics International',
    ingredient: 'olvesartan medoxomil; trevadipine besilate; benzoclorthiazide',
    company: 'Greyhaven Generics',
    form: '40 mg/10 mg/12.5 mg film-coated tablets',
    indications: [
      'Treatment of essential hypertension in adults who already take the three substances as separate tablets.',
    ],
    dosing: ['The recommended dose is one tablet each morning.'],
    eu: { authorisedDaysAgo: 29, flags: ['generic'] },
  },
  {
    serialNumber: 607,
    name: 'Migrelto',
    ingredient: 'zanogepant',
    company: 'Alder Quay Therapeutics',
    form: 'Nasal spray: 10 mg',
    indications: [
      'MIGRELTO is indicated in adults for the treatment of a migraine attack, with or without aura.',
      'Limitations of Use',
      'MIGRELTO has not been studied in cluster headache.',
    ],
    dosing: ['Give one spray into one nostril, no more than once in 24 hours.'],
    mechanism: 'Zanogepant is a CGRP receptor antagonist.',
    us: { applicationType: 'NDA', approvedDaysAgo: 13, category: 'novel' },
  },
  {
    serialNumber: 608,
    name: 'Serenquil XR',
    ingredient: 'dalvoxetine hydrochloride',
    company: 'Tarnwick Medicines',
    indications: [
      'SERENQUIL XR is indicated for the treatment of major depressive disorder in adults.',
    ],
    us: { applicationType: 'NDA', approvedDaysAgo: 5, isLabelMissing: true },
  },
  {
    serialNumber: 609,
    name: 'Ocuvarel',
    ingredient: 'travenoprost',
    company: 'Elsworth Lane Laboratories',
    form: 'Ophthalmic solution: 0.005%',
    indications: [
      'OCUVAREL is indicated for the reduction of elevated intraocular pressure in adults with open-angle glaucoma.',
    ],
    dosing: ['Instill one drop into the affected eye each evening.'],
    us: { applicationType: 'NDA', approvedDaysAgo: 38 },
  },
  {
    serialNumber: 610,
    name: 'Aerovanta',
    ingredient: 'olmeclidinium bromide',
    company: 'Larkhollow Pharma',
    form: '55 micrograms inhalation powder in a multidose inhaler',
    indications: [
      'Aerovanta is indicated as maintenance treatment of chronic obstructive pulmonary disease in adults.',
    ],
    dosing: ['The recommended dose is one inhalation daily.'],
    mechanism: 'Olmeclidinium is a long-acting muscarinic receptor antagonist.',
    eu: { authorisedDaysAgo: 1010 },
  },
  // Only the text of EMA’s table is held.
  {
    serialNumber: 611,
    name: 'Epivanta',
    ingredient: 'sulvaracetam',
    company: 'Tarnwick Medicines',
    indications: [
      'Epivanta is indicated as adjunctive treatment of focal seizures in patients aged 4 years and older.',
    ],
    eu: { authorisedDaysAgo: 2900, atcCode: 'N03AX91', isLabelMissing: true },
  },
];
