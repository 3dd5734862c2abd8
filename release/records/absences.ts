import maxBy from 'lodash/maxBy';
import omit from 'lodash/omit';

import { getBrandKey } from '@/models/brand';
import type { EuRecord } from '@/models/eu/eu-record';
import { indexByKeys } from '@/models/key-index';
import { getApplicationDigits } from '@/models/us/application-number';
import type { UsRecord } from '@/models/us/us-record';

import type { Absence } from '../build-input';
import { emaMedicinesSource } from '../sources/eu/ema-medicines';
import { getEmaRowKey } from '../sources/eu/ema-row-retention';
import type { SourceDefinition } from '../sources/snapshot';
import type { SnapshotSet } from '../sources/snapshot-set';
import { cellGeneProductsSource } from '../sources/us/cell-gene-products';
import { drugsFdaSource } from '../sources/us/drugs-fda';
import { novelApprovalsSource } from '../sources/us/novel-approvals';
import { novelCompilationSource } from '../sources/us/novel-compilation';
import { purpleBookSource } from '../sources/us/purple-book';

/** Empty when the source has no row under `keys`, and `[null]` when it still lists one. */
type AbsenceLookup = (keys: string[]) => [] | [Absence | null];

/** The records that are built from last good rows, because their source omits them, by key. */
export function findRowAbsences(
  usRecords: UsRecord[],
  euRecords: EuRecord[],
  snapshots: SnapshotSet,
): Record<string, Absence> {
  const findUsAbsence = createUsAbsenceLookup(snapshots);
  const lookUpEmaRows = indexAbsences(snapshots, emaMedicinesSource, (row) => [getEmaRowKey(row)]);
  const entries = [
    ...usRecords.map((record) => [record.key, findUsAbsence(record)]),
    ...euRecords.map(({ key }) => [key, lookUpEmaRows([key])[0]]),
  ];
  return Object.fromEntries(entries.filter(([, absence]) => absence));
}

/** The most authoritative source that has a row for the record decides. */
function createUsAbsenceLookup(snapshots: SnapshotSet): (record: UsRecord) => Absence | null {
  const listDigits = (row: { applicationNumber: string }): string[] => [
    getApplicationDigits(row.applicationNumber),
  ];
  const listAllDigits = (row: { applicationNumbers: string[] }): string[] =>
    row.applicationNumbers.map(getApplicationDigits);
  const listBrandKeys = ({ name }: { name: string | null }): string[] => [getBrandKey(name ?? '')];
  const getLicensedBrandKey = (applicationNumber: string, name: string | null): string =>
    `${applicationNumber}|${getBrandKey(name ?? '')}`;

  const lookups = [
    indexAbsences(snapshots, drugsFdaSource, listDigits),
    indexAbsences(snapshots, purpleBookSource, (row) => [
      getLicensedBrandKey(row.applicationNumber, row.name),
    ]),
    indexAbsences(snapshots, purpleBookSource, listDigits),
    indexAbsences(snapshots, novelCompilationSource, listAllDigits),
    indexAbsences(snapshots, novelApprovalsSource, listBrandKeys),
    indexAbsences(snapshots, cellGeneProductsSource, listBrandKeys),
  ];
  return (record) => {
    const keys = [
      ...listAllDigits(record),
      ...listBrandKeys(record),
      ...record.applicationNumbers.map((number) => getLicensedBrandKey(number, record.name)),
    ];
    return lookups.flatMap((lookUp) => lookUp(keys))[0] ?? null;
  };
}

function indexAbsences<Row>(
  snapshots: SnapshotSet,
  source: SourceDefinition<Row>,
  listKeys: (row: Row) => string[],
): AbsenceLookup {
  const rowsByKey = indexByKeys(snapshots.getRows(source), listKeys);
  const missingRows = new Map(
    snapshots.getSnapshot(source)?.missingRows?.map((missingRow) => [missingRow.row, missingRow]),
  );
  return (keys) => {
    const rows = keys.flatMap((key) => rowsByKey.get(key) ?? []);
    if (rows.some((row) => !missingRows.has(row))) return [null];
    const latest = maxBy(
      rows.flatMap((row) => missingRows.get(row) ?? []),
      'missingSinceDate',
    );
    return latest ? [{ sourceId: source.id, ...omit(latest, 'row') }] : [];
  };
}
