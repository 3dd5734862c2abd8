import { countDistinct, eq } from 'drizzle-orm';
import uniq from 'lodash/uniq';

import type { LinkedMedicine } from '@/models/medicine';
import { joinWordings } from '@/models/search/product-text';
import { foldSearchText } from '@/models/search/search-query';
import { foldConditionName, type IndexedTopic } from '@/models/search/topic';
import type { Database } from '@/storage/database';
import { insertRows } from '@/storage/insert-rows';
import { conditionAncestors, indicationConditions } from '@/storage/release/schema/indications';
import { derivedUses, searchTopics } from '@/storage/release/schema/search';

import type { TextReading } from '../labels/label-summary';
import type { RecordLabel } from '../labels/record-label';
import { CONDITION_TERMS } from '../labels/vocabulary/conditions';
import { listAncestors } from '../labels/vocabulary/conditions/hierarchy';
import { SEARCH_NAMES_BY_CONDITION } from './condition-search-names';
import { buildDerivedUseRows } from './derived-uses';

/** Makes each condition of a label or of a pending use searchable. Call it after `writeLabels`. */
export async function writeConditionSearch(
  database: Database,
  medicines: LinkedMedicine[],
  labels: Map<string, RecordLabel>,
  readText: (text: string) => TextReading,
): Promise<void> {
  const useRows = buildDerivedUseRows(medicines, labels, readText);
  await insertRows(database, derivedUses, useRows);
  for (const condition of uniq(useRows.map((row) => row.condition))) {
    const ancestors = [condition, ...listAncestors(condition)];
    await database
      .insert(conditionAncestors)
      .values(ancestors.map((ancestor) => ({ ancestor, condition })))
      .onConflictDoNothing();
  }
  await insertRows(database, searchTopics, await buildConditionTopics(database));
}

async function buildConditionTopics(database: Database): Promise<IndexedTopic[]> {
  const { ancestor } = conditionAncestors;
  const rows = await database
    .select({ ancestor, recordCount: countDistinct(indicationConditions.recordKey) })
    .from(conditionAncestors)
    .leftJoin(
      indicationConditions,
      eq(indicationConditions.condition, conditionAncestors.condition),
    )
    .groupBy(ancestor);
  const recordCounts = new Map(rows.map((row) => [row.ancestor, row.recordCount]));
  return CONDITION_TERMS.flatMap(({ label, synonyms = [], abbreviations = [] }) => {
    const recordCount = recordCounts.get(label);
    if (recordCount === undefined) return [];
    const names = [
      label,
      ...synonyms,
      ...abbreviations,
      ...(SEARCH_NAMES_BY_CONDITION[label] ?? []),
    ];
    // The name is kept as it is spelt too, since a half-typed "leuka" folds to nothing else.
    const searchText = joinWordings([...names.map(foldConditionName), foldSearchText(label)]);
    return { type: 'condition', id: label, name: label, searchText, recordCount };
  });
}
