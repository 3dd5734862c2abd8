import {
  COMPETITION,
  isAnnouncedMedicine,
  isClaimedByDocument,
  isPartner,
  listOtherCompanies,
  PARTNERSHIP,
  refersToFiler,
} from './claims';
import { containsCompany, listCompanies } from './companies';
import type { FilingDocument } from './filing-document';
import { PARAGRAPH_BOUNDARY, splitSentences, type Sentence } from './filing-text';
import { isSameMedicine } from './mentions';
import type { MedicineName } from './statement';

/** How far a remark on competitors reaches, in characters. */
const SECTION_LENGTH = 2500;
/** How far another company's name reaches. */
const NEIGHBOURHOOD_LENGTH = 400;

const FIRST_PERSON_CLAIM =
  /\b(?:[Oo]ur|Company's) (?!compet)(?:\S+ ){0,3}?\(?(?:s?NDA|s?BLA|[Aa]pplication|partner)|\b(?:[Ww]e|[Tt]he Company) (?:\S+ )?(?:announced|submitted|resubmitted|received|filed)\b/;
/** Reported speech or action of a subject that the sentence may not name. */
const THIRD_PERSON =
  /(?<!\b(?:FDA\W*|Agency)) (?:has|had|which|who) (?:\w+ )?(?:announced|disclosed|reported|stated|filed|submitted)\b/;

/** Whose medicine `sentences` are about. `unknown` includes every competitor. */
export function getOwner(
  document: FilingDocument,
  sentences: Sentence[],
  names: MedicineName[],
): 'filer' | 'partner' | 'unknown' {
  const { text, filer } = document;
  const passage = sentences.map((sentence) => sentence.text).join(' ');
  const section = sentences
    .map(({ startIndex, endIndex }) =>
      text.slice(Math.max(0, startIndex - SECTION_LENGTH), endIndex + NEIGHBOURHOOD_LENGTH),
    )
    .join('\n');
  const paragraph = sentences.map((sentence) => getParagraph(text, sentence)).join('\n');

  if (isAnnouncedMedicine(document, passage, names)) {
    const hasPartner = listOtherCompanies(document, paragraph, names).length > 0;
    return hasPartner || PARTNERSHIP.test(paragraph) ? 'partner' : 'filer';
  }

  const isClaimed =
    FIRST_PERSON_CLAIM.test(passage) ||
    listCompanies(passage, names).some((company) => containsCompany(company, filer));
  const isInDoubt = isClaimed
    ? COMPETITION.test(passage)
    : COMPETITION.test(section) ||
      isMedicineSurvey(document, paragraph, names) ||
      (!document.isExcerpt && !isClaimedByDocument(document, names));
  if (isInDoubt) return 'unknown';

  const context = isClaimed ? passage : paragraph;
  const otherCompanies = listOtherCompanies(document, context, names);
  if (!otherCompanies.every((company) => isPartner(document, company))) return 'unknown';
  if (otherCompanies.length > 0 || PARTNERSHIP.test(context)) return 'partner';
  return isClaimed || !THIRD_PERSON.test(passage) ? 'filer' : 'unknown';
}

/** The part of its paragraph that is near `sentence`. */
function getParagraph(text: string, sentence: Sentence): string {
  const { startIndex, endIndex } = sentence;
  const before = text.slice(Math.max(0, startIndex - NEIGHBOURHOOD_LENGTH), startIndex);
  const after = text.slice(endIndex, endIndex + NEIGHBOURHOOD_LENGTH);
  return [
    before.split(PARAGRAPH_BOUNDARY).at(-1),
    sentence.text,
    after.split(PARAGRAPH_BOUNDARY)[0],
  ].join('');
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
