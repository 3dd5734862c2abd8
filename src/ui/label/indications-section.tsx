import type { ReactNode } from 'react';

import { formatDate } from '@/models/calendar-date';
import type { Label, Presentation } from '@/models/label/label';
import type { RegionalDetail } from '@/models/medicine-detail';

import { Caption } from '../components/app-text';
import { Banner } from '../components/banner';
import { Card } from '../components/card';
import { ExternalLink } from '../components/external-link';
import { Section } from '../components/section';
import { Column } from '../components/stacks';
import { joinDetails } from '../formatting';
import { IndicationCard } from './indication-card';
import { mergePresentations } from './presentation-groups';

export function IndicationsSection({
  regional: { region, record, label },
}: {
  regional: RegionalDetail;
}): ReactNode {
  return (
    <Section title={`${region} indications`}>
      {label ? (
        <LabelIndications label={label} />
      ) : (
        <Card gap="xxs">
          <Caption>{`This release holds no ${region} label text for this medicine.`}</Caption>
          <ExternalLink label="Open the source" url={record.sourceUrl} />
        </Card>
      )}
    </Section>
  );
}

function LabelIndications({ label }: { label: Label }): ReactNode {
  const presentations = mergePresentations(
    label.presentations,
    (presentation) => presentation.indication.text,
  );
  return (
    <>
      {label.ageMismatch && <AgeMismatchBanner {...label.ageMismatch} />}
      {presentations.map((presentation, index) => (
        <IndicationCard
          key={index}
          indication={presentation.indication}
          header={
            <Column gap="xxs">
              {presentation.form !== null && (
                <Caption variant="strongCaption" color="text">
                  {presentation.form}
                </Caption>
              )}
              <Caption>{describeTextOrigin(label, presentation)}</Caption>
            </Column>
          }
          footer={
            <ExternalLink
              label={label.origin === 'label' ? 'Open the label' : 'Open the source'}
              url={presentation.sourceUrl}
            />
          }
        />
      ))}
      {label.origin === 'label' && label.mayHaveOtherPresentations && (
        <Caption>The label may have other presentations, with other indications or ages.</Caption>
      )}
    </>
  );
}

export function describeTextOrigin({ origin, region }: Label, presentation: Presentation): string {
  const section = region === 'EU' ? 'Section 4.1' : 'Section 1';
  return joinDetails(
    origin === 'table' ? 'Text of EMA’s table, not the label' : section,
    `retrieved ${formatDate(presentation.retrievedDate)}`,
  );
}

function AgeMismatchBanner({ table, label }: NonNullable<Label['ageMismatch']>): ReactNode {
  return (
    <Banner
      title="EMA’s table and the label give different age limits"
      message={`Table of ${formatDate(table.date)}: “${table.wording}”\nLabel retrieved ${formatDate(label.date)}: “${label.wording}”`}
    />
  );
}
