import compact from 'lodash/compact';

import type { Announcement, CompilationRow } from '@/models/us/source-rows';
import { joinUses } from '@/models/us/use-names';

import { selectBadgedConditions } from '../../labels/indications/badges';
import { readStatements } from '../../labels/indications/read-passages';
import { listUses } from '../../labels/stated-indications';
import { findIndication } from './approval-wording';

const TITLE_VERB = /^.*?\bapproval (?:to|for)\b/i;

export function readCompiledUse({ indication = '' }: CompilationRow): string | undefined {
  return readUse(indication);
}

export function readListedUse({ summary }: Announcement): string | undefined {
  return readUse(summary);
}

/** The title serves where the sentence names no treated condition, as in "for the same use". */
export function readAnnouncedUse({ indication, summary }: Announcement): string | undefined {
  const statements = compact([indication, findIndication(summary.replace(TITLE_VERB, ''))]).map(
    (phrase) => `It is indicated ${phrase}`,
  );
  return readUse(statements.find(hasTreatedCondition) ?? statements[0] ?? '');
}

function readUse(text: string): string | undefined {
  return joinUses(listUses(text));
}

function hasTreatedCondition(text: string): boolean {
  return readStatements(text).some(
    ({ statement }) => statement && selectBadgedConditions(statement).length > 0,
  );
}
