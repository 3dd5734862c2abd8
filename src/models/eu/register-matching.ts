import compact from 'lodash/compact';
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

/** The best products so far for one entry. */
interface EntryMatch<Entry> {
  entry: Entry;
  hasNamesake?: boolean;
  owner?: RegisterCandidate;
  formerNameOwner?: RegisterCandidate;
}

/**
 * Finds the Register entry of each product. The list has no EMA number, so names are compared; an
 * entry goes to one product at most, and a former name is the last resort. Only the best products
 * of each entry are kept, so memory does not grow with the number of products.
 */
export class RegisterMatcher<Entry extends RegisterEntry> {
  private readonly matches: EntryMatch<Entry>[];
  private readonly matchesByName: Map<string, EntryMatch<Entry>[]>;

  constructor(entries: Entry[]) {
    this.matches = sortBy(entries, 'euNumber').map((entry) => ({ entry }));
    this.matchesByName = indexByKeys(this.matches, ({ entry }) => [getNameKey(entry.name)]);
  }

  addProducts(products: RegisterCandidate[]): void {
    for (const product of products) {
      for (const match of this.findMatches(getCurrentName(product.name))) {
        match.hasNamesake = true;
        match.owner = findOwner(match.entry, compact([match.owner, product]));
      }
      for (const match of getFormerNames(product.name).flatMap((name) => this.findMatches(name)))
        match.formerNameOwner = findOwner(match.entry, compact([match.formerNameOwner, product]));
    }
  }

  /** By product number. */
  getEntriesByProduct(): Map<string, Entry> {
    const nameMatches = new Map<string, Entry>();
    const formerNameMatches = new Map<string, Entry>();
    for (const { entry, hasNamesake, owner, formerNameOwner } of this.matches) {
      if (owner) nameMatches.set(owner.productNumber, entry);
      if (formerNameOwner && !hasNamesake)
        formerNameMatches.set(formerNameOwner.productNumber, entry);
    }
    return new Map([...formerNameMatches, ...nameMatches]);
  }

  private findMatches(name: string): EntryMatch<Entry>[] {
    return this.matchesByName.get(getNameKey(name)) ?? [];
  }
}

/** The Register entry of each product, by product number. */
export function matchRegisterEntries<Entry extends RegisterEntry>(
  products: RegisterCandidate[],
  entries: Entry[],
): Map<string, Entry> {
  const matcher = new RegisterMatcher(entries);
  matcher.addProducts(products);
  return matcher.getEntriesByProduct();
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
