import uniq from 'lodash/uniq';

import { euStatusSchema } from '@/models/eu/eu-record';
import { listEvents } from '@/storage/release/event-repository';

import { buildSampleRelease } from './sample-release';

test('the sample has every kind of EU event', async () => {
  const { database } = await buildSampleRelease('2027-01-01');
  const events = await listEvents(database, { region: 'EU' });
  expect(uniq(events.map(({ kind }) => kind)).sort()).toEqual(
    [
      ...euStatusSchema.options,
      'firstSeenInRegister',
      'typeChange',
      'newUseRecommended',
      'newUseAuthorised',
      'variationRecommended',
      'variationAuthorised',
      'variationNegativeOpinion',
      'variationOpinion',
      'variationWithdrawn',
      'indicationsChanged',
      'dosingChanged',
    ].sort(),
  );
});
