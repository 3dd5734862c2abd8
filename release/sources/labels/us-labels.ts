import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import uniq from 'lodash/uniq';

import { addDays, type CalendarDate } from '@/models/calendar-date';
import { isGenericApplication } from '@/models/us/drugs-fda-application';

import { readRows } from '../read-rows';
import type { SnapshotSet } from '../snapshot-set';
import type { Snapshot } from '../snapshot';
import type { FetchContext, Source } from '../source';
import { drugsFdaSource } from '../us/drugs-fda';
import { purpleBookSource } from '../us/purple-book';
import { usLabelRowSchema, type UsLabelRow } from './label-rows';
import {
  describeLabelResult,
  parseLabelResult,
} from '../../labels/documents/open-fda/label-result';
import { createLabelSearch } from './label-search';

const NOT_REPACKAGED = 'openfda.is_original_packager:true';
// A revision reaches openFDA days or weeks after its effective date.
const CHANGE_LOOKBACK_DAYS = 45;
// Catches the revisions that were dated further back than the lookback.
const MAX_LABEL_AGE_DAYS = 90;

export const usLabelsSource: Source<UsLabelRow> = {
  id: 'us-labels',
  rowSchema: usLabelRowSchema,
  isCumulative: true,
  fetchSnapshot: fetchUsLabels,
};

async function fetchUsLabels(context: FetchContext): Promise<Snapshot<UsLabelRow>> {
  const { today, snapshots } = context;
  const previous = snapshots.getSnapshot(usLabelsSource);
  // Only a complete run advances the date, from which the next one looks for changes.
  let snapshot: Snapshot<UsLabelRow> = {
    dataDate: previous?.dataDate ?? today,
    rows: previous?.rows ?? [],
    readCount: 0,
    rejections: [],
  };
  const searchLabels = createLabelSearch(context);
  const downloadLabels = async (numbers: string[], conditions: string[]): Promise<void> => {
    for await (const results of searchLabels(numbers, conditions)) {
      snapshot = mergeResults(snapshot, results, today);
      await context.saveCheckpoint(usLabelsSource, snapshot);
      context.reportProgress(`US labels: ${snapshot.readCount} downloaded`);
    }
  };

  const [heldNumbers, missingNumbers] = partitionByLabel(
    listMarketedApplications(snapshots),
    snapshot.rows,
    today,
  );
  await downloadLabels(missingNumbers, [NOT_REPACKAGED]);
  // A popular medicine has dozens of repackagers, so they are asked for only as a last resort.
  const [, stillMissingNumbers] = partitionByLabel(missingNumbers, snapshot.rows, today);
  await downloadLabels(stillMissingNumbers, []);
  await downloadLabels(heldNumbers, [NOT_REPACKAGED, buildChangeCondition(snapshot.dataDate)]);
  return { ...snapshot, dataDate: today };
}

/** Newest approval first. A discontinued product has no current label. */
function listMarketedApplications(snapshots: SnapshotSet): string[] {
  const applications = [
    ...snapshots
      .getRows(drugsFdaSource)
      .filter((application) => !isGenericApplication(application))
      .filter(({ products }) => products.some((product) => !product.isDiscontinued)),
    ...snapshots.getRows(purpleBookSource).filter(({ status }) => status === 'approved'),
  ];
  if (applications.length === 0) {
    throw new Error('Neither Drugs@FDA nor the Purple Book has supplied application numbers');
  }
  const newestFirst = orderBy(applications, ({ approvalDate }) => approvalDate ?? '', 'desc');
  return uniq(newestFirst.map(({ applicationNumber }) => applicationNumber));
}

/** The application numbers that have a recently retrieved label, and the others. */
function partitionByLabel(
  applicationNumbers: string[],
  rows: UsLabelRow[],
  today: CalendarDate,
): [string[], string[]] {
  const earliestDate = addDays(today, -MAX_LABEL_AGE_DAYS);
  const recentRows = rows.filter((row) => row.retrievedDate >= earliestDate);
  const heldNumbers = new Set(recentRows.flatMap((row) => row.applicationNumbers));
  return partition(applicationNumbers, (applicationNumber) => heldNumbers.has(applicationNumber));
}

function buildChangeCondition(lastRunDate: CalendarDate): string {
  const startDate = addDays(lastRunDate, -CHANGE_LOOKBACK_DAYS).replaceAll('-', '');
  return `effective_time:[${startDate} TO 29991231]`;
}

function mergeResults(
  snapshot: Snapshot<UsLabelRow>,
  results: unknown[],
  today: CalendarDate,
): Snapshot<UsLabelRow> {
  const page = readRows(results, (result) => parseLabelResult(result, today), describeLabelResult);
  const rowsBySetId = new Map([...snapshot.rows, ...page.rows].map((row) => [row.setId, row]));
  return {
    dataDate: snapshot.dataDate,
    rows: [...rowsBySetId.values()],
    readCount: snapshot.readCount + page.readCount,
    rejections: [...snapshot.rejections, ...page.rejections],
  };
}
