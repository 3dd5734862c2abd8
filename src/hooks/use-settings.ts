import type { UseQueryResult } from '@tanstack/react-query';

import type { Settings } from '@/models/user/settings';
import { getSettings, updateSettings } from '@/storage/user/settings-repository';

import { queryKeys } from './query-keys';
import { attemptWrite, useUserQuery, useUserWrite } from './use-user-data';

export function useSettings(): UseQueryResult<Settings> {
  return useUserQuery(queryKeys.user.settings, getSettings);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const runWrite = useUserWrite(queryKeys.user.settings);
  return (changes) => attemptWrite(() => runWrite((database) => updateSettings(database, changes)));
}
