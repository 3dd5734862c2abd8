import intersection from 'lodash/intersection';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import upperFirst from 'lodash/upperFirst';
import without from 'lodash/without';

import type { CalendarDate } from '@/models/calendar-date';
import { getCompanyKey } from '@/models/company';
import { groupLinkedItems } from '@/models/linked-groups';
import type { ActionDate } from '@/models/us/action-date';
import { isActionDateExpired } from '@/models/us/action-date-resolution';
import { mergeUsRecords } from '@/models/us/merge-records';
import { completeHistory } from '@/models/us/record-history';
import { createRecordIndex } from '@/models/us/record-index';
import { createActionDateKey } from '@/models/us/record-key';
import { listActionDateNames } from '@/models/us/record-matching';
import { createUsRecord, type UsRecord } from '@/models/us/us-record';

import { secFilingsSource } from '../../sources/sec/sec-filings';
import type { SnapshotSet } from '../../sources/snapshot-set';
import { actionDatesSource } from '../../sources/us/action-dates';
import type { ReviewEntry } from './review-entry';
import { listReviewEntries } from './review-overrides';
import { getNameKey } from './review-reports';

/** One provisional record for each medicine that has a company-reported review. */
export function listActionDateRecords(
  snapshots: SnapshotSet,
  applicationRecords: UsRecord[],
): UsRecord[] {
  const entries = listReviewEntries(
    snapshots.getRows(secFilingsSource),
    snapshots.getRows(actionDatesSource),
    createRecordIndex(applicationRecords),
  );
  // Sorted, so that the result does not depend on the order of the rows.
  const candidates = sortBy(entries, (entry) => JSON.stringify(entry)).map((entry) => ({
    record: createEntryRecord(entry),
    identifiers: combineCompaniesAndNames(
      entry,
      (company, name) => `${getCompanyKey(company)}|${getNameKey(name)}`,
    ),
  }));
  return groupLinkedItems(
    candidates,
    (first, second) => intersection(first.identifiers, second.identifiers).length > 0,
  ).map((group) => mergeUsRecords(group.map(({ record }) => record)));
}

export function createActionDateRecord(actionDate: ActionDate): UsRecord {
  return createUsRecord({
    key: createActionDateKey(actionDate.company, actionDate.product),
    // A code such as "mRNA-204" keeps its case.
    name: /^.[A-Z]/.test(actionDate.product) ? actionDate.product : upperFirst(actionDate.product),
    otherNames: actionDate.otherNames,
    ingredient: '',
    company: actionDate.company,
    status: 'pending',
    actionDates: [actionDate],
    sourceUrl: actionDate.sourceUrl,
  });
}

/** Gives an unknown outcome to each action date that has stayed open for too long. */
export function expireActionDates(record: UsRecord, today: CalendarDate): UsRecord {
  const expiredDates = record.openActionDates.filter((actionDate) =>
    isActionDateExpired(actionDate, today),
  );
  if (expiredDates.length === 0) return record;
  const actionDates = record.actionDates.map((actionDate): ActionDate =>
    expiredDates.includes(actionDate) ? { ...actionDate, outcome: 'unknown' } : actionDate,
  );
  return completeHistory(mergeUsRecords([{ ...record, actionDates }]));
}

/** A filing's record has every key that fewer filings would have given it, so that stars follow. */
function createEntryRecord(entry: ReviewEntry): UsRecord {
  const record = createActionDateRecord(entry.actionDate);
  const keys = entry.filers.length > 0 ? combineCompaniesAndNames(entry, createActionDateKey) : [];
  return {
    ...record,
    aliasKeys: without(keys, record.key),
    company: entry.applicant,
    events: entry.events,
  };
}

function combineCompaniesAndNames(
  { actionDate, applicant, filers }: ReviewEntry,
  combine: (company: string, name: string) => string,
): string[] {
  // Two approved brands of one company can share their ingredient.
  const names =
    actionDate.kind === 'newUse' ? [actionDate.product] : listActionDateNames(actionDate);
  const companies = uniq([applicant ?? actionDate.company, ...filers]);
  return companies.flatMap((company) => names.map((name) => combine(company, name)));
}
