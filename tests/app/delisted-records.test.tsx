import { screen } from 'expo-router/testing-library';
import remove from 'lodash/remove';

import { createSampleSnapshots } from '@dev/sample/sample-snapshots';
import { buildRelease } from '@release/build-release';
import { packageRelease } from '@release/publish/package-release';
import { emaMedicinesSource } from '@release/sources/eu/ema-medicines';
import { getEmaRowKey } from '@release/sources/eu/ema-row-retention';
import { actionDatesSource } from '@release/sources/us/action-dates';

import { renderApp } from './render-app';

let release;
let rejectedKey;

beforeAll(async () => {
  const snapshots = createSampleSnapshots('2026-09-01');
  const buildDay = (date, previous) =>
    buildRelease({
      snapshots,
      previousRelease: previous?.history ?? null,
      publishedAt: new Date(date),
    });
  const complete = await buildDay('2026-09-01');
  remove(snapshots.getRows(emaMedicinesSource), { name: 'Nystrava' });
  remove(snapshots.getRows(actionDatesSource), { product: 'Carvenzo' });
  const table = snapshots.getSnapshot(emaMedicinesSource);
  const row = table.rows.find(({ status }) => status === 'authorised');
  rejectedKey = getEmaRowKey(row);
  table.missingRows = [
    {
      row,
      lastListedDate: '2026-08-01',
      missingSinceDate: '2026-08-02',
      isDelisted: true,
      isRejected: true,
    },
  ];
  release = await packageRelease(
    await buildDay('2026-10-02', await buildDay('2026-09-02', complete)),
  );
});

test("a medicine's page says which source no longer lists it, and what it last said", async () => {
  await renderApp({ initialUrl: '/medicine/eu-009602', release });
  expect(
    await screen.findByText(
      'The source (EMA medicines table) no longer lists it. Last readable entry: Authorised, as of 1 Sep 2026',
    ),
  ).toBeOnTheScreen();
});

test('the page of a deleted action date opens, and does not read "Pending"', async () => {
  await renderApp({ initialUrl: '/medicine/us-action-corvale-pharma-carvenzo', release });
  expect(await screen.findByText('US · No longer listed')).toBeOnTheScreen();
});

test('a medicine whose row stays rejected reads "Status unknown"', async () => {
  await renderApp({ initialUrl: `/medicine/${rejectedKey}`, release });
  expect(await screen.findByText('EU · Status unknown')).toBeOnTheScreen();
  expect(screen.queryByText(/no longer lists/)).toBeNull();
});
