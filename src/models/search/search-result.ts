import partition from 'lodash/partition';
import takeWhile from 'lodash/takeWhile';

import { cleanBrandName } from '../brand';
import { getPrimaryRecord, type Medicine } from '../medicine';
import type { Region } from '../region';
import { foldSearchText, getNameKey, matchesReadings, type SearchQuery } from './search-query';
import type { Topic } from './topic';

export interface MedicineMatch {
  type: 'medicine';
  id: string;
  /** The brand that was typed, where the regions' brands differ. */
  name: string;
  titleRegion: Region | undefined;
  medicine: Medicine;
}

export interface TopicMatch extends Topic {
  isExact: boolean;
}

/** A name that is close to a text that found nothing. */
export interface Suggestion {
  type: 'suggestion';
  /** Of the medicine or topic that has the name. */
  id: string;
  name: string;
}

export type SearchResult = MedicineMatch | TopicMatch | Suggestion;

// More would push the topics off the screen while the keyboard is open.
const MAX_LEADING_MEDICINE_COUNT = 3;

export function createMedicineMatch(medicine: Medicine, query: SearchQuery): MedicineMatch {
  const titleRegion = findTypedRegion(medicine, query);
  const { name } = getPrimaryRecord(medicine, titleRegion);
  return { type: 'medicine', id: medicine.id, name, titleRegion, medicine };
}

/** Exact names, then beginnings of names. Both lists are already in their own order. */
export function mergeMatches(
  medicines: MedicineMatch[],
  topics: TopicMatch[],
  query: SearchQuery,
): SearchResult[] {
  const [exactTopics, otherTopics] = partition(topics, 'isExact');
  const exactMedicines = takeWhile(medicines, ({ name }) => isExactName(name, query));
  const leadingMedicines = takeWhile(
    medicines.slice(exactMedicines.length, MAX_LEADING_MEDICINE_COUNT),
    ({ name, medicine, titleRegion }) =>
      matchesWords(`${name} ${getPrimaryRecord(medicine, titleRegion).ingredient}`, query),
  );
  return [
    ...exactMedicines,
    ...exactTopics,
    ...leadingMedicines,
    ...otherTopics,
    ...medicines.slice(exactMedicines.length + leadingMedicines.length),
  ];
}

/** The region whose brand fits `query` better than the other's, or else whose number was typed. */
function findTypedRegion({ us, eu }: Medicine, query: SearchQuery): Region | undefined {
  if (!us || !eu || us.name === eu.name) return undefined;
  for (const matches of [isExactName, matchesWords]) {
    const matchesUs = matches(us.name, query);
    if (matchesUs !== matches(eu.name, query)) return matchesUs ? 'US' : 'EU';
  }
  return us.applicationNumbers.some((number) => number.includes(query.nameKey)) ? 'US' : undefined;
}

function isExactName(name: string, query: SearchQuery): boolean {
  return getNameKey(cleanBrandName(name)) === query.nameKey;
}

function matchesWords(text: string, query: SearchQuery): boolean {
  return matchesReadings(` ${foldSearchText(text)} ${getNameKey(text)}`, query.readings);
}
