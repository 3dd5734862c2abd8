import type { ReactNode } from 'react';

import type { RecordEvent } from '@/models/events/event';

import { Caption } from '../components/app-text';
import { Column } from '../components/stacks';
import { WordingText } from '../label/wording-text';

export function RecommendedWording({ event: { wording } }: { event: RecordEvent }): ReactNode {
  if (!wording) return null;
  return (
    <Column gap="xs">
      <Caption>Recommended wording, with new words underlined and deleted ones struck out:</Caption>
      {wording.map((segments, index) => (
        <WordingText key={index} segments={segments} variant="smallQuotation" />
      ))}
    </Column>
  );
}
