import max from 'lodash/max';

import { readStatements } from './indications/read-passages';
import { formatAgeLimit } from './ages/age-limit';
import { findAgeMismatch } from './ages/age-mismatch';
import type { Indication, LabelSummary } from '@/models/label/label';
import type { StatedIndication } from '@/models/label/stated-indication';
import { combineAges, listDistinctAges, readAges, type TextAges } from './ages/text-ages';

import type { RecordLabel } from './record-label';
import { describeIndication, listUses } from './stated-indications';

export interface TextReading {
  indication: Indication;
  /** One entry for each passage. */
  statedIndications: (StatedIndication | null)[];
  uses: string[];
  ages: TextAges;
}

export function readIndicationText(text: string): TextReading {
  const readings = readStatements(text);
  const passages = readings.map(({ passage }) => passage);
  const ages = readAges(text, readings);
  return {
    indication: { text, passages, ageLimit: formatAgeLimit(ages) },
    statedIndications: readings.map(describeIndication),
    uses: listUses(text, readings),
    ages,
  };
}

function describeAgeMismatch(
  label: RecordLabel,
  labelAges: TextAges,
  tableAges: TextAges,
): LabelSummary['ageMismatch'] {
  const mismatch = findAgeMismatch(tableAges, labelAges, label.mayHaveOtherPresentations);
  const labelDate = max(label.presentations.map(({ retrievedDate }) => retrievedDate));
  if (!mismatch || !labelDate || !label.tableIndication) return null;
  return {
    condition: mismatch.condition,
    table: { wording: mismatch.tableWording, date: label.tableIndication.date },
    label: { wording: mismatch.labelWording, date: labelDate },
  };
}

/** `readText` is `readIndicationText`, which a caller with many labels memoises. */
export function summariseLabel(label: RecordLabel, readText = readIndicationText): LabelSummary {
  const labelAges = combineAges(
    label.presentations.map(({ indicationText }) => readText(indicationText).ages),
  );
  const tableAges = label.tableIndication && readText(label.tableIndication.text).ages;
  // An age that only the table names may be that of a presentation which is not held.
  const otherAges = tableAges && label.mayHaveOtherPresentations ? listDistinctAges(tableAges) : [];
  return {
    region: label.region,
    origin: label.origin,
    mayHaveOtherPresentations: label.mayHaveOtherPresentations,
    ageLimit: formatAgeLimit(labelAges, otherAges),
    tableAgeLimit: tableAges ? formatAgeLimit(tableAges) : null,
    ageMismatch: tableAges ? describeAgeMismatch(label, labelAges, tableAges) : null,
  };
}
