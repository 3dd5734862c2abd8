import * as fc from 'fast-check';
import memoize from 'lodash/memoize';

import { addDays, getUtcDate } from '@/models/calendar-date';
import { isOpinionStatus } from '@/models/eu/eu-status';
import { restorePublishedRows } from '@/storage/release/install/undo-log';
import { listLinkedMedicines } from '@/storage/release/medicine-repository';
import { RELEASE_TABLES } from '@/storage/release/release-tables';
import { createLumavexApplication } from '@dev/sample/late-application';
import { createSampleSnapshots } from '@dev/sample/sample-snapshots';
import { removeChangeFiles } from '@dev/stand-in/release-variants';
import { buildRelease } from '@release/build-release';
import { packageRelease } from '@release/publish/package-release';
import { openSqlJsConnection } from '@release/publish/sql-js-driver';
import { parseDrugsFdaApplication } from '@/models/us/drugs-fda-application';
import { drugsFdaSource } from '@release/sources/us/drugs-fda';

import { listPublishedRows, listReleaseRows } from '../../support/release-rows';
import { startRefreshHarness } from './refresh-harness';

const TODAY = getUtcDate(new Date());
const LATE_APPLICATION = createLumavexApplication(TODAY);
const DATA_TABLES = RELEASE_TABLES.map(({ name }) => name).filter(
  (name) => name !== 'release_metadata',
);

const releaseArbitrary = fc.record({
  // Every date of the sample moves with this offset, so most records change.
  dayOffset: fc.integer({ min: -2, max: 0 }),
  hasLateApproval: fc.boolean(),
  deletions: fc.array(fc.tuple(fc.constantFrom(...DATA_TABLES), fc.integer({ min: 2, max: 9 })), {
    maxLength: 4,
  }),
  hasChangeFiles: fc.constantFrom(true, true, true, false),
});
const repliesArbitrary = fc.record({
  hasLateApproval: fc.boolean(),
  authorisedOpinionCount: fc.nat(3),
  missingEntryIndex: fc.nat(40),
});
// On a day without `replies` the phone does not refresh.
const dayArbitrary = fc.record({ release: releaseArbitrary, replies: fc.option(repliesArbitrary) });

const buildSample = memoize(
  (dayOffset, hasLateApproval) => {
    const snapshots = createSampleSnapshots(addDays(TODAY, dayOffset));
    if (hasLateApproval)
      snapshots.getRows(drugsFdaSource).push(parseDrugsFdaApplication(LATE_APPLICATION));
    return buildRelease({
      snapshots,
      previousRelease: null,
      publishedAt: new Date(`${TODAY}T23:59:59.999Z`),
    });
  },
  (...parameters) => parameters.join(),
);

async function publishNext(previous, { dayOffset, hasLateApproval, deletions, hasChangeFiles }) {
  const { metadata, bytes } = await buildSample(dayOffset, hasLateApproval);
  const connection = await openSqlJsConnection(bytes.slice());
  for (const [table, divisor] of deletions)
    connection.run(`DELETE FROM ${table} WHERE rowid % ${divisor} = 0`);
  const release = await packageRelease({ metadata, bytes: connection.export() }, previous);
  connection.close();
  return hasChangeFiles ? release : removeChangeFiles(release);
}

/** A phone, and a function that refreshes it against a release and the providers' replies. */
async function startPhone() {
  const harness = await startRefreshHarness();
  const { entries } = harness.state.register;
  const opinionEntries = (await harness.releaseStore.runQuery(listLinkedMedicines))
    .filter(({ eu }) => eu && isOpinionStatus(eu.status))
    .map(({ eu }, index) => ({ name: eu.name, euNumber: `EU/1/27/${7000 + index}` }));

  async function refreshWith(release, replies, dayIndex) {
    harness.state.release = release;
    harness.state.openFda.records['drug/drugsfda'] = replies.hasLateApproval
      ? [LATE_APPLICATION]
      : [];
    harness.state.register = {
      date: addDays(TODAY, dayIndex),
      entries: [
        ...entries.filter((_entry, index) => index !== replies.missingEntryIndex),
        ...opinionEntries.slice(0, replies.authorisedOpinionCount),
      ],
    };
    await harness.refreshService.refreshNow();
    expect((await harness.getSettings()).refreshFailure).toBeNull();
  }
  return {
    ...harness,
    refreshWith,
    listRows: () => harness.releaseStore.runQuery(listReleaseRows),
  };
}

test('any chain of updates and confirmations equals a fresh install', async () => {
  const [phone, freshPhone] = [await startPhone(), await startPhone()];
  const firstRelease = phone.state.release;
  const property = fc.asyncProperty(
    fc.array(dayArbitrary, { minLength: 1, maxLength: 5 }),
    fc.record({ release: releaseArbitrary, replies: repliesArbitrary }),
    async (earlierDays, lastDay) => {
      const days = [...earlierDays, lastDay];
      await phone.refreshService.clearCache();
      await freshPhone.refreshService.clearCache();
      let release = firstRelease;
      for (const [dayIndex, day] of days.entries()) {
        release = await publishNext(release, day.release);
        if (day.replies) await phone.refreshWith(release, day.replies, dayIndex);
      }
      for (const [dayIndex, { replies }] of days.entries()) {
        if (replies) await freshPhone.refreshWith(release, replies, dayIndex);
      }

      expect(await phone.listRows()).toEqual(await freshPhone.listRows());
      await phone.releaseStore.runExclusive(restorePublishedRows);
      expect(await phone.listRows()).toEqual(await listPublishedRows(release));
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 20 }).finally(() => {
    phone.close();
    freshPhone.close();
  });
});
