import { SOURCES } from '@release/sources';

import { startLiveRun } from '../support/live-run';
import { setUpTemporaryDirectories } from '../support/temporary-directory';
import { buildCaptureRoutes } from './provider-routes';

const createDirectory = setUpTemporaryDirectories();
let run;

beforeAll(async () => {
  run = await startLiveRun(buildCaptureRoutes(), '2027-01-09', createDirectory);
  await run.fetchAndPublish();
  await run.installRelease();
});

afterAll(() => run.close());

test.each(SOURCES.map(({ id }) => id).filter((id) => id !== 'action-dates'))(
  '%s reaches the app',
  async (sourceId) => {
    const { fetchError, keptCount } = await run.getReport(sourceId);
    expect(fetchError).toBeNull();
    expect(keptCount).toBeGreaterThan(0);
  },
);

test("a medicine has both regulators' dates", async () => {
  expect(await run.findMedicine('Lumykras')).toMatchObject({
    us: { name: 'Lumakras', approvalDate: '2021-05-28' },
    eu: { status: 'authorised', statusDate: '2022-01-06' },
  });
});

test.each([
  ['Kymriah', 'eu', /B-cell acute lymphoblastic leukaemia/],
  ['Shingrix', 'us', /herpes zoster/],
])('%s has its %s label', async (name, region, indication) => {
  const label = await run.findLabel((await run.findMedicine(name))[region]);
  expect(label.origin).toBe('label');
  expect(label.presentations[0].indication.text).toMatch(indication);
});
