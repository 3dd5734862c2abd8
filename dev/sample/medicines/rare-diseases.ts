import type { SampleMedicine } from '../sample-medicine';

export const RARE_DISEASE_MEDICINES: SampleMedicine[] = [
  {
    serialNumber: 401,
    name: 'Fabrenzo',
    ingredient: 'olvegalsidase alfa',
    company: 'Brackenmoor Biologics',
    form: '2 mg/mL concentrate for solution for infusion',
    indications: [
      'Fabrenzo is indicated for long-term enzyme replacement in patients aged 8 years and older with Fabry disease.',
    ],
    dosing: ['The recommended dose is 1 mg/kg by intravenous infusion every other week.'],
    eu: { authorisedDaysAgo: 520, flags: ['orphan', 'exceptional'] },
    us: { applicationType: 'BLA', approvedDaysAgo: 640, category: 'novel' },
  },
  {
    serialNumber: 402,
    name: 'Amyrelle',
    ingredient: 'tervusiran',
    company: 'Alder Quay Therapeutics',
    form: '25 mg solution for injection in pre-filled syringe',
    indications: [
      'Amyrelle is indicated for the treatment of hereditary transthyretin amyloidosis in adults.',
    ],
    dosing: ['The recommended dose is 25 mg by subcutaneous injection every three months.'],
    mechanism:
      'Tervusiran is a small interfering RNA that targets transthyretin (TTR) messenger RNA.',
    eu: { authorisedDaysAgo: 17, flags: ['orphan', 'prime'] },
    us: { applicationType: 'NDA', approvedDaysAgo: 64, category: 'novel' },
  },
  {
    serialNumber: 403,
    name: 'Kallivent',
    ingredient: 'nerotralstat',
    company: 'Larkhollow Pharma',
    form: 'Tablets: 110 mg',
    indications: [
      'KALLIVENT is indicated for the prevention of attacks of hereditary angioedema in patients 12 years of age and older.',
    ],
    dosing: ['The recommended dosage is 110 mg orally once daily.'],
    mechanism: 'Nerotralstat is an inhibitor of plasma kallikrein.',
    us: { applicationType: 'NDA', approvedDaysAgo: 6, category: 'novel' },
  },
  {
    serialNumber: 404,
    name: 'Nocturiva',
    ingredient: 'zalvecopan',
    company: 'Corvale Pharma',
    form: '100 mg hard capsules',
    indications: [
      'Nocturiva as monotherapy is indicated for the treatment of adults with paroxysmal nocturnal haemoglobinuria.',
    ],
    dosing: ['The recommended dose is 100 mg twice daily.'],
    mechanism: 'Zalvecopan is an inhibitor of complement factor B.',
    eu: { authorisedDaysAgo: 58, flags: ['orphan'] },
    us: {
      applicationType: 'NDA',
      approvedDaysAgo: 27,
      category: 'novel',
      indications: [
        'NOCTURIVA is indicated for the treatment of adults with paroxysmal nocturnal hemoglobinuria.',
      ],
    },
  },
  // The Union Register is ahead of the table, and the product page has not been read.
  {
    serialNumber: 405,
    name: 'Brelivo',
    ingredient: 'ostarixibat',
    company: 'Tarnwick Medicines',
    indications: [
      'Brelivo is indicated for the treatment of progressive familial intrahepatic cholestasis in patients aged 6 months and older.',
    ],
    eu: { status: 'opinion', flags: ['orphan'], opinionDaysAgo: 60, isInRegister: true },
  },
];
