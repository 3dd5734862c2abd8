import { sleep } from '@/services/http-client';
import { RequestError } from '@/services/request-error';
import { getHostPacing } from '@release/sources/http/host-pacing';
import { createHostQueue } from '@release/sources/http/host-queue';
import { createResponseError } from '@release/sources/http/response-errors';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

function createStatusError(status: number, retryAfterHeader: string | null = null) {
  return createResponseError('host.example', { status, retryAfterHeader, finalUrl: '', body: '' });
}

/** Queues `downloadCount` downloads at once. Each request rejects with the next of `errors`. */
async function runDownloads(downloadCount: number, errors: (Error | null)[], requestSeconds = 0) {
  const enqueueRequest = createHostQueue({ intervalSeconds: 1, reportProgress: () => {} });
  const requestTimes: number[] = [];
  const sendRequest = async () => {
    const error = errors[requestTimes.length];
    requestTimes.push(Date.now() / 1000);
    if (requestSeconds > 0) await sleep(requestSeconds * 1000);
    if (error) throw error;
  };
  const results = Promise.allSettled(
    Array.from({ length: downloadCount }, () => enqueueRequest(sendRequest)),
  );
  await jest.runAllTimersAsync();
  return { requestTimes, statuses: (await results).map(({ status }) => status) };
}

test.each([
  ['www.fda.gov', 30],
  ['www.accessdata.fda.gov', 30],
  ['api.fda.gov', 0.3],
  ['www.ema.europa.eu', 20],
  ['ec.europa.eu', 1],
  ['dailymed.nlm.nih.gov', 0.5],
  ['efts.sec.gov', 0.2],
  ['not-sec.gov', 1],
])('%s is paced at %d s', (hostname, intervalSeconds) => {
  expect(getHostPacing(hostname).intervalSeconds).toBe(intervalSeconds);
});

test('the first request is sent at once, and later ones an interval apart', async () => {
  expect((await runDownloads(3, [])).requestTimes).toEqual([0, 1, 2]);
});

test.each([429, 503])('HTTP %d is retried after 1, 2 and 4 minutes', async (status) => {
  expect(await runDownloads(1, Array(3).fill(createStatusError(status)))).toEqual({
    requestTimes: [0, 60, 180, 420],
    statuses: ['fulfilled'],
  });
});

test('a backoff also holds back the other downloads from the host', async () => {
  expect((await runDownloads(2, [createStatusError(429)])).requestTimes).toEqual([0, 60, 61]);
});

test.each([
  ['300', 300],
  ['Thu, 01 Jan 1970 00:02:00 GMT', 120],
  ['5', 60],
  ['soon', 60],
])('Retry-After "%s" delays the retry by %d s', async (header, seconds) => {
  const { requestTimes } = await runDownloads(1, [createStatusError(429, header)]);
  expect(requestTimes).toEqual([0, seconds]);
});

test('a Retry-After of hours ends the requests to the host at once', async () => {
  expect(await runDownloads(2, [createStatusError(429, '7200')])).toEqual({
    requestTimes: [0],
    statuses: ['rejected', 'rejected'],
  });
});

test('a host that still throttles after the last retry gets no more requests', async () => {
  expect(await runDownloads(2, Array(4).fill(createStatusError(429)))).toEqual({
    requestTimes: [0, 60, 180, 420],
    statuses: ['rejected', 'rejected'],
  });
});

test('a host that throttles every other request is given up after about 15 minutes', async () => {
  const errors = Array(100)
    .fill([createStatusError(429), null])
    .flat();
  const { requestTimes } = await runDownloads(100, errors);
  expect(Math.floor(requestTimes.at(-1) / 60)).toBe(15);
});

test('a host that never answers is given up within 20 minutes', async () => {
  const errors = Array(400).fill(new RequestError('timeout', 'No answer.'));
  const { requestTimes } = await runDownloads(100, errors, 15);
  expect(requestTimes.at(-1)).toBeLessThan(20 * 60);
});

test('a lost connection is retried after seconds', async () => {
  const errors = [new RequestError('unreachable', 'Cut off.'), createStatusError(502)];
  expect((await runDownloads(1, errors)).requestTimes).toEqual([0, 2, 6]);
});

test.each([404, 500])('HTTP %d fails only its own download, without a retry', async (status) => {
  expect(await runDownloads(2, [createStatusError(status)])).toEqual({
    requestTimes: [0, 1],
    statuses: ['rejected', 'fulfilled'],
  });
});
