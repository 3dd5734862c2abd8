import keyBy from 'lodash/keyBy';
import orderBy from 'lodash/orderBy';
import { z } from 'zod';

import { calendarDateSchema, parseCalendarDate, type CalendarDate } from '@/models/calendar-date';
import type { EmaMedicine } from '@/models/eu/ema-medicine';
import {
  readRegisterArray,
  REGISTER_URL,
  registerEntrySchema,
  type RegisterEntry,
} from '@/models/eu/register-list';
import { matchRegisterEntries } from '@/models/eu/register-matching';

import { readIndexRows, type LabelDocument, type LabelIndex } from './label-index';

export const REGISTER_PRODUCTS_URL = `${REGISTER_URL}/ods/ods_products.json`;

/** The directory is the decision's date and the procedure's id. The PDF itself is undated. */
const ANNEX_PATH = /\/(\d{8})(\d+)\/anx_\2_[a-z]{2}\.pdf$/;

type Annex = Pick<LabelDocument, 'sourceUrl' | 'updatedAt'>;

interface RegisterProduct extends RegisterEntry {
  emaUrl: string | null;
  annex: Annex;
}

const productSchema = z.object({
  EUNumber: registerEntrySchema.shape.euNumber,
  Name: z.array(z.object({ Text: z.string() })),
  EMALink: z.string().nullable(),
  CurrentAnnexLink: z.array(z.object({ URI: z.string(), LanguageCode: z.string() })),
});

const procedureSchema = z.object({
  id: z.string().regex(/^\d+$/),
  decision: z.object({ date: calendarDateSchema.nullable() }),
  files_anx: z.array(z.object({ code: z.string() })).nullish(),
});

/** The current annex of each of `medicines` that is active in the Register. */
export function readAnnexIndex(bytes: Uint8Array, medicines: EmaMedicine[]): LabelIndex {
  const { rows, rejections } = readIndexRows(
    bytes,
    "The Union Register's product file",
    parseProduct,
    'URI',
  );
  const matches = matchRegisterEntries(medicines, rows);
  const matchedEntries = new Set(matches.values());
  const productsByNumber = keyBy(rows, 'euNumber');
  // EMA gives a page's address to a later namesake, so the link only joins what names did not.
  const unmatchedProducts = keyBy(
    rows.filter((product) => !matchedEntries.has(product)),
    ({ emaUrl }) => emaUrl?.toLowerCase() ?? '',
  );
  const documents = medicines.flatMap(({ productNumber, status, url }): LabelDocument[] => {
    const linkedProduct =
      status === 'authorised' ? unmatchedProducts[url.toLowerCase()] : undefined;
    const product = productsByNumber[matches.get(productNumber)?.euNumber ?? ''] ?? linkedProduct;
    if (!product) return [];
    return [
      { source: 'unionRegister', productNumber, euNumber: product.euNumber, ...product.annex },
    ];
  });
  return { documents, rejections };
}

/** The English annexes that a product's page lists, newest first. */
export function readPageAnnexes(html: string): Annex[] {
  const annexes = z
    .array(procedureSchema)
    .parse(readRegisterArray(html, 'dataSet_proc'))
    .flatMap(({ id, decision, files_anx: files }) =>
      decision.date && files?.some(({ code }) => code === 'en')
        ? buildAnnex(id, decision.date)
        : [],
    );
  return orderBy(annexes, 'sourceUrl', 'desc');
}

function parseProduct(entry: Record<string, unknown>): RegisterProduct | null {
  const { Type: type, Category: category, Status: status } = entry;
  if (type !== 'Human' || category !== 'Centrally authorised' || status !== 'Active') return null;
  const product = productSchema.parse(entry);
  const links = product.CurrentAnnexLink;
  // An annex without an English file answers 404, which leads to the annex before it.
  const link = links.find(({ LanguageCode }) => LanguageCode === 'EN') ?? links[0];
  if (!link) return null;
  const [, day = '', procedureId] = ANNEX_PATH.exec(link.URI) ?? [];
  const date = parseCalendarDate(day, 'YYYYMMDD');
  if (!date || !procedureId) throw new Error(`${link.URI} is not the address of an annex`);
  return {
    euNumber: product.EUNumber,
    name: product.Name[0]?.Text ?? '',
    emaUrl: product.EMALink,
    annex: buildAnnex(procedureId, date),
  };
}

function buildAnnex(procedureId: string, date: CalendarDate): Annex {
  const [year, month, day] = date.split('-');
  const directory = `${year}/${year}${month}${day}${procedureId}`;
  return { sourceUrl: `${REGISTER_URL}/${directory}/anx_${procedureId}_en.pdf`, updatedAt: date };
}
