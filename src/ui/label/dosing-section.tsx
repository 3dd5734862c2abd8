import type { ReactNode } from 'react';

import { useIncrementalItems } from '@/hooks/use-incremental-items';
import { useDosings } from '@/hooks/use-medicine';
import type { Label } from '@/models/label/label';

import { Caption } from '../components/app-text';
import { QueryContent } from '../components/query-content';
import { DosingBlockView } from './dosing-block-view';
import { PresentationCards } from './presentation-cards';

const BLOCK_BATCH_SIZE = 4;

export function DosingSection({ label }: { label: Label }): ReactNode {
  return (
    <>
      <PresentationCards
        label={label}
        section="dosing"
        getKey={({ dosingId }) => dosingId}
        maxUnfoldedCount={1}
      >
        {({ dosingId, sourceUrl }) =>
          dosingId === null ? (
            <Caption color="text">This section could not be read. Open the label for it.</Caption>
          ) : (
            <Dosing key={dosingId} dosingId={dosingId} labelUrl={sourceUrl} />
          )
        }
      </PresentationCards>
      {label.mayHaveOtherPresentations && (
        <Caption>The label may have other presentations, with other doses.</Caption>
      )}
    </>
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
