import difference from 'lodash/difference';
import find from 'lodash/find';
import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';
import uniq from 'lodash/uniq';

import { getApplicationDigits } from '@/models/us/application-number';
import { createApplicationRecords } from '@/models/us/application-records';
import { isGenericApplication } from '@/models/us/drugs-fda-application';
import { reconcileUsRecords } from '@/models/us/reconcile-records';
import { createRecordIndex } from '@/models/us/record-index';
import type { Announcement, PurpleBookRow } from '@/models/us/source-rows';
import type { UsRecord } from '@/models/us/us-record';

import type { BuildInput } from '../../build-input';
import type { SnapshotSet } from '../../sources/snapshot-set';
import { cellGeneProductsSource } from '../../sources/us/cell-gene-products';
import { drugBulletinsSource } from '../../sources/us/drug-bulletins';
import { drugsFdaSource } from '../../sources/us/drugs-fda';
import { novelApprovalsSource } from '../../sources/us/novel-approvals';
import { novelCompilationSource } from '../../sources/us/novel-compilation';
import { oncologyNotificationsSource } from '../../sources/us/oncology-notifications';
import { pressReleasesSource } from '../../sources/us/press-releases';
import { purpleBookSource } from '../../sources/us/purple-book';
import { expireActionDates, listActionDateRecords } from './action-date-records';
import { inheritKeys } from './inherit-keys';
import { createAnnouncedRecord, createCellGeneRecord } from './provisional-records';
import { reassignSharedSupplements } from './shared-supplements';
import { readCompiledUse } from './stated-uses';

const ANNOUNCEMENT_SOURCES = [
  novelApprovalsSource,
  pressReleasesSource,
  oncologyNotificationsSource,
  drugBulletinsSource,
];

export function buildUsRecords({ snapshots, previousRelease, today }: BuildInput): UsRecord[] {
  const previousRecords = previousRelease?.medicines.flatMap((medicine) => medicine.us ?? []) ?? [];
  const applicationRecords = listApplicationRecords(snapshots, previousRecords);
  const records = reconcileUsRecords([
    ...applicationRecords,
    ...listAnnouncedRecords(snapshots, applicationRecords),
    ...listCellGeneRecords(snapshots),
    ...listActionDateRecords(snapshots, applicationRecords),
  ]);
  return inheritKeys(
    reassignSharedSupplements(records).map((record) => expireActionDates(record, today)),
    previousRecords,
  );
}

function groupByDigits<Row extends { applicationNumber: string }>(
  rows: Row[],
): Record<string, Row[]> {
  return groupBy(rows, (row) => getApplicationDigits(row.applicationNumber));
}

function listApplicationRecords(snapshots: SnapshotSet, previousRecords: UsRecord[]): UsRecord[] {
  const applications = groupByDigits(
    snapshots.getRows(drugsFdaSource).filter((application) => !isGenericApplication(application)),
  );
  const purpleBookRows = groupByDigits(listPurpleBookRows(snapshots));
  const compilationRows = groupByDigits(
    snapshots.getRows(novelCompilationSource).flatMap((row) => {
      const use = readCompiledUse(row);
      return row.applicationNumbers.map((applicationNumber) => ({
        ...row,
        applicationNumber,
        use,
      }));
    }),
  );
  const previouslyDatedBrands = groupByDigits(
    previousRecords.flatMap(({ name, events }) =>
      events.flatMap(({ kind, date, sourceId, applicationNumber }) =>
        kind === 'approved' && date && sourceId === 'drugs-fda' && applicationNumber
          ? { name, applicationNumber }
          : [],
      ),
    ),
  );
  const allDigits = uniq([applications, purpleBookRows, compilationRows].flatMap(Object.keys));
  return allDigits.flatMap((digits) =>
    createApplicationRecords({
      // Should an application be listed both as an NDA and as the BLA it became, the BLA is current.
      application: minBy(applications[digits], 'applicationNumber'),
      purpleBookRows: purpleBookRows[digits],
      compilationRow: minBy(compilationRows[digits], (row) => row.approvalDate + row.name),
      brandsAtApproval: previouslyDatedBrands[digits]?.map(({ name }) => name),
    }),
  );
}

/** An omitted presentation keeps its date, but the brand's listed ones decide the status. */
function listPurpleBookRows(snapshots: SnapshotSet): PurpleBookRow[] {
  const listedRows = snapshots.getListedRows(purpleBookSource);
  const omittedRows = difference(snapshots.getRows(purpleBookSource), listedRows);
  const updateStatus = (row: PurpleBookRow): PurpleBookRow => {
    const { applicationNumber, name } = row;
    return { ...row, status: (find(listedRows, { applicationNumber, name }) ?? row).status };
  };
  return [...listedRows, ...omittedRows.map(updateStatus)];
}

function listAnnouncedRecords(snapshots: SnapshotSet, applicationRecords: UsRecord[]): UsRecord[] {
  const { findByBrand } = createRecordIndex(applicationRecords);
  const hasOwnApproval = ({ name, date }: Announcement): boolean =>
    findByBrand(name).some(({ events }) => events.some((event) => event.date === date));
  return ANNOUNCEMENT_SOURCES.flatMap((source) =>
    snapshots
      .getRows(source)
      .filter((row) => !row.isCombinationPartner || hasOwnApproval(row))
      .map((row) => createAnnouncedRecord(row, source.id)),
  );
}

/** An unbranded row cannot be tied to one licence; cord blood is recognised by its proper name. */
function listCellGeneRecords(snapshots: SnapshotSet): UsRecord[] {
  return snapshots
    .getRows(cellGeneProductsSource)
    .flatMap(({ name, ...row }) => (name ? createCellGeneRecord({ ...row, name }) : []));
}
