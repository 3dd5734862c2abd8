import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { getUtcDate, type CalendarDate } from '@/models/calendar-date';
import type { SourceReport } from '@/models/data-source';
import { MANIFEST_FILE_NAME } from '@/models/release';
import { loadSnapshots } from '@release/archive/snapshot-store';
import { checkDownload } from '@release/archive/source-checks';
import { SOURCES } from '@release/sources';
import { SnapshotSet } from '@release/sources/snapshot-set';

import { archiveSnapshots } from '../archive-snapshots';
import { SUPPLEMENTS_CAPTURE_DATE } from './us/efficacy-supplements';

const HISTORY_CACHE_DIRECTORY = '.cache/captures';

interface CaptureDay {
  today: CalendarDate;
  emaTable?: string;
}

/** Archives the captures as one day's downloads, and returns the archive's last good copies. */
export async function archiveCaptures(
  archiveDirectory: string,
  captures: SnapshotSet,
  day: CaptureDay,
): Promise<SnapshotSet> {
  for (const source of SOURCES) {
    const downloadDate = getDownloadDate(captures.getReport(source.id), day);
    await archiveSnapshots(archiveDirectory, captures, downloadDate, [source]);
  }
  return loadSnapshots(archiveDirectory, SOURCES);
}

/** Throws for a capture that the archive would refuse, since no last good copy can replace it. */
export function checkCaptures(captures: SnapshotSet, day: CaptureDay): SnapshotSet {
  const snapshots = new SnapshotSet();
  for (const source of SOURCES) {
    const capture = captures.getSnapshot(source);
    const downloadDate = getDownloadDate(captures.getReport(source.id), day);
    if (capture) snapshots.setSnapshot(source, checkDownload(source, capture, null, downloadDate));
  }
  return snapshots;
}

/**
 * Only EMA's table was captured on several days, so on an earlier `today` any other real capture
 * counts as downloaded on its own date.
 */
function getDownloadDate(
  { id, dataDate }: SourceReport,
  { today, emaTable }: CaptureDay,
): CalendarDate {
  if (dataDate === null || (id === 'ema-medicines' && emaTable)) return today;
  const captureDate =
    id === 'drugs-fda' && dataDate < SUPPLEMENTS_CAPTURE_DATE ? SUPPLEMENTS_CAPTURE_DATE : dataDate;
  return captureDate > today && captureDate <= getUtcDate(new Date()) ? captureDate : today;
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
