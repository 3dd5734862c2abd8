import type { UseQueryResult } from '@tanstack/react-query';
import { useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { useInstalledRelease } from '@/hooks/use-release-query';
import type { MedicineDetail } from '@/models/medicine-detail';
import type { PageLink } from '@/models/medicine-page';

import { QueryContent } from '../components/query-content';
import { ScrollScreen } from '../components/screen';
import { createMedicineHeader } from './medicine-header';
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
  return (
    <ScrollScreen
      scrollRef={scrollRef}
      {...createMedicineHeader(query.data?.medicine, link.region)}
      isHeaderPreset={!query.isFetchedAfterMount}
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
