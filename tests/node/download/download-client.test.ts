import { gzipSync } from 'node:zlib';

import { sleep } from '@/services/http-client';
import { createRequestSender } from '@release/sources/http/send-request';

import { redirectToApology, startProviderStandIn } from '../../support/provider-stand-in';

const FDA_URL = 'https://www.fda.gov/page';
const REGISTER_URL = 'https://ec.europa.eu/page';

let standIn;

beforeEach(async () => {
  standIn = await startProviderStandIn({ [FDA_URL]: 'FDA', [REGISTER_URL]: 'Register' });
});
afterEach(() => standIn.close());

async function downloadText(url: string, options?: object) {
  return new TextDecoder().decode(await standIn.downloadBytes(url, options));
}

test('the User-Agent names the builder and the contact', async () => {
  await downloadText(FDA_URL);
  expect(standIn.requests[0].userAgent).toMatch(
    /^Twindocket-release-builder\/[\d.]+ publisher@example\.org$/,
  );
});

test("one host's pending download does not delay another host", async () => {
  const pendingResponse = new Promise((resolve) => {
    standIn.routes[FDA_URL] = (_request, response) => resolve(response);
  });
  const fdaDownload = downloadText(FDA_URL);
  expect(await downloadText(REGISTER_URL)).toBe('Register');
  (await pendingResponse).end();
  await fdaDownload;
});

test('a compressed reply is decoded', async () => {
  standIn.routes[FDA_URL] = (_request, response) =>
    response.set('Content-Encoding', 'gzip').send(gzipSync('decoded'));
  expect(await downloadText(FDA_URL)).toBe('decoded');
});

test('a download that is cut short is repeated', async () => {
  standIn.routes[FDA_URL] = (request, response) => {
    standIn.routes[FDA_URL] = 'whole';
    response.set('Content-Length', '5').write('wh', () => request.socket.destroy());
  };
  expect(await downloadText(FDA_URL)).toBe('whole');
});

test('the error names a Retry-After that is too long to wait for', async () => {
  standIn.routes[FDA_URL] = (_request, response) =>
    response.set('Retry-After', '86400').sendStatus(429);
  await expect(downloadText(FDA_URL)).rejects.toThrow(
    'www.fda.gov answered with error 429 and asks for a pause of 86400 s.',
  );
});

describe.each([
  ['a redirect to the apology page', redirectToApology],
  ['the apology page itself', (_request, response) => response.status(404).send('FDA Apology')],
])('%s', (_name, handler) => {
  beforeEach(() => {
    standIn.routes[FDA_URL] = handler;
  });

  test('is a refusal, and not a missing page', async () => {
    await expect(downloadText(FDA_URL)).rejects.toMatchObject({
      message: 'www.fda.gov refused the request with its apology page (abuse detection).',
      response: null,
    });
  });

  test('ends the requests to that host only', async () => {
    await Promise.allSettled([FDA_URL, `${FDA_URL}/2`].map((url) => downloadText(url)));
    await downloadText(REGISTER_URL);
    expect(standIn.requests.map(({ url }) => url)).toEqual([FDA_URL, REGISTER_URL]);
  });
});

test.each([
  ['declared', (response) => response.set('Content-Length', '2000000').flushHeaders()],
  ['undeclared', (response) => response.write(Buffer.alloc(2_000_000))],
  [
    'decoded',
    (response) => response.set('Content-Encoding', 'gzip').send(gzipSync(Buffer.alloc(2_000_000))),
  ],
])('a download whose %s size is over the limit is refused before its end', async (_name, reply) => {
  standIn.routes[FDA_URL] = (_request, response) => reply(response);
  await expect(downloadText(FDA_URL, { maxByteCount: 1_000_000 })).rejects.toThrow(
    'The download is larger than the limit of 1 MB.',
  );
});

describe('the idle timeout', () => {
  function sendRequest() {
    const { resolveUrl } = standIn.downloadSettings;
    const settings = { userAgent: 'test', resolveUrl, idleTimeoutMilliseconds: 1000 };
    return createRequestSender(settings)(REGISTER_URL, 100);
  }

  test('lets a download take longer while bytes arrive', async () => {
    standIn.routes[REGISTER_URL] = async (_request, response) => {
      for (let index = 0; index < 20; index++) await sleep(100).then(() => response.write('.'));
      response.end();
    };
    expect(await sendRequest()).toHaveLength(20);
  });

  test('ends a download that stalls', async () => {
    standIn.routes[REGISTER_URL] = (_request, response) => response.write('.');
    await expect(sendRequest()).rejects.toMatchObject({ failure: 'timeout' });
  });
});
