import { hasUnknownName, isSameMedicine } from './mentions';
import type { Mention } from './read-mention';

const BEFORE_TOPIC = /(?:^\W*(?:\S+ )?|[:,] |\b(?:for|of|name|called|accepted|that) )$/i;
const LINE_START = /^[^\w…]*(?:(?:oral|subcutaneous|intravenous|IV) )?$/i;
const OWN_PARENTHESIS = /^[®™]?(?:(?: \d)? \()?[^()]*\)/;
const US_REVIEW =
  /\b(?:s?NDA|s?BLA|PDUFA|accept\w+|potential FDA approval|(?:Drug|License) Application|(?:priority|under(?: \S+)?) review)\b/i;
const PLANNED_OR_FOREIGN =
  /\b(?:plan|expect|anticipat|submit\b|EMA\b|EU\b|MAA\b|Europe|Japan|China|Canada)/i;
/** A few words, which neither define the medicine nor end in another cell's label. */
const HEADLINE_REMAINDER = /^(?! is (?:an?|the) ).{0,120}(?<!: )$/;
const MAX_SUBJECT_DISTANCE = 400;

/** The only medicine that `text` names, from the last application's subject onwards. */
export function selectSoleMention(mentions: Mention[], text: string): Mention | undefined {
  const subjectIndex = mentions.findLastIndex((mention) => mention.isApplicationSubject);
  const [first, ...others] = mentions.slice(Math.max(0, subjectIndex));
  if (!first || first.isIncidental) return undefined;
  const rest = getTextAfter(first, text);
  const alternatives = [...others, ...mentions.filter((mention) => mention.isApplicationSubject)];
  const isSole =
    alternatives.every((other) => isSameMedicine(first, other)) &&
    (first.isApplicationSubject || (isMedicine(first, text) && !hasUnknownName(rest)));
  return isSole && rest.length <= MAX_SUBJECT_DISTANCE ? first : undefined;
}

/** The only medicine of a headline or bullet that starts with it, or is about its US review. */
export function selectHeadlineMention(mentions: Mention[], line: string): Mention | undefined {
  const mention = selectSoleMention(mentions, line);
  if (!mention || !mentions.every((other) => isSameMedicine(mention, other))) return undefined;
  const rest = getTextAfter(mention, line);
  const isTopic =
    startsLine(mention, line) || (US_REVIEW.test(line) && !PLANNED_OR_FOREIGN.test(line));
  return isTopic && HEADLINE_REMAINDER.test(rest) && !hasUnknownName(rest) ? mention : undefined;
}

/** False for a bare code, which may be a trial's. */
export function startsLine({ names, startIndex }: Mention, line: string): boolean {
  return names.some(({ text }) => !/\d/.test(text)) && LINE_START.test(line.slice(0, startIndex));
}

/** Devices and technologies have trademarks too, so a bare one must be the topic of its clause. */
function isMedicine({ names, startIndex }: Mention, text: string): boolean {
  return names.some(({ type }) => type !== 'brand') || BEFORE_TOPIC.test(text.slice(0, startIndex));
}

function getTextAfter({ endIndex }: Mention, text: string): string {
  return text.slice(endIndex).replace(OWN_PARENTHESIS, '');
}
