import { useState, type ReactNode } from 'react';

import {
  listLabelledColumns,
  type Comparison,
  type ComparisonColumn,
} from '@/models/compare/comparison';
import { listOtherPassageTexts } from '@/models/compare/passage-texts';

import { Button } from '../components/button';
import { Disclosure } from '../components/disclosure';
import { joinDetails } from '../formatting';
import { getIndicationsText, listColumnTexts } from './column-texts';
import { LabelTextRow } from './comparison-row';
import { ConditionTable } from './condition-table';
import { LabelCaveats } from './label-sources';
import { StackedPassages } from './stacked-passages';

export function IndicationsComparison({ columns, conditionRows }: Comparison): ReactNode {
  const [areTextsShown, setAreTextsShown] = useState(false);
  const labelledColumns = listLabelledColumns(columns);
  return (
    <>
      <ConditionTable
        columns={columns}
        rows={conditionRows}
        emptyText="No condition was recognised. Read the texts below."
      />
      <LabelCaveats columns={columns} />
      {conditionRows.length > 0 && <OtherWording columns={labelledColumns} />}
      {areTextsShown || conditionRows.length === 0 ? (
        <LabelTextRow
          title="Indications"
          columns={columns}
          texts={listColumnTexts(columns, getIndicationsText)}
        />
      ) : (
        <Button
          tone="brand"
          label={labelledColumns.length > 1 ? 'Full texts side by side' : 'Full text'}
          onPress={() => setAreTextsShown(true)}
        />
      )}
    </>
  );
}

function OtherWording({ columns }: { columns: ComparisonColumn[] }): ReactNode {
  const passageLists = columns.map(({ regional, indications }) =>
    regional?.label ? listOtherPassageTexts(regional.label, indications) : [],
  );
  const passageCount = passageLists.flat().length;
  if (passageCount === 0) return null;
  const title = `Other wording in ${columns.length > 1 ? 'these labels' : 'this label'}`;
  return (
    <Disclosure title={joinDetails(title, String(passageCount))}>
      <StackedPassages columns={columns} passageLists={passageLists} />
    </Disclosure>
  );
}
