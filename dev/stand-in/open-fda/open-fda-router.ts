import { Router } from 'express';
import orderBy from 'lodash/orderBy';
import { z } from 'zod';

import type { CalendarDate } from '@/models/calendar-date';
import { describeError } from '@/models/error-description';
import type { OpenFdaEndpoint } from '@/services/open-fda';

import { ENDPOINTS, getFieldPath, getFieldType } from './field-types';
import { getFieldValues } from './field-values';
import { parseSearch } from './search-parameter';

export interface OpenFdaData {
  dataDate: CalendarDate;
  /** In openFDA's wire format. */
  records: Partial<Record<OpenFdaEndpoint, object[]>>;
}

interface Reply {
  status: number;
  body: object;
}

const parametersSchema = z.strictObject({
  search: z.string().optional(),
  sort: z.string().optional(),
  limit: z.coerce.number().int().min(1).max(1_000).default(1),
  skip: z.coerce.number().int().min(0).max(25_000).default(0),
  api_key: z.string().optional(),
});

const sortKeySchema = z.tuple([z.string(), z.enum(['asc', 'desc'])]);

/** Serves `/<endpoint>.json`, and refuses what openFDA refuses or silently misreads. */
export function createOpenFdaRouter(getData: () => OpenFdaData): Router {
  const router = Router();
  for (const endpoint of ENDPOINTS) {
    router.get(`/${endpoint}.json`, (request, response) => {
      const { status, body } = createReply(endpoint, request.query, getData());
      response.status(status).json(body);
    });
  }
  return router;
}

function createReply(endpoint: OpenFdaEndpoint, parameters: unknown, data: OpenFdaData): Reply {
  try {
    return runQuery(endpoint, parametersSchema.parse(parameters), data);
  } catch (error) {
    return error instanceof SyntaxError
      ? createErrorReply(500, 'SERVER_ERROR', `[parse_exception] ${error.message}`)
      : createErrorReply(400, 'BAD_REQUEST', describeError(error));
  }
}

function runQuery(
  endpoint: OpenFdaEndpoint,
  { search, sort, limit, skip }: z.infer<typeof parametersSchema>,
  data: OpenFdaData,
): Reply {
  const records = data.records[endpoint] ?? [];
  const matches = search ? records.filter(parseSearch(endpoint, search)) : records;
  const sortedMatches = sort ? sortRecords(endpoint, matches, sort) : matches;
  const results = sortedMatches.slice(skip, skip + limit);
  if (results.length === 0) return createErrorReply(404, 'NOT_FOUND', 'No matches found!');

  const meta = { last_updated: data.dataDate, results: { skip, limit, total: matches.length } };
  return { status: 200, body: { meta, results } };
}

function sortRecords(endpoint: OpenFdaEndpoint, records: object[], sort: string): object[] {
  const sortKeys = sort.split(',').map((sortKey) => sortKeySchema.parse(sortKey.split(':')));
  if (sortKeys.some(([field]) => getFieldType(endpoint, field) === 'text')) {
    throw new Error(`Sorting allowed by non-analyzed fields only: ${sort}`);
  }
  const paths = sortKeys.map(([field]) => getFieldPath(field));
  return orderBy(
    records,
    paths.map((path) => (record: object) => getFieldValues(record, path)[0]),
    sortKeys.map(([, direction]) => direction),
  );
}

function createErrorReply(status: number, code: string, message: string): Reply {
  return { status, body: { error: { code, message } } };
}
