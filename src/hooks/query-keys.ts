import type { Week } from '@/models/brief/week';
import type { LiveList, LiveQuery } from '@/models/live/live-query';
import type { Region } from '@/models/region';
import type { BriefScope } from '@/storage/release/brief-repository';
import type { RecordQuery } from '@/storage/release/record-list-repository';

/** The first element says which event invalidates a query: a refresh, or a write by the user. */
export const queryKeys = {
  installedRelease: ['installed-release'],
  release: {
    root: ['release'],
    recordPages: (query: RecordQuery) => ['release', 'record-pages', query],
    upcomingDates: (today: string) => ['release', 'upcoming-dates', today],
    recordCount: (query: RecordQuery) => ['release', 'record-count', query],
    fingerprints: (region: Region) => ['release', 'fingerprints', region],
    search: (search: string) => ['release', 'search', search],
    condition: (name: string, today: string) => ['release', 'condition', name, today],
    groupMembers: (field: string, name: string) => ['release', 'group-members', field, name],
    medicineSearch: (search: string) => ['release', 'medicine-search', search],
    medicine: (id: string) => ['release', 'medicine', id],
    medicines: (ids: string[]) => ['release', 'medicines', ids],
    briefEntries: (week: Week) => ['release', 'brief-entries', week],
    earlierNews: (week: Week, scope: BriefScope) => ['release', 'earlier-news', week, scope],
    dosings: (dosingIds: number[]) => ['release', 'dosings', dosingIds],
    boxedWarning: (id: number) => ['release', 'boxed-warning', id],
    comparison: (ids: string[], region: Region, today: string) => [
      'release',
      'comparison',
      ids,
      region,
      today,
    ],
    counterparts: (id: string, region: Region) => ['release', 'counterparts', id, region],
    targetSearch: (search: string) => ['release', 'target-search', search],
    novelYears: ['release', 'novel-years'],
    checkTimes: ['release', 'check-times'],
    criticalEntries: ['release', 'critical-entries'],
    cellGeneRecords: (queries: RecordQuery[]) => ['release', 'cell-gene-records', queries],
  },
  user: {
    root: ['user'],
    settings: ['user', 'settings'],
    records: ['user', 'records'],
    watchItems: ['user', 'records', 'watch-items'],
    savedFilters: ['user', 'records', 'saved-filters'],
    removedEntries: ['user', 'records', 'removed-entries'],
    unseenEvents: ['user', 'unseen-events'],
    cacheSize: ['user', 'cache-size'],
    liveCache: (query: LiveQuery, isOffline: boolean) => ['user', 'live-cache', query, isOffline],
    newestCopy: (list: LiveList) => ['user', 'newest-copy', list],
  },
  live: {
    root: ['live'],
    lists: ['live', 'pages'],
    records: ['live', 'record'],
    pages: (query: LiveQuery) => ['live', 'pages', query],
    record: (id: string) => ['live', 'record', id],
  },
} as const;
