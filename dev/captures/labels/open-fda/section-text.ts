import { collapseWhitespace } from '@/models/text-folding';

import { breakLinesAt, separateRunInHeadings } from '@release/labels/documents/sentence-boundaries';
import { formatExponents } from '@release/labels/documents/superscripts';
import { removeIndicationHighlights } from './highlights';
import { MINOR_WORD, splitSubsections } from './subsections';

const TITLES = [
  'INDICATIONSANDUSAGE',
  'INDICATIONS&USAGE',
  'DOSAGEANDADMINISTRATION',
  'DOSAGE&ADMINISTRATION',
  'MECHANISMOFACTION',
];

/** Markup inside a heading leaves a space in mid-word. */
function allowSpaces(letters: string): string {
  return [...letters].join(' ?');
}

const SPACED_TITLES = TITLES.map(allowSpaces).join('|');
const HIGHLIGHTS_NOTICE = String.raw`These highlights do not include .*?Approval: \d{4}`;
const SECTION_TITLE = new RegExp(
  String.raw`^(?:${HIGHLIGHTS_NOTICE})?[\d. ]*(?:${SPACED_TITLES}|INDICATIONS?|Uses|Directions)(?: SECTION)?\b[:. ]*`,
  'i',
);
const SPACED_LIMITATIONS_HEADING = new RegExp(
  `${allowSpaces('Limitation')}(?: ?s)? of ${allowSpaces('Use')}\\b`,
  'g',
);

// openFDA puts a space at every markup boundary, and so between a base and its exponent.
const SPACED_POWERS = [
  /([\d ][x×X] ?10) (-?\d{1,2})\b(?![.,]\d)/g,
  /\b(10) (\d{1,2})(?= (?:\/[mµμ]?L|cells|PFU|CFU|CAR|vg)\b)/g,
  /([\d/ ][cm]?m) ([23])\b(?![.,]\d)/g,
];
const SPACE_INSIDE_PUNCTUATION = / (?:(?<=[([] )|(?=[)\]®™]|[.,;:](?: |$)))/g;

const BULLET_START = / (?=[•●▪■◦○])/g;
/** Most lists lose their bullets, which leaves a lower-case word after a full stop. */
const UNMARKED_ITEM_START = / (?<=(?:[a-z]{4}|[A-Z]{2}|[)\]])\. )(?=[a-z]{1,20} )/g;
const LIST_START = / (?<=\bindicated\b[^.:\n]{0,200}: )/g;
const NEXT_INDICATION_START = / (?<=\. )(?=[A-Z][^.:\n]{0,200}? is (?:also )?indicated)/g;
const LIMITATIONS_HEADING =
  / (?=(?:Important )?Limitations? of [Uu]se\b)(?<!Important |\d\.\d{1,2} )/g;
const LIMITATIONS_HEADING_END = / (?<=^(?:1\.\d+ )?(?:Important )?Limitations? of [Uu]se:? )/gm;
const TITLE_WORD = String.raw`(?:[A-Z(<>≥\d][^ .\n\ufffc]*|${MINOR_WORD})`;
/** Words in title case between a full stop and a line break are the heading of what follows. */
const TRAILING_HEADING = new RegExp(
  String.raw` (?<=(?:[a-z]{2}|[A-Z]{2}|[)\]])\. )(?=[A-Z][^ .\n\ufffc]*(?: ${TITLE_WORD}){0,20}\n)`,
  'g',
);
/** A pointer such as "(2.1)" ends an item of the Highlights. */
const POINTER_END = / (?<=[.a-z] \([12](?:\.\d{1,2})(?:, [\d.]+)*\)\.? )(?=[A-Z])/g;

/** openFDA sometimes repeats a subsection as a further entry of the section's field. */
export function joinEntries(entries: string[]): string {
  const texts = entries.map(collapseWhitespace);
  return texts
    .filter((text, index) => !texts.slice(0, index).some((earlier) => earlier.includes(text)))
    .join(' ');
}

/** Removes the section's title and the spaces that its markup left, and restores exponents. */
export function cleanText(text: string): string {
  return formatExponents(collapseWhitespace(text), SPACED_POWERS)
    .replace(SECTION_TITLE, '')
    .replace(SPACED_LIMITATIONS_HEADING, (heading) =>
      heading.replaceAll(' ', '').replace('of', ' of '),
    )
    .replace(SPACE_INSIDE_PUNCTUATION, '');
}

/** openFDA's text is one line. This breaks it wherever the wording shows that the label does. */
export function restoreLineBreaks(parts: string[]): string {
  const text = separateRunInHeadings(parts.filter(Boolean).join('\n'));
  return breakLinesAt(text, LIMITATIONS_HEADING)
    .replace(LIMITATIONS_HEADING_END, '\n')
    .replace(BULLET_START, '\n')
    .replace(UNMARKED_ITEM_START, '\n')
    .replace(POINTER_END, '\n')
    .replace(TRAILING_HEADING, '\n');
}

export function readIndications(entries: string[], brandNames: string[]): string {
  const { preamble, subsections } = splitSubsections(
    cleanText(joinEntries(entries)),
    1,
    brandNames,
  );
  const introduction = removeIndicationHighlights(preamble, subsections.join(' '), brandNames);
  return restoreLineBreaks([introduction, ...subsections])
    .replace(LIST_START, '\n')
    .replace(NEXT_INDICATION_START, '\n');
}
