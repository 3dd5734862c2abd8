import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import * as claims from './claims';
import { containsCompany, listCompanies } from './companies';
import type { FilingDocument } from './filing-document';
import { PARAGRAPH_BOUNDARY, splitSentences, type Sentence } from './filing-text';
import { isSameMedicine } from './mentions';
import type { DateStatement, MedicineName } from './statement';
import type { Subject } from './subject';
import { addSynonyms } from './synonyms';

/** How far a remark on competitors reaches, in characters. */
const SECTION_LENGTH = 2500;
/** How far another company's name reaches. */
const NEIGHBOURHOOD_LENGTH = 400;

const FIRST_PERSON_CLAIM =
  /\b(?:[Oo]ur|Company's) (?!compet)(?:\S+ ){0,3}?\(?(?:s?NDA|s?BLA|[Aa]pplication|submission|partner)|\b(?:[Ww]e|[Tt]he Company) (?:\S+ )?(?:announced|submitted|resubmitted|received|filed)\b/;
/** Reported speech or action of a subject that the sentence may not name. */
const THIRD_PERSON =
  /(?<!\b(?:FDA\W*|Agency)) (?:has|had|which|who) (?:\w+ )?(?:announced|disclosed|reported|stated|filed|submitted)\b/;

export type OwnSubject = Pick<DateStatement, 'names' | 'quote' | 'isPartnered'>;

/** The names and quotation of a sentence's `subject`. Null unless it is the filer's or its partner's. */
export function readOwnSubject(
  document: FilingDocument,
  dated: Sentence,
  { mention, sentence }: Subject,
): OwnSubject | null {
  const sentences = sortBy(uniq([dated, sentence]), 'index');
  const names = addSynonyms(mention.names, document);
  const owner = getOwner(document, sentences, names);
  const separator = Math.abs(dated.index - sentence.index) > 1 ? ' … ' : ' ';
  const quote = sentences.map(({ text }) => text.trim()).join(separator);
  return owner === 'unknown' ? null : { names, quote, isPartnered: owner === 'partner' };
}

/** Whose medicine `sentences` are about. `unknown` includes every competitor. */
export function getOwner(
  document: FilingDocument,
  sentences: Sentence[],
  names: MedicineName[],
): 'filer' | 'partner' | 'unknown' {
  const { text, filer } = document;
  const passage = sentences.map((sentence) => sentence.text).join(' ');
  const getSection = ({ start, end }: Sentence): string =>
    text.slice(Math.max(0, start - SECTION_LENGTH), end + NEIGHBOURHOOD_LENGTH);
  const section = sentences.map(getSection).join('\n');
  const paragraph = sentences.map((sentence) => getParagraph(text, sentence)).join('\n');
  if (claims.COMPETITION.test(passage)) return 'unknown';

  const isClaimed =
    FIRST_PERSON_CLAIM.test(passage) ||
    listCompanies(passage).some((company) => containsCompany(company, filer));
  const [opening = '', closing = ''] = paragraph.split(sentences.at(-1)?.text ?? '');
  const next = splitSentences(closing)[0]?.text ?? '';
  const claim = claims.weighClaim(document, { names, passage, section, next });
  // Where the filer is named, a company that comes only after the date is not the applicant.
  const neighbourhood = containsCompany(paragraph, filer) ? opening + passage : paragraph;
  const hasApplicant = isClaimed || claims.listOtherCompanies(document, passage).length > 0;
  const context = hasApplicant && claim !== 'strong' ? passage : neighbourhood;
  const isPartnered =
    claims.listOtherCompanies(document, context).length > 0 || claims.PARTNERSHIP.test(context);

  const isImplied =
    (document.isExcerpt ? !isSurvey(document, paragraph, names) : claim === 'weak') &&
    !claims.COMPETITION.test(section) &&
    (isPartnered || !THIRD_PERSON.test(passage));
  const isOwn =
    claim === 'strong' || ((isClaimed || isImplied) && !claims.namesCompetitor(document, context));
  if (!isOwn) return 'unknown';
  return isPartnered ? 'partner' : 'filer';
}

/** The part of its paragraph that is near `sentence`. */
function getParagraph(text: string, { start, end }: Sentence): string {
  const before = text.slice(Math.max(0, start - NEIGHBOURHOOD_LENGTH), start);
  const after = text.slice(end, end + NEIGHBOURHOOD_LENGTH);
  const [paragraphEnd = ''] = after.split(PARAGRAPH_BOUNDARY);
  return [before.split(PARAGRAPH_BOUNDARY).at(-1), text.slice(start, end), paragraphEnd].join('');
}

/** A list of competitors has sentences that describe other medicines, and none on the filer. */
function isSurvey(document: FilingDocument, paragraph: string, names: MedicineName[]): boolean {
  const subjects = splitSentences(paragraph).flatMap(({ text }) =>
    document.findMentions(/^\S+(?= is |, an? | \()/.exec(text)?.[0] ?? ''),
  );
  const hasOtherSubject = subjects.some((subject) => !isSameMedicine(subject, { names }));
  return hasOtherSubject && !claims.refersToFiler(document, paragraph);
}
