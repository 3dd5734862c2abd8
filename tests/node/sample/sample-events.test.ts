import { EVENT_KIND_NAMES } from '@/models/events/event-kinds';
import { listEvents } from '@/storage/release/event-repository';

import { buildSampleRelease } from './sample-release';

test('the sample has every kind of event', async () => {
  const { database } = await buildSampleRelease('2027-01-01');
  const events = await listEvents(database, {});
  expect(new Set(events.map(({ kind }) => kind))).toEqual(new Set(EVENT_KIND_NAMES));
});
