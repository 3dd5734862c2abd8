import compact from 'lodash/compact';
import intersectionBy from 'lodash/intersectionBy';
import uniq from 'lodash/uniq';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCondition } from '@/models/label/stated-indication';
import type { ConditionMedicine, ConditionRecord } from '@/models/search/condition-listing';
import { listBiomarkerChoices, type ConditionUse } from '@/models/search/condition-use';
import { foldText } from '@/models/text-folding';
import { describeUses, summariseUses } from '@/models/use-summary';

import { ListRow } from '../components/list-row';
import { TagList, type TagProps } from '../components/tag';
import { joinDetails } from '../formatting';
import { getBadgeTone } from '../label/badge-tone';
import { useMedicineNavigation } from '../navigation';
import { spacing } from '../tokens';
import { describeProduct } from '../tracking/product-line';

const USE_NAME_COUNT = 2;

export function ConditionRow({
  medicine,
  conditionName,
}: {
  medicine: ConditionMedicine;
  conditionName: string;
}): ReactNode {
  const openMedicine = useMedicineNavigation();
  const { id, titleRecord, records } = medicine;
  const { name } = titleRecord.record;
  const otherBrands = records
    .filter(({ record }) => foldText(record.name) !== foldText(name))
    .map(({ region, record }) => `${record.name} in the ${region}`);
  const badges = listSharedBadges(records);
  return (
    <ListRow
      title={name}
      tags={records.map(({ region }) => ({ label: region, tone: region }))}
      use={describeUse(medicine, conditionName)}
      subtitle={joinDetails(...otherBrands, describeProduct(titleRecord.record))}
      onPress={() => openMedicine(id, titleRecord.region)}
    >
      {badges.length > 0 && (
        <View style={styles.badges}>
          <TagList tags={badges} />
        </View>
      )}
    </ListRow>
  );
}

/** Null when every use is plain treatment of the screen's own condition. */
function describeUse(
  { titleRecord, records }: ConditionMedicine,
  conditionName: string,
): string | null {
  const uses = records.flatMap((record) => record.uses);
  if (uses.every((use) => use.isContext)) {
    return describeUses(titleRecord.record.useSummary, USE_NAME_COUNT);
  }
  const names = uniq(uses.map((use) => formatCondition({ ...use, name: use.condition })));
  if (names.every((name) => name === conditionName)) return null;
  return describeUses(summariseUses(names), USE_NAME_COUNT);
}

/**
 * A badge reads as a requirement, so a row shows only those that all of its indications have. An
 * age or an approval type that holds for one region alone names that region.
 */
function listSharedBadges(records: ConditionRecord[]): TagProps[] {
  const allUses = records.flatMap(({ uses }) => uses);
  const sharedBadges = intersectBadges(allUses, listBadges);
  const regionalBadges = records.flatMap(({ region, uses }) =>
    intersectBadges(uses, listRegionalBadges)
      .filter(({ label }) => !sharedBadges.some((badge) => badge.label === label))
      .map((badge) => ({ ...badge, label: `${region}: ${badge.label}` })),
  );
  return [...listGeneBadges(allUses), ...sharedBadges, ...regionalBadges];
}

/** The gene alone, where the indications require different variants of one gene. */
function listGeneBadges(uses: ConditionUse[]): TagProps[] {
  const listBiomarkerBadges = ({ qualifiers }: ConditionUse): TagProps[] =>
    qualifiers.filter(({ category }) => category === 'biomarker');
  const genes = uniq(uses.flatMap(listBiomarkerChoices));
  const isRequired = genes.length === 1 && uses.every((use) => listBiomarkerBadges(use).length > 0);
  if (!isRequired || intersectBadges(uses, listBiomarkerBadges).length > 0) return [];
  return genes.map((label) => ({ label, tone: getBadgeTone('biomarker') }));
}

function intersectBadges(
  uses: ConditionUse[],
  listUseBadges: (use: ConditionUse) => TagProps[],
): TagProps[] {
  return uses
    .map(listUseBadges)
    .reduce((shared, badges) => intersectionBy(shared, badges, 'label'));
}

function listBadges(use: ConditionUse): TagProps[] {
  return [
    ...use.qualifiers.map(({ label, category }) => ({ label, tone: getBadgeTone(category) })),
    ...listRegionalBadges(use),
  ];
}

function listRegionalBadges({ ageLabel, isAccelerated }: ConditionUse): TagProps[] {
  return compact([
    ageLabel && { label: ageLabel, tone: getBadgeTone('age') },
    isAccelerated && { label: 'Accelerated approval', tone: getBadgeTone('approval') },
  ]);
}

const styles = StyleSheet.create({ badges: { paddingTop: spacing.xs } });
