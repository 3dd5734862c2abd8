import type { ConditionTerm } from './condition-term';

export const TRANSPLANT_TERMS: ConditionTerm[] = [
  { label: 'Delayed graft function' },
  { label: 'Graft failure' },
  {
    label: 'Graft-versus-host disease',
    synonyms: ['graft vs host disease', 'graft vs. host disease'],
    abbreviations: ['GVHD', 'GvHD'],
  },
  {
    label: 'Acute graft-versus-host disease',
    parents: ['Graft-versus-host disease'],
    synonyms: ['acute GVHD'],
    abbreviations: ['aGVHD', 'aGvHD'],
  },
  {
    label: 'Chronic graft-versus-host disease',
    parents: ['Graft-versus-host disease'],
    synonyms: ['chronic GVHD'],
    abbreviations: ['cGVHD', 'cGvHD'],
  },
  { label: 'Organ preservation' },
  {
    label: 'Organ transplant',
    isSettingOnly: true,
    synonyms: ['organ transplantation', 'solid organ transplant', 'solid organ transplantation'],
  },
  {
    label: 'Heart transplant',
    isSettingOnly: true,
    parents: ['Organ transplant'],
    synonyms: [
      'cardiac transplant',
      'heart transplantation',
      'heart allograft',
      'cardiac transplantation',
      'cardiac allograft',
    ],
  },
  {
    label: 'Kidney transplant',
    isSettingOnly: true,
    parents: ['Organ transplant'],
    synonyms: [
      'renal transplant',
      'kidney transplantation',
      'renal transplantation',
      'kidney allograft',
      'renal allograft',
      'renal homotransplantation',
    ],
  },
  {
    label: 'Kidney or liver transplant',
    isSettingOnly: true,
    parents: ['Kidney transplant', 'Liver transplant'],
    synonyms: ['kidney or liver allograft'],
  },
  {
    label: 'Kidney, heart or liver transplant',
    isSettingOnly: true,
    parents: ['Kidney transplant', 'Liver transplant', 'Heart transplant'],
    synonyms: ['renal, cardiac or hepatic transplant', 'kidney, liver or heart allograft'],
  },
  {
    label: 'Liver transplant',
    isSettingOnly: true,
    parents: ['Organ transplant'],
    synonyms: [
      'hepatic transplant',
      'liver transplantation',
      'liver allograft',
      'hepatic transplantation',
      'hepatic allograft',
    ],
  },
  {
    label: 'Lung transplant',
    isSettingOnly: true,
    parents: ['Organ transplant'],
    synonyms: ['lung transplantation'],
  },
  {
    label: 'Pancreas transplant',
    isSettingOnly: true,
    parents: ['Organ transplant'],
    synonyms: ['pancreas transplantation'],
  },
  {
    label: 'Progenitor cell mobilisation',
    synonyms: [
      'mobilisation of peripheral blood progenitor cells',
      'mobilisation of haematopoietic progenitor cells',
      'mobilisation of autologous haematopoietic progenitor cells',
      'mobilise autologous haematopoietic progenitor cells',
    ],
  },
  {
    label: 'Stem cell mobilisation',
    synonyms: ['mobilisation of haematopoietic stem cells', 'mobilize hematopoietic stem cells'],
  },
  {
    label: 'Stem cell transplant',
    isSettingOnly: true,
    synonyms: ['stem cell transplantation', 'progenitor cell transplantation'],
    abbreviations: ['HSCT'],
  },
  {
    label: 'Bone marrow transplant',
    isSettingOnly: true,
    parents: ['Stem cell transplant'],
    synonyms: ['bone marrow transplantation'],
  },
  {
    label: 'Transplant conditioning',
    synonyms: [
      'conditioning treatment',
      'conditioning regimen',
      'as conditioning',
      'as a conditioning',
      'as a preparative regimen',
    ],
  },
  {
    label: 'Transplant rejection',
    synonyms: [
      'organ rejection',
      'graft rejection',
      'allograft rejection',
      'rejection',
      'organ transplant rejection',
      'solid organ transplant rejection',
      'solid organ rejection',
    ],
  },
  { label: 'Antibody-mediated rejection', parents: ['Transplant rejection'] },
  { label: 'Kidney-pancreas transplant', isSettingOnly: true, parents: ['Organ transplant'] },
];
