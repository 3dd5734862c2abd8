import type { CalendarDate } from '@/models/calendar-date';

import { findSpans, type Span } from '../labels/text/spans';
import { MOVE_VERB, readDateStatus, type DateStatus } from './date-status';
import { DATE, MONTH, resolveFilingDate } from './filing-date';
import { anyOf, APPLICATION, compileCues, FUNCTION_WORD, US_CUE } from './patterns';

/** The words from "PDUFA" to its date, or from the date to "PDUFA date". */
export interface DatePhrase extends Span {
  date: CalendarDate;
  previousDate: CalendarDate | null;
  isExtension: boolean;
  status: DateStatus;
  /** The date's index in "… and …, respectively", or -1. */
  pairIndex: number;
}

const TERM_START =
  anyOf(`PDUFA, BsUFA, Prescription Drug Users?[ -]Fee, (?:target(?:ed)? )?action (?:goal )?date,
  goal date, user fee(?= \\W*PDUFA| (?:goal |action )?date), (?:target review|FDA decision) date,
  target date(?= under (?:PDUFA|the Prescription)|.{0,40} (?:decision|act|action|review)\\b),
  date(?= for \\S+(?:,| is)| in )(?<=PDUFA.*\\d,\\s20\\d\\d,? and (?:the|its) date), (?<=extended (?:the|this) )date(?= by three months),
  (?<=(?:FDA|agency)\\W* (?:\\w+ ){0,4}(?:extend|complet)\\w+ (?:the|its) (?:\\w+ )?)review(?: period)?`);
const TERM_WORD =
  anyOf(`PDUFA, Prescription Drug, User Fee, Act, VI*, or, FDA, target(?:ed)?, actions?, goal,
  review, decision, approval(?= goal), (?:for a decision )?under the(?= Prescription), (?:response|due|assign\\w+|of)(?= date), dat[ea], deadline`);
const TERM = new RegExp(`\\b${TERM_START}(?:[\\s\\d()"'*,-]+${TERM_WORD}\\b)*[)"]*`, 'gi');
const US_REVIEW = compileCues(
  `user[ -]fee|target(?:ed)? action|^The (?:\\w+ )?(?:goal|action) date|agency|${APPLICATION}`,
);
const OTHER_REGULATOR = /\b(?:Canada|EMA|CHMP|MHRA|NMPA|PMDA|TGA|Swissmedic)\b/i;
const ANY_DATE = new RegExp(DATE, 'gi');
const YEAR_OF_EVENT = new RegExp(`(?<=(?:\\bin|\\bof|${MONTH}|\\d,) )20\\d\\d\\b|20\\d\\d$`, 'gi');
const WEEKDAY = /\b(?:this |next )?(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day,? $/;

/** Between a term and a date, such a word has the date for itself. */
const OTHER_EVENT = compileCues(
  `\\b${anyOf(`meeting, committee, panel, adcomm?, call, conference, fees?, fiscal, launch\\w*, quarter, ended,
    as of, receipt, expir\\w+, (?<!action )letter, (?<!the |target )date, (?<!FDA's )deadline, maturity, (?<!review |extension )period, through, results,
    trial, inspection, hearing, Japan, Europe, China, Canada, stay, IND, accept(?:ance)?, after, (?<!ed )in ${MONTH}, but, while, and (?:we|it|the company|will|expects?|plans?)`)}\\b|, (?:and|we|it) `,
  `^[^,]*, (?!${FUNCTION_WORD}|.*(?:FDA|agency))[^,]* (?:is|are|will) [^,]*$`,
);
/** The last words before a date that a term has for its own. */
const LINK_END = compileCues(
  `${anyOf(`^\\W*(?:(?:expected|anticipated) ?)?(?:on|for|by|at)?, [:–—], on or (?:about|before), has until,
    \\b(?:of|as|is|are|be|remains)(?: now| unchanged at| currently| still| on| by)?,
    \\b(?:set|scheduled|planned|slated|targeted|assigned|established|confirmed|expected|anticipated|occurs?|falls?|coming up|on track)(?: by the FDA| for completion)? (?:for|as|at|to|on|by),
    \\b(?:review|act|action|decision|respond|response)(?:ing)?\\b.* (?:by|no later than), ^ for (?:\\S+ ){1,6}\\(, ^ for (?:\\S+ on|[^,]*${APPLICATION} for)`)} ?$`,
);
/** The words between a date and the term after it: "… as the new PDUFA date". */
const REVERSE_LINK = compileCues(
  `^(?:,(?= the| which| under| as))?(?: ${anyOf('has, been, set, assigned, established, under, by, as, which, is, the, its, our, new, FDA, U\\.S\\.')})* \\(?(?:the )?"?$`,
);
const OWN_TIME = new RegExp(`^\\W*(?:(?:of|is|in|on|set for) )?(?:${MONTH}\\b|Q\\d|\\d)`);
/** An event this near before a date has it for itself, unless the date starts a noun phrase. */
const EVENT_LENGTH = 30;
const NEW_NOUN_PHRASE = /^ ?$|\b(?:an?|and|the|its|our|with|set|assigned|Reports .* Results) $/;

/** An extension of the review, and not of a study, a label or a half-life. */
export const REVIEW_EXTENSION = compileCues(
  `\\b(?!extension (?!of|to))${MOVE_VERB} (?:\\S+ ){0,4}?\\(?(?:review|${TERM_START})|\\b(?:review|period|PDUFA|month|day) extension|\\breview\\b.{0,80}\\b(?:was|been|be) extended`,
);
const MOVE = compileCues(`\\b(?:${MOVE_VERB}|changed|now|from (?:the \\w+ date of )?${DATE})\\b`);
const MOVE_BEFORE_TERM = compileCues(
  `\\b(?:${MOVE_VERB}|updated(?= the)) (?:(?!following|after|until|beyond|past|from|in )\\S+ ){0,6}\\(?$`,
);
const MOVE_END = /\b(?:to|until|is now|now (?:be|set for)) $/i;
const FORMER_DATE = compileCues(
  `\\b(?:from (?:the .{0,30}date of )?|of |was |been |(?:originally|initially|previously) (?:\\w+ for )?)(${DATE})`,
);
/** The first half of "dates of March 18 for X and May 3 for Y". */
const FIRST_DATE = compileCues(`${DATE},? for .* and $`);
const DATE_PAIR = new RegExp(`${DATE},? and ${DATE}(?=.*respectively)`, 'gi');
const NEW_DATE_ADJECTIVE = /\b(?:new|updated|revised) (?:FDA )?$/i;

/** The days that `sentence` calls action dates: a term and a day, with no other event between them. */
export function findDatePhrases(sentence: string, filedDate: CalendarDate): DatePhrase[] {
  const terms = findSpans(TERM, sentence);
  if (terms.length === 0) return [];
  const isImplicitlyUs = US_REVIEW.test(sentence) && !OTHER_REGULATOR.test(sentence);
  if (!isImplicitlyUs && !US_CUE.test(sentence)) return [];
  const [pair] = findSpans(DATE_PAIR, sentence);
  return findSpans(ANY_DATE, sentence).flatMap((span) => {
    const date = readDay(sentence, span, filedDate);
    const pairIndex = [span.start === pair?.start, span.end === pair?.end].indexOf(true);
    const day = pair && pairIndex >= 0 ? pair : span;
    const previousTerm = terms.findLast((term) => term.end <= day.start);
    const nextTerm = terms.find((term) => term.start >= day.end);
    const link =
      (previousTerm && linkToPreviousTerm(sentence, previousTerm, day)) ??
      (nextTerm && linkToNextTerm(sentence, day, nextTerm));
    if (!date || !link) return [];

    const { end, isMove, formerDay, isShared } = link;
    const { start } = isShared ? day : link;
    const previousDate = formerDay ? resolveFilingDate(formerDay, filedDate) : null;
    const isNew = NEW_DATE_ADJECTIVE.test(sentence.slice(0, start));
    const isExtension = isMove || isNew || REVIEW_EXTENSION.test(sentence.slice(0, end));
    const isUnpaired = pairIndex < 0 && /^.{0,80}respectively/.test(sentence.slice(end));
    const status = isUnpaired ? 'invalid' : readDateStatus(sentence, link, isMove);
    return { start, end, date, previousDate, isExtension, status, pairIndex };
  });
}

/** A day without a year is not settled by `filedDate` in a sentence that recounts an earlier year. */
function readDay(sentence: string, day: Span, filedDate: CalendarDate): CalendarDate | null {
  const date = resolveFilingDate(sentence.slice(day.start, day.end), filedDate);
  const lastYear = sentence.slice(0, day.end).match(YEAR_OF_EVENT)?.at(-1);
  return date?.startsWith(lastYear ?? '') ? date : null;
}

interface DateLink extends Span {
  isMove: boolean;
  formerDay?: string;
  /** True if the term has an earlier date too. */
  isShared?: boolean;
}

function linkToPreviousTerm(sentence: string, term: Span, day: Span): DateLink | null {
  const gap = sentence.slice(term.end, day.start).replace(WEEKDAY, '');
  const [complement] = /^,? for [^,]*/.exec(sentence.slice(day.end)) ?? [];
  const link = complement && !OTHER_EVENT.test(complement) ? gap.replace(FIRST_DATE, '') : gap;
  const hasMoveVerb = MOVE.test(link) || MOVE_BEFORE_TERM.test(sentence.slice(0, term.start));
  const isMove = hasMoveVerb && MOVE_END.test(link);
  const words = isMove ? link.replace(FORMER_DATE, '') : link;
  if (!isMove && !LINK_END.test(link)) return null;
  if (OTHER_EVENT.test(words) || words.search(ANY_DATE) >= 0) return null;
  const formerDay = FORMER_DATE.exec(link)?.[1];
  return { start: term.start, end: day.end, isMove, formerDay, isShared: link !== gap };
}

function linkToNextTerm(sentence: string, day: Span, term: Span): DateLink | null {
  const before = sentence.slice(0, day.start);
  const link = sentence.slice(day.end, term.start);
  if (OWN_TIME.test(sentence.slice(term.end))) return null;
  const isLinked = NEW_NOUN_PHRASE.test(before)
    ? REVERSE_LINK.test(link.replace(/^(?:[,:]| [-–—])/, ''))
    : REVERSE_LINK.test(link) && !OTHER_EVENT.test(before.slice(-EVENT_LENGTH));
  return isLinked ? { start: day.start, end: term.end, isMove: false } : null;
}
