import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';

import { useIncrementalItems } from '@/hooks/use-incremental-items';
import { formatDate, type CalendarDate } from '@/models/calendar-date';
import type { LabelSection } from '@/models/label/changed-section';
import type { LabelChange } from '@/models/label/label-change';

import { Caption } from '../components/app-text';
import { Banner } from '../components/banner';
import { Disclosure } from '../components/disclosure';
import { Column } from '../components/stacks';
import { joinLines } from '../formatting';
import { WordingText } from './wording-text';

/** A longer change would push the current text off the screen. */
const MAX_UNFOLDED_TEXT_LENGTH = 300;
const PASSAGE_BATCH_SIZE = 4;

interface LabelChangesProps {
  /** Of all sections, newest first. */
  changes: LabelChange[];
  section: LabelSection;
  /** The date of the change that the user asked for. */
  linkedDate: CalendarDate | undefined;
}

export function LabelChanges({ changes, section, linkedDate }: LabelChangesProps): ReactNode {
  const sectionChanges = changes.filter((change) => change.section === section);
  return (
    <>
      {linkedDate && sectionChanges.every(({ date }) => date !== linkedDate) && (
        <Banner
          icon="info"
          message={`The change of ${formatDate(linkedDate)} is not held here. Changes are kept for a year.`}
        />
      )}
      {sectionChanges.map((change, index) => (
        <Disclosure
          key={`${change.date} ${change.sourceUrl} ${index}`}
          title={`Changed in the label of ${formatDate(change.date)}`}
          tone="notice"
          isInitiallyOpen={linkedDate ? change.date === linkedDate : index === 0 && isShort(change)}
        >
          <ChangedPassages change={change} />
        </Disclosure>
      ))}
    </>
  );
}

function ChangedPassages({ change }: { change: LabelChange }): ReactNode {
  const passages = useIncrementalItems(change.passages, PASSAGE_BATCH_SIZE);
  return (
    <>
      {passages.map(({ form, heading, segments }, index) => (
        <Column key={index} gap="xxs">
          {form || heading ? (
            <Caption variant="strongCaption">{joinLines(form, heading)}</Caption>
          ) : null}
          <WordingText segments={segments} />
        </Column>
      ))}
      <Caption>
        {`Against the label of ${formatDate(change.previousDate)}. New words are underlined, and deleted ones struck out.`}
      </Caption>
    </>
  );
}

function isShort({ passages }: LabelChange): boolean {
  const segments = passages.flatMap((passage) => passage.segments);
  return sumBy(segments, ({ text }) => text.length) <= MAX_UNFOLDED_TEXT_LENGTH;
}
