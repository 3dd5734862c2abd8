import type { Source } from '../source';
import { usLabelRowSchema, type UsLabelRow } from './label-rows';

export const usLabelsSource: Source<UsLabelRow> = {
  id: 'us-labels',
  rowSchema: usLabelRowSchema,
  isCumulative: true,
  fetchSnapshot: () => Promise.reject(new Error('The us-labels fetch is not written yet')),
};
