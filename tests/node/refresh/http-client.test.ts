import { createHttpClient, sleep } from '@/services/http-client';

const REQUEST_URL = 'https://provider.example/data';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

/** A fetch whose body sends one byte after each of `delays`, and fails when aborted. */
function createChunkedFetch(delays: number[]) {
  return async (_url: string, { signal }: RequestInit) => {
    const body = new ReadableStream({
      async start(controller) {
        signal!.addEventListener('abort', () => controller.error(signal!.reason));
        for (const delay of delays) {
          await sleep(delay);
          controller.enqueue(Uint8Array.of(49));
        }
        controller.close();
      },
    });
    return new Response(body);
  };
}

async function settleRequest(request: Promise<unknown>) {
  const outcome = request
    .catch((error) => error)
    .then((result) => ({ result, elapsedMilliseconds: Date.now() }));
  await jest.advanceTimersByTimeAsync(60_000);
  return outcome;
}

test('a reply that takes longer than 15 s in all times out', async () => {
  const client = createHttpClient(createChunkedFetch([10_000, 10_000]));
  expect(await settleRequest(client.getJson(REQUEST_URL))).toMatchObject({
    result: { failure: 'timeout' },
    elapsedMilliseconds: 15_000,
  });
});

test('a download may take longer than 15 s while bytes arrive', async () => {
  const client = createHttpClient(createChunkedFetch([14_000, 14_000]));
  expect((await settleRequest(client.getBytes(REQUEST_URL))).result).toEqual(Uint8Array.of(49, 49));
});

test('a page may take longer than 15 s while bytes arrive', async () => {
  const client = createHttpClient(createChunkedFetch([14_000, 14_000]));
  expect((await settleRequest(client.getText(REQUEST_URL))).result).toBe('11');
});

test('a download times out 15 s after its last byte', async () => {
  const client = createHttpClient(createChunkedFetch([5_000, 30_000]));
  expect(await settleRequest(client.getBytes(REQUEST_URL))).toMatchObject({
    result: { failure: 'timeout' },
    elapsedMilliseconds: 20_000,
  });
});

test('HTTP 429 is retried after 2, 4 and 8 s, and then fails', async () => {
  const requestTimes: number[] = [];
  const client = createHttpClient(async () => {
    requestTimes.push(Date.now());
    return new Response('', { status: 429 });
  });
  expect((await settleRequest(client.getJson(REQUEST_URL))).result).toMatchObject({
    failure: 'rateLimited',
  });
  expect(requestTimes).toEqual([0, 2_000, 6_000, 14_000]);
});

test('another HTTP error is not retried', async () => {
  const client = createHttpClient(async () => new Response('', { status: 500 }));
  expect(await settleRequest(client.getJson(REQUEST_URL))).toMatchObject({
    result: { message: 'provider.example answered with error 500. Try again later.' },
    elapsedMilliseconds: 0,
  });
});

test('a sign-in page sent in place of JSON is named as the cause', async () => {
  const client = createHttpClient(async () => new Response('<html>Wi-Fi sign-in</html>'));
  await expect(client.getJson(REQUEST_URL)).rejects.toThrow(
    'provider.example sent a reply in an unknown format. Try again later.',
  );
});

test('a request that ignores the abort signal still times out', async () => {
  const client = createHttpClient(() => new Promise(() => {}));
  expect((await settleRequest(client.getBytes(REQUEST_URL))).result).toMatchObject({
    failure: 'timeout',
  });
});
