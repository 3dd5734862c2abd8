import mapValues from 'lodash/mapValues';
import { z } from 'zod';

import { getUtcDate, type CalendarDate } from '@/models/calendar-date';
import { describeError } from '@/models/error-description';
import { collapseWhitespace } from '@/models/text-folding';

import { requireColumns } from '../read-rows';

const reportSchema = z.object({
  meta: z.object({ timestamp: z.iso.datetime({ offset: true }) }),
  data: z.array(z.record(z.string(), z.unknown())).min(1),
});

export interface EmaReport<Field extends string> {
  dataDate: CalendarDate;
  rows: Record<Field, string>[];
}

/** Reads one of EMA's JSON reports. `keysByField` names the JSON key of each field of a row. */
export function readEmaJsonReport<Field extends string>(
  bytes: Uint8Array,
  keysByField: Record<Field, string>,
  sourceTitle: string,
): EmaReport<Field> {
  const { meta, data } = parseReport(bytes, sourceTitle);
  requireColumns(data.flatMap(Object.keys), Object.values(keysByField), sourceTitle);
  return {
    dataDate: getUtcDate(new Date(meta.timestamp)),
    rows: data.map((row) =>
      mapValues(keysByField, (key) => collapseWhitespace(String(row[key] ?? ''))),
    ),
  };
}

function parseReport(bytes: Uint8Array, sourceTitle: string): z.infer<typeof reportSchema> {
  try {
    return reportSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (error) {
    throw new Error(`${sourceTitle} is an error page or a damaged report: ${describeError(error)}`);
  }
}
