import { compilePattern, HYPHEN, matchBefore, matchFrom } from '../../text/patterns';
import type { TermMatch } from '../../text/term-matcher';
import type { VocabularyTerm } from '../../vocabulary';

type Match = TermMatch<VocabularyTerm>;
type MatchTerms = (text: string) => Match[];

const CONJUNCTION_PATTERN = compilePattern(`(?<=(${HYPHEN}?,? (?:and/or|and|or) ))`, 'y');
const COMMA_PATTERN = compilePattern(`(?<=(${HYPHEN}?, ))`, 'y');
const MEMBER_PATTERN = compilePattern('(?<![\\w-])(?:[\\w-]+ ){0,2}[\\w-]+$');

/** "Small intestine cancer" gives itself, "intestine cancer" and "cancer". */
function listEndings(wording: string): string[] {
  return Array.from(wording.matchAll(/\S+/g), ({ index }) => wording.slice(index));
}

/** The term that the words before `end` make with the last words of `lastMember`. */
function completeMember(
  text: string,
  end: number,
  lastMember: Match,
  matchTerms: MatchTerms,
): Match | undefined {
  const sharedEndings = listEndings(text.slice(lastMember.start, lastMember.end)).slice(1);
  for (const member of listEndings(matchBefore(MEMBER_PATTERN, text, end)?.[0] ?? '')) {
    for (const sharedEnding of sharedEndings) {
      const wording = `${member} ${sharedEnding}`;
      const match = matchTerms(wording).find(
        (candidate) => candidate.start === 0 && candidate.end === wording.length,
      );
      if (match?.term.kind === lastMember.term.kind) {
        return { ...match, start: end - member.length, end };
      }
    }
  }
  return undefined;
}

function findEarlierMembers(
  text: string,
  lastMember: Match,
  minimumStart: number,
  matchTerms: MatchTerms,
): Match[] {
  const members: Match[] = [];
  let { start } = lastMember;
  let separator = matchFrom(CONJUNCTION_PATTERN, text, start)?.[1];
  while (separator && start - separator.length > minimumStart) {
    const member = completeMember(text, start - separator.length, lastMember, matchTerms);
    if (!member || member.start < minimumStart) break;
    members.unshift(member);
    start = member.start;
    separator = matchFrom(COMMA_PATTERN, text, start)?.[1];
  }
  return members;
}

/** Adds to `matches` the earlier members of "breast, lung or ovarian cancer", in order. */
export function addListedTerms(text: string, matches: Match[], matchTerms: MatchTerms): Match[] {
  const completed: Match[] = [];
  for (const match of matches) {
    const previousEnd = completed.at(-1)?.end ?? 0;
    completed.push(...findEarlierMembers(text, match, previousEnd, matchTerms), match);
  }
  return completed;
}
