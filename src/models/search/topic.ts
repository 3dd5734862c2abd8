import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import uniq from 'lodash/uniq';

import { getCompanyKey } from '../company';
import { shortenCompanyName } from '../company-name';
import { foldRegionalSpelling } from '../regional-spelling';
import { joinWordings } from './product-text';
import { foldSearchText, getNameKey } from './search-query';

export const TOPIC_TYPES = ['condition', 'target', 'company'] as const;

/** A search result that opens a list of medicines. */
export interface Topic {
  type: (typeof TOPIC_TYPES)[number];
  /** A company's key, or else the name. */
  id: string;
  name: string;
}

export interface IndexedTopic extends Topic {
  /** From `joinWordings`, with the name first. */
  searchText: string;
  /** How many records it leads to. Orders topics that match equally well. */
  recordCount: number;
}

const POSSESSIVE = /['’]s\b/gi;
const PLURAL_ENDING = /(...[^isu])s$/;
const IGNORED_WORDS = new Set(['of', 'the']);
/** Words that hundreds of companies have after their own name. */
const GENERIC_COMPANY_WORDS = / (?:bio|euro|health|inter|lab|med|pharm|thera|us)\w*/g;

/** Equal for both spellings, for plurals, and for MeSH's inverted form: "Arthritis, Rheumatoid". */
export function foldConditionName(name: string): string {
  return foldSearchText(name.replace(POSSESSIVE, '').split(',').reverse().join(' '))
    .split(' ')
    .filter((word) => !IGNORED_WORDS.has(word))
    .map((word) => foldRegionalSpelling(word).replace(PLURAL_ENDING, '$1'))
    .map((word) => (word === 'neoplasm' ? 'cancer' : word))
    .join(' ');
}

/** One topic for each company among `spellings`, which has an entry for each record. */
export function buildCompanyTopics(spellings: string[]): IndexedTopic[] {
  return Object.entries(groupBy(spellings, getCompanyKey))
    .filter(([key]) => key !== '')
    .map(([key, companySpellings]) => {
      const counts = countBy(companySpellings.sort(), (spelling) => {
        const shortName = shortenCompanyName(spelling);
        // A link carries the name, which must give the same key.
        return getCompanyKey(shortName) === key ? shortName : spelling;
      });
      const name = maxBy(Object.keys(counts), (shortName) => counts[shortName]) ?? key;
      return {
        type: 'company',
        id: key,
        name,
        searchText: joinWordings(
          [name, key, ...uniq(companySpellings)].flatMap(listCompanyWordings),
        ),
        recordCount: companySpellings.length,
      };
    });
}

function listCompanyWordings(spelling: string): string[] {
  const words = foldSearchText(shortenCompanyName(spelling)).replace(GENERIC_COMPANY_WORDS, '');
  return [getNameKey(spelling), words];
}
