import type { Term } from '../term';

export const PROCEDURE_TERMS: Term[] = [
  { label: 'Anaesthesia' },
  { label: 'General anaesthesia' },
  { label: 'Local anaesthesia' },
  { label: 'Analgesia' },
  { label: 'Sedation' },
  { label: 'Procedural sedation' },
  { label: 'Reversal of neuromuscular blockade' },
  { label: 'Skeletal muscle relaxation' },
  { label: 'Haemostasis' },
  {
    label: 'Stem cell mobilisation',
    synonyms: ['mobilisation of haematopoietic stem cells', 'mobilize hematopoietic stem cells'],
  },
  {
    label: 'Progenitor cell mobilisation',
    synonyms: ['mobilisation of peripheral blood progenitor cells'],
  },
  { label: 'Parenteral nutrition' },
  { label: 'Bowel cleansing', synonyms: ['cleansing of the colon'] },
  { label: 'Cataract surgery' },
  { label: 'Magnetic resonance imaging' },
  { label: 'Positron emission tomography', synonyms: ['PET imaging'] },
  { label: 'Myocardial perfusion imaging' },
  { label: 'Echocardiography' },
  { label: 'Scintigraphy', synonyms: ['scintigraphic imaging'] },
  { label: 'Angiography' },
  { label: 'Lymphatic mapping' },
];
