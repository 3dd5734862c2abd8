import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';

import { showToast } from '@/hooks/toast-store';
import type { MedicineEvent } from '@/models/events/event';
import { getChangedSection } from '@/models/label/changed-section';
import type { LiveRecord } from '@/models/live/live-record';
import type { Region } from '@/models/region';

/** A screen opened by a link has no history, so it goes back to Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** With `region`, the page is titled by that region's brand and starts on its label. */
export function openMedicine(id: string, region?: Region): void {
  router.push({ pathname: '/medicine/[id]', params: { id, region } });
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

/** Uses the in-app browser, or the system's handler on a phone that has none. */
export function openWebPage(url: string): void {
  openBrowserAsync(url)
    .catch(() => openURL(url))
    .catch(() => showToast({ message: `No browser could open ${url}` }));
}
