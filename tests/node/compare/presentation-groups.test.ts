import { mergePresentations } from '@/models/presentation-groups';

function mergeForms(...presentations: [form: string | null, text: string][]) {
  const merged = mergePresentations(
    presentations.map(([form, text]) => ({
      form,
      indication: { text, passages: [], ageLimit: null },
      dosingId: null,
      retrievedDate: '2027-01-07',
      sourceUrl: '',
    })),
    ({ indication }) => indication.text,
  );
  return merged.map(({ form }) => form);
}

test('presentations with the same text are shown together', () => {
  expect(
    mergeForms(['Tablets', 'Adults'], ['Granules', 'Children'], ['Capsules', 'Adults']),
  ).toEqual(['Tablets; Capsules', 'Granules']);
});

test('forms that differ only in strength are written once', () => {
  expect(mergeForms(['Injexa 2.5 mg pen\nInjexa 5 mg pen\nInjexa 5 mg vial', 'Adults'])).toEqual([
    'Injexa 2.5 mg, 5 mg pen; Injexa 5 mg vial',
  ]);
});

test('the strengths of a combination stay as the label writes them', () => {
  expect(mergeForms(['Duvia 5 mg/10 mg tablets\nDuvia 5 mg/20 mg tablets', 'Adults'])).toEqual([
    'Duvia 5 mg/10 mg tablets; Duvia 5 mg/20 mg tablets',
  ]);
});

test('an unknown form stays unknown', () => {
  expect(mergeForms([null, 'Adults'])).toEqual([null]);
});

test('different texts with one title are told apart', () => {
  expect(mergeForms(['Pen', 'Adults'], ['Vial', 'Infants'], ['Pen', 'Children'])).toEqual([
    'Pen (text 1 of 2 with this title)',
    'Vial',
    'Pen (text 2 of 2 with this title)',
  ]);
});

test('an unknown form has a title beside another presentation', () => {
  expect(mergeForms(['Pen', 'Adults'], [null, 'Children'])).toEqual([
    'Pen',
    'Unnamed presentation',
  ]);
});
