import type { SampleMedicine } from '../sample-medicine';

export const ADVANCED_THERAPY_MEDICINES: SampleMedicine[] = [
  {
    serialNumber: 301,
    name: 'Quorvex',
    ingredient: 'lenvocagene tarparvovec',
    company: 'Isenbrook Gene Therapies',
    form: '2 × 10¹³ vector genomes/mL solution for infusion',
    indications: [
      'Quorvex is indicated for the treatment of ornithine transcarbamylase deficiency in patients aged 12 years and older who have no antibodies to the vector.',
    ],
    dosing: [
      'Quorvex is given once, as an intravenous infusion of 1 mL/kg, in a qualified treatment centre.',
    ],
    mechanism:
      'Lenvocagene tarparvovec carries a working copy of the missing gene into liver cells.',
    eu: { authorisedDaysAgo: 2, flags: ['orphan', 'atmp', 'conditional'] },
  },
  {
    serialNumber: 302,
    name: 'Genvarta',
    ingredient: 'morvaglogene autotemcel',
    company: 'Isenbrook Gene Therapies',
    form: 'dispersion for infusion',
    indications: [
      'Genvarta is indicated for the treatment of sickle cell disease in patients aged 12 years and older for whom no matched donor is available.',
    ],
    dosing: ['The minimum dose is 3 million CD34+ cells/kg, given once after conditioning.'],
    mechanism:
      'Genvarta consists of the patient’s own stem cells, modified to make red cells that resist sickling.',
    eu: { authorisedDaysAgo: 330, flags: ['orphan', 'atmp', 'prime'] },
    us: {
      applicationType: 'BLA',
      approvedDaysAgo: 410,
      category: 'cellGene',
      form: 'Cell suspension for intravenous infusion',
      indications: [
        'GENVARTA is indicated for the treatment of sickle cell disease in patients 12 years of age and older.',
      ],
    },
  },
  {
    serialNumber: 303,
    name: 'Cellitra',
    ingredient: 'dravocabtagene autoleucel',
    company: 'Dunmarrow Biotech',
    form: 'dispersion for infusion',
    indications: [
      'Cellitra is indicated for the treatment of patients up to 25 years of age with relapsed or refractory B-cell acute lymphoblastic leukaemia.',
    ],
    dosing: [
      'A single infusion of 2 million CAR-positive T cells/kg follows lymphodepleting chemotherapy.',
    ],
    mechanism: 'Cellitra is a CD19-directed autologous T-cell immunotherapy.',
    eu: { authorisedDaysAgo: 1300, flags: ['orphan', 'atmp'] },
  },
  {
    serialNumber: 304,
    name: 'Chondrava',
    ingredient: 'velcartocel',
    company: 'Elsworth Lane Laboratories',
    form: 'implantation suspension',
    indications: [
      'Chondrava is indicated for the repair of symptomatic cartilage defects of the knee in adults.',
    ],
    dosing: ['The surgeon applies one million cells for each square centimetre of the defect.'],
    eu: { authorisedDaysAgo: 700, flags: ['atmp'] },
  },
  {
    serialNumber: 305,
    name: 'Dermavoq',
    ingredient: 'koltagene zelperpavec',
    company: 'Isenbrook Gene Therapies',
    form: 'Topical gel',
    indications: [
      'DERMAVOQ is indicated for the treatment of wounds in patients 2 years of age and older with dystrophic epidermolysis bullosa.',
    ],
    dosing: ['Apply the gel to each open wound once weekly until it closes.'],
    us: { applicationType: 'BLA', approvedDaysAgo: 47, category: 'cellGene' },
  },
];
