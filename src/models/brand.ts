import { collapseWhitespace, foldText } from './text-folding';

const PARENTHESISED_REMARK = /\([^)]*\)/g;
const TRADEMARK_SIGN = /[®™]/g;
/** Drugs@FDA appends the packaging to some brands. */
const PACKAGING_REMARK = /\b(?:in plastic container|preservative[ -]free)\b/gi;

/** The brand alone, without remarks such as "(previously ...)" or "in plastic container". */
export function cleanBrandName(name: string): string {
  return collapseWhitespace(
    name
      .replace(PARENTHESISED_REMARK, ' ')
      .replace(PACKAGING_REMARK, ' ')
      .replace(TRADEMARK_SIGN, ''),
  );
}

/** Lower-case words joined by single spaces; equal for one brand in every source. */
export function getBrandKey(name: string): string {
  return foldText(cleanBrandName(name));
}
