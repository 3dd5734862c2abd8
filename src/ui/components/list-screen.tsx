import { FlashList } from '@shopify/flash-list';
import attempt from 'lodash/attempt';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type ViewProps } from 'react-native';

import type { ListState } from '@/hooks/list-state';
import { describeFailure } from '@/services/failure-description';

import { createStyleHook } from '../theme';
import { radii, spacing } from '../tokens';
import { Heading } from './app-text';
import { Banner } from './banner';
import { EmptyState, FailedState, LoadingState, type EmptyStateProps } from './empty-state';
import {
  ScreenFrame,
  ScreenTitle,
  useContentPadding,
  type ScreenFrameProps,
  type ScreenTitleProps,
} from './screen';
import { Column } from './stacks';

export interface ListScreenProps<Item> extends ScreenFrameProps, ScreenTitleProps {
  list: ListState<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** Consecutive items with the same title share a card under that heading. */
  getSectionTitle?: (item: Item) => string;
  /** Null when an empty list needs no explanation. */
  emptyState: EmptyStateProps | null;
  onRefresh?: () => Promise<unknown>;
}

/** A virtualised list of rows in cards. `children` are the controls between title and rows. */
export function ListScreen<Item>({
  list,
  getKey,
  renderItem,
  getSectionTitle,
  emptyState,
  onRefresh,
  title,
  overline,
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
            isFirst={sectionTitles[index] !== sectionTitles[index - 1]}
            isLast={sectionTitles[index] !== sectionTitles[index + 1]}
          >
            {renderItem(item)}
          </CardRow>
        )}
        ListHeaderComponent={
          <Column style={styles.header}>
            <ScreenTitle title={title} overline={overline} subtitle={subtitle} />
            {children}
            {list.error && items.length > 0 && (
              <Banner
                tone="danger"
                message={describeFailure(list.error)}
                action={{ label: 'Try again', onPress: list.retry }}
              />
            )}
          </Column>
        }
        ListFooterComponent={<ListStatus list={list} emptyState={emptyState} />}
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

/** FlashList throws "index out of bounds" if a row's layout event arrives after the data shrank. */
function ListCell({ onLayout, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} onLayout={(event) => attempt(() => onLayout?.(event))} />;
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
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

function CardRow({ sectionTitle, isFirst, isLast, children }: CardRowProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      {isFirst && sectionTitle ? (
        <Heading style={styles.sectionTitle}>{sectionTitle}</Heading>
      ) : null}
      <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
        {children}
      </View>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: { paddingBottom: spacing.md },
  sectionTitle: { paddingBottom: spacing.sm },
  row: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: StyleSheet.hairlineWidth,
    borderTopWidth: 0,
  },
  firstRow: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  lastRow: {
    marginBottom: spacing.lg,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
}));
