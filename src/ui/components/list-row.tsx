import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate, type CalendarDate } from '@/models/calendar-date';

import { useIsLargeText } from '../theme';
import { spacing } from '../tokens';
import { AppText, Caption } from './app-text';
import { Column } from './stacks';
import { TagList, type TagProps } from './tag';
import { Touchable, type TouchableProps } from './touchable';

export interface RowDate {
  value: CalendarDate | null;
  /** What it is the date of. */
  caption: string;
}

export interface ListRowProps extends TouchableProps {
  title: string;
  subtitle: string;
  date?: RowDate;
  tags?: TagProps[];
  leading?: ReactNode;
}

/** Without `onPress` the row is plain text. */
export function ListRow({
  title,
  subtitle,
  date,
  tags = [],
  leading,
  children,
  ...touchableProps
}: ListRowProps): ReactNode {
  const isSideBySide = !useIsLargeText();
  const content = (
    <>
      {leading}
      <Column fill gap="sm">
        <View style={isSideBySide && styles.header}>
          <View style={isSideBySide && styles.titles}>
            <AppText variant="headline">{title}</AppText>
            {subtitle ? <Caption>{subtitle}</Caption> : null}
          </View>
          {date && (
            <View style={isSideBySide && styles.date}>
              <AppText variant="control">
                {date.value ? formatDate(date.value) : 'Date unknown'}
              </AppText>
              <Caption style={isSideBySide && styles.dateCaption}>{date.caption}</Caption>
            </View>
          )}
        </View>
        <TagList tags={tags} />
        {children}
      </Column>
    </>
  );
  if (!touchableProps.onPress)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable {...touchableProps} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  header: { flexDirection: 'row', gap: spacing.sm },
  titles: { flex: 1 },
  date: { alignItems: 'flex-end', maxWidth: '42%', paddingTop: spacing.xxs },
  dateCaption: { textAlign: 'right' },
});
