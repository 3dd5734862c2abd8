import { statSync } from 'node:fs';

import { InvalidArgumentError } from 'commander';

import { calendarDateSchema, type CalendarDate } from '@/models/calendar-date';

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
