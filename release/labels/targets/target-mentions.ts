import { createTermMatcher, type TermMatch } from '../text/term-matcher';
import { spellGreekLettersAsWords } from '@/models/molecular/molecular-search';
import { collapseWhitespace } from '@/models/text-folding';

import { TARGET_TERMS } from '../vocabulary/targets';
import type { TargetTerm } from '../vocabulary/targets/target-term';

export type TargetMention = TermMatch<TargetTerm>;

const NOTATION_REWRITES: [RegExp, string][] = [
  [/[\p{Pd}\u00ad]/gu, ' '],
  // "PD1", "PD-1" and the "PD 1" that is left of a subscript become the same two words.
  [/(?<=[a-z])(?=\d)|(?<=\d)(?=[a-z])/gi, ' '],
  [/\s+/g, ' '],
  [/\binterleukin\b/gi, 'IL'],
  [/\[/g, '('],
  [/\]/g, ')'],
  // "kinase (JAK) 1" and "peptide (CGRP) receptor" continue the name inside the parenthesis.
  [
    /\s*\)((?:\s*(?:\d+|alpha|beta|gamma|delta|receptors?|reductase|transporters?|reuptake)\b)+)/gi,
    ' $1)',
  ],
  [/\bPPAR +alpha\)? \/ delta/g, 'PPAR alpha and PPAR delta'],
  // An "opioid antagonist" acts on the receptor.
  [
    /\b(opioid|dopamine|aldosterone|angiotensin II|beta 2|GLP 1)(?= (?:partial )?(?:ant)?agonist)/gi,
    '$1 receptor',
  ],
  [/\bcalcium(?= antagonist)/g, 'calcium channel'],
  // "Serotonin and noradrenaline reuptake" names two transporters.
  [/\b(serotonin|dopamine)(?= (?:\(5 HT\) )?and nor\w+ (?:\(NA +)?reuptake)/g, '$1 reuptake'],
  // "GIP and GLP-1 receptor" names two receptors.
  [/\b(GIP|mu|delta|kappa|D [23])(?=\s*(?:,|and\b|\()[^;]{0,40}\breceptor)/g, '$1 receptor'],
];

/** Longer phrases that hold a target's name but mean something else. */
const OTHER_MEANINGS: TargetTerm = {
  label: 'CD3 zeta',
  synonyms: [
    'TNF receptor',
    'tumour necrosis factor receptor',
    'TNF-β',
    'IL-12 receptor',
    'IL-12R',
    'IL-13 receptor',
    'IL-13R',
    'IL-23 receptor',
    'IL-17C',
    'IL-17E',
    'TSLP receptor',
    'IgE receptor',
    'activin receptor',
    'C5b',
    'renin-angiotensin',
    'plasminogen activator',
    'thrombin time',
  ],
};

/** Rewrites the many notations of a molecular name to one. Offsets are not preserved. */
export function normaliseNotation(text: string): string {
  return collapseWhitespace(
    NOTATION_REWRITES.reduce(
      (rewritten, [pattern, replacement]) => rewritten.replace(pattern, replacement),
      spellGreekLettersAsWords(text),
    ),
  );
}

const matchTerms = createTermMatcher(
  [...TARGET_TERMS, OTHER_MEANINGS].map((term) => ({
    ...term,
    synonyms: [term.label, ...(term.synonyms ?? [])].map(normaliseNotation),
    abbreviations: term.abbreviations?.map(normaliseNotation),
  })),
);

// In "calcitonin gene related peptide (CGRP receptor)" the first name only spells out the second.
const RECEPTOR_ABBREVIATION = /^ ?\([^(),]{1,12} receptors?\b/i;

/** Every target that `normalisedText` names, whatever it says of it. */
export function findTargetMentions(normalisedText: string): TargetMention[] {
  return matchTerms(normalisedText).filter(
    ({ term, end }) =>
      term.label !== OTHER_MEANINGS.label && !RECEPTOR_ABBREVIATION.test(normalisedText.slice(end)),
  );
}
