import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import type { ReactNode } from 'react';

import { formatDate } from '@/models/calendar-date';
import { listLabelledColumns, type ComparisonColumn } from '@/models/compare/comparison';
import type { Label } from '@/models/label/label';

import { AppText, Caption } from '../components/app-text';
import { ExternalLink } from '../components/external-link';
import { ProvenanceLine } from '../components/provenance-line';
import { Column } from '../components/stacks';
import { joinDetails } from '../formatting';
import { describeTextOrigin } from '../label/label-provenance';
import { getColumnBrand } from './column-texts';

/** Says where a held text may not be the whole or the current label. */
export function LabelCaveats({ columns }: { columns: ComparisonColumn[] }): ReactNode {
  return listLabelledColumns(columns).map((column, index) => {
    const caveat = column.regional?.label && describeCaveat(column.regional.label);
    return caveat ? (
      <Caption key={index}>{`${getColumnBrand(column)}, ${column.region}: ${caveat}`}</Caption>
    ) : null;
  });
}

function describeCaveat(label: Label): string | null {
  const { ageMismatch, ageLimit, tableAgeLimit } = label;
  if (ageMismatch) {
    const { date, wording } = ageMismatch.table;
    return `EMA’s table of ${formatDate(date)} gives another age: “${wording}”.`;
  }
  if (!label.mayHaveOtherPresentations) return null;
  const tableAge =
    tableAgeLimit && tableAgeLimit !== ageLimit ? ` EMA’s table gives ${tableAgeLimit}.` : '';
  return `the label may have other presentations.${tableAge}`;
}

export function LabelSources({ columns }: { columns: ComparisonColumn[] }): ReactNode {
  const sources = compact(
    listLabelledColumns(columns).map((column) => {
      const label = column.regional?.label;
      const presentation = label?.presentations[0];
      return label && presentation && { column, label, presentation };
    }),
  );
  const dates = sources.map(
    ({ column, presentation }) =>
      `${column.region} retrieved ${formatDate(presentation.retrievedDate)}`,
  );
  return (
    <ProvenanceLine summary={joinDetails(...uniq(dates))}>
      <AppText>
        Highlighted wording is missing from at least one other label. Conditions and ages are read
        from the text automatically, so “not found” does not prove that a label lacks them.
      </AppText>
      {sources.map(({ column, label, presentation }, index) => (
        <Column key={index} gap="xxs">
          <ExternalLink
            label={joinDetails(column.region, getColumnBrand(column))}
            url={presentation.sourceUrl}
          />
          <Caption>{describeTextOrigin(label, presentation)}</Caption>
        </Column>
      ))}
    </ProvenanceLine>
  );
}
