import takeWhile from 'lodash/takeWhile';
import uniq from 'lodash/uniq';

import { containsCompany, listCompanies } from './companies';
import type { FilingDocument } from './filing-document';
import { LEAD_LENGTH } from './filing-text';
import { isSameMedicine, type Medicine } from './mentions';
import { compileWords } from './patterns';
import { isMedicineTitle } from './sentence-roles';

export const COMPETITION =
  compileWords(`compet(?:e|es|ing|itors?|ition), competitive (?:landscape|products?),
  rivals?, entrants?, Paragraph IV notice, entry of, enter the (?:\\S+ )?market, aware (?:of|that), other (?:companies|manufacturers),
  we (?:sued|filed (?:a )?(?:\\w*suit|complaint)), (?<!with |over |to )(?:additional|other|several|\\d+) (?:\\S+ ){0,2}?(?:therapies|agents)`);
export const PARTNERSHIP =
  compileWords(`(?:partner|collaborat|royalt|subsidiar)\\w*, licens(?:ees?|ors?|ed|ing(?! app)),
  (?:license|development|distribution|promotion|commerciali[sz]ation) agreements?, milestone payments?, alliances?, merger`);
/** In lower case, "the company" may be whichever was named last. */
const FIRST_PERSON = /\b(?:[Ww]e|[Oo]ur|[Tt]he (?:Company|Registrant|company and))\b/;
const JOINT_AUTHORS = /(?:\S+ ){1,4}and (?:\S+ ){1,4}announced(?!.*settle)/;
const ANNOUNCEMENT_HEADING =
  /^ ?(?:CURRENT REPORT|I(?:tem|TEM) \d\.0\d|(?:Press|News) [Rr]elease$)/m;
const ANNOUNCEMENT =
  /\btoday (?:announce|report|provide)|\b(?:announce|report)\w+ today\b| (?:Announces|ANNOUNCES|Reports(?! on)|REPORTS) |: ?[A-Z]{2,5}\),? (?:announce|report)/;
/** The filer is paid for a medicine that another company may own. */
const INTEREST =
  /\b(?:receive|entitled|eligible|earn|acquired|purchased).*? (?:royalt|milestone)(?:(?! if )[^,])*/;
const ENTITLEMENT =
  /^(?!.*\b(?:our|other|from [A-Z]\w+)\b).* (?:are|is|will be) (?:eligible|entitled).* (?:royalt|milestone)/;
/** A company with which the filer deals in this way is its partner. */
const DEAL =
  /^(?!.*(?:settle|litigat|patent|damages)).*\b(?:will pay (?:us|the Company)|(?:[Ww]e|Company) (?:and \w+ (?:will |are )?(?:share|co)|acquired|paid|(?:will )?(?:owe|pay)|.*(?:agreement|together|jointly) with))\b/;
const PARTNERS_TITLE = /^[^.\n]{0,50}(?:Partner|the Portfolio|Portfolio Update)[^.\n]{0,30}$/m;
/** The title or a column of a table that compares companies. */
const COMPARISON = /landscape|^(?:company|sponsor|developer|manufacturer)(?:$| \|)/im;
/** A filing dwells on its author's medicines, so a title or this many sentences imply a claim. */
const SENTENCES_PER_CLAIM = 3;
const STRONG_CLAIM_MARGIN = 10;

/** A medicine, with the sentences that date it and the text around them. */
interface DatedMedicine extends Medicine {
  passage: string;
  section: string;
  /** The next sentence of the passage's paragraph. */
  next: string;
}

/** Only a `strong` claim outweighs other companies and remarks on competitors nearby. */
type Claim = 'strong' | 'weak' | 'none';

/** Weighs the sentences that name the medicine beside the filer against those beside a competitor. */
export function weighClaim(document: FilingDocument, medicine: DatedMedicine): Claim {
  const { names, passage, section, next } = medicine;
  const texts = uniq(names.flatMap(({ text }) => document.findSentences(text)));
  const sentences = texts.filter((text) => !namesCompetitor(document, text));
  const competitorCount = texts.length - sentences.length;
  const claims = sentences.filter((text) => refersToFiler(document, text));
  const titleCount = sentences.filter((text) => isMedicineTitle(document, text)).length;
  const impliedCount = titleCount + Math.floor(sentences.length / SENTENCES_PER_CLAIM);
  const isContested = COMPETITION.test(section);
  const interests = claims.flatMap((text) => INTEREST.exec(text) ?? []).join('; ');
  const isEntitled =
    ENTITLEMENT.test(next) && refersToFiler(document, next) && !document.hasMention(next);
  if (!isContested && (isEntitled || document.hasMention(interests, medicine))) return 'strong';

  if (!isOwnAnnouncement(document)) {
    // Slides give titles to competitors' medicines too, so there one title is too little.
    const isImplied =
      impliedCount > competitorCount + 1 || (titleCount > competitorCount && passage.endsWith('.'));
    const isAlone = !namesCompetitor(document, section) && !COMPARISON.test(section);
    const claimCount = claims.filter((text) => document.hasMention(text, medicine)).length;
    // A competitor may have a product with the filer's ingredient.
    const isProprietary = names[0]?.type !== 'ingredient' && !namesCompetitor(document, passage);
    if (isProprietary && claimCount >= competitorCount + STRONG_CLAIM_MARGIN) return 'strong';
    return claimCount > competitorCount || (isImplied && isAlone) ? 'weak' : 'none';
  }

  // An announcement has no section on competitors, and relays only its partners' news.
  const hasMajority = Math.max(claims.length, impliedCount) > competitorCount;
  const lead = getLead(document);
  const leadSubjects = document.findMentions(lead).filter((name) => name.isApplicationSubject);
  const isInLead = leadSubjects.some((subject) => isSameMedicine(subject, medicine));
  const isPartnered = PARTNERS_TITLE.test(section) || claims.length > competitorCount;
  const isPartnerNews = isPartnered && !isContested && !refersToFiler(document, passage);
  const isNews = namesCompetitor(document, passage) ? isPartnerNews : hasMajority;
  if ((isInLead || isNews) && !COMPETITION.test(lead)) return 'strong';
  return hasMajority || competitorCount === 0 ? 'weak' : 'none';
}

/** A filing may shorten the filer's name to a word that is too common for a company's key. */
export function listOtherCompanies(document: FilingDocument, text: string): string[] {
  return listCompanies(text)
    .filter((name) => !document.filer.toLowerCase().startsWith(`${name.toLowerCase()} `))
    .filter((name) => !containsCompany(name, document.filer) && !document.hasMention(name));
}

export function refersToFiler({ filer }: FilingDocument, text: string): boolean {
  return FIRST_PERSON.test(text) || containsCompany(text, filer);
}

/** Competitors have partners too, so outside an announcement the filer must be named as a party. */
function isPartner(document: FilingDocument, company: string): boolean {
  return document.findSentences(company).some((sentence) => {
    if (COMPETITION.test(sentence)) return false;
    const [authors = ''] = JOINT_AUTHORS.exec(sentence) ?? [];
    if (authors.includes(company) && refersToFiler(document, authors)) return true;
    if (!PARTNERSHIP.test(sentence)) return DEAL.test(sentence);
    return isOwnAnnouncement(document) || refersToFiler(document, sentence);
  });
}

export function namesCompetitor(document: FilingDocument, text: string): boolean {
  if (COMPETITION.test(text)) return true;
  return listOtherCompanies(document, text).some((company) => !isPartner(document, company));
}

/** The body of an 8-K, or a press release by the filer. Slides and periodic reports are neither. */
function isOwnAnnouncement(document: FilingDocument): boolean {
  return ANNOUNCEMENT_HEADING.test(document.text.slice(0, LEAD_LENGTH)) || getLead(document) !== '';
}

/** The opening sentences in which the filer announces its news. Empty if there are none. */
export function getLead({ sentences, filer }: FilingDocument): string {
  const opening = takeWhile(sentences, ({ start }) => start < LEAD_LENGTH);
  const leads = opening.map(({ text }) => text).filter((text) => ANNOUNCEMENT.test(text));
  return leads.filter((text) => containsCompany(text, filer)).join(' ');
}
