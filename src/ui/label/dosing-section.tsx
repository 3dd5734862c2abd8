import type { ReactNode } from 'react';

import { useIncrementalItems } from '@/hooks/use-incremental-items';
import { useDosings } from '@/hooks/use-medicine';
import type { Presentation } from '@/models/label/label';
import type { RegionalDetail } from '@/models/medicine-detail';
import { mergePresentations } from '@/models/presentation-groups';
import type { Region } from '@/models/region';

import { Disclosure } from '../components/disclosure';
import { ExternalLink } from '../components/external-link';
import { QueryContent } from '../components/query-content';
import { Section } from '../components/section';
import { joinDetails } from '../formatting';
import { DosingBlockView } from './dosing-block-view';
import { describeProvenance } from './label-provenance';

const BLOCK_BATCH_SIZE = 4;
const SECTION_NAMES = { EU: 'Section 4.2', US: 'Section 2' };

export function DosingSection({ regions }: { regions: RegionalDetail[] }): ReactNode {
  const disclosures = regions.flatMap(({ region, label }) => {
    const presentations = label?.origin === 'label' ? label.presentations : [];
    return mergePresentations(presentations, ({ dosingId }) => dosingId).map((presentation) => (
      <DosingDisclosure
        key={`${region}-${presentation.dosingId}`}
        region={region}
        presentation={presentation}
      />
    ));
  });
  return disclosures.length > 0 && <Section title="Dosing">{disclosures}</Section>;
}

function DosingDisclosure({
  region,
  presentation,
}: {
  region: Region;
  presentation: Presentation;
}): ReactNode {
  const { dosingId, form, sourceUrl } = presentation;
  return (
    <Disclosure
      title={joinDetails(`${region} dosing`, form)}
      caption={joinDetails(SECTION_NAMES[region], describeProvenance(presentation))}
    >
      {dosingId === null ? (
        <ExternalLink label="This section could not be read. Open the label" url={sourceUrl} />
      ) : (
        <Dosing dosingId={dosingId} labelUrl={sourceUrl} />
      )}
    </Disclosure>
  );
}

function Dosing({ dosingId, labelUrl }: { dosingId: number; labelUrl: string }): ReactNode {
  const query = useDosings([dosingId]);
  const blocks = useIncrementalItems(query.data?.get(dosingId) ?? [], BLOCK_BATCH_SIZE);
  return (
    <QueryContent query={query}>
      {() =>
        blocks.map((block, index) => (
          <DosingBlockView key={index} block={block} labelUrl={labelUrl} />
        ))
      }
    </QueryContent>
  );
}
