import type { Command } from 'commander';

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
