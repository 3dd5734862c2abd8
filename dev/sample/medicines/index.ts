import type { SampleMedicine } from '../sample-medicine';
import { ADVANCED_THERAPY_MEDICINES } from './advanced-therapies';
import { GENERAL_MEDICINES } from './general-medicine';
import { IMMUNOLOGY_MEDICINES } from './immunology';
import { INFECTION_MEDICINES } from './infections';
import { NOT_AUTHORISED_MEDICINES } from './not-authorised';
import { ONCOLOGY_MEDICINES } from './oncology';
import { RARE_DISEASE_MEDICINES } from './rare-diseases';
import { RAS_PATHWAY_MEDICINES } from './ras-pathway';

/** Every brand, ingredient, company and label text here is invented. */
export const SAMPLE_MEDICINES: SampleMedicine[] = [
  ...ADVANCED_THERAPY_MEDICINES,
  ...GENERAL_MEDICINES,
  ...IMMUNOLOGY_MEDICINES,
  ...INFECTION_MEDICINES,
  ...NOT_AUTHORISED_MEDICINES,
  ...ONCOLOGY_MEDICINES,
  ...RARE_DISEASE_MEDICINES,
  ...RAS_PATHWAY_MEDICINES,
];
