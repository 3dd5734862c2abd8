import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import { z } from 'zod';

import { readSpl, type SplLabel } from '@release/labels/documents/spl/read-spl';
import { getLabelPageUrl } from '@release/sources/labels/dailymed';
import { appendVersion } from '@release/sources/labels/label-history';
import type { LabelVersion, UsLabelRow } from '@release/sources/labels/label-rows';
import { readRows } from '@release/sources/read-rows';
import type { Snapshot } from '@release/sources/snapshot';

import { readGzippedJsonLines } from './json-lines';
import { describeLabelResult, parseLabelResult } from './open-fda/label-result';

// The flattened captures state no date of their own.
const FLATTENED_LABELS_DATE = '2026-07-23';

export function readUsLabelResults(capturesDirectory: string): Promise<unknown[]> {
  const file = path.join(capturesDirectory, 'us/labels_2026-07.trimmed.jsonl.gz');
  return readGzippedJsonLines(file, z.unknown());
}

/** Each set comes from its whole SPL capture, or else from openFDA's text or a trimmed SPL. */
export async function readUsLabels(capturesDirectory: string): Promise<Snapshot<UsLabelRow>> {
  const flattened = readRows(
    await readUsLabelResults(capturesDirectory),
    (result) => parseLabelResult(result, FLATTENED_LABELS_DATE),
    describeLabelResult,
  );
  const wholeRows = await readSplRows(path.join(capturesDirectory, 'labels/us/spl'));
  const trimmedRows = await readSplRows(path.join(capturesDirectory, 'labels/us/spl-trimmed'));
  return {
    dataDate: FLATTENED_LABELS_DATE,
    rows: unionBy(wholeRows, flattened.rows, trimmedRows, 'setId'),
    readCount: flattened.readCount + wholeRows.length + trimmedRows.length,
    rejections: flattened.rejections,
  };
}

export async function readSplBytes(file: string): Promise<Buffer> {
  const bytes = await readFile(file);
  return file.endsWith('.gz') ? gunzipSync(bytes) : bytes;
}

/** Replays each set's versions in order, as if each had been downloaded on its effective date. */
async function readSplRows(directory: string): Promise<UsLabelRow[]> {
  const captures: (SplLabel & { fileName: string })[] = [];
  for (const fileName of await readdir(directory)) {
    captures.push({ ...readSpl(await readSplBytes(path.join(directory, fileName))), fileName });
  }
  const readVersion = async ({ documentHash }: LabelVersion): Promise<SplLabel[]> =>
    captures.filter(({ fileName }) => fileName === documentHash);

  const rows = new Map<string, UsLabelRow>();
  for (const { fileName, ...label } of sortBy(captures, 'versionNumber')) {
    const { setId, effectiveDate: date } = label;
    const download = { source: 'dailyMed', retrievedDate: date } as const;
    const version = {
      ...download,
      date,
      sourceUrl: getLabelPageUrl(setId),
      documentHash: fileName,
    };
    const history = await appendVersion(rows.get(setId) ?? {}, version, [label], readVersion);
    rows.set(setId, { ...label, ...download, ...history });
  }
  // The documents are not in the archive, so no row may list them.
  return Array.from(rows.values(), (row) => ({ ...row, versions: undefined }));
}
