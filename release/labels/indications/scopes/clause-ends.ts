import { AUXILIARY, LEAD_IN, PERSON, RELATIVE_PRONOUN, SUBORDINATOR } from '../../text/grammar';
import { buildAlternation, compilePattern, matchBefore, matchFrom } from '../../text/patterns';
import { getMatchSpan, type Span } from '../../text/spans';

/** Returns the offset at which the scope of `cue` ends. Brackets in `clause` are masked. */
type FindScopeEnd = (clause: string, cue: Span) => number;
type IsScopeEnd = (candidate: RegExpExecArray, scopeText: string) => boolean;

const REGIMEN = buildAlternation(
  'in combination with',
  'as (?:an? )?(?:monotherapy|single.agent|adjunct(?:ive)?|add.on|combination|maintenance|(?:neo)?adjuvant)',
  'as (?:an? )?(?:first|second).line',
);
const PURPOSE = `(?:for (?:the )?(?:\\S+ ){0,2}?${LEAD_IN}|to (?:reduce|prevent|improve|replace)|for use as)`;
const POPULATION = `(?:in|for) ${PERSON}`;
const NEW_CLAUSE = buildAlternation(RELATIVE_PRONOUN, `(?:(?:for|in) )?${SUBORDINATOR}`);

const SENTENCE_PART_END = buildAlternation(
  // A semicolon between bare nouns only separates the entries of a list.
  `;(?= (?:and |or )?(?:${LEAD_IN}|(?:in|as|for|to|who|the)\\b)|[^;]{0,200}\\b${AUXILIARY}\\b)`,
  '\\b(?:is|are) (?:also )?indicated(?= (?:for|in|as|to)\\b| ?[:,])',
  `, (?:and|or) for the ${LEAD_IN}`,
  '\\b(?:and|but) (?:who|whose)\\b',
);

// Case-sensitive, because "WHO" and "WAS" are not "who" and "was".
const SENTENCE_PART_END_PATTERN = compilePattern(SENTENCE_PART_END, 'g');
const RESUMPTION = `, ${buildAlternation(REGIMEN, PURPOSE, POPULATION, 'who|whose|after|with')}\\b`;
const PARENTHESIS_END_PATTERN = compilePattern(`${SENTENCE_PART_END}|${RESUMPTION}`, 'g');
const ATTRIBUTE_END = buildAlternation(
  SENTENCE_PART_END,
  `\\b(?:and|or|but) ${buildAlternation(NEW_CLAUSE, AUXILIARY, REGIMEN)}\\b`,
  ', (?:is|are|has|have|aged)\\b',
  '(?<=\\b(?:is|are) (?:available|indicated))\\b',
  // "That" and "which" are left out: they usually describe the thing denied.
  '\\b(?<relative>who|whose|when|where|(?:for|in) (?:whom|which))\\b',
  `\\b(?<phrase>(?:(?:and|or|but) )?${buildAlternation(REGIMEN, PURPOSE, POPULATION)})\\b`,
  '\\b(?<attribute>(?:and|or|but) with)\\b',
  ', or in \\w+ (?:phase|stage)\\b',
  // In "patients not eligible for transplant with X", X is the patients' condition.
  '\\bwith\\b(?<=(?:ble|fit|candidates?) for [^,;]{0,80}(?:transplant\\w*|surgery|resection)[\\s(_)]+with)',
);
const ATTRIBUTE_END_PATTERN = compilePattern(ATTRIBUTE_END, 'g');

const REPEATABLE_WORD_PATTERN = /^(?:,|and|but)\s+(in|for|as|with|who|whose)\b/;
const PERSON_PATTERN = compilePattern(`\\b${PERSON}\\b(?!['’])`);
const AWAITS_OBJECT_PATTERN = compilePattern(
  '^\\s*(?:(?:\\w+ly|be|been|yet|for) ){0,3}(?:\\w+(?:ed|ble|ive)|use|given|shown|(?:a )?candidates?)?\\s*$',
);
// In "not treated with A in combination with B", the regimen is that of the earlier treatment.
const THERAPY_PATTERN = /(?:treat|therap|receiv)[^,]*$/;
const MAX_INSPECTED_LENGTH = 300;

/** The first match of `pattern` after `cue` that `isEnd` accepts, or the end of `clause`. */
function findFirstEnd(clause: string, cue: Span, pattern: RegExp, isEnd: IsScopeEnd): number {
  const inspected = clause.slice(cue.end, cue.end + MAX_INSPECTED_LENGTH);
  let candidate = matchFrom(pattern, clause, cue.end);
  while (candidate && !isEnd(candidate, inspected.slice(0, candidate.index - cue.end)))
    candidate = matchFrom(pattern, clause, candidate.index + Math.max(1, candidate[0].length));
  return candidate?.index ?? clause.length;
}

/** An exception set off by commas ends where the sentence resumes: "X, except Y, in adults". */
export const findExceptionEnd: FindScopeEnd = (clause, cue) => {
  const isParenthesis = matchBefore(/[,–—]\s*$/, clause, cue.start);
  const pattern = isParenthesis ? PARENTHESIS_END_PATTERN : SENTENCE_PART_END_PATTERN;
  return findFirstEnd(clause, cue, pattern, (candidate, scopeText) => {
    // A repeated word continues the list: "except in A, in B", "except those who A and who B".
    const word = REPEATABLE_WORD_PATTERN.exec(candidate[0])?.[1];
    return !word || !`${clause.slice(cue.start, cue.end)} ${scopeText}`.split(/\s+/).includes(word);
  });
};

/** False where the words after `scopeText` still belong to what is denied. */
function endsAttribute({ groups = {} }: RegExpExecArray, scopeText: string): boolean {
  if (groups.relative) return !PERSON_PATTERN.test(scopeText);
  if (groups.attribute) return !/\bwith\b/i.test(scopeText);
  if (!groups.phrase) return true;
  const isOfTherapy =
    /combination|monotherapy/.test(groups.phrase) && THERAPY_PATTERN.test(scopeText);
  return !isOfTherapy && !AWAITS_OBJECT_PATTERN.test(scopeText) && !PERSON_PATTERN.test(scopeText);
}

/** An attribute runs through its list ("no A, B or C") and ends where the next one starts. */
export const findAttributeEnd: FindScopeEnd = (clause, cue) =>
  findFirstEnd(clause, cue, ATTRIBUTE_END_PATTERN, endsAttribute);

/** The span from each match of the global `cuePattern` to the end of its scope. */
export function findScopes(clause: string, cuePattern: RegExp, findEnd: FindScopeEnd): Span[] {
  const scopes: Span[] = [];
  let match = matchFrom(cuePattern, clause, 0);
  while (match) {
    const cue = getMatchSpan(match);
    const end = Math.max(cue.end, findEnd(clause, cue));
    scopes.push({ start: cue.start, end });
    // A cue near the end of this scope may reach further. Skipping the others keeps the scan linear.
    match = matchFrom(cuePattern, clause, Math.max(cue.end, end - MAX_INSPECTED_LENGTH));
  }
  return scopes;
}
