import { restorePublishedRows, runWithUndoLog } from '@/storage/release/install/undo-log';

import { listPublishedRows, listReleaseRows } from '../../support/release-rows';
import { startRefreshHarness } from './refresh-harness';

test.each([
  "INSERT INTO us_generic_substances VALUES ('St John''s wort; 5 µg')",
  "INSERT OR REPLACE INTO aliases SELECT alias, 'other' FROM aliases",
  "UPDATE critical_products SET eu_record_key = eu_record_key || '-2'",
  'DELETE FROM dosings',
])('the published rows are restored after: %s', async (statement) => {
  const { releaseStore, state, close } = await startRefreshHarness();
  close();
  await releaseStore.runTransaction(async (_database, driver) => {
    await runWithUndoLog(driver, () => driver.executeScript(statement));
    await restorePublishedRows(driver);
  });
  expect(await releaseStore.runQuery(listReleaseRows)).toEqual(
    await listPublishedRows(state.release),
  );
});
