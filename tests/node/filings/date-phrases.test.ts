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
  ['a hypothetical date', 'The PDUFA date would be March 18, 2027.'],
  ['a date that FDA will miss', 'The PDUFA date of March 18, 2027 will not be met.'],
  ['a date that is unlikely to hold', 'Action is unlikely by the PDUFA date of March 18, 2027.'],
])('does not take %s', (_, sentence) => {
  expect(readAfterAcceptance(sentence)).toEqual([]);
});
