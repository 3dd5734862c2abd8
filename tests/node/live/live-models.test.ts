import { describeDecision } from '@/models/live/device';
import { splitQueryWords } from '@/models/live/search-words';
import { getLiveSearchText, getLiveSourceUrl } from '@/models/live/live-record';
import { formatRecallClass } from '@/models/live/recall';
import { sortByRecallEvent } from '@/models/live/record-copy';
import { formatTrialDate, formatTrialPhase } from '@/models/live/trial';
import {
  clearanceWireSchema,
  pmaWireSchema,
  recallWireSchema,
} from '@/services/live/open-fda-records';
import { trialWireSchema } from '@/services/live/trial-records';

import {
  buildWireClearance,
  buildWirePma,
  buildWireRecall,
  buildWireStudy,
} from '../../support/live-builders';

const buildClearance = (fields = {}) => clearanceWireSchema.parse(buildWireClearance(fields));
const buildRecall = (fields = {}) => recallWireSchema.parse(buildWireRecall(fields));
const buildTrial = (modules = {}) => trialWireSchema.parse(buildWireStudy(modules))!;

test.each([
  ['SESE', 'Substantially equivalent (SESE)'],
  ['DENG', 'De Novo granted (DENG)'],
  ['APWD', 'Approved, later withdrawn (APWD)'],
  ['ZZZZ', 'FDA decision code ZZZZ'],
])('the decision code %s reads "%s"', (code, expected) => {
  expect(describeDecision(code)).toBe(expected);
});

test('a recall without a class says so', () => {
  expect(formatRecallClass(null)).toBe('Class not stated');
});

test('a trial of two phases names both', () => {
  const trial = buildTrial({ designModule: { phases: ['PHASE2', 'PHASE3'] } });
  expect(formatTrialPhase(trial.phase)).toBe('Phase 2/3');
});

test.each([
  ['2027-02-15', false, '15 Feb 2027'],
  ['2027-02', false, 'February 2027'],
  ['2027', false, '2027'],
  ['2027-02', true, 'February 2027 (estimated)'],
])('the trial date %s (estimated: %s) reads "%s"', (date, isEstimated, expected) => {
  expect(formatTrialDate({ date, isEstimated })).toBe(expected);
});

test.each([
  ['HR+/HER2− tumour', ['HR+', 'HER2-', 'tumour']],
  ['Me\u0301nie\u0300re’s', ["Meniere's"]],
  ['3.5 mm, (PD‑L1).', ['3.5', 'mm', 'PD-L1']],
  ['-pump', ['pump']],
])('the words of %s are %j', (term, expected) => {
  expect(splitQueryWords(term)).toEqual(expected);
});

test.each([
  [
    ['990002', '990001', '990002'],
    [0, 2, 1],
  ],
  [
    ['', '990001', ''],
    [0, 1, 2],
  ],
])('recalls of the events %p are sorted as %p', (eventIds, expectedIndexes) => {
  const copies = eventIds.map((eventId, index) => ({
    record: buildRecall({ event_id: eventId, recall_number: `Z-900${index}-2027` }),
  }));
  expect(sortByRecallEvent(copies).map((copy) => copies.indexOf(copy))).toEqual(expectedIndexes);
});

test('the offline search text is folded and covers id, title and conditions', () => {
  const trial = buildTrial({ conditionsModule: { conditions: ['Ménière Disease'] } });
  expect(getLiveSearchText(trial)).toBe('nct99000001 a study of velmatinib meniere disease');
});

test.each([
  ['/cfpma/pma.cfm?id=P260901', pmaWireSchema.parse(buildWirePma())!],
  ['/cfpmn/pmn.cfm?ID=K269001', buildClearance()],
  ['/cfpmn/denovo.cfm?ID=DEN260901', buildClearance({ k_number: 'DEN260901' })],
  ['/ires/index.cfm?Event=990001', buildRecall()],
  ['https://clinicaltrials.gov/study/NCT99000001', buildTrial()],
])('a record links to %s', (expectedUrl, record) => {
  expect(getLiveSourceUrl(record)).toContain(expectedUrl);
});
