import { useState, type ReactNode } from 'react';
import { FlatList, InteractionManager, Keyboard, Platform, StyleSheet } from 'react-native';

import type { ListState } from '@/hooks/list-state';
import { describeFailure } from '@/services/failure-description';

import { spacing } from '../tokens';
import { Caption } from './app-text';
import { Banner } from './banner';
import { CardRow } from './card-row';
import { EmptyState, FailedState, LoadingState, type EmptyStateProps } from './empty-state';
import { ScreenFrame, useContentPadding, type ScreenFrameProps } from './screen';
import { Column } from './stacks';

const DEFAULT_INITIAL_ROW_COUNT = 6;
// In screen heights. At the top, where the filters are, a tap redraws little more than it shows.
const INITIAL_WINDOW = { windowSize: 1, maxToRenderPerBatch: 1, onEndReachedThreshold: 0.2 };
const SCROLLING_WINDOW = { windowSize: 9, onEndReachedThreshold: 2 };
const WEB_BATCH_DEADLINE_MILLISECONDS = 16;

// Without a deadline, the web's FlatList adds rows in an idle callback, which Chromium may never run.
if (Platform.OS === 'web') InteractionManager.setDeadline(WEB_BATCH_DEADLINE_MILLISECONDS);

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
  /** The rows that fill the screen, for a list of tall rows. */
  initialRowCount?: number;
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
  initialRowCount = DEFAULT_INITIAL_ROW_COUNT,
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
      <FlatList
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
        initialNumToRender={initialRowCount}
        {...(isScrolled ? SCROLLING_WINDOW : INITIAL_WINDOW)}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        // Android would detach the search field, and close its keyboard, when it scrolls out of view.
        removeClippedSubviews={false}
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
