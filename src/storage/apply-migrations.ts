import { queryValue, type SqlDriver } from './database';
import { runTransaction } from './sqlite-store';

/** The number of migrations applied. */
export async function getFormatVersion(driver: SqlDriver): Promise<number> {
  return Number(await queryValue(driver, 'PRAGMA user_version'));
}

/** Applies each of `migrations`, the scripts that drizzle-kit generated, that the file lacks. */
export async function applyMigrations(
  driver: SqlDriver,
  migrations: Record<string, string>,
): Promise<void> {
  const appliedCount = await getFormatVersion(driver);
  for (const [index, script] of Object.values(migrations).entries()) {
    if (index < appliedCount) continue;
    await runTransaction(driver, () =>
      driver.executeScript(`${script}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
