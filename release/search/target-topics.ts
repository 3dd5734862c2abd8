import countBy from 'lodash/countBy';
import uniq from 'lodash/uniq';

import type { Target } from '@/models/molecular/molecular-profile';
import { getMolecularKey } from '@/models/molecular/molecular-search';
import { joinWordings } from '@/models/search/product-text';
import type { IndexedTopic } from '@/models/search/topic';

import type { FoundBiomarker } from '../labels/targets/find-biomarkers';
import { listOwnSearchNames } from '../labels/targets/search-names';
import { listTermAndFamilies } from '../labels/vocabulary/targets';

/** One topic for each target, family and biomarker gene that some record has. */
export function buildTargetTopics(
  records: { targets: Target[]; biomarkers: FoundBiomarker[] }[],
): IndexedTopic[] {
  const names = records.flatMap(({ targets, biomarkers }) =>
    uniq([
      ...targets.flatMap(({ name }) => listTermAndFamilies(name)).map(({ label }) => label),
      ...biomarkers.map(({ baseName }) => baseName),
    ]),
  );
  return Object.entries(countBy(names)).map(([name, recordCount]) => ({
    type: 'target',
    id: name,
    name,
    searchText: joinWordings(listOwnSearchNames(name).map(getMolecularKey)),
    recordCount,
  }));
}
