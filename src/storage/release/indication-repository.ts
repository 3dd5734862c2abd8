import { and, inArray, ne } from 'drizzle-orm';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import type { IsNarrower } from '@/models/compare/condition-rows';
import { indexByKeys } from '@/models/key-index';
import { recordIndicationSchema, type RecordIndication } from '@/models/label/stated-indication';
import { parsePublishedValue } from '@/models/published-value';

import type { Database } from '../database';
import { conditionAncestors, indicationConditions, statedIndications } from './schema/indications';

type IndicationRow = typeof statedIndications.$inferSelect;
type ConditionRow = typeof indicationConditions.$inferSelect;

/** The indications of each record, in the label's order. A record without any is absent. */
export async function listIndications(
  database: Database,
  recordKeys: string[],
): Promise<Map<string, RecordIndication[]>> {
  const [rows, conditionRows] = await Promise.all([
    database
      .select()
      .from(statedIndications)
      .where(inArray(statedIndications.recordKey, recordKeys)),
    database
      .select()
      .from(indicationConditions)
      .where(inArray(indicationConditions.recordKey, recordKeys)),
  ]);
  const conditionRowsByRecord = groupBy(conditionRows, 'recordKey');
  return new Map(
    Object.entries(groupBy(rows, 'recordKey')).map(([recordKey, recordRows]) => [
      recordKey,
      parseIndications(recordRows, conditionRowsByRecord[recordKey] ?? []),
    ]),
  );
}

/** The indications of one record, in the label's order. */
export function parseIndications(
  rows: IndicationRow[],
  conditionRows: ConditionRow[],
): RecordIndication[] {
  const conditionRowsByPosition = groupBy(sortBy(conditionRows, 'position'), 'indicationPosition');
  return sortBy(rows, 'position').map((row) =>
    parseIndication(row, conditionRowsByPosition[row.position] ?? []),
  );
}

function parseIndication(row: IndicationRow, conditionRows: ConditionRow[]): RecordIndication {
  const [contexts, conditions] = partition(conditionRows, 'isContext');
  return parsePublishedValue(recordIndicationSchema, {
    ...row,
    conditions: conditions.map(({ condition, purpose }) => ({ name: condition, purpose })),
    contexts: contexts.map(({ condition }) => condition),
    age: row.ageLabel && {
      label: row.ageLabel,
      minimumDays: row.minimumAgeDays,
      maximumDays: row.maximumAgeDays,
    },
  });
}

/** The hierarchy among the conditions and contexts of `indications`. */
export async function readHierarchy(
  database: Database,
  indications: RecordIndication[],
): Promise<IsNarrower> {
  const names = uniq(
    indications.flatMap(({ conditions, contexts }) => [
      ...conditions.map(({ name }) => name),
      ...contexts,
    ]),
  );
  if (names.length < 2) return () => false;
  const { ancestor, condition } = conditionAncestors;
  const rows = await database
    .select()
    .from(conditionAncestors)
    .where(and(inArray(ancestor, names), ne(ancestor, condition)));
  return buildHierarchy(rows);
}

export function buildHierarchy(rows: (typeof conditionAncestors.$inferSelect)[]): IsNarrower {
  const rowsByCondition = indexByKeys(rows, (row) => [row.condition]);
  return (name, otherName) =>
    rowsByCondition.get(name)?.some((row) => row.ancestor === otherName) ?? false;
}
