import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { parse } from 'csv-parse/sync';

import { collapseWhitespace } from '@/models/text-folding';
import {
  companionDiagnosticsSource,
  readDiagnosticRows,
} from '@release/sources/companion-diagnostics';
import type { SnapshotSet } from '@release/sources/snapshot-set';

import type { CaptureOptions } from './capture-options';

const CAPTURE_FILE = 'us/companion-dx/cdx-list_2025-02.converted.csv';
// The capture is dated to the month, so its first day is the latest that it surely covers.
const CAPTURE_DATE = '2025-02-01';

const APPENDED_LINK = / \((?:https?:\/)?\/[^)]*\)/g;

/** The scraper lost the space at each edge of italic or linked text. Each pattern finds such an edge. */
const LOST_SPACES = [
  /(?<=[A-Z\d,])(?=(?:and|in|genes?|exon|alterations?|fusions?|rearrangements|mutations|missense|protein|single|wild)(?![a-z]))/g,
  /(?<=\b(?:and|in|of|the|to|therascreen|cetuximab))(?=[A-Z]{3})/g,
  /(?<=[,+)–]|[a-z]\.| -)(?=[A-Za-z])/g,
  /(?<=\w{2})(?=\(|≥)/g,
];

export async function loadMolecularCaptures(
  snapshots: SnapshotSet,
  options: CaptureOptions,
): Promise<void> {
  const csv = await readFile(path.join(options.capturesDirectory, CAPTURE_FILE));
  const cellRows = parse(csv, { from: 2 }).map((cells) => cells.map(repairScrapedCell));
  snapshots.setSnapshot(companionDiagnosticsSource, readDiagnosticRows(cellRows, CAPTURE_DATE));
}

function repairScrapedCell(cell: string): string {
  const text = cell.replace(APPENDED_LINK, '');
  return collapseWhitespace(
    LOST_SPACES.reduce((repaired, edge) => repaired.replace(edge, ' '), text),
  );
}
