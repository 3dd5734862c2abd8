import type { ReactNode } from 'react';

import {
  ACTION_DATE_SOURCE_IDS,
  MAIN_SOURCE_IDS,
  SUPPORTING_SOURCE_IDS,
} from '@/models/data-source';
import type { Medicine } from '@/models/medicine';

import { SourceLine } from '../release/source-line';

/** Names both regions' sources, because a late one can also hide a region's first record. */
export function MedicineSources({ medicine }: { medicine: Medicine }): ReactNode {
  const actionDateSourceIds = medicine.us?.openActionDates.length ? ACTION_DATE_SOURCE_IDS : [];
  return (
    <SourceLine
      coverage="Each region’s status is that of its sources’ dates. A label has its own date."
      sourceIds={Object.values(MAIN_SOURCE_IDS)}
      supportingSourceIds={[...Object.values(SUPPORTING_SOURCE_IDS).flat(), ...actionDateSourceIds]}
    />
  );
}
