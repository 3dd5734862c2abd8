import { text as readText } from 'node:stream/consumers';

import { Command } from 'commander';
import { z } from 'zod';

import { describeError } from '@/models/error-description';
import { readPassages } from '../labels/indications/read-passages';

import { runCommand } from './command-line';

// The longest real indication text has about 25,000 characters.
const MAX_TEXT_LENGTH = 1_000_000;

const inputSchema = z.object({
  id: z.union([z.string(), z.number()], 'expected a string or a number'),
  text: z.string().max(MAX_TEXT_LENGTH, `exceeds the limit of ${MAX_TEXT_LENGTH} characters`),
});

function parseInputLine(line: string, lineNumber: number): z.infer<typeof inputSchema> {
  try {
    return inputSchema.parse(JSON.parse(line.trim()));
  } catch (error) {
    throw new Error(`Invalid input on line ${lineNumber}: ${describeError(error)}`);
  }
}

async function printPassages(): Promise<void> {
  const lines = (await readText(process.stdin)).split('\n');
  lines.forEach((line, index) => {
    if (line.trim() === '') return;
    const { id, text } = parseInputLine(line, index + 1);
    console.log(JSON.stringify({ id, passages: readPassages(text) }));
  });
}

runCommand(
  new Command('npm run --silent glance')
    .description(
      'Reads JSON Lines {id, text} on standard input and prints {id, passages} for each. ' +
        `A text may have up to ${MAX_TEXT_LENGTH} characters.`,
    )
    .action(printPassages),
);
