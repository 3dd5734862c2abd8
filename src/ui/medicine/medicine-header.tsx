import type { ReactNode } from 'react';

import { getPrimaryRecord, type Medicine } from '@/models/medicine';
import type { Region } from '@/models/region';
import { getMedicineTarget } from '@/models/user/watch-item';

import { IconButton } from '../components/button';
import type { HeaderProps } from '../components/header-options';
import { openComparison } from '../navigation';
import { WatchActions } from '../watchlist/watch-controls';

export function createMedicineHeader(medicine?: Medicine, titleRegion?: Region): HeaderProps {
  if (!medicine) return {};
  return {
    title: getPrimaryRecord(medicine, titleRegion).name,
    actions: <MedicineActions medicine={medicine} titleRegion={titleRegion} />,
  };
}

function MedicineActions({
  medicine,
  titleRegion,
}: {
  medicine: Medicine;
  titleRegion?: Region;
}): ReactNode {
  return (
    <>
      <IconButton
        label="Compare EU and US"
        icon="compare"
        onPress={() => openComparison([medicine.id])}
      />
      <WatchActions target={getMedicineTarget(medicine, titleRegion)} />
    </>
  );
}
