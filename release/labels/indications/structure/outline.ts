import { FUNCTION_WORD, SECTION_REFERENCE } from '../../text/grammar';
import { compilePattern } from '../../text/patterns';
import { findExclusions } from '../scopes/exclusions';
import { isTitleCase, splitSegments, type Segment } from './segments';
import { namesUse, type Role } from './sentence-role';

const USE_ROLES: Role[] = ['statement', 'fragment', 'supplement'];
const MAX_DEPTH = 6;
const MAX_TITLE_LENGTH = 80;
const MAX_INSPECTED_LENGTH = 200;
const SENTENCE_END_PATTERN = compilePattern(`(?:\\.|${SECTION_REFERENCE})$`);
const REFERENCE_END_PATTERN = compilePattern(`${SECTION_REFERENCE} ?\\.?$`);
const UNFINISHED_PATTERN = compilePattern(`\\b${FUNCTION_WORD}$`, '');
// No list starts at "2." or "1.2".
const LATER_NUMBER_PATTERN = /^(?:• )?(?:1\.(?:[2-9]|1\d)|(?:[2-9]|1\d)[.)])[\sA-Z]/;
const COLON_END_PATTERN = /:[\s(_)]{0,40}$/;
const ANNOUNCEMENT_PATTERN = /\b(?:the\s+following|as\s+follows|listed\s+below)\b(?!.*\n.*,\n)/i;
/** Remarks longer than this would push the badges far below the words that they come from. */
const MAX_ATTACHED_LENGTH = 400;
// The items of such a list are criteria of one indication, not indications.
const CRITERIA_STEM_PATTERN = compilePattern(
  '\\b(?:that|who|and|when|if|criteria|all of the following|defined by(?: either)?|such as|(?<!other )risk factors?) ?:?$',
);

const isLowerCase = ({ clause }: Segment): boolean => /^[a-z]/.test(clause);
const isSentence = ({ bullet, role }: Segment): boolean => !bullet && role !== 'fragment';
const mayExclude = ({ text }: Segment): boolean =>
  findExclusions(text.slice(-MAX_INSPECTED_LENGTH)).length > 0;
const usesBullet = (stems: Segment[], { bullet }: Segment): boolean =>
  stems.some((stem) => stem.bullet === bullet || stem.lastItem?.bullet === bullet);

function introducesList(segment: Segment, stems: Segment[]): boolean {
  const { text, clause, role, bullet, startsLine, next } = segment;
  if (!next || segment.hasRole('heading', 'limitationsHeading')) return false;
  if (COLON_END_PATTERN.test(clause)) return true;
  if (LATER_NUMBER_PATTERN.test(next.text)) return false;
  const isOpen = !SENTENCE_END_PATTERN.test(text);
  // A list may have lost both its colon and its bullets.
  if (!next.bullet && next.startsLine && role !== 'fragment' && !bullet)
    return next.hasRole('fragment', 'heading') && (isOpen || ANNOUNCEMENT_PATTERN.test(clause));
  if (!next.bullet || next.bullet === bullet) return false;
  if (ANNOUNCEMENT_PATTERN.test(clause)) return true;
  // Of the words that close an item's line, only a statement or a title opens a list of its own.
  const opensList = stems.at(-1)?.lastItem && (role === 'fragment' ? isOpen : role === 'statement');
  const isPartOfItem = bullet || (!startsLine && !opensList);
  if (isPartOfItem && usesBullet(stems, next)) return UNFINISHED_PATTERN.test(clause);
  return isOpen || (!bullet && isTitleCase(segment));
}

/** Where both levels use one bullet, or none, only the wording shows that the inner list is over. */
function leavesInnerList(stem: Segment, lastItem: Segment, segment: Segment): boolean {
  const isInline = !segment.bullet && !segment.startsLine && /^(?:For|To|As) /.test(segment.clause);
  // An item that ends like its stem may have run into the next stem: "… Breast cancer (1.2)".
  const endsAlike = [stem, lastItem].every(({ text }) => REFERENCE_END_PATTERN.test(text));
  if (stem.bullet !== segment.bullet && !isInline) return endsAlike && !stem.verb && !stem.bullet;
  if (stem.role === 'statement' && !stem.bullet) return segment.startsLine && !lastItem.startsLine;
  if (segment.isStem) return !lastItem.isStem || !/with\s?:$/.test(stem.clause);
  // Only a phrase of the same form can follow "To reduce the risk of:" in the outer list.
  if (/^To .* of ?:$/.test(stem.clause) && !namesUse(segment.clause)) return false;
  const hasItemCase = !isLowerCase(stem) && isLowerCase(lastItem) && isLowerCase(segment);
  const hasItemOpening = segment.clause.split(/\s/, 1)[0] === lastItem.clause.split(/\s/, 1)[0];
  if (hasItemOpening || (stem.role === 'fragment' && hasItemCase)) return false;
  // Leaving too early would badge an item that the stem excludes, so that takes a stronger sign.
  if (stem.role === 'remark') return !mayExclude(stem) && REFERENCE_END_PATTERN.test(lastItem.text);
  return (mayExclude(stem) ? REFERENCE_END_PATTERN : SENTENCE_END_PATTERN).test(lastItem.text);
}

function isItemOf(stem: Segment, segment: Segment): boolean {
  const { lastItem } = stem;
  if (!lastItem) return true;
  // A title governs one whole sentence, and a whole sentence continues no list.
  const isTitle = stem.role === 'fragment' && isSentence(lastItem) && !mayExclude(stem);
  if (isSentence(segment) || isTitle) return false;
  return lastItem.bullet === segment.bullet && !leavesInnerList(stem, lastItem, segment);
}

/** Those of the open `stems` whose lists contain `segment`, outermost first. */
function selectStems(stems: Segment[], segment: Segment): Segment[] {
  const index = stems.findLastIndex((stem) => isItemOf(stem, segment));
  // PDF extraction changes the bullet character within one list.
  const isNewBullet = segment.bullet && !usesBullet(stems, segment);
  const continuesList = index === -1 && isNewBullet && !LATER_NUMBER_PATTERN.test(segment.text);
  return continuesList ? stems : stems.slice(0, index + 1);
}

/** Splits `text` into segments and ties each to its stems and headings. */
export function buildOutline(text: string): Segment[] {
  const segments = splitSegments(text);
  let stems: Segment[] = [];
  let headings: Segment[] = [];
  let remarks: Segment[] = [];
  for (const segment of segments) {
    segment.isStem = introducesList(segment, stems);
    segment.headings = headings;
    if (segment.hasRole('statement', 'heading')) remarks = [];
    if (segment.hasRole('remark', 'supplement')) remarks.push(segment);
    segment.remarks = remarks;
    if (segment.role === 'heading') {
      if (segment.previous?.role !== 'heading') headings = [];
      headings = [...headings, segment].slice(-MAX_DEPTH);
      segment.stems = stems = stems.filter((stem) => !stem.lastItem);
    } else if (segment.role !== 'limitationsHeading') {
      segment.stems = selectStems(stems, segment);
      const parent = segment.stems.at(-1);
      if (parent) parent.lastItem = segment;
      // A remark between two items leaves their list open, as does an item that lost its bullet.
      const isBareItem = !segment.bullet && !segment.isStem && /^-?[a-z]/.test(segment.text);
      const isAside = parent ? isBareItem : segment.hasRole('remark', 'supplement');
      if (!isAside) stems = segment.stems;
      if (segment.isStem) stems = [...stems.slice(0, MAX_DEPTH), segment];
    }
  }
  return segments;
}

/** Names without a verb or a purpose state a use only in a list that a use or the text's start opens. */
function isUse(segment: Segment): boolean {
  const { verb, stems, startsLine, isStem, lastItem, bullet, clause, previous } = segment;
  if (segment.isExcluded || !segment.hasRole(...USE_ROLES)) return false;
  if (verb || stems.some(({ role }) => role === 'remark')) return !!verb;
  // The title of a denial or a warning: "Cardiomyopathy: heart failure can occur".
  const isTitle = lastItem?.role === 'remark' && !lastItem.bullet;
  const isDenied = isTitle && lastItem.ruledOut[0]?.start === lastItem.start;
  if (isDenied && clause.length <= MAX_TITLE_LENGTH) return false;
  if (isTitle && (!bullet || !stems[0])) return namesUse(clause);
  if (!previous || previous.role === 'heading' || namesUse(clause)) return true;
  // A line after an excluded item may be the rest of it.
  if (previous.isExcluded && !bullet && /\w$/.test(previous.text)) return false;
  if (stems.at(-1)?.isUse === false) return false;
  if (previous.isUse ? bullet || stems[0] || startsLine || isStem : bullet[0] === '1') return true;
  if (stems.length > 0 && (bullet || startsLine || !clause.endsWith('.'))) return true;
  return /\b(?:due to|caused by)\b/.test(clause);
}

function continuesGroup(group: Segment[], previous: Segment, segment: Segment): boolean {
  if (previous.hasRole('heading', 'limitationsHeading')) return true;
  if (segment.role === 'limitationsHeading') return false;
  if (previous.isStem || segment.isExcluded) return true;
  if (segment.hasRole('heading', 'statement') || previous.isExcluded) return false;
  const isCriterion = CRITERIA_STEM_PATTERN.test(segment.stems.at(-1)?.clause.slice(-80) ?? '');
  if (isCriterion || segment.stems.some(({ role }) => role === 'remark')) return true;
  if (segment.bullet || segment.role === 'fragment') return false;
  const use = group.slice(-MAX_ATTACHED_LENGTH).findLast((each) => each.hasRole(...USE_ROLES));
  // After a guessed cut, or with "also", a remark may hold a use that the badges do not describe.
  const isAside = SENTENCE_END_PATTERN.test(previous.text) && !/\balso\b/.test(segment.clause);
  return !use || (isAside && !segment.startsLine && segment.end - use.end <= MAX_ATTACHED_LENGTH);
}

/** Sets `isUse`, and groups `segments` so that each group holds one indication with its remarks. */
export function groupPassages(segments: Segment[]): Segment[][] {
  const groups: Segment[][] = [];
  for (const segment of segments) {
    const group = groups.at(-1) ?? [];
    segment.isUse = isUse(segment);
    if (segment.previous && continuesGroup(group, segment.previous, segment)) group.push(segment);
    else groups.push([segment]);
  }
  return groups;
}
