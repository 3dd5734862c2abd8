import intersectionBy from 'lodash/intersectionBy';

import { foldText } from '@/models/text-folding';

import { getCoinedNameType } from './name-types';
import { BEFORE_OTHER_NOUN, readMention, type KnownNames, type Mention } from './read-mention';
import type { MedicineName } from './statement';

const WORD = /(?:[A-Z]\/)?[A-Za-z][A-Za-z\d]*(?:-[A-Za-z\d]+)*/g;
/** The medicine is a comparator, a companion or an earlier treatment. */
const AFTER_SECONDARY_ROLE =
  /(?:\b(?:with|without|onto|plus|versus|vs\.?|than|after|following|prior|including|failed|received|(?:compared|resistant|refractory|intolerant|biosimilar|alternative|addition|adjunct|added) (?:to|of)|referenc\w+|versions? of)|\+) $/i;

const SYNONYM_GAP =
  /^[®™]?(?:(?: [\w%.-]+){0,2} ?\((?:[\w-]+ ){0,3}[“"]?|\/|\)?[,;]? \(?(?:formerly|previously|also)(?: known as| referred to as| called)? )$/;
const LIST_GAP = /^[®™)]*(?:,|,? and|,? or) $/;

/** The medicines that `sentence` names, without comparators and companions. */
export function findMentions(sentence: string, knownNames: KnownNames): Mention[] {
  const mentions: Mention[] = [];
  for (const match of sentence.matchAll(WORD)) {
    const previous = mentions.at(-1);
    if (previous && match.index < previous.endIndex) continue;
    const mention = readMention(sentence, match, knownNames);
    if (mention && !(previous && extendMention(previous, mention, sentence)))
      mentions.push(mention);
  }

  let isSecondary = false;
  return mentions.filter(({ startIndex, names }, index) => {
    const gap = sentence.slice(mentions[index - 1]?.endIndex ?? 0, startIndex);
    isSecondary = AFTER_SECONDARY_ROLE.test(gap) || (isSecondary && LIST_GAP.test(gap));
    // A code in parentheses that follows no name is usually a trial's.
    const isAside = gap.endsWith('(') && names.every(({ type }) => type === 'code');
    return !isSecondary && !isAside;
  });
}

/** Whether `mention` stands in a list such as "X and Y", where a date may belong to either. */
export function isListed(mention: Mention, mentions: Mention[], sentence: string): boolean {
  return mentions.some(
    (other) =>
      LIST_GAP.test(sentence.slice(other.endIndex, mention.startIndex)) ||
      LIST_GAP.test(sentence.slice(mention.endIndex, other.startIndex)),
  );
}

export function isSameMedicine(
  first: { names: MedicineName[] },
  second: { names: MedicineName[] },
): boolean {
  return intersectionBy(first.names, second.names, (name) => foldText(name.text)).length > 0;
}

/** Whether `text` has a coined word besides the filer's name, which could be an unrecognised medicine. */
export function hasUnknownName(text: string, filer = ''): boolean {
  return [...text.matchAll(WORD)].some(
    ({ 0: word, index }) =>
      getCoinedNameType(word) !== null &&
      !foldText(filer).includes(foldText(word)) &&
      !BEFORE_OTHER_NOUN.test(text.slice(index + word.length)),
  );
}

/** Adds `next` to `mention` if it is a further word, component or synonym of the same medicine. */
function extendMention(mention: Mention, next: Mention, sentence: string): boolean {
  const gap = sentence.slice(mention.endIndex, next.startIndex);
  const lastName = mention.names.at(-1) ?? mention.names[0];
  const [nextName] = next.names;
  const areIngredients =
    lastName.type === 'ingredient' &&
    nextName.type === 'ingredient' &&
    !isSameMedicine(mention, next);
  const isInParentheses = /\([^)]*$/.test(sentence.slice(mention.startIndex, next.startIndex));
  const isCombination =
    /^(?: [\d.]+ mg)? ?\/ ?$/.test(gap) ||
    (gap === ' and ' && mention.isApplicationSubject) ||
    (isInParentheses && LIST_GAP.test(gap));

  if (areIngredients && gap === ' ') lastName.text += ` ${nextName.text}`;
  else if (areIngredients && isCombination) lastName.text += `/${nextName.text}`;
  else if (SYNONYM_GAP.test(gap) || (gap === ', or ' && lastName.type !== nextName.type)) {
    mention.names.push(nextName);
  } else return false;

  mention.endIndex = next.endIndex;
  mention.isApplicationSubject ||= next.isApplicationSubject;
  return true;
}
