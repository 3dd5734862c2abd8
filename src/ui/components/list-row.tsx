import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate, type CalendarDate } from '@/models/calendar-date';

import { useTextScaledSize } from '../theme';
import { sizes, spacing } from '../tokens';
import { AppText, Caption } from './app-text';
import { Column, Row } from './stacks';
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
  const titleWidth = useTextScaledSize(sizes.minRowTitleWidth);
  const content = (
    <>
      {leading}
      <Column fill gap="sm">
        <Row wrap>
          <View style={[styles.titles, { flexBasis: titleWidth }]}>
            <AppText variant="headline">{title}</AppText>
            {subtitle ? <Caption>{subtitle}</Caption> : null}
          </View>
          {date && (
            <View style={styles.date}>
              <AppText variant="control">
                {date.value ? formatDate(date.value) : 'Date unknown'}
              </AppText>
              <Caption>{date.caption}</Caption>
            </View>
          )}
        </Row>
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
  titles: { flexGrow: 1, flexShrink: 1 },
  date: { alignItems: 'flex-end', flexShrink: 1, paddingTop: spacing.xxs },
});
