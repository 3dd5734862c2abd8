import { readBadgeLabels } from '../../support/glance-readers';

test.each([
  ['metformin for the treatment of gout', ['Gout', 'Add-on']],
  ['diet for the treatment of gout', ['Gout', 'Adjunct to diet']],
  ['rest for the relief of gout', ['Gout', 'With other measures']],
  ['blood tests for the diagnosis of gout', ['Gout', 'Diagnosis', 'Diagnostic adjunct']],
])('the regimen of an adjunct to %s names the kind of partner', (ending, expected) => {
  expect(readBadgeLabels(`Zorvex is indicated as an adjunct to ${ending}.`)).toEqual([expected]);
});
