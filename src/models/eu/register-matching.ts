import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import moment from 'moment';

import { getCompactBrandKey } from '../brand';
import { indexByKeys } from '../key-index';
import { findEuRecordKey } from './ema-medicine';
import type { EuRecord } from './eu-record';
import { isOpinionStatus, wasEverAuthorised } from './eu-status';
import { getCurrentName, getFormerNames } from './product-names';
import type { RegisterEntry } from './register-list';

export type RegisterCandidate = Pick<
  EuRecord,
  'productNumber' | 'name' | 'status' | 'authorisationDate'
>;

/**
 * The Register entry of each product, by product number. The list has no EMA number, so names
 * are compared; an entry goes to one product at most, and a former name is the last resort.
 */
export function matchRegisterEntries<Entry extends RegisterEntry>(
  products: RegisterCandidate[],
  entries: Entry[],
): Map<string, Entry> {
  const productsByName = indexByName(products, (name) => [getCurrentName(name)]);
  const productsByFormerName = indexByName(products, getFormerNames);
  const matches = new Map<string, Entry>();
  const formerNameMatches = new Map<string, Entry>();
  for (const entry of sortBy(entries, 'euNumber')) {
    const nameKey = getNameKey(entry.name);
    const namesakes = productsByName.get(nameKey);
    const owner = findOwner(entry, namesakes ?? productsByFormerName.get(nameKey) ?? []);
    if (owner) (namesakes ? matches : formerNameMatches).set(owner.productNumber, entry);
  }
  return new Map([...formerNameMatches, ...matches]);
}

function indexByName(
  products: RegisterCandidate[],
  getNames: (name: string) => string[],
): Map<string, RegisterCandidate[]> {
  return indexByKeys(products, (product) => getNames(product.name).map(getNameKey));
}

function getNameKey(name: string): string {
  return getCompactBrandKey(name).replace('hydrochlorothiazide', 'hct');
}

function findOwner(
  entry: RegisterEntry,
  namesakes: RegisterCandidate[],
): RegisterCandidate | undefined {
  const findNewest = (
    predicate: (product: RegisterCandidate) => boolean,
  ): RegisterCandidate | undefined =>
    maxBy(namesakes.filter(predicate), (product) => findEuRecordKey(product.productNumber) ?? '');
  return (
    findNewest((product) => product.status === 'authorised') ??
    findNewest((product) => couldHaveHeldNumber(product, entry.euNumber)) ??
    findNewest((product) => isOpinionStatus(product.status))
  );
}

/** The list keeps an ended authorisation for weeks; a number assigned after it is a new product. */
function couldHaveHeldNumber(product: RegisterCandidate, euNumber: string): boolean {
  if (!wasEverAuthorised(product.status)) return false;
  if (product.authorisationDate === null) return true;
  const [, , twoDigitYear = ''] = euNumber.split('/');
  return moment.parseTwoDigitYear(twoDigitYear) <= moment.utc(product.authorisationDate).year();
}
