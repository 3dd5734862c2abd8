import englishWords from 'an-array-of-english-words';
import once from 'lodash/once';

import { foldText } from '@/models/text-folding';

import { CONDITION_TERMS } from '../labels/vocabulary/conditions';
import type { NameType } from './statement';

/** What a word's spelling alone says of it as a medicine's name. */
export interface NameShape {
  type: NameType;
  /** `evident`: a code or a stem. `coined`: in no dictionary. `common`: a word or an abbreviation. */
  spelling: 'evident' | 'coined' | 'common';
}

const getEnglishWords = once(() => new Set<string>(englishWords));
const getConditionWords = once(() => {
  const wordings = CONDITION_TERMS.map((term) => [term.label, term.synonyms, term.abbreviations]);
  return new Set(foldText(wordings.flat(2).join(' ')).split(' '));
});

const CODE =
  /^(?:m?[A-Z][A-Za-z]?[A-Z]{1,4}x?(?:-|-[A-Z](?=\d{3}))?\d{2,6}[A-Za-z]{0,2}(?:-\d{2,3}|-[A-Z]{1,2}x)?)$/;
/** Targets, pathogens, isotopes, fiscal years and rating scales have the shape of a code. */
const NON_MEDICINE_CODE =
  /^(?:COVID|AAV|KRAS\w|CD|IL|HPV|PCV|CLDN|FGF|TP(?=53)|CYP|PSMA|FY|CY|ICD|HAMD|MADRS|EASI|PASI|ACR|SF|EX|A?NDA|BLA|IND|AS[CU]|ISO|STUDY|TRIAL)[- ]?\d/;

/** A short form such as "velta-cel" serves as a code. */
const SHORT_FORM = /^[A-Za-z]{1,6}-(?:cel|CEL|vec|VEC|z)$/;

/** Standards, mutations and addresses are written like "V204" and "NVN 204" too. */
const LOOSE_CODE = /^(?:[A-Z]-?|[A-Z]{2,5} )\d{3,5}$/;
const ABBREVIATION =
  /^(?:[A-Z][A-Z\d]{1,3}|[A-Z]{1,3}-[A-Z\d]{1,4}|[^AEIOUYa-z]*[AEIOUY]?[^AEIOUYa-z]*)$/;

/** Endings of international nonproprietary names that hardly any other word has. */
const INN_STEM = new RegExp(
  `[a-z]{2}(?:${`mab bart tug cept nib lib sib rib mib bib ciclib coxib stat cel vec gene temcel rsen
  siran meran tide glutide vir virine vudine fovir xaban gatran sartan vaptan copan triptan
  prazan gepant pitant piprant lisant rexant estrant corilant pixant fiban gliptin gliflozin glitazone
  prazole conazole dazole piprazole peridone perone pridine dacin kacin oxacin mycin micin cycline penem
  bactam fungin fungerp rubicin tecan taxel platin citabine trexed limus domide lutamide tamide samide
  imod delpar fibranor camten rsant trigine caine profen oxicam fenac olol idiol cortisone sone olone
  cerfont relix golix relin tropin ritide paratide dustat xibat lukast milast trombopag afil setron
  oxetine faxine azepam azolam phenidate fetamine orphine orphan codone fentanil tanyl ephrine carpine
  tolamine tomidine tidine dipine caftor ixafor tirom midis clomol xolone toclax metostat nexor
  prostinil prost fusp dotin tansine ase alfa cog tegrast laner tapir betaben folastat otine kiren
  prone camtiv carbil fentrine nicline caleret pivat degib sertib catib alkib sudil coplan begron
  ciguat netant tibant anserin benazine prazine renone grastim leukin plam luren xian
  tifan entan dopa ditan vancin ectedin pterin pressin melteon elotor panor desemtiv
  opertin quinone oxalap pamil terol fenacin borole guran clidine eridine capone opride fetol
  statin parin irudin formin adol oxone exone sterone cillin dronate caserin fenidone orphone
  etamine gotamine aminophen pidem stradiol onidine sporine mectin pentin pristone phalan
  orexton glipron padon kinra amig imig stim fadine pipam lepag nepag kalner luzole pramide salazide
  salamine trapib bamate racetam tadine azoline stigmine bulin mustine trozole vatrep sermin poetin
  fensine sapride diplam etanide thiazide trexate arotene calcet ocybin vetug stotug elimer elemer
  pril binol`.replace(/\s+/g, '|')})$|^cef[a-z]{4,}$`,
);
/** Enzymes and genes are named as often for a disease as for its treatment. */
const WEAK_STEM = /(?:ase|gene|peptide|nucleotide|thermostat)$/;
const BIOLOGIC_SUFFIX = /(?<=[a-z]{6})-[a-z]{4}$/;
const LETTER_SUFFIX = /(?<=[A-Za-z]{6})-[A-Z]{1,2}$/;

const MEDICAL_TERM_ENDING =
  /(?:emia|penia|edema|[iu]lar|able|adjuvant|plasia|opia|algia|uria|osis|itis|oma|pathy|therapy|trophy|ology|ism|ity|ic|al|ive|ory|ed|ing|ous|ly|tion|ector|ese|ness|[^aiouys]s)$/;
const MEDICAL_TERM_PREFIX =
  /^(?:anti|auto|bio|hyper|hypo|immuno|intra|micro|multi|neuro|non|post|pre|radio|sub|top)(?=[a-z]{4})/i;
/** The space before an article can be lost with the markup around it. */
const JOINED_ARTICLE = /(?<=^[a-z]+)(?:an?|the|its|our)$/;
/** Words that the dictionary lacks, and that stand where a name can. */
const NON_MEDICINE_WORD =
  /^(?:pdufa|fda|ema|maa|ind|[as]?ndas?|s?blas?|nds|hbr|hcl|nasdaq|adcomm?|europe|european|japan|china|canada|american?|\w+day|january|february|april|june|july|september|october|november|december)$/;
const MIN_CODE_LENGTH = 3;
const MIN_NAME_LENGTH = 5;

/** Null for a word that cannot name a medicine. */
export function getNameShape(word: string): NameShape | null {
  if (word.length < MIN_CODE_LENGTH || NON_MEDICINE_CODE.test(word)) return null;
  if (CODE.test(word) || SHORT_FORM.test(word)) return { type: 'code', spelling: 'evident' };
  if (LOOSE_CODE.test(word)) return { type: 'code', spelling: 'coined' };

  const name = word.replace(LETTER_SUFFIX, '');
  const lowerCaseName = name.toLowerCase();
  const lastPart = lowerCaseName.replace(BIOLOGIC_SUFFIX, '').split('-').at(-1) ?? '';
  // The dictionary has older ingredients too, so it rules out only short words such as "parcel".
  const isShortWord = lastPart.length <= 7 && isEnglish(lastPart);
  if (INN_STEM.test(lastPart) && !isShortWord && !WEAK_STEM.test(lastPart)) {
    return { type: 'ingredient', spelling: isEnglish(lastPart) ? 'coined' : 'evident' };
  }
  if (NON_MEDICINE_WORD.test(lowerCaseName) || isConditionWord(name)) return null;
  if (ABBREVIATION.test(name)) return { type: 'code', spelling: 'common' };

  const type = name === lowerCaseName || name.endsWith('gene') ? 'ingredient' : 'brand';
  if (!isOrdinary(name)) return { type, spelling: 'coined' };
  return type === 'brand' ? { type, spelling: 'common' } : null;
}

export function isConditionWord(word: string): boolean {
  return getConditionWords().has(word.toLowerCase());
}

/** Includes compounds, such as "once-daily" and "QuickPen". */
function isOrdinary(word: string): boolean {
  return (
    word.length < MIN_NAME_LENGTH ||
    /\d|[A-Z]-|-[A-Z].|[a-z][A-Z]{2}/.test(word) ||
    MEDICAL_TERM_ENDING.test(word.toLowerCase()) ||
    isEnglish(word.replace(MEDICAL_TERM_PREFIX, '')) ||
    isEnglish(word.replace(JOINED_ARTICLE, '')) ||
    word.split('-').some((part) => part.length > 2 && isEnglish(part)) ||
    word.split(/(?<=[a-z])(?=[A-Z])/).every(isEnglish)
  );
}

export function isEnglish(word: string): boolean {
  return getEnglishWords().has(word.toLowerCase());
}
