import partition from 'lodash/partition';
import takeWhile from 'lodash/takeWhile';
import uniq from 'lodash/uniq';

import { containsCompany, listCompanies } from './companies';
import type { FilingDocument } from './filing-document';
import { LEAD_LENGTH, type Sentence } from './filing-text';
import { isSameMedicine } from './mentions';
import type { MedicineName } from './statement';

export const COMPETITION =
  /\bcompet(?:e|es|ing|itors?|ition|itive (?:landscape|products?))\b|\bentry of\b|\baware (?:of|that)\b|\benter the (?:\S+ )?market\b|\bother (?:companies|manufacturers)\b|(?<!with )\b(?:additional|other|several|\d+) (?:\S+ ){0,2}?(?:therapies|agents)\b/i;
export const PARTNERSHIP =
  /\b(?:partner|collaborat|licens(?:ee|or|ed|ing(?! app))|(?:license|development|distribution|promotion|commerciali[sz]ation) agreement|royalt|milestone payment|alliance|subsidiar)/i;
/** In lower case, "the company" may be whichever was named last. */
const FIRST_PERSON = /\b(?:[Ww]e|[Oo]ur|[Tt]he Company|[Tt]he company and)\b/;
const JOINT_AUTHORS = /(?:\S+ ){1,4}and (?:\S+ ){1,4}announced(?!.*settle)/;
const FORM_8K_HEADING = /^ ?(?:CURRENT REPORT|I(?:tem|TEM) [78]\.01)\b/m;
const ANNOUNCEMENT =
  /\btoday (?:announce|report|provide)|\b(?:announce|report)\w+ today\b|: ?[A-Z]{2,5}\),? (?:announce|report)/;

export function listOtherCompanies(
  { filer }: FilingDocument,
  text: string,
  names: MedicineName[],
): string[] {
  return listCompanies(text, names).filter((company) => !containsCompany(company, filer));
}

export function refersToFiler({ filer }: FilingDocument, text: string): boolean {
  return FIRST_PERSON.test(text) || containsCompany(text, filer);
}

/** Competitors have partners too, so outside an announcement the filer must be named as a party. */
export function isPartner(document: FilingDocument, company: string): boolean {
  return document
    .findSentences(company)
    .filter((sentence) => !COMPETITION.test(sentence))
    .some((sentence) => {
      const [authors = ''] = JOINT_AUTHORS.exec(sentence) ?? [];
      if (authors.includes(company) && refersToFiler(document, authors)) return true;
      return (
        PARTNERSHIP.test(sentence) &&
        (isOwnAnnouncement(document) || refersToFiler(document, sentence))
      );
    });
}

/**
 * Whether more sentences name the medicine beside the filer than beside a competitor. An
 * announcement often omits its author, so there it suffices that none names a competitor.
 */
export function isClaimedByDocument(document: FilingDocument, names: MedicineName[]): boolean {
  const { claimCount, competitorCount } = countOwnerSentences(document, names);
  return claimCount > competitorCount || (competitorCount === 0 && isOwnAnnouncement(document));
}

function namesCompetitor(document: FilingDocument, text: string, names: MedicineName[]): boolean {
  return (
    COMPETITION.test(text) ||
    listOtherCompanies(document, text, names).some((company) => !isPartner(document, company))
  );
}

function countOwnerSentences(
  document: FilingDocument,
  names: MedicineName[],
): { claimCount: number; competitorCount: number } {
  const [competitorSentences, otherSentences] = partition(
    uniq(names.flatMap(({ text }) => document.findSentences(text))),
    (sentence) => namesCompetitor(document, sentence, names),
  );
  const claims = otherSentences.filter((sentence) => refersToFiler(document, sentence));
  return { claimCount: claims.length, competitorCount: competitorSentences.length };
}

/** The body of an 8-K, or a press release by the filer. Slides and periodic reports are neither. */
function isOwnAnnouncement(document: FilingDocument): boolean {
  return (
    FORM_8K_HEADING.test(document.text.slice(0, LEAD_LENGTH)) || findLead(document) !== undefined
  );
}

/** The sentence in which the filer announces its news. */
function findLead({ sentences, filer }: FilingDocument): Sentence | undefined {
  return takeWhile(sentences, ({ startIndex }) => startIndex < LEAD_LENGTH).find(
    ({ text }) => ANNOUNCEMENT.test(text) && containsCompany(text, filer),
  );
}

/** An announcement has no section on competitors, so there a claim outweighs the neighbouring text. */
export function isAnnouncedMedicine(
  document: FilingDocument,
  passage: string,
  names: MedicineName[],
): boolean {
  const lead = findLead(document)?.text ?? '';
  if (!isOwnAnnouncement(document) || COMPETITION.test(`${lead} ${passage}`)) return false;
  const isInLead = document
    .findMentions(lead)
    .some((mention) => mention.isApplicationSubject && isSameMedicine(mention, { names }));
  const { claimCount, competitorCount } = countOwnerSentences(document, names);
  return isInLead || (claimCount > competitorCount && !namesCompetitor(document, passage, names));
}
