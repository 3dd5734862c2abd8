import map from 'lodash/map';
import uniqBy from 'lodash/uniqBy';

import type { Target } from '@/models/molecular/molecular-profile';

import type { RecordLabel } from '../record-label';
import { findActedOnNames } from './acted-on-names';
import { MECHANISM_SECTIONS, US_CLASS_SECTION, US_MICROBIOLOGY_SECTION } from './label-sections';
import { listMechanismSentences, type MedicineNames } from './mechanism-sentences';
import { listTermAndFamilies } from '../vocabulary/targets';

/** The name stems of antibodies, decoy receptors and engineered cells. */
const ANTIBODY_STEM = /(?:mab|bart|tug|mig|cept|cel)\b/gi;
/** These labels name an antigen, which the immune system acts on and the medicine does not. */
const IMMUNISING_INGREDIENT = /vaccin|immunoglobulin/i;
const EFFECT_CLAUSE = / and (?:blocks|inhibits|neutrali[sz]es|provides)\b.*/;

/** What the label's statement of mechanism and its pharmacologic classes say the medicine acts on. */
export function findTargets(label: RecordLabel, medicineNames: MedicineNames): Target[] {
  if (IMMUNISING_INGREDIENT.test(medicineNames.ingredient)) return [];
  const antibodyCount = medicineNames.ingredient.match(ANTIBODY_STEM)?.length ?? 0;

  const findSectionTargets = (
    texts: (string | null | undefined)[],
    sourceSection: string,
  ): Target[] =>
    texts.flatMap((text) => {
      const sentences = listMechanismSentences(text ?? '', medicineNames);
      const names =
        antibodyCount > 0
          ? findAntigenNames(sentences, antibodyCount)
          : sentences.flatMap(findActedOnNames);
      return names.map((name) => ({ name, sourceSection }));
    });
  const mechanismTargets = [
    ...findSectionTargets(
      map(label.presentations, 'mechanismText'),
      MECHANISM_SECTIONS[label.region],
    ),
    ...findSectionTargets(map(label.presentations, 'microbiologyText'), US_MICROBIOLOGY_SECTION),
  ];
  // An antibody's class may name the partner of its antigen: PD-1 for an antibody to PD-L1.
  const hasAntigen = antibodyCount > 0 && mechanismTargets.length > 0;
  const classes = hasAntigen
    ? []
    : label.presentations.flatMap((presentation) => presentation.pharmacologicClasses);

  const targets = [
    ...mechanismTargets,
    ...classes.flatMap(findActedOnNames).map((name) => ({ name, sourceSection: US_CLASS_SECTION })),
  ];
  return removeFamilies(uniqBy(targets, 'name'));
}

/** A label first states what each antibody binds. Later names are its partners or effects. */
function findAntigenNames(sentences: string[], antibodyCount: number): string[] {
  return sentences
    .map((sentence) => {
      const boundNames = findActedOnNames(sentence.replace(EFFECT_CLAUSE, ''));
      return boundNames.length > 0 ? boundNames : findActedOnNames(sentence);
    })
    .filter((names) => names.length > 0)
    .slice(0, antibodyCount)
    .flat();
}

/** "JAK" adds nothing beside "JAK1". */
function removeFamilies(targets: Target[]): Target[] {
  const families = targets.flatMap(({ name }) => listTermAndFamilies(name).slice(1));
  return targets.filter(({ name }) => !families.some((family) => family.label === name));
}
