import { RELATIVE_PRONOUN, SECTION_REFERENCE, SUBORDINATOR } from '../../text/grammar';
import type { Span } from '@/models/label/passage';
import { compilePattern, matchBefore, matchEvery, matchFrom } from '../../text/patterns';
import { findSpans, getMatchSpan, maskBrackets, shiftSpan } from '../../text/spans';
import { findAttributeEnd, findExceptionEnd, findScopes } from './clause-ends';
import * as cues from './exclusion-cues';

/** Faster than `\b` before many alternatives, which would also be tried at the end of each word. */
const WORD_START = '\\b(?=\\w)';
const EXCEPTION_PATTERN = compilePattern(`${WORD_START}${cues.EXCEPTION_CUE}\\b`, 'gi');
const ABSENCE_PATTERN = compilePattern(`${WORD_START}${cues.ABSENCE_CUE}\\b`, 'gi');
const PREDICATE_PATTERN = compilePattern(`${WORD_START}${cues.PREDICATE_CUE}\\b`, 'gi');
const SUFFIX_PATTERN = compilePattern(`${cues.SUFFIX_CUE}\\b`, 'gi');
const ANSWER_PATTERN = compilePattern(cues.ANSWER_CUE, 'gi');
const NEGATIVE_REMARK_PATTERN = compilePattern(`(?:^|\\b)${cues.NEGATIVE_REMARK_CUE}\\b`);
const REFERENCE = `${SECTION_REFERENCE}|\\(see sections? [\\d.]+\\)|\\[see `;
const ABBREVIATION_OR_REFERENCE_PATTERN = compilePattern(`\\([A-Z]\\w*\\)|${REFERENCE}`, 'y');

const MAX_SUBJECT_LENGTH = 1000;
const MAX_RELATIVE_CLAUSE_LENGTH = 200;
const LINKING_WORD = `(?:${RELATIVE_PRONOUN}|and|or|but|they)(?: (?:currently|previously|otherwise|still|either))?`;
// In "patients who are not ..." the subject is the included patients.
const SHARED_SUBJECT_PATTERN = compilePattern(`(?:\\b${LINKING_WORD}|\\bwho\\b[^.;]*,) $`, '');
const CLAUSE_OPENER = `${SUBORDINATOR}|but|although|however|whereas|while|provided|as long as|(?:is|are) \\w+,? and`;
const CLAUSE_OPENER_PATTERN = compilePattern(`;(?=\\s)|\\b(?:${CLAUSE_OPENER})\\b`, 'g');
const FIRST_PREDICATE = `\\b(?:indicated|${RELATIVE_PRONOUN})\\b.*?(?:,|\\b(?:and|or|after|once)\\b)`;
const COORDINATED_SUBJECT_PATTERN = compilePattern(FIRST_PREDICATE, 's');

/** Negative predicates that have a subject of their own. */
function findNegativePredicates(clause: string): Span[] {
  return findSpans(PREDICATE_PATTERN, clause).filter(
    ({ start }) => !matchBefore(SHARED_SUBJECT_PATTERN, clause, start, MAX_RELATIVE_CLAUSE_LENGTH),
  );
}

/** True for "Patients who have X were excluded", whose main verb follows a relative clause. */
export function hasNegativeMainVerb(clause: string): boolean {
  const [predicate] = findNegativePredicates(clause);
  const opener = predicate && matchFrom(CLAUSE_OPENER_PATTERN, clause, 0);
  return !!predicate && (!opener || opener.index > predicate.start);
}

function findSubjectStart(clause: string, cue: Span): number {
  const windowStart = Math.max(0, cue.start - MAX_SUBJECT_LENGTH);
  const before = clause.slice(windowStart, cue.start);
  const opener =
    matchEvery(CLAUSE_OPENER_PATTERN, before).at(-1) ?? COORDINATED_SUBJECT_PATTERN.exec(before);
  return windowStart + (opener ? getMatchSpan(opener).end : 0);
}

function extendBack(clause: string, cue: Span, pattern: RegExp): Span {
  const words = matchBefore(pattern, clause, cue.start)?.[0] ?? '';
  return { start: cue.start - words.length, end: cue.end };
}

function findClauseExclusions(clause: string, isRemark: boolean): Span[] {
  const predicates = findNegativePredicates(clause);
  const isDenial = isRemark && (predicates.length > 0 || NEGATIVE_REMARK_PATTERN.test(clause));
  if (isDenial) return [{ start: 0, end: clause.length }];
  const spans = findScopes(clause, EXCEPTION_PATTERN, findExceptionEnd);
  for (const cue of predicates) spans.push({ start: findSubjectStart(clause, cue), end: cue.end });
  for (const cue of findSpans(SUFFIX_PATTERN, clause))
    spans.push(extendBack(clause, cue, /\w*\W*$/));
  for (const cue of findSpans(ANSWER_PATTERN, clause))
    spans.push(extendBack(clause, cue, /[^,;:\n]*$/));
  return spans.concat(findScopes(clause, ABSENCE_PATTERN, findAttributeEnd));
}

/** What one sentence rules out. A cue inside brackets reaches no further than they do. */
export function findExclusions(sentence: string, isRemark = false): Span[] {
  const clause = maskBrackets(sentence);
  const spans = findClauseExclusions(clause, isRemark);
  for (const { start, end } of findSpans(/\(_+\)/g, clause)) {
    if (matchFrom(ABBREVIATION_OR_REFERENCE_PATTERN, sentence, start)) continue;
    const bracketed = findExclusions(sentence.slice(start + 1, end - 1));
    spans.push(...bracketed.map((span) => shiftSpan(span, start + 1)));
  }
  return spans;
}
