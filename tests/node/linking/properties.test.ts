import * as fc from 'fast-check';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import { emaMedicineSchema, getEuRecordKey } from '@/models/eu/ema-medicine';

import {
  buildEmaMedicine,
  buildEuInput,
  buildEuRelease,
  buildRegisterPage,
} from '../../support/eu-builders';
import { buildUsRecord } from '../../support/us-builders';

fc.configureGlobal({ seed: 67, numRuns: 300 });

// Few values, so that namesakes, rivals, merges and splits are frequent.
const name = fc.constantFrom('Velmora', 'Velmora XR', 'Velmira', 'Tessaprin');
const ingredient = fc.constantFrom('velmoranib', 'velmoranib mesylate', 'tessaprine');
const date = fc.constantFrom(null, '2010-05-20', '2024-01-25', '2024-03-21', '2026-06-25');
const serialNumber = fc.constantFrom('9001', '9002', '9003', '9004');
const usKey = fc.constantFrom('us-1', 'us-2', 'us-3', 'us-4', 'us-5');

const emaMedicine = fc
  .record({
    productNumber: serialNumber.map((digits) => `EMEA/H/C/00${digits}`),
    name: fc.oneof(name, fc.constant('Nuvelmo (previously Velmora and Velmira)')),
    ingredient,
    status: fc.oneof(
      fc.constantFrom('authorised', 'opinion'),
      fc.constantFrom(...emaMedicineSchema.shape.status.options),
    ),
    opinionOutcome: fc.constantFrom(null, 'positive', 'negative'),
    opinionDate: date,
    authorisationDate: date,
    endDate: date,
    isConditional: fc.boolean(),
    isExceptional: fc.boolean(),
  })
  .map(buildEmaMedicine);
const registerEntry = fc.record({
  name,
  euNumber: serialNumber.map((digits) => `EU/1/26/${digits}`),
});
const registerPage = fc
  .record({ serialNumber, authorisationDate: date, switchDate: date })
  .map((page) => buildRegisterPage({ ...page, recordKey: `eu-00${page.serialNumber}` }));
const usRecord = fc
  .record({
    key: usKey,
    aliasKeys: fc.array(usKey, { maxLength: 1 }),
    name,
    ingredient,
    approvalDate: date,
  })
  .map(buildUsRecord);

const sources = fc.record({
  medicines: fc.uniqueArray(emaMedicine, { selector: (row) => row.productNumber }),
  entries: fc.uniqueArray(registerEntry, { selector: (entry) => entry.euNumber }),
  pages: fc.uniqueArray(registerPage, { selector: (page) => page.serialNumber }),
  usRecords: fc.uniqueArray(usRecord, { selector: (record) => record.key }),
});

function buildRelease({ usRecords, ...euSources }, previousRelease = null) {
  return buildEuRelease(buildEuInput({ ...euSources, previousRelease }), usRecords);
}

function listRecordKeys({ us, eu }) {
  return compact([us?.key, eu?.key]);
}

function assertForTwoReleases(assertion) {
  fc.assert(
    fc.property(sources, sources, (previousSources, currentSources) => {
      const previous = buildRelease({ ...previousSources, date: '2026-08-01' });
      assertion({ previous, currentSources, current: buildRelease(currentSources, previous) });
    }),
  );
}

test('reconciling twice changes nothing', () => {
  assertForTwoReleases(({ currentSources, current }) => {
    expect(buildRelease(currentSources, current)).toEqual(current);
  });
});

test('the order of the rows does not matter', () => {
  assertForTwoReleases(({ previous, currentSources, current }) => {
    const reversedSources = Object.entries(currentSources).map(([sourceName, rows]) => [
      sourceName,
      [...rows].reverse(),
    ]);
    expect(buildRelease(Object.fromEntries(reversedSources), previous)).toEqual(current);
  });
});

test('no id is lost while one of its records remains', () => {
  assertForTwoReleases(({ previous, current }) => {
    const recordKeys = current.medicines.flatMap(listRecordKeys);
    const expectedAliases = previous.medicines
      .filter((medicine) => listRecordKeys(medicine).some((key) => recordKeys.includes(key)))
      .flatMap((medicine) => [medicine.id, ...medicine.aliases]);
    expect(current.medicines.flatMap((medicine) => medicine.aliases)).toEqual(
      expect.arrayContaining(expectedAliases),
    );
  });
});

test('no alias resolves to two medicines', () => {
  assertForTwoReleases(({ current }) => {
    const aliases = current.medicines.flatMap((medicine) => medicine.aliases);
    expect(aliases).toEqual(uniq(aliases));
  });
});

test('every record is in exactly one medicine', () => {
  assertForTwoReleases(({ currentSources, current }) => {
    const euKeys = currentSources.medicines.map((row) => getEuRecordKey(row.productNumber));
    const usKeys = currentSources.usRecords.map((record) => record.key);
    expect(current.medicines.flatMap(listRecordKeys).sort()).toEqual([...euKeys, ...usKeys].sort());
  });
});
