import { maskBrackets } from '../brackets';
import { CO_MEDICATION, CROSS_REFERENCE } from '../grammar';
import type { Span } from '../passage';
import { anyOf, compilePattern, HYPHEN, matchFrom } from '../patterns';
import { getMatchSpan, mergeSpans, shiftSpan } from '../spans';
import type { Segment } from '../structure/segments';
import { findAttributeEnd, findScopes } from './clause-ends';

const EARLIER_TREATMENT_CUE = anyOf(
  'after|(?<!the )following|prior|previous|despite|received|undergone|completed',
  'failed|failing|failure (?:of|to|on)|progress(?:ed|ing|ion) (?:on|during|with)',
  '(?:respon\\w+|refractory|resistan(?:t|ce)|intoleran(?:t|ce)) (?:\\w+ly )?(?:to|of|with)',
  '(?:treated|controlled|stabili[sz]ed|suppressed) (?:with|on|by)',
  '(?:eligible|candidates?) for',
);
const CIRCUMSTANCE_CUE = anyOf(
  'history of',
  'at (?:\\S+ ){0,3}?(?:high-)?risk (?:of|for)',
  'result in',
  'objective signs of|as (?:indicated|evidenced) by|lesions? on',
  CO_MEDICATION,
  'who (?:are|were) (?:on|receiving|taking)',
);
const BACKGROUND_PATTERN = compilePattern(
  `\\b${anyOf(EARLIER_TREATMENT_CUE, CIRCUMSTANCE_CUE)}\\b`,
  'gi',
);

const RISK_FACTOR_PATTERN = compilePattern(
  `\\b(?:risk factors?|co${HYPHEN}? ?morbid\\w*)\\b`,
  'gi',
);
const RISK_FACTOR_END_PATTERN = compilePattern(
  '\\b(?:indicated|as an adjunct|in combination with|to reduce|for the (?:treatment|prevention))\\b',
  'gi',
);
const DRUG_CLASS_OR_REFERENCE_PATTERN = compilePattern(
  anyOf(
    '(?:\\b(?:is|are)|^\\S+(?: \\S+)?,) an? (?:(?!\\bindicated\\b).){1,400}\\bindicated\\b',
    CROSS_REFERENCE,
  ),
  'gis',
);

function findRiskFactorEnd(clause: string, cue: Span): number {
  return matchFrom(RISK_FACTOR_END_PATTERN, clause, cue.end)?.index ?? clause.length;
}

function collectSpans(segments: Segment[], findSpans: (sentence: string) => Span[]): Span[] {
  return mergeSpans(
    segments.flatMap(({ text, start }) => findSpans(text).map((span) => shiftSpan(span, start))),
  );
}

/** Phrases about the patient's past or risks: "after first-line therapy", "at risk of fracture". */
export function findBackgroundSpans(segments: Segment[]): Span[] {
  return collectSpans(segments, (sentence) =>
    findScopes(maskBrackets(sentence), BACKGROUND_PATTERN, findAttributeEnd),
  );
}

/** Phrases that never name the use: risk factors, the drug's class and cross-references. */
export function findIrrelevantSpans(segments: Segment[]): Span[] {
  return collectSpans(segments, (sentence) => [
    ...findScopes(maskBrackets(sentence), RISK_FACTOR_PATTERN, findRiskFactorEnd),
    ...Array.from(sentence.matchAll(DRUG_CLASS_OR_REFERENCE_PATTERN), getMatchSpan),
  ]);
}
