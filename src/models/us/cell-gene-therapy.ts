import { removeBiologicSuffix } from '../ingredient';

/** The name stems of cell therapies and gene vectors; older names add a letter (sipuleucel-T). */
const THERAPY_STEM = /[a-z](?:cel|vec)(?:-[a-z])?$/i;
/** The only products on FDA's list that have no brand to be matched by. */
const CORD_BLOOD = /\b(?:HPC|progenitor cells?),? cord\b/i;

export function isCellGeneTherapyName(ingredient: string): boolean {
  return THERAPY_STEM.test(removeBiologicSuffix(ingredient)) || CORD_BLOOD.test(ingredient);
}
