import { readOpinionPage, readOpinionSummary } from '@release/sources/eu/opinion-page';
import { joinWithout } from '@release/sources/eu/opinion-wording';

import {
  buildOpinionPage,
  buildSummary,
  NEW_INDICATION,
  readWording,
} from '../../support/variation-builders';

test('reads an unmarked new indication as added, without the full list that follows it', () => {
  expect(readOpinionPage(buildOpinionPage())).toEqual({
    recordKey: 'eu-009001',
    date: '2026-06-25',
    outcome: 'positive',
    scope: 'newUse',
    wording: [[{ kind: 'added', text: NEW_INDICATION }]],
  });
});

test.each([
  ['For <s>pretreated</s> adults.', 'For pretreated adults.', 'For adults.'],
  ['<s>Chronic g</s><strong><u>G</u></strong>out', 'Chronic gout', 'Gout'],
  ['From <strong><del>12</del>6</strong>&nbsp;years', 'From 12 years', 'From 6 years'],
  ['<u>Adults</u>', 'Adults', 'Adults'],
  ['Over <b>10<sup>9</sup></b> cells', 'Over cells', 'Over 10⁹ cells'],
  [
    'For:<ul><li><p>gout</p></li><li><b>asthma</b></li></ul>',
    'For:|• gout|•',
    'For:|• gout|• asthma',
  ],
])('keeps the old and new wording of %s apart', (html, expectedOld, expectedNew) => {
  const join = (omittedKind) =>
    readWording(html)
      .map((paragraph) => joinWithout(paragraph, omittedKind))
      .join('|');
  expect([join('added'), join('removed')]).toEqual([expectedOld, expectedNew]);
});

test('takes no wording from a new contraindication', () => {
  expect(
    readOpinionSummary(buildSummary('<b>Severe asthma.</b>', 'a new contraindication')),
  ).toEqual({ scope: 'other', wording: [] });
});

test('takes a missing date from the opening sentence', () => {
  expect(readOpinionPage(buildOpinionPage({ date: '' })).date).toBe('2026-06-25');
});

test('refuses an error page', () => {
  expect(() => readOpinionPage('<html>Too many requests</html>')).toThrow('error page');
});
