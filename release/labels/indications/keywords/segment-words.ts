import dropRightWhile from 'lodash/dropRightWhile';
import dropWhile from 'lodash/dropWhile';

import type { Span } from '@/models/label/passage';

import { matchFrom } from '../../text/patterns';
import { findOverlap, selectSpansWithin } from '../../text/spans';
import { CONNECTIVE_KINDS } from '../../vocabulary';
import { NOUN } from '../statement/grammar';
import type { Segment } from '../structure/segments';
import { createKeyword, isKind, splitKeywords, type Keyword } from './keywords';

// "HR-positive/HER2-negative" requires both results.
const SLASH_PATTERN = /(?<=(?<!positive|negative|\+)\s?\/\s?)/y;
const CAPITALISED_PATTERN = /[A-Z](?<=[a-z)\]*]\s{1,9}.)[a-z]+\b(?!['’]|\s[A-Z\d]+\b)/y;

/** Brackets count only where they restate their phrase: as an age, a result or a list of names. */
function addBracket(words: Keyword[], content: Keyword[]): void {
  const previous = words.at(-1);
  const kinds = content.map(({ kind }) => kind);
  const isPlain = kinds.every((kind) => !CONNECTIVE_KINDS.includes(kind) || kind === 'example');
  if (isPlain && previous && isKind(previous, [...NOUN, 'restrictor', 'measure']))
    previous.members = content.filter(({ kind }) => kind === 'condition');
  if (content[0]?.label === 'or' && previous?.ageLimit) words.pop();
  if (kinds.includes('example') || content.some(({ label }) => /^(?:, )?or$/.test(label))) return;
  const qualifiers = content.filter((word) => isKind(word, ['age', 'weight', 'biomarker']));
  if (isPlain && !kinds.includes('unknown') && !kinds.includes('exclusion'))
    words.push(...qualifiers);
  else if (content[0]?.ageLimit) words.push(content[0]);
}

/** The subject names the product and its class. Only a regimen or a fronted phrase there counts. */
function removeSubject(words: Keyword[], verb: Span): Keyword[] {
  const subject = words.filter(({ end }) => end <= verb.start);
  const fronted = isKind(subject[0], ['preposition'])
    ? dropRightWhile(subject, ({ kind, label }) => label !== ',' && kind !== 'exclusion')
    : dropWhile(subject, ({ kind }) => kind !== 'regimen');
  const predicate = words.filter(({ start }) => start >= verb.end);
  return fronted.concat(createKeyword('item', verb), predicate);
}

/** The conjunction that a slash stands for, or a capital which is all that remains of a bullet. */
function findImpliedConjunction(text: string, word: Keyword, previous?: Keyword): string | null {
  const isAlike = previous?.kind === word.kind && word.kind !== 'unknown';
  if (isAlike && matchFrom(SLASH_PATTERN, text, word.start)) return 'or';
  const followsSite = previous?.kind === 'restrictor' && text[word.start - 2] === ')';
  const mayEndItem =
    followsSite || isKind(previous, ['condition', 'person', 'disease', 'instance']);
  const mayStartItem = !isKind(word, ['person', 'disease', 'instance', 'symptom']);
  const isNewItem = mayEndItem && mayStartItem && !CONNECTIVE_KINDS.includes(word.kind);
  return isNewItem && matchFrom(CAPITALISED_PATTERN, text, word.start) ? ';' : null;
}

/** Each exclusion becomes one word without content, so that nothing after this step can read it. */
function listSegmentWords(text: string, segment: Segment, keywords: Keyword[]): Keyword[] {
  const words: Keyword[] = [];
  const bracketed: Keyword[] = [];
  let readEnd = segment.end - segment.clause.length;
  for (const keyword of selectSpansWithin(segment, keywords)) {
    if (keyword.start < readEnd) continue;
    const exclusion = findOverlap(keyword, segment.ruledOut);
    const word = exclusion ? createKeyword('exclusion', exclusion) : keyword;
    const bracket = findOverlap({ start: word.start, end: word.start }, segment.brackets);
    if (bracketed.length > 0 && (!bracket || bracket.start >= readEnd))
      addBracket(words, bracketed.splice(0));
    const conjunction = !bracket && findImpliedConjunction(text, word, words.at(-1));
    if (conjunction) words.push(createKeyword('conjunction', word, conjunction));
    (bracket ? bracketed : words).push(word);
    readEnd = word.end;
  }
  if (bracketed.length > 0) addBracket(words, bracketed);
  return segment.verb ? removeSubject(words, segment.verb) : words;
}

/** Sets `words` of the uses and headings. Other segments are blanked, so no badge can come from them. */
export function assignWords(text: string, segments: Segment[]): void {
  const readable = segments.filter(({ isUse, role }) => isUse || role === 'heading');
  const blanked = readable.reduce((kept, each) => kept.padEnd(each.start) + each.text, '');
  const keywords = splitKeywords(blanked);
  for (const segment of readable) segment.words = listSegmentWords(text, segment, keywords);
}
