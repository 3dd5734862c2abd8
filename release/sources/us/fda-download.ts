import { RequestError } from '@/services/request-error';

import { downloadText } from '../download-text';
import type { FetchContext } from '../source';

const NOT_FOUND_STATUS = 404;

/** Resolves to null when `url` does not exist. FDA's refusal of the client still rejects. */
export async function downloadIfPublished(
  context: FetchContext,
  url: string,
): Promise<string | null> {
  try {
    return await downloadText(context, url);
  } catch (error) {
    if (error instanceof RequestError && error.response?.status === NOT_FOUND_STATUS) return null;
    throw error;
  }
}
