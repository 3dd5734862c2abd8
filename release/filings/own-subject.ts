import uniq from 'lodash/uniq';

import type { FilingDocument } from './filing-document';
import { getOwner } from './ownership';
import type { Span } from './span';
import type { DateStatement } from './statement';
import { findSubject } from './subject';
import { addSynonyms } from './synonyms';

export type OwnSubject = Pick<DateStatement, 'names' | 'quote' | 'isPartnered'>;

/** The medicine that `span` of a sentence is about, if it is the filer's or its partner's. */
export function findOwnSubject(
  document: FilingDocument,
  sentenceIndex: number,
  span: Span,
): OwnSubject | null {
  const subject = findSubject(document, sentenceIndex, span);
  if (!subject) return null;
  const first = document.sentences[Math.min(sentenceIndex, subject.sentenceIndex)];
  const last = document.sentences[Math.max(sentenceIndex, subject.sentenceIndex)];
  if (!first || !last) return null;

  const names = addSynonyms(subject.names, document);
  const passage = { startIndex: first.startIndex, endIndex: last.endIndex };
  const owner = getOwner(document, passage, names);
  if (owner === 'unknown') return null;

  const separator = Math.abs(sentenceIndex - subject.sentenceIndex) > 1 ? ' … ' : ' ';
  const quote = uniq([first.text.trim(), last.text.trim()]).join(separator);
  return { names, quote, isPartnered: owner === 'partner' };
}
