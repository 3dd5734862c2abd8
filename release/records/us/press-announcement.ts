import {
  APPROVAL_VERB,
  findIndication,
  findPathway,
  findStatedDate,
  isApprovalTitle,
  SUBJECT,
  type ApprovedMedicine,
} from './approval-wording';

const ANIMAL_WORD =
  /\b(?:animals?(?! rule)|veterinary|dogs?|puppies|cats?|kittens|canine|feline|cattle|cows|calves|horses|swine|pigs|sheep|goats|poultry|chickens|turkeys|livestock|pets)\b/i;
const DEVICE_WORD =
  /\b(?:devices?|tests?|assays?|valves?|stents?|catheters?|lens(?:es)?|fillers?|software|(?<!immune |nervous )systems?)\b/i;

const BRAND_WORD = String.raw`[A-Z0-9][\w-]*[®™]?`;
const BRAND = `${BRAND_WORD}(?: ${BRAND_WORD}){0,2}`;
/** Allows one level of nesting, as in "(fibrinogen (human))". */
const PARENTHESISED_TEXT = String.raw`\(((?:[^()]|\([^()]*\))+)\)`;
/** A sentence says what the product is, before it says what the product is for. */
const PRODUCT_DESCRIPTION_END = / for | to |\./;

const BRAND_WITH_INGREDIENT = new RegExp(
  `${SUBJECT}(${APPROVAL_VERB}) (${BRAND}) ${PARENTHESISED_TEXT}(.*)`,
);
/** "licensed Brand Proper Name (PN)". FDA licenses only biologics. */
const LICENSED_BIOLOGIC = new RegExp(
  String.raw`${SUBJECT}(licensed) (${BRAND_WORD}) ((?:[A-Z][a-z-]+ )+)\([A-Z]+\)(.*)`,
);
/** Tells an ingredient from an abbreviation or a manufacturer in parentheses. */
const INGREDIENT_WORDING = /^[a-z]|\b(?:[Vv]accine|[Gg]lobulin|[Pp]lasma|[Ff]actor)\b/;

/** The human medicine whose approval a press release announces. In doubt, null. */
export function findApprovedMedicine(title: string, description: string): ApprovedMedicine | null {
  if (!isApprovalTitle(title) || ANIMAL_WORD.test(`${title} ${description}`)) return null;

  const [, verb, name, ingredient, followingText = ''] =
    LICENSED_BIOLOGIC.exec(description) ?? BRAND_WITH_INGREDIENT.exec(description) ?? [];
  if (!name || !ingredient || !INGREDIENT_WORDING.test(ingredient)) return null;
  const [productDescription] = followingText.split(PRODUCT_DESCRIPTION_END);
  if (DEVICE_WORD.test([title, name, ingredient, productDescription].join(' '))) return null;
  return {
    name,
    ingredient: ingredient.trim(),
    date: findStatedDate(description),
    indication: findIndication(followingText),
    pathway: findPathway(`${verb} ${title}`),
  };
}
