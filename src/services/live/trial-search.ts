import { z } from 'zod';

import { calendarDateSchema, type CalendarDate } from '@/models/calendar-date';
import { LIVE_PAGE_SIZE, type LivePage } from '@/models/live/live-page';
import type { LiveQuery } from '@/models/live/live-query';
import { getListForNumber } from '@/models/live/search-term';
import { splitQueryWords } from '@/models/live/search-words';

import type { HttpClient } from '../http-client';
import { createInvalidBodyError } from '../request-error';
import { TRIAL_FIELDS, trialWireSchema } from './trial-records';
import { parseRecords } from './wire-format';

const PROVIDER_NAME = 'ClinicalTrials.gov';

interface TrialRequest extends LiveQuery {
  cursor: string | null;
}

const studiesReplySchema = z.object({
  studies: z.array(z.unknown()),
  nextPageToken: z.string().optional(),
  totalCount: z.number().optional(),
});

const versionReplySchema = z.object({ dataTimestamp: z.string() });

export async function searchTrials(
  httpClient: Pick<HttpClient, 'getJson'>,
  baseUrl: string,
  request: TrialRequest,
): Promise<LivePage> {
  const [body, dataDate] = await Promise.all([
    httpClient.getJson(`${baseUrl}/studies?${buildParameters(request)}`),
    request.cursor === null ? fetchDataDate(httpClient, baseUrl) : null,
  ]);
  const reply = studiesReplySchema.safeParse(body);
  if (!reply.success) {
    throw createInvalidBodyError(PROVIDER_NAME);
  }
  return {
    records: parseRecords(reply.data.studies, trialWireSchema, PROVIDER_NAME),
    nextCursor: reply.data.nextPageToken ?? null,
    isAtPagingLimit: false,
    totalCount: reply.data.totalCount ?? null,
    dataDate,
  };
}

function buildParameters({ term, status, cursor }: TrialRequest): URLSearchParams {
  const parameters = new URLSearchParams({
    ...buildTermParameter(splitQueryWords(term)),
    'filter.advanced': 'AREA[Phase](PHASE3 OR PHASE4)',
    fields: TRIAL_FIELDS.join(','),
    sort: 'LastUpdatePostDate:desc',
    pageSize: String(LIVE_PAGE_SIZE),
    countTotal: 'true',
  });
  if (status) parameters.set('filter.overallStatus', status);
  if (cursor) parameters.set('pageToken', cursor);
  return parameters;
}

function buildTermParameter(words: string[]): Record<string, string> {
  if (words.length === 0) return {};
  // A `query.term` of ids alone makes the registry ignore the phase and status filters.
  if (words.every((word) => getListForNumber(word) === 'trials')) {
    return { 'filter.ids': words.join(',').toUpperCase() };
  }
  return { 'query.term': words.map((word) => `"${word}"`).join(' AND ') };
}

/** Null when the request fails: the studies are worth showing without their date. */
async function fetchDataDate(
  httpClient: Pick<HttpClient, 'getJson'>,
  baseUrl: string,
): Promise<CalendarDate | null> {
  try {
    const reply = versionReplySchema.parse(await httpClient.getJson(`${baseUrl}/version`));
    const [date] = reply.dataTimestamp.split('T');
    return calendarDateSchema.parse(date);
  } catch {
    return null;
  }
}
