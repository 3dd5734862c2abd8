import type { CalendarDate } from '@/models/calendar-date';

import { findSpans, type Span } from '../labels/text/spans';
import { MOVE_VERB, readDateStatus, type DateStatus } from './date-status';
import { DATE, MONTH, resolveFilingDate } from './filing-date';
import { AGENCY, anyOf, APPLICATION, compileCues, compileWords } from './patterns';

/** The words from "PDUFA" to its date, or from the date to "PDUFA date". */
export interface DatePhrase extends Span {
  date: CalendarDate;
  previousDate: CalendarDate | null;
  isExtension: boolean;
  status: DateStatus;
}

const TERM_START =
  anyOf(`PDUFA, BsUFA, Prescription Drug Users?[ -]Fee, (?:target(?:ed)? )?action (?:goal )?date,
  (?:user fee )?goal date, user fee (?:action )?date, (?:target review|FDA decision) date,
  target date(?=.{0,40} (?:decision|act|action|review)\\b), (?<=extended (?:the|this) )date(?= by three months),
  (?<=(?:FDA|agency)\\W* (?:\\w+ ){0,4}(?:extend|complet)\\w+ (?:the|its) (?:\\w+ )?)review(?: period)?`);
const TERM_WORD =
  anyOf(`PDUFA, Prescription Drug, User Fee, Act, VI*, or, FDA, target(?:ed)?, actions?, goal,
  review, decision, approval(?= goal), (?:response|due)(?= date), dat[ea], deadline`);
const TERM = new RegExp(`\\b${TERM_START}(?:[\\s\\d()"'*,-]+${TERM_WORD}\\b)*[)"]*`, 'gi');
const US_REVIEW = compileCues(
  `PDUFA|User[ -]Fee|target(?:ed)? action|^The (?:\\w+ )?(?:goal|action) date|Agency|${AGENCY}|${APPLICATION}`,
);
const OTHER_REGULATOR = compileWords('Canada, EMA, CHMP, MHRA, NMPA, PMDA, TGA, Swissmedic');
const US_REGULATOR = compileCues(`${AGENCY}|PDUFA|User[ -]Fee|\\bU\\.?S\\b`);
const ANY_DATE = new RegExp(DATE, 'gi');
const YEAR_OF_EVENT = new RegExp(`(?<=(?:\\bin|\\bof|${MONTH}|\\d,) )20\\d\\d\\b|20\\d\\d$`, 'gi');
const WEEKDAY = /\b(?:this |next )?(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day,? $/;

/** Between a term and a date, such a word has the date for itself. */
const OTHER_EVENT = compileCues(
  `\\b${anyOf(`meeting, committee, panel, adcomm?, call, conference, fees?, fiscal, launch\\w*, quarter, ended,
    as of, receipt, expir\\w+, (?<!action )letter, (?<!the |target )date, (?<!FDA's )deadline, maturity, (?<!review |extension )period, through, results,
    trial, hearing, Japan, Europe, China, Canada, stay, IND, accept(?:ance)?, after, (?<!ed )in ${MONTH}, but, while, and (?:we|it|the company|will|expects?|plans?)`)}\\b|, (?:and|we|it) `,
);
/** The last words before a date that a term has for its own. */
const LINK_END = compileCues(
  `${anyOf(`^\\W*(?:(?:expected|anticipated) ?)?(?:on|for|by|at)?, [:–—], on or (?:about|before), has until,
    \\b(?:of|as|is|are|be|remains)(?: now| unchanged at| currently| on)?,
    \\b(?:set|scheduled|planned|slated|assigned|established|confirmed|expected|anticipated|occurs?|falls?|on track)(?: by the FDA)? (?:for|as|at|to|on),
    \\b(?:review|act|action|decision|respond|response)\\b.* (?:by|no later than), ^ for \\S+ on, ^ for (?:\\S+ ){1,6}\\(`)} ?$`,
);
/** The words between a date and the term after it: "… as the new PDUFA date". */
const REVERSE_LINK = compileCues(
  `^(?:,(?= the| which| under))?(?: ${anyOf('has, been, set, assigned, established, under, by, as, which, is, the, its, our, new, FDA, U\\.S\\.')})* \\(?(?:the )?"?$`,
);
const OWN_TIME = new RegExp(`^\\W*(?:(?:of|is|in|on|set for) )?(?:${MONTH}\\b|Q\\d|\\d)`);
/** An event this near before a date has it for itself, unless the date starts a noun phrase. */
const EVENT_LENGTH = 30;
const NEW_NOUN_PHRASE = /^ ?$|\b(?:an?|and|the|its|our) $/;

/** An extension of the review, and not of a study, a label or a half-life. */
export const REVIEW_EXTENSION = compileCues(
  `\\b(?!extension (?!of|to))${MOVE_VERB} (?:\\S+ ){0,4}?\\(?(?:review|${TERM_START})|\\b(?:review|period|PDUFA|month|day) extension|\\breview\\b.{0,80}\\b(?:was|been|be) extended`,
);
const MOVE = new RegExp(`\\b${MOVE_VERB}\\b|\\bfrom (?:the \\w+ date of )?${DATE}`, 'i');
const MOVE_BEFORE_TERM = compileCues(
  `\\b(?:${MOVE_VERB}|updated(?= the)) (?:(?!following|after|until|beyond|past|from|in )\\S+ ){0,6}\\(?$`,
);
const FORMER_DATE = compileCues(
  `\\b(?:from (?:the .{0,30}date of )?|of |originally |previously )(${DATE})`,
);
/** The first half of "dates of March 18 for X and May 3 for Y". */
const COORDINATED_DATE = compileCues(`${DATE},? for .* and $`);
const NEW_DATE_ADJECTIVE = /\b(?:new|updated|revised) (?:FDA )?$/i;

/** The days that `sentence` calls action dates: a term and a day, with no other event between them. */
export function findDatePhrases(sentence: string, filedDate: CalendarDate): DatePhrase[] {
  const terms = findSpans(TERM, sentence);
  if (terms.length === 0 || !US_REVIEW.test(sentence)) return [];
  if (OTHER_REGULATOR.test(sentence) && !US_REGULATOR.test(sentence)) return [];
  return findSpans(ANY_DATE, sentence).flatMap((day) => {
    const date = readDay(sentence, day, filedDate);
    const previousTerm = terms.findLast((term) => term.end <= day.start);
    const nextTerm = terms.find((term) => term.start >= day.end);
    const link =
      (previousTerm && linkToPreviousTerm(sentence, previousTerm, day)) ??
      (nextTerm && linkToNextTerm(sentence, day, nextTerm));
    if (!date || !link) return [];

    const { start, end, isMove, formerDay, sharedTerm } = link;
    const previousDate = formerDay ? resolveFilingDate(formerDay, filedDate) : null;
    const isNew =
      NEW_DATE_ADJECTIVE.test(sentence.slice(0, start)) ||
      sentence.slice(start, end).includes(' is now ');
    const isExtension = isMove || isNew || REVIEW_EXTENSION.test(sentence.slice(0, end));
    const status = readDateStatus(sentence, { start: sharedTerm?.start ?? start, end }, isMove);
    return { start, end, date, previousDate, isExtension, status };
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
  /** The term of an earlier date, where this one has none of its own. */
  sharedTerm?: Span;
}

function linkToPreviousTerm(sentence: string, term: Span, day: Span): DateLink | null {
  const link = sentence.slice(term.end, day.start).replace(WEEKDAY, '');
  const firstHalf = COORDINATED_DATE.exec(link);
  if (firstHalf) {
    const [complement = ''] = /^,? for [^,]*/.exec(sentence.slice(day.end)) ?? [];
    const firstDay = { start: term.end + firstHalf.index, end: day.end };
    const isShared =
      complement && !OTHER_EVENT.test(complement) && linkToPreviousTerm(sentence, term, firstDay);
    return isShared ? { ...day, isMove: false, sharedTerm: term } : null;
  }
  const isMove =
    /\b(?:to|until) $/i.test(link) &&
    (MOVE.test(link) || MOVE_BEFORE_TERM.test(sentence.slice(0, term.start)));
  const words = isMove ? link.replace(FORMER_DATE, '') : link;
  const isLinked =
    (isMove || LINK_END.test(link)) && !OTHER_EVENT.test(words) && words.search(ANY_DATE) === -1;
  if (!isLinked) return null;
  const formerDay = FORMER_DATE.exec(link)?.[1];
  return { start: term.start, end: day.end, isMove, formerDay };
}

function linkToNextTerm(sentence: string, day: Span, term: Span): DateLink | null {
  const before = sentence.slice(0, day.start).slice(-EVENT_LENGTH);
  const link = sentence.slice(day.end, term.start);
  if (OWN_TIME.test(sentence.slice(term.end))) return null;
  const isLinked = NEW_NOUN_PHRASE.test(before)
    ? REVERSE_LINK.test(link.replace(/^(?:[,:]| [-–—])/, ''))
    : REVERSE_LINK.test(link) && !OTHER_EVENT.test(before);
  return isLinked ? { start: day.start, end: term.end, isMove: false } : null;
}
