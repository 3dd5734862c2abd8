import { InvalidArgumentError, type Command } from 'commander';
import { z } from 'zod';

import { getUtcDate } from '@/models/calendar-date';
import { sourceIdSchema } from '@/models/data-source';

import type { DownloadBytes } from '../sources/http/download-client';
import { SAVED_FILE_RULES } from '../sources/http/saved-files';
import type { FetchEnvironment } from '../sources/source';
import { DEFAULT_ACTION_DATES_FILE } from '../sources/us/action-dates';
import { printProgress } from './command-line';
import { parseCountOption, parseFileOption } from './option-parsers';
import type { SourceFilePaths } from './import-source-files';

const SOURCE_FILE_ARGUMENT = /^([^=]+)=(.+)$/;
const WEB_ARCHIVE_FILE_NAME = /\.(?:mht|mhtml|webarchive)$/i;
const PRINTABLE_ASCII = /^[ -~]+$/;

const contactSchema = z
  .string()
  .trim()
  .regex(PRINTABLE_ASCII)
  .regex(/\S@\S+\.\S|https?:\/\/\S/);

export interface FetchOptions {
  contact?: string;
  sourceFile?: SourceFilePaths;
  actionDates?: string;
  labelBudget: number;
  registerPageBudget: number;
}

export function addFetchOptions(command: Command): Command {
  return command
    .option(
      '--contact <address>',
      'your e-mail address or URL, sent to the providers in the User-Agent; SEC filings are skipped without it',
      parseContactOption,
    )
    .option(
      '--source-file <id=path>',
      'reads a source from a file saved in a browser, instead of downloading it (repeatable)',
      parseSourceFileOption,
    )
    .option(
      '--action-dates <file>',
      `CSV that adds, overrides or hides US action dates (default: ${DEFAULT_ACTION_DATES_FILE}, or the stored rows while that has none)`,
      parseFileOption,
    )
    .option(
      '--label-budget <count>',
      "maximum number of label PDFs to download from EMA; 0 also skips the Union Register's annexes",
      parseCountOption,
      40,
    )
    .option(
      '--register-page-budget <count>',
      'maximum number of Union Register pages to download',
      parseCountOption,
      300,
    );
}

export function createFetchEnvironment(
  options: FetchOptions,
  downloadBytes: DownloadBytes,
): FetchEnvironment {
  return {
    today: getUtcDate(new Date()),
    actionDatesFile: options.actionDates,
    contact: options.contact,
    labelBudget: options.labelBudget,
    registerPageBudget: options.registerPageBudget,
    downloadBytes,
    reportProgress: printProgress,
  };
}

function parseContactOption(value: string): string {
  const contact = contactSchema.safeParse(value).data;
  if (!contact) throw new InvalidArgumentError('Expected an e-mail address or URL, in ASCII.');
  return contact;
}

function parseSourceFileOption(value: string, previous: SourceFilePaths = {}): SourceFilePaths {
  const [, id, filePath] = SOURCE_FILE_ARGUMENT.exec(value) ?? [];
  const sourceId = sourceIdSchema.safeParse(id).data;
  if (!sourceId || !filePath || !SAVED_FILE_RULES[sourceId]) {
    const sourceIds = Object.keys(SAVED_FILE_RULES).join(', ');
    throw new InvalidArgumentError(`Expected ID=PATH, where ID is one of: ${sourceIds}.`);
  }
  if (WEB_ARCHIVE_FILE_NAME.test(filePath)) {
    throw new InvalidArgumentError('A web archive cannot be read. Save the page as HTML.');
  }
  return { ...previous, [sourceId]: [...(previous[sourceId] ?? []), parseFileOption(filePath)] };
}
