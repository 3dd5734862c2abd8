import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import type { Label } from '../label/label';
import type { Passage, Span } from '../label/passage';
import type { RecordIndication } from '../label/stated-indication';

/** The distinct passages of `label` that state `indications`. */
export function listPassageTexts(label: Label, indications: RecordIndication[]): string[] {
  const texts = indications
    .flatMap(({ passages }) => passages)
    .flatMap(([position, passageIndex]) => {
      const indication = label.presentations[position]?.indication;
      const passage = indication?.passages[passageIndex];
      return indication && passage ? getPassageText(indication.text, passage) : [];
    });
  return uniq(texts);
}

/** The distinct passages that belong to no condition, such as limitations of use. */
export function listOtherPassageTexts(label: Label, indications: RecordIndication[]): string[] {
  const listedKeys = new Set(
    indications.flatMap(({ conditions, passages }) =>
      conditions.length > 0 ? passages.map(String) : [],
    ),
  );
  const texts = label.presentations.flatMap(({ indication: { text, passages } }, position) =>
    passages
      .filter((_, passageIndex) => !listedKeys.has(String([position, passageIndex])))
      .map((passage) => getPassageText(text, passage)),
  );
  return uniq(texts);
}

/** The lines from which a list item inherits its age or other limits. */
export function listInheritedLines(text: string, passage: Passage): Span[] {
  return passage.badges.flatMap((badge): Span[] => {
    if (badge.start >= passage.start && badge.start < passage.end) return [];
    const { start, end } = findLine(text, badge);
    return badge.start < passage.start
      ? [{ start, end: Math.min(end, passage.start) }]
      : [{ start: Math.max(start, passage.end), end }];
  });
}

function getPassageText(text: string, passage: Passage): string {
  return sortBy(uniqBy([passage, ...listInheritedLines(text, passage)], 'start'), 'start')
    .map(({ start, end }) => text.slice(start, end).trim())
    .join('\n');
}

function findLine(text: string, { start, end }: Span): Span {
  const breakIndex = text.indexOf('\n', end);
  return {
    start: text.lastIndexOf('\n', start) + 1,
    end: breakIndex === -1 ? text.length : breakIndex,
  };
}
