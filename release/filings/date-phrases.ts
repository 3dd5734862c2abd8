import { parseCalendarDate, type CalendarDate } from '@/models/calendar-date';

/** The words from "PDUFA" to its date, or from the date to "PDUFA date". */
export interface DatePhrase {
  date: CalendarDate;
  previousDate: CalendarDate | null;
  startIndex: number;
  endIndex: number;
  isExtension: boolean;
  /** False for a former date, and for one that is merely hoped for. */
  isCurrent: boolean;
}

export const MONTH =
  '(?:Jan(?:uary)?|Feb(?:ruary)?|Mar(?:ch)?|Apr(?:il)?|May|June?|July?|Aug(?:ust)?|Sep(?:t|tember)?|Oct(?:ober)?|Nov(?:ember)?|Dec(?:ember)?)';
export const FULL_DATE = `\\b(?:${MONTH}\\.? \\d{1,2}(?: ?(?:st|nd|rd|th))?(?:, ?| )|\\d{1,2} ${MONTH},? )20\\d\\d(?!\\d)`;

export const ACTION_DATE_TERM =
  /PDUFA|Prescription Drug User[ -]Fee|(?:target(?:ed)? action|user fee goal|FDA action) date/i;

const DATE = new RegExp(FULL_DATE, 'gi');
const TERM_WORDS =
  '(?:[\\s()“”"*,-]|PDUFA|Act|VI*|or|target(?:ed)?|action|goal|review|decision|dat[ea])*';
const TERM = new RegExp(`(?:${ACTION_DATE_TERM.source})${TERM_WORDS}(?<![a-z](?=[a-z]))`, 'gi');

/** What may stand between the term and its date. */
const DIRECT_LINK = /^(?:(?:of|on|is|for|as|set (?:for|as|at|to|of)|[:–—-]) ?)?$/i;
const SUBJECT_LINK =
  /^(?:(?:for|of|on|to|by|under|assigned|set|from|in) .{0,200}?)?\b(?:of|is(?: now| currently| on)?|remains|will be|(?:set|scheduled|assigned|established)(?: by the FDA)? (?:for|as|at|to|on)) $/i;
const EXTENSION_LINK = /^.{0,260}\b(?:to|until) $/i;
/** Such a noun in a link has the date for itself. */
const OTHER_DATED_NOUN =
  /\b(?:meeting|committee|fees?|fiscal|launch|quarter|ended|as of|receipt|filing date|submission date|expir\w+|letter)\b/i;
const OTHER_DATE = /\b(?:date|deadline|maturity|period|through|until)\b/i;
const ENDS_WITH_DATE = new RegExp(`${FULL_DATE},? $`, 'i');
const TERM_AFTER_DATE =
  /^,? (?:as (?:the|its) )?(?:new |FDA )?\(?(?:PDUFA|Prescription Drug User Fee Act|target action date)/i;
const BEFORE_LEADING_DATE = /\b(?:an?|the|its|our|with|assigned|set|upcoming|new|of|['’]s) $/i;

export const EXTENSION =
  /\b(?:exten(?:d|ds|ded|ding|sion)(?![- ]release| stud| trial)|moved|postponed|revised|delayed|pushed|reset)\b/i;
const NEW_DATE_ADJECTIVE = /\b(?:new|updated) (?:FDA )?$/i;
const FORMER_BEFORE =
  /\b(?:(?:original|initial|previous|prior|former|earlier)(?: FDA| target| assigned)?|(?:originally|initially|had(?: previously)?)(?: \S+){0,4}) \(?$/i;
const HOPED_BEFORE =
  /\b(?:(?:potential|possible|estimated?|projected|assum\w+|likely|targeting|expect\w*|anticipat\w+|hope\w*)(?: (?:an?|the|that|FDA|new|target|to|receive|have|for))*|(?:would|could|should|might|may|will|expect\w*(?: \S+){0,2} to) (?:\S+ ){0,2}?(?:result|set|assign|have|be|lead|mean|receive|give|put|extend|move)\w*(?: \S+){0,4}) \(?$/i;
const CONDITION =
  /\b(?:if|assuming|subject to|pending|once|upon) (?:\S+ ){0,6}?(?:accept|grant|priority|filed)/i;
const DECIDED =
  /\b(?:approved|approval (?:was|came)|(?:received|granted) (?:\S+ ){0,2}approval|complete response letter)\b.*\b(?:ahead of|in advance of|before|prior to|earlier than)\b|\b(?:not|unable to) (?:\S+ ){0,4}?(?:meet|complete|act|take action)\b|\b(?:miss|beyond)\b/i;
const RETRACTED_AFTER = new RegExp(
  `^(?:,? (?:and|or) ${FULL_DATE}|.{0,80}\\b(?:(?:was|been|will be|being|later|subsequently) (?:\\S+ )?(?:extended|moved|postponed)|respectively))`,
  'i',
);

export function parseFilingDate(text: string): CalendarDate | null {
  const [day, year] = text.match(/\d+/g) ?? [];
  const month = new RegExp(MONTH, 'i').exec(text)?.[0].slice(0, 3);
  return parseCalendarDate(`${Number(day)} ${month} ${year}`, 'D MMM YYYY');
}

/** The full dates that `sentence` calls action dates. */
export function findDatePhrases(sentence: string): DatePhrase[] {
  const terms = [...sentence.matchAll(TERM)];
  return [...sentence.matchAll(DATE)].flatMap((match) => {
    const date = parseFilingDate(match[0]);
    const term = terms.findLast(({ index }) => index < match.index);
    const span = (term && linkToTerm(sentence, term, match)) ?? linkToNextTerm(sentence, match);
    if (!date || !span) return [];

    const before = sentence.slice(0, span.startIndex);
    const after = sentence.slice(span.endIndex);
    const isExtension =
      EXTENSION.test(sentence.slice(0, span.endIndex)) || NEW_DATE_ADJECTIVE.test(before);
    const isCurrent =
      (!FORMER_BEFORE.test(before) || /\bto $/.test(sentence.slice(0, match.index))) &&
      ![HOPED_BEFORE, CONDITION, DECIDED].some((pattern) => pattern.test(before)) &&
      !CONDITION.test(after) &&
      !RETRACTED_AFTER.test(after);
    return { ...span, date, isExtension, isCurrent };
  });
}

type Span = Pick<DatePhrase, 'startIndex' | 'endIndex' | 'previousDate'>;

function linkToTerm(sentence: string, term: RegExpExecArray, date: RegExpExecArray): Span | null {
  const link = sentence.slice(term.index + term[0].length, date.index);
  const [earlierDate, ...furtherDates] = link.match(DATE) ?? [];
  const isMove = EXTENSION_LINK.test(link) && EXTENSION.test(sentence.slice(0, date.index));
  const hasOwnDate = earlierDate || ENDS_WITH_DATE.test(sentence.slice(0, term.index));
  const isStated =
    !hasOwnDate && (DIRECT_LINK.test(link) || (SUBJECT_LINK.test(link) && !OTHER_DATE.test(link)));
  if (!(isMove || isStated) || furtherDates.length > 0 || OTHER_DATED_NOUN.test(link)) return null;
  return {
    startIndex: term.index,
    endIndex: date.index + date[0].length,
    previousDate: earlierDate ? parseFilingDate(earlierDate) : null,
  };
}

function linkToNextTerm(sentence: string, date: RegExpExecArray): Span | null {
  const dateEndIndex = date.index + date[0].length;
  const after = sentence.slice(dateEndIndex);
  if (!TERM_AFTER_DATE.test(after) || !BEFORE_LEADING_DATE.test(sentence.slice(0, date.index))) {
    return null;
  }
  const [term] = after.matchAll(TERM);
  const termLength = term ? term.index + term[0].trimEnd().length : 0;
  return { startIndex: date.index, endIndex: dateEndIndex + termLength, previousDate: null };
}
