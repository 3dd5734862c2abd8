import { addDays, countDaysBetween, type CalendarDate } from '@/models/calendar-date';

import { readSpl } from '../../labels/documents/spl/read-spl';
import type { Snapshot } from '../snapshot';
import type { DocumentStore, FetchContext, Source } from '../source';
import {
  listMarketedApplications,
  RELISTING_INTERVAL_DAYS,
  selectDueApplications,
  type MarketedApplication,
} from './application-queue';
import { listSets } from './dailymed';
import { listDocumentHashes } from './label-history';
import { usLabelRowSchema, type UsLabelRow } from './label-rows';
import { LabelRun } from './label-run';
import { updateApplication, updateSet } from './us-label-download';

// DailyMed publishes a day's labels in the US evening, which is the next day in UTC.
const PUBLICATION_LOOKBACK_DAYS = 2;

export const usLabelsSource: Source<UsLabelRow> = {
  id: 'us-labels',
  rowSchema: usLabelRowSchema,
  isCumulative: true,
  dependsOn: ['drugs-fda', 'purple-book'],
  readerVersion: 1,
  rowDocuments: { listHashes: listDocumentHashes, rereadRow },
  fetchSnapshot: fetchUsLabels,
};

async function rereadRow(row: UsLabelRow, documents: DocumentStore): Promise<UsLabelRow> {
  const version = row.versions?.at(-1);
  return version ? { ...row, ...readSpl(await documents.loadDocument(version.documentHash)) } : row;
}

async function fetchUsLabels(context: FetchContext): Promise<Snapshot<UsLabelRow>> {
  const { snapshots, today } = context;
  const applications = listMarketedApplications(snapshots);
  const rows = snapshots.getRows(usLabelsSource);
  const lastRunDate = snapshots.getSnapshot(usLabelsSource)?.dataDate ?? today;
  const run = new LabelRun(usLabelsSource, new Map(rows.map((row) => [row.setId, row])), context);
  try {
    // After a longer pause, every application is due.
    if (rows.length > 0 && countDaysBetween(lastRunDate, today) < RELISTING_INTERVAL_DAYS) {
      await updatePublishedSets(lastRunDate, run);
    }
    await run.processQueue(
      selectDueApplications(applications, rows, lastRunDate, today),
      (application) => application.applicationNumber,
      (application) => updateApplication(application, run),
    );
  } catch (error) {
    await run.saveCheckpoint();
    throw error;
  }
  run.notes.push(describeCoverage(applications, [...run.rows.values()]));
  return run.createSnapshot();
}

async function updatePublishedSets(
  lastRunDate: CalendarDate,
  run: LabelRun<UsLabelRow>,
): Promise<void> {
  const sets = await listSets(run.context, {
    published_date: addDays(lastRunDate, -PUBLICATION_LOOKBACK_DAYS),
    published_date_comparison: 'gte',
  });
  await run.processQueue(
    sets.filter(({ setId }) => run.rows.has(setId)),
    (set) => set.title,
    (set) => updateSet(set, run),
  );
}

function describeCoverage(applications: MarketedApplication[], rows: UsLabelRow[]): string {
  const numbers = new Set(
    rows.flatMap((row) => (row.indicationText ? row.applicationNumbers : [])),
  );
  const uncovered = applications.filter(({ applicationNumber }) => !numbers.has(applicationNumber));
  return `${uncovered.length} of ${applications.length} marketed applications have no label`;
}
