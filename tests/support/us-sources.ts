import type { DrugsFdaApplication } from '@/models/us/drugs-fda-application';
import type {
  Announcement,
  CellGeneProduct,
  CompilationRow,
  PurpleBookRow,
} from '@/models/us/source-rows';
import { listRecordKeys, type UsRecord } from '@/models/us/us-record';
import type { LinkedMedicine } from '@/models/medicine';
import type { ReleaseMetadata } from '@/models/release';
import { createSnapshot } from '@dev/create-snapshot';
import { createResponseError } from '@release/sources/http/response-errors';
import type { Filing } from '@release/sources/sec/filing';
import { secFilingsSource } from '@release/sources/sec/sec-filings';
import { SnapshotSet } from '@release/sources/snapshot-set';
import type { Snapshot } from '@release/sources/snapshot';
import type { Source } from '@release/sources/source';
import { actionDatesSource, type ActionDateRow } from '@release/sources/us/action-dates';
import { cellGeneProductsSource } from '@release/sources/us/cell-gene-products';
import { drugBulletinsSource } from '@release/sources/us/drug-bulletins';
import { drugsFdaSource } from '@release/sources/us/drugs-fda';
import { novelApprovalsSource } from '@release/sources/us/novel-approvals';
import { novelCompilationSource } from '@release/sources/us/novel-compilation';
import { oncologyNotificationsSource } from '@release/sources/us/oncology-notifications';
import { pressReleasesSource } from '@release/sources/us/press-releases';
import { purpleBookSource } from '@release/sources/us/purple-book';
import { buildUsRecords } from '@release/records/us/build-us-records';

import { buildEuFetchContext } from './eu-builders';

export interface UsRows {
  applications?: DrugsFdaApplication[];
  purpleBook?: PurpleBookRow[];
  compilation?: CompilationRow[];
  novel?: Announcement[];
  press?: Announcement[];
  oncology?: Announcement[];
  bulletins?: Announcement[];
  cellGene?: CellGeneProduct[];
  actionDates?: ActionDateRow[];
  filings?: Filing[];
  today?: string;
}

export function buildUsMetadata(drugsFdaDate: string | null): ReleaseMetadata {
  const counts = { readCount: 0, keptCount: 0, rejectedCount: 0 };
  return {
    version: 'test',
    publishedAt: '2024-03-10T06:00:00Z',
    formatVersion: 1,
    sources: [{ id: 'drugs-fda', dataDate: drugsFdaDate, fetchError: null, ...counts }],
    decisionWindow: null,
  };
}

export function buildUsMedicine(us: UsRecord): LinkedMedicine {
  return { id: us.key, us, eu: null, aliases: listRecordKeys(us) };
}

export function buildUsSnapshot<Row>(rows: Row[] = [], dataDate = '2026-01-05'): Snapshot<Row> {
  return createSnapshot(rows, dataDate);
}

/** Runs the builder's US step on `rows`. */
export function buildRecords(rows: UsRows, previousRecords: UsRecord[] = []): UsRecord[] {
  const snapshots = new SnapshotSet();
  snapshots.setSnapshot(drugsFdaSource, buildUsSnapshot(rows.applications));
  snapshots.setSnapshot(purpleBookSource, buildUsSnapshot(rows.purpleBook));
  snapshots.setSnapshot(novelCompilationSource, buildUsSnapshot(rows.compilation));
  snapshots.setSnapshot(novelApprovalsSource, buildUsSnapshot(rows.novel));
  snapshots.setSnapshot(pressReleasesSource, buildUsSnapshot(rows.press));
  snapshots.setSnapshot(oncologyNotificationsSource, buildUsSnapshot(rows.oncology));
  snapshots.setSnapshot(drugBulletinsSource, buildUsSnapshot(rows.bulletins));
  snapshots.setSnapshot(cellGeneProductsSource, buildUsSnapshot(rows.cellGene));
  snapshots.setSnapshot(actionDatesSource, buildUsSnapshot(rows.actionDates));
  snapshots.setSnapshot(secFilingsSource, buildUsSnapshot(rows.filings));
  const previousRelease = {
    metadata: buildUsMetadata(null),
    medicines: previousRecords.map(buildUsMedicine),
  };
  return buildUsRecords({ snapshots, previousRelease, today: rows.today ?? '2024-03-20' });
}

export function createNotFoundError(body = 'Page not found') {
  return createResponseError('www.fda.gov', {
    status: 404,
    finalUrl: 'https://www.fda.gov/',
    retryAfterHeader: null,
    body,
  });
}

/** `replies` is keyed by the end of the URL; every other URL answers 404. Sends no request. */
export function fetchFromReplies<Row>(
  source: Source<Row>,
  replies: Record<string, string | Uint8Array | Error>,
  { today = '2026-09-01', lastGoodCopy }: { today?: string; lastGoodCopy?: Snapshot<Row> } = {},
) {
  const snapshots = new SnapshotSet();
  if (lastGoodCopy) snapshots.setSnapshot(source, lastGoodCopy);
  const downloadBytes = async (url: string) => {
    const [, reply = createNotFoundError()] =
      Object.entries(replies).find(([suffix]) => url.endsWith(suffix)) ?? [];
    if (reply instanceof Error) throw reply;
    return Buffer.from(reply);
  };
  return source.fetchSnapshot(buildEuFetchContext({ today, snapshots, downloadBytes }));
}
