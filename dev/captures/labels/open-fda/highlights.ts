import escapeRegExp from 'lodash/escapeRegExp';

import type { Span } from '@/models/label/passage';
import { getMatchSpan } from '@release/labels/text/spans';

import { endsInConnective } from '@release/labels/documents/sentence-boundaries';
import {
  listDoseAmounts,
  listNumbers,
  listStems,
  maskCrossReferences,
  measureRepetition,
  SECTION_POINTER,
  splitSentences,
} from './repetition';

// openFDA joins a section's parts with no marker, in this order: the text above its first
// subsection, its summary from the Highlights of Prescribing Information, and its subsections.
// A `preamble` is all that precedes the first numbered subsection.

const LIMITATIONS_OF_USE = /(?:Important )?limitations? of us(?:e|age)/gi;
const SUBJECT = String.raw`^(?:(?!\. |indicated).){0,90}`;
const CLASS_OPENING = String.raw`\b(?:is|are) (?!(?:not|only|also|indicated)\b)|, an? `;
/** The Highlights must name the class: "BRAND is a kinase inhibitor indicated for". */
const CLASS_STATEMENT = new RegExp(`${SUBJECT}(?:${CLASS_OPENING})`);
const INDICATION_CUE = 'indicated|for use|for (?:the )?treatment';
const INDICATION_STATEMENT = new RegExp(
  String.raw`^(?:(?!\. ).){0,400}?\b(?<!not )(?:${INDICATION_CUE})\b`,
);
const PROHIBITION = /\b(?:not|never|avoid|contraindicated)\b/i;

// Pointers prove that a text is a summary. Without them, only near-total repetition does.
const MIN_SUMMARY_REPETITION = { withPointers: 0.5, withoutPointers: 0.95 };
const MIN_SENTENCE_REPETITION = 0.75;
const MIN_PROHIBITION_REPETITION = 0.85;

function findSectionReferences(text: string): Span[] {
  return Array.from(maskCrossReferences(text).matchAll(SECTION_POINTER), getMatchSpan);
}

function findLimitations(text: string): number[] {
  return Array.from(text.matchAll(LIMITATIONS_OF_USE), (match) => match.index);
}

/** Whether each sentence of `text` is said again by some three adjacent sentences of `keptText`. */
function isRepeated(text: string, keptText: string): boolean {
  if (text.trim() === '') return true;
  const keptStems = splitSentences(keptText).map(listStems);
  const windows = keptStems.map((_, index) => new Set(keptStems.slice(index, index + 3).flat()));
  return splitSentences(text)
    .map(listStems)
    .every((stems) =>
      windows.some((window) => measureRepetition(stems, window) >= MIN_SENTENCE_REPETITION),
    );
}

/** What follows the last pointer may be an unnumbered subsection, and a limitation is never lost. */
function canRemove(highlights: string, keptText: string): boolean {
  const [limitationsStart] = findLimitations(highlights);
  if (limitationsStart !== undefined && findLimitations(keptText).length === 0) return false;
  const lastPointer = findSectionReferences(highlights).at(-1);
  // The full text seldom repeats the medicine's class.
  const summaryStems = listStems(highlights.replace(INDICATION_STATEMENT, ''));
  const repetition = measureRepetition(summaryStems, new Set(listStems(keptText)));
  const uncertainStart = Math.min(lastPointer?.end ?? Infinity, limitationsStart ?? Infinity);
  return (
    repetition >= MIN_SUMMARY_REPETITION[lastPointer ? 'withPointers' : 'withoutPointers'] &&
    isRepeated(highlights.slice(uncertainStart), keptText)
  );
}

/** Of the statements that may open the Highlights the last is taken, which removes the least. */
function findHighlightsStart(preamble: string, brandNames: string[]): number | undefined {
  const head = preamble.slice(0, findSectionReferences(preamble)[0]?.start);
  const subjects = [preamble, ...brandNames].flatMap((text) => text.match(/[\w-]+/)?.[0] ?? []);
  const subject = new RegExp(`(?<=^| )(?:• )?(?:${subjects.map(escapeRegExp).join('|')})\\b`, 'gi');
  const offsets = Array.from(head.matchAll(subject), (match) => match.index).filter(
    (offset) =>
      /[A-Z•]/.test(head.charAt(offset)) && !endsInConnective(head.slice(0, offset).trimEnd()),
  );
  const statementOffsets = offsets.filter((offset) =>
    INDICATION_STATEMENT.test(preamble.slice(offset)),
  );
  return (
    statementOffsets.findLast((offset) => CLASS_STATEMENT.test(preamble.slice(offset))) ??
    (head === preamble ? undefined : statementOffsets.at(-1))
  );
}

/** Returns `preamble` unchanged unless both ends of the Highlights are certain. */
export function removeIndicationHighlights(
  preamble: string,
  subsectionText: string,
  brandNames: string[],
): string {
  const start = findHighlightsStart(preamble, brandNames);
  if (start === undefined) return preamble;
  const removeUpTo = (end: number): string =>
    `${preamble.slice(0, start)}${preamble.slice(end).trim()}`.trim();
  const end = [
    preamble.length,
    findSectionReferences(preamble).at(-1)?.end ?? 0,
    ...findLimitations(preamble),
  ]
    .filter((offset) => offset > start)
    .sort((offset, otherOffset) => otherOffset - offset)
    .find((offset) => {
      const keptText = `${removeUpTo(offset)} ${subsectionText}`;
      return /\bindicated\b/.test(keptText) && canRemove(preamble.slice(start, offset), keptText);
    });
  return end === undefined ? preamble : removeUpTo(end);
}

/**
 * Dosing Highlights also summarise other sections, such as the contraindications, and they alone
 * state the dose where the full section's table is a picture.
 */
function addsDoseOrProhibition(highlights: string, keptText: string): boolean {
  const keptNumbers = new Set(listNumbers(keptText));
  if (listDoseAmounts(highlights).some((amount) => !keptNumbers.has(amount))) return true;
  const keptStems = new Set(listStems(keptText));
  return highlights
    .split(SECTION_POINTER)
    .flatMap(splitSentences)
    .filter((sentence) => PROHIBITION.test(sentence))
    .some(
      (sentence) => measureRepetition(listStems(sentence), keptStems) < MIN_PROHIBITION_REPETITION,
    );
}

/**
 * Dosing Highlights have no fixed opening, so they go only when they are the whole preamble: the
 * sentences before the first pointer must say nothing that the subsections do not.
 */
export function isDosingHighlights(preamble: string, subsectionText: string): boolean {
  const [firstPointer] = findSectionReferences(preamble);
  if (!firstPointer) return false;
  const leadingText = splitSentences(preamble.slice(0, firstPointer.start)).slice(0, -1).join(' ');
  return (
    isRepeated(leadingText, subsectionText) &&
    canRemove(preamble, subsectionText) &&
    !addsDoseOrProhibition(preamble, subsectionText)
  );
}
