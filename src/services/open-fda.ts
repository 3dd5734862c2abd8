import { z } from 'zod';

import { calendarDateSchema, type CalendarDate } from '@/models/calendar-date';

import type { HttpClient } from './http-client';
import { createInvalidBodyError, RequestError } from './request-error';

const NOT_FOUND_STATUS = 404;
const NO_MATCH_BODY = /"code"\s*:\s*"NOT_FOUND"/;

export const OPEN_FDA_URL = 'https://api.fda.gov';

export type OpenFdaEndpoint =
  'device/pma' | 'device/510k' | 'device/enforcement' | 'drug/drugsfda' | 'drug/label';

interface OpenFdaQuery {
  /** openFDA's query syntax, written with spaces and not URL-encoded. */
  search?: string;
  sort?: string;
  limit: number;
  skip?: number;
}

interface OpenFdaPage {
  results: unknown[];
  totalCount: number;
  /** Null when nothing matched: that reply carries no date. */
  dataDate: CalendarDate | null;
}

const replySchema = z.object({
  meta: z.object({
    last_updated: calendarDateSchema.nullable().catch(null),
    results: z.object({ total: z.number() }),
  }),
  results: z.array(z.unknown()),
});

export async function queryOpenFda(
  httpClient: Pick<HttpClient, 'getJson'>,
  baseUrl: string,
  endpoint: OpenFdaEndpoint,
  { search, sort, limit, skip }: OpenFdaQuery,
): Promise<OpenFdaPage> {
  const parameters = new URLSearchParams({ limit: String(limit) });
  if (search) parameters.set('search', search);
  if (sort) parameters.set('sort', sort);
  if (skip) parameters.set('skip', String(skip));

  try {
    return parseReply(await httpClient.getJson(`${baseUrl}/${endpoint}.json?${parameters}`));
  } catch (error) {
    if (isNoMatchError(error)) return { results: [], totalCount: 0, dataDate: null };
    throw error;
  }
}

function parseReply(body: unknown): OpenFdaPage {
  const reply = replySchema.safeParse(body);
  if (!reply.success) {
    throw createInvalidBodyError('openFDA');
  }
  const { meta, results } = reply.data;
  return { results, totalCount: meta.results.total, dataDate: meta.last_updated };
}

/** openFDA reports zero matches as a 404. A 404 with any other body means a wrong URL. */
function isNoMatchError(error: unknown): boolean {
  return (
    error instanceof RequestError &&
    error.response?.status === NOT_FOUND_STATUS &&
    NO_MATCH_BODY.test(error.response.body)
  );
}
