import { ANTIGEN_TARGETS } from './antigens';
import { ENZYME_TARGETS } from './enzymes';
import { HORMONE_TARGETS } from './hormones';
import { IMMUNE_TARGETS } from './immune';
import { KINASE_TARGETS } from './kinases';
import { PATHOGEN_TARGETS } from './pathogens';
import { PROTEIN_TARGETS } from './proteins';
import { RECEPTOR_TARGETS } from './receptors';
import type { TargetTerm } from './target-term';
import { TRANSPORTER_TARGETS } from './transporters';

export const TARGET_TERMS: TargetTerm[] = [
  ...ANTIGEN_TARGETS,
  ...ENZYME_TARGETS,
  ...HORMONE_TARGETS,
  ...IMMUNE_TARGETS,
  ...KINASE_TARGETS,
  ...PATHOGEN_TARGETS,
  ...PROTEIN_TARGETS,
  ...RECEPTOR_TARGETS,
  ...TRANSPORTER_TARGETS,
];

const termsByLabel = new Map(TARGET_TERMS.map((term) => [term.label, term]));

/** The term with this label followed by its families, narrowest first. Empty for any other label. */
export function listTermAndFamilies(label: string | undefined): TargetTerm[] {
  const term = termsByLabel.get(label ?? '');
  return term ? [term, ...listTermAndFamilies(term.family)] : [];
}
