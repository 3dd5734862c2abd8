import { useState, type ReactNode } from 'react';

import { useWeekEntries, type Brief } from '@/hooks/use-brief';
import { useToday } from '@/hooks/use-today';
import { getWeek, type Week } from '@/models/brief/week';

import { Caption } from '../components/app-text';
import { IconButton } from '../components/button';
import { Deferred } from '../components/deferred';
import { formatNumber } from '../formatting';
import { ReleaseListScreen } from '../release/release-list-screen';
import { UpcomingRow } from '../tracking/upcoming-row';
import { BriefControls } from './brief-controls';
import { listBriefRows, type BriefRow, type SectionName } from './brief-rows';
import { getWeekTitle, SECTION_TITLES } from './brief-wording';
import { CoverageBanner, NoEntriesNotice } from './coverage-notices';
import { EntryRow } from './entry-rows';
import { EVENT_SOURCES } from './event-sources';
import { LinkRow } from './link-row';

export function BriefContent({ brief }: { brief: Brief }): ReactNode {
  const today = useToday();
  const [expandedSections, setExpandedSections] = useState<SectionName[]>([]);
  const { items: entries, error, retry, week, dueDates, updateFilters } = brief;

  function renderRow(row: BriefRow): ReactNode {
    switch (row.type) {
      case 'entry':
        return <EntryRow entry={row.entry} />;
      case 'dueDate':
        return <UpcomingRow item={row.dueDate} today={today} />;
      case 'noEntries':
        return <NoEntriesNotice brief={brief} />;
      case 'showAll':
        return (
          <LinkRow
            label={`Show all ${formatNumber(row.rowCount)}`}
            accessibilityHint={`Expands ${SECTION_TITLES[row.section]}`}
            icon="expand"
            onPress={() => setExpandedSections([...expandedSections, row.section])}
          />
        );
    }
  }

  return (
    <ReleaseListScreen
      title={getWeekTitle(week.offset)}
      isHeaderPreset={week.offset === 0}
      actions={
        week.offset > 1 && (
          <IconButton
            label="Go to this week"
            icon="upcoming"
            onPress={() => updateFilters({ weekOffset: 0 })}
          />
        )
      }
      coverage="Decisions on brands in the US and on centrally assessed medicines in the EU, each in the week of its own day. FDA does not list refusals. Label changes, announcements and the EU’s new uses are known only since this data has been collected, so earlier weeks can lack them."
      {...EVENT_SOURCES}
      list={{ items: entries && listBriefRows(entries, dueDates, expandedSections), error, retry }}
      getKey={({ key }) => key}
      getSectionTitle={({ sectionTitle }) => sectionTitle}
      renderSectionDetail={({ section }) =>
        section === 'newlyConfirmed' && (
          <Caption>First seen in this week. The decision itself may be older.</Caption>
        )
      }
      renderItem={renderRow}
      emptyState={null}
    >
      <BriefControls brief={brief} />
      {entries && entries.length > 0 && <CoverageBanner brief={brief} />}
      <Deferred>
        <WeekPreloader week={getWeek(today, week.offset + 1)} />
      </Deferred>
    </ReleaseListScreen>
  );
}

function WeekPreloader({ week }: { week: Week }): null {
  useWeekEntries(week);
  return null;
}
