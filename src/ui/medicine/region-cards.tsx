import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getRegionalRecord } from '@/models/medicine';
import type { MedicineDetail } from '@/models/medicine-detail';
import { regionSchema, type Region } from '@/models/region';

import { CounterpartLinks } from '../compare/counterpart-links';
import { AppText, Caption } from '../components/app-text';
import { Card } from '../components/card';
import { Row } from '../components/stacks';
import { Touchable } from '../components/touchable';
import { Icon } from '../icons';
import { openWebPage } from '../navigation';
import { useTextScaledSize } from '../theme';
import { sizes, spacing, tones } from '../tokens';
import { describeRegionalStatus, getRegionalTone } from '../tracking/record-facts';
import { listRegionLines } from './region-lines';

const FDA_URL_PATTERN = /^https?:\/\/[\w.]+\.fda\.gov\//;

export function RegionCards({ detail }: { detail: MedicineDetail }): ReactNode {
  return (
    <Row wrap>
      {regionSchema.options.map((region) => (
        <RegionCard key={region} detail={detail} region={region} />
      ))}
    </Row>
  );
}

function RegionCard({ detail, region }: { detail: MedicineDetail; region: Region }): ReactNode {
  const { medicine } = detail;
  const flexBasis = useTextScaledSize(sizes.minRegionCardWidth);
  const record = getRegionalRecord(medicine, region);
  const status = describeRegionalStatus(medicine, region);
  const tone = getRegionalTone(medicine, region);
  const color = tones[tone].foreground;
  const title = (
    <AppText variant="strongCaption" color={color}>
      {status}
    </AppText>
  );
  return (
    <Card
      role="group"
      aria-label={`${region} status`}
      tone={tone}
      style={[styles.card, { flexBasis }]}
    >
      {record ? (
        <>
          <Touchable
            role="link"
            aria-label={`${status}, ${getLinkLabel(record.sourceUrl, region)}`}
            onPress={() => openWebPage(record.sourceUrl)}
            style={styles.titleLink}
          >
            {title}
            <Icon name="externalLink" color={color} size="small" />
          </Touchable>
          {listRegionLines(detail, region).map((line) => (
            <Caption key={line} selectable color={color}>
              {line}
            </Caption>
          ))}
        </>
      ) : (
        <>
          {title}
          <CounterpartLinks medicine={medicine} region={region} />
        </>
      )}
    </Card>
  );
}

/** A pending US record links to the company's announcement, not to FDA. */
function getLinkLabel(sourceUrl: string, region: Region): string {
  if (region === 'EU') return 'EMA page';
  return FDA_URL_PATTERN.test(sourceUrl) ? 'FDA page' : 'source';
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs, padding: spacing.md },
  titleLink: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xxs,
    // The 44-point target extends over the card's padding and part of the next line.
    zIndex: 1,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
  },
});
