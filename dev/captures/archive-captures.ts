import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { getUtcDate, type CalendarDate } from '@/models/calendar-date';
import { MANIFEST_FILE_NAME } from '@/models/release';
import { loadSnapshots } from '@release/archive/snapshot-store';
import { SOURCES } from '@release/sources';
import type { SnapshotSet } from '@release/sources/snapshot-set';

import { archiveSnapshots } from '../archive-snapshots';

const HISTORY_CACHE_DIRECTORY = '.cache/captures';

/**
 * Archives the captures as the downloads of `today`, and returns the archive's last good copies.
 * Only EMA's table was captured on several days, so on an earlier `today` any other real capture
 * counts as downloaded on its own date.
 */
export async function archiveCaptures(
  archiveDirectory: string,
  captures: SnapshotSet,
  { today, emaTable }: { today: CalendarDate; emaTable?: string },
): Promise<SnapshotSet> {
  for (const source of SOURCES) {
    const dataDate = captures.getReport(source.id).dataDate ?? today;
    const isLaterCapture = dataDate > today && dataDate <= getUtcDate(new Date());
    const isChosenTable = source.id === 'ema-medicines' && emaTable !== undefined;
    const downloadDate = isLaterCapture && !isChosenTable ? dataDate : today;
    await archiveSnapshots(archiveDirectory, captures, downloadDate, [source]);
  }
  return loadSnapshots(archiveDirectory, SOURCES);
}

/** Without `--sources`, ids and history last as long as the release in `outputDirectory`. */
export async function prepareHistoryCache(outputDirectory: string): Promise<string> {
  const pathHash = createHash('sha256').update(path.resolve(outputDirectory)).digest('hex');
  const directory = path.join(HISTORY_CACHE_DIRECTORY, pathHash);
  if (!existsSync(path.join(outputDirectory, MANIFEST_FILE_NAME))) {
    await rm(directory, { recursive: true, force: true });
  }
  return directory;
}
