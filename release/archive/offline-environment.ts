import type { FetchEnvironment } from '../sources/source';

/** For reading data that is already at hand. */
export const OFFLINE_ENVIRONMENT: Omit<FetchEnvironment, 'today'> = {
  labelBudget: 0,
  registerPageBudget: 0,
  downloadBytes: (url) => Promise.reject(new Error(`Cannot download ${url} offline`)),
  reportProgress: () => {},
};
