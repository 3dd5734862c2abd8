import { describeNewUse } from '@release/records/eu/variations/describe-use';
import { hasNewWording } from '@release/records/eu/variations/label-wording';

import { readWording } from '../../support/variation-builders';

const STEM = 'Velmora is indicated for the treatment of';

test.each([
  ['an added list item', `${STEM}:<ul><li>melanoma</li><li><b>gout</b></li></ul>`, /^Gout$/],
  [
    'a lower age',
    `${STEM} gout in patients aged <s>12</s> <b>6</b> years and older.`,
    /^Gout: \D*6\D*$/,
  ],
  ['a deletion', `${STEM} gout <s>in hospital</s>.`, /^Gout: revised wording$/],
  [
    'one changed paragraph of two',
    `${STEM} melanoma.<p>${STEM} gout <s>in hospital</s>.`,
    /^Gout: revised wording$/,
  ],
  [
    'an added exclusion',
    `${STEM} gout<b>, except in patients with asthma</b>.`,
    /^Gout: revised wording$/,
  ],
  ['a replaced condition', `${STEM} <s>asthma</s> <b>gout</b>.`, /^Gout$/],
])('the use of %s names only what is new', (_description, html, expected) => {
  expect(describeNewUse(readWording(html))).toMatch(expected);
});

test('a deleted indication has no use', () => {
  expect(describeNewUse(readWording(`${STEM} melanoma.<p><s>${STEM} gout.</s>`))).toBeNull();
});

test.each([
  ['For gout <b>and asthma</b>.', 'For gout.', false],
  ['For gout <b>and asthma</b>.', 'FOR GOUT\nAND ASTHMA', true],
  ['For <s>pretreated</s> adults.', 'For pretreated adults.', false],
  ['For <s>pretreated</s> adults.', 'For adults.', true],
  ['For adults <s>who are pretreated</s>.', 'For adults who are pretreated.', false],
  [
    '<b>For gout (see section 5.1) in adults.</b>',
    'For gout (see sections 4.4 and 5.1) in adults.',
    true,
  ],
  ['For gout.', 'For gout.', false],
])('hasNewWording of %s in "%s" is %s', (html, indicationText, expected) => {
  expect(hasNewWording(indicationText, readWording(html))).toBe(expected);
});
