import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { collapseWhitespace } from '@/models/text-folding';
import {
  companionDiagnosticsSource,
  convertGroupRow,
  readDiagnosticRows,
} from '@release/sources/companion-diagnostics';
import type { SnapshotSet } from '@release/sources/snapshot-set';

import type { CaptureOptions } from './capture-options';

const CAPTURE_FILE = 'formats/companion-diagnostics.cells.json';
const PAGE_DATE = '2026-12-16';

const cellRowsSchema = z.array(z.array(z.string().transform(collapseWhitespace)));
const captureSchema = z.object({ rows: cellRowsSchema, group: cellRowsSchema });

export async function loadMolecularCaptures(
  snapshots: SnapshotSet,
  options: CaptureOptions,
): Promise<void> {
  const json = await readFile(path.join(options.capturesDirectory, CAPTURE_FILE), 'utf8');
  const { rows, group: groupRows } = captureSchema.parse(JSON.parse(json));
  const cellRows = [...rows, ...groupRows.map(convertGroupRow)];
  snapshots.setSnapshot(companionDiagnosticsSource, readDiagnosticRows(cellRows, PAGE_DATE));
}
