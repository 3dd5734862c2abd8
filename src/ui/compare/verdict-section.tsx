import type { ReactNode } from 'react';

import type { Verdict } from '@/models/compare/verdict';

import { Heading } from '../components/app-text';
import { Column, Row } from '../components/stacks';
import { Tag, type TagProps } from '../components/tag';

const VERDICT_TAGS: Record<Verdict, TagProps> = {
  same: { label: 'Same' },
  differs: { label: 'Differs', tone: 'notice' },
  unknown: { label: 'Cannot tell', tone: 'outline' },
};

interface VerdictSectionProps {
  title: string;
  verdict: Verdict;
  children: ReactNode;
}

export function VerdictSection({ title, verdict, children }: VerdictSectionProps): ReactNode {
  return (
    <Column role="group" aria-label={title} gap="sm">
      <Row>
        <Heading>{title}</Heading>
        <Tag {...VERDICT_TAGS[verdict]} />
      </Row>
      {children}
    </Column>
  );
}
