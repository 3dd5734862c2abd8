import { readDates, readRelease } from './read-dates';

const REVIEWED = 'The FDA accepted our NDA for veltranib.';
const DATE = 'PDUFA date of March 18, 2027';

describe.each([
  ['an excerpt', readDates],
  ['a release', readRelease],
])('in %s', (_, read) => {
  test.each([
    `Our Duo is being reviewed by the FDA with a ${DATE}.`,
    `Duo received priority review and a ${DATE}.`,
    `In May Duo was assigned a ${DATE}.`,
    `The FDA is reviewing our single-tablet regimen, with a ${DATE}.`,
    `The implant has a ${DATE}.`,
    `Our gout drug has a ${DATE}.`,
    `The FDA accepted the Duo NDA and set a ${DATE}.`,
    `The FDA granted Duo priority review and a ${DATE}.`,
    `The FDA set a ${DATE} for Duo.`,
    `The FDA set a ${DATE} for the Duo application.`,
    `A ${DATE} was assigned to the implant.`,
    `In addition, aspirin has a ${DATE}.`,
    `Our 12-valent shot has a ${DATE}.`,
    `X7 has a ${DATE}.`,
    `With a ${DATE}, Duo could launch next year.`,
    `We are also developing Duo. It has a ${DATE}.`,
    `Our Duo, which contains veltranib, is under review with a ${DATE}.`,
    `For Duo, the FDA set a ${DATE}.`,
    `Our other application has a ${DATE}.`,
    "Duo's PDUFA date is March 18, 2027.",
    'The PDUFA date for the implant is March 18, 2027.',
    `Our Duo is being reviewed too. The FDA set a ${DATE}.`,
    `We then filed for approval of Duo. The FDA set a ${DATE}.`,
    `Our commercial product has a ${DATE}.`,
  ])('borrows no name for "%s"', (text) => {
    expect(read(`${REVIEWED} ${text}`)).toEqual([]);
  });

  test.each([
    `It has a ${DATE}.`,
    `Based on this classification, the Agency issued a ${DATE}.`,
    `On August 3, 2026, Norvane was notified of a ${DATE}.`,
    `The FDA granted priority review for the treatment of adults with gout, and set a ${DATE}.`,
    `The FDA set a ${DATE} for the pediatric indication.`,
    `The FDA set a ${DATE} and foresees no inspection of the factory.`,
    `Even though the FDA set a ${DATE}, it is not bound by it.`,
    `The FDA requested additional analyses and confirmed the official ${DATE}.`,
  ])('borrows the name above for "%s"', (text) => {
    expect(read(`${REVIEWED} ${text}`)).toEqual(['veltranib 2027-03-18']);
  });

  test.each([
    `We continue to launch veltranib in Europe. The FDA set a ${DATE}.`,
    `We filed an NDA for Duo and launched veltranib. The FDA set a ${DATE}.`,
    `The FDA set a ${DATE}. We also anticipate launching veltranib.`,
  ])('borrows no name of a medicine that is not under review in "%s"', (text) => {
    expect(read(text)).toEqual([]);
  });
});
