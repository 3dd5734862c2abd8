import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useDosings } from '@/hooks/use-medicine';
import type { ComparisonColumn } from '@/models/compare/comparison';
import { compareLines, compareTexts } from '@/models/compare/text-differences';

import { Button } from '../components/button';
import { QueryContent } from '../components/query-content';
import { Column, Row } from '../components/stacks';
import { useColumnWidth } from '../theme';
import { sizes, spacing } from '../tokens';
import { ColumnHeader } from './column-header';
import {
  getDosingText,
  getIndicationsText,
  joinNames,
  listColumnTexts,
  listDosingIds,
} from './column-texts';
import { ComparisonRow } from './comparison-row';

// Narrower than the screen's margin, so that three columns fit a 390-point phone.
const SIDE_MARGIN = spacing.sm;
const NO_NAME_TEXT = 'None found in the text';
const NO_SECTION_TEXT = 'Not available here: open the label';

export function ComparisonTable({ columns }: { columns: ComparisonColumn[] }): ReactNode {
  const [isDosingShown, setIsDosingShown] = useState(false);
  const width = useColumnWidth(columns.length, SIDE_MARGIN) * columns.length;
  const indicationTexts = useMemo(() => listColumnTexts(columns, getIndicationsText), [columns]);
  const nameRows = [
    {
      title: 'Age limits',
      caption: 'The widest range in each label. A single indication may be narrower.',
      texts: listColumnTexts(columns, ({ label }) => label?.ageLimit),
      emptyText: 'No single limit: read the indications',
    },
    {
      title: 'Biomarkers',
      texts: listColumnTexts(columns, ({ profile }) => joinNames(profile.biomarkers)),
      emptyText: NO_NAME_TEXT,
    },
    {
      title: 'Targets',
      texts: listColumnTexts(columns, ({ profile }) => joinNames(profile.targets)),
      emptyText: NO_NAME_TEXT,
    },
  ];

  return (
    <ScrollView
      horizontal
      tabIndex={0}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <Column gap="lg" style={{ width }}>
        <Row gap="xs" style={styles.headers}>
          {columns.map((column, index) => (
            <ColumnHeader key={index} column={column} />
          ))}
        </Row>
        <ComparisonRow
          title="Indications"
          columns={columns}
          texts={indicationTexts}
          compare={compareTexts}
          emptyText={NO_SECTION_TEXT}
          variant="smallQuotation"
        />
        {nameRows.map((row) => (
          <ComparisonRow
            key={row.title}
            {...row}
            columns={columns}
            compare={compareLines}
            variant="caption"
          />
        ))}
        {isDosingShown ? (
          <DosingRow columns={columns} />
        ) : (
          <Button tone="brand" label="Compare dosing" onPress={() => setIsDosingShown(true)} />
        )}
      </Column>
    </ScrollView>
  );
}

function DosingRow({ columns }: { columns: ComparisonColumn[] }): ReactNode {
  const query = useDosings(listDosingIds(columns));
  const blocksById = query.data;
  const texts = useMemo(
    () => listColumnTexts(columns, (regional) => blocksById && getDosingText(regional, blocksById)),
    [columns, blocksById],
  );
  return (
    <QueryContent query={query}>
      {() => (
        <ComparisonRow
          title="Dosing"
          columns={columns}
          texts={texts}
          compare={compareTexts}
          emptyText={NO_SECTION_TEXT}
          variant="smallQuotation"
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -sizes.screenMargin },
  content: { paddingHorizontal: SIDE_MARGIN },
  headers: { alignItems: 'stretch' },
});
