import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { closeNote } from '@/hooks/note-store';
import { dismissToast } from '@/hooks/toast-store';
import { getLiveTarget } from '@/models/user/watch-item';
import { insertSavedFilter } from '@/storage/user/saved-filter-repository';
import { saveWatchItems } from '@/storage/user/watchlist-repository';

import { buildSavedFilter, buildTrialCopy, buildWatchItem } from '../support/user-builders';
import { renderApp } from './render-app';
import { tapAt } from './tap-events';

const FULL_DISK_ERROR = new Error('database or disk is full');
const FULL_DISK_TEXT =
  'Not saved. This phone has too little free storage. Free some and try again.';

const pressButton = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));

const swipeRow = (title, translationX) =>
  act(async () =>
    fireGestureHandler(getByGestureTestId(`swipe ${title}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]),
  );

function renderWithUserData(initialUrl = '/watchlist') {
  return renderApp({
    initialUrl,
    prepare: ({ userStore }) =>
      userStore.runTransaction(async (database) => {
        await saveWatchItems(database, [
          buildWatchItem({ id: 'a', region: 'US', note: 'Pricing review' }),
          buildWatchItem({
            id: 'b',
            ...getLiveTarget(buildTrialCopy({ title: 'Vestra study' })),
            note: 'Readout in May',
          }),
        ]);
        await insertSavedFilter(database, buildSavedFilter());
        await insertSavedFilter(database, buildSavedFilter({ id: 'filter-2', name: 'Generics' }));
      }),
  });
}

beforeEach(() => {
  dismissToast();
  closeNote();
});

describe.each([
  ['/watchlist', 'watch_items', /^Nothing saved yet/],
  ['/removed', 'removed_entries', /^Nothing to restore/],
])('%s', (initialUrl, tableName, emptyText) => {
  test('recovers from a failed query with Try again', async () => {
    const renameTable = ({ userStore }, oldName, newName) =>
      userStore.runExclusive((file) =>
        file.executeScript(`ALTER TABLE ${oldName} RENAME TO ${newName}`),
      );
    const services = await renderApp({
      initialUrl,
      prepare: (preparedServices) => renameTable(preparedServices, tableName, 'unreadable'),
    });
    const retryButton = await screen.findByText('Try again');
    await renameTable(services, 'unreadable', tableName);
    fireEvent.press(retryButton);
    expect(await screen.findByText(emptyText)).toBeOnTheScreen();
  });
});

describe('the watchlist', () => {
  test.each([
    ['Zerolyn', 'Vestra study'],
    ['Orphans', 'Generics'],
  ])(
    'a double tap that deletes %s spares %s, and Undo restores the first',
    async (firstName, secondName) => {
      await renderWithUserData();
      tapAt(await screen.findByLabelText(`Delete ${firstName}`));
      await screen.findByText('Undo');
      tapAt(screen.getByLabelText(`Delete ${secondName}`), { delayMilliseconds: 150 });
      await pressButton('Undo');
      expect(await screen.findByText(firstName)).toBeOnTheScreen();
      expect(screen.getByText(secondName)).toBeOnTheScreen();
    },
  );

  test('deletes the row of a long left swipe, and not that of a short one', async () => {
    await renderWithUserData();
    await screen.findByText('Orphans');
    await swipeRow('Generics', -40);
    await swipeRow('Orphans', -200);
    await waitFor(() => expect(screen.queryByText('Orphans')).toBeNull());
    expect(screen.getByText('Generics')).toBeOnTheScreen();
  });

  test('clips a note to two lines', async () => {
    await renderWithUserData();
    expect(await screen.findByText('Pricing review')).toHaveProp('numberOfLines', 2);
  });

  test('opens a medicine under the brand that was starred', async () => {
    await renderWithUserData();
    await pressButton('Open Zerolyn');
    expect(screen).toHavePathnameWithParams('/medicine/eu-009101?region=US');
  });

  test('offers Undo for an emptied note', async () => {
    await renderWithUserData();
    fireEvent.press(await screen.findByText('Pricing review'));
    fireEvent.changeText(await screen.findByDisplayValue('Pricing review'), '');
    await pressButton('Save note');
    await screen.findByText('Add a note');
    await pressButton('Undo');
    expect(await screen.findByText('Pricing review')).toBeOnTheScreen();
  });

  test('keeps the typed note when the disk is full', async () => {
    const { userStore } = await renderWithUserData();
    fireEvent.press(await screen.findByText('Pricing review'));
    fireEvent.changeText(await screen.findByDisplayValue('Pricing review'), 'Launch plan');
    jest.spyOn(userStore, 'runTransaction').mockRejectedValueOnce(FULL_DISK_ERROR);
    await pressButton('Save note');
    await screen.findByText(FULL_DISK_TEXT);
    expect(screen.getByDisplayValue('Launch plan')).toBeOnTheScreen();
  });

  test('repeats a failed deletion on Retry', async () => {
    const { userStore } = await renderWithUserData();
    await screen.findByText('Zerolyn');
    jest.spyOn(userStore, 'runTransaction').mockRejectedValueOnce(FULL_DISK_ERROR);
    await pressButton('Delete Zerolyn');
    await screen.findByText(FULL_DISK_TEXT);
    await pressButton('Retry');
    expect(await screen.findByText('1 item recently removed')).toBeOnTheScreen();
  });
});

describe('after a record is unstarred', () => {
  beforeEach(async () => {
    await renderWithUserData('/trial/NCT1');
    await pressButton('Remove from watchlist');
    await screen.findByText('Undo');
  });

  test('starring it again brings the note back and withdraws Undo', async () => {
    await pressButton('Add to watchlist');
    expect(await screen.findByText('Readout in May')).toBeOnTheScreen();
    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('the note editor starts from the removed note', async () => {
    await pressButton('Add a note');
    expect(await screen.findByDisplayValue('Readout in May')).toBeOnTheScreen();
  });
});

describe('Recently removed', () => {
  beforeEach(async () => {
    await renderWithUserData();
    await pressButton('Delete Zerolyn');
    await pressButton('1 item recently removed');
  });

  test('restores an item', async () => {
    fireEvent.press(await screen.findByText('Pricing review'));
    await pressButton('Restore');
    expect(await screen.findByText('Restored to your watchlist.')).toBeOnTheScreen();
    expect(await screen.findByText(/^Nothing to restore/)).toBeOnTheScreen();
  });

  test('erases everything only after a confirmation', async () => {
    await pressButton('Erase all');
    expect(screen.getByText('Pricing review')).toBeOnTheScreen();
    await pressButton('Erase for good');
    await waitFor(() => expect(screen.queryByText('Pricing review')).toBeNull());
  });
});

test('settings that can be neither read nor saved do not hide the notes', async () => {
  await renderApp({
    initialUrl: '/watchlist',
    async prepare({ userStore }) {
      await userStore.runTransaction((database) =>
        saveWatchItems(database, [buildWatchItem({ note: 'Pricing review' })]),
      );
      await userStore.runExclusive((file) =>
        file.executeScript(`UPDATE settings SET value = '{"cut'; PRAGMA query_only = ON`),
      );
    },
  });
  await pressButton('I understand');
  expect(await screen.findByText('Pricing review')).toBeOnTheScreen();
});
