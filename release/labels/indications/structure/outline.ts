import { FUNCTION_WORD, SECTION_REFERENCE } from '../../text/grammar';
import { compilePattern } from '../../text/patterns';
import { findExclusions } from '../scopes/exclusions';
import { isTitleCase, splitSegments, type Segment } from './segments';

interface OpenList {
  stem: Segment;
  lastItem: Segment | null;
}

const MAX_DEPTH = 6;
const MAX_INSPECTED_LENGTH = 200;
const SENTENCE_END_PATTERN = compilePattern(`(?:\\.|${SECTION_REFERENCE})$`);
const REFERENCE_END_PATTERN = compilePattern(`${SECTION_REFERENCE} ?\\.?$`);
const UNFINISHED_PATTERN = compilePattern(`\\b${FUNCTION_WORD}$`, '');
// No list starts at "2." or "1.2".
const LATER_NUMBER_PATTERN = /^(?:1\.(?:[2-9]|1\d)|(?:[2-9]|1\d)[.)])\s/;
const COLON_END_PATTERN = /:[\s(_)]{0,40}$/;
const LIST_ANNOUNCEMENT_PATTERN = compilePattern(
  '\\b(?:the following|as follows|listed below)\\b(?!.*\\n.*,\\n)',
);

/** True for words that close a list item's line, and so cannot open a list of their own. */
function continuesItem({ role, startsLine, text }: Segment): boolean {
  if (startsLine || role === 'statement') return false;
  return role !== 'fragment' || SENTENCE_END_PATTERN.test(text);
}

function introducesList(segment: Segment, next: Segment | undefined, lists: OpenList[]): boolean {
  if (!next || segment.role === 'heading' || segment.role === 'limitationsHeading') return false;
  if (COLON_END_PATTERN.test(segment.clause)) return true;
  if (LATER_NUMBER_PATTERN.test(next.text)) return false;
  // A list may have lost both its colon and its bullets.
  if (!next.bullet && next.startsLine && segment.role !== 'fragment' && !segment.bullet) {
    const isAnnounced =
      LIST_ANNOUNCEMENT_PATTERN.test(segment.clause) || !SENTENCE_END_PATTERN.test(segment.text);
    return isAnnounced && (next.role === 'fragment' || next.role === 'heading');
  }
  if (!next.bullet || next.bullet === segment.bullet) return false;
  if (LIST_ANNOUNCEMENT_PATTERN.test(segment.clause)) return true;
  const isPartOfItem =
    segment.bullet !== '' ||
    continuesItem(segment) ||
    (!segment.startsLine && !lists.at(-1)?.lastItem);
  if (isPartOfItem && lists.some(({ lastItem }) => lastItem?.bullet === next.bullet)) {
    return UNFINISHED_PATTERN.test(segment.clause);
  }
  return !SENTENCE_END_PATTERN.test(segment.text) || (!segment.bullet && isTitleCase(segment));
}

function getFirstWord({ clause }: Segment): string | undefined {
  return clause.split(/\s/, 1)[0];
}

function isLowerCase({ clause }: Segment): boolean {
  return /^[a-z]/.test(clause);
}

/** Where both levels use one bullet, or none, only the wording shows that the inner list is over. */
function leavesInnerList({ stem, lastItem }: OpenList, segment: Segment): boolean {
  const isInline = !segment.bullet && !segment.startsLine && /^(?:For|To|As) /.test(segment.clause);
  if (!lastItem || (stem.bullet !== segment.bullet && !isInline)) return false;
  if (stem.role === 'statement' && !stem.bullet) return segment.startsLine && !lastItem.startsLine;
  if (segment.isStem) return true;
  if (getFirstWord(segment) === getFirstWord(lastItem)) return false;
  if (stem.role === 'fragment' && !isLowerCase(stem) && [lastItem, segment].every(isLowerCase))
    return false;
  // Leaving too early would badge an item that the stem excludes, so that takes a stronger sign.
  const mayExclude = findExclusions(stem.text.slice(-MAX_INSPECTED_LENGTH), false).length > 0;
  if (stem.role === 'remark') return !mayExclude && REFERENCE_END_PATTERN.test(lastItem.text);
  return (mayExclude ? REFERENCE_END_PATTERN : SENTENCE_END_PATTERN).test(lastItem.text);
}

function isItemOf(list: OpenList, segment: Segment): boolean {
  if (!list.lastItem) return true;
  if (!segment.bullet && segment.role !== 'fragment') return false;
  return list.lastItem.bullet === segment.bullet && !leavesInnerList(list, segment);
}

/** The open lists that contain `segment`, outermost first. */
function selectParentLists(lists: OpenList[], segment: Segment): OpenList[] {
  const index = lists.findLastIndex((list) => isItemOf(list, segment));
  // PDF extraction changes the bullet character within one list.
  const hasUnknownBullet =
    segment.bullet && lists.every((list) => list.lastItem?.bullet !== segment.bullet);
  return index === -1 && hasUnknownBullet ? lists : lists.slice(0, index + 1);
}

/** Splits `text` into segments and ties each to its stems and headings. */
export function buildOutline(text: string): Segment[] {
  const segments = splitSegments(text);
  let lists: OpenList[] = [];
  let headings: Segment[] = [];

  return segments.map((segment, index) => {
    segment.isStem = introducesList(segment, segments[index + 1], lists);
    segment.headings = headings;
    if (segment.role === 'limitationsHeading') return segment;
    if (segment.role === 'heading') {
      const continuesRun = segments[index - 1]?.role === 'heading';
      headings = continuesRun ? [...headings, segment].slice(-MAX_DEPTH) : [segment];
      lists = lists.filter((list) => !list.lastItem);
      segment.stems = lists.map((list) => list.stem);
      return segment;
    }

    const parents = selectParentLists(lists, segment);
    const parent = parents.at(-1);
    if (parent) {
      parent.lastItem = segment;
      parent.stem.itemCount += 1;
    }
    segment.stems = parents.map((list) => list.stem);
    // A remark between two items leaves their list open.
    const interruptsList = !parent && (segment.role === 'remark' || segment.role === 'supplement');
    if (!interruptsList) lists = parents;
    if (segment.isStem) lists = [...lists.slice(0, MAX_DEPTH), { stem: segment, lastItem: null }];
    return segment;
  });
}
