import type { Span } from '../labels/text/spans';
import { memoizeByDocument, type FilingDocument } from './filing-document';
import { isListed, type Mention } from './mentions';
import { isConditionWord } from './name-shapes';
import { anyOf, APPLICATION, compileCues, NOUN_PHRASE, PRODUCT_NOUN } from './patterns';
import { PRODUCT_TITLE } from './sentence-roles';
import { areSynonyms } from './synonyms';

/** The one medicine that some text is about. `ambiguous` if there may be several, or an unnamed one. */
export type Topic = Mention | 'ambiguous' | 'none';

/** "A second NDA" and "… while our weekly patch has" have a subject, but no name. */
const DESCRIBED_PRODUCT = compileCues(
  `\\b(?:another|second|separate|additional) (?:\\S+ ){0,3}?(?!resub)${APPLICATION}|^\\W*separately|also ha(?:s|ve) an? (?:\\S+ ){1,3}under`,
  `\\b(?:and|while|of) (?:our|its) (?:\\S+ ){1,3}${PRODUCT_NOUN},? (?:which )?(?:has|is|was)\\b`,
);
/** So have "the NDA for our patch" and "the OXC NDA", unless the object is a use or a review. */
const APPLICATION_OBJECTS = [
  compileCues(
    `(?<=${APPLICATION}[")]* for |(?:date|, 20\\d\\d)\\W* for (?=our|its|the company's))${NOUN_PHRASE}`,
  ),
  /(?<=(?:date|, 20\d\d)\W* for )(?!FDA)[A-Z]{3,}|(?<!\/)\b(?!FDA)[A-Z]{3,}(?=\)? s?(?:NDA|BLA))/,
];
/** "Our Duo, which contains X, is …" and "an NDA for Duo, and launched X" are not about X. */
const OTHER_SUBJECT =
  /\b[Oo]ur (?!Appl|Comp)[A-Z][a-z]+,? (?:which|is|was|has) |(?:NDA|BLA)\W* for [A-Z][a-z]+,? and (?:we|\w+ed) /;
const USE_OR_REVIEW = compileCues(
  `${APPLICATION}|indication|review|approval|\\b(?:study|trial)\\b`,
  `^(?:both )?(?:the )?${anyOf('marketing, use\\b, treatment, prevention, management, patients, adult, children, drugs, medicines, therapies')}`,
);
const NON_CONDITION = compileCues(`^(?:the|an?)?$|${PRODUCT_NOUN}`);
const DISEASE_STAGE = /^(?:(?:relapsed|refractory|advanced|recurrent|or)[ /])+/i;
const COMPANION = /\b(?:combination with|without|plus|versus|(?:refractory|intolerant) to) \S+/gi;
/** After a medicine, an apposition, a parenthesis and a name such as "from Aldane" or "of myostatin" are no second one. */
const DETAILS = new RegExp(
  anyOf(`^[®™]?,\\s(?:an?|our) [^,]*,(?= (?:has|is|was) ), (?:^|\\()[^()]*\\), \\b(?:inhibitor|agonist|antagonist|prodrug|analog\\w*) of \\S+,
    \\b(?:with|from|by|in|at|to)(?: the)?(?: [A-Z][\\w-]+)+`),
  'g',
);
/** "X: …" is about X whatever else it names, and "X is an …" or "X, our …" despite unknown words. */
const LABEL = /^[®™)]*(?::| [-–—] [Aa]n? )/;
const DEFINITION =
  /^[®™)]*(?: is an? |(?:, is|,| is) (?:an?|our) (?!.*(?:, and|and (?:are|is|we|will) |while|which|but|as well)))/;
const PAIR_GAP = /^[®™)]*(?: [a-z]+)? and (?:(?:the|our|its) \w+ for |[Oo]ral )?$/;

/** The topic of `sentence`, or of its part at `span`. An application's subject outranks earlier names. */
export function readTopic(document: FilingDocument, sentence: string, span?: Span): Topic {
  const { start, end } = span ?? { start: 0, end: sentence.length };
  const text = sentence.slice(start, end);
  const sentenceMentions = document.findMentions(sentence);
  const mentions = sentenceMentions.filter((name) => name.start >= start && name.start < end);
  const subjectIndex = mentions.findIndex((mention) => mention.isApplicationSubject);
  const [first, ...others] = mentions.slice(Math.max(0, subjectIndex));
  if (!first && PRODUCT_TITLE.test(text)) return 'ambiguous';
  if (!first) return hasOtherProduct(document, text) ? 'ambiguous' : 'none';
  const rest = span ? '' : sentence.slice(first.end);
  if (first.start <= 1 && LABEL.test(rest)) return first;

  const gaps = [first, ...others].map((mention, index) =>
    sentence.slice(mention.end, others[index]?.start ?? end).replace(DETAILS, ''),
  );
  const isSubject = first.isApplicationSubject || DEFINITION.test(rest);
  const [subject] = OTHER_SUBJECT.exec(text) ?? [];
  const hasOtherSubject = subject && !document.hasMention(subject);
  const isSole =
    others.every((other) => areSynonyms(document, first, other)) &&
    !isListed(first, sentenceMentions, sentence) &&
    (isSubject || !(hasOtherSubject || gaps.some((gap) => hasOtherProduct(document, gap))));
  return isSole ? first : 'ambiguous';
}

export const readSentenceTopic = memoizeByDocument<string, Topic>(readTopic);

/** The two medicines that "respectively" refers to. Empty if anything besides them and the dates is paired. */
export function listPair(document: FilingDocument, sentence: string): Mention[] {
  const mentions = document.findMentions(sentence);
  const gap = sentence.slice(mentions[0]?.end, mentions.at(-1)?.start);
  const pairCount = sentence.match(/ and (?!Drug)(?=.*respectively)/g)?.length;
  return pairCount === 2 && PAIR_GAP.test(gap) ? mentions : [];
}

function hasOtherProduct(document: FilingDocument, text: string): boolean {
  const objects = APPLICATION_OBJECTS.flatMap((pattern) => pattern.exec(text)?.[0].trim() ?? []);
  return (
    document.listNames(text.replace(COMPANION, '')).length > 0 ||
    DESCRIBED_PRODUCT.test(text) ||
    !objects.every((object) => isUse(document, object))
  );
}

/** A condition starts with a word of the vocabulary, or with an abbreviation whose long form ends in one. */
export function isUse(document: FilingDocument, nounPhrase: string): boolean {
  const [firstWord = ''] = nounPhrase.replace(DISEASE_STAGE, '').split(' ');
  const longForms = [` (${firstWord})`, ` ("${firstWord}")`, `, or ${firstWord},`].map(
    (definition) => document.findSentences(definition)[0]?.split(definition)[0] ?? '',
  );
  const words = [firstWord, ...longForms.map((longForm) => longForm.replace(/.* /, ''))];
  const isCondition = words.some((word) => isConditionWord(word) && !NON_CONDITION.test(word));
  return isCondition || USE_OR_REVIEW.test(nounPhrase);
}
