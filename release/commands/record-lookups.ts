import { labelSummarySchema, type Label } from '@/models/label/label';
import { molecularProfileSchema } from '@/models/molecular/molecular-profile';
import { parsePublishedValue } from '@/models/published-value';
import type { Database } from '@/storage/database';
import { criticalProducts } from '@/storage/release/schema/critical';
import { labels } from '@/storage/release/schema/labels';
import { molecularProfiles } from '@/storage/release/schema/molecular';

/** What other tables hold about each record, by record key. */
export interface RecordLookups {
  targetNames: Map<string, string[]>;
  tableAgeLimits: Map<string, Label['tableAgeLimit']>;
  criticalKeys: Set<string>;
}

/** Reads each table once, because a query for each of thousands of medicines is slow. */
export async function loadRecordLookups(database: Database): Promise<RecordLookups> {
  const profileRows = await database.select().from(molecularProfiles);
  const labelRows = await database.select().from(labels);
  const criticalRows = await database.select().from(criticalProducts);
  return {
    targetNames: new Map(
      profileRows.map(({ recordKey, profile }) => [
        recordKey,
        parsePublishedValue(molecularProfileSchema, profile).targets.map(({ name }) => name),
      ]),
    ),
    tableAgeLimits: new Map(
      labelRows.map(({ recordKey, summary }) => [
        recordKey,
        parsePublishedValue(labelSummarySchema, summary).tableAgeLimit,
      ]),
    ),
    criticalKeys: new Set(criticalRows.map(({ euRecordKey }) => euRecordKey)),
  };
}
