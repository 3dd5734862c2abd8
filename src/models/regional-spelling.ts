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

/** A comparison key that a word's British and American spellings share. It is not for display. */
export function foldRegionalSpelling(lowerCaseWord: string): string {
  return SPELLING_FOLDS.reduce(
    (folded, [pattern, replacement]) => folded.replace(pattern, replacement),
    lowerCaseWord,
  );
}
