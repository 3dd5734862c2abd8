import uniq from 'lodash/uniq';

import { findAgeMentions, type AgeMention } from '@/models/age/age-mentions';
import { ADULT_AGE_DAYS } from '@/models/age/age-range';
import type { Passage } from '@/models/label/passage';
import { mergeSpans, overlapsAny, selectSpansWithin } from '@/models/label/spans';
import { collapseWhitespace } from '@/models/text-folding';

export interface PatientAge extends AgeMention {
  /** The text's own words. */
  wording: string;
}

/** What an indication text says about the age of its patients. */
export interface TextAges {
  /** The ages that an indication is for. */
  indicatedAges: PatientAge[];
  /** Also those in remarks, such as "may be continued in adults". Never excluded ones. */
  mentionedAges: PatientAge[];
  /** False when some indication has no age limit of its own, so that it may cover other ages. */
  isComplete: boolean;
}

/** As in "aged 65 years or ineligible for chemotherapy", which admits younger adults. */
const ALTERNATIVE_CRITERION = /^,? or (?:who|with|ineligible|unsuitable|unfit)\b/;
/** As in "indicated in adults for the following indications:", which limits all that follow. */
const COMMON_STEM_END = /^ for the following indications:/;
const UNCLOSED_BRACKET = /\([^)]*$/;

function addWording(text: string, mention: AgeMention): PatientAge {
  const wording = collapseWhitespace(text.slice(mention.start, mention.end));
  return { ...mention, wording: UNCLOSED_BRACKET.test(wording) ? `${wording})` : wording };
}

function statesIndication({ multiIndication, badges }: Passage): boolean {
  return multiIndication || badges.some((badge) => badge.category === 'condition');
}

/** Badges leave out remarks, and include what a list item inherits from its stem. */
function selectPassageAges(passage: Passage, ages: PatientAge[]): PatientAge[] {
  if (passage.multiIndication) return selectSpansWithin(passage, ages);
  const badgeSpans = mergeSpans(passage.badges.filter((badge) => badge.category === 'population'));
  return ages.filter((age) => overlapsAny(age, badgeSpans));
}

export function readAges(text: string, passages: Passage[]): TextAges {
  const ruledOutSpans = passages.flatMap((passage) => passage.ruledOut);
  const mentionedAges = findAgeMentions(text)
    .filter((mention) => !mention.isRiskFactor && !overlapsAny(mention, ruledOutSpans))
    .filter((mention) => !ALTERNATIVE_CRITERION.test(text.slice(mention.end)))
    .map((mention) => addWording(text, mention));
  const selectAges = (passage: Passage): PatientAge[] => selectPassageAges(passage, mentionedAges);
  const indicatedAges = uniq(passages.flatMap(selectAges));
  const commonAge = indicatedAges.find((age) => COMMON_STEM_END.test(text.slice(age.end)));
  const hasAge = (passage: Passage): boolean =>
    selectAges(passage).length > 0 || passage.start > (commonAge?.end ?? Infinity);
  const isComplete = indicatedAges.length > 0 && passages.filter(statesIndication).every(hasAge);
  return { indicatedAges, mentionedAges, isComplete };
}

/** The ages of several presentations together. */
export function combineAges(texts: TextAges[]): TextAges {
  return {
    indicatedAges: texts.flatMap((text) => text.indicatedAges),
    mentionedAges: texts.flatMap((text) => text.mentionedAges),
    isComplete: texts.every((text) => text.isComplete),
  };
}

/** Beside "children from 2 years", a heading or remark on "children" means those same children. */
export function listDistinctAges({ mentionedAges, indicatedAges }: TextAges): PatientAge[] {
  const hasChildLimit = mentionedAges.some((age) => (age.minimumDays ?? Infinity) < ADULT_AGE_DAYS);
  return mentionedAges.filter(
    (age) => age.minimumDays !== null || !hasChildLimit || indicatedAges.includes(age),
  );
}

export function getEndDays(age: AgeMention): number {
  return age.maximumDays ?? Infinity;
}
