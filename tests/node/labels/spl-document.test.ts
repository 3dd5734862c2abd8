import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { readSpl } from '@release/labels/documents/spl/read-spl';
import { findTargets } from '@release/labels/targets/find-targets';

import { runTypeScriptFile } from '../../support/child-processes';
import { buildPdf, buildRecordLabel, buildSmpcLines } from '../../support/label-builders';
import { buildIndications, buildSection, buildSpl } from '../../support/spl-builders';
import { setUpTemporaryDirectories } from '../../support/temporary-directory';

const createDirectory = setUpTemporaryDirectories();

const UNCLASSIFIED = '42229-5';
const HIGHLIGHTS =
  '<excerpt><highlight><text>VELTRANA is a kinase inhibitor indicated for gout. (1)</text></highlight></excerpt>';
const INDICATIONS = buildIndications('Gout.');
const buildBox = (code: string) =>
  buildSection(code, 'WARNING: RASH', `<text>Stop at once.</text>${HIGHLIGHTS}`);
const readSections = (...sections: string[]) => readSpl(buildSpl({ sections: sections.join('') }));

describe('sections', () => {
  test('reads once, and without Highlights, a subsection that repeats its code', () => {
    const subsection = buildSection('34067-9', '1.1 Gout', '<text>For gout.</text>');
    const section = buildSection('34067-9', '1 INDICATIONS AND USAGE', HIGHLIGHTS + subsection);
    expect(readSections(section).indicationText).toBe('1.1 Gout\nFor gout.');
  });

  test('takes the pharmacologic class from the Highlights', () => {
    expect(readSections(buildSection('34067-9', '', HIGHLIGHTS)).pharmacologicClasses).toEqual([
      'kinase inhibitor',
    ]);
  });

  test('finds by its title a section whose code is on the Highlights', () => {
    const fullText = buildSection(
      UNCLASSIFIED,
      '2 DOSAGE AND ADMINISTRATION',
      '<text>5 mg.</text>',
    );
    expect(readSections(buildSection('34068-7', '', HIGHLIGHTS), fullText).dosing).toEqual([
      { kind: 'text', text: '5 mg.' },
    ]);
  });

  test.each([
    ['coded', [buildBox('34066-1'), INDICATIONS]],
    ['uncoded', [buildBox(UNCLASSIFIED), INDICATIONS]],
    [
      'repeated inside the warnings',
      [buildBox('34066-1'), INDICATIONS, buildSection('34071-1', 'WARNINGS', buildBox('34066-1'))],
    ],
  ])('reads a boxed warning that is %s', (_, sections) => {
    expect(readSections(...sections).boxedWarning).toBe('WARNING: RASH\nStop at once.');
  });

  test('takes no warning below the indications for a box', () => {
    expect(readSections(INDICATIONS, buildBox(UNCLASSIFIED)).boxedWarning).toBeUndefined();
  });

  test("gives an anti-infective the target in section 12.4's mechanism", () => {
    const text =
      'Mechanism of Action<br/>Veltravir inhibits neuraminidase.<br/>Antiviral Activity<br/>Veltravir inhibits urease.';
    const label = readSections(
      buildSection('49489-8', '12.4 Microbiology', `<text>${text}</text>`),
    );
    const names = { name: 'Veltrana', ingredient: 'veltravir' };
    expect(findTargets(buildRecordLabel({ region: 'US', presentations: [label] }), names)).toEqual([
      { name: 'Neuraminidase', sourceSection: 'Section 12.4' },
    ]);
  });
});

describe('products', () => {
  test('separates a name from its suffix', () => {
    expect(readSpl(buildSpl({ name: 'VELTRANA<suffix>ODT</suffix>' })).brandNames).toEqual([
      'VELTRANA ODT',
    ]);
  });

  test('describes a kit by its medicine, not its swab', () => {
    const buildPart = (form: string, number: string) =>
      `<part><partProduct><formCode displayName="${form}"/><ingredient classCode="ACTIB"/></partProduct>
      <subjectOf><approval><id extension="${number}"/></approval></subjectOf></part>`;
    const product = `<formCode displayName="KIT"/>${buildPart('INJECTION', 'NDA900001')}${buildPart('SWAB', 'M003')}`;
    expect(readSpl(buildSpl({ product }))).toMatchObject({
      form: 'Injection',
      applicationNumbers: ['NDA900001'],
    });
  });
});

describe('files', () => {
  test('reads one with a byte order mark and CRLF', () => {
    const text = `\ufeff${buildSpl().toString().replaceAll('\n', '\r\n')}`;
    expect(readSpl(Buffer.from(text))).toEqual(readSpl(buildSpl()));
  });

  test('reads one that nests 600 levels', () => {
    const narrative = `${'<content>'.repeat(600)}Gout.${'</content>'.repeat(600)}`;
    expect(readSections(buildIndications(narrative)).indicationText).toBe('Gout.');
  });

  test.each([
    ['an error page', Buffer.from('<html></html>'), 'root element is <html>'],
    ['a truncated one', buildSpl().subarray(0, -20), 'Not a complete SPL'],
    ['one without a set id', buildSpl({ setId: '' }), 'setId'],
    ['one past the size limit', Buffer.alloc(30_000_001), '30 MB'],
  ])('refuses %s', (_, bytes, message) => {
    expect(() => readSpl(bytes)).toThrow(message);
  });
});

test('the label command prints a line for each readable file, and names the others', async () => {
  const directory = createDirectory();
  const contents = {
    'us.xml': buildSpl({ sections: buildBox('34066-1') + INDICATIONS }),
    'notes.txt': 'text',
    'eu.pdf': await buildPdf([buildSmpcLines()]),
  };
  const files = Object.entries(contents).map(([name, content]) => {
    writeFileSync(path.join(directory, name), content);
    return path.join(directory, name);
  });
  const { stdout, stderr, status } = runTypeScriptFile('release/commands/label.ts', files);
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    {
      file: files[0],
      boxedWarning: 'WARNING: RASH\nStop at once.',
      presentations: [{ form: 'Tablet, film coated', indicationText: 'Gout.', dosing: [] }],
    },
    { boxedWarning: null, presentations: [{ indicationText: 'Treatment of gout in adults.' }] },
  ]);
  expect({ stderr, status }).toEqual({ stderr: expect.stringContaining('notes.txt'), status: 1 });
});
