import min from 'lodash/min';
import moment from 'moment';

import { getUtcDate, type CalendarDate } from '@/models/calendar-date';

import { FULL_DATE, MONTH, parseFilingDate } from './date-phrases';

interface ResponsePhrase {
  startIndex: number;
  endIndex: number;
  latestDate: CalendarDate;
}

const RESPONSE =
  /(?<=\b(?:received|issued|receipt of) an? )complete response(?: letter)?(?: \([^)]{3,12}\))?(?: from the (?:U\.S\. )?(?:FDA|Food and Drug Administration(?: \([^)]{3,12}\))?))?(?:,? (?:for|regarding|to|on|in response to|with respect to) .{0,110})?/i;
const HYPOTHETICAL = /\b(?:if|may|might|could|would|should|not|whether|risks?)\b(?! \d)/i;
/** The sentence recalls the letter of an earlier review. */
const LATER_REVIEW = /\b(?:resubmitted|accept(?:ed|ance)|previously|following|after)\b/i;
const TIME = new RegExp(`\\bon (${FULL_DATE})|\\bin (${MONTH} 20\\d\\d)|\\btoday\\b`, 'gi');

/** Finds a dated report of a complete response letter. An undated one may be of an earlier review. */
export function findResponsePhrase(
  sentence: string,
  filedDate: CalendarDate,
): ResponsePhrase | null {
  const match = RESPONSE.exec(sentence);
  if (!match || !/letter|CRL/i.test(match[0])) return null;
  const before = sentence.slice(0, match.index);
  const time = [...before.matchAll(TIME)].at(-1);
  if (!time || HYPOTHETICAL.test(before) || LATER_REVIEW.test(before)) return null;

  const [, day, month] = time;
  const monthEnd = month && getUtcDate(moment.utc(month, 'MMMM YYYY').endOf('month').toDate());
  const statedDate = day ? parseFilingDate(day) : monthEnd;
  return {
    startIndex: match.index,
    endIndex: match.index + match[0].length,
    latestDate: min([statedDate, filedDate]) ?? filedDate,
  };
}
