import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate, type CalendarDate } from '@/models/calendar-date';

import { formatShortDate, joinLines } from '../formatting';
import { useIsLargeText } from '../theme';
import { spacing } from '../tokens';
import { AppText, Caption } from './app-text';
import { countTitleLineTags } from './row-tags';
import { Tag, TagList, type TagProps } from './tag';
import { Touchable, type TouchableProps } from './touchable';

const MAX_LINE_COUNT = 2;

export interface RowDate {
  value: CalendarDate | null;
  /** What it is the date of. Omit it only where a tag or the subtitle says so. */
  caption?: string;
}

interface RowTextProps {
  title: string;
  /** Drawn after the title, on its line. */
  tags?: TagProps[];
  date?: RowDate;
  /** When given, a date in this day's year is shown without the year. */
  referenceDate?: CalendarDate;
  /** What the product is for. */
  use?: string | null;
  /** The detail line. */
  subtitle: string;
}

export interface ListRowProps extends RowTextProps, TouchableProps {
  leading?: ReactNode;
}

/** Without `onPress` the row is plain text. `children` follow the detail line. */
export function ListRow({
  title,
  tags,
  date,
  referenceDate,
  use,
  subtitle,
  leading,
  children,
  ...touchableProps
}: ListRowProps): ReactNode {
  const lines = (
    <>
      <RowText
        title={title}
        tags={tags}
        date={date}
        referenceDate={referenceDate}
        use={use}
        subtitle={subtitle}
      />
      {children}
    </>
  );
  const content = leading ? (
    <>
      {leading}
      <View style={styles.fill}>{lines}</View>
    </>
  ) : (
    lines
  );
  const style = [styles.row, Boolean(leading) && styles.rowWithLeading];
  return touchableProps.onPress ? (
    <Touchable testID="list-row" {...touchableProps} style={style}>
      {content}
    </Touchable>
  ) : (
    <View testID="list-row" accessible style={style}>
      {content}
    </View>
  );
}

/** With large text, every part takes its own line and none is shortened. */
function RowText({
  title,
  tags = [],
  date,
  referenceDate,
  use,
  subtitle,
}: RowTextProps): ReactNode {
  const isCompact = !useIsLargeText();
  const lineCount = isCompact ? MAX_LINE_COUNT : undefined;
  const detail = subtitle ? <Caption numberOfLines={lineCount}>{subtitle}</Caption> : null;
  // Tags that would wrap in the column beside the date take a line of the row's whole width.
  const titleTagCount = isCompact && date ? countTitleLineTags(title, tags) : tags.length;
  const tagLine = titleTagCount < tags.length && <TagList tags={tags.slice(titleTagCount)} />;
  const summary = use ? <AppText numberOfLines={tagLine ? 1 : lineCount}>{use}</AppText> : detail;
  const secondLine = tagLine || summary;
  const titleText = (
    <AppText variant="headline" numberOfLines={lineCount}>
      {title}
    </AppText>
  );
  const titleLine =
    titleTagCount === 0 ? (
      titleText
    ) : (
      <View style={styles.titleAndTags}>
        {titleText}
        {tags.slice(0, titleTagCount).map((tag, index) => (
          <Tag key={index} {...tag} />
        ))}
      </View>
    );
  // A captioned date is two lines high, so the second line stands beside it.
  const linesBesideDate = date?.caption ? (
    <View style={styles.shrink}>
      {titleLine}
      {secondLine}
    </View>
  ) : (
    titleLine
  );
  return (
    <>
      {date ? (
        <View style={isCompact && styles.line}>
          {linesBesideDate}
          <Caption style={isCompact && styles.date}>
            {joinLines(formatRowDate(date, referenceDate), date.caption)}
          </Caption>
        </View>
      ) : (
        titleLine
      )}
      {!date?.caption && secondLine}
      {tagLine && summary}
      {use ? detail : null}
    </>
  );
}

function formatRowDate({ value }: RowDate, referenceDate: CalendarDate | undefined): string {
  if (value === null) return 'Date unknown';
  return referenceDate ? formatShortDate(value, referenceDate) : formatDate(value);
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  rowWithLeading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  line: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  titleAndTags: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    rowGap: spacing.xxs,
  },
  date: { flexShrink: 0, paddingTop: spacing.xxs, textAlign: 'right' },
});
