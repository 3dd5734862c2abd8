import { compareLabels } from '@release/labels/changes/compare-labels';
import { appendVersion } from '@release/sources/labels/label-history';

import { buildSections } from '../../support/label-builders';

const MARKS = { unchanged: ['', ''], added: ['{+', '+}'], removed: ['[-', '-]'] };
const formatPassage = ({ segments }) =>
  segments.map(({ kind, text }) => MARKS[kind].join(text)).join('');
const buildLabel = (...texts: string[]) =>
  texts.map((indicationText, index) => buildSections({ indicationText, form: `Form ${index}` }));
const compareTexts = (oldText: string, newText: string) =>
  compareLabels(buildLabel(oldText), buildLabel(newText), 'indications');

describe('wording', () => {
  test.each([
    ['VELMORA® treats non-small tumours.', 'Velmora™ treats non small tumours'],
    ['For:\n• gout,\n• acne.', 'For: - gout; - acne'],
    ['Ages >= 6 - 11, 1,000 mg/m2.', 'Ages ≥6–11, 1 000mg/m².'],
  ])('%j to %j is no change', (oldText, newText) => {
    expect(compareTexts(oldText, newText)).toEqual([]);
  });

  test.each([
    ['Ages ≥12 years.', 'Ages >12 years.', 'Ages [-≥12 -]{+>12 +}years.'],
    ['Give 2.5 mg.', 'Give 25 mg.', 'Give [-2.5 -]{+25 +}mg.'],
    ['From 6 to 11 years.', 'From 1 to 5 years.', 'From [-6 to 11 -]{+1 to 5 +}years.'],
    ['For gout. For severe acne.', 'FOR GOUT. For acne.', 'For [-severe -]acne.'],
    ['For gout.', 'For gout.\n• For acne.', '{+• For acne.+}'],
  ])('%j to %j gives the passage %j', (oldText, newText, expected) => {
    expect(compareTexts(oldText, newText).map(formatPassage)).toEqual([expected]);
  });

  test('a passage has the heading above it', () => {
    const [{ heading }] = compareTexts('1.1 Gout\nFor adults.', '1.1 Gout\nFor children.');
    expect(heading).toBe('1.1 Gout');
  });

  test('a new subsection does not take the heading of the one before it', () => {
    const text = '1.1 Gout\nFor adults.';
    expect(compareTexts(text, `${text}\n1.2 Acne\nFor children.`)[0].heading).toBeNull();
  });

  test('a removed boxed warning is a change', () => {
    const oldLabel = [buildSections({ boxedWarning: 'WARNING: RASH' })];
    expect(compareLabels(oldLabel, [buildSections()], 'boxedWarning').map(formatPassage)).toEqual([
      '[-WARNING: RASH-]',
    ]);
  });
});

describe('presentations', () => {
  const LABEL = buildLabel('For gout. For acne.', 'For gout.');

  test.each([
    ['reordered', LABEL.toReversed()],
    ['added with known wording', buildLabel('For gout. For acne.', 'For gout.', 'For acne.')],
    ['removed without loss of wording', LABEL.slice(0, 1)],
  ])('are no change when %s', (_, newLabel) => {
    expect(compareLabels(LABEL, newLabel, 'indications')).toEqual([]);
  });

  test("do not repeat in a new one another one's change", () => {
    const newLabel = buildLabel('For gout. For acne.', 'For acute gout.', 'For acute gout.');
    expect(compareLabels(LABEL, newLabel, 'indications')).toHaveLength(1);
  });

  test('name the one that changed', () => {
    const newLabel = buildLabel('For gout. For acne.', 'For gout. For acne.');
    expect(compareLabels(LABEL, newLabel, 'indications')).toMatchObject([{ form: 'Form 1' }]);
  });

  test('share one passage for a common change', () => {
    const newLabel = buildLabel('For acute gout. For acne.', 'For acute gout.');
    expect(compareLabels(LABEL, newLabel, 'indications')).toMatchObject([{ form: null }]);
  });
});

describe('dosing', () => {
  const buildTable = (dose: string) => ({
    kind: 'table',
    caption: null,
    rows: [[{ text: 'Adults' }, { text: dose }]],
  });
  const compareDosing = (dosing) =>
    compareLabels(
      [buildSections({ dosing: [buildTable('5 mg')] })],
      [buildSections({ dosing })],
      'dosing',
    );

  test('shows a changed cell with its row', () => {
    expect(compareDosing([buildTable('10 mg')]).map(formatPassage)).toEqual([
      'Adults | [-5 -]{+10 +}mg',
    ]);
  });

  test.each([
    ['a table that is no longer drawn', [{ kind: 'omittedTable', caption: null }]],
    ['a section that could not be read', []],
  ])('takes %s for no change', (_, dosing) => {
    expect(compareDosing(dosing)).toEqual([]);
  });
});

describe('EU sources', () => {
  const ANNEX = 'unionRegister';

  /** Each download is `[source, date, text]`, retrieved on its date or the first run's. */
  async function replayDownloads(...downloads: string[][]) {
    let history = {};
    for (const [source, date, text] of downloads) {
      const retrievedDate = date > '2026-01-01' ? date : '2026-01-01';
      const version = { source, date, retrievedDate, sourceUrl: '', documentHash: text };
      const readVersion = async ({ documentHash }) => buildLabel(documentHash);
      history = await appendVersion(history, version, buildLabel(text), readVersion);
    }
    return history.changes.flatMap(({ passages }) => passages.map(formatPassage));
  }

  test('a PDF that was already published at the first run is part of the first fill', async () => {
    expect(
      await replayDownloads([ANNEX, '2025-02-01', 'Gout.'], ['ema', '2025-11-01', 'Gout. Acne.']),
    ).toEqual([]);
  });

  test('a lagging source neither undoes nor repeats a change', async () => {
    const passages = await replayDownloads(
      [ANNEX, '2025-02-01', 'Gout.'],
      ['ema', '2026-02-01', 'Gout. Acne.'],
      [ANNEX, '2026-03-01', 'Gout.'],
      ['ema', '2026-04-01', 'Gout. Acne.'],
    );
    expect(passages).toEqual(['{+Acne.+}']);
  });

  test('an annex that catches up after lagging does not repeat a change', async () => {
    const passages = await replayDownloads(
      [ANNEX, '2025-02-01', 'Gout.'],
      ['ema', '2026-02-01', 'Gout. Acne.'],
      [ANNEX, '2026-03-01', 'Gout.'],
      [ANNEX, '2026-09-01', 'Gout. Acne.'],
    );
    expect(passages).toEqual(['{+Acne.+}']);
  });

  test("EMA's first PDF does not undo a recent annex", async () => {
    const passages = await replayDownloads(
      [ANNEX, '2025-02-01', 'Gout.'],
      [ANNEX, '2026-02-01', 'Gout. Acne.'],
      ['ema', '2026-02-10', 'Gout.'],
    );
    expect(passages).toEqual(['{+Acne.+}']);
  });

  test('a deletion counts when the other source brings it', async () => {
    const passages = await replayDownloads(
      [ANNEX, '2025-02-01', 'Gout. Acne.'],
      ['ema', '2025-11-01', 'Gout. Acne.'],
      [ANNEX, '2026-03-01', 'Gout.'],
    );
    expect(passages).toEqual(['[-Acne.-]']);
  });

  test('a source may undo its own change', async () => {
    const passages = await replayDownloads(
      ['ema', '2025-02-01', 'Gout.'],
      [ANNEX, '2026-02-01', 'Gout. Acne.'],
      [ANNEX, '2026-09-01', 'Gout.'],
    );
    expect(passages).toEqual(['{+Acne.+}', '[-Acne.-]']);
  });
});
