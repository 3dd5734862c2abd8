import { z } from 'zod';

const DIGIT_COUNT = 6;

export const applicationNumberSchema = z.string().regex(/^(?:NDA|BLA|ANDA)\d{6}$/);

/** Restores the leading zeros that FDA's spreadsheets lose: `NDA19010` gives `NDA019010`. */
export function normaliseApplicationNumber(text: string): string {
  return text.trim().replace(/\d+$/, (digits) => digits.padStart(DIGIT_COUNT, '0'));
}

/** The digits identify an application: NDAs that became BLAs in 2020 kept them. */
export function getApplicationDigits(applicationNumber: string): string {
  return applicationNumber.slice(-DIGIT_COUNT);
}

/** BLA 10xxxx: the numbers of the biologic licences and applications from before about 2000. */
export function isLegacyLicence(applicationNumber: string): boolean {
  return applicationNumber.startsWith('BLA10');
}
