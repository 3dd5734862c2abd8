import type { SampleMedicine } from '../sample-medicine';

export const RAS_PATHWAY_MEDICINES: SampleMedicine[] = [
  {
    serialNumber: 101,
    name: 'Zerolyn',
    ingredient: 'maveltinib',
    company: 'Northfield Pharma',
    form: '120 mg film-coated tablets',
    indications: [
      'Zerolyn is indicated for the first-line treatment of adults with KRAS G12C-mutated non-small cell lung cancer, excluding patients with EGFR mutations.',
      'Zerolyn is indicated for the treatment of colorectal cancer and prevention of its recurrence.',
    ],
    dosing: [
      'The presence of a KRAS G12C mutation must be confirmed with a validated test before the first dose.',
      'The recommended dose is 480 mg (four tablets) once daily, for as long as the patient benefits.',
      { caption: 'Table 1. Dose reductions after an adverse reaction' },
      'A dose that is more than 6 hours late should be skipped.',
    ],
    mechanism:
      'Maveltinib is a selective inhibitor of KRAS G12C. It holds the mutant protein in its inactive state, which slows the growth of tumour cells.',
    eu: {
      authorisedDaysAgo: 900,
      switchedDaysAgo: 120,
      atcCode: 'L01XX91',
      otherPresentations: [
        {
          form: '40 mg granules in sachet',
          indications: [
            'Zerolyn granules are indicated for the treatment of children aged 6 years and older with KRAS G12C-mutated solid tumours.',
          ],
          dosing: [
            'The recommended dose is 8 mg/kg once daily, up to 480 mg. The granules are stirred into a spoonful of soft food.',
          ],
        },
      ],
    },
    us: {
      applicationType: 'NDA',
      approvedDaysAgo: 1080,
      category: 'novel',
      ingredient: 'maveltinib hydrochloride',
      form: 'Tablets: 120 mg',
      indications: [
        'ZEROLYN is indicated for the treatment of adults with locally advanced or metastatic KRAS G12C-mutated non-small cell lung cancer, as detected by an FDA-approved test, after one or more systemic therapies.',
        'Limitations of Use',
        'ZEROLYN is not indicated for patients with pancreatic cancer.',
      ],
      dosing: [
        'The recommended dosage is 480 mg orally once daily, with or without food.',
        {
          caption: 'Table 1. Dosage reductions for adverse reactions',
          rows: [
            ['Dose level', 'Dosage', 'Tablets'],
            ['Starting dose', '480 mg once daily', '4'],
            ['First reduction', '360 mg once daily', '3'],
            ['Second reduction', '240 mg once daily', '2'],
          ],
        },
        'Discontinue ZEROLYN in patients who cannot tolerate 240 mg once daily.',
      ],
      supplementDaysAgo: [300],
      diagnostics: [
        {
          name: 'Veriquill KRAS G12C PCR Kit',
          manufacturer: 'Quillon Vale Diagnostics',
          indication: 'Non-small cell lung cancer - Tissue',
          biomarker: 'KRAS',
          details: 'G12C',
          submission: 'P990101',
        },
      ],
    },
  },
  {
    serialNumber: 102,
    name: 'Kravexa',
    ingredient: 'dorvarasib',
    company: 'Alder Quay Therapeutics',
    form: '200 mg hard capsules',
    indications: [
      'Kravexa is indicated as monotherapy in adults who have advanced non-small cell lung cancer with a KRAS G12C mutation that has progressed after platinum-based chemotherapy.',
    ],
    dosing: ['The recommended dose is 400 mg twice daily with water.'],
    mechanism: 'Dorvarasib is an irreversible inhibitor of KRAS G12C.',
    eu: { authorisedDaysAgo: 75, flags: ['conditional'] },
    us: {
      applicationType: 'NDA',
      approvedDaysAgo: 260,
      category: 'novel',
      indications: [
        'KRAVEXA is indicated for the treatment of adults with previously treated KRAS G12C-mutated metastatic non-small cell lung cancer.',
      ],
    },
  },
  {
    serialNumber: 103,
    name: 'Sotrelia',
    ingredient: 'pelmorasib',
    company: 'Corvale Pharma',
    form: '150 mg tablets',
    indications: [
      'Sotrelia is indicated for the treatment of adults with KRAS G12D-mutated metastatic pancreatic adenocarcinoma after one line of chemotherapy.',
    ],
    dosing: ['The recommended dose is 300 mg once daily on an empty stomach.'],
    mechanism: 'Pelmorasib is an inhibitor of KRAS G12D.',
    eu: { authorisedDaysAgo: 24, flags: ['orphan'] },
    us: { applicationType: 'NDA', approvedDaysAgo: 82, category: 'novel' },
  },
  {
    serialNumber: 104,
    name: 'Panivecta',
    ingredient: 'orlatumumab',
    company: 'Brackenmoor Biologics',
    form: '20 mg/mL concentrate for solution for infusion',
    indications: [
      'Panivecta is indicated in combination with chemotherapy for the first-line treatment of adults with KRAS wild-type metastatic colorectal cancer.',
    ],
    dosing: [
      'KRAS wild-type status must be confirmed with a validated test before the first infusion.',
      'The recommended dose is 5 mg/kg by intravenous infusion every two weeks.',
    ],
    mechanism:
      'Orlatumumab is a monoclonal antibody that binds to the epidermal growth factor receptor (EGFR).',
    eu: { authorisedDaysAgo: 3300 },
    us: {
      applicationType: 'BLA',
      approvedDaysAgo: 3500,
      category: 'novel',
      diagnostics: [
        {
          name: 'Veriquill Extended RAS Panel',
          manufacturer: 'Quillon Vale Diagnostics',
          indication: 'Colorectal cancer - Tissue',
          biomarker: 'KRAS',
          details: 'KRAS wild-type (no mutation in exon 2, 3 or 4)',
          submission: 'P990104',
        },
      ],
    },
  },
];
