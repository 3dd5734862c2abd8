import intersectionBy from 'lodash/intersectionBy';

import { foldText } from '@/models/text-folding';

import type { Span } from '../labels/text/spans';
import { isApplicationSubject, WORD, type WordClass } from './lexicon';
import { getNameShape } from './name-shapes';
import { anyOf } from './patterns';
import type { MedicineName } from './statement';

/** One medicine in a sentence, with the synonyms that stand beside it. */
export interface Mention extends Span {
  names: [MedicineName, ...MedicineName[]];
  isApplicationSubject: boolean;
}

/** The medicine is a comparator, a companion or an earlier treatment. */
const AFTER_SECONDARY_ROLE = new RegExp(
  `(?:\\+|… (?:with|to)|\\b${anyOf(`without, onto, plus, versus, vs\\.?, than, over, against, after, following, prior,
    includ(?:ing|ed), such as, failed, received, receiving, taking(?: an?)?, referenc\\w+, versions? of, exclusivity (?:for|of),
    sales of, revenues? (?:of|from),
    (?:combination|conjunction|along|together|treatment|therapy|use|\\w+ed) with,
    (?:compared|resistant|refractory|intolerant|\\w*similar|alternative|addition|adjunct|added|\\w+erior\\w*|\\w*equivalen\\w+) (?:to|of)`)}) (?:oral |intravenous |\\w+-dose )?$`,
  'i',
);
/** After another medicine: "X with Y", "X, a prodrug of Y" and "X for patients on Y". */
const DESCRIPTION_GAPS = [
  /^(?!.* and ).*\bwith $/i,
  /^[®™)]*(?:,| is) (?:an?|its|our|the company's) (?!.* (?:and|for) )/i,
  /\b(?:patients|adults|children) (?!.* and )[a-z -]*$/,
  /\b(?:effects? of|eligible for|(?:market\w*|known) as|formerly|combination of \S+ and) $/,
];
const SYNONYM_GAP =
  /^[®™]?(?:(?: [\w%.-]+){0,2} ?\((?:[\w-]+ ){0,3}"?|\/|\)?[,;]? \(?(?:formerly|previously|also)(?: known as| referred to as| called)? )$/;
const LIST_GAP = /^[®™)]*(?:,|,? and|,? or) $/;
const SECOND_WORD = /^ (?:(?:[Aa]lfa|[Pp]egol|acid|[A-Za-z]+oxil)\b|[A-Z]{2,3}(?=[®™]))/;

/** The medicines that `sentence` names, without comparators and companions. */
export function findMentions(
  sentence: string,
  classifyWord: (word: string) => WordClass,
): Mention[] {
  const mentions: Mention[] = [];
  for (const { 0: word, index: start } of sentence.matchAll(WORD)) {
    const previous = mentions.at(-1);
    if (previous && start < previous.end) continue;
    const text = word + (SECOND_WORD.exec(sentence.slice(start + word.length))?.[0] ?? '');
    const wordClass = classifyWord(word);
    const isKnown = wordClass !== 'unknown' && wordClass !== 'other';
    // An ingredient that the document does not establish may still belong to the name before it.
    const isAcid = text.endsWith('ic acid');
    if (!isKnown && !isAcid && getNameShape(word)?.type !== 'ingredient') continue;

    const mention = createMention(sentence, start, {
      text,
      type: isKnown ? wordClass : 'ingredient',
    });
    if (previous && extendMention(previous, mention, sentence)) continue;
    if (previous && isQualifier(word, sentence.slice(previous.end, start))) continue;
    if (isKnown || (isAcid && mention.isApplicationSubject)) mentions.push(mention);
  }

  let isSecondary = false;
  return mentions.filter((mention, index) => {
    const gap = sentence.slice(mentions[index - 1]?.end ?? 0, mention.start);
    isSecondary =
      AFTER_SECONDARY_ROLE.test(gap) ||
      (index > 0 &&
        !mention.isApplicationSubject &&
        DESCRIPTION_GAPS.some((cue) => cue.test(gap))) ||
      (isSecondary && LIST_GAP.test(gap));
    return !isSecondary && !isAside(mention, sentence);
  });
}

/** Whether `mention` stands in a list such as "X and Y", where a date may belong to either. */
export function isListed(mention: Mention, mentions: Mention[], sentence: string): boolean {
  return mentions.some(
    (other) =>
      LIST_GAP.test(sentence.slice(other.end, mention.start)) ||
      LIST_GAP.test(sentence.slice(mention.end, other.start)),
  );
}

export function isSameMedicine(
  first: { names: MedicineName[] },
  second: { names: MedicineName[] },
): boolean {
  return intersectionBy(first.names, second.names, (name) => foldText(name.text)).length > 0;
}

/** A name in parentheses is a trial's or an example, unless it is the ingredient of a name before. */
function isAside({ names, start }: Mention, sentence: string): boolean {
  const before = sentence.slice(0, start);
  const isIngredientOfName = names[0].type === 'ingredient' && /[A-Z\d]\S* \($/.test(before);
  return before.lastIndexOf('(') > before.lastIndexOf(')') && !isIngredientOfName;
}

/** A salt or a dosage form after a name: "veltranib HBr", "Veltrana Depot". */
function isQualifier(word: string, gap: string): boolean {
  return /^[®™]? $/.test(gap) && getNameShape(word)?.spelling === 'common';
}

function createMention(sentence: string, start: number, name: MedicineName): Mention {
  const span = { start, end: start + name.text.length };
  return { ...span, names: [name], isApplicationSubject: isApplicationSubject(sentence, span) };
}

/** Adds `next` to `mention` if it is a further word, component or synonym of the same medicine. */
function extendMention(mention: Mention, next: Mention, sentence: string): boolean {
  const gap = sentence.slice(mention.end, next.start);
  const lastName = mention.names.at(-1) ?? mention.names[0];
  const [nextName] = next.names;
  const areIngredients =
    lastName.type === 'ingredient' &&
    nextName.type === 'ingredient' &&
    !isSameMedicine(mention, next);
  const isInParentheses = /\([^)]*$/.test(sentence.slice(mention.start, next.start));
  const isCombination =
    /^(?: [\d.]+ mg)? ?\/ ?$/.test(gap) ||
    (gap === ' and ' && mention.isApplicationSubject) ||
    (isInParentheses && LIST_GAP.test(gap));
  const isAlias = /^(?:[®™]|, or) $/.test(gap) && lastName.type !== nextName.type;

  if (areIngredients && gap === ' ') lastName.text += ` ${nextName.text}`;
  else if (areIngredients && isCombination) lastName.text += `/${nextName.text}`;
  else if (SYNONYM_GAP.test(gap) || isAlias) mention.names.push(nextName);
  else return false;

  mention.end = next.end;
  mention.isApplicationSubject ||= next.isApplicationSubject;
  return true;
}
