import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';

import { PERSON, RELATIVE_PRONOUN, SUBORDINATOR } from '@/models/glance/grammar';
import type { Badge, BadgeCategory, Span } from '@/models/label/passage';
import { buildAlternation, compilePattern, matchFrom } from '@/models/glance/patterns';
import { PREVIOUSLY_TREATED_TERM } from '../vocabulary/lines';

/** Keywords that the text lists side by side: "recurrent, unresectable or metastatic". */
interface KeywordList extends Span {
  members: Badge[];
}

/** Keywords of one family can be alternatives: "newly diagnosed or relapsed". */
const FAMILY_BY_CATEGORY: Partial<Record<BadgeCategory, string>> = {
  stage: 'course',
  line: 'course',
  biomarker: 'biomarker',
  regimen: 'regimen',
  population: 'population',
};

const MAX_ALTERNATIVE_LENGTH = 300;
const MAX_OPENING_LENGTH = 60;

const LINKING_VERB = buildAlternation('is|are|was|were|has|have');
const CLAUSE_OPENING = buildAlternation(
  RELATIVE_PRONOUN,
  SUBORDINATOR,
  LINKING_VERB,
  '(?:for|in) whom|not',
);
const SAME_CLAUSE = '(?:(?!\\b(?:who|whose|and)\\b)[^.;]){0,100}?';

const LIST_GAP_PATTERN = compilePattern('^(?: ?[,/] ?|,? (?:and ?/ ?)?or )$');
const NEXT_CONDITION_GAP_PATTERN = compilePattern(
  '^\\)?(?:, \\w+)?(?:, (?:and )?|,? or )(?:of |other )?$',
);
const OR_BEFORE_PATTERN = compilePattern(
  `or(?<=\\w\\W{1,9}or)(?:, \\w+(?: \\w+)?,)? (?:with |${CLAUSE_OPENING} (?:[a-z]+ ){0,3})?(?:an? )?$`,
);
const OR_AFTER_PATTERN = compilePattern(
  buildAlternation(
    `^(?:(?:(?: \\([^()]{1,40}\\))? disease)?,?| where\\b${SAME_CLAUSE}) (?:and ?/ ?)?or (?!(?:older|more|above|greater)\\b)`,
    // "In combination with a statin, or in patients who are statin-intolerant".
    `^ with ${SAME_CLAUSE}, or (?=in ${PERSON} who [^.]{1,40}intolerant)`,
  ),
);
// "Who relapsed after, or are refractory to, …"
const PREDICATE_OPENING_PATTERN = compilePattern(`\\b${RELATIVE_PRONOUN} (?:${LINKING_VERB} )?$`);
const SECOND_PREDICATE_PATTERN = compilePattern(`^${SAME_CLAUSE} or (?:${CLAUSE_OPENING}|in) `);
const CHOICE_BOUNDARY_PATTERN = /\.\s+[A-Z]|\([^)]*$/;

const UNTREATED = buildAlternation(
  'unsuitable|ineligible|inappropriate|inadvisable|contra-?indicat\\w+|cannot receive',
  'no satisfactory',
  'not (?:\\w+ ){0,2}(?:candidates?|eligible|suitable|appropriate|advisable|received|an option)',
);
const UNTREATED_AFTER_PATTERN = compilePattern(
  `^(?:(?!\\band who\\b)[^.])*?\\bor(?:,? \\W)?(?: ${CLAUSE_OPENING}(?: (?!and\\b)[^\\s.]+){0,8}?| an?)? ${UNTREATED}`,
);
const UNTREATED_BEFORE_PATTERN = compilePattern(
  `(?<=${UNTREATED}${SAME_CLAUSE} or (?:[\\w-]+ ){0,4})`,
  'iy',
);

function joinLists(text: string, keywords: Badge[]): KeywordList[] {
  const lists: KeywordList[] = [];
  for (const keyword of keywords) {
    const list = lists.at(-1);
    if (list && LIST_GAP_PATTERN.test(text.slice(list.end, keyword.start))) {
      list.members.push(keyword);
      list.end = keyword.end;
    } else {
      lists.push({ start: keyword.start, end: keyword.end, members: [keyword] });
    }
  }
  return lists;
}

function getTextBefore(text: string, statement: Span, { start }: Span): string {
  return text.slice(Math.max(statement.start, start - MAX_OPENING_LENGTH), start);
}

function getTextAfter(text: string, statement: Span, { end }: Span): string {
  return text.slice(end, Math.min(statement.end, end + MAX_ALTERNATIVE_LENGTH));
}

function isWithinChoice(gap: string, maxLength: number): boolean {
  return gap.length <= maxLength && !CHOICE_BOUNDARY_PATTERN.test(gap);
}

/** The members of `family` that an "or" joins to words without a keyword of that family. */
function findUnpaired(text: string, statement: Span, family: Badge[]): Badge[] {
  return joinLists(text, family).flatMap((list, index, lists) => {
    const [previous, next] = [lists[index - 1], lists[index + 1]];
    const textBefore = getTextBefore(text, statement, list);
    const textAfter = getTextAfter(text, statement, list);
    const orAfter =
      OR_AFTER_PATTERN.exec(textAfter) ??
      (PREDICATE_OPENING_PATTERN.test(textBefore) && SECOND_PREDICATE_PATTERN.exec(textAfter));
    const lacksPrevious =
      OR_BEFORE_PATTERN.test(textBefore) &&
      !(previous && isWithinChoice(text.slice(previous.end, list.start), MAX_ALTERNATIVE_LENGTH));
    const lacksNext =
      orAfter &&
      !(
        next &&
        isWithinChoice(text.slice(list.end + orAfter[0].length, next.start), MAX_OPENING_LENGTH)
      );
    return lacksPrevious || lacksNext ? list.members : [];
  });
}

/** "Who failed a statin or for whom it is unsuitable" includes patients who never had one. */
function includesUntreated(text: string, statement: Span, keyword: Badge): boolean {
  return (
    UNTREATED_AFTER_PATTERN.test(getTextAfter(text, statement, keyword)) ||
    matchFrom(UNTREATED_BEFORE_PATTERN, text, keyword.start) !== null
  );
}

function findLoneAlternatives(text: string, statement: Span, keywords: Badge[]): Badge[] {
  if (!/\bor\b/i.test(text.slice(statement.start, statement.end))) return [];
  const [earlierTreatments, others] = partition(
    keywords.filter(({ category }) => FAMILY_BY_CATEGORY[category]),
    ({ label }) => label === PREVIOUSLY_TREATED_TERM.label,
  );
  const unpaired = Object.values(
    groupBy(others, ({ category }) => FAMILY_BY_CATEGORY[category]),
  ).flatMap((family) => findUnpaired(text, statement, family));
  if (earlierTreatments.some((keyword) => includesUntreated(text, statement, keyword))) {
    return [...unpaired, ...earlierTreatments];
  }
  // An earlier treatment is the other half of "as initial therapy or after prior therapy".
  return unpaired.filter(({ category }) => category !== 'line' || earlierTreatments.length === 0);
}

/** In "gout or severe asthma" the severity belongs to only one of the conditions. */
function findPartialQualifiers(text: string, keywords: Badge[], category: BadgeCategory): Badge[] {
  const index = keywords.findIndex((keyword) => keyword.category === category);
  if (index < 1) return [];
  const [previous, qualifier, next] = keywords.slice(index - 1, index + 2);
  const startsNextCondition =
    previous?.category === 'condition' &&
    next?.category === 'condition' &&
    previous.label !== next.label &&
    NEXT_CONDITION_GAP_PATTERN.test(text.slice(previous.end, qualifier?.start));
  return startsNextCondition ? keywords.filter((keyword) => keyword.category === category) : [];
}

/** The `keywords` of `statement` that hold for only some of its patients, but would read as required. */
export function findPartialChoices(text: string, statement: Span, keywords: Badge[]): Badge[] {
  return [
    ...findLoneAlternatives(text, statement, keywords),
    ...findPartialQualifiers(text, keywords, 'stage'),
    ...findPartialQualifiers(text, keywords, 'biomarker'),
  ];
}
