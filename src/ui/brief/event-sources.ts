import {
  ACTION_DATE_SOURCE_IDS,
  MAIN_SOURCE_IDS,
  SUPPORTING_SOURCE_IDS,
} from '@/models/data-source';

import type { SourceLineProps } from '../release/source-line';

/** The provenance of a screen that shows the events of both regions. */
export const EVENT_SOURCES: SourceLineProps = {
  sourceIds: Object.values(MAIN_SOURCE_IDS),
  supportingSourceIds: [
    ...Object.values(SUPPORTING_SOURCE_IDS).flat(),
    ...ACTION_DATE_SOURCE_IDS,
    'us-labels',
    'eu-labels',
  ],
};
