import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';
import pickBy from 'lodash/pickBy';

import type { PurpleBookRow } from '@/models/us/source-rows';
import type { Snapshot } from '@release/sources/snapshot';
import { readFullList, readPurpleBookRows } from '@release/sources/us/purple-book';

type Cells = Record<string, string>;

const EDITION_DATE = '2026-11-30';
const NEW_LICENCE_CELLS: Cells = { Applicant: '', 'Marketing Status': 'Rx', Licensure: 'Licensed' };

/**
 * `trimmedCsv` lacks the status, the submission type and most applicants. They are taken from
 * `earlierCsv`, a complete edition. A licence that has appeared since counts as marketed.
 */
export function convertPurpleBook(trimmedCsv: string, earlierCsv: string): Snapshot<PurpleBookRow> {
  const earlierLicences = groupByLicence(readFullList(earlierCsv));
  const cellRows = Object.entries(groupByLicence(readFullList(trimmedCsv, []))).flatMap(
    ([licenceNumber, rows]) =>
      rows.map((row) => completeRow(row, rows, earlierLicences[licenceNumber] ?? [])),
  );
  return readPurpleBookRows(cellRows, EDITION_DATE);
}

function groupByLicence(rows: Cells[]): Record<string, Cells[]> {
  return groupBy(rows, (row) => Number(row['BLA Number']));
}

function completeRow(row: Cells, licenceRows: Cells[], earlierRows: Cells[]): Cells {
  const earlierRow = earlierRows.find((cells) => cells['Product Number'] === row['Product Number']);
  const firstRow = minBy(licenceRows, (cells) => Date.parse(cells['Approval Date'] ?? ''));
  const isOriginal = row['Approval Date'] === firstRow?.['Approval Date'];
  return {
    ...row,
    ...(earlierRow ?? earlierRows.at(-1) ?? NEW_LICENCE_CELLS),
    ...(!earlierRow && { 'Submission Type': isOriginal ? 'Original' : 'Supplement' }),
    ...pickBy(row, (text, column) => column !== 'Applicant' || text !== ''),
  };
}
