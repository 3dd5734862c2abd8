import type { CalendarDate } from '@/models/calendar-date';

import { FULL_DATE, parseFilingDate } from './filing-date';
import type { Span } from './span';

/** The words from "PDUFA" to its date, or from the date to "PDUFA date". */
export interface DatePhrase extends Span {
  date: CalendarDate;
  previousDate: CalendarDate | null;
  isExtension: boolean;
  /** False for a former date, and for one that is merely hoped for. */
  isCurrent: boolean;
}
type DateLink = Omit<DatePhrase, 'date' | 'isCurrent'>;

const DATE = new RegExp(FULL_DATE, 'gi');
const TERM_START =
  'PDUFA|Prescription Drug User[ -]Fee|(?:target(?:ed)? action|user fee goal|FDA action) date';
const TERM_WORDS =
  '(?:[\\s()“”‘’"*,-]|PDUFA|Act|VI*|or|target(?:ed)?|action|goal|(?:with priority )?review|decision|approval(?= goal)|response(?= date)|dat[ea])*';
const TERM_AFTER_ACT = '(?:action|goal|target) date(?<=PDUFA.+\\b(?:set|assigned) an? \\w+ date)';
const TERM = new RegExp(
  `(?:${TERM_START}|${TERM_AFTER_ACT})${TERM_WORDS}(?<![a-z](?=[a-z]))`,
  'gi',
);

// A term is linked to its date by an optional modifier ("for the veltranib NDA") and a predicate.
const MODIFIER = '(?<modifier>(?:for|of|on|to|by|under|assigned|set|in) .{0,220}?)??';
const MOVE_VERB = '(?:extend(?:s|ed|ing)?|extension|moved|postponed|revised|delayed|pushed|reset)';
const DIRECT_LINK = /^(?:(?:of|on|is|for|as|set (?:for|as|at|to|of)|[:–—-]) ?)?$/i;
const STATEMENT_LINK = new RegExp(
  `^${MODIFIER}\\b(?:of|as|is(?: now| currently| on)?|remains|will be|(?<=review(?: of the \\w+)? )by|(?<=^for \\S+ )on|(?:(?:is|was|has been|remains) )?(?:now |currently )?(?:set|scheduled|slated|assigned|established|confirmed|on track)(?: by the FDA)? (?:for|as|at|to|on)) $`,
  'i',
);
const MOVE_LINK = new RegExp(
  `^${MODIFIER}(?:of (?<statedDate>${FULL_DATE}),? (?:which )?)?` +
    `(?<verb>(?:(?:has|been|was|is|being|will|be|recently|now) )*${MOVE_VERB} )?` +
    '(?:by (?:the )?FDA |(?:by (?:\\S+ ){0,4}?)?\\S+ (?:months|days),? ){0,2}' +
    `(?:from (?:the \\w+ date of )?(?<fromDate>${FULL_DATE}|\\w+ \\d{1,2}),? )?(?:to|until) $`,
  'i',
);
const MOVE_BEFORE_TERM = new RegExp(
  `\\b${MOVE_VERB} (?:(?!following|after|until|beyond|past|from|in )\\S+ ){0,5}$`,
  'i',
);
/** A modifier with such a word has the date for itself. */
const OTHER_DATED_NOUN = new RegExp(
  `${FULL_DATE}|\\b(?:meeting|committee|fees?|fiscal|launch|quarter|ended|as of|receipt|expir\\w+|letter|date|deadline|maturity|period|through|until)\\b`,
  'i',
);
const ENDS_WITH_DATE = new RegExp(`${FULL_DATE},? $`, 'i');
const TERM_AFTER_DATE =
  /^(?:,? (?:set )?as|,(?= the))?,? (?:the |its )?(?:new |FDA )?\(?(?:PDUFA|Prescription Drug User Fee Act|target action date)/i;
const BEFORE_LEADING_DATE =
  /^\W*$|\b(?:an?|the|its|our|with|assigned|set|upcoming|new|of|for|be|['’]s) $/i;

/** An extension of the review, and not of a study, a label or a half-life. */
export const REVIEW_EXTENSION = new RegExp(
  `\\b(?!extension (?!of|to))${MOVE_VERB} (?:\\S+ ){0,4}?\\(?(?:review|${TERM_START})|\\b(?:review|period|PDUFA|month|day) extension|\\breview\\b.{0,80}\\b(?:was|been|be) extended`,
  'i',
);
const NEW_DATE_ADJECTIVE = /\b(?:new|updated) (?:FDA )?$/i;
const FORMER_BEFORE =
  /\b(?:(?:original|initial|previous|prior|former|earlier)(?: FDA| target| assigned)?|(?:originally|initially|had previously)(?: \S+){0,4}|had an?) \(?$/i;
const HOPED_BEFORE =
  /\b(?:(?:potential|possible|estimated?|projected|assum\w+|likely|targeting|expect\w*|anticipat\w+|hope\w*)(?: (?:an?|the|that|FDA|new|target|to|receive|have|for))*|(?:would|could|should|might|may(?! \d)|will|expect\w*(?: \S+){0,2} to) (?:\S+ ){0,2}?(?:result|set|assign|have|be\b|lead|mean|receive|give|put|extend|move)\w*(?: \S+){0,4}) \(?$/i;
const CONDITION =
  /\b(?:if|assuming|subject to|pending|once|upon) (?:\S+ ){0,6}?(?:accept|grant|priority|filed)/i;
const DECIDED =
  /\b(?:approv(?:e[ds]|al)|decision|complete response letter)\b.*\b(?:ahead of|in advance of|before|prior to|earlier than)\b|\b(?:not|unable to) (?:\S+ ){0,4}?(?:meet|complete|act|take action)\b|\b(?:miss|beyond)\b/i;
/** A lawsuit recounts a date that may have moved since. */
const ALLEGED = /\b(?:defendant|plaintiff|complaint|alleg)/i;
const RETRACTED_AFTER = new RegExp(
  `^(?:,? (?:and|or) ${FULL_DATE}|.{0,80}\\b(?:(?:was|been|will be|being|later|subsequently) (?:\\S+ )?(?:${MOVE_VERB}|changed)|respectively)|.* to be ${MOVE_VERB})`,
  'i',
);

/** The full dates that `sentence` calls action dates. */
export function findDatePhrases(sentence: string): DatePhrase[] {
  const terms = [...sentence.matchAll(TERM)];
  if (terms.length === 0) return [];
  return [...sentence.matchAll(DATE)].flatMap((match) => {
    const date = parseFilingDate(match[0]);
    const term = terms.findLast(({ index }) => index < match.index);
    const link = (term && linkToTerm(sentence, term, match)) ?? linkToNextTerm(sentence, match);
    if (!date || !link) return [];

    const before = sentence.slice(0, link.startIndex);
    const after = sentence.slice(link.endIndex);
    const isCurrent =
      (link.isExtension || !FORMER_BEFORE.test(before)) &&
      ![HOPED_BEFORE, CONDITION, DECIDED, ALLEGED].some((pattern) => pattern.test(before)) &&
      ![CONDITION, RETRACTED_AFTER].some((pattern) => pattern.test(after));
    const isExtension =
      link.isExtension ||
      REVIEW_EXTENSION.test(sentence.slice(0, link.endIndex)) ||
      NEW_DATE_ADJECTIVE.test(before);
    return { ...link, date, isExtension, isCurrent };
  });
}

function linkToTerm(
  sentence: string,
  term: RegExpExecArray,
  date: RegExpExecArray,
): DateLink | null {
  const before = sentence.slice(0, term.index);
  const linkText = sentence.slice(term.index + term[0].length, date.index);
  const span = { startIndex: term.index, endIndex: date.index + date[0].length };

  const move = matchLink(MOVE_LINK, linkText);
  if (move && (move.verb || move.fromDate || MOVE_BEFORE_TERM.test(before))) {
    const previousDate = parseFilingDate(move.fromDate ?? move.statedDate ?? '');
    return { ...span, previousDate, isExtension: true };
  }
  const isStated = DIRECT_LINK.test(linkText) || matchLink(STATEMENT_LINK, linkText) !== null;
  return isStated && !ENDS_WITH_DATE.test(before)
    ? { ...span, previousDate: null, isExtension: false }
    : null;
}

function matchLink(pattern: RegExp, linkText: string): Partial<Record<string, string>> | null {
  const groups = pattern.exec(linkText)?.groups;
  return groups && !OTHER_DATED_NOUN.test(groups.modifier ?? '') ? groups : null;
}

function linkToNextTerm(sentence: string, date: RegExpExecArray): DateLink | null {
  const dateEndIndex = date.index + date[0].length;
  const after = sentence.slice(dateEndIndex);
  if (!TERM_AFTER_DATE.test(after) || !BEFORE_LEADING_DATE.test(sentence.slice(0, date.index))) {
    return null;
  }
  const [term] = after.matchAll(TERM);
  const endIndex = dateEndIndex + (term ? term.index + term[0].trimEnd().length : 0);
  return { startIndex: date.index, endIndex, previousDate: null, isExtension: false };
}
