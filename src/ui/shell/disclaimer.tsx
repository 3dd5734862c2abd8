import type { ReactNode } from 'react';

import { AppText, Caption } from '../components/app-text';
import { Card } from '../components/card';
import { Column } from '../components/stacks';

const STATEMENTS = [
  {
    title: 'For quick scanning only',
    text: 'Twindocket does not replace the label or a device’s instructions for use.',
  },
  {
    title: 'No medical advice',
    text: 'It presents information only. It recommends no treatment or device, and does not interpret results for any patient.',
  },
  {
    title: 'Independent',
    text: 'It is independent of, and not endorsed by, FDA, EMA, the European Commission or the US National Library of Medicine.',
  },
];

export function Disclaimer(): ReactNode {
  return (
    <Card gap="lg">
      {STATEMENTS.map(({ title, text }) => (
        <Column key={title} gap="xxs">
          <AppText variant="headline">{title}</AppText>
          <Caption variant="body">{text}</Caption>
        </Column>
      ))}
    </Card>
  );
}
