import { act, fireEvent, screen } from 'expo-router/testing-library';

import { insertSavedFilter } from '@/storage/user/saved-filter-repository';
import { openCompany } from '@/ui/search/links';
import { buildSampleRelease } from '@dev/build-sample-release';

import { renderApp } from './render-app';

const NSCLC = 'Non-small cell lung cancer';

let release;

beforeAll(async () => {
  release = await buildSampleRelease(new Date());
});

async function enterSearch(initialUrl: string, text: string) {
  await renderApp({ initialUrl, release });
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
}

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

describe("Home's search", () => {
  it('opens a condition', async () => {
    await enterSearch('/', 'nsclc');
    await pressButton(/^Non-small cell lung cancer/);
    expect(
      await screen.findByText(/Not a recommendation\. \d+ labels? \w+ not held/),
    ).toBeVisible();
  });

  it('does not say that nothing matches before the search has run', async () => {
    await enterSearch('/', '');
    await screen.findByText(/authorised this week/);
    fireEvent.changeText(screen.getByRole('searchbox'), 'kravexa');
    expect(screen.queryByText(/^No medicine matches/)).toBeNull();
    await screen.findByText('Kravexa');
  });

  it('opens a target', async () => {
    await enterSearch('/', 'anti-EGFR');
    await pressButton(/^EGFR/);
    expect(await screen.findByText('Target: EGFR')).toBeVisible();
  });

  it('opens a company', async () => {
    await enterSearch('/', 'northfield');
    await pressButton(/^Northfield Pharma/);
    expect(await screen.findByText(/^\d+ medicines, newest first/)).toBeVisible();
  });

  it('shows a misspelt medicine only after its suggestion is tapped', async () => {
    await enterSearch('/', 'kravexo');
    await screen.findByText('Did you mean Kravexa?');
    expect(screen.queryByText('Kravexa')).toBeNull();
    await pressButton(/^Did you mean Kravexa/);
    expect(await screen.findByText('Kravexa')).toBeVisible();
  });
});

it('opens a company whose name holds characters that are reserved in a route', async () => {
  await enterSearch('/', '');
  act(() => openCompany('Northfield (Europe) & Co. A/S #1 100%?'));
  expect(await screen.findByText(/^\d+ medicines, newest first/)).toBeVisible();
});

it('finds a critical medicine by a salt of its substance', async () => {
  await enterSearch('/critical', 'dorvaparin hcl');
  await screen.findByText(/^1 of \d+/);
  expect(screen.getByText('Dorvaparin')).toBeVisible();
});

describe("a condition's screen", () => {
  it('does not list a medicine whose label only excludes the condition', async () => {
    await renderApp({ initialUrl: '/condition/Pancreatic cancer', release });
    await screen.findByText('Sotrelia');
    expect(screen.queryByText('Zerolyn')).toBeNull();
  });

  it('says to remove a filter when no indication passes them all', async () => {
    await renderApp({ initialUrl: `/condition/${NSCLC}`, release });
    await screen.findByText('Zerolyn');
    fireEvent.press(screen.getByRole('checkbox', { name: 'Includes children' }));
    expect(await screen.findByText(/Remove a filter/)).toBeVisible();
  });

  it('lists an action date under its own heading', async () => {
    await renderApp({ initialUrl: '/condition/IgA nephropathy', release });
    expect(await screen.findByText('Recommended or due')).toBeVisible();
  });

  it('says what to do when no label names the condition', async () => {
    await renderApp({ initialUrl: '/condition/Unknown', release });
    expect(await screen.findByText(/Search for a broader one/)).toBeVisible();
  });

  it('opens from a saved filter with its chips checked', async () => {
    const params = { name: NSCLC, region: 'US', biomarker: 'KRAS' };
    const filter = { id: '1', screen: 'condition', name: 'Lung', params, createdAt: '2026-12-01' };
    await renderApp({
      initialUrl: '/watchlist',
      release,
      prepare: ({ userStore }) =>
        userStore.runTransaction((database) => insertSavedFilter(database, filter)),
    });
    await pressButton(/^Lung/);
    expect(await screen.findByRole('checkbox', { name: /^KRAS/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'US' })).toBeChecked();
  });
});

it("lists an ingredient's medicines whatever the salt", async () => {
  await renderApp({ initialUrl: '/ingredient/maveltinib mesilate', release });
  expect(await screen.findByText('Zerolyn')).toBeVisible();
});
