import { memo, type ReactNode } from 'react';

import { describeDecision } from '@/models/live/device';
import { getLiveSortDate, getLiveTitle, type LiveRecord } from '@/models/live/live-record';
import { formatRecallClass } from '@/models/live/recall';
import { formatTrialPhase, TRIAL_STATUS_LABELS } from '@/models/live/trial';

import { ListRow } from '../components/list-row';
import type { TagProps } from '../components/tag';
import { joinDetails, joinLines, shortenTitle } from '../formatting';
import { openLiveRecord } from '../navigation';

const DATE_CAPTIONS = { device: 'decision', recall: 'reported', trial: 'updated' };

export const LiveRow = memo(function LiveRow({ record }: { record: LiveRecord }): ReactNode {
  return (
    <ListRow
      title={shortenTitle(getLiveTitle(record))}
      subtitle={joinLines(getOrganisation(record), record.id)}
      date={{ value: getLiveSortDate(record), caption: DATE_CAPTIONS[record.type] }}
      tags={listLiveTags(record)}
      onPress={() => openLiveRecord(record)}
    />
  );
});

export function listLiveTags(record: LiveRecord): TagProps[] {
  switch (record.type) {
    case 'device':
      return [
        {
          label: joinDetails(record.decisionCode, describeDecision(record.decisionCode)),
          tone: 'US',
        },
      ];
    case 'recall':
      return [
        {
          label: formatRecallClass(record.recallClass),
          tone: record.recallClass === 'I' ? 'danger' : 'notice',
        },
      ];
    case 'trial':
      return [
        { label: formatTrialPhase(record.phase), tone: 'brand' },
        { label: TRIAL_STATUS_LABELS[record.status] },
      ];
  }
}

function getOrganisation(record: LiveRecord): string | null {
  if (record.type === 'device') return record.applicant;
  return record.type === 'recall' ? record.firm : record.sponsor;
}
