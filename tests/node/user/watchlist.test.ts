import { getMedicineTarget } from '@/models/user/watch-item';
import { listWatchItems, saveWatchItems } from '@/storage/user/watchlist-repository';

import { buildEuRecord } from '../../support/eu-builders';
import { buildUsRecord } from '../../support/us-builders';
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

test('a starred medicine keeps the brands of both regions', () => {
  const eu = buildEuRecord({ name: 'Olbrexa', ingredient: 'olbrutinib' });
  const target = getMedicineTarget({ id: eu.key, eu, us: buildUsRecord({ name: 'Ibtrava' }) });
  expect(target).toMatchObject({ name: 'Olbrexa', description: 'Ibtrava in the US · olbrutinib' });
});
