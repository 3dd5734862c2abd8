import { readBoxedWarning } from '@dev/captures/labels/open-fda/boxed-warning';
import { parseLabelResult } from '@dev/captures/labels/open-fda/label-result';

import { buildLabelResult } from '../../support/label-builders';

const FULL = 'VELTRANA is indicated for the treatment of chronic gout in adults.';
const SUMMARY =
  'VELTRANA is a urate transporter inhibitor indicated for the treatment of chronic gout in adults.';
const LIMITATION = 'VELTRANA is not recommended for asymptomatic hyperuricemia.';

const parseResult = (fields: object) => parseLabelResult(buildLabelResult(fields), '2026-09-01');

function readText(...parts: string[]) {
  return parseResult({ indications_and_usage: [`1 INDICATIONS AND USAGE ${parts.join(' ')}`] })
    .indicationText;
}

describe('Highlights', () => {
  test.each([
    ['with a pointer', `${SUMMARY} ( 1 )`],
    ['without a pointer', SUMMARY],
    ['without a class', `${FULL} ( 1 )`],
  ])('drops Highlights %s after the full text', (_, highlights) => {
    expect(readText(FULL, highlights)).toBe(FULL);
  });

  test('drops Highlights before numbered subsections', () => {
    expect(readText(SUMMARY, '( 1.1 , 14.1 )', '1.1 Chronic Gout', FULL)).toBe(
      `1.1 Chronic Gout\n${FULL}`,
    );
  });

  test('keeps the stem above subsections that are only headings', () => {
    const highlights = 'VELTRANA is an enzyme indicated for: Chronic Gout ( 1.1 )';
    expect(readText('VELTRANA is indicated for:', highlights, '1.1 Chronic Gout')).toBe(
      'VELTRANA is indicated for:\n1.1 Chronic Gout',
    );
  });

  test('keeps the Limitations of Use that follow the Highlights', () => {
    const highlights = `${SUMMARY} ( 1 ) Limitations of Use: ${LIMITATION} ( 1 )`;
    expect(readText(FULL, highlights, 'Limitations of Use', LIMITATION)).toBe(
      `${FULL}\nLimitations of Use\n${LIMITATION}`,
    );
  });

  test('keeps Limitations of Use that only the Highlights state', () => {
    expect(readText(FULL, SUMMARY, 'Limitations of Use:', LIMITATION, '( 1 )')).toBe(
      `${FULL}\nLimitations of Use:\n${LIMITATION} (1)`,
    );
  });

  test('keeps a second indication that resembles the first', () => {
    const second = 'VELTRANA is indicated for the treatment of chronic gout in children.';
    expect(readText(FULL, second, SUMMARY, '( 1 )')).toBe(`${FULL}\n${second}`);
  });

  test.each([
    'VELTRANA is not indicated for the treatment of acute gout in adults.',
    'VELTRANA is further indicated for the treatment of chronic gout in children.',
  ])('does not take "%s" for Highlights', (sentence) => {
    expect(readText(FULL, sentence)).toContain(sentence);
  });

  test('keeps a text that is stated only once', () => {
    expect(readText(SUMMARY, '( 1 )')).toBe(`${SUMMARY} (1)`);
  });

  test('does not take the numbers of a list for pointers', () => {
    const text = 'VELTRANA is indicated in (1) chronic gout and (2) urate nephropathy.';
    expect(readText(text)).toBe(text);
  });
});

describe('layout', () => {
  test('removes the spaces that markup left around punctuation', () => {
    expect(readText('VELTRANA ® is indicated for gout [see Clinical Studies ( 14 ) ] .')).toBe(
      'VELTRANA® is indicated for gout [see Clinical Studies (14)].',
    );
  });

  test.each([
    ['• to treat gout. • to prevent flares.', '• to treat gout.\n• to prevent flares.'],
    ['to treat gout. to prevent flares.', 'to treat gout.\nto prevent flares.'],
  ])('puts each item of "%s" on a line', (items, expected) => {
    expect(readText('VELTRANA is indicated:', items)).toBe(`VELTRANA is indicated:\n${expected}`);
  });

  test('rejoins a Limitations of Use heading that markup split', () => {
    expect(readText(FULL, 'Limitation s of U se', LIMITATION)).toBe(
      `${FULL}\nLimitations of Use\n${LIMITATION}`,
    );
  });

  test.each([
    '1.INDICATIONS & USAGE SECTION',
    'These highlights do not include everything. Initial U.S. Approval: 2025 1 INDICATIONS AND USAGE',
  ])('removes the title "%s"', (title) => {
    expect(parseResult({ indications_and_usage: [`${title} ${FULL}`] }).indicationText).toBe(FULL);
  });

  test('does not break a heading inside the brand', () => {
    expect(readText('1.1 Chronic Gout VELTRANA XR is indicated in adults.')).toBe(
      '1.1 Chronic Gout\nVELTRANA XR is indicated in adults.',
    );
  });

  test('reads once a subsection that openFDA repeats as a second entry', () => {
    expect(
      parseResult({ indications_and_usage: [`${FULL} ${LIMITATION}`, LIMITATION] }).indicationText,
    ).toBe(`${FULL} ${LIMITATION}`);
  });
});

describe('other fields', () => {
  test('skips a label without indications', () => {
    expect(parseResult({ indications_and_usage: undefined })).toBeNull();
  });

  test('names each dose form once', () => {
    const text =
      '3 DOSAGE FORMS AND STRENGTHS Tablets: 40 mg, round. For oral suspension: 5 mg. Tablets: 40 mg ( 3 )';
    expect(parseResult({ dosage_forms_and_strengths: [text] }).form).toBe(
      'Tablets, For oral suspension',
    );
  });

  test('reads the mechanism without its title', () => {
    const { mechanismText } = parseResult({
      mechanism_of_action: ['12.1 Mechanism of Action Veltranib inhibits URAT1.'],
    });
    expect(mechanismText).toBe('Veltranib inhibits URAT1.');
  });
});

describe('boxed warning', () => {
  const TITLE = 'WARNING: SERIOUS RASH';
  const FULL_TEXT = 'VELTRANA can cause a rash.';
  const HIGHLIGHTS = `${TITLE} See full prescribing information. Rash occurs. ( 5.1 )`;

  test('drops the Highlights that follow the full text', () => {
    expect(readBoxedWarning([`${TITLE} ${FULL_TEXT} ${HIGHLIGHTS}`])).toBe(
      `${TITLE}\n${FULL_TEXT}`,
    );
  });

  test('keeps the full text that follows the Highlights', () => {
    expect(readBoxedWarning([`${TITLE} ${HIGHLIGHTS} ${FULL_TEXT}`])).toContain(FULL_TEXT);
  });
});
