import { and, desc, eq, gt, inArray, lt, sql, type SQL } from 'drizzle-orm';
import sortBy from 'lodash/sortBy';

import {
  molecularProfileSchema,
  type MolecularProfile,
} from '@/models/molecular/molecular-profile';
import {
  getMolecularKey,
  MINIMUM_MOLECULAR_QUERY_LENGTH,
  type MolecularMatch,
  type MolecularSearchResult,
} from '@/models/molecular/molecular-search';
import { parsePublishedValue } from '@/models/published-value';

import type { Database, Page } from '../database';
import { listMedicines } from './medicine-repository';
import { molecularMatches, molecularNames, molecularProfiles } from './schema/molecular';
import { medicines } from './schema/tracking';

// Sorts after every character that a search key can hold.
const KEY_UPPER_BOUND = '~';

export async function findMolecularProfile(
  database: Database,
  recordKey: string,
): Promise<MolecularProfile> {
  const [row] = await database
    .select({ profile: molecularProfiles.profile })
    .from(molecularProfiles)
    .where(eq(molecularProfiles.recordKey, recordKey));
  if (!row) return { targets: [], biomarkers: [], testingStatements: [], diagnostics: [] };
  return parsePublishedValue(molecularProfileSchema, row.profile);
}

/**
 * Matches whole names and synonyms, and their beginnings only when no whole name matches. Medicines
 * that target the name come first.
 */
export async function searchMolecularNames(
  database: Database,
  query: string,
  page?: Page,
): Promise<MolecularSearchResult[]> {
  const searchKey = getMolecularKey(query);
  if (searchKey.length < MINIMUM_MOLECULAR_QUERY_LENGTH) return [];

  const wholeNameLabels = await listLabels(database, eq(molecularNames.searchKey, searchKey));
  const labels =
    wholeNameLabels.length > 0
      ? wholeNameLabels
      : await listLabels(database, buildPrefixCondition(searchKey));
  const matchesById = await listMatchesByMedicine(database, labels, page);
  const matchedMedicines = await listMedicines(database, [...matchesById.keys()]);
  return matchedMedicines.map((medicine) => ({
    medicine,
    matches: sortBy(matchesById.get(medicine.id), (match) => match.kind !== 'target', 'label'),
  }));
}

function buildPrefixCondition(prefix: string): SQL | undefined {
  const { searchKey } = molecularNames;
  return and(gt(searchKey, prefix), lt(searchKey, prefix + KEY_UPPER_BOUND));
}

async function listLabels(database: Database, nameCondition: SQL | undefined): Promise<string[]> {
  const rows = await database
    .selectDistinct({ label: molecularNames.label })
    .from(molecularNames)
    .where(nameCondition);
  return rows.map((row) => row.label);
}

async function listMatchesByMedicine(
  database: Database,
  labels: string[],
  page?: Page,
): Promise<Map<string, MolecularMatch[]>> {
  const { label, kind, medicineId } = molecularMatches;
  const selection = database
    .select({
      medicineId,
      matchesJson: sql<string>`json_group_array(distinct json_object('kind', ${kind}, 'label', ${label}))`,
    })
    .from(molecularMatches)
    .innerJoin(medicines, eq(medicines.id, medicineId))
    .where(inArray(label, labels))
    .groupBy(medicineId)
    .orderBy(desc(sql`max(${kind} = 'target')`), medicines.sortName, medicineId);
  const rows = await (page ? selection.limit(page.limit).offset(page.offset) : selection);
  return new Map(rows.map((row) => [row.medicineId, JSON.parse(row.matchesJson)]));
}
