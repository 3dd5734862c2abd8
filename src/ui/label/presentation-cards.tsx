import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Label, Presentation } from '@/models/label/label';
import type { LabelSection } from '@/models/label/changed-section';
import { mergePresentations } from '@/models/presentation-groups';

import { Caption, Heading } from '../components/app-text';
import { Card } from '../components/card';
import { Disclosure } from '../components/disclosure';
import { ExternalLink } from '../components/external-link';
import { Column } from '../components/stacks';
import { Touchable } from '../components/touchable';
import { joinDetails, joinLines } from '../formatting';
import { Icon } from '../icons';
import { openWebPage } from '../navigation';
import { spacing } from '../tokens';
import { describeTextOrigin } from './label-provenance';

interface SectionProps {
  label: Label;
  section: LabelSection;
}

interface PresentationCardsProps extends SectionProps {
  /** Presentations with equal keys share a card. */
  getKey: (presentation: Presentation) => unknown;
  /** With more cards than this, all start folded. */
  maxUnfoldedCount: number;
  children: (presentation: Presentation) => ReactNode;
}

/** One card for each distinct text of a section, under its presentations and its source. */
export function PresentationCards({
  getKey,
  maxUnfoldedCount,
  children: renderText,
  ...sectionProps
}: PresentationCardsProps): ReactNode {
  const { label } = sectionProps;
  const groups = mergePresentations(label.presentations, getKey);
  return groups.map((group, index) => {
    const presentations = label.presentations.filter((each) => getKey(each) === getKey(group));
    if (groups.length <= maxUnfoldedCount || group.form === null) {
      return (
        <Card key={index} gap="sm" style={styles.card}>
          <PresentationHeader {...sectionProps} form={group.form} presentations={presentations} />
          {renderText(group)}
        </Card>
      );
    }
    const captions = listSources(sectionProps, presentations).map(({ caption }) => caption);
    return (
      <Disclosure key={index} title={group.form} caption={joinLines(...captions)}>
        {renderText(group)}
        <ExternalLink label="Open the label" url={group.sourceUrl} />
      </Disclosure>
    );
  });
}

interface PresentationHeaderProps extends SectionProps {
  form?: string | null;
  presentations: Presentation[];
}

/** Names each document that holds a text, with its dates, and links to it. */
export function PresentationHeader({
  form,
  presentations,
  ...sectionProps
}: PresentationHeaderProps): ReactNode {
  return (
    <Column gap="xxs">
      {form ? <FormTitle form={form} /> : null}
      {listSources(sectionProps, presentations).map(({ caption, url }) => (
        <Touchable key={url} role="link" onPress={() => openWebPage(url)} style={styles.source}>
          <Caption>{caption}</Caption>
          <Icon name="externalLink" color="brand" size="small" />
        </Touchable>
      ))}
    </Column>
  );
}

export function FormTitle({ form }: { form: string }): ReactNode {
  return (
    <Heading variant="strongCaption" color="brand">
      {form}
    </Heading>
  );
}

/** A US medicine can have a separate label, of another date, for each dose form. */
function listSources(
  { label, section }: SectionProps,
  presentations: Presentation[],
): { caption: string; url: string }[] {
  const documents = mergePresentations(presentations, ({ sourceUrl }) => sourceUrl);
  return documents.map((document) => ({
    caption: joinDetails(
      documents.length > 1 && document.form,
      describeTextOrigin(label, document, section),
    ),
    url: document.sourceUrl,
  }));
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  source: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginVertical: -spacing.xxs,
  },
});
