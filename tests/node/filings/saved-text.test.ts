import { readText } from './read-dates';

const CLEAN =
  'The U.S. Food and Drug Administration ("FDA") accepted the Company\'s New Drug Application for Veltrana® (veltranib) in gout. The FDA set a Prescription Drug User Fee Act ("PDUFA") date of March 18, 2027.';

const wrapLines = (width, lineBreak) =>
  CLEAN.replace(new RegExp(`(.{1,${width}})(?: |$)`, 'g'), `$1${lineBreak}`);

test.each([
  ['lines of 60 characters', wrapLines(60, '\n')],
  ['indented Windows lines of 72 characters', wrapLines(72, '\r\n    ')],
  ['lines of 80 characters', wrapLines(80, '\n')],
  ['a page break', CLEAN.replace('for Veltrana', 'for\n\n- 12 -\n\nTable of Contents\n\nVeltrana')],
  ['entities', CLEAN.replaceAll('"', '&quot;').replace('®', '&reg;').replaceAll(' ', '&nbsp;')],
  ['typographic quotation marks', CLEAN.replace(/"(\w+)"/g, '“$1”').replace("'", '’')],
  ['typewriter quotation marks', CLEAN.replace(/"(\w+)"/g, "``$1''")],
  ['a trademark sign in letters', CLEAN.replace('®', ' (R)')],
])('text with %s reads as the clean text does', (_, text) => {
  expect(readText(text).dates).toMatchObject([
    { names: [{ text: 'Veltrana' }, { text: 'veltranib' }], date: '2027-03-18', quote: CLEAN },
  ]);
});
