import { distance } from 'fastest-levenshtein';
import isEqual from 'lodash/isEqual';

import { getBrandKey } from '@/models/brand';
import { countDaysBetween } from '@/models/calendar-date';
import { getCompanyKey } from '@/models/company';

import type { RecordPair } from './record-pair';

const DAYS_PER_YEAR = 365.25;

/** A device or carrier, which one product may name differently in each region. */
const DEVICE_WORD =
  / (?:\w+haler|aerosphere|ellipta|genuair|pressair|implant|liposomal|pegylated|sprinkle)\b/g;

/** Such as XR or 24 Hour. */
const FORM_SUFFIX = / (?:[a-z]{2}|hour)\b/g;
const NUMBER = /\d+/g;

interface BrandDistance {
  editCount: number;
  /** `editCount` divided by the length of the longer brand. */
  editRatio: number;
}

/** Where both brands extend one first word, as Alpha Tab and Alpha Depot do, only the rest counts. */
export function measureBrandDistance({ us, eu }: RecordPair): BrandDistance {
  const [usWords, euWords] = [listBrandWords(us), listBrandWords(eu)];
  const startIndex = usWords[0] === euWords[0] && usWords.length > 1 && euWords.length > 1 ? 1 : 0;
  const usBrand = usWords.slice(startIndex).join('');
  const euBrand = euWords.slice(startIndex).join('');
  const editCount = distance(usBrand, euBrand);
  return { editCount, editRatio: editCount / Math.max(usBrand.length, euBrand.length) };
}

/** Without the company's name, with which all of its brands may begin: NovoMix, Novolog. */
function listBrandWords({ name, company }: { name: string; company: string | null }): string[] {
  const brand = getBrandKey(name).replace(DEVICE_WORD, '');
  const companyKey = getCompanyKey(company);
  return brand.slice(brand.startsWith(companyKey) ? companyKey.length : 0).split(' ');
}

export function hasSameFormSuffix(pair: RecordPair): boolean {
  return hasSameMatches(pair, FORM_SUFFIX);
}

/** A form suffix or a number tells a product from another of the same brand. */
export function hasSameVariantMarks(pair: RecordPair): boolean {
  return hasSameFormSuffix(pair) && hasSameMatches(pair, NUMBER);
}

function hasSameMatches({ us, eu }: RecordPair, pattern: RegExp): boolean {
  return isEqual(getBrandKey(us.name).match(pattern), getBrandKey(eu.name).match(pattern));
}

export function hasSameCompany(
  first: { company: string | null },
  second: { company: string | null },
): boolean {
  const companyKey = getCompanyKey(first.company);
  return companyKey !== '' && companyKey === getCompanyKey(second.company);
}

/** False when either date is unknown. */
export function areDatesWithin({ us, eu }: RecordPair, yearCount: number): boolean {
  const euDate = eu.authorisationDate ?? eu.statusDate ?? eu.opinionDate;
  if (us.approvalDate === null || euDate === null) return false;
  return Math.abs(countDaysBetween(us.approvalDate, euDate)) <= yearCount * DAYS_PER_YEAR;
}
