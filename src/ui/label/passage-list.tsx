import { Fragment, useState, type ReactNode } from 'react';

import { useIncrementalItems } from '@/hooks/use-incremental-items';
import { listNewLeadIns } from '@/models/label/excerpts';
import type { Badge, Passage } from '@/models/label/passage';
import type { StatedIndication } from '@/models/label/stated-indication';

import { Caption } from '../components/app-text';
import { Divider } from '../components/card';
import { Column } from '../components/stacks';
import { MarkedText } from './marked-text';
import { PassageView } from './passage-view';

const INITIAL_PASSAGE_COUNT = 2;
const PASSAGE_BATCH_SIZE = 3;

interface PassageListProps {
  /** The whole indication text, which all spans index. */
  text: string;
  /** All of the text's passages or some of them, in order. */
  passages: Passage[];
  /** Those of the whole label, in which a badge finds its condition. */
  indications: StatedIndication[];
}

export function PassageList({ text, passages, indications }: PassageListProps): ReactNode {
  const [selectedBadge, setSelectedBadge] = useState<Badge | null>(null);
  const shownPassages = useIncrementalItems(passages, PASSAGE_BATCH_SIZE, INITIAL_PASSAGE_COUNT);
  return (
    <Column gap="sm">
      {shownPassages.map((passage, index) => (
        <Fragment key={passage.start}>
          {index > 0 && <Divider />}
          {listNewLeadIns(passage, passages.slice(0, index)).map(({ start, end }) => (
            <MarkedText key={start} text={`${text.slice(start, end)} […]`} />
          ))}
          <PassageView
            text={text}
            passage={passage}
            indications={indications}
            selectedBadge={concernsBadge(passage, selectedBadge) ? selectedBadge : null}
            onSelectBadge={setSelectedBadge}
          />
        </Fragment>
      ))}
      {shownPassages.some((passage) => passage.ruledOut.length > 0) && (
        <Caption>Underlined words rule something out, so they give no badge.</Caption>
      )}
    </Column>
  );
}

/** Only the passages that hold the badge or its evidence re-render when it is selected. */
function concernsBadge(passage: Passage, badge: Badge | null): boolean {
  return (
    badge !== null &&
    (passage.badges.includes(badge) || (badge.start >= passage.start && badge.start < passage.end))
  );
}
