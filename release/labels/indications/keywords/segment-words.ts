import { matchFrom } from '../../text/patterns';
import { findOverlap, type Span } from '../../text/spans';
import { isConnective } from '../../vocabulary';
import { NOUN } from '../statement/grammar';
import type { Segment } from '../structure/segments';
import { createKeyword, isKind, splitKeywords, type Keyword, type Kind } from './keywords';

// "HR-positive/HER2-negative" requires both results.
const SLASH_PATTERN = /(?<=(?<!positive|negative|\+)\s?\/\s?)/y;
// No statement of this length is read, and the limit keeps the search for exclusions linear.
const MAX_KEYWORD_COUNT = 5000;
const LAST_KINDS: Kind[] = ['person', 'disease', 'instance'];
const MAX_FRONTED_WORD_COUNT = 36;
const FRONTED_ENDS: Kind[] = ['exclusion', 'age'];
const CAPITALISED_PATTERN = /[A-Z](?<=[a-z)\]*]\s{1,9}.)[a-z]+\b(?!['’]|\s[A-Z\d]+\b)/y;

/** Brackets count only where they restate their phrase: as an age, a result or a list of names. */
function addBracket({ words, otherWords }: Segment, content: Keyword[]): void {
  const previous = words.at(-1);
  const isPlain = content.every((word) => !isConnective(word) || word.kind === 'example');
  if (isPlain && previous && isKind(previous, [...NOUN, 'restrictor', 'measure']))
    previous.members = content.filter(({ kind }) => kind === 'condition');
  const isChoice = content.some(({ kind, label }) => kind === 'example' || /\bor$/.test(label));
  const isKnown = isPlain && !content.some((word) => isKind(word, ['unknown', 'exclusion']));
  if (!isChoice && (isKnown || content.findLastIndex(({ ageLimit }) => ageLimit) === 0))
    words.push(...content.filter((word) => isKind(word, ['age', 'weight', 'biomarker'])));
  else if ((previous?.ageLimit ? /^or$/ : /^unless/).test(content[0]?.label ?? ''))
    words.push(...content);
  else otherWords.push(...content.filter(({ kind, ageLimit }) => ageLimit || kind === 'weight'));
}

/** The subject names the product and its class. Only a regimen or a fronted phrase there counts. */
function removeSubject({ words, otherWords }: Segment, verb: Span): void {
  const earlier = words.splice(0, words.findLastIndex(({ start }) => start < verb.end) + 1);
  const subject = earlier.filter(({ end }) => end <= verb.start);
  const end = subject.findLastIndex((word) => word.label === ',' || isKind(word, FRONTED_ENDS));
  const isFronted = end < MAX_FRONTED_WORD_COUNT && /^(?:in|for|as)$/.test(subject[0]?.label ?? '');
  const start = subject.findIndex(({ kind }) => kind === 'regimen');
  words.unshift(createKeyword('item', verb));
  if (isFronted) words.unshift(...subject.splice(0, end + 1));
  else if (start !== -1) words.unshift(...subject.splice(start));
  otherWords.push(...subject);
}

/** The conjunction that a slash stands for, or a capital which is all that remains of a bullet. */
function inferConjunction(text: string, { kind, start }: Keyword, lastKind: Kind): string | false {
  const isAlike = lastKind === kind && kind !== 'unknown';
  if (isAlike && matchFrom(SLASH_PATTERN, text, start)) return 'or';
  const followsSite = lastKind === 'restrictor' && text[start - 2] === ')';
  const mayEndItem = followsSite || lastKind === 'condition' || LAST_KINDS.includes(lastKind);
  const isNewItem = mayEndItem && !LAST_KINDS.includes(kind) && !isConnective({ kind });
  return isNewItem && kind !== 'symptom' && !!matchFrom(CAPITALISED_PATTERN, text, start) && ';';
}

/** Each exclusion becomes one word, so that no later step can take a term from it. */
function setSegmentWords(text: string, segment: Segment, keywords: Keyword[]): void {
  const { words, clause, ruledOut, verb } = segment;
  const bracketed: Keyword[] = [];
  const clauseStart = segment.end - clause.length;
  let readEnd = clauseStart;
  for (const keyword of keywords.slice(0, MAX_KEYWORD_COUNT)) {
    if (keyword.start < readEnd) continue;
    const exclusion = ruledOut[0] && findOverlap(keyword, ruledOut);
    const wording = exclusion && text.slice(exclusion.start, exclusion.end);
    const word = exclusion ? createKeyword('exclusion', exclusion, wording) : keyword;
    const isBracketed = clause[word.start - clauseStart] === '_';
    if (!isBracketed && bracketed.length > 0) addBracket(segment, bracketed.splice(0));
    const conjunction = !isBracketed && inferConjunction(text, word, words.at(-1)?.kind ?? 'item');
    if (conjunction) words.push(createKeyword('conjunction', word, conjunction));
    (isBracketed ? bracketed : words).push(word);
    readEnd = word.end;
  }
  if (bracketed.length > 0) addBracket(segment, bracketed);
  if (verb) removeSubject(segment, verb);
}

/** Sets `words` of the uses and headings. Other segments are blanked, so no badge can come from them. */
export function assignWords(text: string, segments: Segment[]): void {
  const readable = segments.filter(({ isUse, role }) => isUse || role === 'heading');
  const blanked = readable.reduce((kept, each) => kept.padEnd(each.start) + each.text, '');
  const keywords = splitKeywords(blanked);
  let end = 0;
  for (const segment of readable) {
    const start = end;
    while ((keywords[end]?.start ?? segment.end) < segment.end) end += 1;
    setSegmentWords(text, segment, keywords.slice(start, end));
  }
}
