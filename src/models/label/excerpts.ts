import difference from 'lodash/difference';
import takeWhile from 'lodash/takeWhile';

import { mergePresentations } from '../presentation-groups';
import type { IndexEntry } from './condition-index';
import type { Label } from './label';
import type { Passage, Span } from './passage';
import type { RecordIndication } from './stated-indication';

/** What the text of one presentation says about one condition. */
export interface Excerpt {
  form: string | null;
  /** The whole indication text, which all spans index. */
  text: string;
  /** Each with the remarks that directly follow it, such as its limitations of use. */
  passages: Passage[];
  relatedPassages: Passage[];
  /** Remarks from elsewhere in the text that may concern the condition too. */
  otherRemarks: Passage[];
}

/** One excerpt for each distinct wording of `entry` among the label's presentations. */
export function listExcerpts(
  label: Label,
  labelIndications: RecordIndication[],
  entry: IndexEntry,
): Excerpt[] {
  const excerpts = label.presentations.flatMap(({ form, indication }, position): Excerpt[] => {
    const selectPassages = (indications: RecordIndication[]): Passage[] => {
      const keys = new Set(indications.flatMap(({ passages }) => passages.map(String)));
      return indication.passages.filter((_, index) => keys.has(String([position, index])));
    };
    const statements = selectPassages(labelIndications);
    const addFollowingRemarks = (statement: Passage): Passage[] => [
      statement,
      ...takeWhile(
        indication.passages.filter(({ start }) => start > statement.start),
        (passage) => !statements.includes(passage),
      ),
    ];

    const passages = selectPassages(entry.indications).flatMap(addFollowingRemarks);
    const relatedPassages = selectPassages(entry.relatedIndications).flatMap(addFollowingRemarks);
    const shownPassages = [...passages, ...relatedPassages];
    if (shownPassages.length === 0) return [];
    const otherRemarks = difference(indication.passages, statements, shownPassages).filter(
      (remark) => mayConcernPassages(remark, shownPassages, statements),
    );
    return [{ form, text: indication.text, passages, relatedPassages, otherRemarks }];
  });
  return mergePresentations(excerpts, getWording);
}

/** The lead-ins of `passage` that none of `earlierPassages` has shown. */
export function listNewLeadIns({ leadIns = [] }: Passage, earlierPassages: Passage[]): Span[] {
  return leadIns.filter((leadIn) => !earlierPassages.some((each) => hasLeadIn(each, leadIn)));
}

/** Only a remark under other statements' heading is ruled out, and never one that ends the text. */
function mayConcernPassages(remark: Passage, passages: Passage[], statements: Passage[]): boolean {
  const relatedStatements = statements.filter((statement) =>
    remark.leadIns?.some((leadIn) => hasLeadIn(statement, leadIn)),
  );
  return (
    relatedStatements.length === 0 ||
    relatedStatements.some((statement) => passages.includes(statement)) ||
    statements.every(({ start }) => start < remark.start)
  );
}

function hasLeadIn(passage: Passage, leadIn: Span): boolean {
  return listSpans(passage).some(({ start, end }) => start <= leadIn.start && leadIn.end <= end);
}

function listSpans(passage: Passage): Span[] {
  return [...(passage.leadIns ?? []), passage];
}

function getWording({ text, passages, relatedPassages, otherRemarks }: Excerpt): string {
  return [...passages, ...relatedPassages, ...otherRemarks]
    .flatMap(listSpans)
    .map(({ start, end }) => text.slice(start, end))
    .join('\n');
}
