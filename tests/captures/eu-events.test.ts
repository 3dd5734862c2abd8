import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import compact from 'lodash/compact';
import countBy from 'lodash/countBy';
import min from 'lodash/min';
import uniqBy from 'lodash/uniqBy';
import moment from 'moment';

import { getEventTopic } from '@/models/events/event';
import { EVENT_KINDS } from '@/models/events/event-kinds';
import { loadEuCaptures } from '@dev/captures/eu-captures';
import { hasNewWording } from '@release/records/eu/variations/label-wording';
import { buildEvents } from '@release/records/events/build-events';
import { opinionPagesSource } from '@release/sources/eu/opinion-pages';
import { SnapshotSet } from '@release/sources/snapshot-set';

import { buildEuRelease } from '../support/eu-builders';
import { CAPTURES_DIRECTORY } from './support';

const input = { snapshots: new SnapshotSet(), previousRelease: null, today: '2027-01-09' };
let records;
let events;

beforeAll(async () => {
  await loadEuCaptures(input.snapshots, { capturesDirectory: CAPTURES_DIRECTORY });
  records = buildEvents(buildEuRelease(input).medicines, new Map(), input).map(({ eu }) => eu);
  events = records.flatMap(({ name, events }) => events.map((event) => ({ ...event, name })));
});

function readText(filePath) {
  const bytes = readFileSync(path.join(CAPTURES_DIRECTORY, 'events/eu', filePath));
  return (filePath.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString();
}

const readJsonLines = (filePath) =>
  readText(filePath)
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
const readHumanRows = (filePath) =>
  JSON.parse(readText(filePath)).data.filter(({ category }) => category === 'Human');
const convertDate = (text) => text.split('/').reverse().join('-');
const countByWeek = (dates) =>
  countBy(dates.filter(Boolean), (date) => moment.utc(date).format('GGGG-WW'));
const listDates = (topic) =>
  events
    .filter((event) => getEventTopic(event) === topic && EVENT_KINDS[event.kind].section)
    .map(({ date }) => date)
    .filter(Boolean);
const findEvent = (name, date) =>
  events.find((event) => event.name === name && event.date === date);

describe('counted from the source files without the readers', () => {
  const medicines = readHumanRows(
    'ema-medicines/2026-10-04/medicines-output-medicines_json-report_en.json.gz',
  );
  const variations = readHumanRows(
    'post-authorisation/2026-10-04/medicines-output-post_authorisation_json-report_en.trimmed.json',
  );
  const wasAuthorised = (row) =>
    !/^(Opinion|Refused|Application|Withdrawn from)/.test(row.medicine_status);
  const registerDates = new Map(
    readJsonLines('union-register/product-pages_2026.converted.jsonl.gz').map((page) => [
      page.ema_product_number,
      min(
        page.dataSet_proc
          .filter(({ type }) => type === 'Centralised - Authorisation')
          .map(({ decision }) => decision.date),
      ),
    ]),
  );

  test("every dated opinion in EMA's table is in the brief on its day", () => {
    const expectedDates = compact(medicines.map((row) => convertDate(row.opinion_adopted_date)));
    expect(countBy(listDates('opinion'))).toEqual(countBy(expectedDates));
  });

  test("every authorisation is in the brief on the Register's day, or else on the table's", () => {
    const expectedDates = medicines
      .filter(wasAuthorised)
      .map(
        (row) =>
          registerDates.get(row.ema_product_number) ??
          convertDate(row.marketing_authorisation_date),
      );
    expect(countBy(listDates('approval'))).toEqual(countBy(compact(expectedDates)));
  });

  test('every opinion on a change is an event on its day', () => {
    const opinions = [
      ...variations
        .filter(
          (row) =>
            row.post_authorisation_procedure_status === 'Opinion' &&
            row.post_authorisation_opinion_date,
        )
        .map((row) => [convertDate(row.post_authorisation_opinion_date), row.medicine_url]),
      ...readJsonLines('chmp-pages/variation-wording_2026.converted.jsonl').map((page) => [
        page.opinion_date,
        page.url,
      ]),
      // Only its page was captured.
      ['2026-07-23', 'repatha'],
    ];
    expect(countBy(listDates('useOpinion'))).toEqual(countBy(uniqBy(opinions, String), 0));
  });

  test.each([
    [
      'refusal',
      () => medicines.filter((row) => row.medicine_status === 'Refused'),
      'refusal_of_marketing_authorisation_date',
    ],
    [
      'withdrawal',
      () => medicines.filter((row) => /^(Application|Withdrawn from)/.test(row.medicine_status)),
      'withdrawal_of_application_date',
    ],
    ['useWithdrawal', () => variations, 'withdrawal_of_application_date'],
  ])('each week has as many events of the topic %s', (topic, listRows, dateKey) => {
    expect(countByWeek(listDates(topic))).toEqual(
      countByWeek(listRows().map((row) => convertDate(row[dateKey]))),
    );
  });
});

test("Jivi's extension is only a deletion", () => {
  const marks = findEvent('Jivi', '2026-07-23')
    .wording.flat()
    .filter(({ kind }) => kind !== 'unchanged');
  expect(marks).toEqual([{ kind: 'removed', text: 'previously treated' }]);
});

test.each([
  ['Enhertu', '2026-07-23', /^Breast cancer: [^;]*First line[^;]*$/],
  ['Eliquis', '2026-12-10', /^Venous thromboembolism(?!.*Stroke)/],
  ['Repatha', '2026-07-23', /^(?!.*Stroke).*cardiovascular/i],
  ['Steglatro', '2026-11-12', /^Type 2 diabetes: ≥10 years$/],
])('the use of %s on %s matches %s', (name, date, expected) => {
  expect(findEvent(name, date).use).toMatch(expected);
});

test.each([
  ['Jivi', '2026-07-23', '2026-09-28'],
  ['Repatha', '2026-07-23', undefined],
  ['Evkeeza', '2023-11-09', undefined],
])('the opinion on %s of %s has the estimate %s', (name, date, expected) => {
  expect(findEvent(name, date).estimatedDecisionDate).toBe(expected);
});

test('no version of section 4.1 has a recommended wording before its opinion, and three have it after', () => {
  const histories = readJsonLines('label-versions/smpc-4.1-history.converted.jsonl.gz');
  const matches = input.snapshots
    .getRows(opinionPagesSource)
    .flatMap(({ recordKey, wording, date }) =>
      (
        histories.find((history) => history.ema_product_number.endsWith(recordKey.slice(-6)))
          ?.versions ?? []
      )
        .filter(({ text }) => hasNewWording(text ?? '', wording))
        .map((version) => (version.decision_date > date ? 'after' : 'before')),
    );
  expect(countBy(matches)).toEqual({ after: 3 });
});

test('no history of an ended authorisation ends with "authorised"', () => {
  const misleading = records.filter(
    ({ status, events }) => status !== 'authorised' && events.at(-1).kind === 'authorised',
  );
  expect(misleading).toEqual([]);
});

test('Blenrep links its expired authorisation', () => {
  const blenrep = records.find(({ name, status }) => name === 'Blenrep' && status === 'authorised');
  expect(blenrep.namesakes).toMatchObject([{ status: 'expired' }]);
});
