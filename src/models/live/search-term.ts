import { MAX_SEARCH_LENGTH } from '../search-text';
import { liveListSchema, type LiveList, type LiveQuery } from './live-query';
import type { LiveRecord } from './live-record';
import { spellGreekLetters, splitQueryWords } from './search-words';

// The prefix B marks a submission to the biologics centre; N, a PMA that began as a drug.
const NUMBER_PATTERNS: Record<LiveList, RegExp> = {
  pma: /^(B?P\d{6}|N\d{5})$/i,
  '510k': /^B?K\d{6}$/i,
  deNovo: /^DEN\d{6}$/i,
  recalls: /^Z-\d{3,4}-\d{4}$/i,
  // The registry refuses NCT00000000 as an id.
  trials: /^NCT(?!0{8})\d{8}$/i,
};

const PRODUCT_CODE_TERM = /^product code ([a-z]{3})$/i;
const RECALL_EVENT_TERM = /^event (\d{1,9})$/i;
const NON_ASCII_CHARACTER = /[^ -~]/;

/** A term that selects records by one field, such as "product code QSZ" or "event 99123". */
export interface FieldTerm {
  field: 'productCode' | 'eventId';
  value: string;
}

export function parseFieldTerm(term: string): FieldTerm | null {
  const plainTerm = splitQueryWords(term).join(' ');
  const productCode = PRODUCT_CODE_TERM.exec(plainTerm)?.[1];
  if (productCode) return { field: 'productCode', value: productCode.toUpperCase() };
  const eventId = RECALL_EVENT_TERM.exec(plainTerm)?.[1];
  return eventId ? { field: 'eventId', value: eventId } : null;
}

export function formatFieldTerm({ field, value }: FieldTerm): string {
  return field === 'productCode' ? `product code ${value}` : `event ${value}`;
}

export function matchesFieldTerm(record: LiveRecord, { field, value }: FieldTerm): boolean {
  return field === 'productCode'
    ? record.type === 'device' && record.productCode === value
    : record.type === 'recall' && record.eventId === value;
}

/** The list to which `term` belongs, if it is the number of a record or of a recall event. */
export function getListForNumber(term: string): LiveList | null {
  if (parseFieldTerm(term)?.field === 'eventId') return 'recalls';
  const number = splitQueryWords(term).join(' ');
  return liveListSchema.options.find((list) => NUMBER_PATTERNS[list].test(number)) ?? null;
}

/** Why the term cannot be sent to the provider, in words for the user. Null when it can. */
export function describeUnsendableTerm({ list, term }: LiveQuery): string | null {
  if (term.trim() === '') return null;
  if (term.length > MAX_SEARCH_LENGTH)
    return `A search can have up to ${MAX_SEARCH_LENGTH} characters.`;
  const words = splitQueryWords(term);
  if (words.length === 0) return 'Signs alone cannot be searched for. Type a word or a number.';
  if (list === 'trials') return null;
  if (list === 'recalls' && parseFieldTerm(term)?.field === 'productCode') {
    return 'FDA’s recall reports have no product codes. Search for the device or the company.';
  }
  const refusedWord = words.find((word) => NON_ASCII_CHARACTER.test(spellGreekLetters(word)));
  return refusedWord
    ? `openFDA cannot search for “${refusedWord}”. Write it in Latin letters, or leave it out.`
    : null;
}
