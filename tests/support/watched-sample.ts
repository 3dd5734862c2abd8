import { getUtcDate } from '@/models/calendar-date';
import { insertEvents } from '@/storage/release/event-repository';
import { editRelease } from '@dev/stand-in/release-variants';

import { buildEvent } from './event-builders';

export const QUORVEX_ID = 'eu-009301';

/** The sample's next release, which reports two old events of Quorvex late. */
export function addLateEvents(release) {
  const fields = { medicineId: QUORVEX_ID, region: 'EU', reportedDate: getUtcDate(new Date()) };
  return editRelease(release, (database) =>
    insertEvents(database, [
      { ...buildEvent('dosingChanged', '2020-05-12'), ...fields, id: 'EU:dosing' },
      {
        ...buildEvent('newUseRecommended', '2020-04-30', { use: 'Gout' }),
        ...fields,
        id: 'EU:use',
      },
    ]),
  );
}
