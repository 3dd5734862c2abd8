import { FUNCTION_WORD, SECTION_REFERENCE } from '../../text/grammar';
import { compilePattern } from '../../text/patterns';
import { findExclusions } from '../scopes/exclusions';
import { isTitleCase, splitSegments, type Segment } from './segments';

const MAX_DEPTH = 6;
const MAX_INSPECTED_LENGTH = 200;
const SENTENCE_END_PATTERN = compilePattern(`(?:\\.|${SECTION_REFERENCE})$`);
const REFERENCE_END_PATTERN = compilePattern(`${SECTION_REFERENCE} ?\\.?$`);
const UNFINISHED_PATTERN = compilePattern(`\\b${FUNCTION_WORD}$`, '');
// No list starts at "2." or "1.2".
const LATER_NUMBER_PATTERN = /^(?:1\.(?:[2-9]|1\d)|(?:[2-9]|1\d)[.)])\s/;
const REGIMEN_PATTERN = compilePattern(
  '(?:used|given|administered|effective)(?<!not (?:be )?\\w+) (?:only |either )?(?:as monotherapy|alone|in combination)',
);
const COLON_END_PATTERN = /:[\s(_)]{0,40}$/;
const LIST_ANNOUNCEMENT_PATTERN = compilePattern(
  '\\b(?:the following|as follows|listed below)\\b(?!.*\\n.*,\\n)',
);

/** True for words that close a list item's line, and so cannot open a list of their own. */
function continuesItem({ role, startsLine, text }: Segment): boolean {
  if (startsLine || role === 'statement') return false;
  return role !== 'fragment' || SENTENCE_END_PATTERN.test(text);
}

function usesBullet(stems: Segment[], { bullet }: Segment): boolean {
  return stems.some((stem) => stem.bullet === bullet || stem.lastItem?.bullet === bullet);
}

function introducesList(segment: Segment, next: Segment | undefined, stems: Segment[]): boolean {
  if (!next || segment.hasRole('heading', 'limitationsHeading')) return false;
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
  const followsLabel = !segment.startsLine && !stems.at(-1)?.lastItem;
  const isPartOfItem = segment.bullet !== '' || continuesItem(segment) || followsLabel;
  if (isPartOfItem && usesBullet(stems, next)) return UNFINISHED_PATTERN.test(segment.clause);
  return !SENTENCE_END_PATTERN.test(segment.text) || (!segment.bullet && isTitleCase(segment));
}

/** Where both levels use one bullet, or none, only the wording shows that the inner list is over. */
function leavesInnerList(stem: Segment, lastItem: Segment, segment: Segment): boolean {
  const isInline = !segment.bullet && !segment.startsLine && /^(?:For|To|As) /.test(segment.clause);
  if (stem.bullet !== segment.bullet && !isInline) return false;
  if (stem.role === 'statement' && !stem.bullet) return segment.startsLine && !lastItem.startsLine;
  if (segment.isStem) return true;
  // Only a phrase of the same form can follow "To reduce the risk of:" in the outer list.
  if (/^To .*\bof ?:$/.test(stem.clause) && !/^(?:For|To|As|In) /i.test(segment.clause))
    return false;
  const isLowerCase = ({ clause }: Segment): boolean => /^[a-z]/.test(clause);
  const hasItemCase = !isLowerCase(stem) && isLowerCase(lastItem) && isLowerCase(segment);
  const hasItemOpening = segment.clause.split(/\s/, 1)[0] === lastItem.clause.split(/\s/, 1)[0];
  if (hasItemOpening || (stem.role === 'fragment' && hasItemCase)) return false;
  // Leaving too early would badge an item that the stem excludes, so that takes a stronger sign.
  const mayExclude = findExclusions(stem.text.slice(-MAX_INSPECTED_LENGTH), false).length > 0;
  if (stem.role === 'remark') return !mayExclude && REFERENCE_END_PATTERN.test(lastItem.text);
  return (mayExclude ? REFERENCE_END_PATTERN : SENTENCE_END_PATTERN).test(lastItem.text);
}

function isItemOf(stem: Segment, segment: Segment): boolean {
  if (!stem.lastItem) return true;
  if (!segment.bullet && segment.role !== 'fragment') return false;
  return stem.lastItem.bullet === segment.bullet && !leavesInnerList(stem, stem.lastItem, segment);
}

/** Those of the open `stems` whose lists contain `segment`, outermost first. */
function selectStems(stems: Segment[], segment: Segment): Segment[] {
  const index = stems.findLastIndex((stem) => isItemOf(stem, segment));
  // PDF extraction changes the bullet character within one list.
  const isNewBullet = segment.bullet && !usesBullet(stems, segment);
  return index === -1 && isNewBullet ? stems : stems.slice(0, index + 1);
}

/** Splits `text` into segments and ties each to its stems and headings. */
export function buildOutline(text: string): Segment[] {
  const segments = splitSegments(text);
  let stems: Segment[] = [];
  let headings: Segment[] = [];
  let statement: Segment | undefined;
  segments.forEach((segment, index) => {
    segment.isStem = introducesList(segment, segments[index + 1], stems);
    segment.headings = headings;
    if (segment.hasRole('statement', 'heading')) statement = segment;
    else if (statement && segment.role !== 'fragment')
      statement.hasRegimenRemark ||= REGIMEN_PATTERN.test(segment.clause);
    if (segment.role === 'heading') {
      const continuesRun = segments[index - 1]?.role === 'heading';
      headings = continuesRun ? [...headings, segment].slice(-MAX_DEPTH) : [segment];
      segment.stems = stems = stems.filter((stem) => !stem.lastItem);
    } else if (segment.role !== 'limitationsHeading') {
      segment.stems = selectStems(stems, segment);
      const parent = segment.stems.at(-1);
      if (parent) parent.lastItem = segment;
      // A remark between two items leaves their list open.
      if (parent || !segment.hasRole('remark', 'supplement')) stems = segment.stems;
      if (segment.isStem) stems = [...stems.slice(0, MAX_DEPTH), segment];
    }
  });
  return segments;
}
