import { toRunningText } from '../../vocabulary/running-text';
import { isKind, type Keyword } from '../keywords/keyword';

/** Qualifiers of one family can be alternatives: "newly diagnosed or relapsed". */
const FAMILY_BY_KIND: Partial<Record<Keyword['kind'], string>> = {
  stage: 'course',
  severity: 'course',
  line: 'course',
  biomarker: 'biomarker',
  regimen: 'regimen',
};

/** "Unresectable" and "Metastatic" give "Unresectable or metastatic". */
export function joinLabels(first: string, separator: string, second: string): string {
  return `${first}${separator.replace(/^\w/, ' $&')} ${toRunningText(second)}`;
}

/** Takes from the end of `words` the qualifiers that are listed with `last`, and joins them to it. */
function takeList(words: Keyword[], last: Keyword, conjunction: string): Keyword {
  const alternatives = [last];
  let { label } = last;
  let separator = conjunction;
  for (let member = words.pop(); member; member = words.pop()) {
    label = joinLabels(member.label, separator, label);
    alternatives.unshift(...(member.alternatives ?? [member]));
    separator = words.at(-1)?.label === ',' ? ',' : '';
    if (!isKind(words.at(separator ? -2 : -1), member.kind)) {
      return { ...last, start: member.start, label, alternatives };
    }
    if (separator) words.pop();
  }
  return last;
}

/** Makes one word of each list of qualifiers, in the text's own order and conjunction. */
export function joinAlternatives(text: string, words: Keyword[]): Keyword[] {
  const joined: Keyword[] = [];
  for (const word of words) {
    const family = FAMILY_BY_KIND[word.kind];
    const index = family ? joined.findLastIndex(({ kind }) => kind !== 'conjunction') : -1;
    const previous = joined[index];
    // "HR+/HER2-" and "HR+ and HER2-" require both, but no disease has two stages at once.
    const isExclusive = family !== 'biomarker';
    const hasSlash = previous && isExclusive && text.slice(previous.end, word.start) === '/';
    const conjunction = hasSlash ? 'or' : joined.at(-1)?.label;
    const isListed = conjunction === 'or' || (conjunction === 'and' && isExclusive);
    if (isListed && previous && FAMILY_BY_KIND[previous.kind] === family) {
      joined.length = index + 1;
      joined.push(takeList(joined, word, conjunction));
    } else joined.push(word);
  }
  return joined;
}
