import { readBadgeLabels } from '../../support/glance-readers';

function readLabels(use: string) {
  return readBadgeLabels(`Zorvex is indicated for ${use}.`).flat();
}

describe.each([
  [
    'Elevated intraocular pressure',
    'the reduction of intraocular pressure',
    'the assessment of intraocular pressure',
  ],
  ['Hyperphosphataemia', 'the control of serum phosphorus', 'the assessment of serum phosphorus'],
  [
    'Influenza A infection',
    'the treatment of influenza A virus infection',
    'the prevention of influenza A virus and influenza B virus',
  ],
])('%s', (label, matchingUse, otherUse) => {
  test(`is a badge for "${matchingUse}"`, () => {
    expect(readLabels(matchingUse)).toContain(label);
  });

  test(`is no badge for "${otherUse}"`, () => {
    expect(readLabels(otherUse)).not.toContain(label);
  });
});
