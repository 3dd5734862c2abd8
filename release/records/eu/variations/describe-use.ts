import compact from 'lodash/compact';
import difference from 'lodash/difference';
import differenceBy from 'lodash/differenceBy';
import intersection from 'lodash/intersection';
import lowerFirst from 'lodash/lowerFirst';
import uniq from 'lodash/uniq';

import type { WordingParagraph } from '@/models/label/label-change';
import type { BadgeCategory } from '@/models/label/passage';

import { getWordingKey } from '../../../labels/changes/wording-key';
import { readStatements } from '../../../labels/indications/read-passages';
import { listUses } from '../../../labels/stated-indications';
import { hasMarks, joinWithout } from '../../../sources/eu/opinion-wording';

/** Those that most often tell a new use from an old one come first, since a row cuts a long line. */
const QUALIFIER_CATEGORIES: BadgeCategory[] = [
  'age',
  'biomarker',
  'line',
  'population',
  'regimen',
  'stage',
];
const DEFAULT_AGE_LABEL = 'Adults';
const REVISION_REMARK = 'revised wording';

interface PassageUse {
  /** Holds the badges, since a passage also changes with the stem that it inherits. */
  key: string;
  uses: string[];
  contexts: string[];
  qualifiers: string[];
}

/**
 * What `wording` adds, in the words of badges: the conditions that it newly names, or else those of
 * the passages that it changes, with their new qualifiers. Null when no condition is understood.
 */
export function describeNewUse(wording: WordingParagraph[]): string | null {
  const oldPassages = readPassageUses(wording, 'added');
  const newPassages = readPassageUses(wording, 'removed');
  const oldUses = uniq(oldPassages.flatMap(({ uses }) => uses));
  const oldQualifiers = differenceBy(oldPassages, newPassages, 'key').flatMap(
    ({ qualifiers }) => qualifiers,
  );

  const descriptions = differenceBy(newPassages, oldPassages, 'key').map((passage) => {
    const addedUses = difference(passage.uses, oldUses);
    return addedUses.length > 0
      ? {
          ...passage,
          uses: addedUses,
          qualifiers: difference(passage.qualifiers, [DEFAULT_AGE_LABEL]),
          isRevision: false,
        }
      : { ...passage, qualifiers: difference(passage.qualifiers, oldQualifiers), isRevision: true };
  });
  const additions = descriptions.filter(
    ({ isRevision, qualifiers }) => !isRevision || qualifiers.length > 0,
  );
  if (additions.length > 0) return uniq(additions.map(formatUse)).join('; ');

  const subjects =
    descriptions.length > 0 ? descriptions.map(formatUse) : listRevisedUses(wording, oldUses);
  return subjects.length > 0 ? `${uniq(subjects).join('; ')}: ${REVISION_REMARK}` : null;
}

function readPassageUses(
  wording: WordingParagraph[],
  omittedKind: 'added' | 'removed',
): PassageUse[] {
  const text = compact(wording.map((paragraph) => joinWithout(paragraph, omittedKind))).join('\n');
  return (text ? readStatements(text) : []).flatMap((reading) => {
    const { start, end, badges } = reading.passage;
    const listLabels = (categories: BadgeCategory[]): string[] =>
      categories
        .flatMap((category) => badges.filter((badge) => badge.category === category))
        .map(({ label }) => label);
    const uses = listUses(text, [reading]);
    if (uses.length === 0) return [];
    return {
      key: [getWordingKey(text.slice(start, end)), ...badges.map(({ label }) => label)].join(),
      uses,
      contexts: difference(listLabels(['context']), uses),
      qualifiers: listLabels(QUALIFIER_CATEGORIES),
    };
  });
}

/** For a wording without marks, or one whose new form is not understood: the old uses that it keeps. */
function listRevisedUses(wording: WordingParagraph[], oldUses: string[]): string[] {
  if (!wording.some(hasMarks)) return oldUses.length === 1 ? oldUses : [];
  const unchangedWording = wording
    .filter(hasMarks)
    .map((paragraph) => paragraph.filter(({ kind }) => kind === 'unchanged'));
  return intersection(
    oldUses,
    readPassageUses(unchangedWording, 'added').flatMap(({ uses }) => uses),
  );
}

function formatUse({ uses, contexts, qualifiers }: PassageUse): string {
  const subject = `${uses.join(', ')} ${contexts.map(lowerFirst).join(', ')}`.trim();
  return qualifiers.length > 0 ? `${subject}: ${qualifiers.join(', ')}` : subject;
}
