import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';

import { useRecordCount } from '@/hooks/use-records';
import { useCheckTimes } from '@/hooks/use-refresh';
import { useToday } from '@/hooks/use-today';
import { formatDate } from '@/models/calendar-date';
import { getSourceReport, type InstalledRelease } from '@/models/release';
import { REGISTER_MISMATCH_QUERY } from '@/storage/release/record-queries';

import { Caption } from '../components/app-text';
import { Card } from '../components/card';
import { Deferred } from '../components/deferred';
import { Fact } from '../components/fact';
import { Section } from '../components/section';
import { formatCount, formatTimestamp, joinDetails } from '../formatting';
import { SourceFact } from '../release/source-line';

export function ReleaseSections({ release }: { release: InstalledRelease }): ReactNode {
  const today = useToday();
  const checkTimes = useCheckTimes();
  const mismatchCount = useRecordCount(REGISTER_MISMATCH_QUERY);
  const openFdaCheckedAt = checkTimes['drugs-fda'];
  return (
    <>
      <Section title="Data release">
        <Card>
          <Fact name="Version" value={release.version} />
          <Fact name="Published" value={upperFirst(formatTimestamp(release.publishedAt))} />
          <Fact name="SHA-256" value={release.sha256} />
          <Fact
            name="Union Register check"
            value={describeRegisterCheck(release, checkTimes['union-register'], mismatchCount)}
          />
          <Fact
            name="openFDA check for new approvals"
            value={openFdaCheckedAt ? upperFirst(formatTimestamp(openFdaCheckedAt)) : 'Not run yet'}
          />
        </Card>
      </Section>
      <Deferred>
        <Section title="Sources">
          <Card>
            {release.sources.map((report) => (
              <SourceFact key={report.id} report={report} today={today} />
            ))}
            <Caption>
              Devices and recalls come live from openFDA, and trials from ClinicalTrials.gov. Each
              of those lists shows its own date.
            </Caption>
          </Card>
        </Section>
      </Deferred>
    </>
  );
}

function describeRegisterCheck(
  release: InstalledRelease,
  checkedAt: string | undefined,
  mismatchCount: number | undefined,
): string {
  const { dataDate } = getSourceReport(release, 'union-register');
  const mismatches =
    mismatchCount !== undefined && formatCount(mismatchCount, 'mismatch', 'mismatches');
  if (checkedAt) return joinDetails(upperFirst(formatTimestamp(checkedAt)), mismatches);
  return dataDate ? joinDetails(`List of ${formatDate(dataDate)}`, mismatches) : 'Not run yet';
}
