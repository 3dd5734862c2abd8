import uniqBy from 'lodash/uniqBy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { MedicineDetail } from '@/models/medicine-detail';

import { Row } from '../components/stacks';
import { Tag, TagList, type TagProps } from '../components/tag';
import { Touchable } from '../components/touchable';
import { spacing } from '../tokens';
import { listEuTags, listUsTags } from '../tracking/record-facts';

interface MedicineTagsProps {
  detail: MedicineDetail;
  onOpenWarning: () => void;
}

export function MedicineTags({ detail, onOpenWarning }: MedicineTagsProps): ReactNode {
  const tags = listMedicineTags(detail);
  const warningTag = getWarningTag(detail);
  if (!warningTag) return <TagList tags={tags} />;
  return (
    <Row wrap gap="xs" style={styles.row}>
      <Touchable accessibilityHint="Shows its text" onPress={onOpenWarning} style={styles.warning}>
        <Tag {...warningTag} icon="next" isLarge />
      </Touchable>
      {tags.map((tag) => (
        <Tag key={tag.label} {...tag} />
      ))}
    </Row>
  );
}

/** Null claims nothing: the reader can miss a box, and the label may not be held. */
function getWarningTag({ regions }: MedicineDetail): TagProps | null {
  const presentations = regions.flatMap(({ label }) => label?.presentations ?? []);
  if (presentations.some(({ boxedWarningId }) => boxedWarningId !== null))
    return { label: 'Boxed warning', tone: 'danger' };
  const changes = regions.flatMap((regional) => regional.changes);
  return changes.some(({ section }) => section === 'boxedWarning')
    ? { label: 'Boxed warning changed', tone: 'notice' }
    : null;
}

function listMedicineTags({ medicine: { us, eu }, isCritical }: MedicineDetail): TagProps[] {
  return uniqBy(
    [
      ...(eu ? listEuTags(eu) : []),
      ...(us ? listUsTags(us) : []),
      ...(isCritical ? [{ label: 'Substance on the EU critical list' }] : []),
    ],
    'label',
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center' },
  warning: { justifyContent: 'center', marginVertical: -spacing.xs, paddingVertical: spacing.xs },
});
