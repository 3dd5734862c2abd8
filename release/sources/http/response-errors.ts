import { RequestError } from '@/services/request-error';

import { isInDomain } from './host-pacing';

const THROTTLING_STATUSES = [429, 503];
const FDA_APOLOGY_PAGE = /apology|abuse-detection/i;

/** The host asks for a pause. */
export class ThrottlingError extends RequestError {
  constructor(
    message: string,
    response: RequestError['response'],
    readonly retryAfterSeconds: number,
  ) {
    super('rateLimited', message, response);
  }
}

/** The host refuses this client, so a retry would only prolong the block. */
export class RefusalError extends RequestError {
  constructor(message: string) {
    super('rateLimited', message);
  }
}

interface ErrorResponse {
  status: number;
  /** The URL after redirects. */
  finalUrl: string;
  retryAfterHeader: string | null;
  body: string;
}

/** fda.gov redirects the clients that it refuses to an apology page, which answers 404. */
export function isFdaApology(hostname: string, urlOrBody: string): boolean {
  return isInDomain(hostname, 'fda.gov') && FDA_APOLOGY_PAGE.test(urlOrBody);
}

export function createResponseError(
  hostname: string,
  { status, finalUrl, retryAfterHeader, body }: ErrorResponse,
): RequestError {
  if (isFdaApology(hostname, finalUrl) || isFdaApology(hostname, body)) {
    return new RefusalError(
      `${hostname} refused the request with its apology page (abuse detection).`,
    );
  }
  const message = `${hostname} answered with error ${status}`;
  if (!THROTTLING_STATUSES.includes(status)) {
    return new RequestError('httpStatus', `${message}.`, { status, body });
  }
  const seconds = parseRetryAfter(retryAfterHeader ?? '');
  const detail = seconds > 0 ? `and asks for a pause of ${seconds} s` : 'and is limiting requests';
  return new ThrottlingError(`${message} ${detail}.`, { status, body }, seconds);
}

/** For a URL that stored files answer in place of the provider, and have no copy of. */
export function createNotFoundError(message: string): RequestError {
  return new RequestError('httpStatus', message, { status: 404, body: '' });
}

/** The header holds seconds or an HTTP date. Returns 0 for anything else. */
function parseRetryAfter(header: string): number {
  if (/^\d+$/.test(header)) return Number(header);
  return Math.max(0, Math.ceil((Date.parse(header) - Date.now()) / 1000) || 0);
}
