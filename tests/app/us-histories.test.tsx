import { screen } from 'expo-router/testing-library';
import remove from 'lodash/remove';

import { createSampleSnapshots } from '@dev/sample/sample-snapshots';
import { buildRelease } from '@release/build-release';
import { packageRelease } from '@release/publish/package-release';
import { drugsFdaSource } from '@release/sources/us/drugs-fda';
import { novelApprovalsSource } from '@release/sources/us/novel-approvals';
import { novelCompilationSource } from '@release/sources/us/novel-compilation';

import { renderApp } from './render-app';

let release;

beforeAll(async () => {
  const snapshots = createSampleSnapshots('2026-09-01');
  snapshots.getSnapshot(novelCompilationSource).dataDate = '2024-12-31';
  remove(snapshots.getRows(novelApprovalsSource), ({ date }) => date < '2026');
  remove(snapshots.getRows(drugsFdaSource), { applicationNumber: 'NDA900101' });
  release = await packageRelease(
    await buildRelease({ snapshots, previousRelease: null, publishedAt: new Date('2026-09-01') }),
  );
});

test('the US list names a year whose novel list is missing', async () => {
  await renderApp({ initialUrl: '/us', release });
  expect(await screen.findByText(/list of novel drugs is missing for 2025,/)).toBeOnTheScreen();
});

test('a medicine that only the compilation has does not read "US · Approved"', async () => {
  await renderApp({ initialUrl: '/medicine/us-900101', release });
  expect(await screen.findByText('US · Marketing status unknown')).toBeOnTheScreen();
});
