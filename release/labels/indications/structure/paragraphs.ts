import { AUXILIARY, FUNCTION_WORD } from '../../text/grammar';
import type { Span } from '@/models/label/passage';
import { compilePattern, matchBefore, matchFrom } from '../../text/patterns';
import { findExclusions, hasExclusionCue } from '../scopes/exclusions';
import { findSpans, mergeSpans, findOverlap } from '../../text/spans';
import { BULLET_CHARACTER, BULLET_GLYPH, LIST_NUMBER, SUBSECTION_NUMBER } from './layout-patterns';

const MAX_INSPECTED_LENGTH = 600;

const NUMBERED_ITEM_PATTERN = compilePattern(`${LIST_NUMBER} \\S|${SUBSECTION_NUMBER}`, 'y');
// "as dual therapy with" on a line of its own, above its bullets.
const REGIMEN_STEM = `as (?:\\S+ ){0,2}(?:mono)?therapy[^\\n]{0,40}\\n\\s{0,40}(?:${BULLET_GLYPH}|${BULLET_CHARACTER} )`;
const REGIMEN_STEM_PATTERN = compilePattern(REGIMEN_STEM, 'y');
const STEM_LINE_PATTERN = /(?:the|for|to)\b[\w ]{0,60}:|[A-Z][A-Z ]{5,40}:/y;
const UNFINISHED_LINE_PATTERN = compilePattern(`(?:\\b${FUNCTION_WORD}|[-,/])$`, '');
const VERB_PATTERN = compilePattern(`\\b(?:${AUXILIARY}|indicated)\\b`, '');
const SHORT_FIRST_LINE_PATTERN = /(?:^|[.:\n]\s{0,9}\n)[^\n]{1,80}$/;
// A full printed line, after which the sentence goes on.
const LINE_WRAP_PATTERN = /^.{60,130}\w\n[a-z]{2}/m;
const OPEN_LIST_PATTERN = /(?:\b(?:and|or|an?|the|Limitations?\s+of)|[-,/])$/;
const CAPITALISED_WORD_PATTERN = /^[A-Z][a-z]+\b(?!['’])/;

function isTitle(line: string): boolean {
  return !VERB_PATTERN.test(line) && !hasExclusionCue(line);
}

/** A wrong cut could part a term from its cue, so a break beside an exclusion needs a statement after it. */
function endsUnwrappedLine(lastLine: string, nextSentence: string): boolean {
  if (nextSentence.includes(' is indicated')) return true;
  const isCapitalised = CAPITALISED_WORD_PATTERN.test(nextSentence);
  if (!isCapitalised && !VERB_PATTERN.test(nextSentence)) return false;
  const exclusions = findExclusions(`${lastLine} ${nextSentence}`, false);
  return !findOverlap({ start: lastLine.length, end: lastLine.length }, mergeSpans(exclusions));
}

function isParagraphBreak(text: string, { start, end }: Span, isUnwrapped: boolean): boolean {
  if (matchFrom(NUMBERED_ITEM_PATTERN, text, end)) return true;
  const textBefore = text.slice(Math.max(0, start - MAX_INSPECTED_LENGTH), start).trimEnd();
  if (isUnwrapped && /(?:\w\w\.|(?:is|are) indicated)$/.test(textBefore.slice(-20))) return true;
  const lastLine = textBefore.slice(textBefore.lastIndexOf('\n') + 1);
  if (isUnwrapped && matchFrom(STEM_LINE_PATTERN, text, end) && isTitle(lastLine)) return true;
  if (!/[A-Z]/.test(text.charAt(end)) && !matchFrom(REGIMEN_STEM_PATTERN, text, end)) return false;
  const unfinishedPattern = isUnwrapped ? OPEN_LIST_PATTERN : UNFINISHED_LINE_PATTERN;
  if (matchBefore(unfinishedPattern, textBefore, textBefore.length)) return false;

  const textAfter = text.slice(end, end + MAX_INSPECTED_LENGTH);
  const [nextSentence = ''] = textAfter.split(/(?<=[.:])\s|\n\s*\n/, 1);
  const hasVerb = VERB_PATTERN.test(nextSentence);
  // A page break leaves a blank line inside a sentence, which must not end an exclusion.
  if (text.slice(start + 1, end).includes('\n'))
    return hasVerb || !nextSentence.endsWith('.') || !hasExclusionCue(lastLine);
  const endsHeading = hasVerb && isTitle(lastLine) && SHORT_FIRST_LINE_PATTERN.test(textBefore);
  return endsHeading || (isUnwrapped && endsUnwrappedLine(lastLine, nextSentence));
}

/** Offsets after the line breaks that end a paragraph or heading, as opposed to line wraps. */
export function findParagraphStarts(text: string): number[] {
  const isUnwrapped = !LINE_WRAP_PATTERN.test(text);
  return findSpans(/\n\s*/g, text)
    .filter((whitespace) => isParagraphBreak(text, whitespace, isUnwrapped))
    .map(({ end }) => end);
}
