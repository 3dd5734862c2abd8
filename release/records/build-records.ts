import pick from 'lodash/pick';

import type { SourceId } from '@/models/data-source';
import type { EuRecord } from '@/models/eu/eu-record';
import { getSourceReport } from '@/models/release';
import { getRecordOrigin } from '@/models/us/record-origin';
import { listRecordKeys, type UsRecord } from '@/models/us/us-record';

import { updateAbsence } from '../archive/last-good-rows';
import type { Absence, BuildInput, PreviousRelease } from '../build-input';
import { US_SOURCES } from '../sources/us';
import { findRowAbsences } from './absences';
import { buildEuRecords } from './eu/build-eu-records';
import { buildUsRecords } from './us/build-us-records';

interface BuiltRecords {
  usRecords: UsRecord[];
  euRecords: EuRecord[];
  absences: Record<string, Absence>;
}

/**
 * Both regions' records. A record that no row yields any longer, and that has no successor, stays
 * as it was last built, because a star may point to its id.
 */
export function buildRecords(input: BuildInput): BuiltRecords {
  const usRecords = buildUsRecords(input);
  const euRecords = buildEuRecords(input);
  const absences = findRowAbsences(usRecords, euRecords, input.snapshots);

  const { previousRelease, today } = input;
  if (previousRelease) {
    const keys = new Set([
      ...usRecords.flatMap(listRecordKeys),
      ...euRecords.map(({ key }) => key),
    ]);
    for (const { us, eu } of previousRelease.medicines) {
      if (us && !keys.has(us.key)) {
        usRecords.push({ ...us, openActionDates: [] });
        absences[us.key] = getRecordAbsence(us.key, getUsSourceId(us), previousRelease, today);
      }
      if (eu && !keys.has(eu.key)) {
        euRecords.push(eu);
        absences[eu.key] = getRecordAbsence(eu.key, 'ema-medicines', previousRelease, today);
      }
    }
  }
  return {
    usRecords: usRecords.map((record) => markDelisting(record, absences[record.key])),
    euRecords: euRecords.map((record) =>
      clearDelistedState(markDelisting(record, absences[record.key])),
    ),
    absences,
  };
}

function getRecordAbsence(
  key: string,
  sourceId: SourceId,
  { absences, metadata }: PreviousRelease,
  today: BuildInput['today'],
): Absence {
  const absence = absences?.[key] ?? {
    sourceId,
    lastListedDate: getSourceReport(metadata, sourceId).dataDate ?? today,
    missingSinceDate: today,
  };
  const updatedAbsence = { ...absence, ...updateAbsence(absence, today) };
  // A rejected action date keeps its row, so the publisher has deleted this one on purpose.
  return sourceId === 'action-dates' ? { ...updatedAbsence, isDelisted: true } : updatedAbsence;
}

function getUsSourceId(record: UsRecord): SourceId {
  if (getRecordOrigin(record) === 'actionDate') return 'action-dates';
  const source = US_SOURCES.find(
    ({ id }) => id !== 'action-dates' && record.events.some((event) => event.sourceId === id),
  );
  // That list is the only FDA source without events.
  return source?.id ?? 'cell-gene-products';
}

function markDelisting<RegionalRecord extends EuRecord | UsRecord>(
  record: RegionalRecord,
  absence: Absence | undefined,
): RegionalRecord {
  const delisting = absence?.isDelisted
    ? pick(absence, 'sourceId', 'lastListedDate', 'isRejected')
    : undefined;
  return { ...record, delisting };
}

/** The estimate and the Register check rest on the present status, which is unknown once delisted. */
function clearDelistedState(record: EuRecord): EuRecord {
  return record.delisting
    ? { ...record, estimatedDecisionDate: null, isConfirmedInRegister: null }
    : record;
}
