import { useRef, useState, type ReactNode } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { MedicineDetail } from '@/models/medicine-detail';
import type { PageLink } from '@/models/medicine-page';
import { getMedicineTarget } from '@/models/user/watch-item';

import { EVENT_SOURCES } from '../brief/event-sources';
import { Deferred } from '../components/deferred';
import { Column } from '../components/stacks';
import { BoxedWarningSheet } from '../label/boxed-warning-sheet';
import { ComparisonPreloader } from '../preloaders';
import { DataAgeBanner } from '../release/release-banners';
import { SourceLine } from '../release/source-line';
import { WatchNotes } from '../watchlist/watch-controls';
import { ActionDateCard, EstimatedDecision } from './due-dates';
import { MedicineSections } from './medicine-sections';
import { MedicineSummary } from './medicine-summary';
import { MedicineTags } from './medicine-tags';
import { NamesakeLinks } from './namesake-links';
import { PendingVariations } from './pending-variations';
import { RegionCards } from './region-cards';
import { RelatedLinks } from './related-links';

interface MedicinePageProps {
  detail: MedicineDetail;
  /** Where the page starts. */
  link: PageLink;
  onScrollTo: (offset: number) => void;
}

export function MedicinePage({ detail, link, onScrollTo }: MedicinePageProps): ReactNode {
  const { medicine, regions, events } = detail;
  const startsAtWarning = link.section === 'boxedWarning';
  const [view, setView] = useState(startsAtWarning ? { region: link.region } : link);
  const [warningLink, setWarningLink] = useState(startsAtWarning ? link : null);
  const sectionsOffset = useRef<number>(null);
  const usDetail = regions.find(({ region }) => region === 'US');

  function handleSectionsLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (sectionsOffset.current === null && link.changeDate && !startsAtWarning)
      onScrollTo(layout.y);
    sectionsOffset.current = layout.y;
  }

  function openChange(changeLink: PageLink): void {
    if (changeLink.section === 'boxedWarning') return setWarningLink(changeLink);
    setView(changeLink);
    onScrollTo(sectionsOffset.current ?? 0);
  }

  return (
    <>
      <MedicineSummary detail={detail} titleRegion={link.region} />
      <DataAgeBanner />
      <RegionCards detail={detail} />
      <MedicineTags detail={detail} onOpenWarning={() => setWarningLink({})} />
      {medicine.eu && <NamesakeLinks record={medicine.eu} />}
      {medicine.eu && <EstimatedDecision record={medicine.eu} />}
      <PendingVariations events={events} />
      {medicine.us?.openActionDates.map((actionDate, index) => (
        <ActionDateCard key={index} actionDate={actionDate} />
      ))}
      <WatchNotes target={getMedicineTarget(medicine)} />
      <Column gap="sm" onLayout={handleSectionsLayout}>
        <MedicineSections
          detail={detail}
          view={view}
          onChangeView={setView}
          onOpenChange={openChange}
        />
      </Column>
      <Deferred>
        <ComparisonPreloader ids={[medicine.id]} />
        <SourceLine
          {...EVENT_SOURCES}
          coverage="Each region’s status is as of its sources’ dates."
        />
        <RelatedLinks medicine={medicine} />
      </Deferred>
      {warningLink && usDetail && (
        <BoxedWarningSheet
          regional={usDetail}
          linkedDate={warningLink.changeDate}
          onClose={() => setWarningLink(null)}
        />
      )}
    </>
  );
}
