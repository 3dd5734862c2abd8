import { readPassages } from '@release/labels/indications/read-passages';

const USES = [
  'Zorvex is indicated for the treatment of gout.',
  'Gout: Zorvex is indicated for the relief of gout.',
  '• Gout: Zorvex is indicated for the relief of gout.',
  'Zorvex is indicated for: the treatment of gout.',
  'Zorvex is indicated for:\n• the treatment of gout.',
  'Zorvex is indicated for the treatment of gout in: adults.',
  'Gout\nZorvex is indicated for the relief of gout.',
];
const TITLES = ['', 'Children: ', 'Geriatrics (> 65 years of age): ', 'Asthma: ', '• Asthma: '];
const NON_USES = [
  'Zorvex is not recommended for children with asthma.',
  'No data are available in adults with asthma.',
  'The regulator has not authorized an indication for children with asthma.',
  'Long use should be avoided in the elderly.',
  'There is limited information on its use in adults over 65 years of age.',
  'A lower dose is recommended in the elderly.',
  'A lower dose is recommended in the elderly with asthma.',
  'Caution is recommended in the treatment of patients with asthma.',
  'Dose reduction is indicated in patients with asthma.',
  'A trial evaluated the safety of Zorvex in the treatment of adults with asthma.',
  'No data available.',
  'Patients should be monitored closely.',
];

function listLabelsFrom(text, offset) {
  return readPassages(text).flatMap(({ start, badges }) =>
    badges.filter((badge) => Math.max(start, badge.start) >= offset).map(({ label }) => label),
  );
}

test.each(NON_USES)('%j and its title give no badge after any use', (sentence) => {
  const badgedTexts = USES.flatMap((use) =>
    TITLES.flatMap((title) => [`${use} ${title}${sentence}`, `${use}\n${title}${sentence}`])
      // A bulleted name in a list of uses is a use, whatever advice follows it.
      .filter((text) => !text.includes('• Asthma') || /\bno|avoided|limited/i.test(sentence))
      .filter((text) => listLabelsFrom(text, use.length).length > 0),
  );

  expect(badgedTexts).toEqual([]);
});

test('the title of a denial gives no badge even where it names a use', () => {
  const text = 'Treatment of asthma: Zorvex is not recommended.';

  expect(listLabelsFrom(text, 0)).toEqual([]);
});

const LIST_OPENINGS = [
  'Zorvex is indicated for:\n• Acne. Gout and rosacea\n• Psoriasis.\n• ',
  'Zorvex is indicated for:\n• Acne.\nGout\n• Psoriasis.\n• ',
  'Zorvex is indicated in: Acne Gout Rosacea Tumours for palliative management of: Psoriasis.\n',
];

test.each([
  'Asthma',
  'Asthma: prophylaxis and curative treatment',
  'Wobbling of the knees',
  'Adult patients with asthma',
  'To calm a wobbling knee',
])('the item %j takes no condition from an item that lost its bullet', (item) => {
  const inheritingTexts = LIST_OPENINGS.map((opening) => opening + item).filter((text) =>
    readPassages(text)
      .at(-1)
      .badges.some(({ label }) => label.includes('Gout')),
  );

  expect(inheritingTexts).toEqual([]);
});
