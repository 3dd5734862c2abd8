import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';
import debounce from 'lodash/debounce';

import { showToast } from '@/hooks/toast-store';
import { useMedicinePrefetch } from '@/hooks/use-medicine';
import type { MedicineEvent } from '@/models/events/event';
import { getChangedSection } from '@/models/label/changed-section';
import type { LiveRecord } from '@/models/live/live-record';
import type { Region } from '@/models/region';

const PREFETCH_TIMEOUT_MILLISECONDS = 250;

/** A screen opened by a link has no history, so it goes back to Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** With `region`, the page is titled by that region's brand and starts on its label. */
export function openMedicine(id: string, region?: Region): void {
  router.push({ pathname: '/medicine/[id]', params: { id, region } });
}

// Shared by all rows, so that a tap on a second row replaces the pending one.
const openPendingMedicine = debounce(openMedicine, PREFETCH_TIMEOUT_MILLISECONDS);

/**
 * As `openMedicine`, for a row of the release. It reads the medicine first, so that the page is
 * drawn once instead of after a spinner. It waits `PREFETCH_TIMEOUT_MILLISECONDS` at most.
 */
export function useMedicineNavigation(): typeof openMedicine {
  const prefetchMedicine = useMedicinePrefetch();
  return (id, region) => {
    openPendingMedicine(id, region);
    void prefetchMedicine(id).then(openPendingMedicine.flush);
  };
}

/** Opens the event's medicine, at the changed passages if the event is a change of its label. */
export function openEvent(event: MedicineEvent): void {
  const { medicineId: id, region, date } = event;
  const section = getChangedSection(event);
  router.push({
    pathname: '/medicine/[id]',
    params: { id, region, ...(section && date && { section, changeDate: date }) },
  });
}

/** One id compares the EU with the US; several compare the medicines with each other. */
export function openComparison(ids: string[]): void {
  router.push({ pathname: '/compare/[ids]', params: { ids: ids.join(',') } });
}

export function openLiveRecord({ type, id }: Pick<LiveRecord, 'type' | 'id'>): void {
  router.push({ pathname: `/${type}/[id]`, params: { id } });
}

export function openRemovedEntries(): void {
  router.push('/removed');
}

/** Uses the in-app browser, or the system's handler on a phone that has none. */
export function openWebPage(url: string): void {
  openBrowserAsync(url)
    .catch(() => openURL(url))
    .catch(() => showToast({ message: `No browser could open ${url}` }));
}
