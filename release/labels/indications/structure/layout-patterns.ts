import { buildAlternation } from '../../text/patterns';

// The private-use characters are bullets from the Symbol and Wingdings fonts of a PDF.
export const BULLET_GLYPH = '[•●▪■◦○‣·˗₋\uf0a7\uf0b7\uf09f\uf02d\uf0d8]';
export const BULLET_CHARACTER = '[-‐‑‒–—−*o]';
export const LIST_NUMBER = buildAlternation('\\d{1,2}[.)]', '\\(?[a-h]\\)', '\\(?i{1,3}\\)');

export const SECTION_TITLE = '(?:INDICATIONS? (?:AND|&) USAGE|^Indications? (?:and|&) Usage)';
export const SUBSECTION_NUMBER = '1 ?\\. ?\\d{1,2}\\.? (?=[a-z]?[A-Z])';

// Text extraction leaves stray spaces inside these words.
export const LIMITATIONS_HEADING = buildAlternation(
  '(?:Important [Ll]|L)imitation ?s? [Oo]f (?:[Uu] ?se|[Uu]sage)\\b',
  '(?:IMPORTANT )?LIMITATIONS? OF USE',
  'limitations? of use(?= ?:)',
  'Important Limitations?',
  '(?:Limitations?|Contraindications?|Exceptions?|Exclusions?|Exclusion criteria)(?= ?:|\\n)',
);
