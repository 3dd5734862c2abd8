import type { CalendarDate } from '@/models/calendar-date';
import { DATA_SOURCES, MAIN_SOURCE_IDS, sourceIdSchema, type SourceId } from '@/models/data-source';
import { getSourceReport } from '@/models/release';
import { hasLostTooManyRows } from '@/models/row-loss';

import type { BuildInput } from '../build-input';
import { isFutureDate } from '../sources/future-date';
import { readRows, requireRows } from '../sources/read-rows';
import type { Snapshot } from '../sources/snapshot';
import type { Source } from '../sources/source';
import { describeEmptiedField } from './emptied-fields';

/** Returns `download` with its future-dated rows rejected, or throws when it has to be refused. */
export function checkDownload<Row>(
  source: Source<Row>,
  download: Snapshot<Row>,
  lastGoodCopy: Snapshot<Row> | null,
  today: CalendarDate,
): Snapshot<Row> {
  const snapshot = rejectFutureDates(source, download, today);
  if (!source.isCumulative) return snapshot;
  const { title } = DATA_SOURCES[source.id];
  const previousRows = lastGoodCopy?.rows ?? [];
  requireRows(snapshot, title);
  if (isOlder(snapshot.dataDate, lastGoodCopy?.dataDate ?? null, today)) {
    throw new Error(
      `${title} of ${snapshot.dataDate} is older than the last good copy, of ${lastGoodCopy?.dataDate}`,
    );
  }
  if (hasLostTooManyRows(previousRows.length, snapshot.rows.length)) {
    throw new Error(
      `${title} has ${snapshot.rows.length} rows, at least a tenth fewer than the last good copy, which has ${previousRows.length}`,
    );
  }
  // A source that collects its rows over many runs changes too few of them in one.
  const emptiedField =
    !source.rowDocuments &&
    describeEmptiedField(snapshot.rows, previousRows, source.usuallyFilledFields ?? []);
  if (emptiedField) throw new Error(`${title} has an emptied field: ${emptiedField}`);
  return snapshot;
}

/** One mistyped year rejects its row. A future date on the source, or on many rows, refuses it. */
export function rejectFutureDates<Row>(
  source: Source<Row>,
  download: Snapshot<Row>,
  today: CalendarDate,
): Snapshot<Row> {
  const { title } = DATA_SOURCES[source.id];
  if (isFutureDate(download.dataDate, today)) {
    throw new Error(`${title} is dated ${download.dataDate}, which is in the future on ${today}`);
  }
  const requirePastDates = (row: Row): Row => {
    const date = source.listPastDates?.(row).find((date) => date && isFutureDate(date, today));
    if (date) throw new Error(`${date} is in the future`);
    return row;
  };
  const { rows, rejections } = readRows(
    download.rows,
    requirePastDates,
    (row, index) => source.retention?.describeRow(row) ?? `Row ${index + 1}`,
  );
  if (rejections.length > 1 && hasLostTooManyRows(download.rows.length, rows.length)) {
    throw new Error(
      `${title} has ${rejections.length} rows dated in the future, such as ${rejections[0]}`,
    );
  }
  return { ...download, rows, rejections: [...download.rejections, ...rejections] };
}

/** Throws when a release would lack a region, or take data away from every phone. */
export function checkBuildInput({ snapshots, previousRelease, today }: BuildInput): void {
  const listUnsuppliedTitles = (sourceIds: SourceId[]): string =>
    sourceIds
      .filter((sourceId) => snapshots.getReport(sourceId).dataDate === null)
      .map((sourceId) => DATA_SOURCES[sourceId].title)
      .join(', ');
  const mainSourceIds = Object.values(MAIN_SOURCE_IDS);
  if (!previousRelease) {
    const titles = listUnsuppliedTitles(mainSourceIds);
    if (titles)
      throw new Error(`A first release needs sources of which there is no copy: ${titles}`);
    return;
  }

  const { metadata } = previousRelease;
  const lostTitles = listUnsuppliedTitles(
    sourceIdSchema.options.filter((sourceId) => getSourceReport(metadata, sourceId).keptCount > 0),
  );
  if (lostTitles) {
    throw new Error(
      `The previous release has sources of which this build has no copy: ${lostTitles}`,
    );
  }
  for (const sourceId of mainSourceIds) {
    const { dataDate } = snapshots.getReport(sourceId);
    const previousDate = getSourceReport(metadata, sourceId).dataDate;
    if (isOlder(dataDate, previousDate, today)) {
      throw new Error(
        `${DATA_SOURCES[sourceId].title} of ${dataDate} is older than the previous release's, of ${previousDate}`,
      );
    }
  }
}

/** A `previousDate` in the future came from a wrong clock, and makes nothing older. */
function isOlder(
  date: CalendarDate | null,
  previousDate: CalendarDate | null,
  today: CalendarDate,
): boolean {
  if (date === null || previousDate === null) return false;
  return date < previousDate && !isFutureDate(previousDate, today);
}
