import { Readable } from 'node:stream';

import getRawBody, { type RawBodyError } from 'raw-body';
import { Agent, fetch, type Response } from 'undici';

import { RequestError } from '@/services/request-error';

import { describeExceededLimit } from '../size-limits';
import { createResponseError, isFdaApology } from './response-errors';

const IDLE_TIMEOUT_MILLISECONDS = 15_000;
// Ends a download that trickles without ever being idle.
const TOTAL_TIMEOUT_MILLISECONDS = 15 * 60_000;
const MAX_ERROR_PAGE_BYTE_COUNT = 5_000_000;

export interface RequestSettings {
  userAgent: string;
  /** Maps a provider's URL to the one that is requested. */
  resolveUrl?: (providerUrl: string) => string;
  idleTimeoutMilliseconds?: number;
}

type SendRequest = (url: string, maxByteCount: number) => Promise<Uint8Array>;

/** Returns a function that makes one attempt at a download, and rejects with `RequestError`. */
export function createRequestSender({
  userAgent,
  resolveUrl = (providerUrl) => providerUrl,
  idleTimeoutMilliseconds = IDLE_TIMEOUT_MILLISECONDS,
}: RequestSettings): SendRequest {
  const dispatcher = new Agent({
    connectTimeout: idleTimeoutMilliseconds,
    headersTimeout: idleTimeoutMilliseconds,
    bodyTimeout: idleTimeoutMilliseconds,
  });

  return async (url, maxByteCount) => {
    const { hostname } = new URL(url);
    try {
      const response = await fetch(resolveUrl(url), {
        dispatcher,
        headers: { 'User-Agent': userAgent },
        signal: AbortSignal.timeout(TOTAL_TIMEOUT_MILLISECONDS),
      });
      const isApology = response.redirected && isFdaApology(hostname, response.url);
      if (response.ok && !isApology) return new Uint8Array(await readBody(response, maxByteCount));
      throw createResponseError(hostname, {
        status: response.status,
        finalUrl: response.url,
        retryAfterHeader: response.headers.get('Retry-After'),
        body: String(await readBody(response, MAX_ERROR_PAGE_BYTE_COUNT)),
      });
    } catch (error) {
      throw error instanceof RequestError ? error : createNetworkError(hostname, error as Error);
    }
  };
}

async function readBody(response: Response, maxByteCount: number): Promise<Buffer> {
  const stream = response.body ? Readable.fromWeb(response.body) : Readable.from([]);
  // Content-Length counts the encoded bytes, and the stream yields the decoded ones.
  const length = response.headers.has('Content-Encoding')
    ? null
    : response.headers.get('Content-Length');
  try {
    return await getRawBody(stream, { length, limit: maxByteCount });
  } catch (error) {
    stream.destroy();
    if ((error as RawBodyError).type !== 'entity.too.large') throw error;
    throw new RequestError('tooLarge', `${describeExceededLimit('The download', maxByteCount)}.`);
  }
}

function createNetworkError(hostname: string, error: Error): RequestError {
  const { name, code, message } = (error.cause ?? error) as NodeJS.ErrnoException;
  return name.endsWith('TimeoutError')
    ? new RequestError('timeout', `${hostname} did not answer in time.`)
    : new RequestError(
        'unreachable',
        `${hostname} could not be reached, or the connection was cut off (${code ?? message}).`,
      );
}
