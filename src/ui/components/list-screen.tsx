import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { ListState } from '@/hooks/list-state';
import { describeFailure } from '@/services/failure-description';

import { createStyleHook } from '../theme';
import { radii, spacing } from '../tokens';
import { Caption, Heading } from './app-text';
import { Banner } from './banner';
import { EmptyState, FailedState, LoadingState, type EmptyStateProps } from './empty-state';
import { ListCell } from './list-cell';
import { ScreenFrame, useContentPadding, type ScreenFrameProps } from './screen';
import { Column } from './stacks';

export interface ListScreenProps<Item> extends ScreenFrameProps {
  /** One line between the controls and the rows. */
  subtitle?: string;
  list: ListState<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** Consecutive items with the same title share a card under that heading. */
  getSectionTitle?: (item: Item) => string;
  /** Drawn under a section's title, from the section's first item. */
  renderSectionDetail?: (item: Item) => ReactNode;
  /** Drawn after the last row. */
  listFooter?: ReactNode;
  /** Null when an empty list needs no explanation. */
  emptyState: EmptyStateProps | null;
  onRefresh?: () => Promise<unknown>;
}

/** A virtualised list of rows in cards. `children` are the controls above the rows. */
export function ListScreen<Item>({
  list,
  getKey,
  renderItem,
  getSectionTitle,
  renderSectionDetail,
  listFooter,
  emptyState,
  onRefresh,
  subtitle,
  children,
  ...frameProps
}: ListScreenProps<Item>): ReactNode {
  const styles = useStyles();
  const items = list.items ?? [];
  const sectionTitles = items.map((item) => getSectionTitle?.(item) ?? '');

  return (
    <ScreenFrame {...frameProps}>
      <FlashList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index }) => (
          <CardRow
            sectionTitle={sectionTitles[index]}
            sectionDetail={
              sectionTitles[index] !== sectionTitles[index - 1] && renderSectionDetail?.(item)
            }
            isFirst={sectionTitles[index] !== sectionTitles[index - 1]}
            isLast={sectionTitles[index] !== sectionTitles[index + 1]}
          >
            {renderItem(item)}
          </CardRow>
        )}
        ListHeaderComponent={
          <Column gap="sm" style={styles.header}>
            {children}
            {subtitle ? <Caption>{subtitle}</Caption> : null}
            {list.error && items.length > 0 && (
              <Banner
                tone="danger"
                message={describeFailure(list.error)}
                action={{ label: 'Try again', onPress: list.retry }}
              />
            )}
          </Column>
        }
        ListFooterComponent={
          <>
            <ListStatus list={list} emptyState={emptyState} />
            {listFooter}
          </>
        }
        onEndReached={list.loadMore}
        onEndReachedThreshold={1}
        CellRendererComponent={ListCell}
        // A new search must start at the top, not follow a row to its new position.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={useContentPadding()}
        {...usePullToRefresh(onRefresh)}
      />
    </ScreenFrame>
  );
}

function usePullToRefresh(runRefresh: (() => Promise<unknown>) | undefined): {
  refreshing?: boolean;
  onRefresh?: () => void;
} {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!runRefresh) return {};
  return {
    refreshing: isRefreshing,
    onRefresh() {
      setIsRefreshing(true);
      void runRefresh().finally(() => setIsRefreshing(false));
    },
  };
}

function ListStatus({
  list,
  emptyState,
}: Pick<ListScreenProps<unknown>, 'list' | 'emptyState'>): ReactNode {
  const { items, error, loadMore, retry } = list;
  if (error) return items?.length ? null : <FailedState error={error} onRetry={retry} />;
  if (!items || loadMore) return <LoadingState />;
  return items.length === 0 && emptyState ? <EmptyState {...emptyState} /> : null;
}

interface CardRowProps {
  sectionTitle: string | undefined;
  sectionDetail: ReactNode;
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

function CardRow({
  sectionTitle,
  sectionDetail,
  isFirst,
  isLast,
  children,
}: CardRowProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      {isFirst && sectionTitle ? (
        <View style={styles.sectionTitle}>
          <Heading>{sectionTitle}</Heading>
          {sectionDetail}
        </View>
      ) : null}
      <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
        {children}
      </View>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: { paddingBottom: spacing.sm },
  sectionTitle: { paddingBottom: spacing.sm },
  row: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
  },
  firstRow: {
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  lastRow: {
    marginBottom: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
}));
