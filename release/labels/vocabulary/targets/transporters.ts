import type { TargetTerm } from './target-term';

/** Ion channels, pumps and transporters. */
export const TRANSPORTER_TARGETS: TargetTerm[] = [
  { label: 'Sodium channel', synonyms: ['sodium current'] },
  { label: 'NaV1.8', family: 'Sodium channel', synonyms: ['Na V 1.8'] },
  { label: 'Calcium channel' },
  { label: 'Potassium channel', synonyms: ['potassium current'] },
  {
    label: 'ATP-sensitive potassium channel',
    family: 'Potassium channel',
    synonyms: ['KATP', 'ATP-dependent potassium channel'],
  },
  { label: 'HCN channel', synonyms: ['pacemaker If current', 'pacemaker I f current'] },
  { label: 'ClC-2' },
  { label: 'CFTR', synonyms: ['cystic fibrosis transmembrane conductance regulator'] },
  { label: 'Ryanodine receptor', synonyms: ['RYR1'] },
  { label: 'TRPV1', synonyms: ['transient receptor potential vanilloid 1'] },
  { label: 'TRPM8' },
  { label: 'Proton pump', synonyms: ['acid pump', 'H+K+-ATPase', 'H+, K+-ATPase'] },
  { label: 'SGLT1' },
  {
    label: 'SGLT2',
    synonyms: [
      'sodium-glucose cotransporter 2',
      'sodium-glucose co-transporter 2',
      'sodium-glucose transporter 2',
    ],
  },
  { label: 'NHE3', synonyms: ['sodium/hydrogen exchanger 3'] },
  { label: 'IBAT', synonyms: ['ASBT', 'ileal bile acid transporter'] },
  { label: 'NTCP' },
  { label: 'NPC1L1', synonyms: ['Niemann-Pick C1-like 1'] },
  { label: 'URAT1' },
  {
    label: 'Serotonin transporter',
    synonyms: ['SERT', '5-HT transporter', 'serotonin reuptake', 'reuptake of serotonin'],
  },
  {
    label: 'Noradrenaline transporter',
    synonyms: [
      'norepinephrine transporter',
      'noradrenaline reuptake',
      'noradrenaline (NA) reuptake',
      'norepinephrine reuptake',
      'reuptake of norepinephrine',
    ],
  },
  { label: 'Dopamine transporter', synonyms: ['DAT', 'dopamine reuptake'] },
  { label: 'VMAT2', synonyms: ['vesicular monoamine transporter 2'] },
  { label: 'SV2A', synonyms: ['synaptic vesicle protein 2A'] },
  { label: 'Exportin 1', synonyms: ['XPO1'] },
];
