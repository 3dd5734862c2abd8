import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import type { DosingBlock } from '@/models/label/dosing';
import { OMITTED_TABLE_TEXT } from '@/models/label/label';
import type { ChangedPassage, LabelChange } from '@/models/label/label-change';

import type { LabelSections } from '../../sources/labels/label-rows';
import { listBlockLines } from '../documents/block-lines';
import { findChangedPassages, splitSentences } from './changed-passages';
import { getWordingKey } from './wording-key';

type Section = LabelChange['section'];

/** A short line that starts with a number or a capital, and ends no sentence or lead-in. */
const HEADING_LINE = /^(?:\d\.\d+ )?\p{Lu}[^|]{0,150}[^.,:;]$/u;

/** The passages of `section` whose words differ between the presentations of two versions. */
export function compareLabels(
  oldLabel: LabelSections[],
  newLabel: LabelSections[],
  section: Section,
): ChangedPassage[] {
  const predecessors = pairPresentations(oldLabel, newLabel);
  const pairedPassages = [...predecessors].flatMap(([current, previous]) =>
    comparePresentations(previous, current, section).map((passage) => ({
      ...passage,
      form: current.form,
    })),
  );
  // A presentation that comes or goes changes only the sentences that no other one has.
  const addedPassages = difference(newLabel, [...predecessors.keys()]).flatMap((presentation) =>
    findOwnPassages(presentation, [...oldLabel, ...predecessors.keys()], section, 'added'),
  );
  const removedPassages = difference(oldLabel, [...predecessors.values()]).flatMap((presentation) =>
    findOwnPassages(presentation, [...newLabel, ...predecessors.values()], section, 'removed'),
  );
  return mergeEqualPassages([...pairedPassages, ...addedPassages, ...removedPassages], newLabel);
}

/**
 * The `passages` in which `newLabel` differs from `baseline` too. Any other passage only returns
 * to the wording of `baseline`.
 */
export function filterPassagesByBaseline(
  passages: ChangedPassage[],
  baseline: LabelSections[],
  newLabel: LabelSections[],
  section: Section,
): ChangedPassage[] {
  const [baselineKey, labelKey] = [getLabelKey(baseline, section), getLabelKey(newLabel, section)];
  return passages.filter(
    (passage) =>
      listSentenceKeys(passage, 'added').some((key) => !baselineKey.includes(key)) ||
      listSentenceKeys(passage, 'removed').some(
        (key) => baselineKey.includes(key) && !labelKey.includes(key),
      ),
  );
}

/** The earlier version of each presentation: by dose form, or by order when only names changed. */
function pairPresentations(
  oldLabel: LabelSections[],
  newLabel: LabelSections[],
): Map<LabelSections, LabelSections> {
  const predecessors = new Map<LabelSections, LabelSections>();
  const candidates = new Set(oldLabel);
  const pairByKey = (getKey: (presentation: LabelSections) => string): void => {
    for (const current of difference(newLabel, [...predecessors.keys()])) {
      const previous = [...candidates].find((candidate) => getKey(candidate) === getKey(current));
      if (!previous) continue;
      predecessors.set(current, previous);
      candidates.delete(previous);
    }
  };
  pairByKey(({ form }) => getWordingKey(form ?? ''));
  if (oldLabel.length === newLabel.length) pairByKey(() => '');
  return predecessors;
}

function comparePresentations(
  previous: LabelSections,
  current: LabelSections,
  section: Section,
): ChangedPassage[] {
  if (section === 'dosing') return compareDosing(previous.dosing, current.dosing);
  const [oldText, newText] = [getSectionText(previous, section), getSectionText(current, section)];
  return findChangedPassages(oldText, newText, (line) => HEADING_LINE.test(line));
}

function compareDosing(oldBlocks: DosingBlock[], newBlocks: DosingBlock[]): ChangedPassage[] {
  // An empty section is one that could not be read.
  if (oldBlocks.length === 0 || newBlocks.length === 0) return [];
  // A table that is drawn in one version and linked in the other would read as added or removed.
  const areTablesComparable = countOmittedTables(oldBlocks) === countOmittedTables(newBlocks);
  const formatBlocks = (blocks: DosingBlock[]): string =>
    formatDosing(blocks.filter((block) => areTablesComparable || isOutsideTables(block)));
  const headings = new Set(
    [...oldBlocks, ...newBlocks].flatMap((block) =>
      block.kind === 'text' && block.role === 'heading' ? block.text : [],
    ),
  );
  return findChangedPassages(formatBlocks(oldBlocks), formatBlocks(newBlocks), (line) =>
    headings.has(line),
  );
}

function countOmittedTables(blocks: DosingBlock[]): number {
  return blocks.filter((block) => block.kind === 'omittedTable' && !block.isFigure).length;
}

function isOutsideTables(block: DosingBlock): boolean {
  return block.kind === 'text' && block.role !== 'footnote';
}

function findOwnPassages(
  presentation: LabelSections,
  otherLabel: LabelSections[],
  section: Section,
  kind: 'added' | 'removed',
): ChangedPassage[] {
  const otherKey = getLabelKey(otherLabel, section);
  const text = splitSentences(getSectionText(presentation, section))
    .filter((sentence) => !otherKey.includes(getWordingKey(sentence)))
    .join('')
    .trim();
  if (text === '' || otherKey === '') return [];
  return [{ form: presentation.form, heading: null, segments: [{ kind, text }] }];
}

function mergeEqualPassages(passages: ChangedPassage[], label: LabelSections[]): ChangedPassage[] {
  const joinForms = (items: { form: string | null }[]): string =>
    uniq(items.flatMap(({ form }) => form ?? []))
      .sort()
      .join('\n');
  const getKey = ({ heading, segments }: ChangedPassage): string =>
    JSON.stringify([heading, segments]);
  const groups = groupBy(passages, getKey);
  return uniqBy(passages, getKey).map((passage) => {
    const form = joinForms(groups[getKey(passage)] ?? []);
    return { ...passage, form: form === joinForms(label) ? null : form || null };
  });
}

function getSectionText(presentation: LabelSections, section: Section): string {
  if (section === 'dosing') return formatDosing(presentation.dosing);
  const text = section === 'indications' ? presentation.indicationText : presentation.boxedWarning;
  return text?.replaceAll(OMITTED_TABLE_TEXT, '') ?? '';
}

/** A table repeats its header on each page, wherever the pages happen to break. */
function formatDosing(blocks: DosingBlock[]): string {
  return blocks
    .flatMap((block) =>
      block.kind === 'table' ? uniq(listBlockLines(block)) : listBlockLines(block),
    )
    .join('\n');
}

function getLabelKey(label: LabelSections[], section: Section): string {
  return label.map((presentation) => getWordingKey(getSectionText(presentation, section))).join('');
}

/** The sentences of the new wording for `added`, and of the old wording for `removed`. */
function listSentenceKeys({ segments }: ChangedPassage, side: 'added' | 'removed'): string[] {
  const texts = segments.filter(({ kind }) => kind === side || kind === 'unchanged');
  return splitSentences(texts.map(({ text }) => text).join('')).map(getWordingKey);
}
