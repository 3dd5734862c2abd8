import moment from 'moment';
import { z } from 'zod';

import type { ProviderRoutes } from './provider-stand-in';
import { buildSpl, SET_ID } from './spl-builders';

type Label = Parameters<typeof buildSpl>[0] & { publishedDate?: string };

const SERVICE_URL = 'https://dailymed.nlm.nih.gov/dailymed/services/v2';
const PAGE_SIZE = 100;
const DEFAULT_LABEL = {
  setId: SET_ID,
  versionNumber: 1,
  name: 'VELTRANA',
  labeler: 'Norvane, Inc.',
  applicationNumber: 'NDA900001',
  publishedDate: '2026-01-20',
};

/** DailyMed ignores an unknown parameter. This refuses it, so that a misspelt filter fails a test. */
const querySchema = z.strictObject({
  application_number: z.string().optional(),
  setid: z.guid().optional(),
  published_date: z.iso.date().optional(),
  published_date_comparison: z.literal('gte').optional(),
  pagesize: z.literal(String(PAGE_SIZE)).optional(),
  page: z.coerce.number().int().positive().default(1),
});

/** One page of `spls.json`. */
function buildListing(labels: Label[], page: number) {
  const pageCount = Math.ceil(labels.length / PAGE_SIZE);
  const data = labels.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE).map((overrides) => {
    const label = { ...DEFAULT_LABEL, ...overrides };
    return {
      spl_version: label.versionNumber,
      published_date: moment(label.publishedDate).format('MMM DD, YYYY'),
      title: `${label.name} (VELTRANIB) TABLET [${label.labeler.toUpperCase()}]`,
      setid: label.setId,
    };
  });
  return {
    data,
    metadata: { total_pages: pageCount, next_page: page < pageCount ? page + 1 : 'null' },
  };
}

/** The web service for the current `labels`, which are given newest first. */
export function buildDailyMedRoutes(labels: Label[]): ProviderRoutes {
  const currentLabels = labels.map((label) => ({ ...DEFAULT_LABEL, ...label }));
  return {
    ...Object.fromEntries(
      currentLabels.map((label) => [`${SERVICE_URL}/spls/${label.setId}.xml`, buildSpl(label)]),
    ),
    [`${SERVICE_URL}/spls.json`]: (request, response) => {
      const query = querySchema.safeParse(request.query).data;
      if (!query) return response.sendStatus(400);
      const matches = currentLabels.filter(({ applicationNumber, setId, publishedDate }) => {
        const date = query.published_date ?? publishedDate;
        return (
          applicationNumber === (query.application_number ?? applicationNumber) &&
          setId === (query.setid ?? setId) &&
          (query.published_date_comparison ? publishedDate >= date : publishedDate === date)
        );
      });
      return response.json(buildListing(matches, query.page));
    },
  };
}
