import { readBadgeLabels } from '../../support/glance-readers';

function readLastLabels(text) {
  return readBadgeLabels(text).at(-1);
}

test('a heading gives its age only to the sentence directly under it', () => {
  const text = 'Children\nZorvex is indicated for croup.\nZorvex is useful in gout.';

  expect(readBadgeLabels(text)).toEqual([['Croup', 'Children'], ['Gout']]);
});

test('a heading gives its condition only to the sentence directly under it', () => {
  const text = 'Gout\nZorvex is indicated in men.\nZorvex is intended for short-term use.';

  expect(readLastLabels(text)).toEqual([]);
});

test("an item does not take its stem's age across another age", () => {
  const text =
    'Zorvex is indicated in patients over 4 years of age for: Adults\n• gout\n• acne Treatment of asthma.';

  expect(readLastLabels(text)).toEqual(['Asthma']);
});

test("a sentence in a list does not take the age of another sentence's stem", () => {
  const text = 'Zorvex is indicated in adults for:\n• gout\n• Zorvex may be used to treat acne.';

  expect(readLastLabels(text)).toEqual(['Acne']);
});

test('a passage that joins two sentences with ages shows no age', () => {
  const text = 'Zorvex is indicated in adults as follows: Zorvex is indicated for acne in infants.';

  expect(readBadgeLabels(text)).toEqual([['Acne']]);
});

test('a later numbered item takes no condition from the words before it', () => {
  const text = 'Zorvex is indicated in:\n• 1.Acne in adults Gout\n• 2.In frail patients';

  expect(readLastLabels(text)).not.toContain('Gout');
});

test('an age does not stand without its weight limit', () => {
  const text = 'Zorvex is indicated for acne in children from 6 years (if they are over 20 kg).';

  expect(readBadgeLabels(text)).toEqual([['Acne']]);
});

test("children have no badge when another sponsor's exclusivity carves them out", () => {
  const text =
    "Zorvex is indicated for acne in adults and children. Information on children is approved for Altrin's tablets.";

  expect(readBadgeLabels(text)).toEqual([['Acne']]);
});

test("a sentence on another sponsor's labelling states no use", () => {
  const text = "Children\nLabeling on acne is approved for Altrin's tablets.";

  expect(readBadgeLabels(text)).toEqual([[]]);
});

test('a use that is marketed under another brand has no badge', () => {
  const text = 'Zorvexol is also indicated for gout and is marketed under the name Altrin.';

  expect(readBadgeLabels(text)).toEqual([[]]);
});

test('a warning against a combination leaves the regimen', () => {
  const text =
    'Zorvex is indicated in combination with colchicine for gout. Zorvex should not be used in combination with aspirin.';

  expect(readBadgeLabels(text)).toEqual([['Gout', 'In combination']]);
});

test('a later numbered item takes nothing from a stem inside an earlier one', () => {
  const text =
    'Zorvex is indicated in: 1. Gout. 2. Joint Disorders As adjunctive therapy in: Bursitis 3. Skin Diseases Pemphigus';

  expect(readLastLabels(text)).not.toContain('Add-on');
});

test('an item takes no condition from its stem once the next stem may have run into the list', () => {
  const text =
    'Zorvex is indicated for: Melanoma ( 1.1 ) – As monotherapy Breast Cancer ( 1.2 ) – In combination with quorzumab';

  expect(readLastLabels(text)).not.toContain('Melanoma');
});

test('the narrower condition of an item replaces that of its title', () => {
  expect(readBadgeLabels('Psoriasis:\n• in adults with plaque psoriasis')).toEqual([
    ['Plaque psoriasis', 'Adults'],
  ]);
});

test("an item's own patients replace the age of its stem", () => {
  const stem = 'Zorvex is indicated for the treatment of psoriasis in adults and children:';

  expect(readLastLabels(`${stem}\n• in adults with plaque psoriasis`)).toEqual([
    'Plaque psoriasis',
    'Adults',
  ]);
});

test('a functional class in a stem does not hide the condition of its item', () => {
  const stem = 'Zorvex is indicated to treat adults with WHO Functional Class (FC) II or III and:';

  expect(readLastLabels(`${stem}\n• asthma`)).toEqual(['Asthma', 'Adults']);
});

test('every titled item stays under a stem that ends in "with"', () => {
  const text =
    'Zorvex is indicated for:\nOedema in patients with:\nAsthma:\n• if it is severe.\nCirrhosis:\n• if it is severe.';

  expect(readLastLabels(text)).toEqual(['Oedema', 'In cirrhosis']);
});

test('a bulleted name without a stem or a use before it has no badge', () => {
  const text = 'Zorvex is indicated for gout. Some effects are common.\n• Asthma.';

  expect(readLastLabels(text)).toEqual([]);
});

test('a numbered heading keeps its lower-case words', () => {
  const text = '1.1 Prevention of Pneumocystis jiroveci Pneumonia\nZorvex is indicated in adults.';

  expect(readBadgeLabels(text)).toEqual([['Pneumocystis pneumonia', 'Prevention', 'Adults']]);
});
