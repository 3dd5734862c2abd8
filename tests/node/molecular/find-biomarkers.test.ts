import { findBiomarkers } from '@release/labels/targets/find-biomarkers';

import { buildSingleLabel } from '../../support/molecular-builders';

function findInIndication(ending: string) {
  return findBiomarkers(buildSingleLabel({ indicationText: `Orvexa is indicated for ${ending}` }));
}

it('keeps the wording, sign and section', () => {
  expect(findInIndication('wild-type RAS colorectal cancer.')).toMatchObject([
    {
      name: 'RAS wild-type',
      wording: 'wild-type RAS',
      sign: 'negative',
      sourceSection: 'Section 4.1',
    },
  ]);
});

it('keeps both signs of one biomarker', () => {
  const biomarkers = findInIndication(
    'HER2-positive gastric cancer.\nIt is indicated for HER2-negative breast cancer.',
  );
  expect(biomarkers.map((biomarker) => biomarker.name)).toEqual(['HER2-positive', 'HER2-negative']);
});

it.each([
  'lung cancer, excluding patients with EGFR mutations.',
  'lung cancer with no EGFR or ALK positive tumour mutations.',
  'lung cancer in adults whose tumours do not have EGFR mutations.',
  'lung cancer regardless of PD-L1 expression.',
  'lung cancer. In patients with ALK-positive disease, Orvexa is indicated only after other therapy.',
  'HIV infection. Screening for the HLA-B*5701 allele should be performed first.',
  'lung cancer with or without EGFR mutations.',
  'colorectal cancer after chemotherapy and, if RAS wild-type, an antibody.',
  'lung cancer. Patients with EGFR mutations should first have received targeted therapy.',
  'colorectal cancer.\nLimitations of Use: Orvexa is not indicated for RAS-mutant colorectal cancer.',
])('finds no biomarker in "%s"', (ending) => {
  expect(findInIndication(ending)).toEqual([]);
});

it("names EMA's table where its text stands in for the label", () => {
  const label = buildSingleLabel(
    { indicationText: 'Treatment of ALK-positive lung cancer.' },
    { origin: 'table' },
  );
  expect(findBiomarkers(label)).toMatchObject([{ sourceSection: 'EMA medicines table' }]);
});

it.each([
  'mismatch repair deficient (dMMR)',
  'FGFR2 fusion or rearrangement',
  'anti-AQP4 antibody positive',
])('quotes the whole of "%s"', (wording) => {
  expect(findInIndication(`lung cancer that is ${wording}.`)).toMatchObject([{ wording }]);
});

it('keeps a biomarker of a passage that holds several indications', () => {
  const biomarkers = findInIndication(
    'the treatment of ALK-positive lung cancer and the prevention of gout.',
  );
  expect(biomarkers).toMatchObject([{ name: 'ALK-positive' }]);
});
