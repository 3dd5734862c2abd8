import { foldText } from '@/models/text-folding';

import { MONTH } from './filing-date';
import type { FilingDocument } from './filing-document';
import type { Sentence } from './filing-text';
import { AGENCY, anyOf, APPLICATION, compileWords, FUNCTION_WORD } from './patterns';
import * as roles from './sentence-roles';
import type { Subject } from './subject';
import { addSynonyms } from './synonyms';
import { isUse } from './topic';

const PHRASE_BOUNDARY = anyOf(`(?<!(?:of|in|on|to|for|from) )(?:the|an?), our, its, we, it, is, was,
  were, are, ha(?:s|ve|d), will, remains, that, which, for, and`);
const PHRASE_REST = `(?: (?!${PHRASE_BOUNDARY}\\b)[^\\s,:]+)*`;
const POSSIBLE_USE = new RegExp(`(?<=\\bfor)${PHRASE_REST}|^[^:]{1,50}:`, 'g');
const REVIEW_NOUN = new RegExp(`${APPLICATION}|review|approval|date`, 'i');
/** Fixed terms, adjuncts that give a use or a cause, and the remains of a truncated subject. */
const NEUTRAL_PHRASE = new RegExp(
  anyOf(`${AGENCY}, (?:Prescription|new|orphan) Drug(?= U| F| app| des), Biosimilar User, Breakthrough Therapy,
    Real.Time Oncology, Table of Contents, Division of(?: \\w+)+? Products, the product(?= is| was| has|'s), this (?:\\w+ )?(?:product|candidate|combination),
    (?<=\\bthe)${PHRASE_REST} indication, \\S+ (?:Phase \\S+ (?:\\S+ )?(?:data|study|trial)|indication|study|trial), second resubmission, ^….*(?:${AGENCY}|accepted|review|\\bwith|\\band),
    \\b(?:(?<=[\\w,)] )in(?! ${MONTH}| 20| addition)|in (?:connection|accordance)|based on|supported by|following|due to|(?:result|treatment) of|to treat|to include)\\b${PHRASE_REST}`),
  'gi',
);
const SPEAKER =
  /(?:[A-Z]\S+ )+(?:plc |has |also |further )*(?:announced|reported|continued,|expects|believes|(?:re)?submitted(?= an? | the | its ))|According to \w+/g;
const DETERMINER = `(?:\\b${anyOf('[Tt]he, [Aa]n?, [Oo]ur, [Ii]ts, [Tt]heir, [Ff]or, In, on, regarding, (?:review|approval) of')}|'s|s')`;
/** Where a product can stand: a word with a capital, the start of a noun phrase, or a bare subject. */
const PRODUCT_POSITION = new RegExp(
  anyOf(`\\b[a-z]*[A-Z]\\w+, (?<=${DETERMINER} (?:(?:new|next|late|\\d+|\\w+(?:ed|ly|al|ing))[ -])*)[a-z]+,
    \\b[a-z]+(?= (?:is|was|has|remains|priority review)\\b)`),
  'g',
);
const REVIEW_WORD =
  compileWords(`${FUNCTION_WORD}, ${APPLICATION}, ${MONTH}, \\w+day, \\w, an, the, this, these, their, they, we, us, our, its?, if, no,
  are, were, have, had, at, from, after, before, during, upon, given, within, since, once, but, Q\\d, while, (?:al)?though, even, each, also, now, thus, however, both, last, later?,
  earl(?:y|ier), next, pursuant, per, consistent, three, six, ten, days?, months?, years?, quarter, FDA, Agency, company, PDUFA\\d*, BsUFA,
  users?, fr?ee, act, dates?, data, deadline, goals?, actions?, decisions?, priority, standard, substantive, accelerated, full, formal, official, clinical, commercial,
  regulatory, marketing, potential, launch, approval, status, designation, voucher, period, time(?:line|frame)?, pathway, biologics?, licen[sc]e, pediatric,
  supplement(?:al)?, class(?:ification)?, complet(?:e|ion), responses?, letter, notice, notification, communication, major, amendment,
  information, requests?, extension, new, upcoming, ongoing, fast, track, sets?, due, remains?, filed, (?:re)?submitted, withdrawal,
  results?, issues, analys[ie]s, studies, inspections?, evaluation, vote, advisory, committee, meeting, US, PAS, CRL, RTOR, Project, Orbis, E[CU], EMA, MAA, China, Japan, United, States,
  (?:current|recent|previous|subsequent|according|important|final|addition(?:al)?)(?:ly)?,
  (?:accept|assign|grant|extend|expect|confirm|establish|anticipate|announce|receive|schedule|update|revise|target|review|base)(?:s|e?d|ing|ance|ment)?`);
const PARTICIPLE_OR_ADVERB = /^[a-z]{3,}(?:ed|ing|ly)$/;
const REVIEW_EVENT = /^.*?\b(?:submitted|filed|accepted|reviewed|under review)\b[^,]*/;
const INTRODUCTION =
  /^(?!There)[A-Z][a-z]+(?= is (?:our|an investigational) )|(?<=developing )[A-Z]\S*/;
const REVIEW_STAGE =
  /\bs?(?:NDA|BLA)|supplemental|licen[sc]e application|review period|if approved|advisory committee/i;
const OTHER_STAGE = /\b(?:sell|sales|market|launch|approved|received|granted|also|Phase|precl)/i;
/** An excerpt's first sentence may have lost its application: "X for the treatment of …". */
const TRUNCATED_SUBJECT = /^(?:[…,)]|\S+ for )/;
/** A subject, or the whole object of "for", may be a name whatever its spelling. */
const BARE_NOUN =
  /(?<=^|\s)(?<!(?:[A-Z\d]\w*|\b(?:in|of|for|with)) )[A-Z]\w+(?= (?:is|was|has|would|will)\b)|(?<=\bfor )[A-Z][a-z]+(?!(?: or| and)? [A-Z]|[\w'/)-])/g;

/** A closed vocabulary decides, because a product may have any name or description: "Our Duo", "the implant". */
export function mayIntroduceProduct(document: FilingDocument, text: string): boolean {
  const isUsePhrase = (phrase: string): boolean =>
    !REVIEW_NOUN.test(phrase) && isUse(document, phrase.replace(/^\W+|\W+$/g, ''));
  const words = text
    .replace(SPEAKER, ',')
    .replace(POSSIBLE_USE, (phrase) => (isUsePhrase(phrase) ? ',' : phrase))
    .replace(NEUTRAL_PHRASE, ',')
    .match(PRODUCT_POSITION);
  const filerWords = foldText(document.filer).split(' ');
  const isNeutral = (word: string): boolean =>
    REVIEW_WORD.test(word) ||
    PARTICIPLE_OR_ADVERB.test(word) ||
    filerWords.includes(word.toLowerCase());
  return !(words ?? []).every(isNeutral);
}

/** Whether `gap`, between a name and its date, may have a nearer name that was not recognised. */
export function hasNearerName(document: FilingDocument, gap: string): boolean {
  const nouns = (gap.match(BARE_NOUN) ?? []).filter((noun) => !document.hasMention(noun));
  return nouns.some((noun) => mayIntroduceProduct(document, `for ${noun}`));
}

/** Whether `text` introduces a product that has no recognised name, or tells of its review. */
export function isOfUnknownProduct(document: FilingDocument, text: string): boolean {
  const [clause = ''] = (roles.isOfUsReview(text) ? REVIEW_EVENT : INTRODUCTION).exec(text) ?? [];
  return !document.hasMention(text) && mayIntroduceProduct(document, clause);
}

/** Whether the filing speaks of the review of `mention`, or puts `dated` under its title or description. */
export function isUnderReview(
  document: FilingDocument,
  { mention, sentence }: Subject,
  dated: Sentence,
): boolean {
  const { text, start, index } = sentence;
  if (index >= dated.index || text.endsWith(';')) return true;
  const passage = document.text.slice(start, dated.end);
  const isTitle = !roles.FULL_STOP.test(text) || /^\S+(?::| is an? )/.test(text);
  const isIntroduction = roles.introducesProduct(document, sentence, dated);
  if (isIntroduction && (isTitle || roles.REVIEW.test(passage))) return true;
  const isCandidate = /candidate|investigational/.test(text) && roles.REVIEW.test(dated.text);
  const isDefined = /^[®™]?,? is an? /.test(text.slice(mention.end));
  const isPending = isDefined && index >= dated.paragraphIndex && !OTHER_STAGE.test(text);
  const isTruncated = index === 0 && TRUNCATED_SUBJECT.test(text);
  if ((isCandidate || isPending || isTruncated) && !roles.isForeignOrPlanned(text)) return true;
  const names = addSynonyms(mention.names, document);
  const texts = [text, ...names.flatMap((name) => document.findSentences(name.text))];
  if (texts.some(roles.isOfUsReview)) return true;
  return texts.some((other) => REVIEW_STAGE.test(other) && !roles.PLANNED.test(other));
}
