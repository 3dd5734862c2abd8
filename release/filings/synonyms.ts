import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';

import { foldText } from '@/models/text-folding';

import type { FilingDocument } from './filing-document';
import { isSameMedicine, type Mention } from './mentions';
import { NAME_TYPES, type MedicineName } from './statement';

/** Adds the code, ingredient or brand that `document` puts beside one of `names`, if it is unique. */
export function addSynonyms(names: Mention['names'], document: FilingDocument): Mention['names'] {
  const getKey = ({ text }: MedicineName): string => foldText(text);
  const keys = names.map(getKey);
  const synonyms = names
    .flatMap((name) => document.findSentences(name.text))
    .filter((sentence) => sentence.includes('('))
    .flatMap((sentence) => document.findMentions(sentence))
    .filter((mention) => mention.names.some((name) => keys.includes(getKey(name))))
    .flatMap((mention) => mention.names);

  // The brand beside a bare ingredient may be another company's product.
  const isBareIngredient = names.every(({ type }) => type === 'ingredient');
  const missingTypes = NAME_TYPES.filter(
    (type) => !names.some((name) => name.type === type) && !(type === 'brand' && isBareIngredient),
  );
  const synonymsByType = groupBy(synonyms, 'type');
  const candidates = missingTypes.map((type) => uniqBy(synonymsByType[type], getKey));
  return [...names, ...candidates.filter(({ length }) => length === 1).flat()];
}

/** Whether two mentions share a name, or `document` gives one as a name of the other. */
export function areSynonyms(document: FilingDocument, first: Mention, second: Mention): boolean {
  return (
    isSameMedicine({ names: addSynonyms(first.names, document) }, second) ||
    isSameMedicine(first, { names: addSynonyms(second.names, document) })
  );
}
