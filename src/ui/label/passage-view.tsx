import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findConditionName } from '@/models/label/badge-condition';
import type { Badge, Passage } from '@/models/label/passage';
import { shiftSpan } from '@/models/label/spans';
import type { StatedIndication } from '@/models/label/stated-indication';

import { Caption } from '../components/app-text';
import { Banner } from '../components/banner';
import { Column } from '../components/stacks';
import { Tag } from '../components/tag';
import { Touchable } from '../components/touchable';
import { openCondition } from '../search/links';
import { spacing } from '../tokens';
import { getBadgeTone } from './badge-tone';
import { MarkedText, type Mark } from './marked-text';

interface PassageViewProps {
  /** The whole indication text, which all spans index. */
  text: string;
  passage: Passage;
  indications: StatedIndication[];
  selectedBadge: Badge | null;
  onSelectBadge: (badge: Badge | null) => void;
}

export const PassageView = memo(function PassageView({
  text,
  passage,
  indications,
  selectedBadge,
  onSelectBadge,
}: PassageViewProps): ReactNode {
  const marks: Mark[] = passage.ruledOut.map((span) => ({ ...span, kind: 'ruledOut' }));
  if (selectedBadge) marks.push({ ...selectedBadge, kind: 'evidence' });
  const isEvidenceInherited =
    selectedBadge !== null &&
    passage.badges.includes(selectedBadge) &&
    (selectedBadge.start < passage.start || selectedBadge.start >= passage.end);

  return (
    <Column role="article" gap="sm">
      <MarkedText
        text={text.slice(passage.start, passage.end)}
        marks={marks.map((mark) => shiftSpan(mark, -passage.start))}
      />
      {passage.multiIndication && (
        <Banner message="This passage may cover more than one indication — read the text" />
      )}
      {passage.badges.length > 0 && (
        <View role="group" aria-label="At a glance">
          <Caption>At a glance</Caption>
          <View style={styles.badges}>
            {passage.badges.map((badge) => (
              <BadgeButton
                key={badge.label}
                badge={badge}
                conditionName={findConditionName(badge, indications)}
                isSelected={badge === selectedBadge}
                onSelect={onSelectBadge}
              />
            ))}
          </View>
          {isEvidenceInherited && (
            <Caption>{`From the ${selectedBadge.start < passage.start ? 'lead-in above' : 'note below'}: “${text.slice(selectedBadge.start, selectedBadge.end)}”`}</Caption>
          )}
        </View>
      )}
    </Column>
  );
});

interface BadgeButtonProps {
  badge: Badge;
  /** The condition whose screen a tap opens. */
  conditionName: string | undefined;
  isSelected: boolean;
  onSelect: (badge: Badge | null) => void;
}

function BadgeButton({ badge, conditionName, isSelected, onSelect }: BadgeButtonProps): ReactNode {
  function toggleHighlight(): void {
    onSelect(isSelected ? null : badge);
  }

  function handlePress(): void {
    if (conditionName === undefined) return toggleHighlight();
    // Without a long press, the words are still there to see after Back.
    onSelect(badge);
    openCondition(conditionName);
  }

  return (
    <Touchable
      accessibilityHint={
        conditionName
          ? 'Lists the medicines for this condition'
          : 'Highlights its words in the text'
      }
      accessibilityState={{ selected: isSelected }}
      onPress={handlePress}
      onLongPress={toggleHighlight}
      style={styles.badge}
    >
      <Tag
        label={badge.label}
        tone={isSelected ? 'selected' : getBadgeTone(badge.category)}
        isLarge
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  badge: { justifyContent: 'center', paddingVertical: spacing.xs },
});
