import { createHash } from 'node:crypto';

import memoize from 'lodash/memoize';
import { z } from 'zod';

import { dosingBlockSchema, indicationSchema, labelSummarySchema } from '@/models/label/label';
import type { Database } from '@/storage/database';
import { insertRows } from '@/storage/insert-rows';
import * as tables from '@/storage/release/schema/labels';

import { readIndicationText, summariseLabel } from './label-summary';
import type { RecordLabel } from './record-label';

const dosingSchema = z.array(dosingBlockSchema);

// The most that is a safe integer in JavaScript.
const TEXT_ID_BYTE_COUNT = 6;

/** The id is a hash of `text`, so an unchanged text is in no change file. */
function assignId(idsByText: Map<string, number>, text: string): number {
  const id = createHash('sha256').update(text).digest().readUIntBE(0, TEXT_ID_BYTE_COUNT);
  idsByText.set(text, id);
  return id;
}

export async function writeLabels(
  database: Database,
  labels: Map<string, RecordLabel>,
): Promise<void> {
  const readText = memoize(readIndicationText);
  const indicationIds = new Map<string, number>();
  const dosingIds = new Map<string, number>();

  const labelRows = Array.from(labels, ([recordKey, label]) => ({
    recordKey,
    summary: labelSummarySchema.parse(summariseLabel(label, readText)),
  }));
  const presentationRows = [...labels].flatMap(([recordKey, label]) =>
    label.presentations.map(
      ({ form, indicationText, dosing, retrievedDate, sourceUrl }, position) => ({
        recordKey,
        position,
        form,
        indicationId: assignId(indicationIds, indicationText),
        dosingId: dosing.length > 0 ? assignId(dosingIds, JSON.stringify(dosing)) : null,
        retrievedDate,
        sourceUrl,
      }),
    ),
  );
  const indicationRows = Array.from(indicationIds, ([text, id]) => ({
    id,
    indication: indicationSchema.parse(readText(text).indication),
  }));
  const dosingRows = Array.from(dosingIds, ([json, id]) => ({
    id,
    blocks: dosingSchema.parse(JSON.parse(json)),
  }));

  await insertRows(database, tables.labels, labelRows);
  await insertRows(database, tables.presentations, presentationRows);
  await insertRows(database, tables.indications, indicationRows);
  await insertRows(database, tables.dosings, dosingRows);
}
