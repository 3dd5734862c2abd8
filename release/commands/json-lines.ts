import { text as readText } from 'node:stream/consumers';

import { z } from 'zod';

import { describeError } from '@/models/error-description';

/** The `{id, text}` of an input line, with `text` limited to `maxTextLength` characters. */
export function createLineSchema(maxTextLength: number): z.ZodObject<{
  id: z.ZodType<string | number>;
  text: z.ZodString;
}> {
  return z.object({
    id: z.union([z.string(), z.number()], 'expected a string or a number'),
    text: z.string().max(maxTextLength, `exceeds the limit of ${maxTextLength} characters`),
  });
}

/** Prints one line of JSON for each on standard input, and throws at the first invalid one. */
export async function mapJsonLines<Input>(
  inputSchema: z.ZodType<Input>,
  mapInput: (input: Input) => unknown,
): Promise<void> {
  const parseLine = (line: string, lineNumber: number): Input => {
    try {
      return inputSchema.parse(JSON.parse(line.trim()));
    } catch (error) {
      throw new Error(`Invalid input on line ${lineNumber}: ${describeError(error)}`);
    }
  };
  const lines = (await readText(process.stdin)).split('\n');
  const output: string[] = [];
  try {
    for (const [index, line] of lines.entries())
      if (line.trim()) output.push(`${JSON.stringify(mapInput(parseLine(line, index + 1)))}\n`);
  } finally {
    // The lines before an invalid one are printed too.
    process.stdout.write(output.join(''));
  }
}
