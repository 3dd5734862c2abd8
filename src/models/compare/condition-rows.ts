import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { indexByKeys } from '../key-index';
import {
  formatCondition,
  type IndicationAge,
  type RecordIndication,
} from '../label/stated-indication';
import { compareAges } from './age-comparison';
import { combineVerdicts, type Verdict } from './verdict';

type Condition = RecordIndication['conditions'][number];

/** Whether the first condition is narrower than the second. */
export type IsNarrower = (name: string, otherName: string) => boolean;

type Relation = 'same' | 'reworded' | 'broader' | 'narrower' | 'otherPurpose';

/** What one label says of a row's condition. */
export interface ConditionCell {
  /** `context`: it only describes the patients. `unread`: an indication's condition is unknown. */
  kind: 'named' | 'broader' | 'narrower' | 'otherPurpose' | 'context' | 'notFound' | 'unread';
  /** The label's own conditions, where they are not the row's. */
  otherTitles: string[];
  indications: RecordIndication[];
  /** Distinct and youngest first; null for an indication without a known age. Only when `named`. */
  ages: (IndicationAge | null)[];
}

export interface ConditionRow {
  title: string;
  cells: (ConditionCell & { hasDifferentAge: boolean })[];
  ageVerdict: Verdict;
}

/** One condition of a label, with the indications that name it. */
interface Entry extends Condition {
  title: string;
  indications: RecordIndication[];
}

/** A label's entries that are closest to a condition. */
interface Match {
  relation: Relation;
  entries: Entry[];
}

const RELATIONS_CLOSEST_FIRST: Relation[] = [
  'same',
  'reworded',
  'narrower',
  'broader',
  'otherPurpose',
];

/** One row for each condition of any label, in the labels' order, with one cell for each label. */
export function buildConditionRows(
  labels: RecordIndication[][],
  isNarrower: IsNarrower,
): ConditionRow[] {
  const entryLists = labels.map(listEntries);
  const candidates = uniqBy(entryLists.flat(), 'title').map((entry) => ({
    entry,
    matches: entryLists.map((entries) => findMatch(entries, entry, isNarrower)),
  }));
  // Conditions that match only each other, as HIV and HIV-1 infection may, share a row.
  const groups = indexByKeys(candidates, ({ entry, matches }) => [
    matches.some((match) => match?.relation === 'otherPurpose')
      ? entry.title
      : JSON.stringify(matches.map((match) => match?.entries.map(({ title }) => title))),
  ]);

  return [...groups.values()].flatMap((group) => {
    // The narrowest title overstates no label.
    const narrowest = group.find(({ entry }) =>
      group.every((other) => !isNarrower(other.entry.name, entry.name)),
    );
    if (!narrowest) return [];
    const { entry, matches } = narrowest;
    const cells = matches.map((match, index) =>
      match
        ? buildMatchedCell(match, group.length > 1)
        : buildUnmatchedCell(entry, labels[index] ?? [], isNarrower),
    );
    return buildRow(entry.title, cells);
  });
}

function listEntries(indications: RecordIndication[]): Entry[] {
  const indicationsByTitle = indexByKeys(indications, ({ conditions }) =>
    conditions.map(formatCondition),
  );
  return uniqBy(
    indications.flatMap(({ conditions }) => conditions),
    formatCondition,
  ).map((condition) => {
    const title = formatCondition(condition);
    return { ...condition, title, indications: indicationsByTitle.get(title) ?? [] };
  });
}

function findMatch(entries: Entry[], condition: Condition, isNarrower: IsNarrower): Match | null {
  const entriesByRelation = indexByKeys(entries, (entry) => [
    getRelation(entry, condition, isNarrower) ?? '',
  ]);
  const relation = RELATIONS_CLOSEST_FIRST.find((each) => entriesByRelation.has(each));
  return relation ? { relation, entries: entriesByRelation.get(relation) ?? [] } : null;
}

function getRelation(
  entry: Condition,
  condition: Condition,
  isNarrower: IsNarrower,
): Relation | null {
  if (!areRelated(entry.name, condition.name, isNarrower)) return null;
  if (getPurposeKey(entry) !== getPurposeKey(condition)) return 'otherPurpose';
  if (entry.name === condition.name)
    return entry.purpose === condition.purpose ? 'same' : 'reworded';
  return isNarrower(entry.name, condition.name) ? 'narrower' : 'broader';
}

function areRelated(name: string, otherName: string, isNarrower: IsNarrower): boolean {
  return name === otherName || isNarrower(name, otherName) || isNarrower(otherName, name);
}

/** One region's "prevention" is the other's "to reduce the risk". */
function getPurposeKey({ purpose }: Condition): string | null {
  return purpose === 'Risk reduction' || purpose === 'Immunisation' ? 'Prevention' : purpose;
}

function buildMatchedCell({ relation, entries }: Match, isSharedRow: boolean): ConditionCell {
  const indications = entries.flatMap((entry) => entry.indications);
  const otherTitles = relation === 'same' ? [] : entries.map(({ title }) => title);
  // The related condition has a row of its own, which holds its ages.
  if (relation !== 'same' && relation !== 'reworded' && !isSharedRow)
    return { kind: relation, otherTitles, indications, ages: [] };

  const ages = uniqBy(
    indications.map(({ age }) => age),
    (age) => age?.label,
  );
  return {
    kind: 'named',
    otherTitles,
    indications,
    ages: sortBy(ages, (age) => (age ? (age.minimumDays ?? 0) : Infinity)),
  };
}

function buildUnmatchedCell(
  { name }: Condition,
  label: RecordIndication[],
  isNarrower: IsNarrower,
): ConditionCell {
  const indications = label.filter(({ contexts }) =>
    contexts.some((context) => areRelated(context, name, isNarrower)),
  );
  const cell = { otherTitles: [], indications, ages: [] };
  if (indications.length > 0) return { ...cell, kind: 'context' };
  const isRead = label.length > 0 && label.every(({ conditions }) => conditions.length > 0);
  return { ...cell, kind: isRead ? 'notFound' : 'unread' };
}

function buildRow(title: string, cells: ConditionCell[]): ConditionRow {
  const listVerdicts = (cell: ConditionCell): Verdict[] =>
    cells
      .filter((other) => other !== cell)
      .map((other) =>
        cell.kind === 'named' && other.kind === 'named'
          ? compareAges(cell.ages, other.ages)
          : 'unknown',
      );
  return {
    title,
    cells: cells.map((cell) => ({
      ...cell,
      hasDifferentAge: listVerdicts(cell).includes('differs'),
    })),
    ageVerdict: combineVerdicts(cells.flatMap(listVerdicts)),
  };
}
