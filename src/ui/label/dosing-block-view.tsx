import type { ReactNode } from 'react';

import type { DosingBlock } from '@/models/label/dosing';

import { AppText, Heading } from '../components/app-text';
import { Card } from '../components/card';
import { ExternalLink } from '../components/external-link';
import { Column } from '../components/stacks';
import { DosingTable } from './dosing-table';
import { MarkedText } from './marked-text';

export function DosingBlockView({
  block,
  labelUrl,
}: {
  block: DosingBlock;
  labelUrl: string;
}): ReactNode {
  if (block.kind === 'text') {
    if (block.role === 'heading') return <Heading selectable>{block.text}</Heading>;
    return (
      <MarkedText
        text={block.text}
        variant={block.role === 'footnote' ? 'smallQuotation' : 'quotation'}
      />
    );
  }
  const { page } = block;
  const url = page ? `${labelUrl}#page=${page}` : labelUrl;
  const caption = block.caption !== null && (
    <AppText variant="strongCaption">{block.caption}</AppText>
  );
  if (block.kind === 'table') {
    return (
      <Column gap="xs">
        {caption}
        <DosingTable rows={block.rows} />
        {page !== undefined && <ExternalLink label={`Page ${page} of the label`} url={url} />}
      </Column>
    );
  }
  // Some phones' PDF viewers ignore the fragment, so the link names the page too.
  const location = page ? `on page ${page} of the label` : 'in the label';
  return (
    <Card tone="neutral" gap="xxs">
      {caption}
      <ExternalLink
        label={`${block.isFigure ? 'See this figure or formula' : 'Read this table'} ${location}`}
        url={url}
      />
    </Card>
  );
}
