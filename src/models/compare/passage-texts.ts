import uniq from 'lodash/uniq';

import type { Label } from '../label/label';
import type { Passage } from '../label/passage';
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

/** With the headings and stems from which a list item inherits its age or other limits. */
function getPassageText(text: string, passage: Passage): string {
  return [...(passage.leadIns ?? []), passage]
    .map(({ start, end }) => text.slice(start, end).trim())
    .join('\n');
}
