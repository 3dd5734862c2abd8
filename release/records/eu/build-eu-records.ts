import sortBy from 'lodash/sortBy';

import type { CalendarDate } from '@/models/calendar-date';
import { carryOverHistory } from './carry-over';
import type { EuRecord } from '@/models/eu/eu-record';
import { isOpinionStatus } from '@/models/eu/eu-status';
import { applyRegisterFinding, checkRegister } from '@/models/eu/register-check';
import { getRegisterSerialNumber } from '@/models/eu/register-list';
import { matchRegisterEntries } from '@/models/eu/register-matching';
import { linkNamesakes } from './namesakes';
import { applyRegisterPage } from './register-page';
import { buildTableRecord } from './table-record';
import { getSourceReport } from '@/models/release';

import type { BuildInput, PreviousRelease } from '../../build-input';
import { emaMedicinesSource } from '../../sources/eu/ema-medicines';
import { unionRegisterSource } from '../../sources/eu/union-register';
import { unionRegisterPagesSource } from '../../sources/eu/union-register-pages';
import type { SnapshotSet } from '../../sources/snapshot-set';

export function buildEuRecords({ snapshots, previousRelease }: BuildInput): EuRecord[] {
  const table = snapshots.getSnapshot(emaMedicinesSource);
  if (!table) return [];
  const tableRecords = sortBy(table.rows.map(buildTableRecord), 'key');
  const recordsWithHistory = addPreviousHistory(tableRecords, previousRelease, table.dataDate);
  const checkedRecords = addRegisterCheck(recordsWithHistory, snapshots, previousRelease);
  return linkNamesakes(addRegisterPages(checkedRecords, snapshots));
}

function addPreviousHistory(
  records: EuRecord[],
  previousRelease: PreviousRelease | null,
  currentDate: CalendarDate,
): EuRecord[] {
  if (!previousRelease) return records;
  const previousTableDate = getSourceReport(previousRelease.metadata, 'ema-medicines').dataDate;
  if (previousTableDate === null) return records;
  const previousRecords = new Map(previousRelease.medicines.map(({ eu }) => [eu?.key, eu]));
  return records.map((record) => {
    const previous = previousRecords.get(record.key);
    if (!previous) return record;
    const lastListedDate =
      previousRelease.absences?.[record.key]?.lastListedDate ?? previousTableDate;
    // After a table that was dated in the future, only the authorisation bounds a change.
    const previousDate =
      lastListedDate <= currentDate ? lastListedDate : (previous.authorisationDate ?? currentDate);
    return carryOverHistory(record, previous, { previousDate, currentDate });
  });
}

function addRegisterCheck(
  records: EuRecord[],
  snapshots: SnapshotSet,
  previousRelease: PreviousRelease | null,
): EuRecord[] {
  const register = snapshots.getSnapshot(unionRegisterSource);
  if (!register) return records;
  const findings = checkRegister(records, matchRegisterEntries(records, register.rows));
  const previousListDate =
    previousRelease && getSourceReport(previousRelease.metadata, 'union-register').dataDate;
  // The previous list is only known to have lacked the names that were looked up in it.
  const absentNames = (previousRelease?.medicines ?? []).flatMap(({ eu }) =>
    eu && isOpinionStatus(eu.status) ? eu.name : [],
  );
  return records.map((record) =>
    applyRegisterFinding(record, findings.get(record.productNumber), {
      date: register.dataDate,
      earliestDate: absentNames.includes(record.name) ? previousListDate : null,
    }),
  );
}

function addRegisterPages(records: EuRecord[], snapshots: SnapshotSet): EuRecord[] {
  const pages = sortBy(snapshots.getRows(unionRegisterPagesSource), 'serialNumber');
  const pagesBySerialNumber = new Map(pages.map((page) => [page.serialNumber, page]));
  const pagesByRecordKey = new Map(pages.map((page) => [page.recordKey, page]));
  const entriesByProduct = matchRegisterEntries(records, snapshots.getRows(unionRegisterSource));
  return records.map((record) => {
    const entry = entriesByProduct.get(record.productNumber);
    const page = entry
      ? pagesBySerialNumber.get(getRegisterSerialNumber(entry.euNumber))
      : pagesByRecordKey.get(record.key);
    const numberedRecord = entry ? { ...record, euNumber: entry.euNumber } : record;
    return page ? applyRegisterPage(numberedRecord, page) : numberedRecord;
  });
}
