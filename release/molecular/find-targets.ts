import uniqBy from 'lodash/uniqBy';

import type { Target } from '@/models/molecular/molecular-profile';

import type { RecordLabel } from '../labels/record-label';
import { findActedOnNames } from './acted-on-names';
import { MECHANISM_SECTIONS, US_CLASS_SECTION } from './label-sections';
import { listMechanismSentences, type MedicineNames } from './mechanism-sentences';
import { listTermAndFamilies } from './vocabulary';

/** The name stems of antibodies, decoy receptors and engineered cells. */
const ANTIBODY_STEM = /(?:mab|bart|tug|mig|cept|cel)\b/gi;
/** These labels name an antigen, which the immune system acts on and the medicine does not. */
const IMMUNISING_INGREDIENT = /vaccin|immunoglobulin/i;

/** What the label's statement of mechanism and its pharmacologic classes say the medicine acts on. */
export function findTargets(label: RecordLabel, medicineNames: MedicineNames): Target[] {
  if (IMMUNISING_INGREDIENT.test(medicineNames.ingredient)) return [];
  const targets = label.presentations.flatMap(({ mechanismText, pharmacologicClasses }) => [
    ...findMechanismTargets(mechanismText ?? '', medicineNames).map((name) => ({
      name,
      sourceSection: MECHANISM_SECTIONS[label.region],
    })),
    ...pharmacologicClasses
      .flatMap(findActedOnNames)
      .map((name) => ({ name, sourceSection: US_CLASS_SECTION })),
  ]);
  return removeFamilies(uniqBy(targets, 'name'));
}

function findMechanismTargets(mechanismText: string, medicineNames: MedicineNames): string[] {
  const namesBySentence = listMechanismSentences(mechanismText, medicineNames)
    .map(findActedOnNames)
    .filter((names) => names.length > 0);
  // An antibody's label states what it binds once. Names in later sentences are partners or effects.
  const antibodyCount = medicineNames.ingredient.match(ANTIBODY_STEM)?.length;
  return namesBySentence.slice(0, antibodyCount).flat();
}

/** "JAK" adds nothing beside "JAK1". */
function removeFamilies(targets: Target[]): Target[] {
  const families = targets.flatMap(({ name }) => listTermAndFamilies(name).slice(1));
  return targets.filter(({ name }) => !families.some((family) => family.label === name));
}
