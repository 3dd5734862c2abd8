import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import max from 'lodash/max';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import uniqWith from 'lodash/uniqWith';
import without from 'lodash/without';

import { getBrandKey } from '../brand';
import { getActionDateStatus, listOutcomeEvents } from './action-date-resolution';
import { isUnbranded } from './product-name';
import { getRecordOrigin, RECORD_ORIGINS } from './record-origin';
import { listRecordKeys, type UsRecord, type UsStatus } from './us-record';

/** Among records of one origin. A brand is marketed while any of its applications is. */
const STATUS_PRECEDENCE: UsStatus[] = ['announced', 'approved', 'discontinued', 'revoked'];

/** Puts first the record that gives the merged record its key and approval date. */
function sortByPrecedence(records: UsRecord[]): UsRecord[] {
  const sorted = sortBy(records, [
    (record) => RECORD_ORIGINS.indexOf(getRecordOrigin(record)),
    'approvalDate',
    (record) => !record.isNovel,
    'key',
  ]);
  const earliestDated = sorted.find((record) => record.approvalDate !== null);
  if (!earliestDated) return sorted;
  // An undated application with a lower number is older, so the first approval date is unknown.
  const olderUndated = sorted.filter(
    (record) =>
      getRecordOrigin(record) === 'application' &&
      record.approvalDate === null &&
      record.key < earliestDated.key,
  );
  return uniq([...olderUndated, ...sorted]);
}

function findStatusRecord(first: UsRecord, records: UsRecord[]): UsRecord {
  const peers = records.filter((record) => getRecordOrigin(record) === getRecordOrigin(first));
  const [statusRecord = first] = sortBy(peers, [
    (record) => STATUS_PRECEDENCE.indexOf(record.status),
    (record) => !record.hasMarketingStatus,
  ]);
  return statusRecord;
}

/** Drugs@FDA lists some new medicines under their ingredient; the announcement has the brand. */
function findNameRecord(first: UsRecord, fdaRecords: UsRecord[]): UsRecord {
  return fdaRecords.find((record) => !isUnbranded(record)) ?? first;
}

function listOtherNames(name: string, records: UsRecord[]): string[] {
  const names = records.flatMap((record) => [record.name, ...record.otherNames]).sort();
  return uniqBy([name, ...names], getBrandKey).slice(1);
}

/** Interchangeability is decided for each presentation. */
export function mergeInterchangeability(
  values: UsRecord['interchangeability'][],
): UsRecord['interchangeability'] {
  const knownValues = uniq(compact(values));
  return knownValues.length > 1 ? 'some' : knownValues[0];
}

function mergeLists(lists: (string[] | undefined)[]): string[] | undefined {
  const items = uniq(compact(lists.flat()));
  return items.length > 0 ? items : undefined;
}

/** Merges records of one medicine. `completeHistory` derives what depends on their events. */
export function mergeUsRecords(unsortedRecords: UsRecord[]): UsRecord {
  const records = sortByPrecedence(unsortedRecords);
  const [first] = records;
  if (!first) throw new Error('mergeUsRecords needs at least one record');
  const fdaRecords = records.filter((record) => getRecordOrigin(record) !== 'actionDate');
  const isCompanyReported = fdaRecords.length === 0;
  const { name, ingredient } = findNameRecord(first, fdaRecords);
  const statusRecord = findStatusRecord(first, records);

  const actionDates = sortBy(
    uniqWith(
      records.flatMap((record) => record.actionDates),
      isEqual,
    ),
    'date',
  );
  const fdaEvents = records
    .flatMap((record) => record.events)
    .filter((event) => event.sourceId !== 'action-dates');
  const events = [...fdaEvents, ...listOutcomeEvents(actionDates)];

  return {
    ...first,
    aliasKeys: without(uniq(records.flatMap(listRecordKeys)), first.key).sort(),
    name,
    otherNames: listOtherNames(name, isCompanyReported ? records : fdaRecords),
    ingredient: ingredient || (records.find((record) => record.ingredient)?.ingredient ?? ''),
    company: [statusRecord, ...records].find((record) => record.company)?.company ?? null,
    useSummary: records.find((record) => record.useSummary)?.useSummary,
    applicationNumbers: uniq(records.flatMap((record) => record.applicationNumbers)),
    revokedApplicationNumbers: mergeLists(
      records.map((record) => record.revokedApplicationNumbers),
    ),
    status: isCompanyReported ? getActionDateStatus(actionDates) : statusRecord.status,
    hasMarketingStatus: statusRecord.hasMarketingStatus,
    isNovel: records.some((record) => record.isNovel),
    novelDate: min(records.map((record) => record.novelDate)),
    isBiosimilar: records.some((record) => record.isBiosimilar),
    referenceProducts: mergeLists(records.map((record) => record.referenceProducts)),
    interchangeability: mergeInterchangeability(records.map((record) => record.interchangeability)),
    isCellGeneTherapy: records.some((record) => record.isCellGeneTherapy),
    isAccelerated: records.some((record) => record.isAccelerated) || undefined,
    acceleratedDate: max(records.map((record) => record.acceleratedDate)),
    actionDates,
    sourceUrl: (first.status === 'revoked' ? statusRecord : first).sourceUrl,
    events: sortBy(
      uniqBy(events, (event) =>
        [event.kind, event.date, event.applicationNumber, event.detail, event.sourceUrl].join(),
      ),
      'date',
    ),
  };
}
