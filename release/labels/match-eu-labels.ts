import keyBy from 'lodash/keyBy';

import type { EuRecord } from '@/models/eu/eu-record';
import { wasEverAuthorised } from '@/models/eu/eu-status';

import { emaMedicinesSource } from '../sources/eu/ema-medicines';
import { getEmaRowKey } from '../sources/eu/ema-row-retention';
import { euLabelsSource } from '../sources/labels/eu-labels';
import { getUpdateDate, type EuLabelRow } from '../sources/labels/label-rows';
import type { SnapshotSet } from '../sources/snapshot-set';
import type { RecordLabel } from './record-label';
import { getProductKey, refileEuLabels } from './refile-eu-labels';

type TableIndication = NonNullable<RecordLabel['tableIndication']>;

function convertLabelRow(row: EuLabelRow, tableIndication?: TableIndication): RecordLabel {
  const { retrievedDate, source, sourceUrl, updatedAt } = row;
  return {
    region: 'EU',
    origin: 'label',
    mayHaveOtherPresentations: row.mayHaveOtherPresentations,
    presentations: row.presentations.map((sections) => ({
      ...sections,
      pharmacologicClasses: [],
      retrievedDate,
      sourceUrl,
      provenance: { source, date: updatedAt ? getUpdateDate(updatedAt) : null },
    })),
    changes: row.changes,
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
        provenance: { source: 'ema', date: null },
      },
    ],
    tableIndication,
  };
}

export function matchEuLabels(
  records: EuRecord[],
  snapshots: SnapshotSet,
): Map<string, RecordLabel> {
  const table = snapshots.getSnapshot(emaMedicinesSource);
  const tableRows = keyBy(table?.rows, getEmaRowKey);
  const readRows = snapshots.getRows(euLabelsSource).filter((row) => row.presentations.length > 0);
  const labelRows = keyBy(refileEuLabels(readRows, table?.rows ?? []), getProductKey);

  const labels = new Map<string, RecordLabel>();
  for (const { key, status, sourceUrl } of records) {
    const labelRow = labelRows[key];
    const text = tableRows[key]?.indication;
    const tableIndication = table && text ? { text, date: table.dataDate } : undefined;
    if (labelRow && wasEverAuthorised(status)) {
      labels.set(key, convertLabelRow(labelRow, tableIndication));
    } else if (tableIndication) {
      labels.set(key, convertTableIndication(tableIndication, sourceUrl));
    }
  }
  return labels;
}
