import uniq from 'lodash/uniq';

import { findAgeMentions, type AgeMention } from './age-mentions';
import { ADULT_AGE_DAYS } from './age-range';
import type { PassageReading } from '../indications/read-passages';
import { listMembers, type Keyword } from '../indications/keywords/keywords';
import type { Phrase } from '../indications/statement/phrases';
import { areRelated } from '../vocabulary/conditions/hierarchy';
import { mergeSpans, findOverlap } from '../text/spans';
import { collapseWhitespace } from '@/models/text-folding';

export interface PatientAge extends AgeMention {
  /** The text's own words. */
  wording: string;
}

/** What an indication text says about the age of its patients. */
export interface TextAges {
  indications: { conditions: string[]; ages: PatientAge[] }[];
  /** The ages that an indication is for. */
  indicatedAges: PatientAge[];
  /** Also those in remarks, such as "may be continued in adults". Never excluded ones. */
  mentionedAges: PatientAge[];
  /** False when some indication has no age limit of its own, so that it may cover other ages. */
  isComplete: boolean;
}

/** As in "indicated in adults for the following indications:", which limits all that follow. */
const COMMON_STEM_END = /^ for the following indications:/;
const UNCLOSED_BRACKET = /\([^)]*$/;

function addWording(text: string, mention: AgeMention): PatientAge {
  const wording = collapseWhitespace(text.slice(mention.start, mention.end));
  return { ...mention, wording: UNCLOSED_BRACKET.test(wording) ? `${wording})` : wording };
}

/** The words of all groups of patients. Empty if one has no age: "aged 65 or unfit for surgery". */
function listPatientWords(phrases: Phrase[]): Keyword[] {
  const groups = phrases.filter(
    ({ role, conjunction }, index) =>
      role === 'patients' ||
      (conjunction.endsWith('or') && phrases[index - 1]?.role === 'patients'),
  );
  return groups.every((group) => group.holds('age')) ? groups.flatMap(({ words }) => words) : [];
}

/** Without an age badge, the ages that a statement names are still those of its indications. */
function selectPassageAges(
  { statement, restoreSpan }: PassageReading,
  ages: PatientAge[],
): PatientAge[] {
  const named = statement?.age
    ? statement.qualifiers.flatMap(listMembers)
    : listPatientWords(statement?.phrases ?? []);
  const words = named.filter(({ kind }) => kind === 'age');
  // Above "children from 2 years", the heading "Children" names no further patients.
  const statementStart = statement?.phrases[0]?.words[0]?.start ?? 0;
  const ownWords = words.filter(({ start }) => start >= statementStart);
  const namesGroup = ownWords.some(({ ageLimit }) => !ageLimit);
  const spans = mergeSpans((namesGroup ? ownWords : words).map(restoreSpan));
  return ages.filter((age) => findOverlap(age, spans));
}

export function readAges(text: string, readings: PassageReading[]): TextAges {
  const ruledOutSpans = readings.flatMap(({ passage }) => passage.ruledOut);
  const mentionedAges = findAgeMentions(text)
    .filter((mention) => !mention.isRiskFactor && !findOverlap(mention, ruledOutSpans))
    .map((mention) => addWording(text, mention));
  const commonAge = mentionedAges.find((age) => COMMON_STEM_END.test(text.slice(age.end)));
  const indications = readings.flatMap((reading) => {
    const ages = selectPassageAges(reading, mentionedAges);
    if (ages.length === 0 && commonAge && reading.passage.end > commonAge.end) ages.push(commonAge);
    const conditions = reading.statement?.conditions;
    return conditions ? { conditions: conditions.map(({ name }) => name), ages } : [];
  });
  return collectAges(indications, mentionedAges);
}

function collectAges(indications: TextAges['indications'], mentionedAges?: PatientAge[]): TextAges {
  const indicatedAges = uniq(indications.flatMap(({ ages }) => ages));
  const isComplete = indications.length > 0 && indications.every(({ ages }) => ages.length > 0);
  return { indications, indicatedAges, mentionedAges: mentionedAges ?? indicatedAges, isComplete };
}

/** The ages of the indications that may be for `condition`, under this or a related name. */
export function selectConditionAges({ indications }: TextAges, condition: string): TextAges {
  const isRelated = (name: string): boolean => areRelated(name, condition);
  return collectAges(
    indications.filter(({ conditions }) => conditions.length === 0 || conditions.some(isRelated)),
  );
}

/** The ages of several presentations together. */
export function combineAges(texts: TextAges[]): TextAges {
  return collectAges(
    texts.flatMap((text) => text.indications),
    texts.flatMap((text) => text.mentionedAges),
  );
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
