import type { ReactNode } from 'react';

import { formatDate } from '@/models/calendar-date';
import { needsIndex } from '@/models/label/condition-index';
import type { Label } from '@/models/label/label';
import type { RegionalDetail } from '@/models/medicine-detail';

import { Caption } from '../components/app-text';
import { Banner } from '../components/banner';
import { joinLines } from '../formatting';
import { ConditionIndex } from './condition-index';
import { PassageList } from './passage-list';
import { PresentationCards } from './presentation-cards';

const MAX_UNFOLDED_PRESENTATIONS = 2;

interface IndicationsSectionProps {
  label: Label;
  regional: RegionalDetail;
}

export function IndicationsSection({
  label,
  regional: { indications, conditionIndex },
}: IndicationsSectionProps): ReactNode {
  const hasBadges = label.presentations.some(({ indication }) =>
    indication.passages.some(({ badges }) => badges.length > 0),
  );
  return (
    <>
      {label.ageMismatch && <AgeMismatchBanner {...label.ageMismatch} />}
      {needsIndex(label, conditionIndex) ? (
        <ConditionIndex label={label} indications={indications} entries={conditionIndex} />
      ) : (
        <PresentationCards
          label={label}
          section="indications"
          getKey={({ indication }) => indication.text}
          maxUnfoldedCount={MAX_UNFOLDED_PRESENTATIONS}
        >
          {({ indication: { text, passages } }) => (
            <PassageList text={text} passages={passages} indications={indications} />
          )}
        </PresentationCards>
      )}
      {label.origin === 'label' && label.mayHaveOtherPresentations && (
        <Caption>The label may have other presentations, with other indications or ages.</Caption>
      )}
      {hasBadges && (
        <Caption>
          Tap a badge to see its words. A condition’s badge lists the medicines for it; touch and
          hold it to see the words.
        </Caption>
      )}
    </>
  );
}

function AgeMismatchBanner({
  condition,
  table,
  label,
}: NonNullable<Label['ageMismatch']>): ReactNode {
  return (
    <Banner
      title="EMA’s table and the label give different age limits"
      message={joinLines(
        condition,
        `Table of ${formatDate(table.date)}: “${table.wording}”`,
        `Label retrieved ${formatDate(label.date)}: “${label.wording}”`,
      )}
    />
  );
}
