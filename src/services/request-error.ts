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
