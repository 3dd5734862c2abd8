import dropWhile from 'lodash/dropWhile';

import type { Span } from '@/models/label/passage';
import { shiftSpan } from '@/models/label/spans';

import { findBrackets, overlapsAny, selectSpansWithin, sortSpans } from '../../text/spans';
import { isGeneral } from '../../vocabulary/conditions/hierarchy';
import { joinLabels } from '../../vocabulary/running-text';
import {
  createKeyword,
  isKind,
  splitKeywords,
  type Keyword,
  type Kind,
} from '../keywords/keywords';
import type { Segment } from '../structure/segments';

function holdsKind(words: Keyword[], ...kinds: Kind[]): boolean {
  return words.some(({ kind }) => kinds.includes(kind));
}

/** Brackets are read only where they restate their phrase: an age, or a plain list of names. */
function readBracket(words: Keyword[]): Keyword[] {
  if (holdsKind(words, 'digression', 'aside', 'exclusion', 'clause')) return [];
  const isChoice = words.some(({ label }) => label === 'or' || label === 'including');
  const isList = !holdsKind(words, 'preposition', 'setting', 'cause');
  return words.flatMap((word) => {
    if (isKind(word, 'age', 'weight')) return isChoice ? [] : word;
    if (word.kind === 'biomarker') return isChoice || holdsKind(words, 'word') ? [] : word;
    return isList && word.kind === 'condition' ? { ...word, isBracketed: true } : [];
  });
}

/** The subject names the product and its class. Only a regimen or a fronted phrase there counts. */
function removeSubject(text: string, words: Keyword[], verb: Span): Keyword[] {
  const subject = words.filter(({ end }) => end <= verb.start);
  const predicate = words.filter(({ start }) => start >= verb.end);
  // In "approved Zorvex tablets for …" the product follows the verb.
  const isActive = /approv\w+$/i.test(text.slice(verb.start, verb.end));
  return [
    ...dropWhile(subject, ({ kind }) => kind !== 'regimen' && words[0]?.kind !== 'preposition'),
    createKeyword('useVerb', verb, 'for'),
    ...dropWhile(predicate, ({ label }) => isActive && !['for', 'to', 'as'].includes(label)),
  ];
}

/** Qualifiers of one family can be alternatives: "newly diagnosed or relapsed". */
function getFamily(word?: Keyword): string | undefined {
  if (isKind(word, 'stage', 'severity', 'line')) return 'course';
  return isKind(word, 'biomarker', 'regimen') ? word?.kind : undefined;
}

/** Appends `word`, and makes one word of a list of qualifiers that it ends, in the text's wording. */
function appendWord(words: Keyword[], word: Keyword): void {
  let separator = words.at(-1)?.label ?? '';
  // "HR+ and HER2-" requires both, but no disease has two stages at once.
  const isChoice = separator === 'or' || (separator === 'and' && word.kind !== 'biomarker');
  let list = word;
  while (isChoice && getFamily(word)) {
    const index = words.findLastIndex(
      ({ label }) => label !== ',' && (list !== word || label !== separator),
    );
    const member = words[index];
    if (!member || getFamily(member) !== getFamily(word)) break;
    if (list !== word && member.kind !== list.alternatives?.[0]?.kind) break;
    if (list !== word) separator = index === words.length - 1 ? '' : ',';
    const alternatives = [member, list].flatMap((each) => each.alternatives ?? each);
    const label = joinLabels(member.label, separator, list.label);
    list = { ...list, start: member.start, label, alternatives };
    words.length = index;
  }
  words.push(list);
}

/** Each exclusion becomes one word without content, and brackets keep only what is read of them. */
function selectReadableWords(segment: Segment, keywords: Keyword[]): Keyword[] {
  const { start, end, clause, ruledOut } = segment;
  const words = selectSpansWithin({ start: end - clause.length, end }, keywords)
    .filter((word) => word.kind !== 'filler' && !overlapsAny(word, ruledOut))
    .concat(ruledOut.map((span) => createKeyword('exclusion', span)));
  const brackets = findBrackets(segment.text).map((span) => shiftSpan(span, start));
  if (brackets.length + ruledOut.length === 0) return words;
  const sorted = sortSpans(words);
  return sortSpans([
    ...sorted.filter((word) => !overlapsAny({ start: word.start, end: word.start }, brackets)),
    ...brackets.flatMap((bracket) => readBracket(selectSpansWithin(bracket, sorted))),
  ]);
}

function listSegmentWords(text: string, segment: Segment, keywords: Keyword[]): Keyword[] {
  const words: Keyword[] = [];
  selectReadableWords(segment, keywords).forEach((word, index, others) => {
    const previous = others[index - 1];
    const hasSlash = previous?.kind === word.kind && text[previous.end] === '/';
    if (hasSlash && !isKind(word, 'word', 'biomarker'))
      words.push(createKeyword('conjunction', word, 'or'));
    const isUnknown =
      word.kind === 'condition' && isGeneral(word.label) && isNarrowed(previous, others[index + 1]);
    appendWord(words, isUnknown ? createKeyword('word', word) : word);
  });
  return segment.verb ? removeSubject(text, words, segment.verb) : words;
}

/** "Vulvovaginal cancer" and "cancer of the ureter" are not all cancer. */
function isNarrowed(previous?: Keyword, next?: Keyword): boolean {
  return (
    isKind(previous, 'word', 'condition', 'announcement') ||
    isKind(next, 'word', 'cause') ||
    /^(?:of|therapy)$/.test(next?.label ?? '')
  );
}

/** Sets `words` of the uses and headings. Other segments are blanked, so no badge can come from them. */
export function assignWords(text: string, segments: Segment[]): void {
  const readable = segments.filter(({ isUse, role }) => isUse || role === 'heading');
  const keywords = splitKeywords(
    readable.reduce((kept, each) => kept.padEnd(each.start) + each.text, ''),
  );
  for (const segment of readable) segment.words = listSegmentWords(text, segment, keywords);
}
