import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { getEuRecordKey } from '@/models/eu/ema-medicine';
import { readOpinionPage } from '@release/sources/eu/opinion-page';
import { opinionPagesSource, type OpinionPage } from '@release/sources/eu/opinion-pages';
import { readOpinionWording } from '@release/sources/eu/opinion-wording';
import {
  postAuthorisationSource,
  readPostAuthorisation,
} from '@release/sources/eu/post-authorisation';
import type { SnapshotSet } from '@release/sources/snapshot-set';

import { createSnapshot } from '../create-snapshot';

const REPORT_PATH =
  'events/eu/post-authorisation/2026-10-04/medicines-output-post_authorisation_json-report_en.trimmed.json';
const PAGE_FILE_NAME = /^variation-(.+)\.html$/;
const PAGE_URL_PREFIX = 'https://www.ema.europa.eu/en/medicines/human/variation/';

// The captures state no date of their own.
const PAGES_DATE = '2026-08-25';
const CONVERTED_PAGES_DATE = '2027-01-02';

const SEGMENT_KINDS = { kept: 'unchanged', added: 'added', removed: 'removed' } as const;

const convertedPageSchema = z.object({
  ema_product_number: z.string(),
  opinion_date: z.iso.date(),
  url: z.string(),
  change: z.string(),
  paragraphs: z.array(z.array(z.tuple([z.enum(['kept', 'added', 'removed']), z.string()]))),
});

export async function loadVariationCaptures(
  snapshots: SnapshotSet,
  capturesDirectory: string,
): Promise<void> {
  const report = await readFile(path.join(capturesDirectory, REPORT_PATH));
  snapshots.setSnapshot(postAuthorisationSource, readPostAuthorisation(report));

  const directory = path.join(capturesDirectory, 'events/eu/chmp-pages');
  const pages = [
    ...(await readPages(directory)),
    ...(await convertPages(path.join(directory, 'variation-wording_2026.converted.jsonl'))),
  ];
  snapshots.setSnapshot(opinionPagesSource, createSnapshot(pages, CONVERTED_PAGES_DATE));
}

async function readPages(directory: string): Promise<OpinionPage[]> {
  const pages: OpinionPage[] = [];
  for (const fileName of await readdir(directory)) {
    const slug = PAGE_FILE_NAME.exec(fileName)?.[1];
    if (!slug) continue;
    const html = await readFile(path.join(directory, fileName), 'utf8');
    pages.push({ ...readOpinionPage(html), url: PAGE_URL_PREFIX + slug, readDate: PAGES_DATE });
  }
  return pages;
}

/** The file holds only positive opinions, each from its lead-in sentence on. */
async function convertPages(file: string): Promise<OpinionPage[]> {
  const lines = (await readFile(file, 'utf8')).trim().split('\n');
  return lines.map((line) => {
    const page = convertedPageSchema.parse(JSON.parse(line));
    return {
      recordKey: getEuRecordKey(page.ema_product_number),
      date: page.opinion_date,
      outcome: 'positive',
      url: page.url,
      readDate: CONVERTED_PAGES_DATE,
      ...readOpinionWording([
        [{ kind: 'unchanged', text: `The CHMP adopted ${page.change} as follows:` }],
        ...page.paragraphs.map((segments) =>
          segments.map(([kind, text]) => ({ kind: SEGMENT_KINDS[kind], text })),
        ),
      ]),
    };
  });
}
