import findLastIndex from 'lodash/findLastIndex';

import { FUNCTION_WORD, SECTION_REFERENCE } from '../../text/grammar';
import { compilePattern } from '../../text/patterns';
import { findExclusions } from '../scopes/exclusions';
import { classifySegments, isTitleCase, type ClassifiedSegment } from './roles';
import { splitSegments } from './segments';

export interface OutlineNode extends ClassifiedSegment {
  /** True when the segment introduces a list: "X is indicated for:". */
  isStem: boolean;
  /** The stems that this list item completes, outermost first. */
  stems: OutlineNode[];
  /** The closest run of headings above the segment. */
  headings: OutlineNode[];
}

interface OpenList {
  stem: OutlineNode;
  lastItem: OutlineNode | null;
}

const MAX_DEPTH = 6;
const MAX_INSPECTED_LENGTH = 200;
const SENTENCE_END_PATTERN = compilePattern(`(?:\\.|${SECTION_REFERENCE})$`);
const REFERENCE_END_PATTERN = compilePattern(`${SECTION_REFERENCE} ?\\.?$`);
const UNFINISHED_PATTERN = compilePattern(`\\b${FUNCTION_WORD}$`, '');
const COLON_END_PATTERN = /:[\s(_)]{0,40}$/;
export const LIST_ANNOUNCEMENT_PATTERN = compilePattern(
  '\\b(?:the following|as follows|listed below)\\b',
);

/** True for words that close a list item's line, and so cannot open a list of their own. */
function continuesItem({ role, startsLine, text }: ClassifiedSegment): boolean {
  if (startsLine || role === 'statement') return false;
  return role !== 'fragment' || SENTENCE_END_PATTERN.test(text);
}

function introducesList(
  segment: ClassifiedSegment,
  next: ClassifiedSegment | undefined,
  lists: OpenList[],
): boolean {
  if (!next || segment.role === 'heading' || segment.role === 'limitationsHeading') return false;
  if (COLON_END_PATTERN.test(segment.clause)) return true;
  // A list may have lost both its colon and its bullets.
  if (!next.bullet && next.startsLine && segment.role !== 'fragment' && !segment.bullet) {
    const isAnnounced =
      LIST_ANNOUNCEMENT_PATTERN.test(segment.clause) || !SENTENCE_END_PATTERN.test(segment.text);
    return isAnnounced && (next.role === 'fragment' || next.role === 'heading');
  }
  if (!next.bullet || next.bullet === segment.bullet) return false;
  if (LIST_ANNOUNCEMENT_PATTERN.test(segment.clause)) return true;
  const isPartOfItem = segment.bullet !== '' || continuesItem(segment);
  if (isPartOfItem && lists.some(({ lastItem }) => lastItem?.bullet === next.bullet)) {
    return UNFINISHED_PATTERN.test(segment.clause);
  }
  // A stem may end in a stray full stop, but its items still continue it in lower case.
  if (segment.role === 'statement' && !segment.bullet && /^[a-z]/.test(next.clause)) return true;
  return !SENTENCE_END_PATTERN.test(segment.text) || (!segment.bullet && isTitleCase(segment));
}

function getFirstWord({ clause }: OutlineNode): string | undefined {
  return clause.split(/\s/, 1)[0];
}

/** Where both levels use one bullet, or none, only the wording shows that the inner list is over. */
function leavesInnerList({ stem, lastItem }: OpenList, node: OutlineNode): boolean {
  if (!lastItem || stem.bullet !== node.bullet) return false;
  if (stem.role === 'statement' && !stem.bullet) return node.startsLine && !lastItem.startsLine;
  if (node.isStem) return true;
  if (getFirstWord(node) === getFirstWord(lastItem)) return false;
  // Leaving too early would badge an item that the stem excludes, so that takes a stronger sign.
  const mayExclude = findExclusions(stem.text.slice(-MAX_INSPECTED_LENGTH), false).length > 0;
  if (stem.role === 'remark') return !mayExclude && REFERENCE_END_PATTERN.test(lastItem.text);
  return (mayExclude ? REFERENCE_END_PATTERN : SENTENCE_END_PATTERN).test(lastItem.text);
}

function isItemOf(list: OpenList, node: OutlineNode): boolean {
  if (!list.lastItem) return true;
  if (!node.bullet && node.role !== 'fragment') return false;
  return list.lastItem.bullet === node.bullet && !leavesInnerList(list, node);
}

/** The open lists that contain `node`, outermost first. */
function selectParentLists(lists: OpenList[], node: OutlineNode): OpenList[] {
  const index = findLastIndex(lists, (list) => isItemOf(list, node));
  // PDF extraction changes the bullet character within one list.
  const hasUnknownBullet =
    node.bullet && lists.every((list) => list.lastItem?.bullet !== node.bullet);
  return index === -1 && hasUnknownBullet ? lists : lists.slice(0, index + 1);
}

/** Splits `text` into segments and ties each to its stems and headings. */
export function buildOutline(text: string): OutlineNode[] {
  const segments = classifySegments(splitSegments(text));
  let lists: OpenList[] = [];
  let headings: OutlineNode[] = [];

  return segments.map((segment, index) => {
    const isStem = introducesList(segment, segments[index + 1], lists);
    const node: OutlineNode = { ...segment, isStem, stems: [], headings };
    if (node.role === 'limitationsHeading') return node;
    if (node.role === 'heading') {
      const continuesRun = segments[index - 1]?.role === 'heading';
      headings = continuesRun ? [...headings, node].slice(-MAX_DEPTH) : [node];
      lists = lists.filter((list) => !list.lastItem);
      node.stems = lists.map((list) => list.stem);
      return node;
    }

    const parents = selectParentLists(lists, node);
    const parent = parents.at(-1);
    if (parent) parent.lastItem = node;
    node.stems = parents.map((list) => list.stem);
    // A remark between two items leaves their list open.
    const interruptsList = !parent && (node.role === 'remark' || node.role === 'supplement');
    if (!interruptsList) lists = parents;
    if (isStem) lists = [...lists.slice(0, MAX_DEPTH), { stem: node, lastItem: null }];
    return node;
  });
}
