import { formatDate } from '@/models/calendar-date';
import type { LabelSection } from '@/models/label/changed-section';
import type { Label, Presentation } from '@/models/label/label';
import type { LabelSource } from '@/models/label/label-source';
import type { Region } from '@/models/region';

import { joinDetails } from '../formatting';

const SOURCE_NAMES: Record<LabelSource, string> = {
  ema: 'EMA label',
  unionRegister: 'Commission annex',
  dailyMed: 'DailyMed label',
  openFda: 'openFDA label',
};

const SECTION_NAMES: Record<LabelSection, Partial<Record<Region, string>>> = {
  indications: { EU: 'Section 4.1', US: 'Section 1' },
  dosing: { EU: 'Section 4.2', US: 'Section 2' },
  boxedWarning: {},
};

/** Such as "Section 1 · DailyMed label of 19 Mar 2026 · retrieved 8 Jan 2027". */
export function describeTextOrigin(
  { origin, region }: Label,
  presentation: Presentation,
  section: LabelSection = 'indications',
): string {
  if (origin === 'label')
    return joinDetails(SECTION_NAMES[section][region], describeProvenance(presentation));
  return joinDetails(
    'Text of EMA’s table, not the label',
    `retrieved ${formatDate(presentation.retrievedDate)}`,
  );
}

function describeProvenance({ provenance, retrievedDate }: Presentation): string {
  const { source, date, labeler, isRepackaged, isRetired } = provenance;
  const sourceName = source ? SOURCE_NAMES[source] : 'Label';
  return joinDetails(
    date ? `${sourceName} of ${formatDate(date)}` : `${sourceName}, date unknown`,
    `retrieved ${formatDate(retrievedDate)}`,
    isRepackaged ? `repackager’s copy${labeler ? ` (${labeler})` : ''}, may be out of date` : null,
    isRetired ? 'no longer on DailyMed' : null,
  );
}
