import { addDays, type CalendarDate } from '@/models/calendar-date';
import type { ActionDate } from '@/models/us/action-date';

import { getSampleUrl } from './identifiers';

const REPORTED_DAYS_AGO = 10;

type SampleActionDate = Pick<ActionDate, 'product' | 'otherNames' | 'company' | 'use'> &
  Partial<Pick<ActionDate, 'kind' | 'outcome'>> & { daysAhead: number };

const ACTION_DATES: SampleActionDate[] = [
  {
    product: 'Carvenzo',
    otherNames: ['delvacamten'],
    company: 'Corvale Pharma',
    use: 'Obstructive hypertrophic cardiomyopathy',
    daysAhead: 14,
  },
  {
    product: 'Tessarin',
    otherNames: ['orvasentan'],
    company: 'Alder Quay Therapeutics',
    use: 'IgA nephropathy',
    daysAhead: 52,
  },
  {
    product: 'Injexa',
    otherNames: ['dulverakimab'],
    company: 'Brackenmoor Biologics',
    use: 'Prurigo nodularis',
    kind: 'newUse',
    daysAhead: 33,
  },
  {
    product: 'Velmarya',
    otherNames: ['ruvasidenib'],
    company: 'Larkhollow Pharma',
    use: 'Acute myeloid leukaemia with an IDH1 mutation',
    daysAhead: 96,
  },
  {
    product: 'Orvexia',
    otherNames: ['tanvorexton'],
    company: 'Tarnwick Medicines',
    use: 'Narcolepsy',
    daysAhead: -6,
  },
  {
    product: 'Rhinvela',
    otherNames: ['lesvapixant'],
    company: 'Elsworth Lane Laboratories',
    use: 'Chronic cough',
    outcome: 'completeResponse',
    daysAhead: -40,
  },
];

export function createActionDates(today: CalendarDate): ActionDate[] {
  return ACTION_DATES.map(({ daysAhead, kind = 'firstApproval', outcome = null, ...row }) => ({
    ...row,
    kind,
    outcome,
    date: addDays(today, daysAhead),
    sourceUrl: getSampleUrl('company-news', row.product),
    asOfDate: addDays(today, -REPORTED_DAYS_AGO),
  }));
}
