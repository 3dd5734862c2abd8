import type { UseQueryResult } from '@tanstack/react-query';
import { useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { useInstalledRelease } from '@/hooks/use-release-query';
import { getPrimaryRecord, type Medicine } from '@/models/medicine';
import type { MedicineDetail } from '@/models/medicine-detail';
import type { PageLink } from '@/models/medicine-page';
import type { Region } from '@/models/region';
import { getMedicineTarget } from '@/models/user/watch-item';

import { IconButton } from '../components/button';
import { QueryContent } from '../components/query-content';
import { ScrollScreen } from '../components/screen';
import { openComparison } from '../navigation';
import { WatchActions } from '../watchlist/watch-controls';
import { MedicinePage } from './medicine-page';
import { MissingMedicine } from './missing-medicine';

interface MedicineContentProps {
  id: string;
  link: PageLink;
  query: UseQueryResult<MedicineDetail | null>;
}

export function MedicineContent({ id, link, query }: MedicineContentProps): ReactNode {
  const release = useInstalledRelease();
  const scrollRef = useRef<ScrollView>(null);
  if (release === null || query.data === null)
    return <MissingMedicine id={id} hasRelease={release !== null} />;
  const medicine = query.data?.medicine;
  return (
    <ScrollScreen
      scrollRef={scrollRef}
      title={medicine && getPrimaryRecord(medicine, link.region).name}
      actions={medicine && <MedicineActions medicine={medicine} titleRegion={link.region} />}
    >
      <QueryContent query={query}>
        {(detail) =>
          detail && (
            <MedicinePage
              key={JSON.stringify([detail.medicine.id, link])}
              detail={detail}
              link={link}
              onScrollTo={(y) => scrollRef.current?.scrollTo({ y, animated: false })}
            />
          )
        }
      </QueryContent>
    </ScrollScreen>
  );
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
