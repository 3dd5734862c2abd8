import { createTermMatcher } from '@release/labels/text/term-matcher';

const matchTerms = createTermMatcher([
  { label: 'Leukaemia' },
  { label: 'Acute lymphoblastic leukaemia', abbreviations: ['ALL'] },
  { label: "Sjögren's syndrome" },
  { label: 'Solid tumour' },
  { label: 'Beta-thalassaemia' },
  { label: 'Hepatitis A' },
  { label: 'Growth hormone deficiency' },
  { label: 'MET' },
  { label: 'Ulcerative colitis', abbreviations: ['UC'] },
  { label: 'Urothelial carcinoma', abbreviations: ['UC'] },
]);

function findLabels(text) {
  return matchTerms(text).map(({ term }) => term.label);
}

test.each([
  ['American spelling', 'leukemia', 'Leukaemia'],
  ['a plural', 'Solid Tumors', 'Solid tumour'],
  ['a line wrap', 'solid\n  tumour', 'Solid tumour'],
  ['a lost accent and possessive', 'Sjogren syndrome', "Sjögren's syndrome"],
  ['a Greek letter', 'β‑thalassemia', 'Beta-thalassaemia'],
  ['an aside in brackets', 'growth hormone (GH) deficiency', 'Growth hormone deficiency'],
  ['a shorter term inside it', 'acute lymphoblastic leukaemia', 'Acute lymphoblastic leukaemia'],
])('matches a phrase despite %s', (_, text, label) => {
  expect(findLabels(text)).toEqual([label]);
});

test.each([
  ['an abbreviation in lower case', 'all who met the criteria'],
  ['the article as a type letter', 'in hepatitis a lower dose'],
  ['a phrase across a full stop', 'It is solid. Tumour size'],
  ['part of a word', 'preleukaemia'],
])('does not match %s', (_, text) => {
  expect(findLabels(text)).toEqual([]);
});

test('returns every term that shares an abbreviation', () => {
  expect(findLabels('UC')).toEqual(['Ulcerative colitis', 'Urothelial carcinoma']);
});

test('returns offsets into the text as given', () => {
  expect(matchTerms('with ALL.')).toMatchObject([{ start: 5, end: 8, isAbbreviation: true }]);
});
