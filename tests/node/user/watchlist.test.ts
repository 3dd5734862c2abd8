import {
  getLiveTarget,
  getMedicineTarget,
  getStarredCopy,
  retargetItem,
} from '@/models/user/watch-item';
import {
  listWatchItems,
  saveWatchItems,
  updateStarredCopies,
} from '@/storage/user/watchlist-repository';

import { buildEuRecord } from '../../support/eu-builders';
import { buildUsRecord } from '../../support/us-builders';
import { buildTrialCopy, buildWatchItem, createUserDatabase } from '../../support/user-builders';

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

describe('a medicine with two brands', () => {
  const eu = buildEuRecord({ name: 'Olbrexa', ingredient: 'olbrutinib' });
  const us = buildUsRecord({ name: 'Ibtrava', ingredient: 'olbrutinib' });
  const medicine = { id: eu.key, eu, us };

  test('is starred under the brand on screen, with the other beside it', () => {
    expect(getMedicineTarget(medicine, 'US')).toMatchObject({
      name: 'Ibtrava',
      region: 'US',
      description: 'Olbrexa in the EU · olbrutinib',
    });
  });

  test('keeps its US brand when an EU record joins it', () => {
    const item = buildWatchItem(getMedicineTarget({ id: us.key, us, eu: null }));
    expect(retargetItem(item, medicine)).toMatchObject({ targetId: eu.key, name: 'Ibtrava' });
  });

  test('keeps the brand that format 1 stored without a region', () => {
    expect(retargetItem(buildWatchItem({ name: 'Ibtrava' }), medicine)).toMatchObject({
      name: 'Ibtrava',
      region: 'US',
    });
  });
});

test('a format 1 star on a brand of both regions keeps the default region', () => {
  const eu = buildEuRecord({ name: 'Olbrexa' });
  const medicine = { id: eu.key, eu, us: buildUsRecord({ name: 'Olbrexa' }) };
  expect(retargetItem(buildWatchItem({ name: 'Olbrexa' }), medicine).region).toBe('EU');
});

describe('a starred trial', () => {
  const starredCopy = buildTrialCopy({ status: 'ACTIVE_NOT_RECRUITING' }, '2027-01-04');
  const newerCopy = buildTrialCopy({ status: 'TERMINATED' }, '2027-01-08');

  test.each([
    ['takes a newer copy', newerCopy, newerCopy],
    ['ignores an older copy', buildTrialCopy({}, '2026-12-01'), starredCopy],
  ])('%s', async (_description, fetchedCopy, expectedCopy) => {
    const database = await createUserDatabase();
    await saveWatchItems(database, [buildWatchItem(getLiveTarget(starredCopy))]);
    await updateStarredCopies(database, [fetchedCopy]);
    expect((await listWatchItems(database)).map(getStarredCopy)).toEqual([expectedCopy]);
  });
});
