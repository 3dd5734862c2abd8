import { eq, inArray } from 'drizzle-orm';
import groupBy from 'lodash/groupBy';
import { z } from 'zod';

import { listConditions, type ConditionsOfUse } from '@/models/label/conditions-of-use';
import {
  dosingBlockSchema,
  indicationSchema,
  labelSummarySchema,
  type DosingBlock,
  type Label,
} from '@/models/label/label';
import { parsePublishedValue } from '@/models/published-value';

import type { Database } from '../database';
import { dosings, indications, labels, presentations } from './schema/labels';

export async function findLabel(database: Database, recordKey: string): Promise<Label | null> {
  const labelsByRecordKey = await listLabels(database, [recordKey]);
  return labelsByRecordKey.get(recordKey) ?? null;
}

export async function findDosing(database: Database, dosingId: number): Promise<DosingBlock[]> {
  const [row] = await database.select().from(dosings).where(eq(dosings.id, dosingId));
  return parsePublishedValue(z.array(dosingBlockSchema), row?.blocks ?? []);
}

/** A record that has no label is absent from the result. */
export async function listConditionsOfUse(
  database: Database,
  recordKeys: string[],
): Promise<Map<string, ConditionsOfUse>> {
  const labelsByRecordKey = await listLabels(database, recordKeys);
  return new Map(
    Array.from(labelsByRecordKey, ([recordKey, label]) => [
      recordKey,
      { ageLimit: label.ageLimit, conditions: listConditions(label) },
    ]),
  );
}

async function listLabels(database: Database, recordKeys: string[]): Promise<Map<string, Label>> {
  const labelRows = await database
    .select()
    .from(labels)
    .where(inArray(labels.recordKey, recordKeys));
  const presentationRows = await database
    .select()
    .from(presentations)
    .innerJoin(indications, eq(indications.id, presentations.indicationId))
    .where(inArray(presentations.recordKey, recordKeys))
    .orderBy(presentations.position);
  const rowsByRecordKey = groupBy(presentationRows, (row) => row.presentations.recordKey);

  return new Map(
    labelRows.map(({ recordKey, summary }) => [
      recordKey,
      {
        ...parsePublishedValue(labelSummarySchema, summary),
        presentations: (rowsByRecordKey[recordKey] ?? []).map((row) => ({
          form: row.presentations.form,
          indication: parsePublishedValue(indicationSchema, row.indications.indication),
          dosingId: row.presentations.dosingId,
          retrievedDate: row.presentations.retrievedDate,
          sourceUrl: row.presentations.sourceUrl,
        })),
      },
    ]),
  );
}
