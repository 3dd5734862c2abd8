import xorBy from 'lodash/xorBy';
import { create } from 'zustand';

import { MAX_COMPARED_MEDICINES } from '@/models/compare/comparison';
import type { Medicine } from '@/models/medicine';

import { showToast } from './toast-store';

export const useCompareStore = create<{ selection: Medicine[] }>(() => ({ selection: [] }));

export function toggleSelection(medicine: Medicine): void {
  const selection = xorBy(useCompareStore.getState().selection, [medicine], 'id');
  if (selection.length > MAX_COMPARED_MEDICINES) {
    showToast({
      message: `You can compare up to ${MAX_COMPARED_MEDICINES} medicines. Deselect one first.`,
    });
    return;
  }
  useCompareStore.setState({ selection });
}

export function clearSelection(): void {
  useCompareStore.setState({ selection: [] });
}
