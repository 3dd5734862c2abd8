import { UserFacingError } from './user-facing-error';

type RequestFailure =
  'timeout' | 'unreachable' | 'rateLimited' | 'httpStatus' | 'tooLarge' | 'invalidBody';

export class RequestError extends UserFacingError {
  constructor(
    readonly failure: RequestFailure,
    message: string,
    readonly response: { status: number; body: string } | null = null,
  ) {
    super(message);
    this.name = 'RequestError';
  }
}

export function createInvalidBodyError(providerName: string): RequestError {
  return new RequestError(
    'invalidBody',
    `${providerName} sent a reply in an unknown format. Try again later.`,
  );
}
