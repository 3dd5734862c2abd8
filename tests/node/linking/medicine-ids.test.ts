import { linkMedicines } from '@release/records/linking/link-medicines';

import { buildEuInput, buildEuRecord, buildEuRelease } from '../../support/eu-builders';
import { buildUsRecord } from '../../support/us-builders';

const EU = buildEuRecord({ key: 'eu-1' });
const US = buildUsRecord({ key: 'us-1', name: EU.name, ingredient: EU.ingredient });
const UNRELATED_US = { ...US, name: 'Tessaprin', ingredient: 'tessaprine' };

/** Links each list of records as one release after the other, and returns the last medicines. */
function linkReleases(...releases) {
  let previousRelease = buildEuRelease(buildEuInput());
  for (const records of releases) {
    const usRecords = records.filter((record) => record.key.startsWith('us-'));
    const euRecords = records.filter((record) => record.key.startsWith('eu-'));
    const medicines = linkMedicines(usRecords, euRecords, buildEuInput({ previousRelease }));
    previousRelease = { ...previousRelease, medicines };
  }
  return previousRelease.medicines;
}

test('a medicine keeps its id when it gains a region', () => {
  expect(linkReleases([US], [US, EU])).toMatchObject([{ id: 'us-1', aliases: ['eu-1', 'us-1'] }]);
});

test('both ids resolve after two medicines merge', () => {
  expect(linkReleases([UNRELATED_US, EU], [US, EU])).toMatchObject([{ aliases: ['eu-1', 'us-1'] }]);
});

test('an announced medicine keeps its id once it has an application', () => {
  const announced = { ...US, key: 'us-name-velmora' };
  expect(linkReleases([announced], [{ ...US, aliasKeys: [announced.key] }], [US])).toMatchObject([
    { id: 'us-name-velmora', aliases: ['us-1', 'us-name-velmora'] },
  ]);
});

test('after a split, each alias follows the record of its region', () => {
  expect(linkReleases([{ ...US, aliasKeys: ['us-former'] }, EU], [UNRELATED_US, EU])).toMatchObject(
    [
      { id: 'eu-1', aliases: ['eu-1'] },
      { id: 'us-1', aliases: ['us-1', 'us-former'] },
    ],
  );
});

test('an id stays when the record that it came from leaves the release', () => {
  expect(linkReleases([US, EU], [US])).toMatchObject([{ id: 'eu-1', us: US, eu: null }]);
});

test("a record's own key is never another medicine's alias", () => {
  expect(linkReleases([US, { ...UNRELATED_US, key: 'us-2', aliasKeys: ['us-1'] }])).toMatchObject([
    { id: 'us-1', aliases: ['us-1'] },
    { id: 'us-2', aliases: ['us-2'] },
  ]);
});

describe('when a new EU application replaces a refused one in the pair', () => {
  const REFUSED = { ...EU, status: 'refused' };
  const NEW_APPLICATION = { ...EU, key: 'eu-2', status: 'positiveOpinion' };

  test.each([
    ['began as a pair', []],
    ['was merged from two', [UNRELATED_US, REFUSED]],
  ])('a medicine that %s keeps its id', (_, firstRecords) => {
    const [{ id }] = linkReleases(firstRecords, [US, REFUSED]);
    const medicines = linkReleases(firstRecords, [US, REFUSED], [US, REFUSED, NEW_APPLICATION]);
    expect(medicines.find((medicine) => medicine.id === id)).toMatchObject({
      us: US,
      eu: NEW_APPLICATION,
    });
  });
});
