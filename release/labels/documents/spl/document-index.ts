import type { XmlElement } from '@rgrove/parse-xml';
import once from 'lodash/once';

import { listDescendants } from './xml-elements';

/** What reading one section needs to know of the whole document. */
export interface DocumentIndex {
  findFootnote(id: string | undefined): XmlElement | undefined;
  countWord(word: string): number;
}

/** Each index is built on first use, since most documents need neither. */
export function createDocumentIndex(root: XmlElement): DocumentIndex {
  const getFootnotes = once(
    () => new Map(listDescendants(root, 'footnote').map((note) => [note.attributes.ID, note])),
  );
  const getWordCounts = once(() => {
    const counts = new Map<string, number>();
    for (const [word] of root.text.toLowerCase().matchAll(/[a-z]+/g)) {
      counts.set(word, (counts.get(word) ?? 0) + 1);
    }
    return counts;
  });
  return {
    findFootnote: (id) => getFootnotes().get(id),
    countWord: (word) => getWordCounts().get(word.toLowerCase()) ?? 0,
  };
}
