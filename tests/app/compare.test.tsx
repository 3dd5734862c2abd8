import { fireEvent, screen } from 'expo-router/testing-library';

import { buildSampleRelease } from '@dev/build-sample-release';

import { renderApp } from './render-app';

const DAY_MILLISECONDS = 86_400_000;
const EOSIVANT = 'eu-009505';
const LUMAVEX = 'us-name-lumavex';
const QUORVEX = 'eu-009301';
const VELAROXABAN_TARNWICK = 'eu-009605';

let release;

beforeAll(async () => {
  release = await buildSampleRelease(new Date());
});

const openComparison = (...ids) => renderApp({ initialUrl: `/compare/${ids.join(',')}`, release });
const pressText = async (text) => fireEvent.press(await screen.findByText(text));

test('a row gives the age of its condition in each label', async () => {
  await openComparison(EOSIVANT);
  expect(
    await screen.findByLabelText('Asthma EU: ≥6 years. US: ≥12 years. The ages differ.'),
  ).toBeOnTheScreen();
});

test('a row opens the passage of each label', async () => {
  await openComparison(EOSIVANT);
  await pressText('Asthma');
  expect(screen.getByLabelText('Asthma')).toHaveTextContent(/aged 6 years.*aged 12 years/);
});

test.each([
  ['Ages', 'Age limits', /Differs/],
  ['Biomarkers', 'Biomarkers', /Cannot tell/],
  ['Targets', 'Targets', /Same/],
])('the chip %s shows its verdict', async (chipLabel, title, expectedVerdict) => {
  await openComparison(EOSIVANT);
  await pressText(chipLabel);
  expect(screen.getByLabelText(title)).toHaveTextContent(expectedVerdict);
});

test('a link with an unknown id says so, and offers no choice of region', async () => {
  await openComparison(EOSIVANT, 'eu-000000');
  expect(
    await screen.findByText(/^1 medicine that you asked to compare could not be found/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('US labels')).toBeNull();
});

test('three medicines have a cell each', async () => {
  await openComparison(EOSIVANT, 'eu-009502', 'eu-009504');
  expect(await screen.findByLabelText('Plaque psoriasis')).toHaveTextContent(
    /EosivantNot found in this label.*ArtivaneAdults.*PsoraltaAdults/,
  );
});

test('a column without a match opens a product with the same ingredient', async () => {
  await openComparison(VELAROXABAN_TARNWICK);
  await pressText('Thrombela');
  expect(screen).toHavePathname('/medicine/eu-009603');
});

describe('with stale sources', () => {
  let staleRelease;

  beforeAll(async () => {
    staleRelease = await buildSampleRelease(new Date(Date.now() - 30 * DAY_MILLISECONDS));
  });

  test('a column says only that none was found as of their date', async () => {
    await renderApp({ initialUrl: `/compare/${QUORVEX}`, release: staleRelease });
    expect(await screen.findByText(/^No authorisation found as of \d/)).toBeOnTheScreen();
    expect(screen.queryByText('Not authorised in this region')).toBeNull();
  });

  test('the EU column speaks only of central authorisations', async () => {
    await renderApp({ initialUrl: `/compare/${LUMAVEX}`, release: staleRelease });
    expect(await screen.findByText(/^No central authorisation found as of \d/)).toBeOnTheScreen();
  });
});
