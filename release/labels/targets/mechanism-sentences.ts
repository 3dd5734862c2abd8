import takeWhile from 'lodash/takeWhile';

import { foldText } from '@/models/text-folding';

import { splitSentences } from './sentences';

export interface MedicineNames {
  name: string;
  ingredient: string;
}

const HEADING_AFTER_MECHANISM = /^(?:Clinical (?:efficacy|stud|trial|experience)|Resistance\b)/;
/** The EU group names a whole ATC class, such as "PD-1/PD-L1 inhibitors". */
const THERAPEUTIC_GROUP = /Pharmaco-?therapeutic (?:group|class)[^]{0,250}?ATC[ -]?code/i;
const MEDICINE_REFERENCE =
  /^(?:It|Its|The (?:antibody|ADC|TCR|medicinal product|(?:\w+ )?(?:mechanism|mode) of action))\b/;

/** "ABC and XYZ are CFTR correctors" names its ingredients by abbreviation. */
const ABBREVIATED_INGREDIENTS = /^[A-Z]{3} and [A-Z]{3} are \w+ (?:correctors|inhibitors)\b/;
const CONVERSION = /\b(?:pro-?drug|converted|ester of)\b/;
const ACTING_SUBJECT = /^(?!This\b)(\w+) (?:inhibits|binds|is an?)\b/;

const MINIMUM_NAME_LENGTH = 5;
/** Words of ingredient names that labels also use of the body's own substances. */
const COMMON_NAME_WORDS = new Set([
  'human',
  'factor',
  'coagulation',
  'recombinant',
  'protein',
  'inhibitor',
  'sodium',
  'calcium',
  'potassium',
  'chloride',
  'phosphate',
  'hormone',
  'virus',
  'antigen',
  'cells',
]);

/** The sentences about the medicine. The others describe the disease or the body. */
export function listMechanismSentences(
  mechanismText: string,
  { name, ingredient }: MedicineNames,
): string[] {
  const nameWords = foldText(`${name} ${ingredient}`)
    .split(' ')
    .filter((word) => word.length >= MINIMUM_NAME_LENGTH && !COMMON_NAME_WORDS.has(word));
  const namesMedicine = (sentence: string): boolean =>
    nameWords.some((word) => sentence.toLowerCase().includes(word));
  const sentences = takeWhile(
    splitSentences(mechanismText.replace(THERAPEUTIC_GROUP, '')),
    (sentence) => !HEADING_AFTER_MECHANISM.test(sentence),
  );
  const conversionSentences = sentences.filter(
    (sentence) => CONVERSION.test(sentence) && namesMedicine(sentence),
  );

  return sentences.filter(
    (sentence) =>
      namesMedicine(sentence) ||
      MEDICINE_REFERENCE.test(sentence) ||
      ABBREVIATED_INGREDIENTS.test(sentence) ||
      isAboutMetabolite(sentence, conversionSentences),
  );
}

/** In a prodrug's label the metabolite acts, under the name that the conversion gives it. */
function isAboutMetabolite(sentence: string, conversionSentences: string[]): boolean {
  const subject = ACTING_SUBJECT.exec(sentence)?.[1];
  if (!subject) return false;
  return foldText(conversionSentences.join(' ')).split(' ').includes(subject.toLowerCase());
}
