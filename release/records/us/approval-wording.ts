import { parseCalendarDate, type CalendarDate } from '@/models/calendar-date';
import type { Announcement } from '@/models/us/source-rows';

import { splitSentences } from '../../labels/targets/sentences';

/** What an announcement's text says of one medicine. `date` is set when the text states the day. */
export interface ApprovedMedicine extends Omit<Announcement, 'date' | 'summary' | 'sourceUrl'> {
  date?: CalendarDate;
}

const APPROVAL_TITLE = /\b(?:approves|approval|licenses|expands .*indications?)\b/i;
const OTHER_DECISION =
  /\b(?:withdraws?|withdrawal of|revok\w+|rescind\w*|suspends?|tentative\w*|conditional(?:ly)? approv\w+|emergency use|generics?|labeling|warnings?)\b/i;

export const SUBJECT = String.raw`(?:FDA\)?|Administration),? (?:today,? |has )*`;
const APPROVAL_KIND = '(?:an? |the )?(?:accelerated |traditional |full |regular )?approval';
const NEW_USE = '(?:a new|an additional|an expanded|the) (?:indication|use) (?:for|of)';
export const APPROVAL_VERB = `(?:approved(?: ${NEW_USE})?|licensed|expanded ${NEW_USE}|(?:granted|issued|expanded|announced) ${APPROVAL_KIND} (?:to|for|of))`;

const TRADITIONAL_APPROVAL = /\b(?:traditional|full|regular) approval\b/i;
const ACCELERATED_APPROVAL = /\baccelerated approval\b/i;

/** After "approved Brand (ingredient), a kinase inhibitor, with chemotherapy". */
export const INDICATION_START = / (?:for|(?<!well )as(?! well)|to|across) /;
const LEADING_DATE = /^On ([A-Z][a-z]+ \d{1,2}, \d{4})\b/;

export function isApprovalTitle(title: string): boolean {
  return APPROVAL_TITLE.test(title) && !OTHER_DECISION.test(title);
}

/** `wording` is a verb phrase or a title. A conversion may name both pathways. */
export function findPathway(wording: string): Announcement['pathway'] {
  if (TRADITIONAL_APPROVAL.test(wording)) return 'traditional';
  return ACCELERATED_APPROVAL.test(wording) ? 'accelerated' : undefined;
}

/** The words of the first sentence of `text` that say what the medicine is approved for. */
export function findIndication(text: string): string | undefined {
  const sentence = ` ${splitSentences(text)[0] ?? ''}`;
  const startIndex = sentence.search(INDICATION_START);
  return startIndex === -1 ? undefined : sentence.slice(startIndex + 1);
}

/** The day in "On March 4, 2026, the Food and Drug Administration approved". */
export function findStatedDate(text: string): CalendarDate | undefined {
  const dateText = LEADING_DATE.exec(text)?.[1] ?? '';
  return parseCalendarDate(dateText, ['MMMM D, YYYY', 'MMMM DD, YYYY']) ?? undefined;
}
