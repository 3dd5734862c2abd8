import { memo, type ReactNode } from 'react';

import { useIncrementalItems } from '@/hooks/use-incremental-items';
import { useDosings } from '@/hooks/use-medicine';
import { formatDate } from '@/models/calendar-date';
import type { DosingBlock, Presentation } from '@/models/label/label';
import type { RegionalDetail } from '@/models/medicine-detail';
import { mergePresentations } from '@/models/presentation-groups';
import type { Region } from '@/models/region';

import { AppText } from '../components/app-text';
import { Card } from '../components/card';
import { Disclosure } from '../components/disclosure';
import { ExternalLink } from '../components/external-link';
import { QueryContent } from '../components/query-content';
import { Section } from '../components/section';
import { joinDetails } from '../formatting';
import { DosingTable } from './dosing-table';
import { MarkedText } from './marked-text';

const BLOCK_BATCH_SIZE = 2;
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
  const { dosingId, form, retrievedDate, sourceUrl } = presentation;
  return (
    <Disclosure
      title={joinDetails(`${region} dosing`, form)}
      caption={joinDetails(SECTION_NAMES[region], `retrieved ${formatDate(retrievedDate)}`)}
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

const DosingBlockView = memo(function DosingBlockView({
  block,
  labelUrl,
}: {
  block: DosingBlock;
  labelUrl: string;
}): ReactNode {
  if (block.kind === 'text') return <MarkedText text={block.text} />;
  const caption = block.caption !== null && (
    <AppText variant="smallQuotation">{block.caption}</AppText>
  );
  if (block.kind === 'table') {
    return (
      <>
        {caption}
        <DosingTable rows={block.rows} />
      </>
    );
  }
  return (
    <Card tone="neutral" gap="xxs">
      {caption}
      <ExternalLink label="Read this table in the label" url={labelUrl} />
    </Card>
  );
});
