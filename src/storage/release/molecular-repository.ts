import {
  and,
  between,
  desc,
  eq,
  inArray,
  ne,
  notExists,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import sortBy from 'lodash/sortBy';

import {
  getMolecularKey,
  getTargetKey,
  MATCH_KINDS,
  MINIMUM_MOLECULAR_QUERY_LENGTH,
  type MolecularMatch,
  type MolecularSearchResult,
} from '@/models/molecular/molecular-search';

import type { Database, Page } from '../database';
import { MEDICINE_COLUMNS, parseMedicineRow } from './medicine-rows';
import { molecularMatches, molecularNames } from './schema/molecular';
import { euRecords, medicines, usRecords } from './schema/tracking';
import { TERM_UPPER_BOUND } from './search/term-index';

/**
 * Matches whole names, synonyms and genes, and their beginnings only when no whole name matches.
 * Results are in the order of their groups.
 */
export async function searchMolecularNames(
  database: Database,
  query: string,
  page?: Page,
): Promise<MolecularSearchResult[]> {
  if (getMolecularKey(query).length < MINIMUM_MOLECULAR_QUERY_LENGTH) return [];

  const { label, kind, medicineId } = molecularMatches;
  const isNegative = sql`${kind} = 'negativeBiomarker'`;
  const selection = database
    .select({
      ...MEDICINE_COLUMNS,
      matchesJson: sql<string>`json_group_array(json_object('kind', ${kind}, 'label', ${label}))`,
    })
    .from(molecularMatches)
    .innerJoin(medicines, eq(medicines.id, medicineId))
    .leftJoin(usRecords, eq(usRecords.medicineId, medicineId))
    .leftJoin(euRecords, eq(euRecords.medicineId, medicineId))
    .where(buildMatchCondition(database, query))
    .groupBy(medicineId, isNegative)
    .orderBy(isNegative, desc(sql`max(${kind} = 'target')`), medicines.sortName, medicineId);
  const rows = await (page ? selection.limit(page.limit).offset(page.offset) : selection);
  return rows.flatMap((row) => {
    const matches = sortBy<MolecularMatch>(
      JSON.parse(row.matchesJson),
      (match) => MATCH_KINDS.indexOf(match.kind),
      'label',
    );
    return matches[0] ? { medicine: parseMedicineRow(row), group: matches[0].kind, matches } : [];
  });
}

function buildMatchCondition(database: Database, query: string): SQL | undefined {
  const { searchKey } = molecularNames;
  const { label, kind } = molecularMatches;
  const key = getMolecularKey(query);
  const targetKey = getTargetKey(query);
  const selectLabels = (nameCondition: SQL | undefined): SQLWrapper =>
    database.select({ label: molecularNames.label }).from(molecularNames).where(nameCondition);
  const isPrefixMatch = and(
    between(searchKey, key, key + TERM_UPPER_BOUND),
    notExists(selectLabels(inArray(searchKey, [key, targetKey]))),
  );
  return or(
    inArray(label, selectLabels(or(eq(searchKey, key), isPrefixMatch))),
    // "KRAS mutation" and "HER2 inhibitor" do not ask for the tumours that lack it.
    and(inArray(label, selectLabels(eq(searchKey, targetKey))), ne(kind, 'negativeBiomarker')),
  );
}
