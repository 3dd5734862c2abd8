import capitalize from 'lodash/capitalize';
import upperFirst from 'lodash/upperFirst';

const WORD = /[A-Za-zÀ-ÖØ-öø-ÿ]+(?:['’][Ss]\b)?/g;
/** As in "alfa-2b" and "Tc-99m". */
const LETTER_AFTER_NUMBER = /-\d+[ABM]\b/g;
const CONSONANT_ABBREVIATION = /^[^aeiouy]{1,4}$/i;

/** Maps each word's lower-case form to its given spelling. */
function createSpellingMap(spellings: string): Map<string, string> {
  const words = spellings.trim().split(/\s+/);
  return new Map(words.map((word) => [word.toLowerCase(), word]));
}

const CONNECTING_WORDS = 'and for in of with';
const ROMAN_NUMERALS = 'II III IV VII VIIa VIII IX XIII';

const BRAND_SPELLINGS = createSpellingMap(`
  ${CONNECTING_WORDS} ${ROMAN_NUMERALS}
  AF AQ ASA DPI EC ER ES ETM EZ HFA IB IM Jr LA LAR MAA mEq mL OCL ODT OKT OTC RTU UBT USP YF
`);

const COMPANY_SPELLINGS = createSpellingMap(`
  ${CONNECTING_WORDS} ${ROMAN_NUMERALS}
  AB AG AS ASA EU GmbH Ltd NA NY Pvt SA SAS UK US USA Dr DAC SpA
  AAA ADC AFT ALK AMAG ANI AOP ARS BDSI BPI CPPI ECI EKR EMD GE HRA IBSA ICU LEO MGI NCI NIH
  OSI OWP PAI QOL SIGA TAP UIHC USWM UCB UCLA UCSF
  AbbVie AstraZeneca BeiGene BeOne BioCryst BioMarin GlaxoSmithKline McNeil SmithKline ViiV
`);

/** Drugs@FDA shortens these words to fit its sponsor field. */
const COMPANY_EXPANSIONS = new Map(
  Object.entries({
    assoc: 'Associates',
    biolgs: 'Biologics',
    biopharms: 'Biopharmaceuticals',
    biosci: 'Biosciences',
    biotheraps: 'Biotherapeutics',
    ctr: 'Center',
    grp: 'Group',
    hlc: 'Healthcare',
    hlth: 'Health',
    hlthcare: 'Healthcare',
    hosp: 'Hospital',
    inds: 'Industries',
    intl: 'International',
    medcl: 'Medical',
    mfg: 'Manufacturing',
    oncol: 'Oncology',
    pharm: 'Pharma',
    pharms: 'Pharmaceuticals',
    prods: 'Products',
    radiopharms: 'Radiopharmaceuticals',
    res: 'Research',
    spclt: 'Specialty',
    speclt: 'Specialty',
    speclts: 'Specialties',
    therap: 'Therapeutics',
    theraps: 'Therapeutics',
    univ: 'University',
  }),
);

/** Sponsors that Drugs@FDA lists under part of their name, or under a holding company. */
const SPONSOR_NAMES = new Map(
  Object.entries({
    LILLY: 'Eli Lilly',
    'MERCK SHARP DOHME': 'Merck Sharp & Dohme',
    'MSD SUB MERCK': 'Merck Sharp & Dohme',
    NOVO: 'Novo Nordisk',
    'PF PRISM CV': 'Pfizer (PF Prism)',
  }),
);

const INGREDIENT_SPELLINGS = createSpellingMap(`
  ${ROMAN_NUMERALS} Cr Cu Ga Kr Lu Ra Rb Sm Sr Tc Tl Xe Yb
  BCG DNA Ebola Japanese NF rDNA Ringer's USP Willebrand Zaire
`);

/** A word such as "StrataGraft" or "mRNA", whose capitals its source chose. */
function isMixedCase(word: string): boolean {
  return word !== word.toUpperCase() && word.slice(1) !== word.slice(1).toLowerCase();
}

function formatNameWord(word: string, spellings: Map<string, string>): string {
  if (isMixedCase(word)) return word;
  const defaultSpelling = CONSONANT_ABBREVIATION.test(word) ? word.toUpperCase() : capitalize(word);
  return spellings.get(word.toLowerCase()) ?? defaultSpelling;
}

export function formatBrandName(name: string): string {
  return upperFirst(name.replace(WORD, (word) => formatNameWord(word, BRAND_SPELLINGS)));
}

export function formatCompanyName(company: string): string {
  if (company !== company.toUpperCase()) return company;
  const sponsorName = SPONSOR_NAMES.get(company);
  if (sponsorName) return sponsorName;
  const formatted = company.replace(
    WORD,
    (word) => COMPANY_EXPANSIONS.get(word.toLowerCase()) ?? formatNameWord(word, COMPANY_SPELLINGS),
  );
  return upperFirst(formatted).replace(/\.{2,}/, '.');
}

/** Lower case, except for abbreviations, element symbols and letters as in "hepatitis B". */
export function formatIngredient(ingredient: string): string {
  const isAllCapitals = ingredient === ingredient.toUpperCase();
  return ingredient
    .replace(WORD, (word) => {
      const isAbbreviation = word === word.toUpperCase() && (!isAllCapitals || word.length === 1);
      if (isAbbreviation || isMixedCase(word)) return word;
      return INGREDIENT_SPELLINGS.get(word.toLowerCase()) ?? word.toLowerCase();
    })
    .replace(LETTER_AFTER_NUMBER, (text) => text.toLowerCase());
}
