import { createFilterNameSchema } from '@/models/user/saved-filter';
import { noteSchema } from '@/models/user/watch-item';

test.each([
  ['1,000 letters', 'x'.repeat(1000), true],
  ['1,001 letters', 'x'.repeat(1001), false],
  ['1,000 emoji', '💊'.repeat(1000), true],
])('a note of %s', (_description, note, expectedValidity) => {
  expect(noteSchema.safeParse(note).success).toBe(expectedValidity);
});

describe('a filter name', () => {
  const schema = createFilterNameSchema(['Orphan drugs']);

  test.each([
    ['   ', 'Give the filter a name.'],
    ['x'.repeat(41), 'A name can have at most 40 characters.'],
    ['orphan  DRUGS ', 'This list already has a filter with that name.'],
  ])('%p is refused', (name, expectedMessage) => {
    expect(schema.safeParse(name).error?.issues[0]?.message).toBe(expectedMessage);
  });

  test('is trimmed before its 40 characters are counted', () => {
    expect(schema.parse(` ${'x'.repeat(40)} `)).toBe('x'.repeat(40));
  });
});
