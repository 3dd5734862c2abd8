import { Mutex } from 'async-mutex';
import { DelegateBackoff, handleWhen, retry } from 'cockatiel';

import { sleep } from '@/services/http-client';
import { RequestError } from '@/services/request-error';

import { RefusalError, ThrottlingError } from './response-errors';

const MAX_RETRY_COUNT = 3;
// Both delays double with each retry.
const FIRST_THROTTLING_DELAY_SECONDS = 60;
const FIRST_NETWORK_DELAY_SECONDS = 2;
/** The time that failed attempts and their backoff may cost one host in a run. */
const RETRY_BUDGET_SECONDS = 15 * 60;
const GATEWAY_STATUSES = [502, 504];

export interface QueueSettings {
  intervalSeconds: number;
  reportProgress(message: string): void;
  /** Multiplies every pause. A stand-in needs none, and passes 0. */
  pauseFactor?: number;
}

export type HostQueue = <Result>(sendRequest: () => Promise<Result>) => Promise<Result>;

/**
 * Runs one host's requests one at a time, paced and retried. Once the host has refused the client,
 * kept throttling it or used up its retry budget, every later request rejects without being sent.
 */
export function createHostQueue({
  intervalSeconds,
  reportProgress,
  pauseFactor = 1,
}: QueueSettings): HostQueue {
  const mutex = new Mutex();
  const toPauseMilliseconds = (seconds: number): number => seconds * 1000 * pauseFactor;
  let lastRequestTime = -Infinity;
  let remainingBudgetSeconds = RETRY_BUDGET_SECONDS;
  let finalError: RequestError | null = null;

  const retryPolicy = retry(handleWhen(isRetryAllowed), {
    maxAttempts: MAX_RETRY_COUNT,
    backoff: new DelegateBackoff(({ attempt, result }) => {
      const { error } = result as { error: Error };
      const delaySeconds = getRetryDelaySeconds(error, attempt);
      remainingBudgetSeconds -= delaySeconds + (performance.now() - lastRequestTime) / 1000;
      reportProgress(
        `${error.message} Retry ${attempt} of ${MAX_RETRY_COUNT} in ${delaySeconds} s`,
      );
      return toPauseMilliseconds(delaySeconds);
    }),
  });

  function isRetryAllowed(error: Error): boolean {
    return error instanceof ThrottlingError
      ? error.retryAfterSeconds < remainingBudgetSeconds
      : isNetworkFailure(error) && remainingBudgetSeconds > 0;
  }

  function isFinalError(error: unknown): error is RequestError {
    return (
      error instanceof RefusalError ||
      error instanceof ThrottlingError ||
      (isNetworkFailure(error) && remainingBudgetSeconds <= 0)
    );
  }

  async function waitForInterval(): Promise<void> {
    const pause = lastRequestTime + toPauseMilliseconds(intervalSeconds) - performance.now();
    if (pause > 0) await sleep(pause);
    lastRequestTime = performance.now();
  }

  return (sendRequest) =>
    mutex.runExclusive(async () => {
      if (finalError) throw finalError;
      try {
        return await retryPolicy.execute(() => waitForInterval().then(sendRequest));
      } catch (error) {
        if (isFinalError(error)) finalError = error;
        throw error;
      }
    });
}

function isNetworkFailure(error: unknown): boolean {
  return (
    error instanceof RequestError &&
    (error.failure === 'timeout' ||
      error.failure === 'unreachable' ||
      GATEWAY_STATUSES.includes(error.response?.status ?? 0))
  );
}

function getRetryDelaySeconds(error: Error, retryNumber: number): number {
  const factor = 2 ** (retryNumber - 1);
  return error instanceof ThrottlingError
    ? Math.max(error.retryAfterSeconds, FIRST_THROTTLING_DELAY_SECONDS * factor)
    : FIRST_NETWORK_DELAY_SECONDS * factor;
}
