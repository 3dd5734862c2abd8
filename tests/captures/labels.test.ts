import { readUsLabelResults } from '@dev/captures/labels/us-label-captures';
import { loadCaptures } from '@dev/captures/load-captures';
import { buildEuRecords } from '@release/records/eu/build-eu-records';
import { summariseLabel } from '@release/labels/label-summary';
import { markDrugDevices } from '@release/labels/mark-drug-devices';
import { matchLabels } from '@release/labels/match-labels';
import { usLabelsSource } from '@release/sources/labels/us-labels';
import { readTableMarkup } from '@dev/captures/labels/open-fda/table-markup';
import { buildUsRecords } from '@release/records/us/build-us-records';

import { joinDosingText } from '../support/label-builders';
import { CAPTURES_DIRECTORY } from './support';

async function loadLabels() {
  const snapshots = await loadCaptures({ capturesDirectory: CAPTURES_DIRECTORY });
  const input = { snapshots, previousRelease: null, today: '2027-01-08' };
  const euRecords = buildEuRecords(input).filter(({ status }) => status === 'authorised');
  const labels = matchLabels(buildUsRecords(input), euRecords, input);
  const results = await readUsLabelResults(CAPTURES_DIRECTORY);
  return {
    euMedicines: markDrugDevices(euRecords, labels).map((record) => ({
      ...record,
      label: labels.get(record.key),
    })),
    usLabels: snapshots
      .getRows(usLabelsSource)
      .filter(({ source }) => source === 'openFda')
      .map((row) => ({
        ...row,
        result: results.find((result) => result.set_id === row.setId),
      })),
  };
}

let captures: Awaited<ReturnType<typeof loadLabels>>;

beforeAll(async () => {
  captures = await loadLabels();
});

describe('EU labels', () => {
  const findMedicine = (name: string) =>
    captures.euMedicines.find((medicine) => medicine.name === name);

  test.each([
    ['Humira', 5, '2022-10-06'],
    ['Eliquis', 2, '2023-06-16'],
    ['Herceptin', 2, '2023-02-27'],
  ])('%s has all %i presentations, dated %s', (name, count, date) => {
    const { label } = findMedicine(name);
    expect(label.mayHaveOtherPresentations).toBe(false);
    expect(label.presentations.map(({ retrievedDate }) => retrievedDate)).toEqual(
      Array(count).fill(date),
    );
  });

  test('a label from the 2026 text has its dose form, and may have other presentations', () => {
    expect(findMedicine('Kalydeco').label).toMatchObject({
      mayHaveOtherPresentations: true,
      presentations: [{ form: expect.stringContaining('tablets') }],
    });
  });

  test.each([
    ['Baqsimi', true],
    ['Mounjaro', false],
    ['Kalydeco', false],
    ['Intuniv', false],
    ['Emend', false],
    ['Invanz', false],
    ['Truxima', true],
  ])('%s shows the age notice: %s', (name, expected) => {
    expect(summariseLabel(findMedicine(name).label).ageMismatch !== null).toBe(expected);
  });

  test.each([
    ['Baqsimi', '≥1 year'],
    ['Intuniv', '6 years to <18 years'],
    ['Rotarix', '6 to 24 weeks'],
    ['Lumykras', '≥18 years'],
    ['Kalydeco', null],
    ['Pradaxa', null],
    ['Lucentis', null],
    ['Nuceiva', null],
    ['Tremfya', null],
  ])('%s has the age limit %s', (name, expected) => {
    expect(summariseLabel(findMedicine(name).label).ageLimit).toBe(expected);
  });

  test.each([
    ['Kalydeco', /one morning tablet|no evening|< 30 kg/i],
    ['Eliquis', /Maximum daily|Dosing schedule/],
  ])('the dosing text of %s holds no table cell', (name, cellPattern) => {
    const dosing = findMedicine(name).label.presentations.flatMap(
      (presentation) => presentation.dosing,
    );
    expect(joinDosingText(dosing)).toContain('Missed dose');
    expect(joinDosingText(dosing)).not.toMatch(cellPattern);
  });

  test.each([
    ['Abseamed', /^Reticulocyte count|^150 IU/m],
    ['Cervarix', /Immunization and schedule/],
    ['Columvi', /For Grade 2: Tocilizumab/],
  ])('the dosing text of %s holds no stray line of a table', (name, linePattern) => {
    const [{ dosing }] = findMedicine(name).label.presentations;
    expect(joinDosingText(dosing)).toContain('Method of administration');
    expect(joinDosingText(dosing)).not.toMatch(linePattern);
  });

  test('no dose has a flattened power of ten', () => {
    const matches = captures.euMedicines
      .flatMap(({ label }) => label?.presentations ?? [])
      .flatMap(
        ({ dosing }) => joinDosingText(dosing).match(/\d ?[x×] ?10(?:[3-9]|1[0-5])\b.{0,9}/g) ?? [],
      );
    expect(matches).toEqual([]);
  });

  test.each([
    ['Ozempic', true],
    ['Trimbow', true],
    ['Humira', true],
    ['Eliquis', false],
    ['Casgevy', null],
  ])('%s is a Drug+Device product: %s', (name, expected) => {
    expect(findMedicine(name).isDrugDevice).toBe(expected);
  });
});

describe('flattened US labels', () => {
  const listBrands = (predicate: (label: (typeof captures.usLabels)[number]) => boolean) =>
    captures.usLabels.filter(predicate).map(({ brandNames }) => brandNames[0]);

  test('all that have indications and no SPL capture are read', () => {
    expect(captures.usLabels).toHaveLength(692);
  });

  test("the repackagers' are told from the others", () => {
    expect(listBrands(({ isRepackaged }) => isRepackaged)).toHaveLength(27);
  });

  test.each([/limitations? of use/i, /not indicated/])('none loses %s', (pattern) => {
    const hasLimitations = (content: unknown) => pattern.test(JSON.stringify(content));
    const brands = listBrands(
      ({ result, indicationText, dosing }) =>
        (hasLimitations(result.indications_and_usage) && !hasLimitations(indicationText)) ||
        (hasLimitations(result.dosage_and_administration) && !hasLimitations(dosing)),
    );
    expect(brands).toEqual([]);
  });

  test('at most 3% keep a pointer of the Highlights in their indications', () => {
    const brands = listBrands(({ indicationText }) =>
      /\(1(?:\.\d+)?[,)]/.test(indicationText.replace(/\[.*?\]/g, '')),
    );
    expect(brands.length / captures.usLabels.length).toBeLessThanOrEqual(0.03);
  });

  test('none keeps the run-on copy of a table', () => {
    const removeNonWords = (text: string) => text.normalize('NFKC').replace(/\W/g, '');
    const brands = listBrands(({ result, dosing }) =>
      (result.dosage_and_administration_table ?? [])
        .map((markup) => removeNonWords(readTableMarkup(markup).runOnText))
        .some(
          (tableText) =>
            tableText.length > 40 && removeNonWords(joinDosingText(dosing)).includes(tableText),
        ),
    );
    expect(brands).toEqual([]);
  });

  test('none has its whole dosing omitted', () => {
    expect(
      listBrands(({ dosing }) => dosing.length === 1 && dosing[0].kind === 'omittedTable'),
    ).toEqual([]);
  });
});
