import uniq from 'lodash/uniq';

import { foldText } from './text-folding';

function createWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

// Esters that name different medicines (fluticasone furoate, fluticasone propionate) are not here.
const SALT_WORDS = createWordSet(`
  acetate adipate arginine aspartate benzoate besilate besylate bisulfate bitartrate bromide calcium
  camsilate camsylate carbonate chloride choline citrate decanoate diacetate diaspartate dichloride
  difumarate dihydrochloride dihydrogen dimaleate dimeglumine dimesilate dimesylate diolamine
  diphosphate dipotassium disodium ditosilate ditosylate ditromethamine edisylate erbumine esilate
  esylate fumarate gluconate hcl hemifumarate hemisulfate hyclate hydrobromide hydrochloride
  hydrogen isethionate lactate lactobionate laurylsulfate lysine magnesium malate maleate meglumine
  mesilate mesylate methylsulfate monohydrochloride monosodium monosulfate napsylate nitrate olamine
  oxalate pamoate phosphate potassium saccharate sodium succinate sulfate sulphate tartrate
  tetrahydrochloride tetrasodium tosilate tosylate trifenatate trihydrochloride trisodium trometamol
  tromethamine xinafoate
`);

const NON_IDENTIFYING_WORDS = createWordSet(`
  anhydrous as dibasic dihydrate ethanolate hemiheptahydrate hemihydrate hemipentahydrate
  heptahydrate hexahydrate hydrate kit monobasic monohydrate pentahydrate recombinant salt
  sesquihydrate tetrahydrate trihydrate usp
`);

/** With one of these as its only other word, the salt itself is the medicine (zinc acetate). */
const SALT_FORMING_WORDS = createWordSet(`
  aluminium aluminum ammonium barium cupric dimethyl ferric ferrous gallium lanthanum manganese
  monomethyl silver strontium zinc
`);

const COMPONENT_SEPARATOR = /[;,/+|]|\sand\s/;
/** FDA ends a biologic's name with four meaningless letters: adalimumab-atto. */
const BIOLOGIC_SUFFIX = /-(?!alfa|beta|zeta|type|free|like)[a-z]{4}(?=\s*(?:$|[;,(]|\sand\s))/gi;
const SALT_STEREO_PREFIX = /\b[dls]-(?=malate|tartrate|arginine|lysine)/g;
/** EMA writes (18F) where FDA writes F-18 or F18. */
const EMA_ISOTOPE = /[([](\d{1,3}m?) ?([a-z]{1,2})[)\]]/g;
const UNSPACED_ISOTOPE = /\b(f|ga|lu|ra|tc)(\d{2,3}m?)\b/g;

export function removeBiologicSuffix(ingredient: string): string {
  return ingredient.replace(BIOLOGIC_SUFFIX, '');
}

export function getBiologicSuffix(ingredient: string): string | null {
  return ingredient.toLowerCase().match(BIOLOGIC_SUFFIX)?.[0] ?? null;
}

function getActiveMoiety(component: string): string {
  const words = foldText(component)
    .split(' ')
    .filter((word) => !NON_IDENTIFYING_WORDS.has(word));
  const moietyWords = words.filter((word) => !SALT_WORDS.has(word));
  const isSimpleSalt = moietyWords.every((word) => SALT_FORMING_WORDS.has(word));
  return (isSimpleSalt ? words : moietyWords).join(' ');
}

/**
 * The sorted active moieties, joined by `+`, without salts, hydrates and biologic suffixes.
 * Empty when `ingredient` names nothing; an empty key must not be matched.
 */
export function getIngredientKey(ingredient: string): string {
  const moieties = removeBiologicSuffix(ingredient.toLowerCase())
    .replace(SALT_STEREO_PREFIX, '')
    .replace(EMA_ISOTOPE, ' $2 $1 ')
    .replace(UNSPACED_ISOTOPE, '$1 $2')
    .split(COMPONENT_SEPARATOR)
    .map(getActiveMoiety)
    .filter(Boolean);
  return uniq(moieties).sort().join('+');
}
