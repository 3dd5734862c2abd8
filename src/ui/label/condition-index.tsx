import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIncrementalItems } from '@/hooks/use-incremental-items';
import type { IndexEntry } from '@/models/label/condition-index';
import { listExcerpts } from '@/models/label/excerpts';
import type { Label } from '@/models/label/label';
import type { RecordIndication } from '@/models/label/stated-indication';
import { mergePresentations } from '@/models/presentation-groups';

import { Caption } from '../components/app-text';
import { DisclosureRow } from '../components/disclosure';
import { RowCard } from '../components/row-card';
import { Column } from '../components/stacks';
import { spacing } from '../tokens';
import { PassageList } from './passage-list';
import { FormTitle, PresentationHeader } from './presentation-cards';

/** The rows that fit below the page's header. */
const INITIAL_ROW_COUNT = 5;
const ROW_BATCH_SIZE = 10;

interface LabelProps {
  label: Label;
  indications: RecordIndication[];
}

/** One folded row for each condition, with its ages, and then the full text. */
export function ConditionIndex({
  label,
  indications,
  entries,
}: LabelProps & { entries: IndexEntry[] }): ReactNode {
  const presentations = mergePresentations(label.presentations, (each) => each.indication.text);
  const hasSeveralTexts = presentations.length > 1;
  const conditionRows = entries.map((entry) => (
    <DisclosureRow
      key={entry.title}
      title={entry.title ?? 'Other uses'}
      detail={describeAges(entry)}
    >
      <Excerpts
        label={label}
        indications={indications}
        entry={entry}
        showsForms={hasSeveralTexts}
      />
    </DisclosureRow>
  ));
  const fullTextRows = presentations.map(({ form, indication: { text, passages } }, index) => (
    <DisclosureRow key={index} title="Full text" caption={(hasSeveralTexts && form) || undefined}>
      <PassageList text={text} passages={passages} indications={indications} />
    </DisclosureRow>
  ));
  return (
    <RowCard>
      <View style={styles.header}>
        <PresentationHeader
          label={label}
          section="indications"
          form={hasSeveralTexts ? null : presentations[0]?.form}
          presentations={label.presentations}
        />
      </View>
      {useIncrementalItems([...conditionRows, ...fullTextRows], ROW_BATCH_SIZE, INITIAL_ROW_COUNT)}
    </RowCard>
  );
}

function Excerpts({
  label,
  indications,
  entry,
  showsForms,
}: LabelProps & { entry: IndexEntry; showsForms: boolean }): ReactNode {
  const excerpts = useIncrementalItems(listExcerpts(label, indications, entry), 1);
  return excerpts.map(({ form, text, ...excerpt }, index) => {
    const parts = [
      { caption: '', passages: excerpt.passages },
      { caption: 'Narrower or broader conditions', passages: excerpt.relatedPassages },
      {
        caption: 'Elsewhere in this section, perhaps about another use',
        passages: excerpt.otherRemarks,
      },
    ].filter(({ passages }) => passages.length > 0);
    return (
      <Column key={index} gap="sm">
        {showsForms && form !== null && <FormTitle form={form} />}
        {parts.map(({ caption, passages }) => (
          <Column key={caption} gap="xs">
            {caption !== '' && <Caption variant="strongCaption">{caption}</Caption>}
            <PassageList text={text} passages={passages} indications={indications} />
          </Column>
        ))}
      </Column>
    );
  });
}

/** The known ages never stand alone where the label may cover others too. */
function describeAges({ ages }: IndexEntry): string {
  const labels = compact(ages).map(({ label }) => label);
  if (labels.length === 0) return 'Ages: see text';
  return [...labels, ...(ages.includes(null) ? ['also see text'] : [])].join('; ');
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
