import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CalendarDate } from '@/models/calendar-date';
import { isCounterpartIn } from '@/models/counterparts';
import type { Medicine } from '@/models/medicine';
import type { RegionalDetail } from '@/models/medicine-detail';

import { Caption } from '../components/app-text';
import { Banner } from '../components/banner';
import { ExternalLink } from '../components/external-link';
import { Column, Row } from '../components/stacks';
import { DosingSection } from '../label/dosing-section';
import { IndicationsSection } from '../label/indications-section';
import { LabelChanges } from '../label/label-changes';

interface LabelSectionViewProps {
  medicine: Medicine;
  regional: RegionalDetail;
  section: 'indications' | 'dosing';
  /** The date of the change that the user asked for. */
  linkedDate: CalendarDate | undefined;
}

/** One section of one region's label, below its changes. */
export function LabelSectionView({
  medicine,
  regional,
  section,
  linkedDate,
}: LabelSectionViewProps): ReactNode {
  const { region, record, label, changes } = regional;
  if (!label || (section === 'dosing' && label.origin === 'table'))
    return <MissingLabelLine name={`${region} label`} sourceUrl={record.sourceUrl} />;
  return (
    <Column role="group" aria-label={`${region} ${section}`} gap="sm">
      {!isCounterpartIn(medicine, region) && (
        <Banner
          message={`Not currently authorised in the ${region}. This text describes a proposed or former use.`}
        />
      )}
      <LabelChanges changes={changes} section={section} linkedDate={linkedDate} />
      {section === 'dosing' ? (
        <DosingSection label={label} />
      ) : (
        <IndicationsSection label={label} regional={regional} />
      )}
    </Column>
  );
}

export function MissingLabelLine({
  name,
  sourceUrl,
}: {
  name: string;
  sourceUrl: string;
}): ReactNode {
  return (
    <Row wrap style={styles.missingLine}>
      <Caption>{`No ${name} is held here.`}</Caption>
      <ExternalLink label="Open the source" url={sourceUrl} />
    </Row>
  );
}

const styles = StyleSheet.create({ missingLine: { alignItems: 'center', rowGap: 0 } });
