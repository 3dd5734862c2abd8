import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { Fragment, useState, type ReactNode } from 'react';

import { useIncrementalItems } from '@/hooks/use-incremental-items';
import type { Badge, Passage } from '@/models/label/passage';
import type { Indication } from '@/models/label/label';

import { Caption } from '../components/app-text';
import { Button } from '../components/button';
import { Divider } from '../components/card';
import { Picker } from '../components/picker';
import { Column, Row } from '../components/stacks';
import { PassageView } from './passage-view';

const INITIAL_PASSAGE_COUNT = 1;
const PASSAGE_BATCH_SIZE = 3;
// A text with more passages than this starts folded and can be narrowed to one condition.
const MAX_UNFOLDED_PASSAGES = 6;

export function PassageList({ text, passages }: Indication): ReactNode {
  const [selectedBadge, setSelectedBadge] = useState<Badge | null>(null);
  const [condition, setCondition] = useState<string | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  const isLong = passages.length > MAX_UNFOLDED_PASSAGES;
  const isFolded = isLong && !isExpanded && condition === null;
  const matchingPassages = passages.filter((passage) => mayConcernCondition(passage, condition));
  const shownPassages = useIncrementalItems(
    isFolded ? passages.slice(0, PASSAGE_BATCH_SIZE) : matchingPassages,
    PASSAGE_BATCH_SIZE,
    INITIAL_PASSAGE_COUNT,
  );

  return (
    <Column gap="sm">
      {isLong && (
        <ConditionPicker passages={passages} condition={condition} onChange={setCondition} />
      )}
      {shownPassages.map((passage, index) => (
        <Fragment key={passage.start}>
          {index > 0 && <Divider />}
          <PassageView
            text={text}
            passage={passage}
            selectedBadge={concernsBadge(passage, selectedBadge) ? selectedBadge : null}
            onSelectBadge={setSelectedBadge}
          />
        </Fragment>
      ))}
      {isFolded && (
        <Button tone="brand" label="Show the full text" onPress={() => setIsExpanded(true)} />
      )}
      {condition !== null && <Caption>Text about other conditions is hidden.</Caption>}
      {shownPassages.some((passage) => passage.ruledOut.length > 0) && (
        <Caption>Underlined words rule something out, so they give no badge.</Caption>
      )}
    </Column>
  );
}

interface ConditionPickerProps {
  passages: Passage[];
  condition: string | null;
  onChange: (condition: string | null) => void;
}

function ConditionPicker({ passages, condition, onChange }: ConditionPickerProps): ReactNode {
  const conditions = sortBy(uniq(passages.flatMap(listPassageConditions)));
  if (conditions.length < 2) return null;
  const options = [
    { label: 'All conditions', value: null },
    ...conditions.map((label) => ({ label, value: label })),
  ];
  return (
    <Row>
      <Picker label="Condition" options={options} value={condition} onChange={onChange} />
    </Row>
  );
}

function listPassageConditions(passage: Passage): string[] {
  return passage.badges
    .filter((badge) => badge.category === 'condition')
    .map((badge) => badge.label);
}

/** A passage with no condition badge is never hidden: it may be a lead-in or a limitation of use. */
function mayConcernCondition(passage: Passage, condition: string | null): boolean {
  const conditions = listPassageConditions(passage);
  return condition === null || conditions.length === 0 || conditions.includes(condition);
}

/** Only the passages that hold the badge or its evidence re-render when it is selected. */
function concernsBadge(passage: Passage, badge: Badge | null): boolean {
  return (
    badge !== null &&
    (passage.badges.includes(badge) || (badge.start >= passage.start && badge.start < passage.end))
  );
}
