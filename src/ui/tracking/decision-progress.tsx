import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { countDaysBetween, type CalendarDate } from '@/models/calendar-date';
import { EC_DECISION_DAYS } from '@/models/eu/decision-window';

import { Caption } from '../components/app-text';
import { ProgressBar } from '../components/progress-bar';
import { Column, Row } from '../components/stacks';
import { sizes } from '../tokens';

export function DecisionProgress({
  opinionDate,
  today,
}: {
  opinionDate: CalendarDate | null;
  today: CalendarDate;
}): ReactNode {
  if (opinionDate === null) return null;
  const dayNumber = Math.max(0, countDaysBetween(opinionDate, today));
  return (
    <Row>
      <Column fill style={styles.bar}>
        <ProgressBar
          label="Days since the opinion"
          value={dayNumber}
          maxValue={EC_DECISION_DAYS}
          tone="EU"
        />
      </Column>
      <Caption>{`Day ${dayNumber} of ${EC_DECISION_DAYS} since the opinion`}</Caption>
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { minWidth: sizes.control } });
