import at from 'lodash/at';
import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import map from 'lodash/map';
import partition from 'lodash/partition';

import { countDaysBetween, type CalendarDate } from '@/models/calendar-date';
import { indexByKeys } from '@/models/key-index';
import { foldText } from '@/models/text-folding';

import type { MissingRow, Snapshot } from '../sources/snapshot';
import type { RowRetention, Source } from '../sources/source';
import type { ArchivedSource } from './archived-source';

const DAYS_UNTIL_DELISTING = 30;

type Absence = Omit<MissingRow<unknown>, 'row'>;

/** The absence as of `today`. A date after `today` came from a wrong clock. */
export function updateAbsence(absence: Omit<Absence, 'isDelisted'>, today: CalendarDate): Absence {
  const limitDate = (date: CalendarDate): CalendarDate => (date < today ? date : today);
  return {
    lastListedDate: limitDate(absence.lastListedDate),
    missingSinceDate: limitDate(absence.missingSinceDate),
    isDelisted: countDaysBetween(absence.missingSinceDate, today) >= DAYS_UNTIL_DELISTING,
  };
}

/**
 * Makes `download` the source's snapshot, and keeps the last good value of what it lacks. After a
 * re-reading, a value that the old reader took from the same document is no good value.
 */
export function mergeDownload<Row>(
  { retention }: Source<Row>,
  archived: ArchivedSource<Row>,
  download: Snapshot<Row>,
  { today, isRereading = false }: { today: CalendarDate; isRereading?: boolean },
): ArchivedSource<Row> {
  const previous = archived.snapshot;
  if (!retention || !previous) return { ...archived, snapshot: download, fetchError: null };

  const filledIndexes = new Set(archived.filledRowIndexes);
  const candidates = [
    ...previous.rows.map((row, index) => ({
      row,
      lastListedDate: previous.dataDate,
      missingSinceDate: today,
      canFillGaps: !isRereading || filledIndexes.has(index),
    })),
    ...archived.missingRows.map((missingRow) => ({ ...missingRow, canFillGaps: true })),
  ];
  const matches = matchRows(download.rows, candidates, retention);
  const rows = download.rows.map((row, index) => {
    const match = matches.get(index);
    return match?.canFillGaps && retention.fillGaps ? retention.fillGaps(row, match.row) : row;
  });
  const matchedCandidates = new Set(matches.values());
  const rejectionText = ` ${download.rejections.map(foldText).join(' \n ')} `;
  const isRejected = (row: Row): boolean =>
    compact(
      [retention.describeRow(row), ...(retention.listIdentifiers?.(row) ?? [])].map(foldText),
    ).some((identifier) => rejectionText.includes(` ${identifier} `));
  return {
    ...archived,
    fetchError: null,
    snapshot: { ...download, rows },
    filledRowIndexes: rows.flatMap((row, index) =>
      isEqual(row, download.rows[index]) ? [] : index,
    ),
    missingRows: candidates
      .filter((candidate) => !matchedCandidates.has(candidate))
      .map((candidate) => ({
        row: candidate.row,
        ...updateAbsence(candidate, today),
        isRejected: isRejected(candidate.row) || undefined,
      })),
  };
}

/** The candidate of each row, by the row's index. A candidate goes to one row at most. */
function matchRows<Row, Candidate extends { row: Row }>(
  rows: Row[],
  candidates: Candidate[],
  { listKeys, isCorrection }: RowRetention<Row>,
): Map<number, Candidate> {
  const matches = new Map<number, Candidate>();
  const unmatched = new Set(candidates);
  const matchRemainingRows = (
    findCandidate: (row: Row, rowIndex: number) => Candidate | undefined,
  ): void =>
    rows.forEach((row, rowIndex) => {
      const candidate = !matches.has(rowIndex) && findCandidate(row, rowIndex);
      if (!candidate) return;
      matches.set(rowIndex, candidate);
      unmatched.delete(candidate);
    });
  const keyLists = rows.map(listKeys);
  for (const keyIndex of keyLists[0]?.keys() ?? []) {
    const unmatchedByKey = indexByKeys([...unmatched], ({ row }) =>
      listKeys(row).slice(keyIndex, keyIndex + 1),
    );
    matchRemainingRows((_, rowIndex) =>
      unmatchedByKey.get(keyLists[rowIndex]?.[keyIndex] ?? '')?.shift(),
    );
  }
  if (isCorrection) {
    matchRemainingRows((row) =>
      [...unmatched].find((candidate) => isCorrection(row, candidate.row)),
    );
  }
  return matches;
}

/** What a build reads: the latest download, and the last good rows that it lacks. */
export function getLastGoodSnapshot<Row>(
  { retention }: Source<Row>,
  { snapshot, missingRows, filledRowIndexes }: ArchivedSource<Row>,
): Snapshot<Row> | null {
  if (!retention || !snapshot || missingRows.length + filledRowIndexes.length === 0) {
    return snapshot;
  }
  const [delistedRows, gapRows] = partition(
    missingRows,
    ({ isDelisted, isRejected }) => isDelisted && !isRejected,
  );
  const keptRows = retention.keepsDelistedRows ? missingRows : gapRows;
  const describeRows = (heading: string, rows: Row[]): string[] =>
    rows.length > 0
      ? [`${heading} (${rows.length}): ${rows.map(retention.describeRow).join('; ')}`]
      : [];
  return {
    ...snapshot,
    rows: [...snapshot.rows, ...map(keptRows, 'row')],
    missingRows,
    notes: [
      ...(snapshot.notes ?? []),
      ...describeRows('rejected or missing, last good row kept', map(gapRows, 'row')),
      ...describeRows('incomplete, last good value kept', at(snapshot.rows, filledRowIndexes)),
      ...describeRows('no longer listed', map(delistedRows, 'row')),
    ],
  };
}
