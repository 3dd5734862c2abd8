import type { ReactNode } from 'react';

import { formatCondition, type StatedIndication } from '@/models/label/stated-indication';

import { AppText, Caption } from '../components/app-text';
import { Column } from '../components/stacks';
import { joinDetails } from '../formatting';

/** Each indication with its own age and limits. None is shortened, since a lost limit misleads. */
export function ConditionsOfUse({ indications }: { indications: StatedIndication[] }): ReactNode {
  return (
    <Column gap="xs">
      {indications.map((indication, index) => (
        <AppText key={index}>
          {indication.conditions.map(formatCondition).join(', ') || 'Use: see the label'}
          <Caption>{describeLimits(indication)}</Caption>
        </AppText>
      ))}
    </Column>
  );
}

function describeLimits(indication: StatedIndication): string {
  const limits = joinDetails(
    indication.age?.label,
    ...indication.qualifiers.map(({ label }) => label),
    ...indication.exclusions.map((wording) => `“${wording}”`),
    indication.isAccelerated && 'Accelerated approval',
    !indication.isUnderstood && 'for ages and limits, see the label',
  );
  return limits && ` · ${limits}`;
}
