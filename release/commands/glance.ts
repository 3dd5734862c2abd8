import { Command } from 'commander';

import { readPassages } from '../labels/indications/read-passages';
import { runCommand } from './command-line';
import { createLineSchema, mapJsonLines } from './json-lines';

// The longest real indication text has about 25,000 characters.
const MAX_TEXT_LENGTH = 1_000_000;

function printPassages(): Promise<void> {
  return mapJsonLines(createLineSchema(MAX_TEXT_LENGTH), ({ id, text }) => ({
    id,
    passages: readPassages(text),
  }));
}

runCommand(
  new Command('npm run --silent glance')
    .description(
      'Reads JSON Lines {id, text} on standard input and prints {id, passages} for each. ' +
        `A text may have up to ${MAX_TEXT_LENGTH} characters.`,
    )
    .action(printPassages),
);
