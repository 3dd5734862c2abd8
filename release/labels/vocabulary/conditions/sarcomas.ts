import type { ConditionTerm } from './condition-term';

export const SARCOMA_TERMS: ConditionTerm[] = [
  { label: 'Desmoid tumours', synonyms: ['aggressive fibromatosis', 'desmoid fibromatosis'] },
  { label: 'Giant cell tumour of bone' },
  { label: 'Inflammatory myofibroblastic tumour' },
  { label: 'Perivascular epithelioid cell tumour', abbreviations: ['PEComa'] },
  { label: 'Sarcoma', parents: ['Solid tumours'], isGeneral: true },
  { label: 'Bone sarcoma', parents: ['Sarcoma'] },
  { label: 'Chondrosarcoma', parents: ['Bone sarcoma'] },
  { label: 'Chordoma', parents: ['Bone sarcoma'] },
  { label: 'Osteosarcoma', parents: ['Bone sarcoma'], synonyms: ['osteogenic sarcoma'] },
  { label: "Ewing's sarcoma", parents: ['Sarcoma'], synonyms: ["Ewing's tumour"] },
  {
    label: 'Gastrointestinal stromal tumour',
    parents: ['Sarcoma'],
    synonyms: ['gastro-intestinal stromal tumour'],
  },
  { label: "Kaposi's sarcoma", parents: ['Sarcoma'] },
  {
    label: "AIDS-related Kaposi's sarcoma",
    parents: ["Kaposi's sarcoma"],
    synonyms: ["AIDS-associated Kaposi's sarcoma", "HIV-associated Kaposi's sarcoma"],
  },
  { label: 'Soft tissue sarcoma', parents: ['Sarcoma'] },
  {
    label: 'Alveolar soft part sarcoma',
    parents: ['Soft tissue sarcoma'],
    abbreviations: ['ASPS'],
  },
  { label: 'Angiosarcoma', parents: ['Soft tissue sarcoma'] },
  {
    label: 'Dermatofibrosarcoma protuberans',
    parents: ['Soft tissue sarcoma'],
    abbreviations: ['DFSP'],
  },
  { label: 'Epithelioid sarcoma', parents: ['Soft tissue sarcoma'] },
  { label: 'Fibrosarcoma', parents: ['Soft tissue sarcoma'] },
  { label: 'Leiomyosarcoma', parents: ['Soft tissue sarcoma'] },
  { label: 'Liposarcoma', parents: ['Soft tissue sarcoma'] },
  {
    label: 'Myxoid liposarcoma',
    parents: ['Liposarcoma'],
    synonyms: ['myxoid/round cell liposarcoma'],
  },
  { label: 'Malignant peripheral nerve sheath tumour', parents: ['Soft tissue sarcoma'] },
  { label: 'Rhabdomyosarcoma', parents: ['Soft tissue sarcoma'] },
  { label: 'Synovial sarcoma', parents: ['Soft tissue sarcoma'] },
  {
    label: 'Undifferentiated pleomorphic sarcoma',
    parents: ['Soft tissue sarcoma'],
    synonyms: ['malignant fibrous histiocytoma'],
  },
  {
    label: 'Tenosynovial giant cell tumour',
    synonyms: ['pigmented villonodular synovitis'],
    abbreviations: ['TGCT'],
  },
];
