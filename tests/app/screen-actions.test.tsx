import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import * as ReactNative from 'react-native';

import { clearSelection } from '@/hooks/compare-store';
import { replaceFilters } from '@/hooks/filter-store';
import { DEFAULT_FILTERS } from '@/models/list-filters';
import { listSavedFilters } from '@/storage/user/saved-filter-repository';
import { getSettings, updateSettings } from '@/storage/user/settings-repository';
import { darkColors, lightColors } from '@/ui/tokens';
import { buildSampleRelease } from '@dev/build-sample-release';

import { renderApp } from './render-app';
import { tapAt } from './tap-events';

const DAY_MILLISECONDS = 86_400_000;
const CLOCK_POLL_MILLISECONDS = 60_000;

let release;

beforeAll(async () => {
  release = await buildSampleRelease(new Date());
});

beforeEach(() => {
  jest.mocked(ReactNative.useColorScheme).mockReturnValue('light');
  clearSelection();
  for (const screenName of Object.keys(DEFAULT_FILTERS)) replaceFilters(screenName, {});
});

afterEach(() => jest.useRealTimers());

const openScreen = (initialUrl) => renderApp({ initialUrl, release });
const pressText = async (text) => fireEvent.press(await screen.findByText(text));
const pressLabel = async (label) => fireEvent.press(await screen.findByLabelText(label));
const enterSearch = async (text) =>
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const expectNoText = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

/** The props that the top screen hands to the platform's navigation bar. */
const getNativeHeader = () => screen.UNSAFE_getAllByType('RNSScreenStackHeaderConfig').at(-1).props;

describe('the header', () => {
  test.each([
    ['/eu', 'EU medicines'],
    ['/settings', 'Settings'],
    ['/medicine/eu-009101', 'Zerolyn'],
  ])('of %s is native and titled %s', async (initialUrl, expectedTitle) => {
    await openScreen(initialUrl);
    await waitFor(() => expect(getNativeHeader().title).toBe(expectedTitle));
  });

  test('is dark in dark mode', async () => {
    jest.mocked(ReactNative.useColorScheme).mockReturnValue('dark');
    await openScreen('/eu');
    await waitFor(() => expect(getNativeHeader().backgroundColor).toBe(darkColors.background));
  });

  test('goes back to Home from a screen that a link opened', async () => {
    await openScreen('/eu');
    await pressLabel('Back');
    expect(screen).toHavePathname('/');
  });
});

test('the first launch opens Home once the disclaimer is accepted', async () => {
  const prepare = ({ userStore }) =>
    userStore.runTransaction((database) => updateSettings(database, { disclaimerAccepted: false }));
  await renderApp({ release, prepare });
  await pressText('I understand');
  await expectText('7 authorised this week');
});

describe('Home', () => {
  test('opens a search result', async () => {
    await openScreen('/');
    await enterSearch('maveltinib');
    await pressText('Zerolyn');
    await waitFor(() => expect(screen).toHavePathname('/medicine/eu-009101'));
  });

  test('opens This week from its card', async () => {
    await openScreen('/');
    await pressText('7 authorised this week');
    expect(screen).toHavePathname('/this-week');
  });
});

describe('a list', () => {
  test.each([
    ['/', 'Quorvex'],
    ['/this-week', 'Quorvex'],
    ['/us', 'Lumavex'],
    ['/eu', 'Quorvex'],
    ['/upcoming', 'Halcyrin'],
    ['/cell-gene', 'Dermavoq'],
    ['/condition/Pancreatic cancer', 'Sotrelia'],
    ['/company/Northfield Pharma', 'Zerolyn'],
    ['/ingredient/maveltinib', 'Zerolyn'],
  ])('at %s opens %s', async (initialUrl, name) => {
    await openScreen(initialUrl);
    await pressText(name);
    await waitFor(() => expect(getNativeHeader().title).toBe(name));
  });

  test('opens one page on a double tap', async () => {
    await openScreen('/eu');
    const row = await screen.findByText('Quorvex');
    tapAt(row);
    tapAt(row, { delayMilliseconds: 150 });
    await screen.findByLabelText('Add to watchlist');
    await pressLabel('Back');
    expect(screen).toHavePathname('/eu');
  });

  test('opens one page when two rows are tapped at once', async () => {
    await openScreen('/eu');
    const [firstRow, secondRow] = await screen.findAllByTestId('list-row');
    fireEvent.press(firstRow);
    fireEvent.press(secondRow);
    await screen.findByLabelText('Add to watchlist');
    await pressLabel('Back');
    expect(screen).toHavePathname('/eu');
  });

  test('names its sources behind the provenance line', async () => {
    await openScreen('/eu');
    await pressText(/^\d+ medicines · EMA, /);
    await expectText('EMA medicines table');
  });

  test('counts late sources in the provenance line', async () => {
    await openScreen('/eu');
    jest.setSystemTime(Date.now() + 10 * DAY_MILLISECONDS);
    await act(() => jest.advanceTimersByTimeAsync(CLOCK_POLL_MILLISECONDS));
    await pressText('2 sources late');
    expect(await screen.findAllByText(/no update since$/)).toHaveLength(2);
  });
});

test('a medicine’s page counts late sources', async () => {
  await openScreen('/medicine/eu-009101');
  jest.setSystemTime(Date.now() + 10 * DAY_MILLISECONDS);
  await act(() => jest.advanceTimersByTimeAsync(CLOCK_POLL_MILLISECONDS));
  await expectText(/^\d+ sources late$/);
});

test('US drugs narrows to novel drugs', async () => {
  await openScreen('/us');
  await expectText('Serenquil XR');
  await pressText('Novel only');
  await expectNoText('Serenquil XR');
});

describe('EU medicines', () => {
  test('narrows to the status chosen in the picker', async () => {
    await openScreen('/eu');
    await expectText('Quorvex');
    await pressLabel('Status: All statuses');
    fireEvent.press(await screen.findByRole('radio', { name: 'Negative opinion' }));
    await expectNoText('Quorvex');
    await expectText('Ardelvo');
  });

  test('saves its filters under a name', async () => {
    const { userStore } = await openScreen('/eu');
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Orphan' }));
    await pressLabel('Saved filters');
    fireEvent.changeText(await screen.findByLabelText('Filter name'), 'Orphans');
    await pressText('Save current filters');
    await screen.findByText(/is saved in your watchlist/);
    expect(await userStore.runQuery(listSavedFilters)).toMatchObject([
      { screen: 'eu', name: 'Orphans', params: { flags: ['isOrphan'] } },
    ]);
  });

  test('offers to clear filters that match nothing', async () => {
    await openScreen('/eu');
    await enterSearch('zzzz');
    await pressText('Clear filters');
    await expectText('Quorvex');
  });
});

test('Critical medicines lists the products of an entry in a sheet', async () => {
  await openScreen('/critical');
  await pressText('Velaroxaban');
  await pressText('Velaroxaban Greyhaven');
  await expectText('Substance on the EU critical list');
});

test('Cell & gene therapy narrows to a region', async () => {
  await openScreen('/cell-gene');
  await expectText('Dermavoq');
  fireEvent.press(screen.getByRole('radio', { name: 'EU' }));
  await expectNoText('Dermavoq');
});

test.each([
  ['/', /^No medicine matches/],
  ['/us', /^No US approvals/],
  ['/critical', /^No entry of the Union list/],
  ['/cell-gene', /^No cell or gene therapy/],
  ['/targets', /^No label available here/],
  ['/compare', /^No medicine matches/],
])('%s explains a search without results', async (initialUrl, expectedText) => {
  await openScreen(initialUrl);
  await enterSearch('zzzz');
  await expectText(expectedText);
});

describe('a medicine', () => {
  test('highlights the words of a tapped badge', async () => {
    await openScreen('/medicine/eu-009101');
    fireEvent.press((await screen.findAllByText('First line'))[0]);
    expect(await screen.findByText('first-line')).toHaveStyle({
      backgroundColor: lightColors.brand,
    });
  });

  test.each([
    ['Quorvex', lightColors.euTint],
    ['Velmarya', lightColors.brandTint],
    ['Ardelvo', lightColors.dangerTint],
  ])('%s has the tone of its status', async (name, backgroundColor) => {
    await openScreen('/eu');
    await pressText(name);
    expect(await screen.findByLabelText('EU status')).toHaveStyle({ backgroundColor });
  });

  test('that is not in the data says where to search', async () => {
    await openScreen('/medicine/unknown');
    await expectText(/Search for it by name on Home/);
  });
});

test('Targets & biomarkers compares the selected medicines', async () => {
  await openScreen('/targets');
  await enterSearch('KRAS');
  await pressText('Kravexa');
  await pressText('Sotrelia');
  await pressText('Compare 2 medicines');
  expect(await screen.findAllByLabelText(/ column: /)).toHaveLength(2);
});

test('Targets & biomarkers does not repeat a target as a biomarker', async () => {
  await openScreen('/targets');
  await enterSearch('KRAS G12C');
  await screen.findAllByText('Target: KRAS G12C');
  expect(screen.queryByText('KRAS G12C')).toBeNull();
});

test('Compare sets the labels of one selected medicine side by side', async () => {
  await openScreen('/compare');
  await enterSearch('maveltinib');
  await pressText('Zerolyn');
  await pressText('Compare EU and US');
  expect(screen).toHavePathname('/compare/eu-009101');
});

test('a comparison adds the dosing on request', async () => {
  await openScreen('/compare/eu-009101');
  await pressText('Dosing');
  expect(await screen.findByLabelText('Dosing')).toHaveTextContent(/recommended dose/);
});

describe('Settings', () => {
  test('refreshes on request', async () => {
    const { releaseSource } = await openScreen('/settings');
    const fetchManifest = jest.spyOn(releaseSource, 'fetchManifest');
    await pressText('Refresh now');
    await waitFor(() => expect(fetchManifest).toHaveBeenCalled());
  });

  test('turns the background refresh off', async () => {
    const { userStore } = await openScreen('/settings');
    await pressText('Daily background refresh');
    await waitFor(async () =>
      expect(await userStore.runQuery(getSettings)).toMatchObject({ backgroundRefresh: false }),
    );
  });
});

test('a critical substance’s routes are shortened', async () => {
  await openScreen('/critical');
  await expectText('C01BD91 · intravenous, oral');
});
