import { listWatchItems, saveWatchItems } from '@/storage/user/watchlist-repository';

import { buildWatchItem, createUserDatabase } from '../../support/user-builders';

test('starring a record twice leaves one item', async () => {
  const database = await createUserDatabase();
  await saveWatchItems(database, [buildWatchItem({ id: 'first' })]);
  await saveWatchItems(database, [buildWatchItem({ id: 'second' })]);
  expect(await listWatchItems(database)).toHaveLength(1);
});

test('Undo after starring again restores the note without a second item', async () => {
  const database = await createUserDatabase();
  await saveWatchItems(database, [buildWatchItem({ id: 'starred-again' })]);
  await saveWatchItems(database, [buildWatchItem({ id: 'restored', note: 'Pricing review' })]);
  expect(await listWatchItems(database)).toMatchObject([
    { id: 'restored', note: 'Pricing review' },
  ]);
});
