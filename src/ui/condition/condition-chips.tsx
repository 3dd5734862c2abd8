import type { ReactNode } from 'react';

import type { ConditionView } from '@/models/search/condition-listing';
import type { ConditionFilters } from '@/models/search/condition-use';

import { Chip, ChipRow } from '../components/chip';
import { RegionChips } from '../components/region-chips';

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
        <RegionChips
          value={filters.region}
          onChange={(region) => onChange({ ...filters, region })}
        />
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
