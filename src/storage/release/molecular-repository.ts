import { and, between, desc, eq, inArray, ne, or, sql, type SQL } from 'drizzle-orm';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import {
  molecularProfileSchema,
  type MolecularProfile,
} from '@/models/molecular/molecular-profile';
import {
  getMolecularKey,
  getTargetKey,
  MATCH_KINDS,
  MINIMUM_MOLECULAR_QUERY_LENGTH,
  type MolecularMatch,
  type MolecularSearchResult,
} from '@/models/molecular/molecular-search';
import { parsePublishedValue } from '@/models/published-value';

import type { Database, Page } from '../database';
import { listMedicines } from './medicine-repository';
import { molecularMatches, molecularNames, molecularProfiles } from './schema/molecular';
import { medicines } from './schema/tracking';
import { TERM_UPPER_BOUND } from './search/term-index';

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
      medicineId,
      matchesJson: sql<string>`json_group_array(json_object('kind', ${kind}, 'label', ${label}))`,
    })
    .from(molecularMatches)
    .innerJoin(medicines, eq(medicines.id, medicineId))
    .where(await buildMatchCondition(database, query))
    .groupBy(medicineId, isNegative)
    .orderBy(isNegative, desc(sql`max(${kind} = 'target')`), medicines.sortName, medicineId);
  const rows = await (page ? selection.limit(page.limit).offset(page.offset) : selection);
  const ids = rows.map((row) => row.medicineId);
  const medicinesById = keyBy(await listMedicines(database, ids), 'id');
  return rows.flatMap((row) => {
    const medicine = medicinesById[row.medicineId];
    const matches = sortBy<MolecularMatch>(
      JSON.parse(row.matchesJson),
      (match) => MATCH_KINDS.indexOf(match.kind),
      'label',
    );
    return medicine && matches[0] ? { medicine, group: matches[0].kind, matches } : [];
  });
}

async function buildMatchCondition(database: Database, query: string): Promise<SQL | undefined> {
  const { searchKey } = molecularNames;
  const { label, kind } = molecularMatches;
  const key = getMolecularKey(query);
  const targetKey = getTargetKey(query);
  const names = await database
    .select({ searchKey, label: molecularNames.label })
    .from(molecularNames)
    .where(or(between(searchKey, key, key + TERM_UPPER_BOUND), eq(searchKey, targetKey)));
  const listLabels = (nameKey: string): string[] =>
    names.filter((name) => name.searchKey === nameKey).map((name) => name.label);
  const wholeNameLabels = listLabels(key);
  const targetLabels = listLabels(targetKey);
  if (wholeNameLabels.length === 0 && targetLabels.length === 0)
    return inArray(label, uniq(names.map((name) => name.label)));
  // "KRAS mutation" and "HER2 inhibitor" do not ask for the tumours that lack it.
  return or(
    inArray(label, wholeNameLabels),
    and(inArray(label, targetLabels), ne(kind, 'negativeBiomarker')),
  );
}
