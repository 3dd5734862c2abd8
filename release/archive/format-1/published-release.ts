import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { computeSha256 } from '../../publish/release-directory';
import { openSqlJsConnection } from '../../publish/sql-js-driver';
import { format1ActionDateSchema, format1EuProductSchema } from './source-rows';

// A format 1 `--out`, frozen. Today's history schema parses the output of these schemas.

const DATA_FILE_NAME = /^release-[0-9a-f]{12}\.db/;

const manifestSchema = z.object({ formatVersion: z.int(), file: z.string(), sha256: z.string() });

const metadataSchema = z.object({
  version: z.string(),
  publishedAt: z.string(),
  formatVersion: z.literal(1),
  sources: z.array(
    z.object({
      id: z.string(),
      dataDate: z.iso.date().nullable(),
      readCount: z.int(),
      keptCount: z.int(),
      rejectedCount: z.int(),
      fetchError: z.string().nullable(),
    }),
  ),
  decisionWindow: z.record(z.string(), z.int()).nullable(),
});

const eventSchema = z.object({
  kind: z.string(),
  date: z.iso.date().nullable(),
  detail: z.string().nullable(),
  sourceId: z.string(),
  sourceUrl: z.string(),
  fromType: z.string().optional(),
  toType: z.string().optional(),
  earliestDate: z.iso.date().nullish(),
});

const recordFields = {
  key: z.string(),
  statusDate: z.iso.date().nullable(),
  sourceUrl: z.string(),
  events: z.array(eventSchema),
};

const euRecordSchema = format1EuProductSchema.extend({
  ...recordFields,
  estimatedDecisionDate: z.iso.date().nullable(),
  firstSeenInRegisterDate: z.iso.date().nullable(),
  authorisationType: z.string().nullable(),
  isConfirmedInRegister: z.boolean().nullable(),
  isDrugDevice: z.boolean().nullable(),
});

const usRecordSchema = z.object({
  ...recordFields,
  aliasKeys: z.array(z.string()),
  name: z.string(),
  otherNames: z.array(z.string()),
  ingredient: z.string(),
  company: z.string().nullable(),
  applicationNumbers: z.array(z.string()),
  announcedApplicationDigits: z.string().nullable(),
  status: z.string(),
  hasMarketingStatus: z.boolean(),
  approvalDate: z.iso.date().nullable(),
  isNewUse: z.boolean(),
  isNovel: z.boolean(),
  isBiosimilar: z.boolean(),
  isCellGeneTherapy: z.boolean(),
  actionDates: z.array(format1ActionDateSchema),
  openActionDates: z.array(format1ActionDateSchema),
});

const releaseSchema = z.object({
  metadata: metadataSchema,
  medicines: z.array(
    z.object({
      id: z.string(),
      aliases: z.array(z.string()),
      us: usRecordSchema.nullable(),
      eu: euRecordSchema.nullable(),
    }),
  ),
});

const MEDICINES_QUERY = `
  SELECT json_object(
    'id', id,
    'aliases', json((SELECT json_group_array(alias) FROM aliases WHERE medicine_id = id)),
    'us', json((SELECT record FROM us_records WHERE medicine_id = id)),
    'eu', json((SELECT record FROM eu_records WHERE medicine_id = id))
  )
  FROM medicines ORDER BY id`;

/** Null when `directory` holds no format 1 release. A damaged one throws, since it holds the ids. */
export async function readFormat1Release(
  directory: string,
): Promise<z.infer<typeof releaseSchema> | null> {
  const fileNames = existsSync(directory) ? await readdir(directory) : [];
  const manifest = await readManifest(directory).catch((error: unknown) => {
    if (fileNames.some((fileName) => DATA_FILE_NAME.test(fileName))) throw error;
    return null;
  });
  if (manifest?.formatVersion !== 1) return null;

  const bytes = await readFile(path.join(directory, manifest.file));
  if (computeSha256(bytes) !== manifest.sha256) {
    throw new Error(`${manifest.file} does not have the SHA-256 that manifest.json gives`);
  }
  const connection = await openSqlJsConnection(bytes);
  const queryJson = (sql: string): unknown[] =>
    connection.exec(sql).flatMap(({ values }) => values.map(([json]) => JSON.parse(String(json))));
  try {
    const [metadata] = queryJson('SELECT metadata FROM release_metadata');
    return releaseSchema.parse({ metadata, medicines: queryJson(MEDICINES_QUERY) });
  } finally {
    connection.close();
  }
}

async function readManifest(directory: string): Promise<z.infer<typeof manifestSchema>> {
  const json = await readFile(path.join(directory, 'manifest.json'), 'utf8');
  return manifestSchema.parse(JSON.parse(json));
}
