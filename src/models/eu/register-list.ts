import { z } from 'zod';

import { calendarDateSchema, parseCalendarDate, type CalendarDate } from '../calendar-date';
import { describeError } from '../error-description';
import { collapseWhitespace } from '../text-folding';

export const REGISTER_URL = 'https://ec.europa.eu/health/documents/community-register';
export const REGISTER_LIST_PATH = '/html/reg_hum_act.htm';

export const registerEntrySchema = z.object({
  /** `EU/1/16/1086`: human medicine, the year the number was assigned, and a serial number. */
  euNumber: z.string().regex(/^EU\/\d\/\d{2}\/\d{3,}$/),
  name: z.string().min(1),
});
export type RegisterEntry = z.infer<typeof registerEntrySchema>;

/** The Union Register's active human products, and the day that it states for the list. */
export const registerListSchema = z.object({
  date: calendarDateSchema,
  entries: z.array(registerEntrySchema),
});
export type RegisterList = z.infer<typeof registerListSchema>;

const listRowSchema = z.object({ eu_num: z.object({ display: z.string() }), name: z.string() });

const CONTROL_CHARACTERS = /[\u0000-\u001f]/g;
const ARRAY_END = /\];[ \t]*(\r?\n|<\/script>)/;
const PAGE_DATE = /<meta name="date" content="([^"]*)"/;
const HTML_TAG = /<[^>]*>/g;

/** The array that a Register page assigns to the script variable `variableName`. */
export function readRegisterArray(html: string, variableName: string): unknown[] {
  const declaration = `var ${variableName} = [`;
  const declarationIndex = html.indexOf(declaration);
  if (declarationIndex === -1) {
    throw new Error(
      `The Union Register sent an error page or an unknown layout: no "${variableName}".`,
    );
  }
  const remainder = html.slice(declarationIndex + declaration.length);
  const endIndex = remainder.search(ARRAY_END);
  if (endIndex === -1) throw new Error(`The Union Register's "${variableName}" is cut off.`);
  try {
    // The Register leaves raw control characters in its strings, which JSON forbids.
    return JSON.parse(`[${remainder.slice(0, endIndex).replace(CONTROL_CHARACTERS, ' ')}]`);
  } catch (error) {
    throw new Error(`The Union Register's "${variableName}" is not JSON: ${describeError(error)}`);
  }
}

export function readRegisterDate(html: string): CalendarDate {
  const date = parseCalendarDate(PAGE_DATE.exec(html)?.[1] ?? '', 'DD/MM/YYYY');
  if (date === null) throw new Error('The Union Register sent an unknown layout: no page date.');
  return date;
}

/** Throws for an error page or an unknown layout. A malformed row only adds to `rejections`. */
export function parseRegisterList(html: string): RegisterList & { rejections: string[] } {
  const entries: RegisterEntry[] = [];
  const rejections: string[] = [];
  readRegisterArray(html, 'dataSet').forEach((row, index) => {
    try {
      entries.push(parseEntry(row));
    } catch (error) {
      rejections.push(`Row ${index + 1}: ${describeError(error)}`);
    }
  });
  if (entries.length === 0) {
    throw new Error(
      `The Union Register's list has no readable row: ${rejections[0] ?? 'it is empty'}.`,
    );
  }
  return { date: readRegisterDate(html), entries, rejections };
}

function parseEntry(row: unknown): RegisterEntry {
  const { eu_num: euNumber, name } = listRowSchema.parse(row);
  return registerEntrySchema.parse({
    euNumber: euNumber.display,
    name: collapseWhitespace(name.replace(HTML_TAG, '')),
  });
}

export function getRegisterSerialNumber(euNumber: string): string {
  return euNumber.slice(euNumber.lastIndexOf('/') + 1);
}

export function getRegisterPageUrl(serialNumber: string, registerUrl = REGISTER_URL): string {
  return `${registerUrl}/html/h${serialNumber}.htm`;
}
