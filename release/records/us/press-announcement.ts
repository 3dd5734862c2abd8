interface ApprovedMedicine {
  name: string;
  ingredient: string;
}

const APPROVAL_TITLE = /\b(?:approves|approval|licenses)\b/i;
const OTHER_DECISION =
  /\b(?:withdraws?|withdrawal of|revok\w+|rescind\w*|suspends?|tentative\w*|conditional(?:ly)? approv\w+|emergency use|generics?)\b/i;
const ANIMAL_WORD =
  /\b(?:animals?(?! rule)|veterinary|dogs?|puppies|cats?|kittens|canine|feline|cattle|cows|calves|horses|swine|pigs|sheep|goats|poultry|chickens|turkeys|livestock|pets)\b/i;
const DEVICE_WORD =
  /\b(?:devices?|tests?|assays?|valves?|stents?|catheters?|lens(?:es)?|fillers?|software|(?<!immune |nervous )systems?)\b/i;

const SUBJECT = String.raw`(?:FDA\)?|Administration),? (?:today,? |has )*`;
const APPROVAL_KIND = '(?:an? |the )?(?:accelerated |traditional |full |regular )?approval';
const NEW_USE = '(?:a new|an additional|an expanded|the) (?:indication|use) (?:for|of)';
const APPROVAL_VERB = `(?:approved(?: ${NEW_USE})?|licensed|expanded ${NEW_USE}|(?:granted|issued|expanded|announced) ${APPROVAL_KIND} (?:to|for|of))`;
const BRAND_WORD = String.raw`[A-Z0-9][\w-]*[®™]?`;
const BRAND = `${BRAND_WORD}(?: ${BRAND_WORD}){0,2}`;
/** Allows one level of nesting, as in "(fibrinogen (human))". */
const PARENTHESISED_TEXT = String.raw`\(((?:[^()]|\([^()]*\))+)\)`;
/** What the sentence says the product is, before it says what the product is for. */
const PRODUCT_DESCRIPTION = String.raw`(.*?)(?: for | to |\.|$)`;

const BRAND_WITH_INGREDIENT = new RegExp(
  `${SUBJECT}${APPROVAL_VERB} (${BRAND}) ${PARENTHESISED_TEXT}${PRODUCT_DESCRIPTION}`,
);
/** "licensed Brand Proper Name (PN)". FDA licenses only biologics. */
const LICENSED_BIOLOGIC = new RegExp(
  String.raw`${SUBJECT}licensed (${BRAND_WORD}) ((?:[A-Z][a-z-]+ )+)\([A-Z]+\)${PRODUCT_DESCRIPTION}`,
);
/** Tells an ingredient from an abbreviation or a manufacturer in parentheses. */
const INGREDIENT_WORDING = /^[a-z]|\b(?:[Vv]accine|[Gg]lobulin|[Pp]lasma|[Ff]actor)\b/;

/** The human medicine whose approval a press release announces. In doubt, null. */
export function findApprovedMedicine(title: string, description: string): ApprovedMedicine | null {
  if (!APPROVAL_TITLE.test(title) || OTHER_DECISION.test(title)) return null;
  if (ANIMAL_WORD.test(`${title} ${description}`)) return null;

  const [, name, ingredient, productDescription] =
    LICENSED_BIOLOGIC.exec(description) ?? BRAND_WITH_INGREDIENT.exec(description) ?? [];
  if (!name || !ingredient || !INGREDIENT_WORDING.test(ingredient)) return null;
  const isDevice = DEVICE_WORD.test([title, name, ingredient, productDescription].join(' '));
  return isDevice ? null : { name, ingredient: ingredient.trim() };
}
