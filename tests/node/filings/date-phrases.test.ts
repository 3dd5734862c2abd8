import { readDates } from './read-dates';

const readAfterAcceptance = (sentence) =>
  readDates(`The FDA accepted our NDA for veltranib. ${sentence}`);

test.each([
  'The user fee goal date is March 18, 2027.',
  'March 18, 2027 has been established as the user fee goal date.',
  'The target date for an FDA decision is March 18, 2027.',
  "Under PDUFA, the FDA's goal is to act on the NDA by March 18, 2027.",
  'The application will have a PDUFA date of March 18, 2027.',
  'The PDUFA date is expected to be March 18, 2027.',
  'The FDA extended the review period by three months to March 18, 2027.',
  'The PDUFA date is Thursday, March 18th.',
  'The PDUFA date is 18-Mar-2027.',
  'The extended goal date is March 18, 2027.',
  'The FDA updated the PDUFA deadline to March 18, 2027.',
  'Under PDUFA, the FDA has until March 18, 2027 to decide.',
  'The FDA set a target date of March 18, 2027 to act on it.',
  'The FDA anticipates completing its review on or before March 18, 2027.',
  'The PDUFA date for the NDA submitted in July is March 18, 2027.',
  'The FDA confirmed the March 18, 2027, PDUFA date.',
  'The BsUFA goal date is March 18, 2027.',
  'The PDUFA 2 date is March 18, 2027.',
  'The FDA extended the date by three months, to March 18, 2027.',
  'The PDUFA date, previously December 18, 2026, has been revised to March 18, 2027.',
  'Its PDUFA date was December 18, 2026.\nWe sent new data.\nThe PDUFA date is now March 18, 2027.',
  'The PDUFA date, originally December 18, 2026, is now March 18, 2027.',
  'The PDUFA date, previously December 18, 2026, will now be March 18, 2027.',
  'The PDUFA date, which was December 18, 2026, has been changed to March 18, 2027.',
  'It has a PDUFA date of March 18, 2027, which was extended from December 18, 2026.',
  'The FDA named March 18, 2027, as the PDUFA date.',
  'It is under review, and the FDA set March 18, 2027 as the target date under PDUFA.',
  'The PDUFA date is coming up on March 18, 2027.',
  'The PDUFA decision is targeted to occur by March 18, 2027.',
  'It has a PDUFA4 goal date of March 18, 202712.',
  'The FDA wants more data, moving the PDUFA date to March 18, 2027.',
  'The FDA set the PDUFA date for its review of the NDA for March 18, 2027.',
  'The FDA has a PDUFA goal of acting on it by March 18, 2027.',
  'The FDA extended the action date for a decision under the Prescription Drug User Fee Act to March 18, 2027.',
  'The committee recommended approval ahead of the Mar. 18, 2027 PDUFA date.',
])('reads "%s"', (sentence) => {
  expect(readAfterAcceptance(sentence)).toEqual(['veltranib 2027-03-18']);
});

test.each([
  ['a day without a year that may have passed', 'We then awaited the June 18 PDUFA date.'],
  ['a day of an earlier year', 'In May 2025, the FDA set a PDUFA date of November 18.'],
  ['a day that an excerpt may have cut', 'The PDUFA date is March 1'],
  ["another clause's date", 'The FDA set a PDUFA date, and the vote is set for March 18, 2027.'],
  ["a meeting's date before the term", 'Panel on March 1, 2027 PDUFA date to follow'],
  ['the date of acceptance', 'Under PDUFA, the decision to accept it is due by October 30, 2026.'],
  [
    'a day after a vague date',
    'The PDUFA date is in April and the vote is set for March 18, 2027.',
  ],
  ["another regulator's date", 'The EMA extended its review of the application to March 18, 2027.'],
  [
    "the end of an IND's review",
    'The FDA will complete its review of our IND on or before October 30, 2026.',
  ],
  ['a Canadian date', 'Health Canada set a target action date of March 18, 2027.'],
  ['an implied date', 'That would imply a PDUFA date of March 18, 2027.'],
  ['an earliest date', 'We may get a PDUFA date as early as March 18, 2027.'],
  ['a date that has lapsed', 'The PDUFA date of March 18, 2027 no longer applies.'],
  [
    'a date that the next sentence abandons',
    'The PDUFA date is March 18, 2027. The FDA says that it will not meet it.',
  ],
  [
    'the date of an approved medicine',
    'Veltranib received approval in August (PDUFA date: March 18, 2027).',
  ],
  [
    'a move that is only considered',
    'The FDA is considering moving the PDUFA date to March 18, 2027.',
  ],
  ['the day of a discussion', 'We will discuss the PDUFA date for the NDA on March 18, 2027.'],
  ['a hypothetical date', 'The PDUFA date would be March 18, 2027.'],
  ['a date that FDA will miss', 'The PDUFA date of March 18, 2027 will not be met.'],
  ['a date that is unlikely to hold', 'Action is unlikely by the PDUFA date of March 18, 2027.'],
  ['a date that a decision will miss', 'It will not be made by the PDUFA date of March 18, 2027.'],
  ['a date without a successor', 'The PDUFA date, originally March 18, 2027, is now in doubt.'],
  ["another subject's date", 'With the PDUFA date near, hiring is scheduled for March 18, 2027.'],
  ["a vote's date", 'The PDUFA date is in May and the date for the vote is March 18, 2027.'],
  ['a date after the approval', 'The FDA granted approval ahead of the March 18, 2027 PDUFA date.'],
])('does not take %s', (_, sentence) => {
  expect(readAfterAcceptance(sentence)).toEqual([]);
});

test('an expected date counts for an application that FDA has filed', () => {
  const text = 'The FDA has filed our NDA for veltranib. We expect a PDUFA date of March 18, 2027.';
  expect(readDates(text)).toEqual(['veltranib 2027-03-18']);
});

test('an anticipated date counts for a medicine that is under review', () => {
  const text =
    'Oral veltranib is currently under review, with an anticipated PDUFA date of March 18, 2027.';
  expect(readDates(text)).toEqual(['veltranib 2027-03-18']);
});

test.each([
  'The FDA aims to act by the target action date for the veltranib NDA (March 18, 2027).',
  'The NDA for veltranib has a panel meeting on January 12, 2027 and a PDUFA date of March 18, 2027.',
  'The NDA for veltranib has a January 12, 2027 committee meeting and a March 18, 2027 PDUFA date.',
  'The NDA for veltranib has a PDUFA action date planned for March 18, 2027.',
  'The review of veltranib runs beyond the December 18, 2026 PDUFA date and the new action date for veltranib is March 18, 2027.',
  'The PDUFA due date for veltranib is March 18, 2027.',
  'Norvane Reports Second Quarter Results March 18, 2027 PDUFA date for veltranib',
])('reads only the action date in "%s"', (text) => {
  expect(readDates(text)).toEqual(['veltranib 2027-03-18']);
});
