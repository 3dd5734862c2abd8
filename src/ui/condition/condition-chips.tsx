import type { ReactNode } from 'react';

import { regionSchema } from '@/models/region';
import type { ConditionView } from '@/models/search/condition-listing';
import type { ConditionFilters } from '@/models/search/condition-use';

import { Chip, ChipRow } from '../components/chip';
import { Row } from '../components/stacks';

interface ConditionChipsProps {
  filters: ConditionFilters;
  biomarkerChoices: ConditionView['biomarkerChoices'];
  onChange: (filters: ConditionFilters) => void;
}

export function ConditionChips({
  filters,
  biomarkerChoices,
  onChange,
}: ConditionChipsProps): ReactNode {
  return (
    <>
      <ChipRow>
        <Row gap="sm" role="radiogroup" aria-label="Region">
          {[null, ...regionSchema.options].map((region) => (
            <Chip
              key={region}
              role="radio"
              label={region ?? 'Both'}
              isChecked={filters.region === region}
              onPress={() => onChange({ ...filters, region })}
            />
          ))}
        </Row>
        <Chip
          label="Includes children"
          isChecked={filters.includesChildren}
          onPress={() => onChange({ ...filters, includesChildren: !filters.includesChildren })}
        />
      </ChipRow>
      {biomarkerChoices.length > 0 && (
        <ChipRow role="group" aria-label="Biomarker">
          {biomarkerChoices.map(({ biomarker, medicineCount }) => {
            const isChecked = filters.biomarker === biomarker;
            return (
              <Chip
                key={biomarker}
                label={`${biomarker} · ${medicineCount}`}
                isChecked={isChecked}
                onPress={() => onChange({ ...filters, biomarker: isChecked ? null : biomarker })}
              />
            );
          })}
        </ChipRow>
      )}
    </>
  );
}
