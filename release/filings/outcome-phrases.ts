import min from 'lodash/min';
import moment from 'moment';

import { getUtcDate, type CalendarDate } from '@/models/calendar-date';

import type { Span } from '../labels/text/spans';
import { FULL_DATE, MONTH, parseFilingDate } from './filing-date';
import { LEAD_LENGTH, type Sentence } from './filing-text';
import { compileCues, US_CUE } from './patterns';
import type { ReportedOutcome } from './statement';

/** The words from "received a complete response letter" or "withdrew" to the end of their clause. */
export interface OutcomePhrase extends Span {
  outcome: ReportedOutcome;
  /** The review ended on or before this date. */
  latestDate: CalendarDate;
}

const TIME = `(?:on (?<day>${FULL_DATE})|in (?<month>${MONTH} 20\\d\\d))`;
const ASIDE = '(?: \\([^)]{3,30}\\))?';
const FDA = `(?:the )?(?:U\\.?S\\.? |United States )?(?:FDA|Food (?:and|&) Drug Administration)${ASIDE}`;
const REST_OF_CLAUSE = `(?:\\([^)]*\\)|${FULL_DATE},?|(?! and (?!Drug)| but |, ).)*`;
const APPLICATION = '(?:s?NDA|s?BLA|New Drug Application|Biologics? License Application)';

const COMPLETE_RESPONSE = compileCues(
  `\\b(?:received(?: from ${FDA})?|issued|(?:the )?receipt of) (?:an? (?:second )?(?:complete response letter|CRL)|complete response letters)${REST_OF_CLAUSE}`,
);
const WITHDRAWAL = compileCues(
  `\\b(?:(?:the )?voluntar\\w+ |the )?(?:withdrew|withdrawn|withdrawal of|(?:decided|its decision) to (?:voluntarily )?withdraw) (?:the|its|our) (?:\\S+ ){0,3}?${APPLICATION}${REST_OF_CLAUSE}`,
);

/** A clause up to its verb: "that the FDA has ", "we ". */
const ACTOR = `(?:that,? )?(?:[^,]{0,120}\\bFDA\\b[^,]{0,40}, )?(?:(?:${FDA}|it|we|they|the compan(?:y|ies)) )?(?:ha[sd] |have )?`;
const ANNOUNCED_TODAY = compileCues(
  `\\b(?:today (?:announce[ds]|reported)|announce[ds] today) ${ACTOR}$|\\btoday,? ${ACTOR}$`,
);
const TIME_BEFORE = compileCues(
  `\\b${TIME},? (?:(?:(?!\\b20\\d\\d).){0,120}? (?:announced|announcing|disclosed|reported) )?${ACTOR}$`,
);
const TIME_AFTER = new RegExp(`\\b${TIME}|\\bin (?:${MONTH}|20\\d\\d)\\b|\\blast\\b`, 'i');
const PRESENT_PERFECT = /\bhas $/;
const BACKGROUND = /\b(?:if|whether|which|who|although|since|after|following|resubmi\w+)\b/i;

/** Finds a report that a review has ended. An undated one is skipped: it may recall an earlier review. */
export function findOutcomePhrase(
  sentence: Sentence,
  filedDate: CalendarDate,
): OutcomePhrase | null {
  const { text } = sentence;
  const response = COMPLETE_RESPONSE.exec(text);
  const match = response ?? (US_CUE.test(text) ? WITHDRAWAL.exec(text) : null);
  const latestDate = match && readLatestDate(sentence, match, filedDate);
  if (!latestDate) return null;
  const outcome = response ? 'completeResponse' : 'withdrawn';
  return { outcome, start: match.index, end: match.index + match[0].length, latestDate };
}

/** Only a time that modifies the phrase's own verb counts. */
function readLatestDate(
  { text, start }: Sentence,
  phrase: RegExpExecArray,
  filedDate: CalendarDate,
): CalendarDate | null {
  const before = text.slice(0, phrase.index);
  const time = TIME_AFTER.exec(text.slice(phrase.index));
  const ownTime = time && time.index < phrase[0].length ? time : TIME_BEFORE.exec(before);
  if (ownTime) {
    const statedDate = parseTime(ownTime);
    return statedDate && (min([statedDate, filedDate]) ?? null);
  }
  const isNews = start < LEAD_LENGTH && PRESENT_PERFECT.test(before) && !BACKGROUND.test(before);
  return isNews || ANNOUNCED_TODAY.test(before) ? filedDate : null;
}

/** The stated day, or the last day of the stated month. Null for a vaguer time. */
function parseTime({ groups }: RegExpExecArray): CalendarDate | null {
  if (groups?.day) return parseFilingDate(groups.day);
  const firstDay = groups?.month ? parseFilingDate(`1 ${groups.month}`) : null;
  return firstDay && getUtcDate(moment.utc(firstDay).endOf('month').toDate());
}
