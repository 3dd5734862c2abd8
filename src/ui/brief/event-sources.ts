import { MAIN_SOURCE_IDS, SUPPORTING_SOURCE_IDS } from '@/models/data-source';

import type { SourceLineProps } from '../release/source-line';

/** The provenance of a screen that shows the events of both regions. */
export const EVENT_SOURCES: SourceLineProps = {
  sourceIds: Object.values(MAIN_SOURCE_IDS),
  supportingSourceIds: [...Object.values(SUPPORTING_SOURCE_IDS).flat(), 'us-labels', 'eu-labels'],
};
