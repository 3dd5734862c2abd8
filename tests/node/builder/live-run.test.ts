import { EventEmitter, once } from 'node:events';

import { getUtcDate } from '@/models/calendar-date';
import { findComparison } from '@/storage/release/comparison-repository';

import { startLiveRun } from '../../support/live-run';
import { redirectToApology } from '../../support/provider-stand-in';
import { setUpTemporaryDirectories } from '../../support/temporary-directory';
import { buildProviderReplies } from './provider-replies';

const createDirectory = setUpTemporaryDirectories();
let run;

beforeEach(async () => {
  run = await startLiveRun(await buildProviderReplies(), '2026-07-06', createDirectory);
});
afterEach(() => run.close());

function replaceRoutes(urlPattern: RegExp, createHandler) {
  for (const [url, reply] of Object.entries(run.standIn.routes)) {
    if (urlPattern.test(url)) run.standIn.routes[url] = createHandler(reply);
  }
}

async function installAndFindEuLabel() {
  await run.installRelease();
  return run.findLabel((await run.findMedicine('Velmora')).eu);
}

test('the lists reach the app while a label is pending, and the label follows', async () => {
  const events = new EventEmitter();
  const labelAvailability = once(events, 'labelAvailable');
  replaceRoutes(/\.pdf$/, (pdf) => async (_request, response) => {
    await labelAvailability;
    response.end(pdf);
  });

  const completion = run.fetchAndPublish({ onPublished: () => events.emit('published') });
  await Promise.race([once(events, 'published'), completion]);
  expect(await installAndFindEuLabel()).toMatchObject({ origin: 'table' });

  events.emit('labelAvailable');
  await completion;
  expect(await installAndFindEuLabel()).toMatchObject({
    presentations: [{ indication: { text: 'Treatment of gout in adults.' } }],
  });
});

test('what has arrived is published at each interval while a host is slow', async () => {
  const events = new EventEmitter();
  replaceRoutes(/rss\.xml$/, (feed) => async (_request, response) => {
    await once(events, 'published');
    response.end(feed);
  });
  const onPublished = jest.fn(() => events.emit('published'));
  await run.fetchAndPublish({ onPublished, publishIntervalMilliseconds: 100 });
  expect(onPublished.mock.calls.length).toBeGreaterThan(2);
});

test("FDA's apology page reaches the app as a refusal, with the last good copy", async () => {
  await run.fetchAndPublish();
  replaceRoutes(/www\.fda\.gov/, () => redirectToApology);
  await run.fetchAndPublish();
  await run.installRelease();
  expect(await run.getReport('cell-gene-products')).toMatchObject({
    keptCount: 1,
    fetchError: expect.stringContaining('refused the request with its apology page'),
  });
});

test('without the Purple Book, no medicine reads as not authorised in the US', async () => {
  replaceRoutes(/PurpleBook/, () => redirectToApology);
  await run.fetchAndPublish();
  await run.installRelease();
  const { id } = await run.findMedicine('Velmora');
  const { columns } = await run.runQuery((database) =>
    findComparison(database, [id], 'EU', getUtcDate(new Date())),
  );
  expect(columns[1].absence.doubtfulSources.map(({ id }) => id)).toContain('purple-book');
});

test("a first run ends without a release when EMA's table stays throttled", async () => {
  replaceRoutes(/ema\.europa\.eu/, () => (_request, response) => response.sendStatus(429));
  await expect(run.fetchAndPublish()).rejects.toThrow('EMA medicines table');
});
