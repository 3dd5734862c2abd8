import isEqual from 'lodash/isEqual';
import max from 'lodash/max';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import uniqWith from 'lodash/uniqWith';
import without from 'lodash/without';

import { getBrandKey } from '../brand';
import { addDays } from '../calendar-date';
import type { RecordEvent } from '../events/event';
import {
  getActionDateStatus,
  listOpenActionDates,
  listOutcomeEvents,
} from './action-date-resolution';
import { isUnbranded } from './product-name';
import { getRecordOrigin, RECORD_ORIGINS } from './record-origin';
import { listRecordKeys, type UsRecord, type UsStatus } from './us-record';

/** FDA's announcement of an approval and its date in a dataset are at most this far apart. */
export const ANNOUNCEMENT_TOLERANCE_DAYS = 7;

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

/** Marks each announcement that follows the first decision by over a week as a new use. */
function classifyAnnouncements(
  events: RecordEvent[],
  approvalDate: UsRecord['approvalDate'],
): RecordEvent[] {
  const firstDecisionDate = approvalDate ?? min(events.map((event) => event.date));
  return events.map((event) => {
    const isAnnouncement = event.kind === 'announced' || event.kind === 'newUseAnnounced';
    if (!isAnnouncement || !event.date || !firstDecisionDate) return event;
    const isNewUse = event.date > addDays(firstDecisionDate, ANNOUNCEMENT_TOLERANCE_DAYS);
    return { ...event, kind: isNewUse ? 'newUseAnnounced' : 'announced' };
  });
}

function getListDate(
  events: RecordEvent[],
  approvalDate: UsRecord['approvalDate'],
): Pick<UsRecord, 'statusDate' | 'isNewUse'> {
  const listDates = (kind: RecordEvent['kind']): RecordEvent['date'][] =>
    events.filter((event) => event.kind === kind).map((event) => event.date);
  const newUseDate = max(listDates('newUseAnnounced'));
  return {
    statusDate: newUseDate ?? approvalDate ?? min(listDates('announced')) ?? null,
    isNewUse: Boolean(newUseDate),
  };
}

/** Merges records of one medicine and derives the fields that depend on all of them. */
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
  const events = [
    ...classifyAnnouncements(fdaEvents, first.approvalDate),
    ...listOutcomeEvents(actionDates),
  ];

  const merged: UsRecord = {
    ...first,
    ...getListDate(events, first.approvalDate),
    aliasKeys: without(uniq(records.flatMap(listRecordKeys)), first.key).sort(),
    name,
    otherNames: listOtherNames(name, isCompanyReported ? records : fdaRecords),
    ingredient: ingredient || (records.find((record) => record.ingredient)?.ingredient ?? ''),
    company: [statusRecord, ...records].find((record) => record.company)?.company ?? null,
    useSummary: records.find((record) => record.useSummary)?.useSummary,
    applicationNumbers: uniq(records.flatMap((record) => record.applicationNumbers)),
    status: isCompanyReported ? getActionDateStatus(actionDates) : statusRecord.status,
    hasMarketingStatus: statusRecord.hasMarketingStatus,
    isNovel: records.some((record) => record.isNovel),
    isBiosimilar: records.some((record) => record.isBiosimilar),
    isCellGeneTherapy: records.some((record) => record.isCellGeneTherapy),
    isAccelerated: records.some((record) => record.isAccelerated) || undefined,
    acceleratedDate: max(records.map((record) => record.acceleratedDate)),
    actionDates,
    events: sortBy(
      uniqBy(events, (event) =>
        [event.kind, event.date, event.applicationNumber, event.detail, event.sourceUrl].join(),
      ),
      'date',
    ),
  };
  return { ...merged, openActionDates: listOpenActionDates(merged) };
}
