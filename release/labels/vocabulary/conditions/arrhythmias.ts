import type { ConditionTerm } from './condition-term';

export const ARRHYTHMIA_TERMS: ConditionTerm[] = [
  {
    label: 'Adams-Stokes attacks',
    synonyms: ['Stokes-Adams attacks', 'Adams-Stokes syndrome', 'Stokes-Adams syndrome'],
  },
  { label: 'Cardiac arrest' },
  { label: 'Asystole', parents: ['Cardiac arrest'], synonyms: ['cardiac standstill'] },
  {
    label: 'Cardiac arrhythmia',
    synonyms: ['arrhythmia', 'dysrhythmia', 'cardiac dysrhythmia', 'heart rhythm disorders'],
  },
  {
    label: 'Atrial fibrillation',
    parents: ['Cardiac arrhythmia'],
    synonyms: ['auricular fibrillation'],
    abbreviations: ['AFib'],
  },
  {
    label: 'Atrial fibrillation or flutter',
    parents: ['Atrial fibrillation', 'Atrial flutter'],
    synonyms: [
      'atrial fibrillation/flutter',
      'atrial fibrillation and flutter',
      'atrial flutter/fibrillation',
      'atrial fibrillation/atrial flutter',
      'atrial flutter or fibrillation',
    ],
  },
  {
    label: 'Non-valvular atrial fibrillation',
    parents: ['Atrial fibrillation'],
    synonyms: ['nonvalvular atrial fibrillation'],
    abbreviations: ['NVAF'],
  },
  { label: 'Atrial flutter', parents: ['Cardiac arrhythmia'] },
  { label: 'Bradycardia', parents: ['Cardiac arrhythmia'], synonyms: ['bradyarrhythmia'] },
  { label: 'Sinus bradycardia', parents: ['Bradycardia'] },
  { label: 'Heart block', parents: ['Cardiac arrhythmia'] },
  {
    label: 'Atrioventricular block',
    parents: ['Heart block'],
    synonyms: [
      'AV block',
      'A-V block',
      'atrioventricular heart block',
      'AV heart block',
      'A-V heart block',
    ],
  },
  { label: 'Bundle branch block', parents: ['Heart block'] },
  { label: 'Long QT syndrome', parents: ['Cardiac arrhythmia'] },
  {
    label: 'Sick sinus syndrome',
    parents: ['Cardiac arrhythmia'],
    synonyms: ['sinus node dysfunction'],
  },
  { label: 'Supraventricular arrhythmia', parents: ['Cardiac arrhythmia'] },
  { label: 'Atrial arrhythmia', parents: ['Supraventricular arrhythmia'] },
  {
    label: 'Premature atrial contractions',
    parents: ['Atrial arrhythmia'],
    synonyms: ['atrial extrasystoles'],
  },
  { label: 'Tachycardia', parents: ['Cardiac arrhythmia'], synonyms: ['tachyarrhythmia'] },
  { label: 'Sinus tachycardia', parents: ['Tachycardia'] },
  {
    label: 'Non-compensatory sinus tachycardia',
    parents: ['Sinus tachycardia'],
    synonyms: ['noncompensatory sinus tachycardia'],
  },
  {
    label: 'Supraventricular tachycardia',
    parents: ['Tachycardia', 'Supraventricular arrhythmia'],
    synonyms: ['supraventricular tachyarrhythmia'],
  },
  { label: 'Atrial tachycardia', parents: ['Supraventricular tachycardia'] },
  {
    label: 'Atrioventricular nodal re-entrant tachycardia',
    parents: ['Supraventricular tachycardia'],
    synonyms: ['atrioventricular nodal reentrant tachycardia', 'AV nodal reentrant tachycardia'],
    abbreviations: ['AVNRT'],
  },
  {
    label: 'Atrioventricular re-entrant tachycardia',
    parents: ['Supraventricular tachycardia'],
    synonyms: ['atrioventricular reentrant tachycardia'],
  },
  {
    label: 'Junctional tachycardia',
    parents: ['Supraventricular tachycardia'],
    synonyms: ['nodal tachycardia'],
  },
  {
    label: 'Paroxysmal supraventricular tachycardia',
    parents: ['Supraventricular tachycardia'],
    abbreviations: ['PSVT'],
  },
  { label: 'Ventricular tachycardia', parents: ['Tachycardia', 'Ventricular arrhythmia'] },
  { label: 'Torsade de pointes', parents: ['Ventricular tachycardia'] },
  {
    label: 'Ventricular arrhythmia',
    parents: ['Cardiac arrhythmia'],
    synonyms: ['ventricular tachyarrhythmia'],
  },
  {
    label: 'Premature ventricular contractions',
    parents: ['Ventricular arrhythmia'],
    synonyms: [
      'ventricular premature contractions',
      'ventricular extrasystoles',
      'premature ventricular beats',
      'ventricular premature beats',
      'premature ventricular complexes',
    ],
  },
  { label: 'Ventricular fibrillation', parents: ['Ventricular arrhythmia'] },
  {
    label: 'Wolff-Parkinson-White syndrome',
    parents: ['Cardiac arrhythmia'],
    synonyms: ['WPW syndrome'],
  },
  {
    label: 'Carotid sinus hypersensitivity',
    synonyms: ['hyperactive carotid sinus reflex', 'carotid sinus syndrome'],
  },
  { label: 'Extrasystoles', parents: ['Cardiac arrhythmia'] },
];
