import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ComparisonColumn } from '@/models/compare/comparison';
import { getPrimaryRecord, getRegionalRecord } from '@/models/medicine';

import { AppText, Caption } from '../components/app-text';
import { TextButton } from '../components/button';
import { Card } from '../components/card';
import { ExternalLink } from '../components/external-link';
import { formatNumber } from '../formatting';
import { describeTextOrigin } from '../label/indications-section';
import { openMedicine } from '../navigation';
import { radii, spacing, tones, type ColorName } from '../tokens';
import { describeRegionalStatus, getRegionalTone } from '../tracking/record-facts';

const MAX_OFFERED_COUNTERPARTS = 8;

const SEARCH_SCOPES = {
  EU: 'Searched: central EU authorisations with the same ingredients. National authorisations are not covered.',
  US: 'Searched: Drugs@FDA, generics included, and the Purple Book for the same ingredients.',
};

export function ColumnHeader({ column }: { column: ComparisonColumn }): ReactNode {
  const { medicine, region, regional } = column;
  const { name } = regional?.record ?? getPrimaryRecord(medicine);
  const tone = getRegionalTone(medicine, region);
  const color = tones[tone].foreground;
  return (
    <Card
      role="group"
      aria-label={`${region} column: ${name}`}
      fill
      tone={tone}
      gap="xxs"
      style={styles.header}
    >
      <Caption variant="tag" color={color}>
        {describeRegionalStatus(medicine, region)}
      </Caption>
      {regional && <AppText variant="headline">{name}</AppText>}
      <ColumnSource column={column} color={color} />
    </Card>
  );
}

function ColumnSource({
  column: { region, regional, absence },
  color,
}: {
  column: ComparisonColumn;
  color: ColorName;
}): ReactNode {
  if (absence?.kind === 'notAuthorised') {
    return (
      <>
        <AppText variant="control">Not authorised in this region</AppText>
        <Caption>{SEARCH_SCOPES[region]}</Caption>
      </>
    );
  }
  if (absence?.kind === 'noMatch') {
    const { medicines, hasUsGenerics } = absence.counterparts;
    const hiddenCount = medicines.length - MAX_OFFERED_COUNTERPARTS;
    return (
      <>
        <AppText variant="control">No matching product was identified</AppText>
        {hasUsGenerics && <Caption>FDA has approved generics with the same ingredients.</Caption>}
        {medicines.length > 0 && (
          <Caption>These have the same or closely related ingredients:</Caption>
        )}
        {medicines.slice(0, MAX_OFFERED_COUNTERPARTS).map((medicine) => (
          <TextButton
            key={medicine.id}
            label={getRegionalRecord(medicine, region)?.name ?? ''}
            icon="next"
            color={color}
            onPress={() => openMedicine(medicine.id, region)}
          />
        ))}
        {hiddenCount > 0 && (
          <Caption>{`Search the ingredient for ${formatNumber(hiddenCount)} more.`}</Caption>
        )}
      </>
    );
  }
  const label = regional?.label;
  const presentation = label?.presentations[0];
  if (!label || !presentation) {
    return (
      <>
        <Caption>Its label is not available here.</Caption>
        {regional && <ExternalLink label="Source" url={regional.record.sourceUrl} color={color} />}
      </>
    );
  }
  return (
    <>
      <Caption>{describeTextOrigin(label, presentation)}</Caption>
      {label.origin === 'label' && label.mayHaveOtherPresentations && (
        <Caption>May have other presentations.</Caption>
      )}
      <ExternalLink label="Label" url={presentation.sourceUrl} color={color} />
    </>
  );
}

const styles = StyleSheet.create({ header: { padding: spacing.sm, borderRadius: radii.md } });
