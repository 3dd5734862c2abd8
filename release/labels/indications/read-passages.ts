import sortedIndex from 'lodash/sortedIndex';

import type { Passage, Span } from '@/models/label/passage';

import { compilePattern } from '../text/patterns';
import { findOverlap, getMatchSpan, shiftSpan, sortSpans } from '../text/spans';
import { VOCABULARY } from '../vocabulary';
import { listBadges } from './badges';
import { assignWords } from './keywords/segment-words';
import { ABSENCE_CUE, EXCEPTION_CUE, PREDICATE_CUE } from './scopes/exclusion-cues';
import { markRuledOut } from './scopes/ruled-out';
import { readStatement, type Statement } from './statement/read-statement';
import { buildOutline, groupPassages } from './structure/outline';
import type { Segment } from './structure/segments';

const CUES = [EXCEPTION_CUE, ABSENCE_CUE, PREDICATE_CUE, 'without contraindicated limitations'];
const KNOWN_TEXT = CUES.concat(VOCABULARY.map(({ label }) => label)).join(' ');
const KNOWN_WORDS = new Set(KNOWN_TEXT.toLowerCase().match(/[a-z]+/g));
// An invisible character in a word, or a hyphen that may be left from the end of a line.
const BREAK_PATTERN =
  /[\u00ad\u200b-\u200d\u2060](?<=[a-z].)\s{0,9}(?=[a-z])|[-‐](?<=([a-z]{2,20}).)\s{1,40}(?=([a-z]+))/gi;

/** Joins "exclud- ing". The function turns offsets of the joined text into those of `source`. */
function joinBrokenWords(source: string): [string, <T extends Span>(span: T) => T] {
  const removals: number[] = [];
  const text = source.replace(BREAK_PATTERN, (gap, first, second, offset: number) => {
    if (first && !KNOWN_WORDS.has(`${first}${second}`.toLowerCase())) return gap;
    removals.push(...Array<number>(gap.length).fill(offset - removals.length));
    return '';
  });
  if (text === source) return [text, (span) => span];
  const restore = (offset: number): number => offset + sortedIndex(removals, offset);
  return [text, (span) => ({ ...span, start: restore(span.start), end: restore(span.end) })];
}

export interface PassageReading {
  passage: Passage;
  statement: Statement | null; // Null when the passage states no use.
  isAccelerated: boolean;
  restoreSpan: <T extends Span>(span: T) => T; // Turns offsets of `statement` into the text's.
}

// A footnote, or a sentence about only some of the patients, does not say which passage it means.
const NOTE_PATTERN = compilePattern([
  'accelerated(?<=^(?:This|These) indications? (?:is|are|was|were) (?:approved|granted) (?:under )?\\w+) approval',
  'accelerated(?<=indicated,? under \\w+) approval|^Accelerated approval(?= (?:was|is) granted for (?:this|these))',
]);

/** Sets `approval` of the uses that the text puts under accelerated approval. */
function markAcceleratedUses(segments: Segment[]): void {
  let siblings: Segment[] = [];
  for (const segment of segments) {
    const { text, start, stems, isUse, isExcluded, role } = segment;
    const statesUse = isUse && role !== 'supplement';
    // An excluded segment may hide the use that the note is about.
    if (isExcluded || (statesUse && siblings[0]?.stems[0] !== (stems[0] ?? null))) siblings = [];
    if (statesUse) siblings.push(segment);
    const note = text.includes('ccelerated') && NOTE_PATTERN.exec(text);
    if (!note) continue;
    const uses = siblings.splice(0).slice(/^These|granted for these/.test(text) ? 0 : -1);
    for (const use of uses) use.approval = shiftSpan(getMatchSpan(note), start);
  }
}

/** The headings and stems that govern `group` from earlier passages. */
function listLeadIns(group: Segment[]): Span[] {
  const first = group.find((each) => !each.hasRole('heading', 'limitationsHeading'));
  const leadIns = first?.headings.concat(first.stems).filter((each) => !group.includes(each));
  return sortSpans(leadIns ?? []).map(({ start, end }) => ({ start, end }));
}

/** Cuts an indication text into passages, in order, and reads the statement of each. */
export function readStatements(source: string): PassageReading[] {
  const [text, restoreSpan] = joinBrokenWords(source);
  const segments = buildOutline(text);
  markRuledOut(text, segments);
  const groups = groupPassages(segments);
  assignWords(text, segments);
  markAcceleratedUses(segments);

  return groups.map((group) => {
    const statement = readStatement(text, group, segments[0]);
    const approval = group.find((each) => each.approval)?.approval;
    const badges = statement ? listBadges(statement, approval) : [];
    // The evidence of a list stops at an exclusion between its members.
    for (const { ruledOut } of group.concat(group.find((each) => each.isUse)?.stems ?? []))
      for (const badge of badges) badge.end = findOverlap(badge, ruledOut)?.start ?? badge.end;
    const passage: Passage = {
      start: group[0]?.start ?? 0,
      end: group.at(-1)?.end ?? 0,
      multiIndication: statement?.isMultiple ?? false,
      badges: badges.map(restoreSpan),
      ruledOut: group.flatMap(({ ruledOut }) => ruledOut.map(restoreSpan)),
    };
    const leadIns = listLeadIns(group).map(restoreSpan);
    if (leadIns.length > 0) passage.leadIns = leadIns;
    return { passage: restoreSpan(passage), statement, isAccelerated: !!approval, restoreSpan };
  });
}

/** The passages of `text`, each with its badges or the notice. */
export function readPassages(text: string): Passage[] {
  return readStatements(text).map(({ passage }) => passage);
}
