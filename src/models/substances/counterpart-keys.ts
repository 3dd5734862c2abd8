import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import { listSubstanceFamilies } from './substance-families';
import { getSubstanceKey } from './substance-key';

/** Esters and formulation aids that FDA names and EMA's table often leaves out. */
const OPTIONAL_PARTS = [
  'butyrate',
  'cypionate',
  '(?:di)?propionate',
  'etexilate',
  'furoate',
  '(?:bera)?hyaluronidase[^;,]*',
  'lauroxil',
  'lauryl',
  '(?:ka)?medoxomil',
  'mofetil',
  'palmitate',
  'probutate',
  'protamine',
  'valerate',
];
const OPTIONAL_PART = new RegExp(`\\b(?:${OPTIONAL_PARTS.join('|')})\\b`, 'gi');

interface Product {
  name: string;
  ingredient: string;
  otherNames?: string[];
}

/**
 * Two products are counterparts when they share a key. The keys are looser than those for
 * pairing, because a missed match makes the app say "Not authorised in this region".
 */
export function listCounterpartKeys(product: Product): string[] {
  const keys = listWordings(product).flatMap((wording) => [
    ...uniq([wording, wording.replace(OPTIONAL_PART, ' ')]).map(getSubstanceKey),
    ...listSubstanceFamilies(wording),
  ]);
  return uniq(compact(keys));
}

/** One counterpart key for each part of a combination, or for the only ingredient. */
export function listMoietyKeys({ ingredient }: { ingredient: string }): string[] {
  return compact(getSubstanceKey(ingredient.replace(OPTIONAL_PART, ' ')).split('+'));
}

/** Where no ingredient is given, a name may be one, or begin with one. */
function listWordings({ name, ingredient, otherNames = [] }: Product): string[] {
  const [firstWord = ''] = name.split(' ');
  return ingredient ? [ingredient] : [name, firstWord, ...otherNames];
}
