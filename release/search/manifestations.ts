import { listAncestors } from '../labels/vocabulary/conditions/hierarchy';

/**
 * Labels word some diseases by their defining sign: "bleeding in haemophilia A". Such a label is
 * for the disease. A complication with many causes, such as anaemia in kidney disease, is not here.
 */
export const DISEASES_BY_MANIFESTATION: Record<string, string[]> = {
  'Atherothrombotic events': ['Acute coronary syndrome', 'Atherosclerotic cardiovascular disease'],
  Bleeding: [
    'Haemophilia',
    'Von Willebrand disease',
    'Factor VII deficiency',
    'Factor XIII A-subunit deficiency',
    "Glanzmann's thrombasthenia",
  ],
  Cardiomyopathy: ['Amyloidosis'],
  Cataplexy: ['Narcolepsy'],
  'Cholestatic pruritus': ['Alagille syndrome', 'Cholestasis'],
  Dementia: ["Alzheimer's disease", "Parkinson's disease"],
  'Elevated intraocular pressure': ['Glaucoma', 'Ocular hypertension'],
  'Excessive daytime sleepiness': ['Narcolepsy'],
  'Geographic atrophy': ['Age-related macular degeneration'],
  Hyperphenylalaninaemia: ['Phenylketonuria'],
  'Macular oedema': ['Retinal vein occlusion'],
  'Manic episodes': ['Bipolar disorder'],
  'Mild cognitive impairment': ["Alzheimer's disease"],
  'Motor fluctuations': ["Parkinson's disease"],
  Polyneuropathy: ['Amyloidosis'],
  Proteinuria: ['Glomerulonephritis'],
  Seizures: ['Epilepsy'],
  Splenomegaly: ['Myelofibrosis'],
  'Vasomotor symptoms': ['Menopause'],
  'Visual impairment': ['Macular oedema', 'Retinal vein occlusion', 'Choroidal neovascularisation'],
  'Walking impairment': ['Multiple sclerosis'],
  'Weight management': ['Obesity', 'Overweight'],
};

/** Either condition may be a narrower one than those in the table. */
export function isManifestationOf(condition: string, context: string): boolean {
  const diseases = [context, ...listAncestors(context)];
  return [condition, ...listAncestors(condition)].some((manifestation) =>
    DISEASES_BY_MANIFESTATION[manifestation]?.some((disease) => diseases.includes(disease)),
  );
}
