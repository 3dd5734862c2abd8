import { parseRegisterList } from '@/models/eu/register-list';
import { renderRegisterList } from '@dev/stand-in/union-register-router';

import { buildRegisterEntry } from '../../support/eu-builders';

const REGISTER = { date: '2026-09-01', entries: [buildRegisterEntry()] };
const HTML = renderRegisterList(REGISTER);

test('reads the entries and the date of the page', () => {
  expect(parseRegisterList(HTML)).toEqual({ ...REGISTER, rejections: [] });
});

test.each([
  ['a raw control character', 'Velmora\u0002Duo', 'Velmora Duo'],
  ['a tag', 'Velmorium (<sup>99</sup>Vm)', 'Velmorium (99Vm)'],
  ['the characters that end the array', 'Velmora [A]; B', 'Velmora [A]; B'],
])('reads a name with %s', (_description, rawName, expectedName) => {
  expect(parseRegisterList(HTML.replace('Velmora', rawName)).entries[0].name).toBe(expectedName);
});

test('rejects only the malformed row', () => {
  const entries = [buildRegisterEntry(), buildRegisterEntry({ euNumber: 'EU/1/26/../x' })];
  expect(parseRegisterList(renderRegisterList({ ...REGISTER, entries }))).toMatchObject({
    entries: REGISTER.entries,
    rejections: [expect.stringContaining('Row 2')],
  });
});

test.each([
  ['an error page', '<html>Server temporarily unavailable</html>', 'error page'],
  ['a truncated page', HTML.slice(0, HTML.indexOf('Velmora')), 'cut off'],
  ['an empty list', renderRegisterList({ ...REGISTER, entries: [] }), 'no readable row'],
  ['renamed fields', HTML.replace('eu_num', 'number'), 'eu_num'],
  ['a page without a date', HTML.replace('01/09/2026', ''), 'no page date'],
])('refuses %s', (_description, html, expectedCause) => {
  expect(() => parseRegisterList(html)).toThrow(expectedCause);
});
