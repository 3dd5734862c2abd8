const SPELLING_FOLDS: [RegExp, string][] = [
  [/[ao]e/g, 'e'],
  [/(..)our/g, '$1or'],
  [/([iy])z/g, '$1s'],
  [/leuc/g, 'leuk'],
  [/sulph/g, 'sulf'],
  [/(..[ae])ll(ed|ing)$/, '$1l$2'],
  [/gramme/, 'gram'],
  [/([bt])re(s?)$/, '$1er$2'],
];
// Most words have one spelling, and one test is cheaper than every replacement.
const ANY_FOLD = new RegExp(SPELLING_FOLDS.map(([{ source }]) => source).join('|'));

/** A comparison key that a word's British and American spellings share. It is not for display. */
export function foldRegionalSpelling(lowerCaseWord: string): string {
  if (!ANY_FOLD.test(lowerCaseWord)) return lowerCaseWord;
  return SPELLING_FOLDS.reduce(
    (folded, [pattern, replacement]) => folded.replace(pattern, replacement),
    lowerCaseWord,
  );
}
