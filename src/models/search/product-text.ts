import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import type { StoredEuRecord } from '../eu/eu-record';
import { getSubstanceKey } from '../substances/substance-key';
import { US_NAMES_BY_EU_NAME } from '../substances/substance-synonyms';
import type { StoredUsRecord } from '../us/us-record';
import { foldSearchText, getNameKey } from './search-query';

export interface SearchableProduct {
  names: string[];
  ingredient: string;
  company?: string | null;
  /** Application numbers, EU numbers and ATC codes. */
  codes: string[];
}

/** Endings of INNs that people type to list a class. Other text matches only at a word's beginning. */
const CLASS_STEMS = `afil azepam caine cel cept ciclib cillin citinib conazole coxib cycline dipine
  dronate floxacin gene gepant gliflozin gliptin glitazone glutide leucel limus lisib lutamide mab
  mycin nib olol parib parin platin poetin prazole pril rsen sartan setron siran statin tide tinib
  triptan vec vir xaban zomib`.split(/\s+/);

const REGIONAL_NAMES = Object.entries(US_NAMES_BY_EU_NAME).map(([euName, usName]) => ({
  names: [euName, usName],
  keyWords: listSubstanceWords(usName),
}));

/** Each wording stands between bars, so that a whole wording can be told from a part of one. */
export function joinWordings(foldedWordings: string[]): string {
  return `| ${uniq(compact(foldedWordings)).join(' | ')} |`;
}

export function buildProductText(product: SearchableProduct): string {
  const { names, ingredient, company, codes } = product;
  return joinWordings([
    ...names.flatMap((name) => [foldSearchText(name), getNameKey(name)]),
    ...listIngredientWordings(ingredient),
    foldSearchText(company ?? ''),
    ...codes.flatMap(listCodeWordings),
  ]);
}

export function buildRecordText(
  record: StoredEuRecord | StoredUsRecord,
  atcCodes: string[],
): string {
  const isEu = 'productNumber' in record;
  const numbers = isEu ? [record.productNumber, record.euNumber ?? ''] : record.applicationNumbers;
  return buildProductText({
    ...record,
    names: isEu ? [record.name] : [record.name, ...record.otherNames],
    codes: [...numbers, ...atcCodes],
  });
}

function listSubstanceWords(ingredient: string): string[] {
  return getSubstanceKey(ingredient).split(/[ +]/);
}

function listIngredientWordings(ingredient: string): string[] {
  const foldedIngredient = foldSearchText(ingredient);
  const words = foldedIngredient.split(' ');
  const keyWords = listSubstanceWords(ingredient);
  const regionalNames = REGIONAL_NAMES.filter((entry) =>
    entry.keyWords.every((word) => keyWords.includes(word)),
  );
  return [
    foldedIngredient,
    ...keyWords.filter((keyWord) => !words.some((word) => word.startsWith(keyWord))),
    ...regionalNames.flatMap(({ names }) => names.map(foldSearchText)),
    ...CLASS_STEMS.filter((stem) => words.some((word) => word.endsWith(stem))),
  ];
}

/** `NDA021588` is also found as `021588` and `21588`. */
function listCodeWordings(code: string): string[] {
  const digits = /\d{6}$/.exec(code)?.[0] ?? '';
  return [getNameKey(code), digits, digits.replace(/^0+/, '')];
}
