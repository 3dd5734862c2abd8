import { DownloadBuffer } from './download-buffer';
import { createInvalidBodyError, RequestError } from './request-error';
import { startRequestTimeout, type RequestTimeout } from './request-timeout';

const TIMEOUT_MILLISECONDS = 15_000;
const BACKOFF_MILLISECONDS = [2_000, 4_000, 8_000];
const TOO_MANY_REQUESTS = 429;

interface DownloadOptions {
  maxByteCount?: number;
  /** Receives the body, which is then valid until the next download into it. */
  buffer?: DownloadBuffer;
}

/** The app's request policy: a 15 s timeout, and backoff on HTTP 429. Rejects with `RequestError`. */
export interface HttpClient {
  /** For large pages: the timeout restarts with each chunk. */
  getText(url: string): Promise<string>;
  getJson(url: string): Promise<unknown>;
  /** For large files: the timeout restarts with each chunk. */
  getBytes(url: string, options?: DownloadOptions): Promise<Uint8Array<ArrayBuffer>>;
}

type Fetch = (url: string, init: RequestInit) => Promise<Response>;
type BodyReader<Body> = (response: Response, restartTimeout: () => void) => Promise<Body>;

export function sleep(milliseconds: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, milliseconds));
}

export function createHttpClient(fetchResponse: Fetch): HttpClient {
  async function sendRequest<Body>(
    url: string,
    readBody: BodyReader<Body>,
    timeout: RequestTimeout,
  ): Promise<Body> {
    const response = await fetchResponse(url, {
      signal: timeout.signal,
      credentials: 'omit',
      cache: 'no-store',
    });
    if (!response.ok)
      throw createStatusError(new URL(url).hostname, response.status, await response.text());
    return readBody(response, timeout.restart);
  }

  async function sendOnce<Body>(url: string, readBody: BodyReader<Body>): Promise<Body> {
    const { hostname } = new URL(url);
    const timeout = startRequestTimeout(TIMEOUT_MILLISECONDS);
    try {
      // On a phone an aborted body read can hang or resolve truncated, so aborting is not enough.
      return await Promise.race([timeout.expiry, sendRequest(url, readBody, timeout)]);
    } catch (error) {
      if (error instanceof RequestError) throw error;
      throw timeout.signal.aborted
        ? new RequestError(
            'timeout',
            `${hostname} did not answer within 15 seconds. Check your connection and try again.`,
          )
        : new RequestError(
            'unreachable',
            `${hostname} could not be reached. Check your connection and try again.`,
          );
    } finally {
      timeout.cancel();
    }
  }

  async function sendWithBackoff<Body>(url: string, readBody: BodyReader<Body>): Promise<Body> {
    for (const delay of BACKOFF_MILLISECONDS) {
      try {
        return await sendOnce(url, readBody);
      } catch (error) {
        if (!(error instanceof RequestError && error.failure === 'rateLimited')) throw error;
        await sleep(delay);
      }
    }
    return sendOnce(url, readBody);
  }

  const getBytes: HttpClient['getBytes'] = (url, options = {}) =>
    sendWithBackoff(url, (response, restartTimeout) =>
      readBytes(response, restartTimeout, options),
    );

  return {
    getText: async (url) => new TextDecoder().decode(await getBytes(url)),
    getJson: async (url) =>
      parseJsonBody(url, await sendWithBackoff(url, (response) => response.text())),
    getBytes,
  };
}

function createStatusError(hostname: string, status: number, body: string): RequestError {
  return status === TOO_MANY_REQUESTS
    ? new RequestError('rateLimited', `${hostname} has had too many requests. Try again later.`, {
        status,
        body,
      })
    : new RequestError(
        'httpStatus',
        `${hostname} answered with error ${status}. Try again later.`,
        {
          status,
          body,
        },
      );
}

function parseJsonBody(url: string, body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    throw createInvalidBodyError(new URL(url).hostname);
  }
}

async function readBytes(
  response: Response,
  restartTimeout: () => void,
  { maxByteCount = Infinity, buffer = new DownloadBuffer() }: DownloadOptions,
): Promise<Uint8Array<ArrayBuffer>> {
  if (!response.body) return new Uint8Array();
  restartTimeout();
  return buffer.readBody(response.body, maxByteCount, restartTimeout);
}
