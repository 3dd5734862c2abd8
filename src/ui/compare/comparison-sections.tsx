import sortBy from 'lodash/sortBy';
import { useState, type ReactNode } from 'react';

import { useDosings } from '@/hooks/use-medicine';
import {
  areIndicationsUnderstood,
  getAgeVerdict,
  type Comparison,
} from '@/models/compare/comparison';
import { compareLines } from '@/models/compare/text-differences';
import type { Verdict } from '@/models/compare/verdict';

import { Caption } from '../components/app-text';
import { Segments } from '../components/chip';
import { QueryContent } from '../components/query-content';
import { getDosingText, joinNames, listColumnTexts, listDosingIds } from './column-texts';
import { ComparisonRow, LabelTextRow } from './comparison-row';
import { ConditionTable } from './condition-table';
import { IndicationsComparison } from './indications-comparison';
import { LabelCaveats, LabelSources } from './label-sources';
import { VerdictSection } from './verdict-section';

const NAME_ROW_PROPS = { variant: 'caption', emptyText: 'None found in the text' } as const;
const VERDICT_ORDER: Verdict[] = ['differs', 'same', 'unknown'];

const SECTIONS = [
  { label: 'Indications', Content: IndicationsComparison },
  { label: 'Ages', Content: AgesComparison },
  { label: 'Biomarkers', Content: BiomarkersComparison },
  { label: 'Targets', Content: TargetsComparison },
  { label: 'Dosing', Content: DosingComparison },
] as const;
const SECTION_OPTIONS = SECTIONS.map((section) => ({ label: section.label, value: section }));

export function ComparisonSections({ comparison }: { comparison: Comparison }): ReactNode {
  const [section, setSection] = useState<(typeof SECTIONS)[number]>(SECTIONS[0]);
  return (
    <>
      <Segments
        label="Compared section"
        options={SECTION_OPTIONS}
        value={section}
        onChange={setSection}
      />
      <section.Content {...comparison} />
      <LabelSources columns={comparison.columns} />
    </>
  );
}

function AgesComparison(comparison: Comparison): ReactNode {
  const { columns, conditionRows } = comparison;
  return (
    <VerdictSection title="Age limits" verdict={getAgeVerdict(comparison)}>
      <Caption>Each indication has its own ages. Conditions whose ages differ come first.</Caption>
      <ConditionTable
        columns={columns}
        rows={sortBy(conditionRows, ({ ageVerdict }) => VERDICT_ORDER.indexOf(ageVerdict))}
        emptyText="No condition was recognised. Read the indications."
      />
      <LabelCaveats columns={columns} />
    </VerdictSection>
  );
}

function BiomarkersComparison({ columns }: Comparison): ReactNode {
  const texts = listColumnTexts(columns, ({ profile }) => joinNames(profile.biomarkers));
  const { verdict, differences } = compareLines(texts);
  return (
    <ComparisonRow
      {...NAME_ROW_PROPS}
      title="Biomarkers"
      columns={columns}
      texts={texts}
      differences={differences}
      verdict={areIndicationsUnderstood(columns) ? verdict : 'unknown'}
    />
  );
}

function TargetsComparison({ columns }: Comparison): ReactNode {
  const texts = listColumnTexts(columns, ({ profile }) => joinNames(profile.targets));
  return (
    <ComparisonRow
      {...NAME_ROW_PROPS}
      {...compareLines(texts)}
      title="Targets"
      columns={columns}
      texts={texts}
    />
  );
}

function DosingComparison({ columns }: Comparison): ReactNode {
  const query = useDosings(listDosingIds(columns));
  return (
    <QueryContent query={query}>
      {(blocksById) => (
        <LabelTextRow
          title="Dosing"
          columns={columns}
          texts={listColumnTexts(columns, (regional) => getDosingText(regional, blocksById))}
        />
      )}
    </QueryContent>
  );
}
