import uniqBy from 'lodash/uniqBy';

import { foldText } from '@/models/text-folding';

import type { FilingDocument } from './filing-document';
import { isSameMedicine, type Medicine, type Mention } from './mentions';
import { NAME_TYPES } from './statement';

/** Adds the code, ingredient or brand that `document` puts beside one of `names`, if it is unique. */
export function addSynonyms(names: Mention['names'], document: FilingDocument): Mention['names'] {
  const synonyms = names
    .flatMap((name) => document.findSentences(name.text))
    .filter((sentence) => sentence.includes('('))
    .flatMap((sentence) => document.findMentions(sentence))
    .filter((mention) => isSameMedicine(mention, { names }))
    .flatMap((mention) => mention.names);

  // The brand beside a bare ingredient may be another company's product.
  const isBareIngredient = names.every(({ type }) => type === 'ingredient');
  const missingTypes = NAME_TYPES.filter(
    (type) => !names.some((name) => name.type === type) && !(type === 'brand' && isBareIngredient),
  );
  const distinct = uniqBy(synonyms, ({ text, type }) => type + foldText(text));
  const candidates = missingTypes.map((type) => distinct.filter((name) => name.type === type));
  return [...names, ...candidates.filter(({ length }) => length === 1).flat()];
}

/** Whether two mentions share a name, or `document` gives one as a name of the other. */
export function areSynonyms(document: FilingDocument, first: Mention, second: Mention): boolean {
  const addNames = ({ names }: Mention): Medicine => ({ names: addSynonyms(names, document) });
  return isSameMedicine(addNames(first), second) || isSameMedicine(first, addNames(second));
}
