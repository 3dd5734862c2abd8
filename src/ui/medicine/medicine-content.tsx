import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import uniqBy from 'lodash/uniqBy';
import type { ReactNode } from 'react';

import { clearSelection, toggleSelection } from '@/hooks/compare-store';
import { useInstalledRelease } from '@/hooks/use-release-query';
import { isCounterpartIn } from '@/models/counterparts';
import { getPrimaryRecord, type Medicine } from '@/models/medicine';
import type { MedicineDetail } from '@/models/medicine-detail';
import type { Region } from '@/models/region';
import { getMedicineTarget } from '@/models/user/watch-item';

import { Caption } from '../components/app-text';
import { Button, IconButton } from '../components/button';
import { Deferred } from '../components/deferred';
import { QueryContent } from '../components/query-content';
import { LongTitle, ScrollScreen } from '../components/screen';
import { Section } from '../components/section';
import { TagList, type TagProps } from '../components/tag';
import { DosingSection } from '../label/dosing-section';
import { IndicationsSection } from '../label/indications-section';
import { openComparison } from '../navigation';
import { ComparisonPreloader } from '../preloaders';
import { DataAgeBanner } from '../release/release-banners';
import { listEuTags, listUsTags } from '../tracking/record-facts';
import { WatchActions, WatchNotes } from '../watchlist/watch-controls';
import { ActionDateCard, EstimatedDecision } from './due-dates';
import { HistoryTimeline } from './history-timeline';
import { describeMedicine } from './medicine-row';
import { MissingMedicine } from './missing-medicine';
import { BiomarkerSection, TargetSection } from './molecular-sections';
import { PendingVariations } from './pending-variations';
import { RegionCards } from './region-cards';

interface MedicineContentProps {
  id: string;
  titleRegion: Region | undefined;
  query: UseQueryResult<MedicineDetail | null>;
}

export function MedicineContent({ id, titleRegion, query }: MedicineContentProps): ReactNode {
  const release = useInstalledRelease();
  if (release === null || query.data === null)
    return <MissingMedicine id={id} hasRelease={release !== null} />;
  return (
    <ScrollScreen
      title={query.data ? getPrimaryRecord(query.data.medicine, titleRegion).name : undefined}
      actions={
        query.data && <MedicineActions medicine={query.data.medicine} titleRegion={titleRegion} />
      }
    >
      <QueryContent query={query}>
        {(detail) =>
          detail && (
            <MedicineSections key={detail.medicine.id} detail={detail} titleRegion={titleRegion} />
          )
        }
      </QueryContent>
    </ScrollScreen>
  );
}

function MedicineActions({
  medicine,
  titleRegion,
}: {
  medicine: Medicine;
  titleRegion?: Region;
}): ReactNode {
  return (
    <>
      <IconButton
        label="Compare EU and US"
        icon="compare"
        onPress={() => openComparison([medicine.id])}
      />
      <WatchActions target={getMedicineTarget(medicine, titleRegion)} />
    </>
  );
}

function MedicineSections({
  detail,
  titleRegion,
}: {
  detail: MedicineDetail;
  titleRegion?: Region;
}): ReactNode {
  const { medicine, regions } = detail;
  const [firstIndications, ...otherIndications] = regions.map((regional) => (
    <IndicationsSection
      key={regional.region}
      regional={regional}
      isAuthorised={isCounterpartIn(medicine, regional.region)}
    />
  ));
  return (
    <>
      <LongTitle title={getPrimaryRecord(medicine, titleRegion).name} />
      <Caption selectable>{describeMedicine(medicine, titleRegion)}</Caption>
      <DataAgeBanner />
      <TagList tags={listMedicineTags(detail)} />
      <RegionCards detail={detail} />
      {medicine.eu && <EstimatedDecision record={medicine.eu} />}
      <PendingVariations events={detail.events} />
      {medicine.us?.openActionDates.map((actionDate, index) => (
        <ActionDateCard key={index} actionDate={actionDate} />
      ))}
      <HistoryTimeline detail={detail} />
      <WatchNotes target={getMedicineTarget(medicine)} />
      {firstIndications}
      <Deferred>
        <ComparisonPreloader ids={[medicine.id]} />
        {otherIndications}
        <BiomarkerSection regions={regions} />
        <TargetSection regions={regions} />
        <DosingSection regions={regions} />
        <Section title="Compare">
          <Button
            tone="brand"
            label="EU label against US label"
            onPress={() => openComparison([medicine.id])}
          />
          <Button
            tone="brand"
            label="With other medicines"
            onPress={() => openMedicinePicker(medicine)}
          />
        </Section>
      </Deferred>
    </>
  );
}

function listMedicineTags({ medicine: { us, eu }, isCritical }: MedicineDetail): TagProps[] {
  return uniqBy(
    [
      ...(eu ? listEuTags(eu) : []),
      ...(us ? listUsTags(us) : []),
      ...(isCritical ? [{ label: 'Substance on the EU critical list' }] : []),
    ],
    'label',
  );
}

function openMedicinePicker(medicine: Medicine): void {
  clearSelection();
  toggleSelection(medicine);
  router.push('/compare');
}
