import { buildAlternation, compilePattern, matchBefore } from '../text/patterns';
import { findOverlap, sortSpans } from '../text/spans';
import { findAgeGroups } from './age-groups';
import { findAgeLimits, followsPersonNoun, type AgeWording } from './age-limits';

export interface AgeMention extends AgeWording {
  kind: 'limit' | 'group';
  /** True for "risk factors such as age ≥75 years", which does not restrict who is treated. */
  isRiskFactor: boolean;
}

const FILLER = buildAlternation('and|or|in|of|patients?|population|subjects|(?:fe)?males?|who|are');
const FILLER_ONLY_PATTERN = compilePattern(`^(?:[\\s,(/]|\\b${FILLER}\\b){0,40}$`);
const RISK_FACTOR_BEFORE_PATTERN = compilePattern('risk factors?\\b[^.]*$');
const RISK_FACTOR_DISTANCE = 250;

function isRiskFactor(text: string, { start }: AgeWording): boolean {
  return (
    matchBefore(RISK_FACTOR_BEFORE_PATTERN, text, start, RISK_FACTOR_DISTANCE) !== null &&
    !followsPersonNoun(text, start)
  );
}

/** In "adults and children aged 6 to 11 years" the limit qualifies only the children. */
function isQualifiedBy(group: AgeMention, limit: AgeMention): boolean {
  return group.kind === 'group' && (group.minimumDays ?? 0) < (limit.maximumDays ?? Infinity);
}

/** Removes from the end of `mentions` the groups that `limit` qualifies, and joins them to it. */
function mergeGroupsIntoLimit(text: string, mentions: AgeMention[], limit: AgeMention): AgeMention {
  let { start } = limit;
  let groupMaximum = 0;
  for (let group = mentions.at(-1); group; group = mentions.at(-1)) {
    const isAdjacent = FILLER_ONLY_PATTERN.test(text.slice(group.end, start));
    if (!isAdjacent || !isQualifiedBy(group, limit)) break;
    mentions.pop();
    start = group.start;
    groupMaximum = Math.max(groupMaximum, group.maximumDays ?? Infinity);
  }
  const isBoundedByGroup = Number.isFinite(groupMaximum) && groupMaximum > (limit.minimumDays ?? 0);
  return {
    ...limit,
    start,
    maximumDays: limit.maximumDays ?? (isBoundedByGroup ? groupMaximum : null),
  };
}

/** Every age in `text`, in order. "Children and adolescents from 6 years" is one mention. */
export function findAgeMentions(text: string): AgeMention[] {
  const limits = findAgeLimits(text).map((limit): AgeMention => ({
    ...limit,
    kind: 'limit',
    isRiskFactor: isRiskFactor(text, limit),
  }));
  const groups = findAgeGroups(text)
    .filter((group) => !findOverlap(group, limits))
    .map((group): AgeMention => ({ ...group, kind: 'group', isRiskFactor: false }));

  const mentions: AgeMention[] = [];
  for (const mention of sortSpans([...limits, ...groups])) {
    mentions.push(
      mention.kind === 'limit' ? mergeGroupsIntoLimit(text, mentions, mention) : mention,
    );
  }
  return mentions;
}
