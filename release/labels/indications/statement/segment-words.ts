import dropWhile from 'lodash/dropWhile';

import type { Span } from '@/models/label/passage';
import { shiftSpan } from '@/models/label/spans';

import { overlapsAny, selectSpansWithin, sortSpans } from '../../text/spans';
import { splitTokens } from '../../text/tokens';
import { findBrackets } from '../brackets';
import { findKeywords } from '../keywords/find-keywords';
import { createKeyword, isKind, type Keyword } from '../keywords/keyword';
import type { OutlineNode } from '../structure/outline';
import { findUseVerb } from '../structure/sentence-role';
import { joinAlternatives } from './alternatives';

/** Brackets are read only where they restate their phrase: an age, or a plain list of names. */
function readBracket(words: Keyword[]): Keyword[] {
  const holds = (...kinds: Keyword['kind'][]): boolean =>
    words.some((word) => isKind(word, ...kinds));
  if (holds('digression', 'aside', 'exclusion', 'clause')) return [];
  const isChoice = holds('example') || words.some(({ label }) => label === 'or');
  const isList = !holds('preposition', 'setting', 'cause');
  return words.flatMap((word) => {
    if (isKind(word, 'age', 'weight', 'biomarker')) return isChoice ? [] : word;
    return word.kind === 'condition' && isList && !word.isGeneral
      ? { ...word, isBracketed: true }
      : [];
  });
}

/** The subject names the product and its class. Only a regimen or a fronted phrase there counts. */
function removeSubject({ clause, end }: OutlineNode, words: Keyword[]): Keyword[] {
  const span = findUseVerb(clause);
  if (!span) return words;
  const verb = createKeyword('useVerb', shiftSpan(span, end - clause.length));
  const subject = words.filter((word) => word.end <= verb.start);
  const index = subject.findIndex((word, position) =>
    isKind(word, position === 0 ? 'preposition' : 'regimen', 'regimen'),
  );
  const predicate = words.filter(({ start }) => start >= verb.end);
  // In "approved Zorvex tablets for …" the product follows the verb.
  const isActive = /approv\w+$/i.test(clause.slice(span.start, span.end));
  return [
    ...(index === -1 ? [] : subject.slice(index)),
    verb,
    ...dropWhile(predicate, (word) => isActive && !/^(?:for|to|as)$/.test(word.label)),
  ];
}

/** Returns a function that lists the words of a segment of `text`. An exclusion is one word. */
export function createWordReader(text: string, ruledOut: Span[]): (node: OutlineNode) => Keyword[] {
  const tokens = splitTokens(text);
  const keywords = findKeywords(text, tokens);

  return (node) => {
    const candidates = sortSpans([
      ...selectSpansWithin(node, ruledOut).map((span) => createKeyword('exclusion', span)),
      ...selectSpansWithin(node, keywords).filter((keyword) => !overlapsAny(keyword, ruledOut)),
      ...selectSpansWithin(node, tokens).map((token) => createKeyword('word', token)),
    ]);
    let end = node.end - node.clause.length;
    const allWords = candidates.filter((word) => word.start >= end && (end = word.end));
    const brackets = findBrackets(node.text).map((span) => shiftSpan(span, node.start));
    const words = sortSpans([
      ...allWords.filter(({ start }) => !overlapsAny({ start, end: start }, brackets)),
      ...brackets.flatMap((bracket) => readBracket(selectSpansWithin(bracket, allWords))),
    ])
      .filter(({ kind }) => kind !== 'filler')
      .map((word, index, others) => {
        const isNarrowed =
          word.isGeneral &&
          (isKind(others[index - 1], 'word', 'condition', 'announcement') ||
            isKind(others[index + 1], 'word', 'cause') ||
            others[index + 1]?.label === 'of');
        return isNarrowed ? createKeyword('word', word) : word;
      });
    return joinAlternatives(text, node.role === 'fragment' ? words : removeSubject(node, words));
  };
}
