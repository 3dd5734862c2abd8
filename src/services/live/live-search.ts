import type { LivePage } from '@/models/live/live-page';
import type { LiveList, LiveQuery } from '@/models/live/live-query';
import type { LiveRecord } from '@/models/live/live-record';
import { parseUnnumberedRecallId } from '@/models/live/recall';
import type { RecordCopy } from '@/models/live/record-copy';
import { describeUnsendableTerm, formatFieldTerm } from '@/models/live/search-term';

import type { HttpClient } from '../http-client';
import { UserFacingError } from '../user-facing-error';
import { searchDevices } from './device-search';
import { getDeviceKind } from './open-fda-records';
import { searchTrials } from './trial-search';

type FetchedRecord = Omit<RecordCopy, 'retrievedAt'>;

export interface LiveSearch {
  /** Newest first. `cursor` is null for the first page, then the previous page's `nextCursor`. */
  searchRecords(query: LiveQuery, cursor: string | null): Promise<LivePage>;
  /** Null when no list holds such a record. */
  fetchRecord(type: LiveRecord['type'], id: string): Promise<FetchedRecord | null>;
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
    const unsendableReason = describeUnsendableTerm(query);
    if (unsendableReason) throw new UserFacingError(unsendableReason);

    const { list } = query;
    return list === 'trials'
      ? searchTrials(httpClient, trialRegistryUrl, { ...query, cursor })
      : searchDevices(httpClient, openFdaUrl, { ...query, list, cursor });
  }

  async function fetchRecord(type: LiveRecord['type'], id: string): Promise<FetchedRecord | null> {
    const recordId = id.trim().toUpperCase();
    const eventId = parseUnnumberedRecallId(recordId)?.eventId;
    const term = eventId ? formatFieldTerm({ field: 'eventId', value: eventId }) : recordId;
    let cursor: string | null = null;
    do {
      const page: LivePage = await searchRecords(
        { list: getListForId(type, recordId), term },
        cursor,
      );
      const record = page.records.find((candidate) => candidate.id === recordId);
      if (record) return { record, dataDate: page.dataDate };
      // Only an event can have the record on a later page.
      cursor = eventId ? page.nextCursor : null;
    } while (cursor !== null);
    return null;
  }

  return { searchRecords, fetchRecord };
}

function getListForId(type: LiveRecord['type'], id: string): LiveList {
  if (type === 'device') return getDeviceKind(id);
  return type === 'recall' ? 'recalls' : 'trials';
}
