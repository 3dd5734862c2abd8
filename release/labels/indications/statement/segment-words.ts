import dropWhile from 'lodash/dropWhile';
import flatMap from 'lodash/flatMap';

import type { Span } from '@/models/label/passage';
import { shiftSpan } from '@/models/label/spans';

import { compilePattern, matchFrom } from '../../text/patterns';
import { findBrackets, overlapsAny, selectSpansWithin, sortSpans } from '../../text/spans';
import { isGeneral, isSettingOnly } from '../../vocabulary/conditions/hierarchy';
import { CONDITION_NOUNS } from '../../vocabulary/nouns';
import { joinLabels } from '../../vocabulary/running-text';
import {
  createKeyword,
  isKind,
  splitKeywords,
  type Keyword,
  type Kind,
} from '../keywords/keywords';
import type { Segment } from '../structure/segments';

const SLASH_PATTERN = /^[\s)]*\/\s*$/;
// A lower-case word that is no adverb or participle.
const UNKNOWN_NOUN_PATTERN = compilePattern(
  ` (?!(?:${CONDITION_NOUNS.join('|')})s?\\b|\\w+(?:ly|ed|ing|ble|ive|ic|ous)\\b)[a-z]{4,}(?![\\w-])`,
  'y',
);

function holdsKind(words: Keyword[], ...kinds: Kind[]): boolean {
  return words.some(({ kind }) => kinds.includes(kind));
}

/** Brackets are read only where they restate their phrase: an age, or a plain list of names. */
function readBracket(words: Keyword[]): Keyword[] {
  const isChoice = words.some(({ label }) => label === 'or' || label === 'including');
  if (holdsKind(words, 'digression', 'aside', 'exclusion', 'clause'))
    return words.slice(0, 1).filter(({ ageLimit }) => ageLimit && !isChoice);
  const isList = !holdsKind(words, 'preposition', 'setting', 'cause');
  for (const word of words) word.isBracketed = word.kind === 'condition';
  return words.filter((word) => {
    if (word.kind === 'condition') return isList;
    return (
      !isChoice &&
      (isKind(word, 'age', 'weight') || (word.kind === 'biomarker' && !holdsKind(words, 'word')))
    );
  });
}

/** The subject names the product and its class. Only a regimen or a fronted phrase there counts. */
function removeSubject(text: string, words: Keyword[], verb: Span): Keyword[] {
  const subject = words.filter(({ end }) => end <= verb.start);
  const predicate = words.filter(({ start }) => start >= verb.end);
  // In "approved Zorvex tablets for …" the product follows the verb.
  const isActive = /approv\w+$/i.test(text.slice(verb.start, verb.end));
  const fronted = dropWhile(
    subject,
    ({ kind }) => kind !== 'regimen' && words[0]?.kind !== 'preposition',
  );
  // A condition within a regimen, such as the surgery between two courses, is no context.
  const isRegimen = fronted[0]?.kind === 'regimen';
  return fronted
    .filter(({ kind, label }) => !isRegimen || kind !== 'condition' || !isSettingOnly(label))
    .concat(
      createKeyword('useVerb', verb, 'for'),
      dropWhile(predicate, ({ label }) => isActive && !['for', 'to', 'as'].includes(label)),
    );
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
    list = createKeyword(word.kind, { start: member.start, end: word.end }, label, {
      alternatives,
    });
    words.length = index;
  }
  words.push(list);
}

/** Each exclusion becomes one word without content, and brackets keep only what is read of them. */
function selectReadableWords(segment: Segment, keywords: Keyword[]): Keyword[] {
  const { start, end, clause, ruledOut } = segment;
  const words = selectSpansWithin({ start: end - clause.length, end }, keywords);
  const brackets = findBrackets(segment.text).map((span) => shiftSpan(span, start));
  const exclusions = ruledOut.map((span) => createKeyword('exclusion', span));
  const included = words.filter((word) => !overlapsAny(word, ruledOut));
  const sorted = ruledOut.length === 0 ? words : sortSpans(included.concat(exclusions));
  const outside = sorted.filter(
    (word) => !overlapsAny({ start: word.start, end: word.start }, brackets),
  );
  const inside = flatMap(brackets, (bracket) => readBracket(selectSpansWithin(bracket, sorted)));
  return inside.length === 0 ? outside : sortSpans(outside.concat(inside));
}

function listSegmentWords(text: string, segment: Segment, keywords: Keyword[]): Keyword[] {
  const words: Keyword[] = [];
  selectReadableWords(segment, keywords).forEach((word, index, others) => {
    const [previous, next] = [others[index - 1], others[index + 1]];
    const hasSlash =
      word.kind !== 'word' &&
      previous?.kind === word.kind &&
      SLASH_PATTERN.test(text.slice(previous.end, word.start));
    // "HR-positive/HER2-negative" requires both results.
    if (hasSlash && !/-(?:positive|negative|low)$|wild-type$/.test(word.label))
      words.push(createKeyword('conjunction', word, 'or'));
    if (word.kind === 'condition' && next?.kind === 'word' && next.start === word.end + 1)
      word.isModifier = !!matchFrom(UNKNOWN_NOUN_PATTERN, text, word.end);
    const isUnknown =
      word.kind === 'condition' && isGeneral(word.label) && isNarrowed(previous, next);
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
