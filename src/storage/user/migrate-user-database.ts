import { queryValue, type SqlDriver } from '../database';
import { runTransaction } from '../sqlite-store';
import bundle from './migrations/migrations';

/** `PRAGMA user_version` is the format version: the number of migrations applied. */
export async function migrateUserDatabase(driver: SqlDriver): Promise<void> {
  const scripts: string[] = Object.values(bundle.migrations);
  const appliedCount = Number(await queryValue(driver, 'PRAGMA user_version'));
  for (const [index, script] of scripts.entries()) {
    if (index < appliedCount) continue;
    await runTransaction(driver, () =>
      driver.executeScript(`${script}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
