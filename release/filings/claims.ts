import partition from 'lodash/partition';
import takeWhile from 'lodash/takeWhile';
import uniq from 'lodash/uniq';

import { containsCompany, listCompanies } from './companies';
import type { FilingDocument } from './filing-document';
import { LEAD_LENGTH } from './filing-text';
import { isSameMedicine } from './mentions';
import type { MedicineName } from './statement';

export const COMPETITION =
  /\bcompet(?:e|es|ing|itors?|ition|itive (?:landscape|products?))\b|\bentry of\b|\baware (?:of|that)\b|\benter the (?:\S+ )?market\b|\bother (?:companies|manufacturers)\b|(?<!with |over |to )\b(?:additional|other|several|\d+) (?:\S+ ){0,2}?(?:therapies|agents)\b/i;
export const PARTNERSHIP =
  /\b(?:partner|collaborat|licens(?:ee|or|ed|ing(?! app))|(?:license|development|distribution|promotion|commerciali[sz]ation) agreement|royalt|milestone payment|alliance|merger|subsidiar)/i;
/** In lower case, "the company" may be whichever was named last. */
const FIRST_PERSON = /\b(?:[Ww]e|[Oo]ur|[Tt]he (?:Company|Registrant|company and))\b/;
const JOINT_AUTHORS = /(?:\S+ ){1,4}and (?:\S+ ){1,4}announced(?!.*settle)/;
const FORM_8K_HEADING = /^ ?(?:CURRENT REPORT|I(?:tem|TEM) \d\.0\d)\b/m;
const ANNOUNCEMENT =
  /\btoday (?:announce|report|provide)|\b(?:announce|report)\w+ today\b| (?:Announces|ANNOUNCES|Reports(?! on)|REPORTS) |: ?[A-Z]{2,5}\),? (?:announce|report)/;
/** An announcement dwells on its author's medicines, so this many sentences on one count as a claim. */
const SENTENCES_PER_CLAIM = 3;

export function listOtherCompanies(document: FilingDocument, text: string): string[] {
  return listCompanies(text).filter(
    (name) => !containsCompany(name, document.filer) && document.findMentions(name).length === 0,
  );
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
      if (!PARTNERSHIP.test(sentence)) return false;
      return isOwnAnnouncement(document) || refersToFiler(document, sentence);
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

function namesCompetitor(document: FilingDocument, text: string): boolean {
  return (
    COMPETITION.test(text) ||
    listOtherCompanies(document, text).some((company) => !isPartner(document, company))
  );
}

function countOwnerSentences(
  document: FilingDocument,
  names: MedicineName[],
): { claimCount: number; competitorCount: number } {
  const [competitorSentences, otherSentences] = partition(
    uniq(names.flatMap(({ text }) => document.findSentences(text))),
    (sentence) => namesCompetitor(document, sentence),
  );
  const claims = otherSentences.filter((sentence) => refersToFiler(document, sentence));
  const impliedCount = Math.floor(otherSentences.length / SENTENCES_PER_CLAIM);
  const claimCount = Math.max(claims.length, isOwnAnnouncement(document) ? impliedCount : 0);
  return { claimCount, competitorCount: competitorSentences.length };
}

/** The body of an 8-K, or a press release by the filer. Slides and periodic reports are neither. */
function isOwnAnnouncement(document: FilingDocument): boolean {
  return FORM_8K_HEADING.test(document.text.slice(0, LEAD_LENGTH)) || getLead(document) !== '';
}

/** The opening sentences in which the filer announces its news. Empty if there are none. */
function getLead({ sentences, filer }: FilingDocument): string {
  const opening = takeWhile(sentences, ({ start }) => start < LEAD_LENGTH);
  const leads = opening.map(({ text }) => text).filter((text) => ANNOUNCEMENT.test(text));
  return leads.filter((text) => containsCompany(text, filer)).join(' ');
}

/** An announcement has no section on competitors, so there a claim outweighs the neighbouring text. */
export function isAnnouncedMedicine(
  document: FilingDocument,
  passage: string,
  names: MedicineName[],
): boolean {
  const lead = getLead(document);
  if (!isOwnAnnouncement(document) || COMPETITION.test(`${lead} ${passage}`)) return false;
  const isInLead = document
    .findMentions(lead)
    .some((mention) => mention.isApplicationSubject && isSameMedicine(mention, { names }));
  const { claimCount, competitorCount } = countOwnerSentences(document, names);
  return isInLead || (claimCount > competitorCount && !namesCompetitor(document, passage));
}
