import { fireEvent, screen, within } from 'expo-router/testing-library';
import find from 'lodash/find';

import { lightColors } from '@/ui/tokens';
import { createSampleSnapshots } from '@dev/sample/sample-snapshots';
import { buildRelease } from '@release/build-release';
import { packageRelease } from '@release/publish/package-release';
import { usLabelsSource } from '@release/sources/labels/us-labels';

import { buildLabelChange } from '../support/label-builders';
import { renderApp } from './render-app';

const SAMPLE_DATE = '2026-09-01';
const ZEROLYN = '/medicine/eu-009101';
const ARTIVANE = '/medicine/eu-009502';
const CORLIVIA = '/medicine/eu-009503';
const PSORALTA = '/medicine/eu-009504';
const CEFRAVEX = '/medicine/eu-009701';

let release;

beforeAll(async () => {
  const snapshots = createSampleSnapshots(SAMPLE_DATE);
  const editLabel = (brand, fields) =>
    Object.assign(find(snapshots.getRows(usLabelsSource), { brandNames: [brand] }), fields);
  editLabel('Psoralta', { isRepackaged: true, labeler: 'Packwell' });
  editLabel('Corlivia', { isRetired: true });
  editLabel('Cefravex', { changes: [buildLabelChange({ section: 'boxedWarning' })] });
  release = await packageRelease(
    await buildRelease({ snapshots, previousRelease: null, publishedAt: new Date(SAMPLE_DATE) }),
  );
});

const openPage = (initialUrl) => renderApp({ initialUrl, release });
const pressText = async (text) => fireEvent.press(await screen.findByText(text));
const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const findBadge = async (label) =>
  within((await screen.findAllByLabelText('At a glance'))[0]).getByText(label);

describe('the top of the page', () => {
  test('says what the medicine is for', async () => {
    await openPage(ARTIVANE);
    await expectText("Rheumatoid arthritis, Crohn's disease and 1 more");
  });

  test('gives the gap in the card of the later region', async () => {
    await openPage(ZEROLYN);
    expect(await screen.findByLabelText('EU status')).toHaveTextContent(/6 months after the US/);
  });

  test("names a biosimilar's reference product", async () => {
    await openPage(CORLIVIA);
    await expectText(/^Biosimilar to Artivane, .*interchangeable/);
  });
});

test.each([
  ['corlimumab', '/ingredient/corlimumab'],
  ['Dunmarrow Biotech', '/company/Dunmarrow Biotech'],
  ['TNF', '/targets'],
  ['Compare with other medicines', '/compare'],
])('"%s" opens %s', async (text, expectedPath) => {
  await openPage(ARTIVANE);
  await pressText(text);
  expect(decodeURI(screen.getPathname())).toBe(expectedPath);
});

test('the trials link searches for the ingredient without its salt', async () => {
  await openPage(ZEROLYN);
  await pressText('Late-stage trials');
  expect(await screen.findByDisplayValue('maveltinib')).toBeOnTheScreen();
});

describe('the label', () => {
  test.each(['EU', 'US'])('starts on the %s, where the user came from', async (region) => {
    await openPage(`${ZEROLYN}?region=${region}`);
    expect(await screen.findByLabelText(`${region} indications`)).toBeOnTheScreen();
  });

  test('keeps its region in another section, and mounts only that one', async () => {
    await openPage(ZEROLYN);
    await pressText('US label');
    await pressText('Dosing');
    await expectText(/^The recommended dosage is 480 mg/);
    expect(screen.queryByLabelText('US indications')).toBeNull();
  });

  test('ignores invalid link parameters', async () => {
    await openPage(`${ZEROLYN}?region=UK&section=price&changeDate=soon`);
    expect(await screen.findByLabelText('EU indications')).toBeOnTheScreen();
  });

  test.each([
    [ZEROLYN, /^Section 1 · DailyMed label of \d+ \w+ \d{4} · retrieved \d+ \w+ \d{4}$/],
    [PSORALTA, /retrieved .* · repackager’s copy \(Packwell\), may be out of date$/],
    [CORLIVIA, /retrieved .* · no longer on DailyMed$/],
  ])('of %s has the caption %s', async (path, expectedCaption) => {
    await openPage(`${path}?region=US`);
    await expectText(expectedCaption);
  });

  test("has no dosing when only the text of EMA's table is held", async () => {
    await openPage('/medicine/eu-009611?region=EU&section=dosing');
    await expectText('No EU label is held here.');
  });

  test('gives way to one line when none is held', async () => {
    await openPage('/medicine/us-action-corvale-pharma-carvenzo');
    await expectText('No label is held here.');
    expect(screen.queryAllByText(/^Dosing$|No biomarker|No target/)).toEqual([]);
  });
});

describe('a long label', () => {
  beforeEach(() => openPage(`${CEFRAVEX}?region=US`));

  test("opens as an index with each condition's ages", async () => {
    await expectText('2 to 17 years; Adults');
    expect(screen.queryAllByText(/is indicated/)).toEqual([]);
  });

  test('shows every passage of an opened condition', async () => {
    await pressText('2 to 17 years; Adults');
    expect(await screen.findAllByText(/treatment of complicated urinary/)).toHaveLength(2);
  });

  test('shows a list item below its stem', async () => {
    await pressText('Ventilator-associated pneumonia');
    await expectText(/^CEFRAVEX is indicated in patients aged 12 .* treatment of: \[…]$/);
  });

  test('has its full text in the last row', async () => {
    await pressText('Full text');
    await expectText('1.1 Complicated Urinary Tract Infections');
    await expectText(/^A specimen for culture/);
  });
});

describe("a condition's badge", () => {
  test("opens the condition's screen", async () => {
    await openPage(ZEROLYN);
    fireEvent.press(await findBadge('Non-small cell lung cancer'));
    expect(decodeURI(screen.getPathname())).toBe('/condition/Non-small cell lung cancer');
  });

  test('highlights its words on a long press', async () => {
    await openPage(ZEROLYN);
    fireEvent(await findBadge('Non-small cell lung cancer'), 'longPress');
    expect(screen.getByText('non-small cell lung cancer')).toHaveStyle({
      backgroundColor: lightColors.brand,
    });
  });
});

describe('a boxed warning', () => {
  test('opens from its tag', async () => {
    await openPage(ARTIVANE);
    await pressText(/^Boxed warning/);
    expect(
      await screen.findByRole('heading', { name: 'WARNING: SERIOUS INFECTIONS' }),
    ).toBeOnTheScreen();
  });

  test('that has left the label still shows its change', async () => {
    await openPage(CEFRAVEX);
    await pressText(/^Boxed warning changed/);
    await expectText('Changed in the label of 1 Aug 2026');
  });

  test('is not mentioned where none is held', async () => {
    await openPage(`${ZEROLYN}?region=US`);
    await screen.findByLabelText('US indications');
    expect(screen.queryAllByText(/boxed warning/i)).toEqual([]);
  });
});

describe('a change', () => {
  const DOSING_CHANGE = `${ARTIVANE}?region=US&section=dosing&changeDate=2026-06-18`;

  test.each([
    ['25', 'line-through'],
    ['50', 'underline'],
  ])('marks "%s" with %s', async (text, textDecorationLine) => {
    await openPage(DOSING_CHANGE);
    expect(await screen.findByText(text)).toHaveStyle({ textDecorationLine });
  });

  test('tells a screen reader which words are deleted and added', async () => {
    await openPage(DOSING_CHANGE);
    expect(await screen.findByLabelText(/\(deleted: 25\) \(added: 50\) mg/)).toBeOnTheScreen();
  });

  test.each([
    ['US · Dosing changed', /deleted: 25/],
    ['US · Boxed warning changed', /added: and during/],
    ['EU · Indications changed', /added: .*plaque psoriasis/],
  ])('opens from "%s" in the history', async (entry, expectedWording) => {
    await openPage(`${ARTIVANE}?section=history`);
    await pressText(entry);
    expect(await screen.findByLabelText(expectedWording)).toBeOnTheScreen();
  });

  test('that is no longer held says so', async () => {
    await openPage(`${ARTIVANE}?region=US&section=dosing&changeDate=2024-01-05`);
    await expectText('The change of 5 Jan 2024 is not held here. Changes are kept for a year.');
  });
});
