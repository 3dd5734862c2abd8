import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { findKeywords } from './keywords/keywords';
import type { Badge, BadgeCategory, Span } from './passage';
import { findBackgroundSpans, findIrrelevantSpans } from './scopes/context';
import { mergeSpans, overlapsAny, selectSpansWithin } from './spans';
import type { OutlineNode } from './structure/outline';
import { statesUse } from './structure/roles';
import { PREVIOUSLY_TREATED_TERM } from './vocabulary/lines';

/** The keywords of one text that survive its exclusions, in order. */
export interface BadgeCandidates {
  foreground: Badge[];
  /** Conditions from the patient's history, for a passage that names no other. */
  backgroundConditions: Badge[];
}

const CATEGORY_ORDER: BadgeCategory[] = [
  'condition',
  'biomarker',
  'population',
  'stage',
  'line',
  'regimen',
  'purpose',
];

export function findBadgeCandidates(
  text: string,
  nodes: OutlineNode[],
  ruledOutSpans: Span[],
): BadgeCandidates {
  const useNodes = nodes.filter(statesUse);
  const blockedSpans = mergeSpans([...ruledOutSpans, ...findIrrelevantSpans(useNodes)]);
  const backgroundSpans = findBackgroundSpans(useNodes);
  const isBackground = (keyword: Badge): boolean =>
    keyword.category !== 'population' &&
    keyword.category !== 'biomarker' &&
    keyword.label !== PREVIOUSLY_TREATED_TERM.label &&
    overlapsAny(keyword, backgroundSpans);

  const keywords = findKeywords(text).filter((keyword) => !overlapsAny(keyword, blockedSpans));
  const [background, foreground] = partition(keywords, isBackground);
  return {
    foreground,
    backgroundConditions: background.filter(({ category }) => category === 'condition'),
  };
}

/** `sources` are the segments that state one indication, with the stems that they complete. */
export function selectBadges(sources: OutlineNode[], candidates: BadgeCandidates): Badge[] {
  const collect = (nodes: OutlineNode[], keywords: Badge[]): Badge[] =>
    nodes.flatMap((node) => selectSpansWithin(node, keywords));
  const badges = collect(sources, candidates.foreground);
  const addIfMissing = (category: BadgeCategory, fallbacks: Badge[]): void => {
    if (badges.some((badge) => badge.category === category)) return;
    badges.push(...fallbacks.filter((badge) => badge.category === category));
  };

  // A heading may cover several indications, so it only supplies what the passage leaves unsaid.
  const headingBadges = collect(sources.at(-1)?.headings ?? [], candidates.foreground);
  addIfMissing('condition', headingBadges);
  addIfMissing('population', headingBadges);
  addIfMissing('condition', collect(sources, candidates.backgroundConditions));
  return sortBy(uniqBy(badges, 'label'), ({ category }) => CATEGORY_ORDER.indexOf(category));
}
