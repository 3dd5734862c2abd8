import { act, fireEvent, screen } from 'expo-router/testing-library';

import { replaceFilters } from '@/hooks/filter-store';
import { dismissToast } from '@/hooks/toast-store';
import { getLocalDate } from '@/models/calendar-date';
import type { LivePage } from '@/models/live/live-page';
import { getLiveTitle } from '@/models/live/live-record';
import type { RecordCopy } from '@/models/live/record-copy';
import { getLiveTarget } from '@/models/user/watch-item';
import type { AppServices } from '@/services/app-services';
import { searchAndCache } from '@/services/cached-live-search';
import { clearanceWireSchema, recallWireSchema } from '@/services/live/open-fda-records';
import { RequestError } from '@/services/request-error';
import { cacheLivePage } from '@/storage/cache/live-cache-repository';
import { saveWatchItems } from '@/storage/user/watchlist-repository';

import { buildWireClearance, buildWireRecall } from '../support/live-builders';
import { buildTrialCopy, buildWatchItem } from '../support/user-builders';
import { reportConnection } from './connection-events';
import { renderApp } from './render-app';

const TRIAL_COPY = buildTrialCopy({
  title: 'Vestra study',
  lastUpdateDate: getLocalDate(new Date()),
});
const TERMINATED_TRIAL = { ...TRIAL_COPY.record, status: 'TERMINATED' };
const CLEARANCE = clearanceWireSchema.parse(buildWireClearance({ product_code: 'QSZ' }));
const RECALL = recallWireSchema.parse(buildWireRecall({ recalling_firm: 'Halvern Medical' }));
const TIMEOUT = new RequestError('timeout', 'The provider did not answer. Try again.');

const liveSearch = { searchRecords: jest.fn(), fetchRecord: jest.fn() };

function buildPage(records, overrides: Partial<LivePage> = {}): LivePage {
  return {
    records,
    nextCursor: null,
    isAtPagingLimit: false,
    totalCount: records.length,
    dataDate: '2027-01-08',
    ...overrides,
  };
}

const renderScreen = (initialUrl: string, prepare?: (services: AppServices) => unknown) =>
  renderApp({
    initialUrl,
    dependencies: { liveSearch },
    prepare(services) {
      // The automatic refresh would reload the list under test.
      jest.spyOn(services.refreshService, 'refreshIfDue').mockResolvedValue(true);
      return prepare?.(services);
    },
  });

const cacheTrials = (copies: RecordCopy[]) => (services: AppServices) =>
  services.cacheStore.runTransaction((database) =>
    cacheLivePage(database, { query: { list: 'trials', term: '' }, isFirstPage: true, copies }),
  );

const starTrial = (services: AppServices) =>
  services.userStore.runTransaction((database) =>
    saveWatchItems(database, [buildWatchItem(getLiveTarget(TRIAL_COPY))]),
  );

async function submitSearch(term: string) {
  fireEvent.changeText(await screen.findByRole('searchbox'), term);
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
}

afterEach(() => reportConnection(true));

beforeEach(() => {
  liveSearch.searchRecords.mockReset().mockResolvedValue(buildPage([]));
  liveSearch.fetchRecord.mockReset();
  replaceFilters('devices', {});
  dismissToast();
});

describe('a live list', () => {
  test('shows the newer rows after a refresh', async () => {
    liveSearch.searchRecords.mockResolvedValue(buildPage([TRIAL_COPY.record]));
    const { refreshService } = await renderScreen('/trials');
    await screen.findByText('Recruiting');
    liveSearch.searchRecords.mockResolvedValue(buildPage([TERMINATED_TRIAL]));
    await act(() => refreshService.refreshNow());
    expect(await screen.findByText('Terminated')).toBeOnTheScreen();
  });

  test('says that it is searching while it shows cached rows', async () => {
    liveSearch.searchRecords.mockReturnValue(new Promise(() => {}));
    await renderScreen('/trials', cacheTrials([TRIAL_COPY]));
    expect(await screen.findByText('1 cached result · Searching…')).toBeOnTheScreen();
  });

  test('gives each offline row its own date', async () => {
    await renderScreen(
      '/trials',
      cacheTrials([TRIAL_COPY, buildTrialCopy({ id: 'NCT2' }, '2026-10-01')]),
    );
    await screen.findByRole('searchbox');
    reportConnection(false);
    expect(await screen.findByText('As of 1 Oct 2026')).toBeOnTheScreen();
    expect(screen.getByText('As of 4 Jan 2027')).toBeOnTheScreen();
  });

  test('withdraws its failure toast once a retry succeeds', async () => {
    liveSearch.searchRecords.mockRejectedValueOnce(TIMEOUT);
    await renderScreen('/trials');
    await screen.findByText('Retry');
    fireEvent.press(screen.getByText('Try again'));
    await screen.findByText(/^No phase 3 or 4 trials match/);
    expect(screen.queryByText('Retry')).toBeNull();
  });

  test('says that a next page failed, and retries that page', async () => {
    liveSearch.searchRecords
      .mockResolvedValueOnce(buildPage([TRIAL_COPY.record], { nextCursor: 'next', totalCount: 2 }))
      .mockRejectedValueOnce(TIMEOUT)
      .mockResolvedValueOnce(buildPage([{ ...TERMINATED_TRIAL, id: 'NCT2' }]));
    await renderScreen('/trials');
    fireEvent(await screen.findByText(TRIAL_COPY.record.title), 'endReached');
    await screen.findByText('1 of 2 shown. More could not be loaded');
    fireEvent.press(screen.getByText('Try again'));
    await screen.findByText('Terminated');
    expect(liveSearch.searchRecords).toHaveBeenLastCalledWith(expect.anything(), 'next');
  });

  test('does not blame the provider for the rows that a failed reload withholds', async () => {
    liveSearch.searchRecords
      .mockResolvedValueOnce(buildPage([TRIAL_COPY.record], { nextCursor: 'next', totalCount: 2 }))
      .mockImplementation((_query, cursor) =>
        cursor ? new Promise(() => {}) : Promise.reject(TIMEOUT),
      );
    await renderScreen('/trials');
    fireEvent(await screen.findByText('Recruiting'), 'refresh');
    expect(await screen.findByText('1 of 2 shown. More could not be loaded')).toBeOnTheScreen();
  });

  test('says that the paging limit ended it', async () => {
    liveSearch.searchRecords.mockResolvedValue(
      buildPage([CLEARANCE], { isAtPagingLimit: true, totalCount: 40_000 }),
    );
    await renderScreen('/devices');
    expect(await screen.findByText(/^openFDA sends no more than this/)).toBeOnTheScreen();
  });

  test("gives a trial's update date before its sponsor, where it is never shortened", async () => {
    liveSearch.searchRecords.mockResolvedValue(
      buildPage([{ ...TRIAL_COPY.record, lastUpdateDate: '2020-03-02', sponsor: 'Norvane' }]),
    );
    await renderScreen('/trials');
    expect(await screen.findByText('NCT1 · updated 2 Mar 2020 · Norvane')).toBeOnTheScreen();
  });

  test('warns when its newest record is months old', async () => {
    liveSearch.searchRecords.mockResolvedValue(
      buildPage([{ ...TRIAL_COPY.record, lastUpdateDate: '2020-03-02' }]),
    );
    await renderScreen('/trials');
    fireEvent.press(await screen.findByText('Source may be late'));
    expect(await screen.findByText(/2 Mar 2020, which is unusually old/)).toBeOnTheScreen();
  });
});

describe('Devices', () => {
  test('sends a number to its segment', async () => {
    await renderScreen('/devices');
    await submitSearch('K251567');
    expect(await screen.findByRole('radio', { name: '510(k)' })).toBeChecked();
  });

  test('says that a term cannot be sent', async () => {
    replaceFilters('devices', { search: '胰岛素' });
    await renderScreen('/devices');
    expect(await screen.findByText('This search was not sent')).toBeOnTheScreen();
    expect(liveSearch.searchRecords).not.toHaveBeenCalled();
  });

  test('gives a decision code its words', async () => {
    liveSearch.searchRecords.mockResolvedValue(buildPage([CLEARANCE]));
    await renderScreen('/devices');
    expect(await screen.findByText('Substantially equivalent (SESE)')).toBeOnTheScreen();
  });

  test('applies a class chip to recalls only', async () => {
    replaceFilters('devices', { list: 'recalls' });
    await renderScreen('/devices');
    fireEvent.press(await screen.findByText('Class I'));
    await screen.findByText(/without the class filter/);
    fireEvent.press(screen.getByText('PMA'));
    await screen.findByText(/^No original PMA/);
    expect(liveSearch.searchRecords.mock.calls.map(([query]) => query.recallClass)).toEqual([
      null,
      'I',
      null,
    ]);
  });

  test('gives the reason once for the products of a recall event', async () => {
    const recalls = ['Z-9001-2027', ''].map((recallNumber) =>
      recallWireSchema.parse(
        buildWireRecall({ recall_number: recallNumber, reason_for_recall: 'May leak.' }),
      ),
    );
    liveSearch.searchRecords.mockResolvedValue(buildPage(recalls));
    replaceFilters('devices', { list: 'recalls' });
    await renderScreen('/devices');
    expect(await screen.findAllByText('Fluvenna Administration Set')).toHaveLength(2);
    expect(screen.getAllByText('May leak.')).toHaveLength(1);
  });

  test.each([
    ['QSZ', 'product code QSZ', CLEARANCE],
    ['Halvern Medical Systems AB', 'Halvern Medical Systems AB', CLEARANCE],
    ['Halvern Medical', 'Halvern Medical', RECALL],
    ['All products of event 990001', 'event 990001', RECALL],
  ])('opens from "%s" as a search for "%s"', async (linkText, expectedTerm, record) => {
    liveSearch.fetchRecord.mockResolvedValue({ record, dataDate: '2027-01-08' });
    await renderScreen(`/${record.type}/${record.id}`);
    fireEvent.press(await screen.findByText(linkText));
    expect(await screen.findByDisplayValue(expectedTerm)).toBeOnTheScreen();
  });
});

describe.each([
  ['/device/K269001', '/devices', CLEARANCE],
  ['/recall/Z-9001-2027', '/devices', RECALL],
  ['/trial/NCT1', '/trials', TRIAL_COPY.record],
])('%s', (recordUrl, listUrl, record) => {
  const title = getLiveTitle(record);
  const reply = { record, dataDate: '2027-01-08' };

  test('opens from its row', async () => {
    liveSearch.searchRecords.mockResolvedValue(buildPage([record]));
    await renderScreen(listUrl);
    fireEvent.press(await screen.findByText(title));
    await screen.findByText('Update');
    expect(screen).toHavePathname(recordUrl);
  });

  test('shows a spinner while the provider has not answered', async () => {
    liveSearch.fetchRecord.mockReturnValue(new Promise(() => {}));
    await renderScreen(recordUrl);
    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  test('recovers from a failed request with Try again', async () => {
    liveSearch.fetchRecord.mockRejectedValueOnce(TIMEOUT).mockResolvedValue(reply);
    await renderScreen(recordUrl);
    fireEvent.press(await screen.findByText('Try again'));
    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  test('says that the provider has no such record', async () => {
    liveSearch.fetchRecord.mockResolvedValue(null);
    await renderScreen(recordUrl);
    expect(await screen.findByText(/^No record that Twindocket covers/)).toBeOnTheScreen();
  });

  test('says offline that it shows a stored copy', async () => {
    liveSearch.fetchRecord.mockResolvedValue(reply);
    await renderScreen(recordUrl);
    await screen.findByText(title);
    reportConnection(false);
    expect(screen.getByText(/^Offline — showing the copy/)).toBeOnTheScreen();
  });
});

describe('a starred trial', () => {
  test('shows the newest copy seen with its date after Clear cache, without a request', async () => {
    liveSearch.searchRecords.mockResolvedValue(buildPage([TERMINATED_TRIAL]));
    await renderScreen('/trial/NCT1', async (services) => {
      await starTrial(services);
      await searchAndCache(services, { list: 'trials', term: 'vestra' }, null);
      await services.refreshService.clearCache();
    });
    expect(await screen.findByText('Terminated')).toBeOnTheScreen();
    expect(screen.getByText(/^As of 8 Jan 2027/)).toBeOnTheScreen();
    expect(liveSearch.fetchRecord).not.toHaveBeenCalled();
  });

  test.each([
    [
      'a newer copy',
      async () => ({ record: TERMINATED_TRIAL, dataDate: '2027-01-08' }),
      /^Terminated/,
    ],
    ['no record', async () => null, /no longer returns this record/],
    ['a failure', () => Promise.reject(TIMEOUT), /^Not updated. The provider did not answer/],
  ])('shows it when Update gives %s', async (_description, fetchRecord, expectedText) => {
    liveSearch.fetchRecord.mockImplementation(fetchRecord);
    await renderScreen('/trial/NCT1', starTrial);
    fireEvent.press(await screen.findByText('Update'));
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
