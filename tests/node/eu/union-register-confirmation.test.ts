import { once } from 'node:events';

import express from 'express';
import range from 'lodash/range';

import { createUnionRegisterConfirmation } from '@/services/confirmations/union-register';
import { createHttpClient } from '@/services/http-client';
import { listEvents } from '@/storage/release/event-repository';
import {
  findMedicine,
  insertMedicines,
  listLinkedMedicines,
} from '@/storage/release/medicine-repository';
import { insertReleaseMetadata } from '@/storage/release/metadata-repository';
import {
  buildRegisterFromRecords,
  createUnionRegisterRouter,
} from '@dev/stand-in/union-register-router';

import {
  buildEmaMedicine,
  buildEmaOpinion,
  buildEuInput,
  buildEuRelease,
  buildRegisterEntry,
} from '../../support/eu-builders';
import { addEventIds } from '../../support/event-builders';
import { createReleaseDatabase } from '../../support/release-database';

const CHECK_DATE = '2026-09-03';
const TODAY = '2026-09-10';
const AUTHORISED_MEDICINES = range(10, 30).map((index) =>
  buildEmaMedicine({ productNumber: `EMEA/H/C/0080${index}`, name: `Product ${index}` }),
);
const MEDICINES = [buildEmaOpinion(), ...AUTHORISED_MEDICINES];
const ENTRIES = AUTHORISED_MEDICINES.map(({ name }, index) => ({
  name,
  euNumber: `EU/1/24/${8010 + index}`,
}));
const RELEASE = buildEuRelease(buildEuInput({ medicines: MEDICINES, entries: ENTRIES }));

let server;
let servedRegister;
let database;
let storedPayload;

beforeAll(async () => {
  server = express()
    .use(createUnionRegisterRouter(() => servedRegister))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterAll(() => once(server.close(), 'close'));

async function installPublishedRows() {
  database = await createReleaseDatabase();
  await insertReleaseMetadata(database, RELEASE.metadata);
  await insertMedicines(database, RELEASE.medicines);
}

beforeEach(async () => {
  storedPayload = undefined;
  await installPublishedRows();
});

async function runConfirmation(entries, date = CHECK_DATE, authorisationDates = {}) {
  servedRegister = { date, entries, authorisationDates };
  const confirmation = createUnionRegisterConfirmation(
    createHttpClient(fetch),
    `http://127.0.0.1:${server.address().port}`,
  );
  const payload = await confirmation.fetchPayload(
    RELEASE.metadata,
    TODAY,
    storedPayload,
    (operation) => operation(database),
  );
  storedPayload = JSON.parse(JSON.stringify(payload));
  await confirmation.applyPayload(database, storedPayload);
}

test('authorises an opinion that the Register now lists', async () => {
  await runConfirmation([...ENTRIES, buildRegisterEntry()]);
  expect((await findMedicine(database, 'eu-009001')).eu).toMatchObject({
    status: 'authorised',
    firstSeenInRegisterDate: CHECK_DATE,
  });
});

test("bounds a first sighting by the release's list", async () => {
  await runConfirmation([...ENTRIES, buildRegisterEntry()]);
  expect(await listEvents(database, { kinds: ['firstSeenInRegister'] })).toMatchObject([
    { id: 'EU:approval', earliestDate: '2026-09-01', date: CHECK_DATE },
  ]);
});

test("bounds a first sighting by the phone's own last check", async () => {
  await runConfirmation(ENTRIES);
  await runConfirmation([...ENTRIES, buildRegisterEntry()], TODAY);
  expect(await listEvents(database, { kinds: ['firstSeenInRegister'] })).toMatchObject([
    { earliestDate: CHECK_DATE, date: TODAY },
  ]);
});

test("takes the date of a newly listed product from the product's page", async () => {
  await runConfirmation([...ENTRIES, buildRegisterEntry()], CHECK_DATE, { 9001: '2026-08-20' });
  expect((await findMedicine(database, 'eu-009001')).eu).toMatchObject({
    authorisationDate: '2026-08-20',
    firstSeenInRegisterDate: null,
  });
});

test('keeps the date of a page at a later check', async () => {
  await runConfirmation([...ENTRIES, buildRegisterEntry()], CHECK_DATE, { 9001: '2026-08-20' });
  await installPublishedRows();
  await runConfirmation([...ENTRIES, buildRegisterEntry()], TODAY);
  expect((await findMedicine(database, 'eu-009001')).eu.authorisationDate).toBe('2026-08-20');
});

test('tags a product that the Register no longer lists', async () => {
  await runConfirmation(ENTRIES.slice(1));
  expect((await findMedicine(database, 'eu-008010')).eu.isConfirmedInRegister).toBe(false);
});

test('gives the same records as the builder', async () => {
  const entries = [...ENTRIES.slice(1), buildRegisterEntry()];
  await runConfirmation(entries);
  const expected = buildEuRelease(
    buildEuInput({ date: CHECK_DATE, medicines: MEDICINES, entries, previousRelease: RELEASE }),
  );
  expect(await listLinkedMedicines(database)).toMatchObject(addEventIds(expected.medicines));
});

test('keeps the first-seen date at a later check', async () => {
  await runConfirmation([...ENTRIES, buildRegisterEntry()]);
  await installPublishedRows();
  await runConfirmation([...ENTRIES, buildRegisterEntry()], TODAY);
  expect((await findMedicine(database, 'eu-009001')).eu.statusDate).toBe(CHECK_DATE);
});

test('ignores a list that is older than the one checked before', async () => {
  await runConfirmation([...ENTRIES, buildRegisterEntry()], TODAY);
  await installPublishedRows();
  await runConfirmation(ENTRIES);
  expect((await findMedicine(database, 'eu-009001')).eu.status).toBe('authorised');
});

test('a list dated in the future does not outlast the next check', async () => {
  await runConfirmation([...ENTRIES, buildRegisterEntry()], '2036-09-03');
  await installPublishedRows();
  await runConfirmation([...ENTRIES, buildRegisterEntry()]);
  expect((await findMedicine(database, 'eu-009001')).eu.statusDate).toBe(CHECK_DATE);
});

test('writes nothing when the Register agrees with the release', async () => {
  const insertSpy = jest.spyOn(database, 'insert');
  await runConfirmation(
    buildRegisterFromRecords(
      RELEASE.medicines.map(({ eu }) => eu),
      CHECK_DATE,
    ).entries,
  );
  expect(insertSpy).not.toHaveBeenCalled();
});

test('ignores a list that is older than the one in the release', async () => {
  await runConfirmation(ENTRIES.slice(1), '2026-08-01');
  expect(await listLinkedMedicines(database)).toMatchObject(addEventIds(RELEASE.medicines));
});

test('refuses a list that has lost a tenth of its rows', async () => {
  await expect(runConfirmation(ENTRIES.slice(2))).rejects.toThrow('it has 18 products, and had 20');
});
