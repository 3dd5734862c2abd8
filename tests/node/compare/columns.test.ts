import { buildRegionColumns } from '@/models/compare/comparison';
import type { Counterparts } from '@/models/counterparts';
import type { Medicine } from '@/models/medicine';
import type { Region } from '@/models/region';

import { buildEuRecord } from '../../support/eu-builders';
import { buildUsRecord } from '../../support/us-builders';

const EU_ONLY: Medicine = { id: 'eu-1', eu: buildEuRecord({ status: 'authorised' }), us: null };
const US_ONLY: Medicine = { id: 'us-1', eu: null, us: buildUsRecord({ status: 'approved' }) };

function getUsAbsence(
  medicine: Medicine,
  counterparts: Partial<Counterparts> = {},
  coveredRegions: Region[] = ['US', 'EU'],
) {
  const columns = buildRegionColumns(
    { medicine, regions: [], isCritical: false },
    { medicines: [], hasUsGenerics: false, ...counterparts },
    coveredRegions,
  );
  return columns.find((column) => column.region === 'US')?.absence;
}

test('with nothing of the same ingredients, the region is not authorised', () => {
  expect(getUsAbsence(EU_ONLY)).toEqual({ kind: 'notAuthorised' });
});

test('a product with the same ingredients is offered instead', () => {
  expect(getUsAbsence(EU_ONLY, { medicines: [US_ONLY] })).toMatchObject({
    kind: 'noMatch',
    counterparts: { medicines: [US_ONLY] },
  });
});

test('a US generic rules out "not authorised"', () => {
  expect(getUsAbsence(EU_ONLY, { hasUsGenerics: true })?.kind).toBe('noMatch');
});

test('a region that the release does not cover is never "not authorised"', () => {
  expect(getUsAbsence(EU_ONLY, {}, ['EU'])?.kind).toBe('noMatch');
});

test('an approved medicine without label text says that the label is missing', () => {
  expect(getUsAbsence(US_ONLY)).toEqual({ kind: 'labelMissing' });
});
