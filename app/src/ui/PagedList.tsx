import type { Page } from '@league/contract';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { JoinedContext } from './Card';
import { useReportFetchTime } from './fetchTimes';
import { Stack } from './layout';
import { KEYBOARD_SCROLLING } from './ScreenScroll';
import { Empty, NotLoaded, type EmptyProps, type Read } from './states';
import { listRoom, space } from './tokens';
import { usePullToRefresh } from './usePullToRefresh';

export interface PagedRead<Item> extends Read<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => Promise<unknown>;
}

interface Props<Item> {
  read: PagedRead<Item>;
  /** Rows are recycled, so one must keep no state of its own. */
  renderItem: (item: Item, previous: Item | undefined) => ReactElement;
  empty: EmptyProps;
  header?: ReactNode;
  /** Follows the last item. */
  footer?: ReactNode;
  /** Each item is a `RowGroup`, and together they read as one card. */
  joined?: boolean;
}

/** By default the first screenful is drawn two rows at a time, and laid out after each pair. */
const FIRST_DRAW = { initialDrawBatchSize: 16 };

/** In a browser the list draws twice as far ahead, so it can recycle rows a few at a time. */
const SCROLL_EVENTS = Platform.select({ web: { scrollEventThrottle: 100 } });

/** A list of any length, which fetches as it is scrolled. Put it in a `Screen` that is `fixed`. */
export function PagedList<Item extends { id: string }>({
  read,
  renderItem,
  empty,
  header,
  footer,
  joined,
}: Props<Item>): ReactNode {
  const items = useMemo(() => itemsOf(read.data), [read.data]);
  useReportFetchTime(read.dataUpdatedAt);
  return (
    <View style={listRoom}>
      <FlashList
        {...KEYBOARD_SCROLLING}
        {...usePullToRefresh()}
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <PagedRow
            item={item}
            previous={items[index - 1]}
            isLast={index === items.length - 1}
            joined={joined}
            renderItem={renderItem}
          />
        )}
        overrideProps={FIRST_DRAW}
        {...SCROLL_EVENTS}
        ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
        ListEmptyComponent={read.data ? <Empty {...empty} /> : <NotLoaded read={read} />}
        ListFooterComponent={
          read.hasNextPage ? (
            <NotLoaded read={{ ...read, refetch: read.fetchNextPage }} />
          ) : footer ? (
            <Stack style={styles.footer}>{footer}</Stack>
          ) : null
        }
        onEndReached={() => {
          if (read.hasNextPage && !read.isFetchingNextPage) void read.fetchNextPage();
        }}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{ disabled: true }}
        nestedScrollEnabled
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

interface RowProps<Item> extends Pick<Props<Item>, 'joined' | 'renderItem'> {
  item: Item;
  previous: Item | undefined;
  isLast: boolean;
}

/** While `renderItem` stays the same, a page that arrives mid-scroll leaves the other rows alone. */
function PagedRow<Item>({ item, previous, isLast, joined, renderItem }: RowProps<Item>): ReactNode {
  return useMemo(() => {
    const row = renderItem(item, previous);
    if (!joined) return <View style={styles.item}>{row}</View>;
    const neighbours = { above: previous !== undefined, below: !isLast };
    return <JoinedContext value={neighbours}>{row}</JoinedContext>;
  }, [item, previous, isLast, joined, renderItem]);
}

/** A row can be on two pages if the list changed between them. */
export function itemsOf<Item extends { id: string }>(
  data: { pages: Page<Item>[] } | undefined,
): Item[] {
  return [
    ...new Map(
      data?.pages.flatMap(({ items }) => items.map((item) => [item.id, item] as const)),
    ).values(),
  ];
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.xl },
  header: { paddingBottom: space.md },
  footer: { paddingTop: space.md },
  item: { paddingBottom: space.sm },
});
