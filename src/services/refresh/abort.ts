/** Does not start `operation` after `signal` is aborted, and stops waiting for it at that moment. */
export function runUntilAborted<Result>(
  signal: AbortSignal | undefined,
  operation: () => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = (): void => reject(new Error('The refresh was aborted'));
    if (signal?.aborted) return rejectAsAborted();
    signal?.addEventListener('abort', rejectAsAborted);
    operation()
      .finally(() => signal?.removeEventListener('abort', rejectAsAborted))
      .then(resolve, reject);
  });
}
