import englishWords from 'an-array-of-english-words';
import once from 'lodash/once';

import type { NameType } from './statement';

const getEnglishWords = once(() => new Set<string>(englishWords));

const CODE = /^(?:m?[A-Z][A-Za-z]?[A-Z]{1,4}x?-?\d{2,6}[A-Za-z]{0,2}(?:-\d{2,3}|-[A-Z]{1,2}x)?)$/;
/** Targets, pathogens, isotopes, fiscal years and rating scales have the shape of a code. */
const NON_MEDICINE_CODE =
  /^(?:COVID|AAV|KRAS\w|CD|IL|HPV|PCV|CLDN|FGF|TP(?=53)|CYP|PSMA|FY|CY|ICD|HAMD|MADRS|EASI|PASI|ACR|SF|EX|NDA|BLA)-?\d/;

/** A short form such as "velta-cel" serves as a code. */
const SHORT_FORM = /^[A-Za-z][a-z]{1,5}-(?:cel|vec|z)$/;

/** Endings of international nonproprietary names that hardly any other word has. */
const INN_STEM = new RegExp(
  `[a-z]{2}(?:${`mab bart tug cept nib lib sib rib mib bib ciclib coxib stat cel vec gene temcel rsen
  siran meran tide glutide vir virine vudine fovir xaban gatran sartan vaptan copan triptan
  prazan gepant pitant piprant lisant rexant estrant corilant pixant fiban gliptin gliflozin glitazone
  prazole conazole dazole piprazole peridone perone pridine dacin oxacin mycin micin cycline penem
  bactam fungin fungerp rubicin tecan taxel platin citabine trexed limus domide lutamide tamide samide
  imod delpar fibranor camten rsant trigine caine profen oxicam fenac olol idiol cortisone sone olone
  cerfont relix golix relin tropin ritide paratide dustat xibat lukast milast trombopag afil setron
  oxetine faxine azepam azolam phenidate fetamine orphine orphan codone fentanil ephrine carpine
  tolamine tomidine tidine dipine caftor ixafor tirom midis clomol xolone toclax metostat nexor
  prostinil prost fusp dotin tansine ase alfa cog tegrast laner tapir betaben folastat otine kiren
  prone camtiv carbil fentrine nicline caleret pivat degib sertib catib alkib sudil coplan begron
  ciguat netant tibant anserin benazine prazine renone grastim leukin plam luren xian
  tifan entan dopa ditan vancin ectedin pterin pressin melteon elotor panor desemtiv
  opertin quinone oxalap pamil terol fenacin borole guran clidine eridine capone opride fetol`
    .split(/\s+/)
    .join('|')})$|^cef[a-z]{4,}$`,
);
/** Enzymes and genes are named as often for a disease as for its treatment. */
const WEAK_STEM = /(?:ase|gene|peptide|nucleotide|thermostat)$/;
const BIOLOGIC_SUFFIX = /(?<=[a-z]{6})-[a-z]{4}$/;
const LETTER_SUFFIX = /(?<=[A-Z]{6})-[A-Z]$/;

const MEDICAL_TERM_ENDING =
  /(?:emia|penia|edema|[iu]lar|able|adjuvant|plasia|phrenia|opia|algia|uria|osis|itis|oma|pathy|therapy|trophy|ism|ic|al|ive|ory|ed|ing|ous|ly|tion|ector|ese|(?<!ri|o)s|vulgaris|nodularis)$/;
/** Words that the dictionary lacks, and that stand where a name can. */
const NON_MEDICINE_WORD =
  /^(?:pdufa|nasdaq|adcomm?|europe|european|japan|china|canada|america|january|february|april|june|july|september|october|november|december|duchenne|fabry|pompe|gaucher|dravet|alagille|stargardt)$/;
const MIN_NAME_LENGTH = 5;

/** The type of a word that is a medicine's name wherever it stands, or null. */
export function getEvidentNameType(word: string, isTrademarked: boolean): NameType | null {
  if (CODE.test(word)) return NON_MEDICINE_CODE.test(word) ? null : 'code';
  if (SHORT_FORM.test(word)) return 'code';
  const lowerCaseWord = word.toLowerCase().replace(BIOLOGIC_SUFFIX, '');
  if (isEnglish(lowerCaseWord.split('-').at(-1) ?? '')) return null;
  if (hasDistinctiveStem(lowerCaseWord)) return 'ingredient';
  return isTrademarked && /^[A-Z]/.test(word) ? 'brand' : null;
}

/** The type of a word that stands where the grammar expects a name, or null for an ordinary word. */
export function getCoinedNameType(name: string): NameType | null {
  const word = name.replace(LETTER_SUFFIX, '');
  const lowerCaseWord = word.toLowerCase();
  if (!word.includes('-') && hasDistinctiveStem(lowerCaseWord)) return 'ingredient';
  const isAbbreviation = /[A-Z]{2}/.test(word) && !/^[A-Z][a-z]{2}|[AEIOUY].*[AEIOUY]/.test(word);
  const isOrdinary =
    word.length < MIN_NAME_LENGTH ||
    /\d|[A-Z]-|-[A-Z]{2}/.test(word) ||
    isAbbreviation ||
    NON_MEDICINE_WORD.test(lowerCaseWord) ||
    MEDICAL_TERM_ENDING.test(lowerCaseWord) ||
    lowerCaseWord.split('-').some((part) => part.length > 2 && isEnglish(part));
  if (isOrdinary) return null;
  return word === lowerCaseWord || word.endsWith('gene') ? 'ingredient' : 'brand';
}

export function hasInnStem(word: string): boolean {
  // The dictionary has older ingredients too, so it rules out only short words such as "parcel".
  return INN_STEM.test(word) && (word.length > 7 || !isEnglish(word));
}

function hasDistinctiveStem(word: string): boolean {
  return hasInnStem(word) && !WEAK_STEM.test(word);
}

function isEnglish(word: string): boolean {
  return getEnglishWords().has(word);
}
