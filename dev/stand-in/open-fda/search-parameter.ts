import escapeRegExp from 'lodash/escapeRegExp';

import { parseCalendarDate, type CalendarDate } from '@/models/calendar-date';
import type { OpenFdaEndpoint } from '@/services/open-fda';

import { parseExpression, QUOTED_PHRASE, type RecordPredicate } from './boolean-expression';
import { getFieldPath, getFieldType, type FieldType } from './field-types';
import { getFieldValues } from './field-values';

const SUPPORTED_CHARACTERS = /^[\w &@%/\\',.:()"[\]{}+><=*-]+$/;

const FIELD_PREFIX = String.raw`[\w.]+:`;
const RANGE = String.raw`\[(\S+) TO ([^\s\]]+)\]`;
const BARE_WORD = String.raw`[\w*][\w*.'+-]*`;
const TOKEN = new RegExp(['[()]', FIELD_PREFIX, QUOTED_PHRASE, RANGE, BARE_WORD].join('|'), 'g');
const RANGE_TOKEN = new RegExp(`^${RANGE}$`);

// Like openFDA's analyser, this keeps accents and inner apostrophes.
const INDEXED_WORD = /[\p{L}\p{N}]+(?:['.][\p{L}\p{N}]+)*/gu;

type ValuePredicate = (value: string) => boolean;

export function parseSearch(endpoint: OpenFdaEndpoint, search: string): RecordPredicate {
  if (!SUPPORTED_CHARACTERS.test(search)) throw new Error(`Search not supported: ${search}`);

  // Food, drug and device recalls share one index; openFDA appends this without parentheses.
  const suffix = endpoint === 'device/enforcement' ? ' AND product_type:devices' : '';
  return parseExpression(search + suffix, {
    tokenPattern: TOKEN,
    fieldPattern: /^([\w.]+):$/,
    implicitOperator: 'OR',
    createPredicate: (field, token) => createRecordPredicate(endpoint, field, token),
  });
}

function createRecordPredicate(
  endpoint: OpenFdaEndpoint,
  field: string | null,
  token: string,
): RecordPredicate {
  if (field === null) throw new Error(`A value without a field searches every field: ${token}`);
  if (field === '_exists_') return (record) => getFieldValues(record, token).length > 0;

  const matchesValue = createValuePredicate(getFieldType(endpoint, field), token);
  return (record) => getFieldValues(record, getFieldPath(field)).some(matchesValue);
}

function createValuePredicate(fieldType: FieldType, token: string): ValuePredicate {
  const isQuoted = token.startsWith('"');
  const text = isQuoted ? token.slice(1, -1) : token;
  if (fieldType === 'date') return createDatePredicate(text);
  if (RANGE_TOKEN.test(token)) throw new Error(`A range needs a date field: ${token}`);
  if (fieldType === 'long' && !/^\d+$/.test(text)) throw new SyntaxError(`Invalid number: ${text}`);
  if (isQuoted && text.includes('*')) throw new Error(`A quoted * is not a wildcard: ${token}`);
  if (text.includes('*')) return createWildcardPredicate(fieldType, text);
  if (fieldType !== 'text') return (value) => value === text;

  const phrase = ` ${splitIndexedWords(text).join(' ')} `;
  return (value) => ` ${splitIndexedWords(value).join(' ')} `.includes(phrase);
}

/** Elasticsearch does not split a wildcard into words, and ignores case in text fields only. */
function createWildcardPredicate(fieldType: FieldType, wildcard: string): ValuePredicate {
  if (fieldType === 'text' && /[+-]/.test(wildcard)) {
    throw new Error(`A wildcard cannot match across indexed words: ${wildcard}`);
  }
  const source = `^${wildcard.split('*').map(escapeRegExp).join('.*')}$`;
  const pattern = new RegExp(source, fieldType === 'keyword' ? '' : 'i');
  return fieldType === 'keyword'
    ? (value) => pattern.test(value)
    : (value) => splitIndexedWords(value).some((word) => pattern.test(word));
}

/** `text` is one day or an inclusive range. */
function createDatePredicate(text: string): ValuePredicate {
  const [, startText = text, endText = text] = RANGE_TOKEN.exec(text) ?? [];
  const start = getDateDigits(parseQueryDate(startText));
  const end = getDateDigits(parseQueryDate(endText));
  return (value) => start <= getDateDigits(value) && getDateDigits(value) <= end;
}

function parseQueryDate(text: string): CalendarDate {
  const date = parseCalendarDate(text, ['YYYY-MM-DD', 'YYYYMMDD']);
  if (!date) throw new SyntaxError(`Invalid date: ${text}`);
  return date;
}

/** `YYYYMMDD`, the format of the drug and enforcement endpoints. */
export function getDateDigits(date: string): string {
  return date.replaceAll('-', '');
}

function splitIndexedWords(text: string): string[] {
  return text.toLowerCase().match(INDEXED_WORD) ?? [];
}
