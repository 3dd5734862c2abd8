import type { SampleMedicine } from '../sample-medicine';

export const IMMUNOLOGY_MEDICINES: SampleMedicine[] = [
  {
    serialNumber: 501,
    name: 'Injexa',
    ingredient: 'dulverakimab',
    company: 'Brackenmoor Biologics',
    form: '200 mg solution for injection in pre-filled pen',
    indications: [
      'Injexa is indicated in adults and adolescents aged 12 years and older to treat moderate to severe atopic dermatitis.',
    ],
    dosing: [
      'The first dose is 400 mg, followed by 200 mg every four weeks by subcutaneous injection.',
    ],
    mechanism: 'Dulverakimab is a monoclonal antibody that binds to interleukin-13 (IL-13).',
    eu: { authorisedDaysAgo: 11 },
    us: {
      applicationType: 'BLA',
      approvedDaysAgo: 190,
      category: 'novel',
      form: 'Injection: 200 mg/2 mL in a single-dose pen',
    },
  },
  {
    serialNumber: 502,
    name: 'Artivane',
    ingredient: 'corlimumab',
    company: 'Dunmarrow Biotech',
    form: '50 mg solution for injection in pre-filled syringe',
    indications: [
      'Artivane is indicated in adults for the treatment of:',
      '• active rheumatoid arthritis, in combination with methotrexate.',
      '• moderately to severely active Crohn’s disease.',
      '• moderate to severe plaque psoriasis.',
    ],
    dosing: ['The recommended dose is 50 mg by subcutaneous injection every other week.'],
    mechanism: 'Corlimumab is a monoclonal antibody that binds to TNF-alpha.',
    eu: {
      authorisedDaysAgo: 5600,
      atcCode: 'L04AB91',
      revisions: [
        {
          section: 'indications',
          daysAgo: 3,
          earlierWording: {
            indications: [
              'Artivane is indicated in adults for the treatment of:',
              '• active rheumatoid arthritis, in combination with methotrexate.',
              '• moderately to severely active Crohn’s disease.',
            ],
          },
        },
      ],
    },
    us: {
      applicationType: 'BLA',
      approvedDaysAgo: 5800,
      category: 'novel',
      supplementDaysAgo: [4700, 3900],
      secondBrand: { name: 'Cutavane', approvedDaysAgo: 4300 },
      boxedWarning: [
        'WARNING: SERIOUS INFECTIONS',
        'Artivane raises the risk of infections that need hospital care.',
        'Test for latent tuberculosis before and during treatment.',
      ],
      revisions: [
        {
          section: 'boxedWarning',
          daysAgo: 2,
          earlierWording: {
            boxedWarning: [
              'WARNING: SERIOUS INFECTIONS',
              'Artivane raises the risk of infections that need hospital care.',
              'Test for latent tuberculosis before treatment.',
            ],
          },
        },
        {
          section: 'dosing',
          daysAgo: 75,
          earlierWording: {
            dosing: ['The recommended dose is 25 mg by subcutaneous injection every week.'],
          },
        },
      ],
    },
  },
  {
    serialNumber: 503,
    name: 'Corlivia',
    ingredient: 'corlimumab',
    company: 'Tarnwick Medicines',
    form: '50 mg solution for injection in pre-filled pen',
    indications: [
      'Corlivia is indicated in adults for the treatment of:',
      '• active rheumatoid arthritis, in combination with methotrexate.',
      '• moderately to severely active Crohn’s disease.',
    ],
    dosing: ['The recommended dose is 50 mg by subcutaneous injection every other week.'],
    mechanism: 'Corlimumab is a monoclonal antibody that binds to TNF-alpha.',
    eu: { authorisedDaysAgo: 40, flags: ['biosimilar'], atcCode: 'L04AB91' },
    us: {
      applicationType: 'BLA',
      approvedDaysAgo: 19,
      category: 'biosimilar',
      referenceProduct: 'Artivane',
      ingredient: 'corlimumab-tdvx',
    },
  },
  {
    serialNumber: 504,
    name: 'Psoralta',
    ingredient: 'imvecitinib',
    company: 'Elsworth Lane Laboratories',
    form: '8 mg film-coated tablets',
    indications: [
      'Psoralta is indicated to treat adults who have moderate to severe plaque psoriasis, except those with active tuberculosis.',
    ],
    dosing: ['The recommended dose is 8 mg once daily.'],
    mechanism: 'Imvecitinib is a selective inhibitor of TYK2.',
    eu: { authorisedDaysAgo: 205 },
    us: { applicationType: 'NDA', approvedDaysAgo: 350, category: 'novel' },
  },
  {
    serialNumber: 505,
    name: 'Eosivant',
    ingredient: 'marlepelumab',
    company: 'Alder Quay Therapeutics',
    form: '100 mg solution for injection in pre-filled pen',
    indications: [
      'Eosivant is indicated as add-on maintenance treatment of severe asthma in patients aged 6 years and older.',
    ],
    dosing: ['The recommended dose is 100 mg by subcutaneous injection every eight weeks.'],
    mechanism:
      'Marlepelumab is a monoclonal antibody that binds to thymic stromal lymphopoietin (TSLP).',
    eu: { authorisedDaysAgo: 820 },
    us: {
      applicationType: 'BLA',
      approvedDaysAgo: 950,
      category: 'novel',
      indications: [
        'EOSIVANT is indicated as add-on maintenance treatment of severe asthma in patients aged 12 years and older.',
        'Limitations of Use',
        'EOSIVANT is not for the relief of acute bronchospasm.',
      ],
    },
  },
  {
    serialNumber: 506,
    name: 'Ostrelia',
    ingredient: 'quenasimod',
    company: 'Corvale Pharma',
    form: '2 mg film-coated tablets',
    indications: [
      'Ostrelia is indicated to treat adults who have moderately to severely active ulcerative colitis.',
    ],
    dosing: ['The recommended dosage is 2 mg orally once daily.'],
    mechanism: 'Quenasimod is a sphingosine 1-phosphate (S1P) receptor modulator.',
    eu: { status: 'opinion', opinionDaysAgo: 56 },
    us: { applicationType: 'NDA', approvedDaysAgo: 110, category: 'novel' },
  },
];
