import { cleanBrandName } from '../brand';
import { getIngredientKey } from '../ingredient';
import { foldText } from '../text-folding';

/** First words of descriptive names that no ingredient list holds, as in "Sterile Water". */
const DESCRIPTIVE_FIRST_WORDS = new Set([
  'aminoacetic',
  'bacteriostatic',
  'dehydrated',
  'kit',
  'lactated',
  'medical',
  'ringer',
  'sodium',
  'sterile',
]);

const DEVICE_NAMES = [
  'autoinjector',
  'cartridge',
  'flexpen',
  'flexpro',
  'flextouch',
  'innolet',
  'kit',
  'kwikpen',
  'pen',
  'penfill',
  'solostar',
];
const TRAILING_DEVICE_NAME = new RegExp(` (?:${DEVICE_NAMES.join('|')})$`, 'i');

/** Splits "Epogen/Procrit" and "Gammaked, Gamunex-C", but not "Humulin 70/30" or "Gammagard S/D". */
const BRAND_SEPARATOR = /[,;] ?(?=[a-z]{4})|(?<=[a-z]{4})\/(?=[a-z]{4})/i;

const SHARED_STEM_LENGTH = 6;

/** True for a product named after what it contains, such as "Daptomycin in 0.9% Sodium Chloride". */
export function isUnbranded({ name, ingredient }: { name: string; ingredient: string }): boolean {
  const [firstWord = ''] = foldText(name).split(' ');
  return (
    DESCRIPTIVE_FIRST_WORDS.has(firstWord) || foldText(ingredient).split(' ').includes(firstWord)
  );
}

/** The brands in one name field, without remarks and the names of their injectors. */
export function splitBrandNames(name: string): string[] {
  return cleanBrandName(name)
    .split(BRAND_SEPARATOR)
    .map((brandName) => brandName.trim().replace(TRAILING_DEVICE_NAME, ''));
}

/**
 * Tells a brand's own variants (aprepitant and fosaprepitant, or a misspelling) from another
 * medicine that reuses the brand. Too loose to match records without the brand or the number.
 */
export function areIngredientsRelated(first: string, second: string): boolean {
  const firstKey = getIngredientKey(first);
  const secondKey = getIngredientKey(second);
  for (let index = 0; index + SHARED_STEM_LENGTH <= firstKey.length; index += 1) {
    if (secondKey.includes(firstKey.slice(index, index + SHARED_STEM_LENGTH))) return true;
  }
  return firstKey === secondKey || firstKey === '' || secondKey === '';
}
