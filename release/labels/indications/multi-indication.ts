import { AUXILIARY, CO_MEDICATION, FUNCTION_WORD, LEAD_IN, PERSON } from '@/models/glance/grammar';
import type { Span } from '@/models/label/passage';
import { buildAlternation, compilePattern } from '@/models/glance/patterns';
import { findSpans, overlapsAny, shiftSpan } from '@/models/label/spans';
import type { OutlineNode } from './structure/outline';
import { getMaskedText } from './structure/segments';

const LEAD_IN_PATTERN = compilePattern(`\\b${LEAD_IN}\\b(?<!\\b${CO_MEDICATION})`, 'gi');
const JOINER_PATTERN = compilePattern(';|\\b(?:and|or|as well as)\\b');
const LIST_SEMICOLON_PATTERN = compilePattern(';(?! including)');
const INDICATED_PATTERN = /\bindicated\b/i;

const SECOND_PURPOSE_PATTERN = compilePattern(
  buildAlternation(
    '\\band (?:for|in) (?:the )?(?:reduction|management|control|relief)\\b',
    `^For \\w+ of [^.]{1,200} and for (?:\\w+ ){0,2}${LEAD_IN}`,
    '\\bindicated (?:for|in|as|to)\\b.{1,600}?\\band is (?:also )?indicated\\b',
  ),
  'is',
);

const POPULATION = `\\bin (?:\\w+ )?${PERSON}\\b`;
// "First-line treatment of X and for patients who …" gives each group its own line, age or stage.
const SECOND_GROUP_PATTERN = compilePattern(
  buildAlternation(
    '(?:\\band for|, and in) (?:\\w+ )?(?:patients|adults) (?:\\S+ ){0,6}?(?:who|with)\\b',
    '\\bfor patients\\b[^.]{1,200}, or as (?:a single.agent|monotherapy)\\b',
    '\\bpatients who\\b[^.]{1,200} and in (?:\\w+ )?patients (?:who|with)\\b',
    `, (?:and|or) (?<=${POPULATION}[^.]{1,200})(?:(?!(?:${FUNCTION_WORD}|when|where)\\b)\\S+ ){2,5}${POPULATION}`,
    `; (?:and in )?(?:patients|those) with\\b(?![^;]{0,200}\\b${AUXILIARY}\\b)`,
    '; as (?:dual|triple)\\b',
    ', and as adjunct\\w* (?:therapy|treatment) in\\b',
    ', or (?:in|as) (?:first|second).line treatment\\b',
  ),
  '',
);

// US text often loses its bullets, so that list items run on without even a conjunction.
const REGIMEN = buildAlternation('in combination with', 'as (?:a )?(?:single.agent|monotherapy)');
const RUN_ON_REGIMENS_PATTERN = compilePattern(
  `\\b${REGIMEN}.{1,300}?\\b(?:patients|treatment)\\b.{0,300}?` +
    `${REGIMEN}(?<!\\b(?:or|and|then|continued|either|by \\S+|subsequently),? ${REGIMEN})` +
    `[^.]{1,150}?\\b(?:in|for) (?:\\S+ ){0,3}?patients\\b`,
  'is',
);
const RUN_ON_ITEM_PATTERN = compilePattern(
  `[A-Z](?<=(?:\\s[a-z]{4,30}|\\)) .)(?<!\\b${FUNCTION_WORD} .)[a-z]{3,30},? [a-z]`,
  'g',
);
const RUN_ON_CLAUSES_PATTERN = compilePattern(
  `^who\\b.{1,300} (?<!\\b(?:${FUNCTION_WORD}|${PERSON}),? )who\\b`,
  's',
);
const MIN_RUN_ON_ITEM_COUNT = 2;

function joinsLeadIns(node: OutlineNode, ruledOutSpans: Span[]): boolean {
  // A lead-in before "indicated" belongs to a run-in heading, which the sentence restates.
  const statementStart = node.role === 'statement' ? node.text.search(INDICATED_PATTERN) : 0;
  const leadIns = findSpans(LEAD_IN_PATTERN, node.text).filter(
    (span) =>
      span.start >= statementStart && !overlapsAny(shiftSpan(span, node.start), ruledOutSpans),
  );
  return JOINER_PATTERN.test(node.text.slice(leadIns[0]?.end ?? 0, leadIns.at(-1)?.start ?? 0));
}

/** The words of `node` from its first condition to its last, with brackets masked. */
function getTextBetween(conditions: Span[], node: OutlineNode): string {
  const offsets = conditions.map(({ start }) => start - node.start);
  return offsets.length > 1 ? getMaskedText(node).slice(offsets[0], offsets.at(-1)) : '';
}

function isRunOnList(
  { role, stems, bullet, clause }: OutlineNode,
  conditionsText: string,
): boolean {
  if (role !== 'fragment' || stems.length === 0 || bullet) return false;
  return (
    RUN_ON_REGIMENS_PATTERN.test(clause) ||
    RUN_ON_CLAUSES_PATTERN.test(clause) ||
    findSpans(RUN_ON_ITEM_PATTERN, conditionsText).length > 0 ||
    findSpans(RUN_ON_ITEM_PATTERN, clause).length >= MIN_RUN_ON_ITEM_COUNT
  );
}

/**
 * True when `node` may hold several indications that no heading, bullet or full stop separates.
 * `conditions` are the different conditions that it names, in order.
 */
export function joinsIndications(
  node: OutlineNode,
  conditions: Span[],
  ruledOutSpans: Span[],
): boolean {
  const conditionsText = getTextBetween(conditions, node);
  return (
    joinsLeadIns(node, ruledOutSpans) ||
    SECOND_PURPOSE_PATTERN.test(node.clause) ||
    SECOND_GROUP_PATTERN.test(node.clause) ||
    LIST_SEMICOLON_PATTERN.test(conditionsText) ||
    isRunOnList(node, conditionsText)
  );
}
