import { formatExponents } from '@release/labels/documents/superscripts';

// Text extraction flattens superscripts, so that 2 × 10⁶ cells reads "2 × 106 cells".

const EXPONENT = String.raw`([3-9]|1[0-5])\b(?![.,]\d)`;
/** "2 × 105 mg" is two doses of 105 mg. */
const MASS_OR_VOLUME = ' ?(?:mg|m[lL]|micro)';
const COUNTED_UNIT = String.raw` ?(?:\/[mµμ]?[lL]\b|cells|plaque|PFU|CFU|CAR|vg|\(\d+ million)`;

/** Each pattern captures a base and its exponent. */
const FLATTENED_POWERS = [
  new RegExp(`((?<![A-Za-z])[x×X] ?10) ?${EXPONENT}(?!${MASS_OR_VOLUME})`, 'g'),
  new RegExp(String.raw`\b(10)${EXPONENT}(?=${COUNTED_UNIT})`, 'g'),
  /([\d/ (][cm]?m)([23])(?!\d)/g,
  /\b([WH]|[WwHh]eight)(0\.\d{3})/g,
];

export function restoreExponents(text: string): string {
  return formatExponents(text, FLATTENED_POWERS);
}
