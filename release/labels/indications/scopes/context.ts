import flatMap from 'lodash/flatMap';

import { CO_MEDICATION, CROSS_REFERENCE } from '@/models/glance/grammar';
import type { Span } from '@/models/label/passage';
import {
  buildAlternation,
  compilePattern,
  HYPHEN,
  matchBefore,
  matchFrom,
  WORD_START,
} from '@/models/glance/patterns';
import { findSpans, mergeSpans, shiftSpan } from '@/models/label/spans';
import type { OutlineNode } from '../structure/outline';
import { getMaskedText } from '../structure/segments';
import { findAttributeEnd, findScopes } from './clause-ends';

const EARLIER_TREATMENT_CUE = buildAlternation(
  'after|(?<!the )following|prior|previous|despite|received|undergone|completed',
  'failed|failing|failure (?:of|to|on)|progress(?:ed|ing|ion) (?:on|during|with|within)',
  '(?:respon\\w+|refractory|resistan(?:t|ce)|intoleran(?:t|ce)) (?:\\w+ly |\\(_+\\) )?(?:to|of|with)',
  '(?:treated|controlled|stabili[sz]ed|suppressed) (?:with|on|by)',
  '(?:eligible|candidates?) for|(?:for|in) whom|while on',
  '(?:receiving|caused by) (?:\\S+ ){0,2}(?:chemo)?therapy',
);
const CIRCUMSTANCE_CUE = buildAlternation(
  'history of',
  'at (?:\\S+ ){0,3}?(?:high-)?risk (?:of|for)',
  'result in|lead to|undergoing|particularly|up to the time of',
  'including (?:patients|those) with',
  'objective signs of|as (?:indicated|evidenced) by|lesions? on|last episode of',
  CO_MEDICATION,
  'who (?:are|were) (?:on|receiving|taking)',
);
const BACKGROUND_PATTERN = compilePattern(
  `${WORD_START}${buildAlternation(EARLIER_TREATMENT_CUE, CIRCUMSTANCE_CUE)}\\b`,
  'gi',
);
const EXAMPLES_PATTERN = compilePattern(
  '[([](?:e\\.g\\.|for example|such as|particularly)(?:[^()[\\]]|\\(\\w+\\)){1,300}[)\\]]',
  'g',
);

// These end with their noun, because the list of conditions may go on after them.
const SIDE_CONDITION_PATTERN = compilePattern(
  buildAlternation('\\barising from \\w+ \\w+', '\\bwithout (\\w+) or with \\w+ \\1'),
  'g',
);

const RISK_FACTOR_PATTERN = compilePattern(
  `\\b(?:risk factors?|co${HYPHEN}? ?morbid\\w*)\\b`,
  'gi',
);
const RISK_FACTOR_STEM_PATTERN = compilePattern(
  '\\b(?<!other )risk factors?(?: for(?: \\w+){1,3})?(?:,? (?:such as|including))? ?:?$',
);
const RISK_FACTOR_END_PATTERN = compilePattern(
  '\\b(?:indicated|as an adjunct|in combination with|to reduce|for the (?:treatment|prevention))\\b',
  'gi',
);
const IRRELEVANT_PHRASE_PATTERN = compilePattern(
  buildAlternation(
    '(?:\\b(?:is|are)|^\\S+(?: \\S+)?,) an? (?:(?!\\bindicated\\b).){1,400}\\bindicated\\b',
    '\\b(?:e\\.g\\.|such as),? the elderly',
    '\\b(?:corresponding|equivalent) to [^()]{1,40} (?:for|in) adults',
    CROSS_REFERENCE,
  ),
  'gis',
);

function findRiskFactorEnd(clause: string, cue: Span): number {
  return matchFrom(RISK_FACTOR_END_PATTERN, clause, cue.end)?.index ?? clause.length;
}

function collectSpans(nodes: OutlineNode[], findSpans: (node: OutlineNode) => Span[]): Span[] {
  return mergeSpans(
    flatMap(nodes, (node) => findSpans(node).map((span) => shiftSpan(span, node.start))),
  );
}

/** Phrases about the patient's past or risks: "after first-line therapy", "at risk of fracture". */
export function findBackgroundSpans(nodes: OutlineNode[]): Span[] {
  return collectSpans(nodes, (node) => [
    ...findScopes(getMaskedText(node), BACKGROUND_PATTERN, findAttributeEnd),
    ...findSpans(EXAMPLES_PATTERN, node.text),
    ...findSpans(SIDE_CONDITION_PATTERN, node.text),
  ]);
}

/** Phrases that never name the use: risk factors, the drug's class, comparisons and cross-references. */
export function findIrrelevantSpans(nodes: OutlineNode[]): Span[] {
  const listedRiskFactors = nodes.filter(({ stems }) =>
    stems.some(({ clause }) => matchBefore(RISK_FACTOR_STEM_PATTERN, clause, clause.length)),
  );
  const phrases = collectSpans(nodes, (node) => [
    ...findScopes(getMaskedText(node), RISK_FACTOR_PATTERN, findRiskFactorEnd),
    ...findSpans(IRRELEVANT_PHRASE_PATTERN, node.text),
  ]);
  return [...listedRiskFactors, ...phrases];
}
