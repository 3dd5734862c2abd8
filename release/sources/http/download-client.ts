import memoize from 'lodash/memoize';

import { version } from '../../../package.json';
import { MAX_DOWNLOAD_BYTE_COUNT } from '../size-limits';
import { getHostPacing, type HostPacing } from './host-pacing';
import { createHostQueue, type QueueSettings } from './host-queue';
import { RefusalError } from './response-errors';
import { createRequestSender, type RequestSettings } from './send-request';

// EMA and FDA refuse some clients that do not identify themselves.
const PRODUCT_TOKEN = `Twindocket-release-builder/${version}`;

export interface DownloadSettings
  extends
    Pick<QueueSettings, 'reportProgress' | 'pauseFactor'>,
    Pick<RequestSettings, 'resolveUrl'> {
  /** The publisher's e-mail address or URL, which ends the User-Agent, as SEC asks. */
  contact?: string;
}

/** Rejects with `RequestError`. Calls for different hosts run concurrently. */
export type DownloadBytes = (
  url: string,
  options?: { maxByteCount?: number },
) => Promise<Uint8Array>;

/** A run uses one client, which holds each host's pacing and retry state. */
export function createDownloadClient(settings: DownloadSettings): DownloadBytes {
  const { contact, resolveUrl, reportProgress, pauseFactor } = settings;
  const userAgent = contact ? `${PRODUCT_TOKEN} ${contact}` : PRODUCT_TOKEN;
  const sendRequest = createRequestSender({ userAgent, resolveUrl });
  const getQueue = memoize(
    ({ intervalSeconds }: HostPacing) =>
      createHostQueue({ intervalSeconds, reportProgress, pauseFactor }),
    ({ domain }) => domain,
  );

  return async (url, { maxByteCount = MAX_DOWNLOAD_BYTE_COUNT } = {}) => {
    const enqueueRequest = getQueue(getHostPacing(new URL(url).hostname));
    try {
      return await enqueueRequest(() => sendRequest(url, maxByteCount));
    } catch (error) {
      if (error instanceof RefusalError) {
        reportProgress(`Refused: ${url}. Save it in a browser, and pass it with --source-file`);
      }
      throw error;
    }
  };
}
