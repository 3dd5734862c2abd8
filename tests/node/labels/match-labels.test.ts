import type { UsRecord } from '@/models/us/us-record';
import { markDrugDevices } from '@release/labels/mark-drug-devices';
import { matchLabels } from '@release/labels/match-labels';
import { euLabelsSource } from '@release/sources/labels/eu-labels';
import type { EuLabelRow, UsLabelRow } from '@release/sources/labels/label-rows';
import { usLabelsSource } from '@release/sources/labels/us-labels';

import { buildEmaMedicine, buildEuInput, buildEuRecord, setRows } from '../../support/eu-builders';
import {
  buildEuLabelRow,
  buildLabelChange,
  buildPresentation,
  buildRecordLabel,
  buildUsLabelRow,
} from '../../support/label-builders';
import { buildUsRecord } from '../../support/us-builders';

describe('EU', () => {
  function matchRows(rows: EuLabelRow[], medicine = buildEmaMedicine()) {
    const input = buildEuInput({ medicines: [medicine] });
    setRows(input.snapshots, euLabelsSource, rows);
    return matchLabels([], [buildEuRecord()], input).get('eu-009001');
  }

  test('matches any spelling of the product number', () => {
    expect(matchRows([buildEuLabelRow({ productNumber: 'EMEA/H/C009001' })])).toMatchObject({
      origin: 'label',
      presentations: [buildPresentation()],
    });
  });

  test.each([
    ['no label is held', []],
    ['the PDF was unreadable', [buildEuLabelRow({ presentations: [] })]],
  ])("uses the table's text and date when %s", (_, rows) => {
    expect(matchRows(rows, buildEmaMedicine({ indication: 'Treatment of gout.' }))).toMatchObject({
      origin: 'table',
      presentations: [
        { indicationText: 'Treatment of gout.', retrievedDate: '2026-09-01', dosing: [] },
      ],
    });
  });

  test('keeps a change for a year', () => {
    const changes = ['2025-08-31', '2025-09-01'].map((date) => buildLabelChange({ date }));
    expect(matchRows([buildEuLabelRow({ changes })]).changes).toEqual([changes[1]]);
  });

  test('gives no label to a record that was never authorised', () => {
    const input = buildEuInput();
    setRows(input.snapshots, euLabelsSource, [buildEuLabelRow()]);
    expect(matchLabels([], [buildEuRecord({ status: 'refused' })], input).size).toBe(0);
  });

  test('moves a stored label from a refused application to its authorised namesake', () => {
    const productNumber = 'EMEA/H/C/000700';
    const refused = buildEmaMedicine({ productNumber, status: 'refused' });
    const input = buildEuInput({ medicines: [refused, buildEmaMedicine()] });
    setRows(input.snapshots, euLabelsSource, [
      buildEuLabelRow({ productNumber, updatedAt: '2026-05-01T09:00:00Z' }),
    ]);
    expect(matchLabels([], [buildEuRecord()], input).get('eu-009001').presentations).toMatchObject([
      { provenance: { source: 'ema', date: '2026-05-01' } },
    ]);
  });

  test('gives no label when the table has no text either', () => {
    expect(matchRows([], buildEmaMedicine({ indication: null }))).toBeUndefined();
  });
});

describe('US', () => {
  const VELTRANA = buildUsRecord();
  const REPACKAGED = { isRepackaged: true, labeler: 'Harbor Repack' };
  const SECOND_BRAND = buildUsRecord({ key: 'us-900001-orvexa', name: 'Orvexa' });

  function matchRows(rows: Partial<UsLabelRow>[], records: UsRecord[] = [VELTRANA]) {
    const input = buildEuInput();
    setRows(input.snapshots, usLabelsSource, rows.map(buildUsLabelRow));
    return matchLabels(records, [], input).get(records[0].key);
  }

  const listSetIds = (...parameters: Parameters<typeof matchRows>) =>
    matchRows(...parameters)?.presentations.map(({ sourceUrl }) =>
      new URL(sourceUrl).searchParams.get('setid'),
    );

  test.each([
    ["a repackager's", REPACKAGED],
    ["a distributor's", { labeler: 'Harbor Supply' }],
    ['an unbranded', { brandNames: ['Veltranib'] }],
  ])("prefers the holder's branded label to %s newer one", (_, overrides) => {
    expect(listSetIds([{}, { setId: 'set-2', effectiveDate: '2026-07-01', ...overrides }])).toEqual(
      ['set-1'],
    );
  });

  test("marks a repackager's label, and publishes none of its changes", () => {
    expect(matchRows([{ ...REPACKAGED, changes: [buildLabelChange()] }])).toMatchObject({
      presentations: [{ provenance: REPACKAGED }],
      changes: [],
    });
  });

  test("marks an unmarked label by its labeler's other labels", () => {
    const otherLabel = { ...REPACKAGED, applicationNumbers: ['NDA900009'] };
    const label = matchRows([{ ...REPACKAGED, isRepackaged: false }, otherLabel, otherLabel]);
    expect(label.presentations[0].provenance.isRepackaged).toBe(true);
  });

  test("does not mark the holder's own relabelled product", () => {
    expect(matchRows([{ isRepackaged: true }]).presentations[0].provenance.isRepackaged).toBe(
      false,
    );
  });

  test('knows the holder behind a trading name', () => {
    const tradingName = { labeler: 'Dexa Products', registrant: 'Norvane and Company' };
    const distributor = { setId: 'set-2', labeler: 'Harbor Supply', effectiveDate: '2026-07-01' };
    expect(listSetIds([tradingName, distributor])).toEqual(['set-1']);
  });

  test("prefers a new owner's label to the retired one", () => {
    expect(listSetIds([{ isRetired: true }, { setId: 'set-2', labeler: 'Aldane' }])).toEqual([
      'set-2',
    ]);
  });

  test("shows the holder's label of each dose form", () => {
    expect(listSetIds([{}, { setId: 'set-2', form: 'Injection' }])).toEqual(['set-2', 'set-1']);
  });

  test('ignores a document without prescribing text', () => {
    expect(matchRows([{ indicationText: '' }])).toBeUndefined();
  });

  test('takes the newer of two equal labels', () => {
    expect(listSetIds([{ effectiveDate: '2026-07-01' }, { setId: 'set-2' }])).toEqual(['set-1']);
  });

  test("gives an application's second brand its own label", () => {
    const rows = [{}, { setId: 'set-2', brandNames: ['ORVEXA'] }];
    expect(listSetIds(rows, [SECOND_BRAND, VELTRANA])).toEqual(['set-2']);
  });

  test("never gives a record another brand's label", () => {
    expect(matchRows([{}], [SECOND_BRAND])).toBeUndefined();
  });

  test.each(['Veltrana Starter Pack', 'Veltranib'])(
    'gives the only brand the label named "%s"',
    (brandName) => {
      expect(listSetIds([{ brandNames: [brandName] }])).toEqual(['set-1']);
    },
  );

  test('gives an unbranded label to neither of two brands', () => {
    expect(matchRows([{ brandNames: ['Veltranib'] }], [VELTRANA, SECOND_BRAND])).toBeUndefined();
  });

  test.each([
    ['its own label', {}, [], false],
    ['only an unbranded label', { brandNames: ['Veltranib'] }, [], true],
    ['no label under its other name', {}, ['Veltrana Cosmetic'], true],
  ])(
    'tells whether a brand with %s may have other presentations',
    (_, row, otherNames, expected) => {
      expect(matchRows([row], [buildUsRecord({ otherNames })]).mayHaveOtherPresentations).toBe(
        expected,
      );
    },
  );

  describe('a brand with two applications', () => {
    const applicationNumbers = ['NDA900001', 'NDA900005'];
    const records = [buildUsRecord({ applicationNumbers })];

    test('has a presentation for each label', () => {
      const rows = [{}, { setId: 'set-2', applicationNumbers: ['NDA900005'] }];
      expect(listSetIds(rows, records)).toEqual(['set-1', 'set-2']);
    });

    test('shows once a label that covers both', () => {
      expect(listSetIds([{ applicationNumbers }], records)).toEqual(['set-1']);
    });

    test('may have other presentations when one has no label', () => {
      expect(matchRows([{}], records).mayHaveOtherPresentations).toBe(true);
    });
  });
});

describe('Drug+Device', () => {
  function markForms(forms: (string | null)[], otherForms?: string[]) {
    const label = buildRecordLabel({
      presentations: forms.map((form) => buildPresentation({ form })),
      otherForms,
    });
    return markDrugDevices([buildEuRecord()], new Map([['eu-009001', label]]))[0].isDrugDevice;
  }

  test.each([
    ['solution for injection in pre-filled pen', true],
    ['solution for injection in pre‑filled syringe', true],
    ['inhalation powder, hard capsules', true],
    ['intravitreal implant', true],
    ['transdermal patch', true],
    ['oral suspension', false],
    ['nebuliser solution', false],
    [null, null],
  ])('reads the form "%s" as %s', (form, expected) => {
    expect(markForms([form])).toBe(expected);
  });

  test('is set by any one presentation', () => {
    expect(markForms(['tablets', null, 'pre-filled syringe'])).toBe(true);
  });

  test('is set by a presentation whose text is not held', () => {
    expect(markForms(['tablets'], ['pre-filled syringe'])).toBe(true);
  });

  test('is unknown without a label', () => {
    expect(markDrugDevices([buildEuRecord()], new Map())[0].isDrugDevice).toBeNull();
  });
});
