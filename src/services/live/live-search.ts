import { EMPTY_LIVE_PAGE, type LivePage } from '@/models/live/live-page';
import {
  liveQuerySchema,
  splitQueryWords,
  type LiveList,
  type LiveQuery,
} from '@/models/live/live-query';
import type { LiveRecord } from '@/models/live/live-record';

import type { HttpClient } from '../http-client';
import { searchDevices } from './device-search';
import { getDeviceKind } from './open-fda-records';
import { searchTrials } from './trial-search';

export interface LiveSearch {
  /** Newest first. `cursor` is null for the first page, then the previous page's `nextCursor`. */
  searchRecords(query: LiveQuery, cursor: string | null): Promise<LivePage>;
  /** Null when no list holds such a record. */
  fetchRecord(type: LiveRecord['type'], id: string): Promise<LiveRecord | null>;
}

interface ProviderUrls {
  openFdaUrl: string;
  trialRegistryUrl: string;
}

export function createLiveSearch(
  httpClient: Pick<HttpClient, 'getJson'>,
  { openFdaUrl, trialRegistryUrl }: ProviderUrls,
): LiveSearch {
  async function searchRecords(query: LiveQuery, cursor: string | null): Promise<LivePage> {
    const { error } = liveQuerySchema.safeParse(query);
    if (error) throw new Error(error.issues[0]?.message);

    const { list, term, status } = query;
    const words = splitQueryWords(term);
    // A term of punctuation alone matches nothing; sent without words, it would match everything.
    if (words.length === 0 && term.trim() !== '') return EMPTY_LIVE_PAGE;

    return list === 'trials'
      ? searchTrials(httpClient, trialRegistryUrl, { words, status, cursor })
      : searchDevices(httpClient, openFdaUrl, { list, words, cursor });
  }

  async function fetchRecord(type: LiveRecord['type'], id: string): Promise<LiveRecord | null> {
    const term = id.trim().toUpperCase();
    const page = await searchRecords({ list: getListForId(type, term), term, status: null }, null);
    return page.records.find((record) => record.id === term) ?? null;
  }

  return { searchRecords, fetchRecord };
}

function getListForId(type: LiveRecord['type'], id: string): LiveList {
  if (type === 'device') return getDeviceKind(id);
  return type === 'recall' ? 'recalls' : 'trials';
}
