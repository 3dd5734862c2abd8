import { DEVICE_KIND_LABELS } from '@/models/live/device';
import type { LiveList } from '@/models/live/live-query';

const DECISION_ORDER = 'newest decision first';

export const LIST_DESCRIPTIONS: Record<
  LiveList,
  { label: string; coverage: string; order: string }
> = {
  pma: { label: DEVICE_KIND_LABELS.pma, coverage: 'original PMA approvals', order: DECISION_ORDER },
  '510k': {
    label: DEVICE_KIND_LABELS['510k'],
    coverage: '510(k) clearances',
    order: DECISION_ORDER,
  },
  deNovo: { label: DEVICE_KIND_LABELS.deNovo, coverage: 'De Novo grants', order: DECISION_ORDER },
  recalls: {
    label: 'Recalls',
    coverage: 'device recalls',
    order: 'dated by the weekly FDA report that listed them',
  },
  trials: { label: 'Trials', coverage: 'phase 3 or 4 trials', order: 'last updated first' },
};
