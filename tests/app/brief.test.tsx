import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { replaceFilters } from '@/hooks/filter-store';
import { addDays, getLocalDate, getUtcDate } from '@/models/calendar-date';
import { buildSeenMarks } from '@/storage/release/watched-event-repository';
import { saveSeenMarks } from '@/storage/user/seen-mark-repository';
import { saveWatchItems } from '@/storage/user/watchlist-repository';
import { buildSampleRelease } from '@dev/build-sample-release';
import { queryRelease } from '@release/publish/query-release';

import { buildWatchItem } from '../support/user-builders';
import { addLateEvents, QUORVEX_ID } from '../support/watched-sample';
import { renderApp } from './render-app';
import { tapAt } from './tap-events';

let release;

beforeAll(async () => {
  release = await buildSampleRelease(new Date());
});
afterEach(() => jest.useRealTimers());

const pressText = async (text) => fireEvent.press(await screen.findByText(text));
const pressLabel = async (label) => fireEvent.press(await screen.findByLabelText(label));
const pressChip = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));
const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const expectNoText = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

const starMedicine = ({ userStore }, targetId, name) =>
  userStore.runTransaction((database) =>
    saveWatchItems(database, [buildWatchItem({ targetId, name })]),
  );

describe('the brief', () => {
  async function openBrief(options = {}) {
    await renderApp({ initialUrl: '/this-week', release, ...options });
    await screen.findByText(/^Authorised · /);
  }

  test('names the use and the company of an entry', async () => {
    await openBrief();
    await expectText('Ornithine transcarbamylase deficiency');
    await expectText(/· Isenbrook/);
  });

  test('gives an announced approval and an announced new use one tone', async () => {
    await openBrief();
    const [approvalTag, newUseTag] = screen.getAllByText('Announced');
    expect(newUseTag).toHaveStyle(approvalTag.props.style);
  });

  test('expands a long section', async () => {
    await openBrief();
    expect(screen.queryByText('Kallivent')).toBeNull();
    fireEvent.press(screen.getByHintText('Expands Authorised'));
    await expectText('Kallivent');
  });

  test('narrows to one region', async () => {
    await openBrief();
    await pressChip('radio', 'US');
    await expectNoText('Quorvex');
    await expectText('Lumavex');
  });

  test('narrows to starred medicines', async () => {
    await openBrief({ prepare: (services) => starMedicine(services, QUORVEX_ID, 'Quorvex') });
    await pressText('Starred');
    await expectText('Authorised · 1');
    await expectNoText(/^Due next/);
  });

  test('says how to star a medicine when none is', async () => {
    await openBrief();
    await pressText('Starred');
    await expectText('No starred medicines');
  });

  test('steps to an earlier week and back', async () => {
    await openBrief();
    expect(screen.getByLabelText('Later week')).toBeDisabled();
    await pressLabel('Earlier week');
    await expectText('Migrelto');
    await pressLabel('Later week');
    await expectText('Quorvex');
  });

  test('steps two weeks on two quick taps', async () => {
    await openBrief();
    tapAt(screen.getByLabelText('Earlier week'));
    tapAt(screen.getByLabelText('Earlier week'), { delayMilliseconds: 150 });
    expect(await screen.findByLabelText('Go to this week')).toBeOnTheScreen();
  });

  test('opens on the week of a linked date', async () => {
    await openBrief({ initialUrl: `/this-week?date=${addDays(getLocalDate(new Date()), -8)}` });
    await expectText('Migrelto');
  });
});

describe('with a release that is ten weeks old', () => {
  let staleRelease;

  beforeAll(async () => {
    staleRelease = await buildSampleRelease(
      new Date(`${addDays(getUtcDate(new Date()), -70)}T12:00Z`),
    );
  });

  test.each([
    ['/', /^Latest news/],
    ['/this-week', /^News of/],
  ])(
    '%s says that the week is not covered, and leads to the last news',
    async (initialUrl, linkText) => {
      await renderApp({ initialUrl, release: staleRelease });
      await expectText('This week is not covered');
      await pressText(linkText);
      await expectText('Quorvex');
    },
  );
});

describe('with two late events of a starred medicine', () => {
  let nextRelease;
  let marks;

  beforeAll(async () => {
    marks = await queryRelease(release, (database) => buildSeenMarks(database, [QUORVEX_ID]));
    nextRelease = await addLateEvents(release);
  });

  const openScreen = (initialUrl) =>
    renderApp({
      initialUrl,
      release: nextRelease,
      async prepare(services) {
        await starMedicine(services, QUORVEX_ID, 'Quorvex');
        await services.userStore.runTransaction((database) => saveSeenMarks(database, marks));
      },
    });

  test('Home counts them until the medicine is opened', async () => {
    await openScreen('/');
    await expectText('2 new');
    await pressText(/^Dosing changed/);
    await screen.findByLabelText('Remove from watchlist');
    await pressLabel('Back');
    await expectNoText('Changed on your watchlist');
  });

  test('the watchlist names them until they are marked as seen', async () => {
    await openScreen('/watchlist');
    await expectText('New use recommended · Gout · EU · 30 Apr 2020');
    await pressText('Mark all as seen');
    await expectNoText(/Dosing changed/);
    await expectText('EU · Authorised');
  });
});

test('the watchlist shows the status and next date of a newly starred opinion, and nothing unseen', async () => {
  await renderApp({ release });
  await pressText('Upcoming dates');
  await pressText('Halcyrin');
  await pressLabel('Add to watchlist');
  await screen.findByLabelText('Remove from watchlist');
  await pressLabel('Back');
  await pressLabel('Back');
  await pressText('Watchlist');
  await expectText('EU · Positive opinion');
  await expectText(/^EC decision estimated/);
  expect(screen.queryByText('Mark all as seen')).toBeNull();
});

test('the watchlist keeps a star readable when the release cannot be read', async () => {
  async function prepare(services) {
    await starMedicine(services, QUORVEX_ID, 'Quorvex');
    jest.spyOn(services.releaseStore, 'runQuery').mockRejectedValue(new Error('Query failed'));
  }
  await renderApp({ initialUrl: '/watchlist', release, prepare });
  await expectText('Try again');
  await expectText('Quorvex');
});

test.each([
  ['eu', 'Biosimilar'],
  ['eu', 'Conditional'],
  ['us', 'Biosimilar'],
  ['us', 'Accelerated'],
])('the %s list narrows to the rows tagged %s', async (screenName, label) => {
  replaceFilters(screenName, {});
  await renderApp({ initialUrl: `/${screenName}`, release });
  await pressChip('checkbox', label);
  await expectText(/^[1-9]\d* of \d+/);
  for (const row of screen.getAllByTestId('list-row'))
    expect(row).toHaveTextContent(new RegExp(label, 'i'));
});
