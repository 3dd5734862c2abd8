import compact from 'lodash/compact';
import union from 'lodash/union';

import { BIOMARKER_NAME_TERMS, BIOMARKER_RESULT_TERMS } from '../vocabulary/biomarkers';
import type { Term } from '../vocabulary/term';

import type { FoundBiomarker } from './find-biomarkers';
import { listTermAndFamilies } from '../vocabulary/targets';
import { listGeneSymbols } from '../vocabulary/targets/genes';

const biomarkerTermsByLabel = new Map<string, Term>(
  [...BIOMARKER_NAME_TERMS, ...BIOMARKER_RESULT_TERMS].map((term) => [term.label, term]),
);

/** A group is found by the names of its members, and a member by the name of its group. */
const RELATED_BIOMARKER_NAMES: Record<string, string[]> = {
  RAS: ['KRAS', 'NRAS'],
  NRAS: ['RAS'],
  BRCA: ['BRCA1', 'BRCA2'],
  BRCA1: ['BRCA'],
  BRCA2: ['BRCA'],
  'BRCA1/2': ['BRCA', 'BRCA1', 'BRCA2'],
  FGFR1: ['FGFR'],
  FGFR2: ['FGFR'],
  FGFR3: ['FGFR'],
  PDGFRA: ['PDGFR'],
  AKT1: ['AKT'],
  'Philadelphia chromosome': ['BCR-ABL', 'BCR-ABL1'],
  'MSI-H': ['MSI'],
  dMMR: ['MMR'],
};

/** Other ways to type a name: "GLP-1" for its receptor, "interleukin" in full, American spelling. */
const TYPED_VARIANTS: [RegExp, string][] = [
  [/ receptor$/, ''],
  [/^IL\b/, 'interleukin'],
  [/tumour/, 'tumor'],
  [/oestrogen/i, 'estrogen'],
];
const PROTEIN_CHANGE = /\b[A-Z]\d{2,4}[A-Z]?\b/g;

function listWordings(term: Term): string[] {
  return TYPED_VARIANTS.reduce(
    (wordings, [pattern, replacement]) =>
      union(
        wordings,
        wordings.map((wording) => wording.replace(pattern, replacement)),
      ),
    [term.label, ...(term.synonyms ?? []), ...(term.abbreviations ?? [])],
  );
}

export function listTargetSearchNames(targetName: string): string[] {
  return [...listTermAndFamilies(targetName).flatMap(listWordings), ...listGeneSymbols(targetName)];
}

/** The names of the target or biomarker `label` itself, without those of its families. */
export function listOwnSearchNames(label: string): string[] {
  const terms = compact([listTermAndFamilies(label)[0], biomarkerTermsByLabel.get(label)]);
  return [label, ...terms.flatMap(listWordings), ...listGeneSymbols(label)];
}

export function listBiomarkerSearchNames({ name, baseName }: FoundBiomarker): string[] {
  const terms = [name, baseName].flatMap((label) => biomarkerTermsByLabel.get(label) ?? []);
  const proteinChanges = name.match(PROTEIN_CHANGE) ?? [];
  return [
    name,
    ...terms.flatMap(listWordings),
    ...listTargetSearchNames(baseName),
    ...(RELATED_BIOMARKER_NAMES[baseName] ?? []),
    ...proteinChanges.flatMap((change) => [change, `${baseName} ${change}`]),
  ];
}
