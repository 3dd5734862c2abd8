import { collapseWhitespace, foldText } from './text-folding';

const PARENTHESISED_REMARK = /\([^)]*\)/g;
const TRADEMARK_SIGN = /[®™]/g;
/** Drugs@FDA appends the packaging to some names. */
const PACKAGING_REMARK = /\b(?:in plastic container|preservative[ -]free)\b/gi;

export function removePackagingRemark(name: string): string {
  return collapseWhitespace(name.replace(PACKAGING_REMARK, ' '));
}

/** The brand alone, without remarks such as "(previously ...)" or "in plastic container". */
export function cleanBrandName(name: string): string {
  return removePackagingRemark(name.replace(PARENTHESISED_REMARK, ' ').replace(TRADEMARK_SIGN, ''));
}

/** Lower-case words joined by single spaces; equal for one brand in every source. */
export function getBrandKey(name: string): string {
  return foldText(cleanBrandName(name));
}

/** Without spaces, which sources disagree on: MicardisPlus and Micardis Plus. */
export function getCompactBrandKey(name: string): string {
  return getBrandKey(name).replaceAll(' ', '');
}
