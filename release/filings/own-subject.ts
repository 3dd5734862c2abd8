import uniq from 'lodash/uniq';

import type { FilingDocument } from './filing-document';
import { getOwner } from './ownership';
import type { DateStatement } from './statement';
import type { Subject } from './subject';
import { addSynonyms } from './synonyms';

export type OwnSubject = Pick<DateStatement, 'names' | 'quote' | 'isPartnered'>;

/** The names and quotation of a sentence's `subject`. Null unless it is the filer's or its partner's. */
export function readOwnSubject(
  document: FilingDocument,
  sentenceIndex: number,
  subject: Subject,
): OwnSubject | null {
  const first = document.sentences[Math.min(sentenceIndex, subject.sentenceIndex)];
  const last = document.sentences[Math.max(sentenceIndex, subject.sentenceIndex)];
  if (!first || !last) return null;

  const names = addSynonyms(subject.mention.names, document);
  const owner = getOwner(document, uniq([first, last]), names);
  if (owner === 'unknown') return null;

  const separator = Math.abs(sentenceIndex - subject.sentenceIndex) > 1 ? ' … ' : ' ';
  const quote = uniq([first.text.trim(), last.text.trim()]).join(separator);
  return { names, quote, isPartnered: owner === 'partner' };
}
