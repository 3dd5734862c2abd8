import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';

import type { RecordIndication, StatedIndication } from '@/models/label/stated-indication';
import type { Database } from '@/storage/database';
import { insertRows } from '@/storage/insert-rows';
import * as tables from '@/storage/release/schema/indications';

import { includesChildren } from './ages/indication-age';
import type { RecordLabel } from './record-label';
import { CONDITION_TERMS } from './vocabulary/conditions';
import { listAncestors } from './vocabulary/conditions/hierarchy';

/** One entry for each passage of a text: its indication, or null. */
type ReadIndications = (text: string) => (StatedIndication | null)[];

function listDistinctIndications(
  label: RecordLabel,
  readIndications: ReadIndications,
): RecordIndication[] {
  const indications = label.presentations.flatMap(({ indicationText }, position) =>
    readIndications(indicationText).flatMap((indication, passageIndex): RecordIndication[] =>
      indication ? [{ ...indication, passages: [[position, passageIndex]] }] : [],
    ),
  );
  return Object.values(
    groupBy(indications, (each) => JSON.stringify({ ...each, passages: null })),
  ).flatMap((equals) =>
    equals
      .slice(0, 1)
      .map((first) => ({ ...first, passages: equals.flatMap(({ passages }) => passages) })),
  );
}

async function writeConditions(database: Database, namedConditions: string[]): Promise<void> {
  const names = new Set(uniq(namedConditions).flatMap((name) => [name, ...listAncestors(name)]));
  const conditionRows = CONDITION_TERMS.filter(({ label }) => names.has(label)).map(
    ({ label, parents = [], synonyms = [], abbreviations = [] }) => ({
      name: label,
      parents,
      synonyms: [...synonyms, ...abbreviations],
    }),
  );
  const ancestorRows = [...names].flatMap((condition) =>
    [condition, ...listAncestors(condition)].map((ancestor) => ({ ancestor, condition })),
  );
  await insertRows(database, tables.conditions, conditionRows);
  await insertRows(database, tables.conditionAncestors, ancestorRows);
}

export async function writeIndications(
  database: Database,
  labels: Map<string, RecordLabel>,
  readIndications: ReadIndications,
): Promise<void> {
  const indications = [...labels].flatMap(([recordKey, label]) =>
    listDistinctIndications(label, readIndications).map((each, position) => ({
      ...each,
      recordKey,
      position,
    })),
  );
  const indicationRows = indications.map(({ conditions, contexts, age, ...columns }) => ({
    ...columns,
    ageLabel: age?.label,
    minimumAgeDays: age?.minimumDays,
    maximumAgeDays: age?.maximumDays,
    includesChildren: age !== null && includesChildren(age),
  }));
  const conditionRows = indications.flatMap(
    ({ recordKey, position: indicationPosition, conditions, contexts }) =>
      [
        ...conditions.map(({ name, purpose }) => ({ condition: name, purpose, isContext: false })),
        ...contexts.map((condition) => ({ condition, isContext: true })),
      ].map((row, position) => ({ ...row, recordKey, indicationPosition, position })),
  );
  await insertRows(database, tables.statedIndications, indicationRows);
  await insertRows(database, tables.indicationConditions, conditionRows);
  await writeConditions(
    database,
    conditionRows.map(({ condition }) => condition),
  );
}
