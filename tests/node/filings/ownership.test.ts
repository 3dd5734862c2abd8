import { ACCEPTED, FILLER, readDates, readRelease, readText } from './read-dates';

const BY_ALDANE = 'Aldane announced that its NDA for veltranib has a PDUFA date of March 18, 2027.';

describe('in a quarterly or annual report', () => {
  const readReport = (introduction, passage) => readDates(`${introduction}\n${FILLER}${passage}`);

  test.each([
    ['a medicine that it claims elsewhere', 'Veltranib is our lead candidate.', ACCEPTED],
    ['a medicine that has a section', 'Costs fell.', `Veltranib\n${ACCEPTED}`],
    ['a medicine that pays it royalties', 'We earn royalties on veltranib.', BY_ALDANE],
    ['a partner that it names elsewhere', 'We licensed veltranib to Aldane.', BY_ALDANE],
  ])('reads the date of %s', (_, introduction, passage) => {
    expect(readReport(introduction, passage)).toEqual(['veltranib 2027-03-18']);
  });

  test.each([
    ['a medicine that it never claims', 'Veltranib is a tablet. '.repeat(9), ACCEPTED],
    ['a medicine in a table of companies', 'Costs fell.', `Aldane\nVeltranib\n${ACCEPTED}`],
    [
      'a medicine that threatens its royalties',
      'We earn fewer royalties if veltranib sells.',
      BY_ALDANE,
    ],
    [
      "another company's form of its ingredient",
      'We make veltranib. We sell veltranib. We study veltranib.',
      BY_ALDANE,
    ],
    ['a medicine that it sued over', 'We watch veltranib.', `We filed suit in May. ${ACCEPTED}`],
    ["a competitor's partner", 'We watch veltranib. Bexar licensed it to Aldane.', BY_ALDANE],
    [
      'a medicine in a lawsuit',
      'Aldane’s veltranib is a tablet. We say veltranib infringes.',
      ACCEPTED,
    ],
  ])('takes no date of %s', (_, introduction, passage) => {
    expect(readReport(introduction, passage)).toEqual([]);
  });
});

test('takes no date from slides that never claim the medicine', () => {
  expect(readDates(`Norvane overview\n${FILLER}${ACCEPTED}`)).toEqual([]);
});

test("takes no date from another company's press release", () => {
  expect(readDates(`Aldane today reported results.\n${FILLER}${ACCEPTED}`)).toEqual([]);
});

describe.each([
  ["the filer's press release", 'Norvane today reported results.'],
  ["a foreign filer's press release", 'Press Release'],
  ['an 8-K', 'Form 8-K\nCURRENT REPORT'],
])('in %s', (_, opening) => {
  test('reads the date of a medicine that it ties to no company', () => {
    expect(readDates(`${opening}\n${FILLER}${ACCEPTED}`)).toEqual(['veltranib 2027-03-18']);
  });

  test('takes no date of a medicine that it ties to another company elsewhere', () => {
    const text = `${opening}\nAldane’s veltranib is a tablet.\n${FILLER}${ACCEPTED}`;
    expect(readDates(text)).toEqual([]);
  });
});

describe("in the filer's press release", () => {
  test.each([
    ['a remark on competitors', `We develop veltranib.\nCompetition cut our sales.\n${ACCEPTED}`],
    [
      'competition, if it dwells on the medicine',
      `${'Veltranib sells well. '.repeat(3)}Doctors like veltranib.\nCompetition grew.\n${ACCEPTED}`,
    ],
    ['a joint author', `In July, the Company and Aldane announced news. ${ACCEPTED}`],
    ["a title for partners' news", `Partner Highlights\n• ${BY_ALDANE}`],
    [
      'the applicant of a medicine that it claims',
      `We make veltranib. We sell veltranib.\n${BY_ALDANE}`,
    ],
    ['a licensor', `${ACCEPTED} It was licensed from Aldane Pharma.`],
  ])('reads a date beside %s', (_, text) => {
    expect(readRelease(text)).toEqual(['veltranib 2027-03-18']);
  });

  test.each([
    'Our sales may fall once Aldane launches quorzelimab, which has a PDUFA date of March 18, 2027.',
    `Collaboration revenue rose.\n${BY_ALDANE}`,
    'We expect the entry of quorzelimab, which has a PDUFA date of March 18, 2027.',
  ])('takes no date from "%s"', (text) => {
    expect(readRelease(text)).toEqual([]);
  });
});

test('takes no date of another company from an excerpt of a press release', () => {
  const text =
    'Aldane announced that the NDA for veltranib has a PDUFA date of March 18, 2027. Second Quarter Financial Results follow.';
  expect(readDates(text)).toEqual([]);
});

test('takes the date of a brand that a report claims throughout, despite a remark on competition', () => {
  const claims = Array.from({ length: 12 }, (_, index) => `We sell Veltrana® in ${index} states.`);
  const dated = 'Competition is rising. The sNDA for Veltrana has a PDUFA date of March 18, 2027.';
  expect(readDates(`${claims.join('\n')}\n${FILLER}${dated}`)).toEqual(['Veltrana 2027-03-18']);
});

test('royalties on "the product" claim the medicine of the sentence before', () => {
  const text = `${BY_ALDANE} We are entitled to royalties on the product.`;
  expect(readDates(text)).toEqual(['veltranib 2027-03-18']);
});

test.each([
  'We are not entitled to royalties on the product.',
  'We are entitled to royalties on quorzelimab, if approved.',
  'We are eligible for milestones from Bexar on our own program.',
  'Its approval could limit the sales on which we earn royalties.',
  'In May we entered into arbitration with Aldane.',
  'We and Aldane will target the same prescribers.',
  'We signed a settlement agreement with Aldane.',
  'If approved, it could mean that we receive lower royalties.',
])('"%s" does not claim the medicine of the sentence before', (sentence) => {
  expect(readDates(`${BY_ALDANE} ${sentence}`)).toEqual([]);
});

test("a common word that starts the filer's name is no other company", () => {
  const { dates } = readText(`${ACCEPTED} Meridian expects a launch.`, 'Meridian Norvane Inc.');
  expect(dates).toMatchObject([{ date: '2027-03-18', isPartnered: false }]);
});

test('plans for commercialization are no company', () => {
  const text = `${ACCEPTED} Commercialization plans are on track.`;
  expect(readDates(text)).toEqual(['veltranib 2027-03-18']);
});

test.each([
  ['milestones in the next sentence', `${BY_ALDANE} Norvane is eligible for two milestones.`],
  ['a joint plan', `${BY_ALDANE} We and Aldane will share the profits.`],
  ['a payment by the filer', `${BY_ALDANE} We paid Aldane $9 million upfront.`],
  ['an agreement with the filer', `${BY_ALDANE} We signed a worldwide agreement with Aldane.`],
  [
    'a payment for the approval',
    'Aldane Inc. will pay us $9 million on approval of veltranib, which has a PDUFA date of March 18, 2027.',
  ],
  [
    'a licence, despite a third company',
    `We licensed it to Aldane. ${BY_ALDANE} Bexar announced news.`,
  ],
])("takes another company's date because of %s", (_, text) => {
  expect(readText(text).dates).toMatchObject([{ date: '2027-03-18', isPartnered: true }]);
});
