import type { SampleMedicine } from '../sample-medicine';

export const INFECTION_MEDICINES: SampleMedicine[] = [
  {
    serialNumber: 701,
    name: 'Cefravex',
    ingredient: 'cefnoradol; ulbactam',
    company: 'Elsworth Lane Laboratories',
    form: '1 g/0.5 g powder for concentrate for solution for infusion',
    indications: [
      'Cefravex is indicated in adults for the treatment of:',
      '• complicated urinary tract infections.',
      '• complicated intra-abdominal infections.',
      '• hospital-acquired pneumonia.',
    ],
    dosing: [
      'The recommended dose is 2 g/1 g every 8 hours, infused over 2 hours.',
      { caption: 'Table 1. Doses in renal impairment' },
    ],
    mechanism: 'Ulbactam is a beta-lactamase inhibitor that protects cefnoradol from hydrolysis.',
    eu: { authorisedDaysAgo: 590, atcCode: 'J01DI91' },
    us: {
      applicationType: 'NDA',
      approvedDaysAgo: 720,
      category: 'novel',
      dosing: [
        'Infuse each dose over 2 hours.',
        {
          caption: 'Table 1. Dosage by renal function',
          rows: [
            ['Creatinine clearance', 'Dose', 'Interval'],
            ['50 mL/min or more', '3 g', 'Every 8 hours'],
            ['30 to 49 mL/min', '1.5 g', 'Every 8 hours'],
            ['15 to 29 mL/min', '1.5 g', 'Every 12 hours'],
          ],
        },
      ],
    },
  },
  {
    serialNumber: 702,
    name: 'Virestal',
    ingredient: 'lomategravir',
    company: 'Corvale Pharma',
    form: '600 mg prolonged-release suspension for injection',
    indications: [
      'Virestal is indicated for the treatment of HIV-1 infection in adults and adolescents weighing at least 35 kg.',
    ],
    dosing: ['The recommended dose is 600 mg by intramuscular injection every four months.'],
    mechanism: 'Lomategravir inhibits HIV integrase.',
    eu: { authorisedDaysAgo: 270 },
    us: {
      applicationType: 'NDA',
      approvedDaysAgo: 55,
      category: 'novel',
      form: 'Extended-release injectable suspension: 600 mg',
    },
  },
  {
    serialNumber: 703,
    name: 'Respivarra',
    ingredient: 'respiratory syncytial virus nanoparticle vaccine',
    company: 'Harrowmere Vaccines',
    form: 'suspension for injection in pre-filled syringe',
    indications: [
      'Respivarra is indicated for the prevention of lower respiratory tract disease caused by respiratory syncytial virus in adults 60 years of age and older.',
    ],
    dosing: ['A single dose of 0.5 mL is injected into the deltoid muscle.'],
    eu: { authorisedDaysAgo: 85 },
    us: {
      applicationType: 'BLA',
      approvedDaysAgo: 170,
      category: 'vaccine',
      revokedLicenceDaysAgo: 2300,
    },
  },
  {
    serialNumber: 704,
    name: 'Mycandra',
    ingredient: 'tolvafungin',
    company: 'Dunmarrow Biotech',
    form: '200 mg powder for concentrate for solution for infusion',
    indications: ['Mycandra is indicated for the treatment of invasive candidiasis in adults.'],
    dosing: ['The first dose is 400 mg, followed by 200 mg once weekly.'],
    eu: { authorisedDaysAgo: 380, flags: ['orphan'], atcCode: 'J02AX91' },
  },
];
