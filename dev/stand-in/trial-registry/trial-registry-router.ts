import { Router } from 'express';
import orderBy from 'lodash/orderBy';
import { z } from 'zod';

import type { CalendarDate } from '@/models/calendar-date';
import { describeError } from '@/models/error-description';
import { trialStatusSchema } from '@/models/live/trial';

import { parseStudyExpression } from './study-expression';
import { getStudyPath, getStudyValue, selectPaths } from './study-fields';

const MAX_PAGE_SIZE = 1_000;
const NCT_ID = /^NCT0*[1-9]\d{0,7}$/i;

export interface TrialRegistryData {
  dataDate: CalendarDate;
  /** In the registry's wire format. */
  studies: object[];
}

const listSchema = z.string().transform((text) => text.split(/[,|]/));

const parametersSchema = z.strictObject({
  'query.term': z.string().optional(),
  'filter.advanced': z.string().optional(),
  'filter.overallStatus': listSchema.pipe(z.array(trialStatusSchema)).optional(),
  'filter.ids': listSchema.pipe(z.array(z.string().regex(NCT_ID))).optional(),
  fields: listSchema.optional(),
  sort: z
    .string()
    .transform((text) => text.split(':'))
    .pipe(z.tuple([z.string().endsWith('Date'), z.enum(['asc', 'desc'])]))
    .optional(),
  pageSize: z.coerce.number().int().min(1).default(10),
  pageToken: z.coerce.number().int().min(1).optional(),
  countTotal: z.stringbool().default(false),
});
type StudyParameters = z.infer<typeof parametersSchema>;

/** Serves ClinicalTrials.gov's `/studies` and `/version`. Errors are plain text, as they are there. */
export function createTrialRegistryRouter(getData: () => TrialRegistryData): Router {
  const router = Router();
  router.get('/version', (_request, response) => {
    response.json({ apiVersion: '2.0.5', dataTimestamp: `${getData().dataDate}T09:00:00` });
  });
  router.get('/studies', (request, response) => {
    const { studies } = getData();
    try {
      response.json(createPage(studies, parametersSchema.parse(request.query)));
    } catch (error) {
      response.status(400).type('text').send(describeError(error));
    }
  });
  return router;
}

function createPage(studies: object[], parameters: StudyParameters): object {
  const { fields, sort, pageSize, pageToken: offset = 0, countTotal } = parameters;
  const matches = sortStudies(filterStudies(studies, parameters), sort);
  const nextOffset = offset + Math.min(pageSize, MAX_PAGE_SIZE);
  const page = matches.slice(offset, nextOffset);
  return {
    totalCount: countTotal && offset === 0 ? matches.length : undefined,
    studies: fields ? selectPaths(page, fields.map(getStudyPath)) : page,
    nextPageToken: nextOffset < matches.length ? String(nextOffset) : undefined,
  };
}

function filterStudies(studies: object[], parameters: StudyParameters): object[] {
  const { 'query.term': term = 'ALL', 'filter.advanced': advancedFilter = 'ALL' } = parameters;

  // The registry ignores every filter when the term holds nothing but ids.
  const termWords = term.toUpperCase().match(/[^\s,"]+/g);
  if (termWords?.every((word) => NCT_ID.test(word))) {
    return studies.filter((study) => hasAllowedValue(study, 'NCTId', termWords));
  }
  return studies
    .filter(parseStudyExpression(term))
    .filter(parseStudyExpression(advancedFilter))
    .filter((study) => hasAllowedValue(study, 'OverallStatus', parameters['filter.overallStatus']))
    .filter((study) => hasAllowedValue(study, 'NCTId', parameters['filter.ids']));
}

function hasAllowedValue(study: object, field: string, allowedValues?: string[]): boolean {
  return allowedValues?.includes(getStudyValue(study, field)) ?? true;
}

function sortStudies(studies: object[], sort: StudyParameters['sort']): object[] {
  if (!sort) return studies;
  const [field, direction] = sort;
  return orderBy(studies, (study) => getStudyValue(study, field), direction);
}
