import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import type { Presentation } from './label/label';

const STRENGTH = String.raw`\d[\d. ]* (?:mg|micrograms?|IU|units)(?:/m[lL])?`;
// A brand, one simple strength, and a dose form that holds no further number.
const SIMPLE_FORM_PATTERN = new RegExp(String.raw`^(\D+ )(${STRENGTH})( \D+)$`);

type Titled = Pick<Presentation, 'form'>;

/** One presentation for each distinct key, whose `form` lists the forms of all that share it. */
export function mergePresentations<Item extends Titled>(
  presentations: Item[],
  getKey: (presentation: Item) => unknown,
): Item[] {
  const entries = presentations.map((presentation) => ({
    presentation,
    key: getKey(presentation),
  }));
  const merged = uniqBy(entries, 'key').map(({ presentation, key }) => {
    const forms = entries
      .filter((other) => other.key === key)
      .flatMap((other) => other.presentation.form?.split('\n') ?? []);
    return { ...presentation, form: joinForms(uniq(forms)) || null };
  });
  return merged.map((presentation) => ({
    ...presentation,
    form: getDistinctForm(presentation, merged),
  }));
}

/** A label can give two texts one title, when they differ only in a volume that it leaves out. */
function getDistinctForm(presentation: Titled, presentations: Titled[]): string | null {
  const { form } = presentation;
  const namesakes = presentations.filter((other) => other.form === form);
  const title = form ?? (presentations.length > 1 ? 'Unnamed presentation' : null);
  if (namesakes.length === 1) return title;
  return `${title} (text ${namesakes.indexOf(presentation) + 1} of ${namesakes.length} with this title)`;
}

/** Forms that differ only in strength are written once: "Brand 5 mg, 10 mg tablets". */
function joinForms(forms: string[]): string {
  const formsByTemplate = groupBy(forms, (form) => form.replace(SIMPLE_FORM_PATTERN, '$1{}$3'));
  return Object.entries(formsByTemplate)
    .map(([template, similarForms]) => {
      const strengths = similarForms.map((form) => form.replace(SIMPLE_FORM_PATTERN, '$2'));
      return template.replace('{}', strengths.join(', '));
    })
    .join('; ');
}
