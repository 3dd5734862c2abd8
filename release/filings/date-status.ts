import type { Span } from '../labels/text/spans';
import { DATE } from './filing-date';
import { anyOf, compileCues } from './patterns';

/** An `expected` date is the filer's own estimate, unless FDA has accepted the application. */
export type DateStatus = 'stated' | 'expected' | 'invalid';

export const MOVE_VERB = anyOf(
  'extend(?:s|ed|ing)?, extension, moved, postponed, revised, delayed, pushed, reset, (?<=,\\s)(?:mov|push)ing',
);

const FORMER_BEFORE = compileCues(
  `\\b${anyOf(`(?:original|initial|previous|prior|former|earlier)(?: FDA| target| assigned)?,
    (?:originally|initially|had previously)(?: \\S+){0,7}, had an?`)} \\(?$`,
);
const FILLER = `(?: ${anyOf('an?, the, that, FDA, new, target, to, receive, have, for')})*`;
const RESULT = `(?:\\S+ ){0,2}?${anyOf('result, set, assign, have, be\\b, lead, mean, receive, give, put, extend, move')}\\w*(?: \\S+){0,4}`;
const HOPED_BEFORE = compileCues(
  `\\b(?:would|could|might) (?:\\S+ ){1,3}an? \\(?$|` +
    `\\b(?:${anyOf('potential, possible, estimated?, assum\\w+, likely, hope\\w*, learn')}${FILLER}|` +
    `${anyOf('would, could, should, might, may(?! \\d), expect\\w*(?: \\S+){0,2} to')} ${RESULT}) \\(?$`,
);
const EXPECTED_BEFORE = compileCues(
  `\\b(?:(?<!continues? to )(?:expect|anticipat|project|targeting|believ|planning)\\w*${FILLER}|will ${RESULT}) \\(?$`,
);
const INVALID_WITHIN =
  /\b(?:would|could|should|might|may be|likely|as (?:early|soon)|estimated|projected|(?:originally|initially|previously|had been(?! extended))(?!.*\d.* (?:to|now) )|not)\b/;
const EXPECTED_WITHIN = /\b(?:expect|anticipat)/i;
const CONDITION =
  /\b(?:if|whether|assuming|subject to|(?<!the |our |its )pending|once|upon) (?:\S+ ){0,6}?(?:accept|grant|priority|filed)/i;
const DECIDED_EARLY =
  /\b(?:(?<!\b(?:recommend\w*(?: \S+ for)?|toward|potential|favor of) (?:the |FDA )?)(?:approv(?:e[ds]|al)|decision|complete response letter)\b.*|months? |weeks |days )\b(?:ahead of|in advance of|(?<!on or )before|prior to|earlier than)\b/i;
const APPROVED = /\breceived (?:\S+ ){0,2}approval\b(?!.*(?:NDA|BLA|application|review| and ))/i;
const MISSED =
  /\b(?:not|unable to) (?:\S+ ){0,4}?(?:meet|complete|act|take|ma[dk]e|issue)\b|\b(?:miss|(?<!operations |runway )beyond(?!.* date .* new (?!drug))|unlikely)\b/i;
/** A lawsuit recounts a date that may have moved since. */
const ALLEGED = /\b(?:defendant|plaintiff|complaint|alleg)/i;
const INVALID_BEFORE = [HOPED_BEFORE, DECIDED_EARLY, APPROVED, MISSED, ALLEGED];
const RETRACTED_AFTER = compileCues(
  `^(?:,? (?:and|or) ${DATE}|.{0,80}\\b(?:(?:was|been|will be|being|later|subsequently|now|since) (?:\\S+ )?(?:${MOVE_VERB}|changed)\\b(?![^,]* from ${DATE}(?!.* to ))|not be met|no longer|approval date)|.* to be ${MOVE_VERB}|,? (?:by \\S+ \\S+ )?to ${DATE})`,
);

/** A date is `invalid` if it is former, hoped for, conditional, overtaken by a decision or alleged. */
export function readDateStatus(sentence: string, span: Span, isMove: boolean): DateStatus {
  const before = sentence.slice(0, span.start);
  const phrase = sentence.slice(span.start, span.end);
  const after = sentence.slice(span.end);
  if (!isMove && FORMER_BEFORE.test(before)) return 'invalid';
  if (INVALID_BEFORE.some((pattern) => pattern.test(before))) return 'invalid';
  if (INVALID_WITHIN.test(phrase) || RETRACTED_AFTER.test(after)) return 'invalid';
  if ([before, phrase, after].some((text) => CONDITION.test(text))) return 'invalid';
  return EXPECTED_BEFORE.test(before) || EXPECTED_WITHIN.test(phrase) ? 'expected' : 'stated';
}
