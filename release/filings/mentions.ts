import intersectionBy from 'lodash/intersectionBy';

import { foldText } from '@/models/text-folding';

import type { Span } from '../labels/text/spans';
import { isApplicationSubject, WORD, type WordClassifier } from './lexicon';
import { getNameShape, isEnglish } from './name-shapes';
import { anyOf, compileCues, FUNCTION_WORD, PRODUCT_NOUN } from './patterns';
import type { MedicineName, NameType } from './statement';

export interface Medicine {
  names: MedicineName[];
}

/** One medicine in a sentence, with the synonyms that stand beside it. */
export interface Mention extends Span {
  names: [MedicineName, ...MedicineName[]];
  isApplicationSubject: boolean;
}

/** The earlier members of a list, which may be unrecognised: "aspirin, heparin and ". */
const LIST_START = '(?:(?:[\\w-]+, )*[\\w-]+(?: \\([^()]*\\))?,? (?:and|or) )?';
/** The medicine is a comparator, a companion or an earlier treatment. */
const AFTER_SECONDARY_ROLE = compileCues(
  `(?:\\+|… (?:with|to)|\\b${anyOf(`without, onto, plus, versus, vs\\.?, than, over, against, after, following, prior,
    unlike, succeeds, replaces, includ(?:ing|ed), such as, failed, received?, receiving, tak(?:e|ing)(?: an?)?, tolerate, referenc\\w+, rel(?:y|ies|ying) on,
    (?:versions?|forms?|prodrug|inhibitor|reversal|sales) of, (?:exclusivity|voucher .* approval) (?:for|of), revenues? (?:of|from), (?:progress\\w+|controlled) on,
    (?:conjunction|along|together|treatment|therapy|use|\\w+ed) with,
    (?:compared|comparing \\S+|resistant|refractory|intolerant|\\w*similar(?: \\w+)?|alternative|successor|addition|adjunct|added|\\w+erior\\w*|\\w*equivalen\\w+) (?:to|of)`)}) ${LIST_START}(?:oral |intravenous |\\w+-dose )?$`,
  `\\bcombinations? with (?:(?!${FUNCTION_WORD})[\\w'-]+ ){0,4}${LIST_START}$`,
);
/** After another medicine: "X with Y", "X, a prodrug of Y" and "X for patients on Y". */
const DESCRIPTION_GAPS = [
  /^(?!.* and ).*\bwith $/i,
  /^[®™)]*(?:,| is) (?:an?|its|our|the company's) (?!.* (?:and|but|while|for) )/i,
  /\b(?:patients|adults|children) (?!.* and )[a-z -]*$/,
  /\b(?:effects? of|eligible for|(?:market\w*|known) as|formerly|(?:brand|trade|proprietary) name|be the first|combination of \S+ and) $/,
];
const SYNONYM_GAP =
  /^[®™]?(?:(?: [\w%.®™-]+){0,2}(?: suspension| solution| injection)? ?\((?:[\w-]+ ){0,3}"?|\/|\)?[,;]? \(?(?:formerly|previously|also)(?: known as| referred to as| called)? )$/;
const LIST_GAP = /^[®™)]*(?: [\d.]+ mg| \([^()]*\))?(?:,|,? and|,? or) $/;
/** In parentheses, an ingredient identifies a name, and a code a salt or a described product. */
const IDENTIFIED_PRODUCTS: Partial<Record<NameType, RegExp>> = {
  ingredient: /[A-Z\d]\S* \($/,
  code: compileCues(`(?:${PRODUCT_NOUN}|[a-z]{5}ate) \\($`),
};
const NAME_END = /^ (?:\(|(?:for|in|is|was|has|will|would) )/;
const SECOND_WORD = /^ (?:(?:[Aa]lfa|[Pp]egol|acid|[A-Za-z]+oxil)\b|[A-Z]{2,3}(?=[®™]))/;

/** The medicines that `sentence` names, without comparators and companions. */
export function findMentions(sentence: string, classifyWord: WordClassifier): Mention[] {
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

    const span = { start, end: start + text.length };
    const names: Mention['names'] = [{ text, type: isKnown ? wordClass : 'ingredient' }];
    const mention = { ...span, names, isApplicationSubject: isApplicationSubject(sentence, span) };
    if (previous && extendMention(previous, mention, sentence)) continue;
    // A salt or a dosage form after a name: "veltranib HBr", "Veltrana Depot".
    const gap = previous ? sentence.slice(previous.end, start) : '';
    if (gap === '-' || (/^[®™]? $/.test(gap) && getNameShape(word)?.spelling === 'common'))
      continue;
    if (isKnown || (isAcid && mention.isApplicationSubject)) mentions.push(mention);
  }

  let isSecondary = false;
  return mentions.filter((mention, index) => {
    const gap = sentence.slice(mentions[index - 1]?.end ?? 0, mention.start);
    const isDescription =
      index > 0 && !mention.isApplicationSubject && DESCRIPTION_GAPS.some((cue) => cue.test(gap));
    isSecondary =
      AFTER_SECONDARY_ROLE.test(gap) || isDescription || (isSecondary && LIST_GAP.test(gap));
    const isModifier = /^[®™]?-(?:[a-z,]| (?:and|or) )/.test(sentence.slice(mention.end));
    return !isSecondary && !isModifier && !isAside(mention, sentence);
  });
}

/** Whether `mention` stands in a list such as "X and Y", where a date may belong to either. */
export function isListed(mention: Mention, mentions: Mention[], sentence: string): boolean {
  return mentions.some((other) => {
    const [first, last] = other.start < mention.start ? [other, mention] : [mention, other];
    return !isSameMedicine(first, last) && LIST_GAP.test(sentence.slice(first.end, last.start));
  });
}

export function isSameMedicine(first: Medicine, second: Medicine): boolean {
  return intersectionBy(first.names, second.names, (name) => foldText(name.text)).length > 0;
}

/** A name in parentheses is a trial's or an example, unless it identifies the product before it. */
function isAside({ names, start }: Mention, sentence: string): boolean {
  const before = sentence.slice(0, start);
  const isIdentifier = IDENTIFIED_PRODUCTS[names[0].type]?.test(before);
  return before.lastIndexOf('(') > before.lastIndexOf(')') && !isIdentifier;
}

/** Adds `next` to `mention` if it is a further word, component or synonym of the same medicine. */
function extendMention(mention: Mention, next: Mention, sentence: string): boolean {
  const gap = sentence.slice(mention.end, next.start);
  const lastName = mention.names.at(-1) ?? mention.names[0];
  const [nextName] = next.names;
  const names = [lastName, nextName];
  const areIngredients =
    names.every(({ type }) => type === 'ingredient') && !isSameMedicine(mention, next);
  const isInParentheses = /\([^)]*$/.test(sentence.slice(mention.start, next.start));
  const isCombination =
    /^(?: [\d.]+ mg)? ?\/ ?$/.test(gap) ||
    (/^(?: [\d.]+ mg)? and $/.test(gap) && mention.isApplicationSubject) ||
    (isInParentheses && LIST_GAP.test(gap));
  const isApposition =
    gap === ', ' && lastName.type === 'code' && sentence.startsWith(', is ', next.end);
  const isAlias = (isApposition || /^(?:[®™]|, or) $/.test(gap)) && lastName.type !== nextName.type;
  const areBrands = names.every(({ type, text }) => type === 'brand' && !isEnglish(text));
  const isOneName = areIngredients || (areBrands && NAME_END.test(sentence.slice(next.end)));

  if (isOneName && /^[®™]? $/.test(gap)) lastName.text += ` ${nextName.text}`;
  else if (areIngredients && isCombination) lastName.text += `/${nextName.text}`;
  else if (SYNONYM_GAP.test(gap) || isAlias) mention.names.push(nextName);
  else return false;

  mention.end = next.end;
  mention.isApplicationSubject ||= next.isApplicationSubject;
  return true;
}
