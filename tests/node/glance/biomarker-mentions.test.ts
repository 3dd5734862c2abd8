import { findBiomarkerMentions } from '@release/labels/indications/keywords/biomarker-mentions';

test.each([
  ['a KRAS G12C mutation', ['KRAS G12C']],
  ['BRAF V600E or V600K mutations', ['BRAF V600E or V600K']],
  [
    'EGFR exon 19 deletions or exon 21 (L858R) substitution mutations',
    ['EGFR exon 19 deletion or L858R'],
  ],
  ['anaplastic lymphoma kinase (ALK)-positive', ['ALK-positive']],
  ['HER2-\nnegative', ['HER2-negative']],
  ['HR+/HER2- breast cancer', ['HR-positive', 'HER2-negative']],
  ['ER- and PR-positive', ['ER-positive', 'PR-positive']],
  ['EGFR mutation-negative', ['EGFR-negative']],
  ['wild-type KRAS and NRAS', ['KRAS wild-type', 'NRAS wild-type']],
  ['wild-type for KRAS G12C', ['KRAS G12C wild-type']],
  ['a mutation in the SMN1 gene', ['SMN1 mutation']],
  ['express PD-L1 with a combined positive score (CPS) ≥ 10', ['PD-L1 CPS ≥10']],
  ['PD-L1 on immune cells (IC) ≥ 5%', ['PD-L1 IC ≥5%']],
  ['ApoE ε4 heterozygotes or non-carriers', ['ApoE ε4 non-carrier or heterozygote']],
  ['PD-L1 negative (<1%)', ['PD-L1-negative']],
  ['mismatch repair proficient (pMMR)', ['pMMR']],
])('reads %j', (text, labels) => {
  expect(findBiomarkerMentions(text).map(({ label }) => label)).toEqual(labels);
});

test('gives the name, variant, sign and span of the wording', () => {
  expect(findBiomarkerMentions('an IDH1 R132 mutation')).toEqual([
    { start: 3, end: 21, name: 'IDH1', variant: 'R132', sign: 'positive', label: 'IDH1 R132' },
  ]);
});

test('reads "non-" as a negative sign', () => {
  expect(findBiomarkerMentions('non-MSI-H tumours')).toMatchObject([{ sign: 'negative' }]);
});

test.each([
  'HER2 status',
  'with or without EGFR mutations',
  'if RAS wild-type',
  'a graft from a CMV-positive donor',
  'HBeAg positive or negative',
])('gives %j no sign', (text) => {
  expect(findBiomarkerMentions(text)).toMatchObject([{ sign: null }]);
});

test.each([
  'an anti-CD20 antibody',
  'a ROS1 inhibitor',
  'HER2-directed therapy',
  'a kit was positive',
])('finds no biomarker in %j', (text) => {
  expect(findBiomarkerMentions(text)).toEqual([]);
});
