import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import { z } from 'zod';

import { addDays, type CalendarDate } from '@/models/calendar-date';
import { getSourceReport, type ReleaseMetadata } from '@/models/release';
import { confirmApprovals, listCandidateTerms } from '@/models/us/confirm-approvals';
import { createApplicationRecords } from '@/models/us/application-records';
import {
  drugsFdaApplicationSchema,
  isGenericApplication,
  parseDrugsFdaApplication,
  type DrugsFdaApplication,
} from '@/models/us/drugs-fda-application';
import { listLinkedMedicines, saveMedicines } from '@/storage/release/medicine-repository';
import { listMergeCandidateIds, listStoredKeys } from '@/storage/release/us-approval-repository';

import type { HttpClient } from '../http-client';
import { queryOpenFda } from '../open-fda';
import { createInvalidBodyError } from '../request-error';
import type { Confirmation } from './confirmation';

/** An approval can reach Drugs@FDA some weeks after its date. */
const PUBLICATION_MARGIN_DAYS = 30;
const MAX_WINDOW_DAYS = 365;
const PAGE_SIZE = 100;
/** A year has about 150 original approvals. */
const MAX_RESULT_COUNT = 500;
// The open ends of date ranges.
const MIN_DATE = '1900-01-01';
const MAX_DATE = '2999-12-31';

const payloadSchema = z.array(drugsFdaApplicationSchema);

export function createUsApprovalsConfirmation(
  httpClient: HttpClient,
  openFdaUrl: string,
): Confirmation {
  return {
    sourceId: 'drugs-fda',

    async fetchPayload(metadata, today) {
      const startDate = getWindowStartDate(metadata, today);
      const results = await fetchResults(httpClient, openFdaUrl, buildSearch(startDate));
      // openFDA matches each condition against any submission, so test the original's own date.
      return parseResults(results).filter(
        (application) =>
          !isGenericApplication(application) &&
          application.approvalDate !== null &&
          application.approvalDate >= startDate,
      );
    },

    async applyPayload(database, payload) {
      const records = payloadSchema
        .parse(payload)
        .flatMap((application) => createApplicationRecords({ application }));
      const storedKeys = await listStoredKeys(
        database,
        records.map((record) => record.key),
      );
      const newRecords = records.filter((record) => !storedKeys.includes(record.key));
      if (newRecords.length === 0) return;

      const candidateIds = await listMergeCandidateIds(database, listCandidateTerms(newRecords));
      const candidates = await listLinkedMedicines(database, candidateIds);
      await saveMedicines(database, confirmApprovals(candidates, newRecords));
    },
  };
}

function getWindowStartDate(metadata: ReleaseMetadata, today: CalendarDate): CalendarDate {
  const earliestDate = addDays(today, -MAX_WINDOW_DAYS);
  const { dataDate } = getSourceReport(metadata, 'drugs-fda');
  if (!dataDate) return earliestDate;
  const startDate = addDays(dataDate, -PUBLICATION_MARGIN_DAYS);
  return startDate > earliestDate ? startDate : earliestDate;
}

/**
 * Without the last condition, every old medicine with a new supplement matches too, each with its
 * whole history: megabytes a month.
 */
function buildSearch(startDate: CalendarDate): string {
  const formatRange = (firstDate: CalendarDate, lastDate: CalendarDate): string =>
    `submissions.submission_status_date:[${firstDate.replaceAll('-', '')} TO ${lastDate.replaceAll('-', '')}]`;
  return [
    '(application_number:NDA* OR application_number:BLA*)',
    'submissions.submission_type:ORIG',
    'submissions.submission_status:AP',
    formatRange(startDate, MAX_DATE),
    `NOT ${formatRange(MIN_DATE, addDays(startDate, -1))}`,
  ].join(' AND ');
}

async function fetchResults(
  httpClient: HttpClient,
  openFdaUrl: string,
  search: string,
): Promise<unknown[]> {
  const results: unknown[] = [];
  for (let skip = 0; skip < MAX_RESULT_COUNT; skip += PAGE_SIZE) {
    const query = { search, sort: 'application_number:desc', limit: PAGE_SIZE, skip };
    const page = await queryOpenFda(httpClient, openFdaUrl, 'drug/drugsfda', query);
    results.push(...page.results);
    if (skip + PAGE_SIZE >= page.totalCount) break;
  }
  return results;
}

/** One malformed result is skipped; a reply with nothing else is an unknown format. */
function parseResults(results: unknown[]): DrugsFdaApplication[] {
  const outcomes = results.map((result) => attempt(parseDrugsFdaApplication, result));
  if (outcomes.length > 0 && outcomes.every(isError)) {
    throw createInvalidBodyError('openFDA');
  }
  return outcomes.flatMap((outcome) => (outcome === null || isError(outcome) ? [] : outcome));
}
