import compact from 'lodash/compact';
import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatDate, type CalendarDate } from '@/models/calendar-date';
import { DATA_SOURCES } from '@/models/data-source';
import type { Delisting } from '@/models/delisting';
import type { StoredEuRecord } from '@/models/eu/eu-record';
import type { MedicineEvent } from '@/models/events/event';
import { getRegionalRecord } from '@/models/medicine';
import type { MedicineDetail } from '@/models/medicine-detail';
import { regionSchema, type Region } from '@/models/region';
import type { StoredUsRecord } from '@/models/us/us-record';
import { isMarketingUnknown, US_DATASET_STATUSES } from '@/models/us/us-status';

import { AppText, Caption } from '../components/app-text';
import { Card } from '../components/card';
import { ExternalLink } from '../components/external-link';
import { Column, Row } from '../components/stacks';
import { useTextScaledSize } from '../theme';
import { sizes, spacing, tones } from '../tokens';
import { describeEventDate, getEventTitle } from '../tracking/event-facts';
import {
  describeRegionalStatus,
  formatApplicationNumbers,
  getEuDate,
  getRegionalTone,
} from '../tracking/record-facts';
import { EU_STATUS_LABELS, US_STATUS_LABELS } from '../tracking/status-labels';

const FDA_URL_PATTERN = /^https?:\/\/[\w.]+\.fda\.gov\//;
const MAX_SHOWN_APPLICATIONS = 6;
const INTERCHANGEABILITY_LABELS = {
  all: 'interchangeable',
  some: 'interchangeable in some presentations',
  none: 'not listed as interchangeable',
};

export function RegionCards({ detail }: { detail: MedicineDetail }): ReactNode {
  return (
    <Row wrap>
      {regionSchema.options.map((region) => (
        <RegionCard key={region} detail={detail} region={region} />
      ))}
    </Row>
  );
}

function RegionCard({ detail, region }: { detail: MedicineDetail; region: Region }): ReactNode {
  const { medicine, events } = detail;
  const flexBasis = useTextScaledSize(sizes.minRegionCardWidth);
  const record = getRegionalRecord(medicine, region);
  const lines =
    region === 'US'
      ? medicine.us && listUsLines(medicine.us)
      : medicine.eu && listEuLines(medicine.eu, events);
  const tone = getRegionalTone(medicine, region);
  const color = tones[tone].foreground;
  return (
    <Card
      role="group"
      aria-label={`${region} status`}
      tone={tone}
      gap="xxs"
      style={[styles.card, record && styles.linkedCard, { flexBasis }]}
    >
      <AppText variant="headline" color={color}>
        {describeRegionalStatus(medicine, region)}
      </AppText>
      <Column gap="xxs" style={styles.lines}>
        {(lines ?? ['No matching record']).map((line) => (
          <Caption key={line} selectable>
            {line}
          </Caption>
        ))}
      </Column>
      {record && (
        <ExternalLink
          label={getLinkLabel(record.sourceUrl, region)}
          url={record.sourceUrl}
          color={color}
        />
      )}
    </Card>
  );
}

/** A pending US record links to the company's announcement, not to FDA. */
function getLinkLabel(sourceUrl: string, region: Region): string {
  if (region === 'EU') return 'EMA page';
  return FDA_URL_PATTERN.test(sourceUrl) ? 'FDA page' : 'Source';
}

function listUsLines(record: StoredUsRecord): string[] {
  return compact([
    record.delisting && describeDelisting(record.delisting, US_STATUS_LABELS[record.status]),
    US_DATASET_STATUSES.includes(record.status) && describeDate('Approved', record.approvalDate),
    record.status === 'announced' &&
      !record.isNewUse &&
      describeDate('Announced', record.statusDate),
    record.isNewUse && describeDate('New use', record.statusDate),
    record.isNewApplication && describeDate('Latest application approved', record.statusDate),
    record.status === 'announced' && 'Not yet in FDA’s datasets',
    record.status === 'discontinued' && 'FDA lists no marketed product',
    isMarketingUnknown(record) && 'It may have been withdrawn since',
    describeBiosimilarity(record),
    formatApplicationNumbers(record.applicationNumbers, MAX_SHOWN_APPLICATIONS),
    record.status !== 'revoked' &&
      record.revokedApplicationNumbers &&
      `Licence revoked: ${formatApplicationNumbers(record.revokedApplicationNumbers)}`,
  ]);
}

function describeBiosimilarity({
  referenceProducts = [],
  interchangeability,
}: StoredUsRecord): string | null {
  if (!interchangeability) return null;
  const reference = referenceProducts.length > 0 ? ` to ${referenceProducts.join(' and ')}` : '';
  return `Biosimilar${reference}, ${INTERCHANGEABILITY_LABELS[interchangeability]}`;
}

function listEuLines(record: StoredEuRecord, events: MedicineEvent[]): string[] {
  const { value, caption } = getEuDate(record);
  const typeChanges = events.filter((event) => event.kind === 'typeChange');
  return compact([
    record.delisting && describeDelisting(record.delisting, EU_STATUS_LABELS[record.status]),
    record.status !== 'authorised' &&
      record.authorisationDate &&
      describeDate('Authorised', record.authorisationDate),
    describeDate(upperFirst(caption), value),
    ...typeChanges.map((event) => `${getEventTitle(event)}, ${describeEventDate(event)}`),
    record.productNumber,
  ]);
}

function describeDelisting({ sourceId, lastListedDate }: Delisting, statusLabel: string): string {
  const source = sourceId ? `The source (${DATA_SOURCES[sourceId].title})` : 'The source';
  return `${source} no longer lists it. Last readable entry: ${statusLabel}, as of ${formatDate(lastListedDate)}`;
}

function describeDate(caption: string, date: CalendarDate | null): string {
  return date ? `${caption} ${formatDate(date)}` : `${caption}, date unknown`;
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, padding: spacing.md },
  lines: { flexGrow: 1 },
  linkedCard: { paddingBottom: spacing.xs },
});
