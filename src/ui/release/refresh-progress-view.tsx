import type { ReactNode } from 'react';

import type { RefreshProgress } from '@/services/refresh/refresh-state';

import { Caption } from '../components/app-text';
import { ProgressBar } from '../components/progress-bar';

const STEP_LABELS: Record<RefreshProgress['step'], string> = {
  checking: 'Checking for new data…',
  downloading: 'Downloading…',
  installing: 'Verifying and installing…',
  confirming: 'Checking openFDA and the Union Register…',
};

export function RefreshProgressView({ progress }: { progress: RefreshProgress }): ReactNode {
  if (progress.step !== 'downloading') return <Caption>{STEP_LABELS[progress.step]}</Caption>;
  return (
    <>
      <Caption>{`${STEP_LABELS.downloading} ${progress.percent}%`}</Caption>
      <ProgressBar label="Download" value={progress.percent} maxValue={100} tone="brand" />
    </>
  );
}
