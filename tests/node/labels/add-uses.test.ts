import { describeUses } from '@/models/use-summary';
import { addUses } from '@release/labels/add-uses';
import { readIndicationText } from '@release/labels/label-summary';

import { buildEvent } from '../../support/event-builders';
import { buildPresentation, buildRecordLabel } from '../../support/label-builders';
import { buildUsRecord } from '../../support/us-builders';

const ASTHMA_TEXT = 'Veltrana is indicated for the treatment of adults with asthma.';
const GOUT_TEXT = 'Veltrana is indicated for the treatment of gout in adults.';
const APPROVAL = buildEvent('approved', '2024-03-14', { use: 'Melanoma', isAccelerated: true });

function buildRecord(labelTexts: string[], events = [], overrides = {}) {
  const us = buildUsRecord({ events, ...overrides });
  const presentations = labelTexts.map((indicationText) => buildPresentation({ indicationText }));
  const labels = new Map(
    labelTexts.length > 0 ? [[us.key, buildRecordLabel({ presentations })]] : [],
  );
  return addUses([{ id: us.key, aliases: [], us, eu: null }], labels, readIndicationText)[0].us;
}

describe('the use of a row', () => {
  test('counts the distinct uses of all presentations', () => {
    const { useSummary } = buildRecord([ASTHMA_TEXT, GOUT_TEXT, ASTHMA_TEXT]);
    expect(describeUses(useSummary)).toBe('Asthma and 1 more');
  });

  test('never comes from an exclusion', () => {
    const { useSummary } = buildRecord([
      `Veltrana is not indicated for the treatment of gout.\n${ASTHMA_TEXT}`,
    ]);
    expect(describeUses(useSummary)).toBe('Asthma');
  });

  test('is that of the approval only until there is a label', () => {
    expect(describeUses(buildRecord([], [APPROVAL]).useSummary)).toBe('Melanoma');
    expect(describeUses(buildRecord([GOUT_TEXT], [APPROVAL]).useSummary)).toBe('Gout');
  });

  test('names the new use that dates the row apart from the label’s', () => {
    const events = [APPROVAL, buildEvent('newUseApproved', '2026-06-24', { use: 'Asthma' })];
    const { useSummary } = buildRecord([GOUT_TEXT], events, {
      isNewUse: true,
      statusDate: '2026-06-24',
    });
    expect(useSummary).toEqual({ names: ['Gout'], count: 1, newUse: 'Asthma' });
  });

  test('is absent when no source states one', () => {
    expect(buildRecord([], [buildEvent('approved', '2024-03-14')]).useSummary).toBeUndefined();
  });
});

describe('accelerated approval', () => {
  test('is read from the label', () => {
    const text = `${GOUT_TEXT} This indication is approved under accelerated approval based on urate levels.`;
    expect(buildRecord([text])).toMatchObject({ isAccelerated: true, acceleratedDate: undefined });
  });

  test('has ended when the label no longer states it', () => {
    expect(buildRecord([GOUT_TEXT], [APPROVAL]).isAccelerated).toBeUndefined();
  });

  test('ends with its licence', () => {
    const events = [{ ...APPROVAL, applicationNumber: 'BLA900002' }];
    expect(
      buildRecord([], events, { revokedApplicationNumbers: ['BLA900002'] }).isAccelerated,
    ).toBeUndefined();
  });

  test('is dated when only the approval states it', () => {
    expect(buildRecord([], [APPROVAL]).acceleratedDate).toBe('2024-03-14');
  });
});
