import { getCompanyKey } from '@/models/company';
import { foldText } from '@/models/text-folding';

import type { Subject } from './subject';

/** How far a remark on competitors or partners reaches, in characters. */
const SECTION_LENGTH = 2500;
/** How far another company's name reaches. */
const NEIGHBOURHOOD_LENGTH = 400;
/** A quarterly or annual report names the filer's medicines many times, and a competitor's rarely. */
const MIN_REPORT_LENGTH = 100_000;
const MIN_OCCURRENCE_COUNT_IN_REPORT = 5;

const COMPETITION =
  /\bcompet(?:e|es|ing|itors?|ition)\b|\baware of\b|\bother (?:companies|manufacturers)\b|\b(?:additional|other|several|\d+) (?:\S+ ){0,2}?(?:therapies|agents)\b/i;
const PARTNERSHIP =
  /\b(?:partner|collaborat|licens(?:ee|or|ed|ing)|license agreement|royalt|milestone payment|alliance|subsidiar)/i;
const FIRST_PERSON =
  /\b(?:our|the Company['’]s) (?!compet)(?:\S+ ){0,3}?\(?(?:s?NDA|s?BLA|application|partner)|\b(?:we|the Company) (?:\S+ )?(?:announced|submitted|resubmitted|received|filed)\b/i;
/** Reported speech or action of a subject that the sentence may not name. */
const THIRD_PERSON =
  /(?<!\b(?:FDA\W*|Agency)) (?:has|had|which|who) (?:\w+ )?(?:announced|disclosed|reported|stated|filed|submitted)\b/;

const NAME = '\\b((?:[A-Z][A-Za-z&-]+,? ){0,2}[A-Z][A-Za-z&-]+)';
const COMPANY_ROLES = [
  `${NAME}\\.?(?: \\([^)]*\\))?,? (?:has |have |had |recently |also |who )*(?:announced|(?:re)?submitted|filed|reported|released|disclosed|initiated|completed|received|launched|markets|is (?:developing|conducting|evaluating)|anticipates|expects|plans)\\b`,
  `${NAME}['’]s? (?![Dd]isease|[Ss]yndrome|[Aa]taxia|[Ll]ymphoma|PDUFA)`,
  `(?:developed|marketed|submitted|filed|sponsored|development|approval) by ${NAME}`,
  `${NAME},? (?:Therapeutics|Pharmaceuticals|Pharma|Biosciences|Inc|Ltd|plc)\\b`,
].map((pattern) => new RegExp(pattern, 'g'));
const NON_COMPANY =
  /\b(?:FDA|EMA|CHMP|NMPA|s?NDA|s?BLA|MAA|PDUFA|European|Administration|Agency|Committee|Division|Application|Company|We|It|Recently|Successfully|Today|Also|Previously)\b/;

interface Claim extends Subject {
  /** The filing's whole text, in which `quote` ends at `endIndex`. */
  text: string;
  endIndex: number;
  filer: string;
}

/** Whose medicine a sentence is about. `unknown` includes every competitor. */
export function getOwner(claim: Claim): 'filer' | 'partner' | 'unknown' {
  const { text, endIndex, quote, filer, names } = claim;
  const getContext = (precedingLength: number): string =>
    text.slice(
      Math.max(0, endIndex - quote.length - precedingLength),
      endIndex + NEIGHBOURHOOD_LENGTH,
    );
  const isFiler = (company: string): boolean =>
    [company, ...company.split(' ')].map(getCompanyKey).includes(getCompanyKey(filer));

  const quotedCompanies = listCompanies(quote, names);
  if (FIRST_PERSON.test(quote) || quotedCompanies.some(isFiler)) {
    if (COMPETITION.test(quote)) return 'unknown';
    return quotedCompanies.every(isFiler) && !PARTNERSHIP.test(quote) ? 'filer' : 'partner';
  }

  if (COMPETITION.test(getContext(SECTION_LENGTH)) || isRareInReport(claim)) return 'unknown';
  const neighbourhood = getContext(NEIGHBOURHOOD_LENGTH);
  if (PARTNERSHIP.test(neighbourhood)) return 'partner';
  const namesOnlyFiler = listCompanies(neighbourhood, names).every(isFiler);
  return namesOnlyFiler && !THIRD_PERSON.test(quote) ? 'filer' : 'unknown';
}

function listCompanies(text: string, medicineNames: Subject['names']): string[] {
  const isMedicine = (name: string): boolean =>
    medicineNames.some((medicine) => foldText(name).includes(foldText(medicine.text)));
  return COMPANY_ROLES.flatMap((role) => [...text.matchAll(role)])
    .map(([, name = '']) => name)
    .filter((name) => !NON_COMPANY.test(name) && !isMedicine(name));
}

function isRareInReport({ text, names }: Claim): boolean {
  if (text.length < MIN_REPORT_LENGTH) return false;
  return (
    text.toLowerCase().split(names[0].text.toLowerCase()).length - 1 <
    MIN_OCCURRENCE_COUNT_IN_REPORT
  );
}
