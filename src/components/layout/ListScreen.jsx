import { clsx } from 'clsx';
import { memo, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { Notice } from '../feedback/Notice';
import { QueryState } from '../feedback/QueryState';
import { ScreenFrame, useContentBottomPadding } from './ScreenFrame';
import { Spinner } from '../feedback/Spinner';
import { Text } from '../text/Text';

const getRowKey = (row) => row.item.id;

/** Marks the first and last row of each run of items that have the same group title. */
function groupRows(items, getGroupTitle) {
  const titles = items.map((item) => getGroupTitle?.(item) ?? null);
  return items.map((item, index) => ({
    item,
    groupTitle: titles[index],
    isFirst: titles[index] !== titles[index - 1],
    isLast: titles[index] !== titles[index + 1],
  }));
}

const CardRow = memo(function CardRow({ item, groupTitle, isFirst, isLast, renderItem }) {
  return (
    <>
      {isFirst && groupTitle ? (
        <Text
          role="heading"
          variant="caption"
          weight="semibold"
          color="textSecondary"
          className="pb-2 pt-1"
        >
          {groupTitle}
        </Text>
      ) : null}
      <View
        className={clsx(
          'bg-surface',
          isFirst && 'rounded-t-card pt-1',
          isLast && 'mb-3 rounded-b-card pb-1',
        )}
      >
        {renderItem(item)}
      </View>
    </>
  );
});

function NextPageStatus({ query }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  if (query.isError)
    return (
      <Notice icon="refresh" message={t('common.loadMoreFailed')} onPress={query.fetchNextPage} />
    );
  return (
    <View className="py-4">
      <Spinner />
    </View>
  );
}

/**
 * A screen whose body is a virtualised list of card rows, with its loading, error and empty states,
 * pull to refresh and paging. Other props go to ScreenFrame.
 *
 * @param {object} props
 * @param {object} props.query The result of a paged query, or of any query if `items` is given.
 * @param {object[]} [props.items] Each needs an `id`.
 * @param {(item: object) => import('react').ReactNode} props.renderItem Give it a stable identity,
 *   as for `getGroupTitle`, so that rows do not re-render.
 * @param {import('react').ReactNode} [props.header] Scrolls with the list.
 */
export function ListScreen({
  query,
  items,
  renderItem,
  getGroupTitle,
  header,
  emptyState,
  skeleton,
  isInline,
  ...frameProps
}) {
  const pages = query.currentData?.pages;
  const refreshControl = useRefreshControl(query);
  const paddingBottom = useContentBottomPadding(frameProps);
  useRefetchOnFocus(query);

  const rows = useMemo(
    () => groupRows(items ?? pages?.flatMap((page) => page.items) ?? [], getGroupTitle),
    [items, pages, getGroupTitle],
  );
  const renderRow = useCallback(
    ({ item: row }) => <CardRow {...row} renderItem={renderItem} />,
    [renderItem],
  );

  function loadNextPage() {
    if (query.hasNextPage && !query.isError) query.fetchNextPage();
  }

  return (
    <ScreenFrame {...frameProps} query={query.isFetchNextPageError ? undefined : query}>
      <FlatList
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
        ListEmptyComponent={
          <QueryState query={query} skeleton={skeleton} isInline={isInline}>
            {() => emptyState}
          </QueryState>
        }
        ListFooterComponent={rows.length > 0 ? <NextPageStatus query={query} /> : null}
        // RTK Query ignores fetchNextPage during a fetch, and FlatList reports each end only once.
        onEndReached={query.isFetching ? undefined : loadNextPage}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 20, paddingBottom }}
      />
    </ScreenFrame>
  );
}
