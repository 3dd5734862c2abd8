import uniqBy from 'lodash/uniqBy';

import { foldText } from '@/models/text-folding';

import type { Sentence } from './filing-text';
import { findMentions, type Mention } from './mentions';
import { NAME_TYPES, type MedicineName } from './statement';

/** A filing defines its names early, and may repeat them a thousand times. */
const MAX_SEARCHED_SENTENCE_COUNT = 40;

/** Adds the code, ingredient or brand that `sentences` put beside one of `names`, if they agree. */
export function addSynonyms(names: Mention['names'], sentences: Sentence[]): Mention['names'] {
  const getKey = ({ text }: MedicineName): string => foldText(text);
  const keys = names.map(getKey);
  const synonyms = sentences
    .filter(({ text }) => text.includes('(') && names.some((name) => text.includes(name.text)))
    .slice(0, MAX_SEARCHED_SENTENCE_COUNT)
    .flatMap(({ text }) => findMentions(text))
    .filter((mention) => mention.names.some((name) => keys.includes(getKey(name))))
    .flatMap((mention) => mention.names);

  // The brand beside a bare ingredient may be another company's product.
  const isBareIngredient = names.every(({ type }) => type === 'ingredient');
  const missingTypes = NAME_TYPES.filter(
    (type) => !names.some((name) => name.type === type) && !(type === 'brand' && isBareIngredient),
  );
  return [
    ...names,
    ...missingTypes.flatMap((type) => {
      const candidates = uniqBy(
        synonyms.filter((name) => name.type === type),
        getKey,
      );
      return candidates.length === 1 ? candidates : [];
    }),
  ];
}
