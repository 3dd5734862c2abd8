import compact from 'lodash/compact';
import min from 'lodash/min';
import uniq from 'lodash/uniq';
import { z } from 'zod';

import { calendarDateSchema, type CalendarDate } from '../calendar-date';
import { findEuRecordKey } from './ema-medicine';
import { readRegisterArray } from './register-list';

const AUTHORISATION_TYPE = /^Centralised - Authorisation$/i;
const SWITCH_TYPE = /Switch to non-conditio/i;

export const procedureSchema = z.object({
  type: z.string().trim(),
  ema_number: z.string().nullable(),
  decision: z.object({ date: calendarDateSchema.nullable() }),
});
type Procedure = z.infer<typeof procedureSchema>;

/** What the procedure list on a product's Union Register page says. */
export const procedureSummarySchema = z.object({
  /** From the procedures' EMA number; it identifies a product that has left the active list. */
  recordKey: z.string().nullable(),
  authorisationDate: calendarDateSchema.nullable(),
  /** The decision that turned a conditional authorisation into a standard one. */
  switchDate: calendarDateSchema.nullable(),
  /** The days of all of the Commission's decisions, oldest first. */
  decisionDates: z.array(calendarDateSchema).optional(),
});
export type ProcedureSummary = z.infer<typeof procedureSummarySchema>;

export function readRegisterPage(html: string): ProcedureSummary {
  return summariseProcedures(
    z.array(procedureSchema).parse(readRegisterArray(html, 'dataSet_proc')),
  );
}

export function summariseProcedures(procedures: Procedure[]): ProcedureSummary {
  const authorisations = procedures.filter(({ type }) => AUTHORISATION_TYPE.test(type));
  const switches = procedures.filter(({ type }) => SWITCH_TYPE.test(type));
  const recordKeys = [...authorisations, ...switches].map((procedure) =>
    findEuRecordKey(procedure.ema_number ?? ''),
  );
  return {
    recordKey: recordKeys.find(Boolean) ?? null,
    authorisationDate: findFirstDecisionDate(authorisations),
    switchDate: findFirstDecisionDate(switches),
    decisionDates: uniq(compact(procedures.map(({ decision }) => decision.date))).sort(),
  };
}

function findFirstDecisionDate(procedures: Procedure[]): CalendarDate | null {
  return min(procedures.map((procedure) => procedure.decision.date)) ?? null;
}

export function isNamesakePage(page: ProcedureSummary, recordKey: string): boolean {
  return page.recordKey !== null && page.recordKey !== recordKey;
}
