import { fireEvent, render, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { ScrollView } from 'react-native';

import type { DosingBlock } from '@/models/label/dosing';
import { DosingBlockView } from '@/ui/label/dosing-block-view';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

const LABEL_URL = 'https://example.org/velmora.pdf';
const WIDE_ROW = Array(8).fill('Thrombocytopenia');

function renderBlock(block: DosingBlock) {
  render(<DosingBlockView block={block} labelUrl={LABEL_URL} />);
}

function buildCell(text: string, overrides = {}) {
  return { text, columnSpan: 1, isHeader: false, ...overrides };
}

function renderRow(texts: string[]) {
  renderBlock({ kind: 'table', caption: null, rows: [texts.map((text) => buildCell(text))] });
}

test('a subheading is a bold heading', () => {
  renderBlock({ kind: 'text', text: 'Missed dose', role: 'heading' });
  expect(screen.getByRole('heading', { name: 'Missed dose' })).toHaveStyle({
    fontFamily: 'PublicSans_600SemiBold',
  });
});

test('a wide table says that it scrolls', async () => {
  renderRow(WIDE_ROW);
  expect(await screen.findByText('Scroll sideways for all 8 columns')).toBeOnTheScreen();
});

test('a table that fits has no scroll hint', () => {
  renderRow(['Weight', 'Dose']);
  expect(screen.queryByText(/Scroll sideways/)).toBeNull();
});

test('a wide table marks its clipped edge until it is scrolled to the end', async () => {
  renderRow(WIDE_ROW);
  await screen.findByTestId('clipped-table-edge');
  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
    nativeEvent: { contentOffset: { x: 10_000 } },
  });
  expect(screen.queryByTestId('clipped-table-edge')).toBeNull();
});

test('a row-spanning cell is printed once and named in its later rows', () => {
  renderBlock({
    kind: 'table',
    caption: null,
    rows: [
      [buildCell('Rash'), buildCell('Grade 2')],
      [buildCell('Rash', { continuesRowSpan: true }), buildCell('Grade 3')],
    ],
  });
  expect([screen.getAllByText('Rash').length, screen.getAllByLabelText('Rash').length]).toEqual([
    1, 1,
  ]);
});

test('a long table renders all its rows', async () => {
  const rows = Array.from({ length: 20 }, (_, index) => [buildCell(`${index + 1} kg`)]);
  renderBlock({ kind: 'table', caption: null, rows });
  expect(await screen.findByText('20 kg')).toBeOnTheScreen();
});

test.each<[string, DosingBlock, string]>([
  [
    'Page 3 of the label',
    { kind: 'table', caption: null, page: 3, rows: [[buildCell('Dose')]] },
    '#page=3',
  ],
  [
    'Read this table on page 4 of the label',
    { kind: 'omittedTable', caption: null, page: 4 },
    '#page=4',
  ],
  [
    'See this figure or formula on page 5 of the label',
    { kind: 'omittedTable', caption: null, page: 5, isFigure: true },
    '#page=5',
  ],
  ['Read this table in the label', { kind: 'omittedTable', caption: null }, ''],
])('"%s" opens the label there', async (name, block, fragment) => {
  renderBlock(block);
  fireEvent.press(await screen.findByRole('link', { name }));
  expect(openBrowserAsync).toHaveBeenLastCalledWith(LABEL_URL + fragment);
});
