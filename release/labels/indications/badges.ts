import flatMap from 'lodash/flatMap';
import flatten from 'lodash/flatten';
import partition from 'lodash/partition';
import uniqBy from 'lodash/uniqBy';

import { findPartialChoices } from './choices';
import { findKeywords } from './keywords/keywords';
import type { Badge, BadgeCategory, Span } from '@/models/label/passage';
import { findBackgroundSpans, findIrrelevantSpans } from './scopes/context';
import { getCoveringSpan, mergeSpans, overlapsAny, selectSpansWithin } from '@/models/label/spans';
import type { OutlineNode } from './structure/outline';
import { statesUse } from './structure/roles';
import { PREVIOUSLY_TREATED_TERM } from '../vocabulary/lines';
import { EITHER_REGIMEN_TERM } from '../vocabulary/regimens';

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
  groups: OutlineNode[][],
  ruledOutSpans: Span[],
): KeywordsByNode {
  const badgedNodes = flatten(groups).filter((node) => statesUse(node) || node.role === 'heading');
  const useNodes = badgedNodes.filter(statesUse);
  const blockedSpans = mergeSpans([...ruledOutSpans, ...findIrrelevantSpans(useNodes)]);
  const backgroundSpans = findBackgroundSpans(useNodes);
  const [current, background] = partition(
    findKeywords(text.slice(0, getCoveringSpan(badgedNodes).end)).filter(
      (keyword) => !overlapsAny(keyword, blockedSpans),
    ),
    (keyword) => describesPatient(keyword) || !overlapsAny(keyword, backgroundSpans),
  );
  const partialChoices = new Set(
    flatMap(groups, (group) => {
      const statement = getCoveringSpan(group.filter(statesUse));
      return findPartialChoices(text, statement, selectSpansWithin(statement, current));
    }),
  );
  const foreground = current.filter((keyword) => !partialChoices.has(keyword));
  return new Map(
    badgedNodes.map((node) => [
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
  return flatMap(nodes, (node) => candidates.get(node)?.[kind] ?? []);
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

/** An item that names its regimen overrides the "alone or in combination" of its stem. */
function narrowRegimen(item: OutlineNode, keywords: Badge[]): Badge[] {
  const namesRegimen =
    item.stems.length > 0 &&
    keywords.some(({ category, start }) => category === 'regimen' && start >= item.start);
  if (!namesRegimen) return keywords;
  return keywords.filter(
    ({ label, start }) => label !== EITHER_REGIMEN_TERM.label || start >= item.start,
  );
}

/** `sources` are the segments that state one indication, with the stems that they complete. */
export function selectBadges(
  sources: OutlineNode[],
  headings: OutlineNode[],
  candidates: KeywordsByNode,
): Badge[] {
  const item = sources.at(-1);
  if (!item) return [];
  const own = narrowRegimen(item, collectKeywords(sources, candidates, 'foreground'));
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
    flatMap(CATEGORY_ORDER, (category) =>
      selectFirstNamed(category, [own, ...(fallbacks[category] ?? [])]),
    ),
    ({ label }) => label,
  );
}
