import { eq } from 'drizzle-orm';
import orderBy from 'lodash/orderBy';
import { z } from 'zod';

import { calendarDateSchema, type CalendarDate } from '@/models/calendar-date';
import { dosingBlockSchema, type DosingBlock } from '@/models/label/dosing';
import { indicationSchema, labelSummarySchema, type Label } from '@/models/label/label';
import { labelChangeSchema, type LabelChange } from '@/models/label/label-change';
import { labelProvenanceSchema } from '@/models/label/label-source';
import { parsePublishedValue } from '@/models/published-value';
import { getSourceReport } from '@/models/release';

import type { Database } from '../database';
import { getReleaseMetadata } from './metadata-repository';
import {
  boxedWarnings,
  dosings,
  indications,
  labelChanges,
  labels,
  presentations,
} from './schema/labels';

export async function findLabel(database: Database, recordKey: string): Promise<Label | null> {
  const rows = await database
    .select()
    .from(presentations)
    .innerJoin(labels, eq(labels.recordKey, presentations.recordKey))
    .innerJoin(indications, eq(indications.id, presentations.indicationId))
    .where(eq(presentations.recordKey, recordKey))
    .orderBy(presentations.position);
  const label = rows[0]?.labels;
  if (!label) return null;
  const hasTableText = rows.some((row) => row.presentations.retrievedDate === null);
  const tableDate = hasTableText ? await getEmaTableDate(database) : null;

  return {
    ...parsePublishedValue(labelSummarySchema, label.summary),
    presentations: rows.map((row) => ({
      form: row.presentations.form,
      indication: parsePublishedValue(indicationSchema, row.indications.indication),
      dosingId: row.presentations.dosingId,
      boxedWarningId: row.presentations.boxedWarningId,
      retrievedDate: calendarDateSchema.parse(row.presentations.retrievedDate ?? tableDate),
      sourceUrl: row.presentations.sourceUrl,
      provenance: parsePublishedValue(labelProvenanceSchema, row.presentations.provenance),
    })),
  };
}

export async function findDosing(database: Database, dosingId: number): Promise<DosingBlock[]> {
  const [row] = await database.select().from(dosings).where(eq(dosings.id, dosingId));
  return parsePublishedValue(z.array(dosingBlockSchema), row?.blocks ?? []);
}

/** The title of the box is the first line. */
export async function findBoxedWarning(database: Database, id: number): Promise<string | null> {
  const [row] = await database.select().from(boxedWarnings).where(eq(boxedWarnings.id, id));
  return row?.text ?? null;
}

/** The changes of the last year, newest first. */
export async function listLabelChanges(
  database: Database,
  recordKey: string,
): Promise<LabelChange[]> {
  const rows = await database
    .select()
    .from(labelChanges)
    .where(eq(labelChanges.recordKey, recordKey));
  const changes = parsePublishedValue(
    z.array(labelChangeSchema),
    rows.map((row) => row.change),
  );
  return orderBy(changes, ['date', 'section'], ['desc', 'asc']);
}

async function getEmaTableDate(database: Database): Promise<CalendarDate | null> {
  return getSourceReport(await getReleaseMetadata(database), 'ema-medicines').dataDate;
}
