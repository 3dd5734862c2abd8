import { foldText } from '../text-folding';

// Every pattern is matched against `foldText` output.

/** Substances that EMA names one by one and FDA describes, so that only the family is comparable. */
const FAMILIES: Record<string, RegExp> = {
  'andexanet alfa': /andexanet|factor xa .*inactivated/,
  antithrombin: /^antithrombin/,
  'botulinum toxin A': /botulinum toxin type a|botulinumtoxina/,
  'C1 inhibitor': /conestat|c1 (esterase )?inhibitor/,
  chondrocytes: /chondrocytes|cartilage cells/,
  collagenase: /^collagenase/,
  depreotide: /depreotide/,
  edotreotide: /edotreotide|dotatoc/,
  'Erwinia asparaginase': /crisantaspase|asparaginase erwinia/,
  'factor VIIa': /eptacog|factor viia\b/,
  'factor VIII': /octocog\b|antihemophilic factor|factor viii\b/,
  'factor IX': /nonacog\b|factor ix\b/,
  'factor XIII': /catridecacog|factor xiii\b/,
  'ferric citrate': /^ferric citrate/,
  'fibrin sealant': /fibrin sealant|fibrinogen .*thrombin/,
  'follitropin beta': /follitropin (alfa )?beta/,
  'hepatitis B immunoglobulin': /hepatitis b (immunoglobulin|immune globulin)/,
  'human insulin': /^(human insulin|insulin\b.* human)\b/,
  'normal immunoglobulin': /normal immunoglobulin|^immune globulin/,
  pancrelipase: /^(pancrelipase|pancreas powder)/,
  'sulfur hexafluoride': /sul(ph|f)ur hexafluoride/,
  'von Willebrand factor': /vonicog|von willebrand factor/,
  zinc: /^zinc( acetate)?$/,
};

const VACCINE = /\b(vaccine|toxoids?)\b/;

const VACCINE_DISEASES: Record<string, RegExp> = {
  chikungunya: /chikungunya/,
  cholera: /cholera/,
  'COVID-19': /covid|sars cov 2/,
  dengue: /dengue/,
  diphtheria: /diphtheria/,
  Ebola: /ebola/,
  Haemophilus: /ha?emophilus/,
  'hepatitis A': /hepatitis a\b/,
  'hepatitis B': /hepatitis b\b/,
  influenza: /influenza\b/,
  'Japanese encephalitis': /japanese encephalitis/,
  measles: /measles/,
  meningococcus: /meningococc/,
  'pandemic influenza': /pandemic|zoonotic|\bh5/,
  papillomavirus: /papillomavirus/,
  pertussis: /pertussis/,
  pneumococcus: /pneumococc/,
  polio: /polio/,
  rotavirus: /rotavirus/,
  RSV: /respiratory syncytial/,
  smallpox: /smallpox/,
  tetanus: /tetanus/,
  varicella: /varicella/,
  zoster: /zoster/,
};

/** The carrier protein of a conjugate vaccine protects against nothing. */
const CARRIER_PROTEIN =
  /(diphtheria|tetanus|meningococcal) (toxoid|crm ?197|protein) (conjugate|protein)/g;

/** The families of `ingredient`; a vaccine's family is the set of diseases that it prevents. */
export function listSubstanceFamilies(ingredient: string): string[] {
  const text = foldText(ingredient);
  if (!VACCINE.test(text)) return listMatchingNames(FAMILIES, text);
  const diseases = listMatchingNames(VACCINE_DISEASES, text.replace(CARRIER_PROTEIN, ''));
  return diseases.length > 0 ? [`${diseases.join(', ')} vaccine`] : [];
}

function listMatchingNames(patternsByName: Record<string, RegExp>, text: string): string[] {
  return Object.entries(patternsByName)
    .filter(([, pattern]) => pattern.test(text))
    .map(([name]) => name);
}
