import type { ReactNode } from 'react';

import { useBoxedWarning } from '@/hooks/use-boxed-warning';
import type { CalendarDate } from '@/models/calendar-date';
import type { RegionalDetail } from '@/models/medicine-detail';

import { Caption, Heading } from '../components/app-text';
import { QueryContent } from '../components/query-content';
import { Sheet } from '../components/sheet';
import { LabelChanges } from './label-changes';
import { MarkedText } from './marked-text';
import { PresentationCards } from './presentation-cards';

interface BoxedWarningSheetProps {
  regional: RegionalDetail;
  linkedDate: CalendarDate | undefined;
  onClose: () => void;
}

export function BoxedWarningSheet({
  regional: { region, label, changes },
  linkedDate,
  onClose,
}: BoxedWarningSheetProps): ReactNode {
  return (
    <Sheet title={`${region} boxed warning`} onClose={onClose}>
      <LabelChanges changes={changes} section="boxedWarning" linkedDate={linkedDate} />
      {label && (
        <PresentationCards
          label={label}
          section="boxedWarning"
          getKey={({ boxedWarningId }) => boxedWarningId}
          maxUnfoldedCount={Infinity}
        >
          {({ boxedWarningId }) =>
            boxedWarningId === null ? (
              <Caption color="text">No boxed warning is held here. Check the label.</Caption>
            ) : (
              <WarningText key={boxedWarningId} id={boxedWarningId} />
            )
          }
        </PresentationCards>
      )}
    </Sheet>
  );
}

/** A box prints its title and subheadings in capitals, and the title can take several lines. */
function WarningText({ id }: { id: number }): ReactNode {
  return (
    <QueryContent query={useBoxedWarning(id)}>
      {(text) =>
        text?.match(/.+/g)?.map((line, index) =>
          line === line.toUpperCase() ? (
            <Heading key={index} selectable variant="control" color="danger">
              {line}
            </Heading>
          ) : (
            <MarkedText key={index} text={line} />
          ),
        )
      }
    </QueryContent>
  );
}
