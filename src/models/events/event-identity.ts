import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import type { CalendarDate } from '../calendar-date';
import { indexByKeys } from '../key-index';
import type { LinkedMedicine } from '../medicine';
import type { Region } from '../region';
import { getApplicationDigits } from '../us/application-number';
import { listRecordKeys } from '../us/us-record';
import { getEventTopic, type MedicineEvent, type RecordEvent } from './event';
import { APPROVAL_TOPIC } from './event-kinds';
import { matchEvents } from './event-matching';
import { sortEvents } from './event-order';

/**
 * Gives each event the `id` and `reportedDate` that it had in `previousMedicines`, where a record is
 * found by any of its keys. `getReportedDate` is called for a new event, and returns null for backfill.
 */
export function identifyEvents(
  medicines: LinkedMedicine[],
  previousMedicines: LinkedMedicine[],
  getReportedDate: (event: RecordEvent) => CalendarDate | null,
): LinkedMedicine[] {
  const listPreviousEvents = indexRecordEvents(previousMedicines);
  const identify = (region: Region, events: RecordEvent[], keys: string[]): RecordEvent[] => {
    const predecessors = matchEvents(events, listPreviousEvents(keys));
    const matchedEvents = events.map((event) => {
      const previous = predecessors.get(event);
      if (previous) return { ...event, id: previous.id, reportedDate: previous.reportedDate };
      const reportedDate = event.isDuplicate ? null : getReportedDate(event);
      return { ...event, id: undefined, reportedDate: reportedDate ?? undefined };
    });
    return assignIds(region, matchedEvents);
  };
  return medicines.map(({ us, eu, ...medicine }) => ({
    ...medicine,
    us: us && {
      ...us,
      events: identify('US', us.events, listRecordKeys(us)),
    },
    eu: eu && { ...eu, events: identify('EU', eu.events, [eu.key]) },
  }));
}

/** Returns a lookup of the events of the records that have any of the given keys. */
export function indexRecordEvents(medicines: LinkedMedicine[]): (keys: string[]) => RecordEvent[] {
  const recordsByKey = indexByKeys(
    medicines.flatMap(({ us, eu }) => compact([us, eu])),
    (record) => ('aliasKeys' in record ? listRecordKeys(record) : [record.key]),
  );
  return (keys) =>
    uniq(keys.flatMap((key) => recordsByKey.get(key) ?? [])).flatMap(({ events }) => events);
}

/** The medicine's rows of the event table. */
export function listMedicineEvents({ id, us, eu }: LinkedMedicine): MedicineEvent[] {
  const listRows = (region: Region, events: RecordEvent[] = []): MedicineEvent[] =>
    assignIds(region, events).map((event) => ({ ...event, medicineId: id, region }));
  return [...listRows('US', us?.events), ...listRows('EU', eu?.events)];
}

/** Sorts `events`, and creates an id for each that has none or, after a merge, repeats one. */
function assignIds(region: Region, events: RecordEvent[]): (RecordEvent & { id: string })[] {
  const sortedEvents = sortEvents(events);
  const firstApproval = sortedEvents.find((event) => getEventTopic(event) === APPROVAL_TOPIC);
  const reservedIds = new Set(events.map(({ id }) => id));
  const unclaimedIds = new Set(reservedIds);
  return sortedEvents.map((event) => {
    if (event.id && unclaimedIds.delete(event.id)) return { ...event, id: event.id };
    const baseId = createBaseId(region, event, event === firstApproval);
    let id = baseId;
    for (let suffix = 2; reservedIds.has(id); suffix += 1) id = `${baseId}:${suffix}`;
    reservedIds.add(id);
    return { ...event, id };
  });
}

/** An approval's id has no date, so a phone's confirmation gives it the id that the builder will. */
function createBaseId(region: Region, event: RecordEvent, isFirstApproval: boolean): string {
  const topic = getEventTopic(event);
  return compact([
    region,
    topic,
    !isFirstApproval && getApplicationDigits(event.applicationNumber ?? ''),
    topic !== APPROVAL_TOPIC && event.date,
  ]).join(':');
}
