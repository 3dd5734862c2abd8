import { formatDate } from '@/models/calendar-date';
import type { Presentation } from '@/models/label/label';
import type { LabelSource } from '@/models/label/label-source';

import { joinDetails } from '../formatting';

const SOURCE_NAMES: Record<LabelSource, string> = {
  ema: 'EMA label',
  unionRegister: 'Commission annex',
  dailyMed: 'DailyMed label',
  openFda: 'openFDA label',
};

/** Such as "DailyMed label of 19 Mar 2026 · retrieved 8 Jan 2027". */
export function describeProvenance({ provenance, retrievedDate }: Presentation): string {
  const { source, date, labeler, isRepackaged, isRetired } = provenance;
  const sourceName = source ? SOURCE_NAMES[source] : 'Label';
  return joinDetails(
    date ? `${sourceName} of ${formatDate(date)}` : sourceName,
    `retrieved ${formatDate(retrievedDate)}`,
    isRepackaged ? `repackager’s copy${labeler ? ` (${labeler})` : ''}, may be out of date` : null,
    isRetired ? 'no longer on DailyMed' : null,
  );
}
