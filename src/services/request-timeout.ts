export interface RequestTimeout {
  /** Aborted on expiry. */
  signal: AbortSignal;
  /** Rejects on expiry. */
  expiry: Promise<never>;
  restart: () => void;
  cancel: () => void;
}

export function startRequestTimeout(milliseconds: number): RequestTimeout {
  const controller = new AbortController();
  const expiry = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', () =>
      reject(new Error(`Timeout after ${milliseconds} ms`)),
    );
  });

  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  const cancel = (): void => clearTimeout(timeoutId);
  const restart = (): void => {
    cancel();
    timeoutId = setTimeout(() => controller.abort(), milliseconds);
  };

  restart();
  return { signal: controller.signal, expiry, restart, cancel };
}
