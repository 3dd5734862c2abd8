import partition from 'lodash/partition';
import uniqBy from 'lodash/uniqBy';

import { findKeywords } from './keywords/keywords';
import type { Badge, BadgeCategory, Span } from './passage';
import { findBackgroundSpans, findIrrelevantSpans } from './scopes/context';
import { mergeSpans, overlapsAny, selectSpansWithin } from './spans';
import type { OutlineNode } from './structure/outline';
import { statesUse } from './structure/roles';
import { PREVIOUSLY_TREATED_TERM } from './vocabulary/lines';

interface SegmentKeywords {
  foreground: Badge[];
  /** From the patient's history. Only a passage that names no other condition uses these. */
  background: Badge[];
}

type KeywordsByNode = Map<OutlineNode, SegmentKeywords>;

const CATEGORY_ORDER: BadgeCategory[] = [
  'condition',
  'biomarker',
  'population',
  'stage',
  'line',
  'regimen',
  'purpose',
];

/** Age, biomarkers and the fact of an earlier treatment hold wherever the sentence names them. */
function describesPatient({ category, label }: Badge): boolean {
  return (
    category === 'population' || category === 'biomarker' || label === PREVIOUSLY_TREATED_TERM.label
  );
}

/** A heading that runs into a stem may name biomarkers that only some of its items require. */
function removeHeadingBiomarkers(node: OutlineNode, keywords: Badge[]): Badge[] {
  if (!node.isStem) return keywords;
  const verbStart = node.start + node.text.indexOf('indicated');
  return keywords.filter(({ category, start }) => category !== 'biomarker' || start > verbStart);
}

function selectDistinct(node: OutlineNode, keywords: Badge[]): Badge[] {
  return uniqBy(
    removeHeadingBiomarkers(node, selectSpansWithin(node, keywords)),
    ({ label }) => label,
  );
}

/** The keywords of each segment that survive the exclusions of `text`. */
export function findBadgeCandidates(
  text: string,
  nodes: OutlineNode[],
  ruledOutSpans: Span[],
): KeywordsByNode {
  const useNodes = nodes.filter(statesUse);
  const blockedSpans = mergeSpans([...ruledOutSpans, ...findIrrelevantSpans(useNodes)]);
  const backgroundSpans = findBackgroundSpans(useNodes);
  const [foreground, background] = partition(
    findKeywords(text).filter((keyword) => !overlapsAny(keyword, blockedSpans)),
    (keyword) => describesPatient(keyword) || !overlapsAny(keyword, backgroundSpans),
  );
  return new Map(
    nodes
      .filter(({ role }) => role !== 'remark')
      .map((node) => [
        node,
        {
          foreground: selectDistinct(node, foreground),
          background: selectDistinct(node, background),
        },
      ]),
  );
}

function collectKeywords(
  nodes: OutlineNode[],
  candidates: KeywordsByNode,
  kind: keyof SegmentKeywords,
): Badge[] {
  return nodes.flatMap((node) => candidates.get(node)?.[kind] ?? []);
}

/** The badges of `category` from the first of `alternatives` that has any. */
function selectFirstNamed(category: BadgeCategory, alternatives: Badge[][]): Badge[] {
  return (
    alternatives
      .map((badges) => badges.filter((badge) => badge.category === category))
      .find((badges) => badges.length > 0) ?? []
  );
}

export function listConditions(node: OutlineNode, candidates: KeywordsByNode): Badge[] {
  const keywords = candidates.get(node)?.foreground ?? [];
  return keywords.filter(({ category }) => category === 'condition');
}

/** `sources` are the segments that state one indication, with the stems that they complete. */
export function selectBadges(
  sources: OutlineNode[],
  headings: OutlineNode[],
  candidates: KeywordsByNode,
): Badge[] {
  const own = collectKeywords(sources, candidates, 'foreground');
  // A heading may cover several indications, so it only supplies what the passage leaves unsaid.
  const fromHeadings = collectKeywords(headings, candidates, 'foreground');
  const fromHistory = collectKeywords(
    sources.filter(({ role }) => role !== 'supplement'),
    candidates,
    'background',
  );
  const fallbacks: Partial<Record<BadgeCategory, Badge[][]>> = {
    condition: [fromHeadings, fromHistory],
    population: [fromHeadings],
  };
  return uniqBy(
    CATEGORY_ORDER.flatMap((category) =>
      selectFirstNamed(category, [own, ...(fallbacks[category] ?? [])]),
    ),
    ({ label }) => label,
  );
}
