import { getCompanyKey } from '@/models/company';

import { MONTH } from './filing-date';
import { getNameShape, isConditionWord } from './name-shapes';

const MAX_NAME_WORD_COUNT = 3;
const NAME = '\\b((?:[A-Z][A-Za-z&-]+ ){0,2}[A-Z][A-Za-z&-]+)';
const COMPANY_ROLES = [
  `(?<! in |(?:people|patients) with )(?![A-Z]+ who )${NAME}(?:,? (?:Inc|Incorporated|Ltd|LLC|plc))?\\.?(?: \\([^)]*\\))?,? (?:has |have |had |recently |also |who )*(?:announced|(?:re)?submitted|filed|reported|released|disclosed|initiated|completed|received|launche[ds]|obtains|markets|is (?:developing|conducting|evaluating|seeking)|anticipates|expects|plans|said its|whose)\\b`,
  `${NAME}'s?[ "](?![Dd]isease|[Ss]yndrome|[Aa]taxia|[Ll]ymphoma)`,
  `(?:developed|marketed|submitted|filed|sponsored|development|approval) by ${NAME}`,
  `${NAME},? (?:Therapeutics|Pharmaceuticals|Pharma|Biosciences|Inc|Ltd|plc)\\b`,
].map((pattern) => new RegExp(pattern, 'g'));
const NON_COMPANY = new RegExp(
  `\\b(?:${MONTH}$|[A-Z]+s$|FDA|EMA|CHMP|NMPA|s?NDA|s?BLA|MAA|PDUFA|European|Administration|Association|Application|Commerciali[sz]ation|Agency|Committee|Board|Society|Japan|China|Canada|Enrollment|Division|Launch|Company|Registrant|We|It|The$|Recently|Successfully|Today|Also|Previously|Any|About)\\b`,
);

/** The capitalised names that act or own something in `text`, and the coined ones that fill a table's cell. */
export function listCompanies(text: string): string[] {
  const cells = text.match(/^[A-Z][a-z]\w+$/gm) ?? [];
  return COMPANY_ROLES.flatMap((role) => [...text.matchAll(role)])
    .map(([, name = '']) => name)
    .concat(cells.filter((cell) => getNameShape(cell)?.spelling === 'coined'))
    .filter((name) => !NON_COMPANY.test(name) && !isConditionWord(name));
}

export function containsCompany(text: string, company: string): boolean {
  const words = text.split(' ');
  const names = words.map((_, index) => words.slice(index, index + MAX_NAME_WORD_COUNT).join(' '));
  return names.map(getCompanyKey).includes(getCompanyKey(company));
}
