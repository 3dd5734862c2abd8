import { getUtcDate } from '@/models/calendar-date';
import type { LinkedMedicine } from '@/models/medicine';
import { createUsApprovalsConfirmation } from '@/services/confirmations/us-approvals';
import { createHttpClient } from '@/services/http-client';
import { listEvents } from '@/storage/release/event-repository';
import {
  findMedicine,
  insertMedicines,
  listLinkedMedicines,
} from '@/storage/release/medicine-repository';

import { buildEuRecord } from '../../support/eu-builders';
import { setUpProviders } from '../../support/live-builders';
import { addEventIds } from '../../support/event-builders';
import { createReleaseDatabase } from '../../support/release-database';
import {
  buildActionDate,
  buildAnnouncement,
  buildApplication,
  buildOpenFdaApplication,
  buildProduct,
  buildSubmission,
} from '../../support/us-builders';
import {
  buildRecords,
  buildUsMedicine,
  buildUsMetadata,
  type UsRows,
} from '../../support/us-sources';

const servedRecords: { 'drug/drugsfda'?: object[] } = {};
const providers = setUpProviders({ records: servedRecords });
const httpClient = createHttpClient(fetch);
const getConfirmation = () => createUsApprovalsConfirmation(httpClient, providers.getUrl());

describe('fetchPayload', () => {
  function fetchPayload(results: object[], drugsFdaDate: string | null = '2024-03-10') {
    servedRecords['drug/drugsfda'] = results;
    return getConfirmation().fetchPayload(buildUsMetadata(drugsFdaDate), '2024-03-20');
  }

  const buildResult = (...submissions: object[]) => buildOpenFdaApplication({ submissions });

  afterEach(() => jest.restoreAllMocks());

  test('returns a recent original approval', async () => {
    expect(await fetchPayload([buildOpenFdaApplication()])).toEqual([buildApplication()]);
  });

  test("returns an approval dated shortly before the release's data", async () => {
    expect(await fetchPayload([buildResult(buildSubmission('2024-02-20'))])).toHaveLength(1);
  });

  test.each(['2019-01-07', null])(
    'looks back at most a year from a release dated %s',
    async (drugsFdaDate) => {
      const results = ['2023-03-01', '2023-04-03'].map((date) =>
        buildResult(buildSubmission(date)),
      );
      expect(await fetchPayload(results, drugsFdaDate)).toMatchObject([
        { approvalDate: '2023-04-03' },
      ]);
    },
  );

  test('leaves out ANDAs', async () => {
    expect(
      await fetchPayload([buildOpenFdaApplication({ application_number: 'ANDA900001' })]),
    ).toEqual([]);
  });

  test('leaves out a result whose conditions match different submissions', async () => {
    const result = buildResult(
      buildSubmission('2024-03-14', 'ORIG', 'TA'),
      buildSubmission('2024-03-15', 'SUPPL'),
    );
    expect(await fetchPayload([result])).toEqual([]);
  });

  test('does not download old medicines that have a new supplement', async () => {
    const getJson = jest.spyOn(httpClient, 'getJson');
    await fetchPayload([
      buildOpenFdaApplication(),
      buildResult(buildSubmission('2010-02-09'), buildSubmission('2024-03-15', 'SUPPL')),
    ]);
    expect((await getJson.mock.results[0]?.value).results).toHaveLength(1);
  });

  test.each([
    [230, 230],
    [640, 500],
  ])('pages through %i results and returns %i', async (resultCount, expectedCount) => {
    const results = Array.from({ length: resultCount }, (_, index) =>
      buildOpenFdaApplication({ application_number: `NDA${900000 + index}` }),
    );
    expect(await fetchPayload(results)).toHaveLength(expectedCount);
  });

  test('skips one malformed result', async () => {
    expect(
      await fetchPayload([buildOpenFdaApplication({ products: 7 }), buildOpenFdaApplication()]),
    ).toHaveLength(1);
  });

  test('rejects a reply in which every result is malformed', async () => {
    await expect(fetchPayload([buildOpenFdaApplication({ products: 7 })])).rejects.toThrow(
      'unknown format',
    );
  });
});

describe('applyPayload', () => {
  const buildMedicines = (rows: UsRows) => buildRecords(rows).map(buildUsMedicine);

  function addEuRecord(medicine: LinkedMedicine, index: number): LinkedMedicine {
    const key = `eu-${index}`;
    return {
      ...medicine,
      id: key,
      eu: buildEuRecord({ key }),
      aliases: [key, ...medicine.aliases],
    };
  }

  async function applyPayload(
    medicines: LinkedMedicine[],
    payload: unknown = [buildApplication()],
  ) {
    const database = await createReleaseDatabase();
    await insertMedicines(database, medicines);
    await getConfirmation().applyPayload(database, payload);
    return database;
  }

  // Only the approval, which holds both the brand and the ingredient, ties these two together.
  const twoPendingMedicines = buildMedicines({
    actionDates: [buildActionDate(), buildActionDate({ product: 'veltranib' })],
  });

  test('adds an approval that the release lacks', async () => {
    expect(await listLinkedMedicines(await applyPayload([]))).toMatchObject(
      addEventIds(buildMedicines({ applications: [buildApplication()] })),
    );
  });

  test('reports the event of a new approval today, whatever its date', async () => {
    expect(await listEvents(await applyPayload([]), {})).toMatchObject([
      { id: 'US:approval', applicationNumber: 'NDA900001', reportedDate: getUtcDate(new Date()) },
    ]);
  });

  test('turns an announced record into the one that the builder would make, under the same id', async () => {
    const novel = [buildAnnouncement()];
    const [expectedRecord] = buildRecords({ novel, applications: [buildApplication()] });
    expect(await listLinkedMedicines(await applyPayload(buildMedicines({ novel })))).toMatchObject(
      addEventIds([
        {
          id: 'us-name-veltrana',
          us: expectedRecord,
          eu: null,
          aliases: ['us-900001', 'us-name-veltrana'],
        },
      ]),
    );
  });

  test('keeps the EU record of the medicine', async () => {
    const database = await applyPayload(
      buildMedicines({ novel: [buildAnnouncement()] }).map(addEuRecord),
    );
    expect(await listLinkedMedicines(database)).toMatchObject([
      { id: 'eu-0', eu: { key: 'eu-0' }, us: { status: 'approved' } },
    ]);
  });

  test('adds a new application to its approved brand', async () => {
    const applications = [
      buildApplication({ applicationNumber: 'NDA800001', approvalDate: '2010-02-09' }),
    ];
    expect(
      await listLinkedMedicines(await applyPayload(buildMedicines({ applications }))),
    ).toMatchObject([
      { us: { approvalDate: '2010-02-09', applicationNumbers: ['NDA800001', 'NDA900001'] } },
    ]);
  });

  test('leaves alone an application that the release has', async () => {
    const medicines = buildMedicines({ applications: [buildApplication()] });
    const database = await applyPayload(medicines, [
      buildApplication({ products: [buildProduct('VELTRANIB')] }),
    ]);
    expect(await listLinkedMedicines(database)).toMatchObject(addEventIds(medicines));
  });

  test('resolves the id of a medicine that was merged away', async () => {
    const database = await applyPayload(twoPendingMedicines);
    expect(await findMedicine(database, 'us-action-norvane-veltranib')).toMatchObject({
      id: 'us-action-norvane-veltrana',
      us: { status: 'approved' },
    });
  });

  test('loses no EU record when two paired records merge', async () => {
    const database = await applyPayload(twoPendingMedicines.map(addEuRecord));
    expect(await listLinkedMedicines(database)).toMatchObject([
      { id: 'eu-0', us: { status: 'approved' } },
      { id: 'eu-1', us: null },
    ]);
  });

  test('changes nothing when applied again', async () => {
    const database = await applyPayload(twoPendingMedicines);
    const expectedMedicines = await listLinkedMedicines(database);
    await getConfirmation().applyPayload(database, [buildApplication()]);
    expect(await listLinkedMedicines(database)).toEqual(expectedMedicines);
  });

  test('rejects an invalid payload', async () => {
    await expect(applyPayload([], [{ applicationNumber: 7 }])).rejects.toThrow('applicationNumber');
  });
});
