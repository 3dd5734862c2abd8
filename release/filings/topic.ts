import type { FilingDocument } from './filing-document';
import { isListed, isSameMedicine, type Mention } from './mentions';
import { isConditionWord } from './name-shapes';
import { anyOf, APPLICATION } from './patterns';
import type { Span } from './span';
import { addSynonyms } from './synonyms';

/** The one medicine that some text is about. `ambiguous` if there may be several, or an unnamed one. */
export type Topic = Mention | 'ambiguous' | 'none';

/** "The weekly patch was accepted" has a subject, but no name. */
const DESCRIBED_PRODUCT = new RegExp(
  `^\\W*(?:the|our) (?:(?!${APPLICATION}|supplement|response|product|FDA)\\S+ ){1,3}(?:was|is|has been) (?:accepted|filed|under)`,
  'i',
);
/** So have "the NDA for our patch" and "the OXC NDA", unless the word is a condition's. */
const APPLICATION_OBJECTS = [
  new RegExp(
    `(?<=${APPLICATION}[")]* for )(?:(?:the|our|its|an?|company's) )*(?!.{0,50}indication|${anyOf(`the, our, its, an?,
      company, this, these, that, which, both, review, filing, priority, standard, accelerated, substantive,
      formal, full, FDA, approval, marketing, use, treatment, prevention, management, patients, adults?, children`)}\\b)\\w+`,
    'i',
  ),
  /(?<=(?:date|, 20\d\d)\W* for )(?!FDA)[A-Z]{3,}|\b(?!FDA)[A-Z]{3,}(?=\)? s?(?:NDA|BLA))/,
  new RegExp(
    `(?<=(?:date|, 20\\d\\d)\\W* for (?:our|its|the company's) )(?!.{0,40}(?:${APPLICATION}|review))\\w+`,
    'i',
  ),
];
/** After a medicine, a parenthesis, a companion and a name such as "from Aldane" are no second one. */
const DETAILS = new RegExp(
  anyOf(`(?:^|\\()[^()]*\\), \\b(?:combination with|plus|versus|(?:refractory|intolerant) to) \\S+,
    \\b(?:with|from|by|in|at|to)(?: the)?(?: [A-Z][\\w-]+)+`),
  'g',
);
const FURTHER_APPLICATION = new RegExp(
  `\\b(?:another|second|separate|additional) (?:\\S+ ){0,3}?${APPLICATION}|^\\W*(?:additionally|separately)`,
  'i',
);

/** The topic of `sentence`, or of its part at `span`. An application's subject outranks earlier names. */
export function readTopic(document: FilingDocument, sentence: string, span?: Span): Topic {
  const { startIndex, endIndex } = span ?? { startIndex: 0, endIndex: sentence.length };
  const text = sentence.slice(startIndex, endIndex);
  const sentenceMentions = document.findMentions(sentence);
  const mentions = sentenceMentions.filter(
    (mention) => mention.startIndex >= startIndex && mention.startIndex < endIndex,
  );
  const subjectIndex = mentions.findIndex((mention) => mention.isApplicationSubject);
  const [first, ...others] = mentions.slice(Math.max(0, subjectIndex));
  if (!first) return hasOtherProduct(document, text) ? 'ambiguous' : 'none';

  const gaps = [first, ...others]
    .map((mention, index) =>
      sentence.slice(mention.endIndex, others[index]?.startIndex ?? endIndex),
    )
    .map((gap) => gap.replace(DETAILS, ''));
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
  const objects = APPLICATION_OBJECTS.flatMap((pattern) => pattern.exec(text)?.[0] ?? []);
  return (
    document.hasName(text) ||
    DESCRIBED_PRODUCT.test(text) ||
    FURTHER_APPLICATION.test(text) ||
    !objects.every(isConditionWord)
  );
}
