import { ActivityIndicator, FlatList, View } from 'react-native';
import { createStyleHook, GUTTER, useTheme } from '../theme';
import { RowDivider } from './Card';
import { getQueryStatus, QueryFallback, RefetchErrorBanner } from './QueryView';
import { useRefreshControl } from './useRefreshControl';

/**
 * A virtualised list with pull to refresh, paging and the states of `query`.
 * It is the child of a `Screen` with `isScrollable={false}`.
 *
 * @param {object} props
 * @param {object[]} [props.items] Default: `query.data`.
 * @param {(item: object) => import('react').ReactNode} props.renderItem
 * @param {boolean} [props.isGrouped] Draws the items as rows of one card. False when each is its own card.
 */
export function CardList({
  query,
  items = query.data,
  renderItem,
  getKey = (item) => item.id,
  header,
  footer,
  empty,
  placeholder,
  isGrouped = true,
  ...listProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const refreshControl = useRefreshControl();
  const isReady = getQueryStatus(query) === 'ready';

  function renderRow({ item, index }) {
    if (!isGrouped) return <View style={index > 0 && styles.spaced}>{renderItem(item)}</View>;
    return (
      <View
        style={[styles.row, index === 0 && styles.firstRow, index === items.length - 1 && styles.lastRow]}
      >
        {index > 0 && <RowDivider />}
        {renderItem(item)}
      </View>
    );
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
  }

  return (
    <FlatList
      data={isReady ? items : []}
      keyExtractor={getKey}
      renderItem={renderRow}
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          <RefetchErrorBanner query={query} style={styles.header} />
          {header && <View style={styles.header}>{header}</View>}
        </>
      }
      ListEmptyComponent={isReady ? empty : <QueryFallback query={query} placeholder={placeholder} />}
      ListFooterComponent={
        <View style={styles.spaced}>
          {query.isFetchingNextPage && <ActivityIndicator color={colors.primary} />}
          {isReady && footer}
        </View>
      }
      {...listProps}
    />
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 12 },
  header: { gap: 12, marginBottom: 12 },
  spaced: { gap: 12, marginTop: 12 },
  row: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
