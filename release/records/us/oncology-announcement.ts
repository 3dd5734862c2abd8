import uniqBy from 'lodash/uniqBy';

import { getBrandKey } from '@/models/brand';

import {
  APPROVAL_VERB,
  findIndication,
  findPathway,
  findStatedDate,
  INDICATION_START,
  SUBJECT,
  type ApprovedMedicine,
} from './approval-wording';

type Product = Pick<ApprovedMedicine, 'name' | 'ingredient' | 'company'>;

/** The opening sentence, and a further decision of that day. "FDA previously approved" is neither. */
const DECISION_START = new RegExp(
  `(?:^On [^,]+, \\d{4},? [\\w. (]*?${SUBJECT}|${SUBJECT}also )(${APPROVAL_VERB}) `,
  'g',
);
const ADDITIONAL_CONVERSION =
  /FDA also (?:converted the accelerated|granted (?:traditional|regular|full)) approval/;
const LABELLING_CHANGE = /\blabeling\b/;
const COMBINATION_WORD = / (?:with|plus) /;

/** Words and the parenthesis after them. FDA sometimes leaves a parenthesis open. */
const MENTION = /([^()]*)\(([^()]*)(\)|(?=\())/gy;
const WORDS_BEFORE_INGREDIENT =
  /^(?:.*\bcombination of|,? ?(?:.* )?(?:with|plus)(?= \S+(?: \S+){0,3}$)|or|and|as well as|the) /;
const BRAND = String.raw`[A-Z][A-Za-z]{3,}[®™]?(?: [A-Z][\w-]+){0,2}`;
const WHOLE_BRAND = new RegExp(`^${BRAND}$`);
/** An abbreviation such as "T-DXd" may come first. */
const BRAND_AND_COMPANY = new RegExp(String.raw`^(?:\w+-\w+, )?(${BRAND})[,;] (.+)$`);
const LEGAL_FORM = String.raw`(?:Inc|LLC|Ltd|LP|GmbH|Corp|Corporation|Company)\.?`;
const COMPANY_ALONE = new RegExp(`^[^,;]+,? ${LEGAL_FORM}$`);

/**
 * The medicines that `description` reports as approved, in the wording of FDA's oncology centre:
 * "On DATE, the Food and Drug Administration approved ingredient (Brand, Company) for …".
 */
export function listNotifiedMedicines(title: string, description: string): ApprovedMedicine[] {
  const date = findStatedDate(description);
  const [first, ...others] = [...description.matchAll(DECISION_START)].flatMap((match) => {
    const pathway = findPathway(match.index === 0 ? `${match[1]} ${title}` : match[0]);
    const text = description.slice(match.index + match[0].length);
    return readDecision(text).map((medicine) => ({ ...medicine, date, pathway }));
  });
  if (!date || !first) return [];
  const convertsEarlierUse = ADDITIONAL_CONVERSION.test(description) || undefined;
  return uniqBy([{ ...first, convertsEarlierUse }, ...others], ({ name }) => getBrandKey(name));
}

/** `text` follows the verb. The medicines are named before the indication starts. */
function readDecision(text: string): ApprovedMedicine[] {
  const medicines: ApprovedMedicine[] = [];
  let endIndex = 0;
  let isCombinationPartner: true | undefined;
  for (const match of text.matchAll(MENTION)) {
    const [mention, words = '', remark = '', closingParenthesis] = match;
    if (INDICATION_START.test(words) || LABELLING_CHANGE.test(words)) break;
    if (medicines.length > 0 && COMBINATION_WORD.test(words)) isCombinationPartner = true;
    endIndex = match.index + mention.length;
    // The first ingredient may itself hold an abbreviation in parentheses.
    const precedingText = medicines.length === 0 ? text.slice(0, match.index) + words : words;
    const product = readProduct(precedingText.trim(), remark.trim(), text.slice(endIndex));
    const company = closingParenthesis ? product?.company : undefined;
    if (product) medicines.push({ ...product, company, isCombinationPartner });
  }
  const indication = findIndication(text.slice(endIndex));
  return medicines.map((medicine) => ({ ...medicine, indication }));
}

function readProduct(words: string, remark: string, followingText: string): Product | null {
  if (WHOLE_BRAND.test(words) && /^[a-z]/.test(remark)) {
    const [ingredient = '', ...companyParts] = remark.split(/, (?=[A-Z])/);
    return { name: words, ingredient, company: companyParts.join(', ') || undefined };
  }
  const ingredient = words.replace(WORDS_BEFORE_INGREDIENT, '');
  if (COMPANY_ALONE.test(remark)) return { name: ingredient, ingredient, company: remark };
  const [, name, company] = BRAND_AND_COMPANY.exec(remark) ?? [];
  if (name) return { name, ingredient, company };
  // A lone name may be an abbreviation or a company, so a later sentence must give its maker.
  const isBrand =
    WHOLE_BRAND.test(remark) &&
    new RegExp(`${remark}[\\w ]* (?:is|are) (?:manufactured|marketed)`).test(followingText);
  return isBrand ? { name: remark, ingredient } : null;
}
