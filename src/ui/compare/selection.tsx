import type { ReactNode } from 'react';

import { toggleSelection, useCompareStore } from '@/hooks/compare-store';
import { getPrimaryRecord, type Medicine } from '@/models/medicine';
import type { Region } from '@/models/region';

import { Button, IconButton } from '../components/button';
import { Chip, ChipRow } from '../components/chip';
import { Column, Row } from '../components/stacks';
import type { TagProps } from '../components/tag';
import { MedicineRow } from '../medicine/medicine-row';
import { Icon } from '../icons';
import { openComparison, openMedicine } from '../navigation';

export function SelectableMedicineRow({
  medicine,
  titleRegion,
  ...rowProps
}: {
  medicine: Medicine;
  titleRegion?: Region;
  tags?: TagProps[];
}): ReactNode {
  const isSelected = useCompareStore(({ selection }) =>
    selection.some(({ id }) => id === medicine.id),
  );
  return (
    <Row gap="xxs">
      <Column fill>
        <MedicineRow
          {...rowProps}
          medicine={medicine}
          titleRegion={titleRegion}
          role="checkbox"
          aria-checked={isSelected}
          leading={
            <Icon
              name={isSelected ? 'checked' : 'unchecked'}
              color={isSelected ? 'brand' : 'secondary'}
            />
          }
          onPress={() => toggleSelection(medicine)}
        />
      </Column>
      <IconButton
        label={`Open ${getPrimaryRecord(medicine, titleRegion).name}`}
        icon="next"
        color="secondary"
        onPress={() => openMedicine(medicine.id, titleRegion)}
      />
    </Row>
  );
}

export function SelectionFooter({ selection }: { selection: Medicine[] }): ReactNode {
  return (
    <Column gap="sm">
      <ChipRow>
        {selection.map((medicine) => (
          <Chip
            key={medicine.id}
            isChecked
            icon="close"
            label={getPrimaryRecord(medicine).name}
            onPress={() => toggleSelection(medicine)}
          />
        ))}
      </ChipRow>
      <Button
        label={selection.length > 1 ? `Compare ${selection.length} medicines` : 'Compare EU and US'}
        onPress={() => openComparison(selection.map((medicine) => medicine.id))}
      />
    </Column>
  );
}
