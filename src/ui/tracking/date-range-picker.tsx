import type { ReactNode } from 'react';

import { DAY_COUNTS, type Filters } from '@/models/list-filters';

import type { ChoiceProps } from '../components/chip';
import { Picker } from '../components/picker';

const OPTIONS = [
  { label: 'All dates', value: null },
  ...DAY_COUNTS.map((dayCount) => ({ label: `Last ${dayCount} days`, value: dayCount })),
];

export function DateRangePicker(
  props: Pick<ChoiceProps<Filters['us']['dayCount']>, 'value' | 'onChange'>,
): ReactNode {
  return <Picker label="Date" options={OPTIONS} {...props} />;
}
