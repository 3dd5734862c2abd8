import keyBy from 'lodash/keyBy';

import { getEuRecordKey } from '@/models/eu/ema-medicine';
import type { EuRecord } from '@/models/eu/eu-record';

import { emaMedicinesSource } from '../sources/eu/ema-medicines';
import { euLabelsSource } from '../sources/labels/eu-labels';
import type { EuLabelRow } from '../sources/labels/label-rows';
import type { SnapshotSet } from '../sources/snapshot-set';
import type { RecordLabel } from './record-label';

type TableIndication = NonNullable<RecordLabel['tableIndication']>;

function convertLabelRow(row: EuLabelRow, tableIndication?: TableIndication): RecordLabel {
  const { retrievedDate, sourceUrl } = row;
  return {
    region: 'EU',
    origin: 'label',
    mayHaveOtherPresentations: row.mayHaveOtherPresentations,
    presentations: row.presentations.map((sections) => ({
      ...sections,
      pharmacologicClasses: [],
      retrievedDate,
      sourceUrl,
    })),
    otherForms: row.otherForms,
    tableIndication,
  };
}

function convertTableIndication(tableIndication: TableIndication, sourceUrl: string): RecordLabel {
  return {
    region: 'EU',
    origin: 'table',
    mayHaveOtherPresentations: false,
    presentations: [
      {
        form: null,
        indicationText: tableIndication.text,
        dosing: [],
        mechanismText: null,
        pharmacologicClasses: [],
        retrievedDate: tableIndication.date,
        sourceUrl,
      },
    ],
    tableIndication,
  };
}

export function matchEuLabels(
  records: EuRecord[],
  snapshots: SnapshotSet,
): Map<string, RecordLabel> {
  const getRecordKey = (row: { productNumber: string }): string =>
    getEuRecordKey(row.productNumber);
  const table = snapshots.getSnapshot(emaMedicinesSource);
  const tableRows = keyBy(table?.rows, getRecordKey);
  const labelRows = keyBy(snapshots.getRows(euLabelsSource), getRecordKey);

  const labels = new Map<string, RecordLabel>();
  for (const { key, sourceUrl } of records) {
    const labelRow = labelRows[key];
    const text = tableRows[key]?.indication;
    const tableIndication = table && text ? { text, date: table.dataDate } : undefined;
    if (labelRow && labelRow.presentations.length > 0) {
      labels.set(key, convertLabelRow(labelRow, tableIndication));
    } else if (tableIndication) {
      labels.set(key, convertTableIndication(tableIndication, sourceUrl));
    }
  }
  return labels;
}
