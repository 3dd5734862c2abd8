import type { Term } from './term';

/**
 * Genes, proteins and antigens. A name alone may be a drug's target ("CD20-directed"), so it is a
 * biomarker only beside a status or a variant.
 */
export const BIOMARKER_NAME_TERMS: (Term & { hasCutOff?: boolean })[] = [
  // Solid tumours
  { label: 'AKT1' },
  { label: 'ALK', synonyms: ['anaplastic lymphoma kinase'] },
  { label: 'BRAF', synonyms: ['B-Raf'] },
  { label: 'BRCA', synonyms: ['breast cancer susceptibility gene'], abbreviations: ['gBRCA'] },
  { label: 'BRCA1' },
  { label: 'BRCA2' },
  { label: 'BRCA1/2', synonyms: ['BRCA 1/2'] },
  { label: 'CLDN18.2', synonyms: ['claudin 18.2', 'claudin (CLDN) 18.2', 'CLDN 18.2'] },
  { label: 'DLL3', synonyms: ['delta-like ligand 3'] },
  { label: 'EGFR', synonyms: ['epidermal growth factor receptor'] },
  {
    label: 'EpCAM',
    synonyms: ['epithelial cell adhesion molecule', 'epithelial cellular adhesion molecule'],
  },
  { label: 'ER', synonyms: ['oestrogen receptor'] },
  { label: 'ESR1', synonyms: ['oestrogen receptor 1'] },
  { label: 'FGFR1', synonyms: ['fibroblast growth factor receptor 1'] },
  { label: 'FGFR2', synonyms: ['fibroblast growth factor receptor 2'] },
  { label: 'FGFR3', synonyms: ['fibroblast growth factor receptor 3'] },
  { label: 'FRα', synonyms: ['folate receptor alpha', 'FOLR1'] },
  { label: 'H3', synonyms: ['histone 3'] },
  {
    label: 'HER2',
    synonyms: ['human epidermal growth factor receptor 2', 'HER-2', 'HER2/neu', 'ERBB2'],
  },
  { label: 'HR', synonyms: ['hormone receptor'] },
  { label: 'HRD', synonyms: ['homologous recombination deficiency'] },
  { label: 'HRR', synonyms: ['homologous recombination repair'] },
  { label: 'KIT', synonyms: ['c-Kit', 'CD117', 'CD 117'], abbreviations: ['Kit'] },
  { label: 'KRAS', synonyms: ['K-Ras'] },
  {
    label: 'MET',
    synonyms: [
      'c-Met',
      'mesenchymal-epithelial transition',
      'mesenchymal-epithelial transition factor',
    ],
  },
  { label: 'NRAS', synonyms: ['N-Ras'] },
  { label: 'NRG1', synonyms: ['neuregulin 1'] },
  {
    label: 'NTRK',
    synonyms: ['neurotrophic tyrosine receptor kinase', 'neurotrophic receptor tyrosine kinase'],
  },
  {
    label: 'PD-L1',
    hasCutOff: true,
    synonyms: ['PDL1', 'programmed death-ligand 1', 'programmed cell death ligand 1'],
  },
  { label: 'PDGFR', synonyms: ['platelet-derived growth factor receptor'] },
  { label: 'PDGFRA', synonyms: ['platelet-derived growth factor receptor alpha'] },
  { label: 'PIK3CA' },
  { label: 'PR', synonyms: ['progesterone receptor'], abbreviations: ['PgR'] },
  { label: 'PSMA', synonyms: ['prostate-specific membrane antigen'] },
  { label: 'PTEN' },
  { label: 'RAS', abbreviations: ['Ras'] },
  { label: 'RET', synonyms: ['rearranged during transfection'] },
  { label: 'ROS1', synonyms: ['ROS-1'] },
  { label: 'SSTR', synonyms: ['somatostatin receptor'] },
  { label: 'TP53' },

  // Blood cancers
  { label: 'BCR-ABL', synonyms: ['BCR-ABL1'] },
  { label: 'CD19' },
  { label: 'CD20' },
  { label: 'CD22' },
  { label: 'CD30' },
  { label: 'CD33' },
  { label: 'CD123' },
  { label: 'FIP1L1-PDGFRA', synonyms: ['FIP1L1-PDGFR', 'FIP1L1-PDGFRα'] },
  { label: 'FLT3', synonyms: ['FMS-like tyrosine kinase 3'] },
  { label: 'IDH1', synonyms: ['isocitrate dehydrogenase 1'] },
  { label: 'IDH2', synonyms: ['isocitrate dehydrogenase 2'] },
  { label: 'JAK2' },
  { label: 'KMT2A', synonyms: ['lysine methyltransferase 2A'] },
  {
    label: 'MRD',
    hasCutOff: true,
    synonyms: ['minimal residual disease', 'measurable residual disease'],
  },
  { label: 'NPM1', synonyms: ['nucleophosmin 1'] },
  {
    label: 'Philadelphia chromosome',
    synonyms: ['Philadelphia chromosome (bcr-abl)'],
    abbreviations: ['Ph'],
  },
  { label: 'PML-RARA', synonyms: ['PML/RAR-alpha', 'PML/RARα'] },

  // Inherited diseases
  { label: 'ABCB11' },
  { label: 'ABCD1' },
  { label: 'ApoE ε4', synonyms: ['apolipoprotein E ε4'] },
  { label: 'ARSA', synonyms: ['arylsulfatase A'] },
  { label: 'CFTR', synonyms: ['cystic fibrosis transmembrane conductance regulator'] },
  { label: 'COL7A1', synonyms: ['collagen type VII alpha 1 chain'] },
  { label: 'DMD', synonyms: ['dystrophin'] },
  { label: 'GLA', synonyms: ['galactosidase alpha'] },
  { label: 'LMNA' },
  { label: 'OTOF' },
  { label: 'RPE65' },
  { label: 'SMN1', synonyms: ['survival motor neuron 1'] },
  { label: 'SOD1', synonyms: ['superoxide dismutase 1'] },
  { label: 'WAS' },
  { label: 'ZMPSTE24' },

  // Antibodies and serology
  { label: 'AChR', synonyms: ['acetylcholine receptor'] },
  { label: 'AQP4', synonyms: ['aquaporin-4'] },
  { label: 'Autoantibody' },
  { label: 'CMV', synonyms: ['cytomegalovirus'] },
  { label: 'EBV', synonyms: ['Epstein-Barr virus'] },
  { label: 'HBeAg', synonyms: ['hepatitis B e antigen', 'hepatitis B envelope antigen'] },
  { label: 'HBsAg', synonyms: ['hepatitis B surface antigen'] },
  { label: 'HBV DNA' },
  { label: 'HCV RNA' },
  { label: 'HDV RNA' },
  { label: 'HHV-8', synonyms: ['human herpesvirus-8'] },
  { label: 'HIV', synonyms: ['human immunodeficiency virus', 'HIV-1'] },
  { label: 'HLA-A*02:01', synonyms: ['human leukocyte antigen (HLA)-A*02:01'] },
  { label: 'HLA-B*5701', synonyms: ['HLA-B*57:01'] },
  { label: 'MuSK', synonyms: ['muscle-specific tyrosine kinase'] },
  { label: 'Rheumatoid factor', abbreviations: ['RF'] },
];

export interface BiomarkerResultTerm extends Term {
  result: { name: string; variant: string | null; sign: 'positive' | 'negative' };
}

/** Wordings that state a result by themselves. */
export const BIOMARKER_RESULT_TERMS: BiomarkerResultTerm[] = [
  {
    label: 'MSI-H',
    synonyms: ['microsatellite instability-high', 'MSI-high'],
    result: { name: 'MSI-H', variant: null, sign: 'positive' },
  },
  {
    label: 'dMMR',
    synonyms: [
      'mismatch repair deficient',
      'mismatch repair deficiency',
      'deficient mismatch repair',
    ],
    result: { name: 'dMMR', variant: null, sign: 'positive' },
  },
  {
    label: 'pMMR',
    synonyms: ['mismatch repair proficient', 'proficient mismatch repair'],
    result: { name: 'dMMR', variant: null, sign: 'negative' },
  },
  {
    label: 'TMB-H',
    synonyms: ['tumour mutational burden-high'],
    result: { name: 'TMB-H', variant: null, sign: 'positive' },
  },
  {
    label: '17p deletion',
    synonyms: ['deletion 17p', 'del 17p', 'del(17p)'],
    result: { name: '17p deletion', variant: null, sign: 'positive' },
  },
  {
    label: '5q deletion',
    synonyms: ['deletion 5q', 'del 5q', 'del(5q)'],
    result: { name: '5q deletion', variant: null, sign: 'positive' },
  },
  { label: 't(15;17)', result: { name: 'PML-RARA', variant: 't(15;17)', sign: 'positive' } },
  {
    label: 'BCR-ABL T315I',
    synonyms: ['T315I'],
    result: { name: 'BCR-ABL', variant: 'T315I', sign: 'positive' },
  },
  {
    label: 'CFTR F508del',
    synonyms: ['F508del'],
    result: { name: 'CFTR', variant: 'F508del', sign: 'positive' },
  },
  {
    label: 'CFTR F508del homozygous',
    synonyms: ['homozygous for the F508del', 'homozygous for F508del'],
    result: { name: 'CFTR', variant: 'F508del', sign: 'positive' },
  },
  {
    label: 'CFTR non-class I mutation',
    synonyms: ['non-class I mutation'],
    result: { name: 'CFTR', variant: 'non-class I', sign: 'positive' },
  },
  {
    label: 'CFTR R117H',
    synonyms: ['R117H', 'R117H CFTR'],
    result: { name: 'CFTR', variant: 'R117H', sign: 'positive' },
  },
];
