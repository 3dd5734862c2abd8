import type { Source } from '../source';
import { euLabelRowSchema, type EuLabelRow } from './label-rows';

export const euLabelsSource: Source<EuLabelRow> = {
  id: 'eu-labels',
  rowSchema: euLabelRowSchema,
  isCumulative: true,
  fetchSnapshot: () => Promise.reject(new Error('The eu-labels fetch is not written yet')),
};
