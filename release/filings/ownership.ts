import partition from 'lodash/partition';
import uniq from 'lodash/uniq';

import { containsCompany, listCompanies } from './companies';
import type { FilingDocument } from './filing-document';
import { PARAGRAPH_BOUNDARY, splitSentences } from './filing-text';
import { isSameMedicine } from './mentions';
import type { Span } from './span';
import type { MedicineName } from './statement';

/** How far a remark on competitors reaches, in characters. */
const SECTION_LENGTH = 2500;
/** How far another company's name reaches. */
const NEIGHBOURHOOD_LENGTH = 400;
/** A shorter text is an excerpt, which has no room to show whose medicine it names. */
const MIN_DOCUMENT_LENGTH = 1500;

const COMPETITION =
  /\bcompet(?:e|es|ing|itors?|ition|itive (?:landscape|products?))\b|\baware (?:of|that)\b|\benter the (?:\S+ )?market\b|\bother (?:companies|manufacturers)\b|(?<!with )\b(?:additional|other|several|\d+) (?:\S+ ){0,2}?(?:therapies|agents)\b/i;
const PARTNERSHIP =
  /\b(?:partner|collaborat|licens(?:ee|or|ed|ing(?! app))|license agreement|royalt|milestone payment|alliance|subsidiar)/i;
/** In lower case, "the company" may be whichever was named last. */
const FIRST_PERSON = /\b(?:[Ww]e|[Oo]ur|[Tt]he Company)\b/;
const FIRST_PERSON_CLAIM =
  /\b(?:[Oo]ur|Company['’]s) (?!compet)(?:\S+ ){0,3}?\(?(?:s?NDA|s?BLA|[Aa]pplication|partner)|\b(?:[Ww]e|[Tt]he Company) (?:\S+ )?(?:announced|submitted|resubmitted|received|filed)\b/;
const FORM_8K_COVER = /^CURRENT REPORT\b/m;
const ANNOUNCEMENT = /\btoday (?:announce|report|provide)|\b(?:announce|report)\w+ today\b/;
/** Reported speech or action of a subject that the sentence may not name. */
const THIRD_PERSON =
  /(?<!\b(?:FDA\W*|Agency)) (?:has|had|which|who) (?:\w+ )?(?:announced|disclosed|reported|stated|filed|submitted)\b/;

/** Whose medicine the passage at `span` of the document is about. `unknown` includes every competitor. */
export function getOwner(
  document: FilingDocument,
  { startIndex, endIndex }: Span,
  names: MedicineName[],
): 'filer' | 'partner' | 'unknown' {
  const { text, filer } = document;
  const before = text.slice(Math.max(0, startIndex - SECTION_LENGTH), startIndex);
  const passage = text.slice(startIndex, endIndex);
  const after = text.slice(endIndex, endIndex + NEIGHBOURHOOD_LENGTH);
  const paragraph = [
    before.slice(-NEIGHBOURHOOD_LENGTH).split(PARAGRAPH_BOUNDARY).at(-1),
    passage,
    after.split(PARAGRAPH_BOUNDARY)[0],
  ].join('');

  const isClaimed =
    FIRST_PERSON_CLAIM.test(passage) ||
    listCompanies(passage, names).some((company) => containsCompany(company, filer));
  const isInDoubt = isClaimed
    ? COMPETITION.test(passage)
    : COMPETITION.test(before + passage + after) ||
      isMedicineSurvey(document, paragraph, names) ||
      (text.length >= MIN_DOCUMENT_LENGTH && !isClaimedByDocument(document, names));
  if (isInDoubt) return 'unknown';

  const context = isClaimed ? passage : paragraph;
  const otherCompanies = listOtherCompanies(document, context, names);
  if (!otherCompanies.every((company) => isPartner(document, company))) return 'unknown';
  if (otherCompanies.length > 0 || PARTNERSHIP.test(context)) return 'partner';
  return isClaimed || !THIRD_PERSON.test(passage) ? 'filer' : 'unknown';
}

function listOtherCompanies(
  { filer }: FilingDocument,
  text: string,
  names: MedicineName[],
): string[] {
  return listCompanies(text, names).filter((company) => !containsCompany(company, filer));
}

function refersToFiler({ filer }: FilingDocument, text: string): boolean {
  return FIRST_PERSON.test(text) || containsCompany(text, filer);
}

/** Competitors have partners too, so a sentence must make the filer a party. */
function isPartner(document: FilingDocument, company: string): boolean {
  return document
    .findSentences(company)
    .filter((sentence) => PARTNERSHIP.test(sentence) && !COMPETITION.test(sentence))
    .some((sentence) => refersToFiler(document, sentence));
}

/** A list of competitors has sentences on other medicines, and none on the filer. */
function isMedicineSurvey(
  document: FilingDocument,
  paragraph: string,
  names: MedicineName[],
): boolean {
  const sentences = splitSentences(paragraph).map(({ text }) => text);
  const isOfOtherMedicine = (sentence: string, index: number): boolean => {
    const mentions = document.findMentions(sentence);
    const isProse = [sentences[index - 1], sentence].some((text) => text?.endsWith('.'));
    return (
      isProse && mentions.length > 0 && !mentions.some((other) => isSameMedicine(other, { names }))
    );
  };
  return (
    names.length > 0 && sentences.some(isOfOtherMedicine) && !refersToFiler(document, paragraph)
  );
}

/**
 * Whether more sentences name the medicine beside the filer than beside a competitor. An
 * announcement often omits its author, so there it suffices that none names a competitor.
 */
function isClaimedByDocument(document: FilingDocument, names: MedicineName[]): boolean {
  const [competitorSentences, otherSentences] = partition(
    uniq(names.flatMap(({ text }) => document.findSentences(text))),
    (sentence) =>
      COMPETITION.test(sentence) ||
      listOtherCompanies(document, sentence, names).some((name) => !isPartner(document, name)),
  );
  const claims = otherSentences.filter((sentence) => refersToFiler(document, sentence));
  return (
    claims.length > competitorSentences.length ||
    (competitorSentences.length === 0 && isOwnAnnouncement(document))
  );
}

/** The body of an 8-K, or a press release by the filer. Slides and periodic reports are neither. */
function isOwnAnnouncement(document: FilingDocument): boolean {
  if (FORM_8K_COVER.test(document.text)) return true;
  return document
    .findSentences('today')
    .some((sentence) => ANNOUNCEMENT.test(sentence) && containsCompany(sentence, document.filer));
}
