type RequestFailure =
  'timeout' | 'unreachable' | 'rateLimited' | 'httpStatus' | 'tooLarge' | 'invalidBody';

/** The message is shown to the user as it is. */
export class RequestError extends Error {
  constructor(
    readonly failure: RequestFailure,
    message: string,
    readonly response: { status: number; body: string } | null = null,
  ) {
    super(message);
    this.name = 'RequestError';
  }
}
