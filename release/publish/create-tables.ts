import type { SqlDriver } from '@/storage/database';
import { buildCreateScript, RELEASE_TABLES } from '@/storage/release/release-tables';
import { buildTermIndexScript } from '@/storage/release/search/term-triggers';

export function createReleaseTables(driver: SqlDriver): Promise<void> {
  return driver.executeScript(`${buildCreateScript(RELEASE_TABLES)}; ${buildTermIndexScript()}`);
}
