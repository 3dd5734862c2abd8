import mapValues from 'lodash/mapValues';

import { buildAndPublish } from '@release/commands/build-and-publish';
import { fetchSources } from '@release/archive/fetch-sources';
import { loadHistory } from '@release/archive/history-store';
import { SOURCES } from '@release/sources';

import { inspectRelease } from '../../support/child-processes';
import { startProviderStandIn } from '../../support/provider-stand-in';
import { setUpTemporaryDirectories } from '../../support/temporary-directory';
import { buildProviderReplies } from './provider-replies';

const TODAY = '2026-07-06';

const createDirectory = setUpTemporaryDirectories();
const sourcesDirectory = createDirectory();
const outputDirectory = createDirectory();
let standIn;
let firstRelease;
let printedMedicines;

async function fetchAndPublish() {
  const snapshots = await fetchSources(sourcesDirectory, SOURCES, {
    today: TODAY,
    actionDatesFile: 'release/action-dates.csv',
    contact: standIn.downloadSettings.contact,
    labelBudget: 8,
    registerPageBudget: 25,
    downloadBytes: standIn.downloadBytes,
    sleep: async () => {},
    reportProgress: () => {},
  });
  await buildAndPublish(
    snapshots,
    { archiveDirectory: sourcesDirectory, outputDirectory },
    new Date(TODAY),
  );
  return loadHistory(sourcesDirectory);
}

function findReport({ metadata }, sourceId) {
  return metadata.sources.find((report) => report.id === sourceId);
}

const DOWNLOADED_SOURCE_IDS = SOURCES.map(({ id }) => id).filter((id) => id !== 'action-dates');

beforeAll(async () => {
  for (const method of ['log', 'error', 'table']) jest.spyOn(console, method).mockImplementation();
  standIn = await startProviderStandIn(await buildProviderReplies());
  firstRelease = await fetchAndPublish();
  printedMedicines = inspectRelease(outputDirectory);
});

afterAll(() => standIn.close());

test.each(DOWNLOADED_SOURCE_IDS)('%s is downloaded and read', (sourceId) => {
  const report = findReport(firstRelease, sourceId);
  expect(report).toMatchObject({ fetchError: null, rejectedCount: 0 });
  expect(report.keptCount).toBeGreaterThan(0);
});

test('the release joins what the sources say', () => {
  expect(printedMedicines).toMatchObject([
    {
      name: 'Velmora',
      unionRegisterConfirmed: true,
      authHistory: [
        { type: 'conditional', date: '2024-03-04' },
        { type: 'standard', date: '2026-04-24' },
      ],
      critical: true,
      flags: { drugDevice: false },
    },
    { name: 'Veltrana', usApprovalDate: '2024-03-14', novel: true },
    { name: 'Quorzel', usApprovalDate: '2015-06-17' },
    { name: 'Dermavex', status: 'approved', cgt: true },
    { name: 'Nuvexa', status: 'announced', novel: true },
    { name: 'Orbexa', status: 'announced', novel: true },
    { name: 'Tessaprin', status: 'announced', novel: false },
  ]);
});

describe('when every provider then sends an error page with status 200', () => {
  let secondRelease;

  beforeAll(async () => {
    const sendErrorPage = (_request, response) =>
      response.send('<html><body>Service unavailable</body></html>');
    Object.assign(
      standIn.routes,
      mapValues(standIn.routes, () => sendErrorPage),
    );
    secondRelease = await fetchAndPublish();
  });

  // The pages are stored, and are not requested again.
  test.each(DOWNLOADED_SOURCE_IDS.filter((id) => !id.endsWith('-pages')))(
    '%s keeps its last good copy and names the cause',
    (sourceId) => {
      expect(findReport(secondRelease, sourceId)).toEqual({
        ...findReport(firstRelease, sourceId),
        fetchError: expect.stringMatching(/error page|not valid JSON/),
      });
    },
  );

  test('no medicine changes', () => {
    expect(secondRelease.medicines).toEqual(firstRelease.medicines);
  });
});
