import { readSpl } from '@release/labels/documents/spl/read-spl';

import { buildIndications, buildSection, buildSpl } from '../../support/spl-builders';

const readText = (narrative: string) =>
  readSpl(buildSpl({ sections: buildIndications(narrative) })).indicationText;
const readDosing = (narrative: string) =>
  readSpl(buildSpl({ sections: buildSection('34068-7', '', `<text>${narrative}</text>`) })).dosing;
const readCellTexts = (groups: string) =>
  readDosing(`<table>${groups}</table>`)[0].rows.map((row) => row.map(({ text }) => text));

test.each([
  ['2.0 x 10<sup>9</sup>/L', '2.0 x 10⁹/L'],
  ['0.10<sup>4</sup>', '0.10 [4]'],
  ['5 m<sup>g</sup>', '5 m [g]'],
  ['130 mg/m<sup>2 b</sup>', '130 mg/m² [b]'],
  ['the 2<sup>nd</sup> dose', 'the 2nd dose'],
  ['on a mg/m\n  <sup>2</sup>basis', 'on a mg/m² basis'],
  ['age <content styleCode="Underline">&gt;</content> 4', 'age ≥ 4'],
  ['<content>Ag</content>\n  <content>e</content> and age', 'Age and age'],
  ['<content>not</content>\n  <content>indicated</content>', 'not indicated'],
  ['(\n  <linkHtml href="#missing">2.1</linkHtml>\n  ).', '(2.1).'],
  ['10/2025<br/>4/2025', '10/2025\n4/2025'],
  ['5\u00a0mg', '5 mg'],
  ['Give 5<footnote>With food.</footnote> mg.', 'Give 5* mg.\n* With food.'],
  ['<paragraph>·\tgout</paragraph>', '• gout'],
])('reads %j as %j', (narrative, expected) => {
  expect(readText(narrative)).toBe(expected);
});

describe('lists', () => {
  test.each([
    [
      'nested',
      '<list><item>gout in:<list><item><caption>o</caption>adults</item></list></item></list>',
      '• gout in:\n◦ adults',
    ],
    [
      'flat with two bullets',
      '<list><item><caption>•</caption>gout in:</item><item><caption>o</caption>adults</item></list>',
      '• gout in:\n◦ adults',
    ],
    [
      'numbered',
      '<list listType="ordered"><item><paragraph>Mix</paragraph></item><item>Inject</item></list>',
      '1. Mix\n2. Inject',
    ],
    [
      'lettered',
      '<list listType="ordered" styleCode="LittleAlpha"><item>Mix</item></list>',
      'a. Mix',
    ],
    [
      'unmarked',
      '<list listType="ordered"><item><caption>\u00a0</caption>Mix</item></list>',
      'Mix',
    ],
  ])('marks the items of one that is %s', (_, narrative, expected) => {
    expect(readText(narrative)).toBe(expected);
  });
});

describe('dosing', () => {
  test('tells an emphasised heading from an emphasised sentence', () => {
    const paragraphs = ['Adults', 'Do not crush.'].map(
      (text) => `<paragraph><content styleCode="bold">${text}</content></paragraph>`,
    );
    expect(readDosing(paragraphs.join(''))).toEqual([
      { kind: 'text', role: 'heading', text: 'Adults' },
      { kind: 'text', text: 'Do not crush.' },
    ]);
  });

  test('links to a picture', () => {
    expect(readDosing('<renderMultiMedia><caption>Figure 1</caption></renderMultiMedia>')).toEqual([
      { kind: 'omittedTable', caption: 'Figure 1', isFigure: true },
    ]);
  });
});

describe('tables', () => {
  test.each([
    [
      'a row span',
      '<tbody><tr><td rowspan="2">a</td><td>b</td></tr><tr><td>c</td></tr></tbody>',
      [
        ['a', 'b'],
        ['a', 'c'],
      ],
    ],
    [
      'a column span',
      '<tbody><tr><td colspan="2">a</td></tr><tr><td>b</td></tr></tbody>',
      [['a'], ['b', '']],
    ],
    [
      'a row span of 0',
      '<tbody><tr><td rowspan="0">a</td></tr><tr><td>b</td></tr></tbody>',
      [['a'], ['b']],
    ],
    [
      'a span past its group',
      '<thead><tr><th rowspan="3">a</th></tr></thead><tbody><tr><td>b</td></tr></tbody>',
      [['a'], ['b']],
    ],
  ])('lays out %s', (_, groups, expected) => {
    expect(readCellTexts(groups)).toEqual(expected);
  });

  test('puts the footer and the footnotes below the body', () => {
    const footer = '<tfoot><tr><td>* Daily.</td></tr></tfoot>';
    const cells =
      '<td>20<footnote ID="f1">With food.</footnote></td><td>40<footnoteRef IDREF="f1"/></td>';
    expect(readDosing(`<table>${footer}<tbody><tr>${cells}</tr></tbody></table>`)).toMatchObject([
      { rows: [[{ text: '20†' }, { text: '40†' }]] },
      { role: 'footnote', text: '* Daily.\n† With food.' },
    ]);
  });

  test.each([
    ['is only a picture', '<tr><td><renderMultiMedia/></td></tr>'],
    [
      'has overlapping cells',
      '<tr><td>a</td><td rowspan="2">b</td></tr><tr><td colspan="2">c</td></tr>',
    ],
    ['holds another table', '<tr><td>a<table><tbody><tr><td>b</td></tr></tbody></table></td></tr>'],
  ])('links to one that %s', (_, rows) => {
    expect(readDosing(`<table><tbody>${rows}</tbody></table>`)).toEqual([
      { kind: 'omittedTable', caption: null },
    ]);
  });
});
