import { createHash } from 'node:crypto';

import isEqual from 'lodash/isEqual';
import memoize from 'lodash/memoize';
import uniqWith from 'lodash/uniqWith';
import { z } from 'zod';

import { dosingBlockSchema } from '@/models/label/dosing';
import { indicationSchema, labelSummarySchema } from '@/models/label/label';
import { labelChangeSchema } from '@/models/label/label-change';
import { labelProvenanceSchema } from '@/models/label/label-source';
import type { Database } from '@/storage/database';
import { insertRows } from '@/storage/insert-rows';
import * as tables from '@/storage/release/schema/labels';

import { readIndicationText, summariseLabel } from './label-summary';
import type { RecordLabel } from './record-label';
import { writeIndications } from './write-indications';

const dosingSchema = z.array(dosingBlockSchema);

// The most that is a safe integer in JavaScript.
const TEXT_ID_BYTE_COUNT = 6;

/** The id is a hash of `text`, so an unchanged text is in no change file. */
function computeTextId(text: string): number {
  return createHash('sha256').update(text).digest().readUIntBE(0, TEXT_ID_BYTE_COUNT);
}

function assignId(idsByText: Map<string, number>, text: string): number {
  const id = computeTextId(text);
  idsByText.set(text, id);
  return id;
}

export async function writeLabels(
  database: Database,
  labels: Map<string, RecordLabel>,
  readText: typeof readIndicationText = memoize(readIndicationText),
): Promise<void> {
  const indicationIds = new Map<string, number>();
  const dosingIds = new Map<string, number>();
  const boxedWarningIds = new Map<string, number>();

  const labelRows = Array.from(labels, ([recordKey, label]) => ({
    recordKey,
    summary: labelSummarySchema.parse(summariseLabel(label, readText)),
  }));
  const presentationRows = [...labels].flatMap(([recordKey, label]) =>
    label.presentations.map(
      (
        { form, indicationText, dosing, boxedWarning, retrievedDate, sourceUrl, provenance },
        position,
      ) => ({
        recordKey,
        position,
        form,
        indicationId: assignId(indicationIds, indicationText),
        dosingId: dosing.length > 0 ? assignId(dosingIds, JSON.stringify(dosing)) : null,
        boxedWarningId: boxedWarning ? assignId(boxedWarningIds, boxedWarning) : null,
        retrievedDate: label.origin === 'table' ? null : retrievedDate,
        sourceUrl,
        provenance: labelProvenanceSchema.parse(provenance),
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
  const boxedWarningRows = Array.from(boxedWarningIds, ([text, id]) => ({ id, text }));
  const changeRows = [...labels].flatMap(([recordKey, { changes = [] }]) =>
    uniqWith(changes, isEqual).map((change) => ({
      recordKey,
      id: computeTextId(JSON.stringify(labelChangeSchema.parse(change))),
      change,
    })),
  );

  await insertRows(database, tables.labels, labelRows);
  await insertRows(database, tables.presentations, presentationRows);
  await insertRows(database, tables.indications, indicationRows);
  await insertRows(database, tables.dosings, dosingRows);
  await insertRows(database, tables.boxedWarnings, boxedWarningRows);
  await insertRows(database, tables.labelChanges, changeRows);
  await writeIndications(database, labels, (text) => readText(text).statedIndications);
}
