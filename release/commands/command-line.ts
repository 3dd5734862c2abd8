import { statSync } from 'node:fs';

import { InvalidArgumentError, type Command } from 'commander';

import { calendarDateSchema, type CalendarDate } from '@/models/calendar-date';
import { describeError } from '@/models/error-description';

/** Runs `command`, and turns a rejection into one line on stderr and exit code 1. */
export function runCommand(command: Command): void {
  // A reader such as `head` may close the pipe before the output ends.
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE') throw error;
  });
  command.parseAsync().catch((error: unknown) => command.error(`error: ${describeError(error)}`));
}

export function printProgress(message: string): void {
  console.error(`[${process.uptime().toFixed(1).padStart(6)} s] ${message}`);
}

export function parseCountOption(value: string): number {
  if (!/^\d+$/.test(value)) throw new InvalidArgumentError('Expected a non-negative integer.');
  return Number(value);
}

export function parseDateOption(value: string): CalendarDate {
  if (!calendarDateSchema.safeParse(value).success)
    throw new InvalidArgumentError('Expected a date as YYYY-MM-DD.');
  return value;
}

export function parseFileOption(value: string): string {
  if (!statSync(value, { throwIfNoEntry: false })?.isFile())
    throw new InvalidArgumentError('No such file.');
  return value;
}
