import type { RecordLabel } from '../record-label';

export const MECHANISM_SECTIONS = { EU: 'Section 5.1', US: 'Section 12.1' };
export const US_MICROBIOLOGY_SECTION = 'Section 12.4';
export const US_CLASS_SECTION = 'Pharmacologic class';
export const EU_DOSING_SECTION = 'Section 4.2';

const INDICATION_SECTIONS = { EU: 'Section 4.1', US: 'Section 1' };

export function getIndicationSection(label: RecordLabel): string {
  return label.origin === 'table' ? 'EMA medicines table' : INDICATION_SECTIONS[label.region];
}
