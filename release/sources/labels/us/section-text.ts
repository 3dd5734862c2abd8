import { collapseWhitespace } from '@/models/text-folding';

import { breakLinesAt, separateRunInHeadings } from '../sentence-boundaries';
import { formatSuperscript } from '../superscripts';
import { removeHighlights } from './highlights';
import { splitSubsections } from './subsections';

export type UsSectionNumber = 1 | 2;

const TITLES = [
  'INDICATIONSANDUSAGE',
  'INDICATIONS&USAGE',
  'DOSAGEANDADMINISTRATION',
  'DOSAGE&ADMINISTRATION',
  'MECHANISMOFACTION',
];
// Markup inside a title leaves a space in mid-word.
const SPACED_TITLES = TITLES.map((title) => [...title].join(' ?')).join('|');
const SECTION_TITLE = new RegExp(
  String.raw`^[\d. ]*(?:${SPACED_TITLES}|INDICATIONS?|Uses|Directions)\b[:. ]*`,
  'i',
);

// openFDA puts a space at every markup boundary, and so between a base and its exponent.
const SPACED_POWER_OF_TEN = /(?<=[\d ][x×X] ?10) (-?\d{1,2})\b(?![.,]\d)/g;
const SPACED_COUNT_POWER = /(?<=\b10) (\d{1,2})(?= (?:\/[mµμ]?L|cells|PFU|CFU|CAR|vg)\b)/g;
const SPACED_UNIT_POWER = /(?<=[\d/ ](?:m|mm|cm)) ([23])\b(?![.,]\d)/g;
const SPACE_INSIDE_PUNCTUATION = /(?<=[([]) | (?=[)\]®™]|[.,;:](?: |$))/g;

const BULLET_START = / (?=[•●▪■◦○])/g;
const LIMITATIONS_HEADING = / (?=(?:Important )?Limitations? of [Uu]se\b)(?<!Important )/g;
const LIMITATIONS_HEADING_END = /(?<=^(?:Important )?Limitations? of [Uu]se:?) /gm;

/** openFDA sometimes repeats a subsection as a further entry of the section's field. */
export function joinEntries(entries: string[]): string {
  const texts = entries.map(collapseWhitespace);
  return texts
    .filter((text, index) => !texts.slice(0, index).some((earlier) => earlier.includes(text)))
    .join(' ');
}

/** Removes the section's title and the spaces that its markup left, and restores exponents. */
export function cleanText(text: string): string {
  const raiseExponent = (_: string, exponent: string): string => formatSuperscript(exponent);
  return collapseWhitespace(text)
    .replace(SECTION_TITLE, '')
    .replace(SPACED_POWER_OF_TEN, raiseExponent)
    .replace(SPACED_COUNT_POWER, raiseExponent)
    .replace(SPACED_UNIT_POWER, raiseExponent)
    .replace(SPACE_INSIDE_PUNCTUATION, '');
}

function restoreLineBreaks(text: string): string {
  return breakLinesAt(separateRunInHeadings(text), LIMITATIONS_HEADING)
    .replace(LIMITATIONS_HEADING_END, '\n')
    .replace(BULLET_START, '\n');
}

/** The section without its Highlights, with a line break wherever the wording shows one. */
export function formatSection(text: string, sectionNumber: UsSectionNumber): string {
  const { preamble, subsections } = splitSubsections(cleanText(text), sectionNumber);
  const introduction = removeHighlights(preamble, subsections.join(' '));
  return [introduction, ...subsections].filter(Boolean).map(restoreLineBreaks).join('\n');
}
