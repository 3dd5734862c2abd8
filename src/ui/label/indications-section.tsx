import type { ReactNode } from 'react';

import { formatDate } from '@/models/calendar-date';
import type { Label, Presentation } from '@/models/label/label';
import type { RegionalDetail } from '@/models/medicine-detail';
import { mergePresentations } from '@/models/presentation-groups';

import { AppText, Caption } from '../components/app-text';
import { Banner } from '../components/banner';
import { Card } from '../components/card';
import { Disclosure } from '../components/disclosure';
import { ExternalLink } from '../components/external-link';
import { Section } from '../components/section';
import { Column } from '../components/stacks';
import { describeProvenance } from './label-provenance';
import { joinDetails, joinLines } from '../formatting';
import { PassageList } from './passage-list';

const MAX_UNFOLDED_PRESENTATIONS = 2;

interface IndicationsSectionProps {
  regional: RegionalDetail;
  isAuthorised: boolean;
}

export function IndicationsSection({
  regional: { region, record, label },
  isAuthorised,
}: IndicationsSectionProps): ReactNode {
  return (
    <Section title={`${region} indications`}>
      {label && !isAuthorised && (
        <Banner
          message={`Not currently authorised in the ${region}. This text describes a proposed or former use.`}
        />
      )}
      {label ? (
        <LabelIndications label={label} />
      ) : (
        <Card gap="xxs">
          <Caption>{`This medicine’s ${region} label is not available here.`}</Caption>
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
        <PresentationCard
          key={index}
          label={label}
          presentation={presentation}
          isFolded={presentations.length > MAX_UNFOLDED_PRESENTATIONS}
        />
      ))}
      {label.origin === 'label' && label.mayHaveOtherPresentations && (
        <Caption>The label may have other presentations, with other indications or ages.</Caption>
      )}
    </>
  );
}

interface PresentationCardProps {
  label: Label;
  presentation: Presentation;
  isFolded: boolean;
}

function PresentationCard({ label, presentation, isFolded }: PresentationCardProps): ReactNode {
  const { form, indication, sourceUrl } = presentation;
  const caption = describeTextOrigin(label, presentation);
  const body = (
    <>
      <PassageList {...indication} />
      <ExternalLink
        label={label.origin === 'label' ? 'Open the label' : 'Open the source'}
        url={sourceUrl}
      />
    </>
  );
  if (isFolded && form !== null)
    return (
      <Disclosure title={form} caption={caption}>
        {body}
      </Disclosure>
    );
  return (
    <Card gap="sm">
      <Column gap="xxs">
        {form !== null && <AppText variant="control">{form}</AppText>}
        <Caption>{caption}</Caption>
      </Column>
      {body}
    </Card>
  );
}

export function describeTextOrigin({ origin, region }: Label, presentation: Presentation): string {
  if (origin === 'label') {
    return joinDetails(
      region === 'EU' ? 'Section 4.1' : 'Section 1',
      describeProvenance(presentation),
    );
  }
  return joinDetails(
    'Text of EMA’s table, not the label',
    `retrieved ${formatDate(presentation.retrievedDate)}`,
  );
}

function AgeMismatchBanner({
  condition,
  table,
  label,
}: NonNullable<Label['ageMismatch']>): ReactNode {
  return (
    <Banner
      title="EMA’s table and the label give different age limits"
      message={joinLines(
        condition,
        `Table of ${formatDate(table.date)}: “${table.wording}”`,
        `Label retrieved ${formatDate(label.date)}: “${label.wording}”`,
      )}
    />
  );
}
