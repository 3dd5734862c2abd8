import type { Span } from '../labels/text/spans';
import type { FilingDocument } from './filing-document';
import { isListed, isSameMedicine, type Mention } from './mentions';
import { isConditionWord } from './name-shapes';
import { anyOf, APPLICATION } from './patterns';
import { addSynonyms } from './synonyms';

/** The one medicine that some text is about. `ambiguous` if there may be several, or an unnamed one. */
export type Topic = Mention | 'ambiguous' | 'none';

/** "The weekly patch was accepted" and "a second NDA" have a subject, but no name. */
const DESCRIBED_PRODUCT = new RegExp(
  `^\\W*(?:the|our) (?:(?!${APPLICATION}|supplement|response|product|FDA)\\S+ ){1,3}(?:was|is|has been) (?:accepted|filed|under)|` +
    `\\b(?:another|second|separate|additional) (?:\\S+ ){0,3}?${APPLICATION}|^\\W*separately`,
  'i',
);
const NOUN_PHRASE = `(?:(?!${anyOf('for, in, of, to, with, and, by, on, as, is, was, has, will, that, which, under')}\\b)[\\w'/-]+ ?)+`;
/** So have "the NDA for our patch" and "the OXC NDA", unless the object is a use or a review. */
const APPLICATION_OBJECTS = [
  new RegExp(
    `(?<=${APPLICATION}[")]* for |(?:date|, 20\\d\\d)\\W* for (?=our|its|the company's))${NOUN_PHRASE}`,
    'i',
  ),
  /(?<=(?:date|, 20\d\d)\W* for )(?!FDA)[A-Z]{3,}|\b(?!FDA)[A-Z]{3,}(?=\)? s?(?:NDA|BLA))/,
];
const USE_OR_REVIEW = new RegExp(
  `${APPLICATION}|indication|review|approval|^(?:the )?${anyOf('marketing, use\\b, treatment, prevention, management, patients, adult, children, drugs, medicines, therapies')}`,
  'i',
);
const DISEASE_STAGE = /^(?:(?:relapsed|refractory|advanced|recurrent|or)[ /])+/i;
/** After a medicine, a parenthesis, a companion and a name such as "from Aldane" are no second one. */
const DETAILS = new RegExp(
  anyOf(`(?:^|\\()[^()]*\\), \\b(?:combination with|[Pp]lus|versus|(?:refractory|intolerant) to) \\S+,
    \\b(?:with|from|by|in|at|to)(?: the)?(?: [A-Z][\\w-]+)+`),
  'g',
);

/** The topic of `sentence`, or of its part at `span`. An application's subject outranks earlier names. */
export function readTopic(document: FilingDocument, sentence: string, span?: Span): Topic {
  const { start, end } = span ?? { start: 0, end: sentence.length };
  const text = sentence.slice(start, end);
  const sentenceMentions = document.findMentions(sentence);
  const mentions = sentenceMentions.filter(
    (mention) => mention.start >= start && mention.start < end,
  );
  const subjectIndex = mentions.findIndex((mention) => mention.isApplicationSubject);
  const [first, ...others] = mentions.slice(Math.max(0, subjectIndex));
  if (!first) return hasOtherProduct(document, text) ? 'ambiguous' : 'none';
  const isLabel = first.start <= 1 && /^[®™)]*:/.test(sentence.slice(first.end));
  if (isLabel && !span) return first;

  const gaps = [first, ...others].map((mention, index) =>
    sentence.slice(mention.end, others[index]?.start ?? end).replace(DETAILS, ''),
  );
  const isSole =
    others.every((other) => areSynonyms(document, first, other)) &&
    !isListed(first, sentenceMentions, sentence) &&
    (first.isApplicationSubject || !gaps.some((gap) => hasOtherProduct(document, gap)));
  return isSole ? first : 'ambiguous';
}

/** Whether two mentions share a name, or `document` gives one as a name of the other. */
export function areSynonyms(document: FilingDocument, first: Mention, second: Mention): boolean {
  return (
    isSameMedicine(first, second) ||
    isSameMedicine({ names: addSynonyms(first.names, document) }, second) ||
    isSameMedicine(first, { names: addSynonyms(second.names, document) })
  );
}

function hasOtherProduct(document: FilingDocument, text: string): boolean {
  const objects = APPLICATION_OBJECTS.flatMap((pattern) => pattern.exec(text)?.[0].trim() ?? []);
  return (
    document.listNames(text).length > 0 || DESCRIBED_PRODUCT.test(text) || !objects.every(isUse)
  );
}

/** A condition has no determiner, and starts with a word of the vocabulary. */
function isUse(nounPhrase: string): boolean {
  const [word = ''] = nounPhrase.replace(DISEASE_STAGE, '').split(' ');
  const isCondition = !/^(?:the|an?)$/i.test(word) && isConditionWord(word);
  return isCondition || USE_OR_REVIEW.test(nounPhrase);
}
