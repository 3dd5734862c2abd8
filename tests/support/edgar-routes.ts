import type { RequestHandler } from 'express';
import { z } from 'zod';

import type { ProviderRoutes } from './provider-stand-in';

export const EDGAR_SEARCH_URL = 'https://efts.sec.gov/LATEST/search-index';
const PAGE_SIZE = 100;

const searchParametersSchema = z.strictObject({
  q: z.string().regex(/^"[^"]+"$/),
  forms: z.string().regex(/^\d+-[KQ](?:,\d+-[KQ])*$/),
  dateRange: z.literal('custom'),
  startdt: z.iso.date(),
  enddt: z.iso.date(),
  from: z.coerce.number().int().min(0).max(9_900),
});

export function buildEdgarDocument({
  serialNumber = 1,
  filedDate = '2026-07-01',
  form = '8-K',
  html = '<p>The FDA accepted our sNDA for Veltrana<sup>&#174;</sup> and set a PDUFA date of March&nbsp;18, 2027.</p>',
} = {}) {
  const hit = {
    _id: `0000900001-26-${String(serialNumber).padStart(6, '0')}:ex99-1.htm`,
    _source: {
      ciks: ['0000900001'],
      display_names: ['NORVANE INC /DE/  (NVN, NVNW)  (CIK 0000900001)'],
      root_forms: [form],
      form,
      file_date: filedDate,
    },
  };
  return { hit, html };
}

export function getDocumentUrl({ _id, _source }) {
  const [accessionNumber, fileName] = _id.split(':');
  return `https://www.sec.gov/Archives/edgar/data/${Number(_source.ciks[0])}/${accessionNumber.replaceAll('-', '')}/${fileName}`;
}

/** SEC refuses a client whose User-Agent has no contact address. */
function requireContact(handler: RequestHandler): RequestHandler {
  return (request, response, next) =>
    request.get('User-Agent')?.includes('@')
      ? handler(request, response, next)
      : response.status(403).send('Your Request Originates from an Undeclared Automated Tool');
}

/** EDGAR's full-text search over `documents`, and the documents themselves. */
export function buildEdgarRoutes(
  documents: ReturnType<typeof buildEdgarDocument>[],
): ProviderRoutes {
  const search: RequestHandler = (request, response) => {
    const { data: parameters } = searchParametersSchema.safeParse({ ...request.query });
    if (!parameters) return response.sendStatus(400);
    const { q, forms, startdt, enddt, from } = parameters;
    const hits = documents
      .filter(({ html }) => html.toLowerCase().includes(q.slice(1, -1).toLowerCase()))
      .map(({ hit }) => hit)
      .filter(({ _source }) => _source.root_forms.some((form) => forms.split(',').includes(form)))
      .filter(({ _source }) => _source.file_date >= startdt && _source.file_date <= enddt);
    return response.json({
      timed_out: false,
      _shards: { total: 50, successful: 50, skipped: 0, failed: 0 },
      hits: {
        total: { value: hits.length, relation: 'eq' },
        hits: hits.slice(from, from + PAGE_SIZE),
      },
    });
  };
  return Object.fromEntries([
    [EDGAR_SEARCH_URL, requireContact(search)],
    ...documents.map(({ hit, html }) => [
      getDocumentUrl(hit),
      requireContact((_request, response) => response.send(html)),
    ]),
  ]);
}
