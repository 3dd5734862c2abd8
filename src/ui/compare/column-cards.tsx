import compact from 'lodash/compact';
import min from 'lodash/min';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useToday } from '@/hooks/use-today';
import { formatDate, type CalendarDate } from '@/models/calendar-date';
import type { RegionalAbsence } from '@/models/compare/absence';
import type { ComparisonColumn } from '@/models/compare/comparison';
import { DATA_SOURCES, type SourceReport } from '@/models/data-source';
import type { Region } from '@/models/region';

import { AppText, Caption } from '../components/app-text';
import { Card } from '../components/card';
import { ExternalLink } from '../components/external-link';
import { Row } from '../components/stacks';
import { formatCount } from '../formatting';
import { describeSourceStatus } from '../release/source-status';
import { useTextScaledSize } from '../theme';
import { radii, sizes, spacing, tones } from '../tokens';
import { describeRegionalStatus, getRegionalTone } from '../tracking/record-facts';
import { describeColumn, getColumnBrand } from './column-texts';
import { CounterpartList } from './counterpart-links';

const SEARCH_SCOPES: Record<Region, string> = {
  EU: 'Searched: central EU authorisations with the same ingredients. National authorisations are not covered.',
  US: 'Searched: Drugs@FDA, generics included, and the Purple Book for the same ingredients.',
};

const STATEMENTS: Record<Exclude<RegionalAbsence['kind'], 'noneFound'>, string> = {
  notAuthorised: 'Not authorised in this region',
  noCentralAuthorisation: 'No central EU authorisation',
  noMatch: 'No matching product was identified',
};

const NONE_FOUND_STATEMENTS: Record<Region, string> = {
  EU: 'No central authorisation found',
  US: 'No authorisation found',
};

/** Heads a comparison in which a column has no label, and says why. */
export function ColumnCards({ columns }: { columns: ComparisonColumn[] }): ReactNode {
  return (
    <Row wrap>
      {columns.map((column) => (
        <ColumnCard key={`${column.medicine.id} ${column.region}`} column={column} />
      ))}
    </Row>
  );
}

function ColumnCard({ column }: { column: ComparisonColumn }): ReactNode {
  const { medicine, region, regional, absence } = column;
  const flexBasis = useTextScaledSize(absence ? sizes.minRegionCardWidth : sizes.minColumnWidth);
  const tone = getRegionalTone(medicine, region);
  const color = tones[tone].foreground;
  return (
    <Card
      role="group"
      aria-label={describeColumn(column)}
      tone={tone}
      gap="xxs"
      style={[styles.card, { flexBasis, flexGrow: flexBasis }]}
    >
      <Caption variant="tag" color={color}>
        {describeRegionalStatus(medicine, region)}
      </Caption>
      {regional && <AppText variant="headline">{getColumnBrand(column)}</AppText>}
      {absence?.kind === 'labelMissing' && <Caption>Its label is not available here.</Caption>}
      {absence && absence.kind !== 'labelMissing' && (
        <AbsenceStatement absence={absence} region={region} />
      )}
      {regional && <ExternalLink label="Source" url={regional.record.sourceUrl} color={color} />}
    </Card>
  );
}

function AbsenceStatement({
  absence,
  region,
}: {
  absence: RegionalAbsence;
  region: Region;
}): ReactNode {
  const today = useToday();
  const { kind, counterparts, doubtfulSources } = absence;
  return (
    <>
      <AppText variant="control">{describeAbsence(absence, region)}</AppText>
      {kind === 'noneFound' &&
        doubtfulSources.map((report) => (
          <Caption key={report.id}>{describeDoubt(report, today)}</Caption>
        ))}
      {kind !== 'noMatch' && doubtfulSources.every(({ dataDate }) => dataDate !== null) && (
        <Caption>{SEARCH_SCOPES[region]}</Caption>
      )}
      <CounterpartList counterparts={counterparts} region={region} foldedCount={3} />
    </>
  );
}

function describeAbsence({ kind, doubtfulSources }: RegionalAbsence, region: Region): string {
  if (kind !== 'noneFound') return STATEMENTS[kind];
  const statement = NONE_FOUND_STATEMENTS[region];
  const oldestDate = min(compact(doubtfulSources.map(({ dataDate }) => dataDate)));
  return oldestDate ? `${statement} as of ${formatDate(oldestDate)}` : statement;
}

function describeDoubt(report: SourceReport, today: CalendarDate): string {
  const rejection =
    report.rejectedCount > 0
      ? `; ${formatCount(report.rejectedCount, 'row')} could not be read`
      : '';
  return `${DATA_SOURCES[report.id].title}: ${describeSourceStatus(report, today)}${rejection}.`;
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, padding: spacing.md, borderRadius: radii.md },
});
