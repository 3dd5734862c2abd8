import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Brief } from '@/hooks/use-brief';

import { AppText } from '../components/app-text';
import { IconButton } from '../components/button';
import { Chip, ChipRow } from '../components/chip';
import { RegionChips } from '../components/region-chips';
import { Row } from '../components/stacks';
import { spacing } from '../tokens';
import { formatWeek } from './brief-wording';

export function BriefControls({
  brief: { week, filters, updateFilters },
}: {
  brief: Brief;
}): ReactNode {
  return (
    <>
      <Row style={styles.stepper}>
        <IconButton
          label="Earlier week"
          icon="back"
          isRepeatable
          haptic="selection"
          onPress={() => updateFilters({ weekOffset: week.offset + 1 })}
        />
        <AppText variant="headline" aria-live="polite" style={styles.dates}>
          {formatWeek(week)}
        </AppText>
        <IconButton
          label="Later week"
          icon="next"
          isRepeatable
          haptic="selection"
          disabled={week.offset === 0}
          onPress={() => updateFilters({ weekOffset: week.offset - 1 })}
        />
      </Row>
      <ChipRow>
        <RegionChips
          value={filters.region ?? null}
          onChange={(region) => updateFilters({ region: region ?? undefined })}
        />
        <Chip
          label="Starred"
          isChecked={filters.isStarredOnly}
          onPress={() => updateFilters({ isStarredOnly: !filters.isStarredOnly })}
        />
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  // The arrows' 44-point targets extend over the gaps above and below the line.
  stepper: { marginTop: -spacing.sm, marginBottom: -spacing.xs },
  dates: { flex: 1, textAlign: 'center' },
});
