import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import type { ListState } from '@/hooks/list-state';
import { describeFailure } from '@/services/failure-description';

import { spacing } from '../tokens';
import { Caption } from './app-text';
import { Banner } from './banner';
import { CardRow } from './card-row';
import { EmptyState, FailedState, LoadingState, type EmptyStateProps } from './empty-state';
import { ListCell } from './list-cell';
import { ScreenFrame, useContentPadding, type ScreenFrameProps } from './screen';
import { Column } from './stacks';

// FlashList otherwise fills the first screen two rows at a time, with a layout pass for each pair.
const MAX_VISIBLE_ROW_COUNT = 16;
const SCROLLING_DRAW_DISTANCE = 250;
// In screen heights.
const INITIAL_END_THRESHOLD = 0.2;
const SCROLLING_END_THRESHOLD = 2;

export interface ListScreenProps<Item> extends ScreenFrameProps {
  /** One line between the controls and the rows. */
  subtitle?: string;
  list: ListState<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** Consecutive items with the same title share a card under that heading. */
  getSectionTitle?: (item: Item) => string;
  /** Groups items into cards instead of their titles, where those are absent or can repeat. */
  getSectionKey?: (item: Item) => string;
  /** Drawn at the end of a section's title, from the section's first item. */
  renderSectionAccessory?: (item: Item) => ReactNode;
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
  getSectionKey,
  renderSectionAccessory,
  renderSectionDetail,
  listFooter,
  emptyState,
  onRefresh,
  subtitle,
  children,
  ...frameProps
}: ListScreenProps<Item>): ReactNode {
  const [isScrolled, setIsScrolled] = useState(false);
  const contentPadding = useContentPadding();
  const refreshProps = usePullToRefresh(onRefresh);
  const items = list.items ?? [];
  const sectionKeys = items.map((item) => (getSectionKey ?? getSectionTitle)?.(item) ?? '');

  return (
    <ScreenFrame {...frameProps}>
      <FlashList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index }) => (
          <CardRow
            sectionTitle={getSectionTitle?.(item)}
            sectionAccessory={renderSectionAccessory?.(item)}
            sectionDetail={
              sectionKeys[index] !== sectionKeys[index - 1] && renderSectionDetail?.(item)
            }
            isFirst={sectionKeys[index] !== sectionKeys[index - 1]}
            isLast={sectionKeys[index] !== sectionKeys[index + 1]}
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
            {list.loadMore && isScrolled && <LoadingState />}
            {listFooter}
          </>
        }
        onEndReached={list.loadMore}
        onEndReachedThreshold={isScrolled ? SCROLLING_END_THRESHOLD : INITIAL_END_THRESHOLD}
        overrideProps={{ initialDrawBatchSize: MAX_VISIBLE_ROW_COUNT }}
        // At the top, where the filters are, a tap redraws the visible rows only.
        drawDistance={isScrolled ? SCROLLING_DRAW_DISTANCE : 0}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        CellRendererComponent={ListCell}
        // A new search must start at the top, not follow a row to its new position.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={contentPadding}
        {...refreshProps}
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
  if (items?.length) return null;
  if (error) return <FailedState error={error} onRetry={retry} />;
  if (!items || loadMore) return <LoadingState />;
  return emptyState && <EmptyState {...emptyState} />;
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });
