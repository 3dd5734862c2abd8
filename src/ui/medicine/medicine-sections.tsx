import type { ReactNode } from 'react';

import type { MedicineEvent } from '@/models/events/event';
import { getChangedSection } from '@/models/label/changed-section';
import { getPrimaryRecord } from '@/models/medicine';
import type { MedicineDetail } from '@/models/medicine-detail';
import {
  chooseRegionalDetail,
  listPageSections,
  type PageLink,
  type PageSection,
} from '@/models/medicine-page';

import { Chip, Segments } from '../components/chip';
import { Deferred } from '../components/deferred';
import { Row } from '../components/stacks';
import { DosingPreloader } from '../preloaders';
import { HistoryTimeline } from './history-timeline';
import { LabelSectionView, MissingLabelLine } from './label-section';
import { BiomarkerSection, TargetSection } from './molecular-sections';

const SECTION_LABELS: Record<PageSection, string> = {
  indications: 'Indications',
  dosing: 'Dosing',
  biomarkers: 'Biomarkers',
  history: 'History',
};

interface MedicineSectionsProps {
  detail: MedicineDetail;
  /** What is shown. A section or region that the medicine lacks gives way to one that it has. */
  view: PageLink;
  onChangeView: (view: PageLink) => void;
  onOpenChange: (link: PageLink) => void;
}

/** The section chips, the region switch and the open section. No other section is mounted. */
export function MedicineSections({
  detail,
  view,
  onChangeView,
  onOpenChange,
}: MedicineSectionsProps): ReactNode {
  const { medicine, regions, events } = detail;
  const sections = listPageSections(detail);
  const section = sections.find((candidate) => candidate === view.section) ?? sections[0];
  const regional = chooseRegionalDetail(detail, view.region);
  const isLabelSection = section === 'indications' || section === 'dosing';

  function getEventAction(event: MedicineEvent): (() => void) | undefined {
    const { region } = event;
    const change = regions
      .find((candidate) => candidate.region === region)
      ?.changes.find(
        (each) => each.section === getChangedSection(event) && each.date === event.date,
      );
    return (
      change && (() => onOpenChange({ region, section: change.section, changeDate: change.date }))
    );
  }

  return (
    <>
      {!sections.includes('indications') && (
        <MissingLabelLine
          name="label"
          sourceUrl={getPrimaryRecord(medicine, view.region).sourceUrl}
        />
      )}
      {sections.length > 1 && (
        <Segments
          label="Section"
          options={sections.map((value) => ({ label: SECTION_LABELS[value], value }))}
          value={section}
          onChange={(value) => onChangeView({ region: view.region, section: value })}
        />
      )}
      {isLabelSection && regions.length > 1 && (
        <Row wrap role="radiogroup" aria-label="Region">
          {regions.map(({ region }) => (
            <Chip
              key={region}
              role="radio"
              label={`${region} label`}
              isChecked={region === regional?.region}
              onPress={() => onChangeView({ region, section })}
            />
          ))}
        </Row>
      )}
      {isLabelSection && regional && (
        <LabelSectionView
          key={`${regional.region} ${section}`}
          medicine={medicine}
          regional={regional}
          section={section}
          linkedDate={view.changeDate}
        />
      )}
      {section === 'biomarkers' && (
        <>
          <TargetSection regions={regions} />
          <BiomarkerSection regions={regions} />
        </>
      )}
      {section === 'history' && <HistoryTimeline events={events} getEventAction={getEventAction} />}
      <Deferred>{regional?.label && <DosingPreloader label={regional.label} />}</Deferred>
    </>
  );
}
