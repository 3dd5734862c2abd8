import type { ReactNode } from 'react';

import { regionSchema, type Region } from '@/models/region';

import { Chip, type ChoiceProps } from './chip';
import { Row } from './stacks';

/** Part of a `ChipRow`. A null `value` selects both regions. */
export function RegionChips({
  value,
  onChange,
}: Pick<ChoiceProps<Region | null>, 'value' | 'onChange'>): ReactNode {
  return (
    <Row role="radiogroup" aria-label="Region">
      {[null, ...regionSchema.options].map((region) => (
        <Chip
          key={region ?? 'Both'}
          role="radio"
          label={region ?? 'Both'}
          isChecked={region === value}
          onPress={() => onChange(region)}
        />
      ))}
    </Row>
  );
}
