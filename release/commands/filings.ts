import { Command } from 'commander';
import isEqual from 'lodash/isEqual';
import uniqWith from 'lodash/uniqWith';
import { z } from 'zod';

import { calendarDateSchema } from '@/models/calendar-date';

import { readFiling } from '../filings/read-filing';
import { runCommand } from './command-line';
import { createLineSchema, mapJsonLines } from './json-lines';

// A long annual report has about a million characters.
const MAX_TEXT_LENGTH = 5_000_000;

const inputSchema = createLineSchema(MAX_TEXT_LENGTH).extend({
  company: z.string(),
  filed: calendarDateSchema,
});

function printDates(): Promise<void> {
  return mapJsonLines(inputSchema, ({ id, company, filed, text }) => {
    const { dates } = readFiling({ company, filedDate: filed, text });
    const entries = dates.map(({ names, date }) => ({ product: names[0].text, date }));
    return { id, dates: uniqWith(entries, isEqual) };
  });
}

runCommand(
  new Command('npm run --silent filings')
    .description(
      'Reads JSON Lines {id, company, filed, text} on standard input and prints {id, dates} for each. ' +
        `A text may have up to ${MAX_TEXT_LENGTH} characters.`,
    )
    .action(printDates),
);
