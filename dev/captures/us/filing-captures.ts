import { z } from 'zod';

import type { Filing } from '@release/sources/sec/filing';
import { parseFilerName } from '@release/sources/sec/filing-search';
import type { Snapshot } from '@release/sources/snapshot';

import { createFiling } from '../../create-filing';
import { createSnapshot } from '../../create-snapshot';

// The captures are excerpts. These dates span what a first run on the newest one's day would read.
const FIRST_FILED_DATE = '2025-11-10';
const LAST_FILED_DATE = '2026-11-10';

const passageSchema = z.object({
  cik: z.int(),
  company: z.string(),
  form: z.string(),
  filed: z.string(),
  snippet: z.string(),
});

const sentenceSchema = z.object({
  cik: z.coerce.number(),
  company: z.string(),
  formType: z.string(),
  filedAt: z.string(),
  secUrl: z.string(),
  evidenceQuote: z.string(),
});

export function convertFilings(passageLines: string, sentenceLines: string): Snapshot<Filing> {
  const passages = parseJsonLines(passageLines, passageSchema).map(
    ({ cik, company, form, filed, snippet }) => ({
      // A passage has no link of its own, so it gets the filer's list of that form.
      url: `https://www.sec.gov/cgi-bin/browse-edgar?action=getcompany&CIK=${cik}&type=${form}`,
      cik,
      company: parseFilerName(company),
      form,
      filedDate: filed,
      text: snippet,
    }),
  );
  const sentences = parseJsonLines(sentenceLines, sentenceSchema).map((sentence) => ({
    url: sentence.secUrl,
    cik: sentence.cik,
    company: parseFilerName(sentence.company),
    form: sentence.formType,
    filedDate: sentence.filedAt,
    text: sentence.evidenceQuote,
  }));
  const filings = [...passages, ...sentences]
    .filter(({ filedDate }) => filedDate >= FIRST_FILED_DATE)
    .map(({ text, ...details }) => createFiling(details, text));
  return createSnapshot(filings, LAST_FILED_DATE);
}

function parseJsonLines<Row>(text: string, schema: z.ZodType<Row>): Row[] {
  return text
    .trim()
    .split('\n')
    .map((line) => schema.parse(JSON.parse(line)));
}
