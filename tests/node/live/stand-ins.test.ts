import {
  buildWireClearance,
  buildWirePma,
  buildWireRecall,
  buildWireStudy,
  setUpProviders,
} from '../../support/live-builders';

const APPLICATION = {
  application_number: 'NDA990001',
  submissions: [
    { submission_type: 'ORIG', submission_status_date: '20150302' },
    { submission_type: 'SUPPL', submission_status_date: '20261120' },
  ],
};

const { sendRequest } = setUpProviders({
  records: {
    'device/pma': [buildWirePma()],
    'device/510k': [buildWireClearance()],
    'device/enforcement': [buildWireRecall()],
    'drug/drugsfda': [APPLICATION],
    'drug/label': [{ openfda: { application_number: ['NDA990002', 'NDA990001'] } }],
  },
  studies: [buildWireStudy({ designModule: { phases: ['PHASE1'] } })],
});

describe('the openFDA stand-in', () => {
  test.each([
    ['device/510k', 'device_name:"INFUSION pump"', 200],
    ['device/510k', 'device_name:"pump infusion"', 404],
    ['device/510k', 'device_name:stent device_name:pump', 200],
    ['device/510k', 'device_name:pump AND NOT k_number:k*', 404],
    ['device/510k', 'decision_date:[20261120 TO 2026-11-20]', 200],
    ['device/510k', 'decision_date:[20261121 TO 20261231]', 404],
    ['device/510k', 'device_name:"Ménière"', 400],
    ['device/510k', 'trade_name:pump', 400],
    ['device/510k', 'device_name:"pump\\"', 500],
    ['device/510k', '(device_name:pump', 500],
    ['device/510k', 'device_name:OR', 500],
    ['device/510k', 'device_name:INFUS*', 200],
    ['device/510k', 'device_name:fusion*', 404],
    ['device/510k', 'device_name:"infus*"', 400],
    ['device/510k', 'device_name:infusion-pu*', 400],
    ['device/pma', 'pma_number:p260901', 404],
    ['device/pma', 'pma_number:p26*', 404],
    ['device/enforcement', 'event_id:990001', 200],
    ['device/enforcement', 'event_id:99*', 500],
    ['device/enforcement', 'product_description:set OR recalling_firm:set', 500],
    ['device/enforcement', '(product_description:set OR recalling_firm:set)', 200],
    ['drug/drugsfda', 'application_number:(NDA* OR BLA*)', 200],
    ['drug/drugsfda', '_exists_:openfda.brand_name', 404],
    ['drug/label', 'openfda.application_number.exact:"NDA990001"', 200],
  ])('answers %s?search=%s with %i', async (endpoint, search, expectedStatus) => {
    expect((await sendRequest(`${endpoint}.json`, { search })).status).toBe(expectedStatus);
  });

  test.each([
    ['fields', 'trade_name'],
    ['limit', '1001'],
    ['skip', '25001'],
    ['sort', 'trade_name:asc'],
    ['sort', 'pma_number.exact:asc'],
  ])('refuses %s=%s', async (name, value) => {
    expect((await sendRequest('device/pma.json', { [name]: value })).status).toBe(400);
  });

  test('lets two conditions match in different elements of an array', async () => {
    const search =
      'submissions.submission_type:ORIG AND submissions.submission_status_date:[20261101 TO 20261130]';
    const response = await sendRequest('drug/drugsfda.json', { search });
    expect(await response.json()).toMatchObject({ results: [APPLICATION] });
  });
});

describe('the trial registry stand-in', () => {
  async function fetchStudies(parameters: Record<string, string>) {
    const response = await sendRequest('studies', parameters);
    return (await response.json()).studies;
  }

  test.each([
    ['filter.phase', 'PHASE3'],
    ['filter.overallStatus', 'OPEN'],
    ['fields', 'Title'],
    ['query.term', '(phase'],
    ['query.term', 'dose [mg]'],
    ['query.term', 'MAX dose'],
  ])('refuses %s=%s', async (name, value) => {
    expect((await sendRequest('studies', { [name]: value })).status).toBe(400);
  });

  test('reads an unquoted ALL as every study', async () => {
    expect(await fetchStudies({ 'query.term': 'ALL' })).toHaveLength(1);
  });

  test('ignores the filters when the term is an id', async () => {
    const parameters = { 'query.term': 'NCT99000001', 'filter.advanced': 'AREA[Phase]PHASE3' };
    expect(await fetchStudies(parameters)).toHaveLength(1);
  });

  test('sends only the requested fields', async () => {
    expect(await fetchStudies({ fields: 'NCTId' })).toEqual([
      { protocolSection: { identificationModule: { nctId: 'NCT99000001' } } },
    ]);
  });
});
