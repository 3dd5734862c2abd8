import type { LiveList } from '@/models/live/live-query';
import { createHttpClient } from '@/services/http-client';
import { queryOpenFda } from '@/services/open-fda';

import {
  buildLiveQuery,
  buildOpenFdaReply,
  buildWireClearance,
  buildWirePma,
  buildWireRecall,
  buildWireStudy,
  createLiveSearchWithReply,
  setUpProviders,
} from '../../support/live-builders';

function readReply(list: LiveList, reply: unknown, cursor: string | null = null) {
  return createLiveSearchWithReply(reply).searchRecords(buildLiveQuery(list), cursor);
}

async function readRecords(list: LiveList, ...wireRecords: unknown[]) {
  const reply = list === 'trials' ? { studies: wireRecords } : buildOpenFdaReply(wireRecords);
  return (await readReply(list, reply)).records;
}

describe('a 404 from openFDA', () => {
  const { getUrl } = setUpProviders({});
  const sendQuery = (baseUrl: string) =>
    queryOpenFda(createHttpClient(fetch), baseUrl, 'device/pma', { limit: 1 });

  test('is an empty list when its code is NOT_FOUND', async () => {
    expect(await sendQuery(getUrl())).toEqual({ results: [], totalCount: 0, dataDate: null });
  });

  test('is an error otherwise', async () => {
    await expect(sendQuery(`${getUrl()}/moved`)).rejects.toThrow('answered with error 404');
  });
});

describe('a page', () => {
  test('survives invalid records', async () => {
    const undatedRecord = buildWireClearance({ k_number: 'K269002', decision_date: '2026-02-30' });
    const records = await readRecords('510k', null, undatedRecord, buildWireClearance());
    expect(records).toMatchObject([{ id: 'K269001' }]);
  });

  test('fails when none of its records is valid', async () => {
    await expect(readRecords('510k', { number: 'K1' }, { number: 'K2' })).rejects.toThrow(
      'openFDA sent a reply in an unknown format.',
    );
  });

  test.each(['pma', 'trials'] as const)('of %s fails on an unknown envelope', async (list) => {
    await expect(readReply(list, { items: [] })).rejects.toThrow('a reply in an unknown format');
  });

  test('is the last at the highest skip that openFDA allows', async () => {
    const reply = buildOpenFdaReply([buildWireClearance()], 170_000);
    expect((await readReply('510k', reply, '25000')).nextCursor).toBeNull();
  });

  test('of trials can be empty without being the last', async () => {
    const page = await readReply('trials', { studies: [], nextPageToken: 'abc' });
    expect(page.nextCursor).toBe('abc');
  });

  test('of trials is shown undated when the version reply is unreadable', async () => {
    const page = await readReply('trials', { studies: [buildWireStudy()] });
    expect(page).toMatchObject({ records: [{ id: 'NCT99000001' }], dataDate: null });
  });
});

describe('a device', () => {
  test.each([
    ['Fluvenna\u0099 Pump\u001a, large', 'Fluvenna Pump, large'],
    ['Fluvenna\u001aDuo\r\n20', 'Fluvenna Duo 20'],
    ['Fluvenna\u001a 20', 'Fluvenna 20'],
  ])('named %j is shown as "%s"', async (wireName, name) => {
    const records = await readRecords('510k', buildWireClearance({ device_name: wireName }));
    expect(records).toMatchObject([{ name }]);
  });

  test.each([
    ['Ages 3\u001a17 years', 'Ages 3[?]17 years'],
    ['Vessels \u001a 6 mm', 'Vessels [?] 6 mm'],
  ])('marks the sign that was lost in %j', async (wireStatement, approvalStatement) => {
    const records = await readRecords('pma', buildWirePma({ ao_statement: wireStatement }));
    expect(records).toMatchObject([{ approvalStatement }]);
  });

  test('has null for a blank or unknown field', async () => {
    const wireRecord = buildWirePma({
      product_code: '',
      advisory_committee_description: 'Unknown',
    });
    const records = await readRecords('pma', wireRecord);
    expect(records).toMatchObject([{ productCode: null, reviewPanel: null }]);
  });

  test('is left out when it is a PMA supplement', async () => {
    expect(await readRecords('pma', buildWirePma({ supplement_number: 'S001' }))).toEqual([]);
  });

  test('cleared by the biologics centre is a 510(k)', async () => {
    const records = await readRecords('510k', buildWireClearance({ k_number: 'BK269001' }));
    expect(records).toMatchObject([{ kind: '510k' }]);
  });
});

describe('a recall', () => {
  test('takes its class from the classification, not from the device class', async () => {
    const wireRecord = buildWireRecall({
      classification: 'Class I',
      openfda: { device_class: '3' },
    });
    expect(await readRecords('recalls', wireRecord)).toMatchObject([{ recallClass: 'I' }]);
  });

  test('is kept without a class until it is classified', async () => {
    const wireRecord = buildWireRecall({ classification: 'Not Yet Classified' });
    expect(await readRecords('recalls', wireRecord)).toMatchObject([{ recallClass: null }]);
  });

  test('has its compact date read as a calendar day', async () => {
    const records = await readRecords('recalls', buildWireRecall({ report_date: '20261118' }));
    expect(records).toMatchObject([{ reportDate: '2026-11-18' }]);
  });
});

describe('a trial', () => {
  test('is left out before phase 3, even if the registry sends it', async () => {
    const study = buildWireStudy({ designModule: { phases: ['PHASE1', 'PHASE2'] } });
    expect(await readRecords('trials', study, study)).toEqual([]);
  });

  test('lists a repeated intervention once', async () => {
    const interventions = [{ name: 'Velmatinib' }, { name: 'Velmatinib' }];
    const study = buildWireStudy({ armsInterventionsModule: { interventions } });
    expect(await readRecords('trials', study)).toMatchObject([{ interventions: ['Velmatinib'] }]);
  });
});
