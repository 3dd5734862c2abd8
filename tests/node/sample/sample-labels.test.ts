import { getPrimaryRecord } from '@/models/medicine';
import { findDosing } from '@/storage/release/label-repository';
import { searchMolecularNames } from '@/storage/release/molecular-repository';

import { buildSampleRelease, type SampleRelease } from './sample-release';
import { findLabel, findMolecularProfile, readLabelDetail } from '../../support/label-detail';

let sample: SampleRelease;

beforeAll(async () => {
  sample = await buildSampleRelease('2027-06-15');
});

function getRecordKey(name: string, region: 'us' | 'eu') {
  return sample.getMedicine(name)[region]!.key;
}

async function getLabel(name: string, region: 'us' | 'eu') {
  return (await findLabel(sample.database, getRecordKey(name, region)))!;
}

describe('the sample labels', () => {
  test('Zerolyn has two EU presentations with their own indications and dosing', async () => {
    const { presentations } = await getLabel('Zerolyn', 'eu');
    expect(new Set(presentations.map(({ indication }) => indication.text)).size).toBe(2);
    expect(new Set(presentations.map(({ dosingId }) => dosingId)).size).toBe(2);
  });

  test('the first EU passage of Zerolyn badges KRAS G12C and not the excluded EGFR', async () => {
    const { presentations } = await getLabel('Zerolyn', 'eu');
    const { badges } = presentations[0]!.indication.passages[0]!;
    expect(badges.filter(({ category }) => category === 'biomarker')).toMatchObject([
      { label: 'KRAS G12C' },
    ]);
  });

  test('the second EU passage of Zerolyn may hold several indications', async () => {
    const { presentations } = await getLabel('Zerolyn', 'eu');
    expect(presentations[0]!.indication.passages[1]).toMatchObject({
      multiIndication: true,
      badges: [],
    });
  });

  test.each([
    ['us', 'table'],
    ['eu', 'omittedTable'],
  ] as const)('the %s dosing of Zerolyn has a block of kind %s', async (region, expectedKind) => {
    const { presentations } = await getLabel('Zerolyn', region);
    const blocks = await findDosing(sample.database, presentations[0]!.dosingId!);
    expect(blocks.map(({ kind }) => kind)).toContain(expectedKind);
  });

  test('only Pediavon has an age mismatch', async () => {
    const names: string[] = [];
    for (const { eu } of sample.medicines) {
      if (eu && (await findLabel(sample.database, eu.key))?.ageMismatch) names.push(eu.name);
    }
    expect(names).toEqual(['Pediavon']);
  });

  test('Epivanta has the text of the table only', async () => {
    expect((await getLabel('Epivanta', 'eu')).origin).toBe('table');
  });

  test('the pen makes Injexa a drug-device combination', () => {
    expect(sample.getMedicine('Injexa').eu?.isDrugDevice).toBe(true);
  });

  test('KRAS is the target of three medicines and only a biomarker of a fourth', async () => {
    const results = await searchMolecularNames(sample.database, 'KRAS');
    expect(
      results.map(({ medicine, matches }) => [getPrimaryRecord(medicine).name, matches[0]?.kind]),
    ).toEqual([
      ['Kravexa', 'target'],
      ['Sotrelia', 'target'],
      ['Zerolyn', 'target'],
      ['Panivecta', 'negativeBiomarker'],
    ]);
  });

  test('the EU label of Zerolyn has a testing sentence', async () => {
    const profile = await findMolecularProfile(sample.database, getRecordKey('Zerolyn', 'eu'));
    expect(profile.testingStatements).toMatchObject([
      { text: expect.stringContaining('validated test') },
    ]);
  });

  test('Zerolyn has an FDA companion diagnostic', async () => {
    const profile = await findMolecularProfile(sample.database, getRecordKey('Zerolyn', 'us'));
    expect(profile.diagnostics).toMatchObject([{ name: 'Veriquill KRAS G12C PCR Kit' }]);
  });
});

test('Artivane has a change of each section', async () => {
  const { eu, us } = sample.getMedicine('Artivane');
  const changes = await Promise.all(
    [eu, us].map(async ({ key }) => (await readLabelDetail(sample.database, key)).changes),
  );
  expect(changes.flat().map(({ section }) => section)).toEqual([
    'indications',
    'boxedWarning',
    'dosing',
  ]);
});
