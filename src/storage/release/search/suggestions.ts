import { and, between, desc, eq, sql, type SQL } from 'drizzle-orm';
import { distance } from 'fastest-levenshtein';
import compact from 'lodash/compact';
import min from 'lodash/min';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { cleanBrandName } from '@/models/brand';
import { getIngredientKey } from '@/models/ingredient';
import { getNameKey, type SearchQuery } from '@/models/search/search-query';
import type { Suggestion } from '@/models/search/search-result';

import type { Database } from '../../database';
import { listMedicines } from '../medicine-repository';
import { searchTopics } from '../schema/search';
import {
  buildFieldCondition,
  IS_TOPIC_OF_TERM,
  searchTerms,
  TERM_UPPER_BOUND,
  topicTerms,
} from './term-index';

const MIN_KEY_LENGTH = 4;
// Two edits cover two swapped letters, but would turn a short word into any other.
const MIN_LENGTH_FOR_TWO_EDITS = 6;
const MAX_SUGGESTION_COUNT = 3;
const TOPIC_PREFIX_LENGTH = 3;
const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

type ProductField = 'name' | 'substance';

interface Candidate extends Omit<Suggestion, 'type'> {
  editCount: number;
}

interface CloseTerm {
  field: ProductField;
  term: string;
  editCount: number;
}

/** The brands, substances and topics that are the fewest edits away from `query`. */
export async function listSuggestions(
  database: Database,
  { nameKey, substanceKey }: SearchQuery,
): Promise<Suggestion[]> {
  // A number that is one digit away is another product, not a misspelling.
  if (nameKey.length < MIN_KEY_LENGTH || /\d/.test(nameKey)) return [];
  const closeTerms = await listCloseTerms(database, { name: nameKey, substance: substanceKey });
  const productCandidates = await Promise.all(
    closeTerms.slice(0, MAX_SUGGESTION_COUNT).map((term) => findProductCandidate(database, term)),
  );
  const candidates = [
    ...compact(productCandidates),
    ...(await listTopicCandidates(database, nameKey)),
  ];
  return uniqBy(selectClosest(candidates, nameKey), ({ name }) => getNameKey(name))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ id, name }) => ({ type: 'suggestion', id, name }));
}

function getMaxEditCount(key: string): number {
  return key.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
}

function selectClosest<Item extends { editCount: number }>(items: Item[], key: string): Item[] {
  const editCount = min([getMaxEditCount(key), ...items.map((item) => item.editCount)]);
  return items.filter((item) => item.editCount === editCount);
}

/** How a term can begin when at most one edit of `key` falls in its first two letters. */
function listClosePrefixes(key: string): string[] {
  const [first = '', second = '', third = '', fourth = ''] = key;
  return [
    first + second,
    first + third + second,
    first + third + fourth,
    ...ALPHABET.flatMap((letter) => [
      letter + second + third + fourth,
      first + letter + third + fourth,
      first + letter + second + third,
    ]),
  ];
}

async function listCloseTerms(
  database: Database,
  keys: Record<ProductField, string>,
): Promise<CloseTerm[]> {
  const fields = (['name', 'substance'] as const).filter(
    (field) => keys[field].length >= MIN_KEY_LENGTH,
  );
  const prefixes = uniq(fields.flatMap((field) => listClosePrefixes(keys[field])));
  const lengths = fields.map((field) => keys[field].length);
  const maxEditCount = getMaxEditCount(keys.name);
  // The terms cross from SQLite as two values instead of hundreds of rows.
  const joinTerms = (field: ProductField): SQL<string | null> =>
    sql`group_concat(${searchTerms.term}) filter (where ${searchTerms.field} = ${field})`;
  const [row] = await database
    .select({ name: joinTerms('name'), substance: joinTerms('substance') })
    .from(sql`json_each(${JSON.stringify(prefixes)})`)
    .crossJoin(searchTerms)
    .where(
      and(
        buildFieldCondition(...fields),
        sql`${searchTerms.term} between value and value || ${TERM_UPPER_BOUND}`,
        between(
          sql`length(${searchTerms.term})`,
          Math.min(...lengths) - maxEditCount,
          Math.max(...lengths) + maxEditCount,
        ),
      ),
    );
  const terms = fields.flatMap((field) =>
    (row?.[field]?.split(',') ?? []).map((term) => ({
      field,
      term,
      editCount: distance(keys[field], term),
    })),
  );
  return uniqBy(selectClosest(terms, keys.name), 'term');
}

async function findProductCandidate(
  database: Database,
  { field, term, editCount }: CloseTerm,
): Promise<Candidate | null> {
  const [row] = await database
    .select()
    .from(searchTerms)
    .where(and(buildFieldCondition(field), eq(searchTerms.term, term)))
    .limit(1);
  const [medicine] = await listMedicines(database, row ? [row.medicineId] : []);
  const record = [medicine?.us, medicine?.eu].find((each) => each?.key === row?.recordKey);
  if (!medicine || !record) return null;
  const name =
    field === 'name'
      ? cleanBrandName(record.name)
      : getIngredientKey(record.ingredient).replaceAll('+', ', ');
  return { id: medicine.id, name, editCount };
}

/** Compares `key` with each wording and each word, so `myelona` finds Multiple myeloma. */
async function listTopicCandidates(database: Database, key: string): Promise<Candidate[]> {
  const { id, name, searchText, recordCount } = searchTopics;
  const prefix = key.slice(0, TOPIC_PREFIX_LENGTH);
  const rows = await database
    .selectDistinct({ id, name, searchText })
    .from(topicTerms)
    .innerJoin(searchTopics, IS_TOPIC_OF_TERM)
    .where(between(topicTerms.term, prefix, prefix + TERM_UPPER_BOUND))
    .orderBy(desc(recordCount));
  return rows.map((row) => {
    const spellings = [
      ...row.searchText.replaceAll(' ', '').split('|'),
      ...row.searchText.split(' '),
    ].filter((spelling) => spelling.startsWith(key.charAt(0)));
    const editCount = Math.min(...spellings.map((spelling) => distance(key, spelling)));
    return { id: row.id, name: row.name, editCount };
  });
}
