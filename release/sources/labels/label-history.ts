import difference from 'lodash/difference';
import memoize from 'lodash/memoize';

import { countDaysBetween } from '@/models/calendar-date';
import {
  labelChangeSchema,
  type ChangedPassage,
  type LabelChange,
} from '@/models/label/label-change';

import { compareLabels, filterPassagesByBaseline } from '../../labels/changes/compare-labels';
import type { LabelHistory, LabelSections, LabelVersion } from './label-rows';

/** Reads an archived document with today's reader. */
type ReadVersion = (version: LabelVersion) => Promise<LabelSections[]>;

const MAX_VERSIONS_PER_SOURCE = 2;
/** Within this time, the later of an annex and EMA's PDF may have the older wording. */
const MAX_SOURCE_LAG_DAYS = 90;

export function listDocumentHashes({ versions = [] }: LabelHistory): string[] {
  return versions.map(({ documentHash }) => documentHash);
}

/** `history` with `version` appended, and with what `label`, its reading, has changed. */
export async function appendVersion(
  { versions = [], changes = [] }: LabelHistory,
  version: LabelVersion,
  label: LabelSections[],
  readVersion: ReadVersion,
): Promise<LabelHistory> {
  const allVersions = [...versions, version];
  const expiredVersions = allVersions
    .filter(({ source }) => source === version.source)
    .slice(0, -MAX_VERSIONS_PER_SOURCE);
  return {
    versions: allVersions.filter((entry) => !expiredVersions.includes(entry)),
    changes: [...changes, ...(await findChanges(versions, version, label, readVersion))],
  };
}

async function findChanges(
  versions: LabelVersion[],
  version: LabelVersion,
  label: LabelSections[],
  readVersion: ReadVersion,
): Promise<LabelChange[]> {
  const previous = versions.at(-1);
  const baseline = findBaseline(versions, version);
  if (!previous || !baseline) return [];
  // A version that today's reader refuses gives no comparison, and must not block its successor.
  const readLabel = memoize((entry: LabelVersion) => readVersion(entry).catch(() => []));
  if ((await readLabel(previous)).length === 0 || (await readLabel(baseline)).length === 0)
    return [];

  const { date, retrievedDate, sourceUrl } = version;
  const changes: LabelChange[] = [];
  for (const section of labelChangeSchema.shape.section.options) {
    const differences = compareLabels(await readLabel(previous), label, section);
    const filterDifferences = async (entry: LabelVersion): Promise<ChangedPassage[]> =>
      filterPassagesByBaseline(differences, await readLabel(entry), label, section);
    const passages =
      baseline === previous
        ? difference(differences, await findCatchUpPassages(versions, filterDifferences))
        : await filterDifferences(baseline);
    if (passages.length === 0) continue;
    changes.push({
      section,
      date,
      previousDate: previous.date,
      retrievedDate,
      sourceUrl,
      passages,
    });
  }
  return changes;
}

/** The passages that the other source had between two lagging versions of the last source. */
async function findCatchUpPassages(
  versions: LabelVersion[],
  filterDifferences: (baseline: LabelVersion) => Promise<ChangedPassage[]>,
): Promise<ChangedPassage[]> {
  const [earlier, other, previous] = versions.slice(-3);
  if (!earlier || !other || !previous || other.source === previous.source) return [];
  return difference(await filterDifferences(earlier), await filterDifferences(other));
}

/**
 * The version from which a change must differ, besides the last one. Each EU source lags the
 * other, so a switch between them can look like a change. Undefined when that cannot be told.
 */
function findBaseline(versions: LabelVersion[], version: LabelVersion): LabelVersion | undefined {
  const sameSourceVersion = versions.findLast(({ source }) => source === version.source);
  const previous = versions.at(-1);
  if (sameSourceVersion || !previous) return sameSourceVersion;

  const isFirstFill = versions.every(({ retrievedDate }) => version.date <= retrievedDate);
  if (isFirstFill) return undefined;
  const mayLag = countDaysBetween(previous.date, version.date) <= MAX_SOURCE_LAG_DAYS;
  return mayLag ? versions.at(-2) : previous;
}
