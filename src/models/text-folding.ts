import deburr from 'lodash/deburr';

/** Lower-case ASCII words joined by single spaces: the form in which names are compared. */
export function foldText(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/** Replaces each run of white space, U+00A0 included, with one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}
