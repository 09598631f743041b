import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { useCallback, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { useListPaging } from '../../hooks/ui/useListPaging';
import { ListCell } from './ListCell';
import { PagedListRow, type RowLayout } from './PagedListRow';
import { PagedListStatus, type PagedListStatusProps } from './PagedListStatus';

// FlashList's default anchoring hides a row inserted at the top and scrolls when rows are reordered.
const NO_SCROLL_ANCHORING = { disabled: true };
// react-native-web dismisses on every scroll event, including one caused by new search results.
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

type ForwardedProps =
  | 'getItemType'
  | 'maintainVisibleContentPosition'
  | 'onScroll'
  | 'onViewableItemsChanged'
  | 'testID';

interface PagedListProps<Item>
  extends Omit<PagedListStatusProps, 'hasItems'>, Pick<FlashListProps<Item>, ForwardedProps> {
  items: readonly Item[];
  /** Rows are recycled. Keep this function stable, or every visible row renders again. */
  renderItem: ListRenderItem<Item>;
  keyExtractor: (item: Item) => string;
  rowLayout?: RowLayout;
  /** Scrolls with the rows, without padding, and shows in every state. */
  header?: ReactElement | null;
  /** Shown, padded, after the last page or the empty state. */
  footer?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

/** A list bound to a query: skeleton, empty, error and offline states, refresh and infinite scroll. */
export function PagedList<Item>({
  query,
  items,
  renderItem,
  rowLayout = 'cards',
  skeleton,
  empty,
  header,
  footer,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const { colors, sizes, spacing } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + sizes.tabBarClearance;
  const { isRefreshing, handleRefresh, handleEndReached } = useListPaging(query);
  const lastGroupedIndex = rowLayout === 'grouped' ? items.length - 1 : null;
  const isComplete = !query.isPending && !query.hasNextPage && (items.length > 0 || !query.isError);

  const renderRow = useCallback<ListRenderItem<Item>>(
    info => (
      <PagedListRow
        layout={rowLayout}
        isFirst={info.index === 0}
        isLast={info.index === lastGroupedIndex}
      >
        {renderItem(info)}
      </PagedListRow>
    ),
    [renderItem, rowLayout, lastGroupedIndex],
  );

  return (
    <FlashList
      data={items}
      renderItem={renderRow}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header}
      ListFooterComponent={
        <View style={{ paddingHorizontal: spacing.md, paddingBottom }}>
          <PagedListStatus
            query={query}
            skeleton={skeleton}
            empty={empty}
            hasItems={items.length > 0}
          />
          {isComplete && footer}
        </View>
      }
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={() => void handleRefresh()}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.elevatedSurface}
        />
      }
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      {...listProps}
    />
  );
}
