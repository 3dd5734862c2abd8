import type { ReactNode } from 'react';

import { useIncrementalItems } from '@/hooks/use-incremental-items';
import type { RegionalDetail } from '@/models/medicine-detail';
import type { Diagnostic } from '@/models/molecular/molecular-profile';
import type { Region } from '@/models/region';

import { AppText, Caption } from '../components/app-text';
import { Card } from '../components/card';
import { Disclosure } from '../components/disclosure';
import { NavigationRow } from '../components/navigation-row';
import { RowCard } from '../components/row-card';
import { Section } from '../components/section';
import { Column } from '../components/stacks';
import { formatCount, joinDetails } from '../formatting';
import { SourceLine } from '../release/source-line';
import { openTargetSearch } from '../search/links';
import type { TextVariant } from '../tokens';

const ITEM_BATCH_SIZE = 10;

interface SourcedText {
  text: string;
  source: string;
}

export function BiomarkerSection({ regions }: { regions: RegionalDetail[] }): ReactNode {
  const biomarkers = regions.flatMap(({ region, profile }) =>
    profile.biomarkers.map(({ name, wording, sourceSection }) => ({
      text: name,
      source: joinDetails(
        wording !== name && `“${wording}”`,
        describeSection(region, sourceSection),
      ),
    })),
  );
  const testingStatements = regions.flatMap(({ region, profile }) =>
    profile.testingStatements.map(({ text, sourceSection }) => ({
      text,
      source: describeSection(region, sourceSection),
    })),
  );
  const diagnostics = regions.flatMap(({ profile }) => profile.diagnostics);
  return (
    <Section title="Biomarkers and companion diagnostics">
      {biomarkers.length === 0 ? (
        <Caption>No biomarker was found in the label text available here.</Caption>
      ) : (
        <Card>
          <SourcedTexts items={biomarkers} variant="control" />
        </Card>
      )}
      {testingStatements.length > 0 && (
        <Disclosure
          title="What the EU label says about testing"
          caption="EU labels name no companion diagnostic"
        >
          <SourcedTexts items={testingStatements} variant="quotation" />
        </Disclosure>
      )}
      {diagnostics.length > 0 && (
        <Disclosure title={formatCount(diagnostics.length, 'FDA companion diagnostic')}>
          <SourceLine sourceIds={['companion-diagnostics']} />
          <SourcedTexts items={diagnostics.map(describeDiagnostic)} variant="control" />
        </Disclosure>
      )}
    </Section>
  );
}

export function TargetSection({ regions }: { regions: RegionalDetail[] }): ReactNode {
  const sourcesByName = new Map<string, string>();
  for (const { region, profile } of regions) {
    for (const { name, sourceSection } of profile.targets) {
      sourcesByName.set(
        name,
        joinDetails(sourcesByName.get(name), describeSection(region, sourceSection)),
      );
    }
  }
  return (
    <Section title="Targets">
      {sourcesByName.size === 0 ? (
        <Caption>No target was found in the label text available here.</Caption>
      ) : (
        <RowCard>
          {Array.from(sourcesByName, ([name, source]) => (
            <NavigationRow
              key={name}
              label={name}
              caption={source}
              onPress={() => openTargetSearch(name)}
            />
          ))}
        </RowCard>
      )}
    </Section>
  );
}

function describeSection(region: Region, sourceSection: string): string {
  return `${region} ${sourceSection.toLowerCase()}`;
}

function describeDiagnostic({
  name,
  manufacturer,
  biomarker,
  details,
  indication,
  submission,
}: Diagnostic): SourcedText {
  return {
    text: joinDetails(name, manufacturer),
    source: [`${biomarker}: ${details}`, indication, submission].join('\n'),
  };
}

function SourcedTexts({
  items,
  variant,
}: {
  items: SourcedText[];
  variant: TextVariant;
}): ReactNode {
  return useIncrementalItems(items, ITEM_BATCH_SIZE).map(({ text, source }, index) => (
    <Column key={index} gap="xxs">
      <AppText selectable variant={variant}>
        {text}
      </AppText>
      <Caption>{source}</Caption>
    </Column>
  ));
}
