import type { ReactNode } from 'react';

import type { ComparisonColumn } from '@/models/compare/comparison';
import { compareTexts } from '@/models/compare/text-differences';

import { Column, Row } from '../components/stacks';
import { Tag } from '../components/tag';
import { MarkedText, type Mark } from '../label/marked-text';
import { listBrandNames, listColumnTitles } from './column-texts';

interface StackedPassagesProps {
  columns: ComparisonColumn[];
  /** One list for each column. A column with an empty list is left out. */
  passageLists: string[][];
}

/** Each label's passages at full width, with the wording that another label lacks highlighted. */
export function StackedPassages({ columns, passageLists }: StackedPassagesProps): ReactNode {
  const texts = passageLists.map((passages) => passages.join('\n'));
  const { differences } = compareTexts(texts, listBrandNames(columns));
  return (
    <Column>
      {listColumnTitles(columns).map((title, index) =>
        texts[index] ? (
          <Column key={index} gap="xs">
            <Row>
              <Tag label={title} tone={columns[index]?.region} />
            </Row>
            <MarkedText
              text={texts[index]}
              marks={differences[index]?.map((span): Mark => ({ ...span, kind: 'difference' }))}
            />
          </Column>
        ) : null,
      )}
    </Column>
  );
}
