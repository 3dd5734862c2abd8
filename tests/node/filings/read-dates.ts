import { readFiling } from '@release/filings/read-filing';

export const ACCEPTED =
  'The FDA accepted the NDA for veltranib and set a PDUFA date of March 18, 2027.';

export const readText = (text, company = 'Norvane Inc.') =>
  readFiling({ company, filedDate: '2026-09-01', text });
export const readDates = (text) =>
  readText(text).dates.map(({ names, date }) => `${names[0].text} ${date}`);

export const FILLER = `Sales rose${' again'.repeat(100)}.\n`.repeat(7);
export const readRelease = (text) => readDates(`Norvane today reported results.\n${FILLER}${text}`);
